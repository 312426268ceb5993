import { ALL_COUNTRY_KEYS, isInFrance } from './countries';
import type { NamedPlace } from './queries';
import { isMeaningful, phrasesOf, type Phrase, type Word } from './read-address';
import { LEADS_ON } from './street-words';

/** A place whose name or postcode is one of the address's phrases. */
export interface Mention {
  place: NamedPlace;
  phrase: Phrase;
}

export interface Reading {
  place: NamedPlace;
  /** How many words it accounts for. */
  explained: number;
  /** Nothing but the name was given, so it may be the start of a longer one. */
  isBareName: boolean;
  /** It accounts for every word that is not the street's. */
  isComplete: boolean;
  isMisspelt: boolean;
}

/** A misspelt name counts for a little less than one spelt right. */
const TYPO_COST = 0.25;

/** The places that an address may mean, best first: by the words accounted for, then by weight. */
export function rankReadings(words: Word[], mentions: Mention[]): Reading[] {
  const phrases = phrasesOf(words);
  return mentions
    .flatMap((mention) => readingOf(mention, { words, phrases, mentions }) ?? [])
    .sort(
      (a, b) =>
        b.explained - a.explained || b.place.weight - a.place.weight || a.place.id - b.place.id,
    );
}

interface Address {
  words: Word[];
  phrases: Phrase[];
  mentions: Mention[];
}

function readingOf({ place, phrase }: Mention, address: Address): Reading | undefined {
  const { words, phrases } = address;
  const explained = new Set(phrase.words);
  const qualifiers = phrases.filter(
    (other) => place.areaKeys.includes(other.key) && !other.words.some((w) => explained.has(w)),
  );
  for (const word of qualifiers.flatMap((qualifier) => qualifier.words)) explained.add(word);

  const isPostcode = phrase.words[0]?.role === 'postcode';
  const postcode = isPostcode ? 0 : postcodeAgreement(place, address);
  const unexplained = words.filter((word) => isMeaningful(word) && !explained.has(word));
  // "France" is true of too many villages to vouch for one.
  const isVouchedFor = postcode > 0 || qualifiers.some(({ key }) => !ALL_COUNTRY_KEYS.has(key));

  if (namesAnotherCountry(address, explained)) return undefined;
  if (isPostcode && isZipCode(phrase, words)) return undefined;
  if (!isPostcode && !standsOut({ place, phrase }, words, explained, isVouchedFor))
    return undefined;

  return {
    place,
    explained: explained.size + postcode - (place.key === phrase.key ? 0 : TYPO_COST),
    isBareName: phrase.words.length === words.length,
    isMisspelt: place.key !== phrase.key,
    isComplete: unexplained.length === 0,
  };
}

/** One for its own postcode, a half for one of its department (a CEDEX), less for any other. */
function postcodeAgreement(place: NamedPlace, { words, mentions }: Address): number {
  const postcode = words.findLast((word) => word.role === 'postcode')?.text;
  if (!postcode || !isInFrance(place.countryCode)) return 0;
  const holders = mentions.filter(({ phrase }) => phrase.key === postcode);
  if (holders.some((holder) => holder.place.id === place.id)) return 1;
  const department = postcode.slice(0, postcode >= '97' ? 3 : 2);
  const isNearby = place.kind !== 'arrondissement' && place.areaKeys.includes(department);
  return isNearby ? 0.5 : -2 * Math.sign(holders.length);
}

function namesAnotherCountry({ words, phrases }: Address, explained: Set<Word>): boolean {
  return phrases.some(
    (phrase) =>
      ALL_COUNTRY_KEYS.has(phrase.key) &&
      phrase.words.at(-1) === words.at(-1) &&
      phrase.words.every((word) => word.role === 'clear' && !explained.has(word)),
  );
}

/** Five digits after a state's two letters are American: "GA 30310". */
function isZipCode(phrase: Phrase, words: Word[]): boolean {
  const before = words[words.findIndex((word) => word === phrase.words[0]) - 1];
  return before !== undefined && isMeaningful(before) && /^(?!fr)[a-z]{2}$/.test(before.text);
}

/**
 * Among 100,000 names, almost any word is a village somewhere. So a name counts when it has its
 * part of the address to itself, and otherwise only if it is vouched for or well known.
 */
function standsOut(
  { place, phrase }: Mention,
  words: Word[],
  explained: Set<Word>,
  isVouchedFor: boolean,
): boolean {
  const [first] = phrase.words;
  if (!first) return false;
  const start = words.indexOf(first);
  const after = words.slice(start + phrase.words.length).filter((w) => w.part === first.part);

  if (first.role === 'runOn') {
    const before = words[start - 1]?.text ?? '';
    const endsThePart = after.every(
      (word) => explained.has(word) || !isMeaningful({ ...word, role: 'clear' }),
    );
    if (first.joined || LEADS_ON.has(before) || !endsThePart) return false;
    return isVouchedFor || place.prominent || phrase.words.length >= 3;
  }
  if (isVouchedFor || (place.prominent && place.key === phrase.key)) return true;
  // Abroad, a small town among unknown parts is more often a province: "Elora, Ontario".
  return !words.some(
    (word) =>
      isMeaningful(word) &&
      !explained.has(word) &&
      (word.part === first.part || !isInFrance(place.countryCode)),
  );
}
