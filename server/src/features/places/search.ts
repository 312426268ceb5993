import type { Db } from '../../platform/scope';
import { rankReadings, type Mention, type Reading } from './choose-place';
import { isInFrance } from './countries';
import { keysResembling, placesNamed, placesStartingWith, type PlaceRow } from './queries';
import { isMeaningful, phrasesOf, readAddress, type Phrase, type Word } from './read-address';
import { closestSpellings } from './typos';

const SHORTEST_PREFIX = 2;
const SHORTEST_TYPO = 5;
const MOST_PHRASES_RESPELT = 4;

/** A whole name comes before a longer one that it starts, unless that town is 100 times larger. */
const WHOLE_NAME_WEIGHT = 200;

export async function findPlace(db: Db, address: string): Promise<PlaceRow | undefined> {
  const [best] = await readingsOf(db, readAddress(address));
  return best?.place;
}

export async function suggestPlaces(db: Db, text: string, limit: number): Promise<PlaceRow[]> {
  const words = readAddress(text);
  const readings = equallyGood(await readingsOf(db, words));
  const completions = await completionsOf(db, words, limit);
  if (completions.length === 0) return distinct(readings.map(({ place }) => place)).slice(0, limit);

  const ranked = [
    ...readings.map((reading) => ({ ...reading.place, weight: weightOf(reading) })),
    ...completions,
  ].sort((a, b) => b.weight - a.weight || a.id - b.id);
  return distinct(ranked).slice(0, limit);
}

/** Typos are forgiven when the exact spelling finds nothing, or only a small town abroad. */
async function readingsOf(db: Db, words: Word[]): Promise<Reading[]> {
  const mentions = await exactMentions(db, words);
  const exact = rankReadings(words, mentions);
  const [best] = exact;
  if (!best?.isComplete) {
    return rankReadings(words, [...mentions, ...(await misspeltMentions(db, words))]);
  }
  if (!best.isBareName || best.place.prominent || isInFrance(best.place.countryCode)) return exact;

  const cities = rankReadings(words, await misspeltMentions(db, words)).filter(
    ({ place, isBareName }) =>
      isBareName &&
      isInFrance(place.countryCode) &&
      place.weight > best.place.weight + WHOLE_NAME_WEIGHT,
  );
  return [
    ...cities.map((city) => ({ ...city, explained: best.explained, isMisspelt: false })),
    ...exact,
  ];
}

function weightOf({ place, isBareName, isComplete, isMisspelt }: Reading): number {
  if (!isComplete) return 0;
  if (isMisspelt) return place.weight;
  return place.weight + (isBareName ? WHOLE_NAME_WEIGHT : 10 * WHOLE_NAME_WEIGHT);
}

/** A reading that accounts for fewer words than the best is not worth suggesting. */
const equallyGood = (readings: Reading[]): Reading[] =>
  readings.filter(({ explained }) => explained === readings[0]?.explained);

const distinct = (places: PlaceRow[]): PlaceRow[] =>
  places.filter(({ id }, index) => places.findIndex((other) => other.id === id) === index);

async function exactMentions(db: Db, words: Word[]): Promise<Mention[]> {
  const phrases = phrasesOf(words);
  return mentionsOf(
    db,
    phrases.map((phrase) => ({ phrase, key: phrase.key })),
  );
}

/** Tries the longest phrases, since a misspelt name may be followed by its area: "Toulouze France". */
async function misspeltMentions(db: Db, words: Word[]): Promise<Mention[]> {
  const suspects = phrasesOf(words)
    .filter(({ key }) => key.length >= SHORTEST_TYPO && !/\d/.test(key))
    .filter((phrase) => phrase.words.every(({ role }) => role === 'clear'))
    .filter(({ words: [first] }) => {
      const before = words[words.findIndex((word) => word === first) - 1];
      return !before || before.part !== first?.part || !isMeaningful(before);
    })
    .sort((a, b) => b.key.length - a.key.length)
    .slice(0, MOST_PHRASES_RESPELT);

  const respelt = [];
  for (const phrase of suspects) {
    const keys = closestSpellings(phrase.key, await keysResembling(db, phrase.key));
    respelt.push(...keys.map((key) => ({ phrase, key })));
  }
  return mentionsOf(db, respelt);
}

async function mentionsOf(db: Db, guesses: { phrase: Phrase; key: string }[]): Promise<Mention[]> {
  if (guesses.length === 0) return [];
  const places = await placesNamed(db, [...new Set(guesses.map(({ key }) => key))]);
  return guesses.flatMap(({ phrase, key }) =>
    places.filter((place) => place.key === key).map((place) => ({ place, phrase })),
  );
}

/** Completes a name that is the whole text, or that follows a street: "12 rue Myrha, Par". */
async function completionsOf(
  db: Db,
  words: Word[],
  limit: number,
): Promise<(PlaceRow & { weight: number })[]> {
  const streetEnd = words.findLastIndex(({ role }) => role === 'street' || role === 'runOn');
  const prefix = words
    .slice(streetEnd + 1)
    .map((word) => word.text)
    .join(' ');
  return prefix.length >= SHORTEST_PREFIX ? placesStartingWith(db, prefix, limit) : [];
}
