import { foldText, wordsOf } from './keys';
import { CLOSES_STREET, FILLERS, LEADS_ON, OPENS_POSTBOX, OPENS_STREET } from './street-words';

/**
 * `street` words can never name the town. `runOn` words follow the start of a street's name with
 * nothing to say where it ends: "rue Myrha Paris", but also "boulevard Vincent Auriol".
 */
type Role = 'clear' | 'runOn' | 'street' | 'postcode';

export interface Word {
  text: string;
  role: Role;
  /** Which stretch of the address it is in, between commas, line breaks and postcodes. */
  part: number;
  /** Joined to the word before by a hyphen or an apostrophe. */
  joined: boolean;
}

/** Neighbouring words that may be a name. */
export interface Phrase {
  key: string;
  words: Word[];
}

const PART_BREAK = /[,;\n\r()|]|\s[-–—/]\s/;
const LONGEST_NAME_IN_WORDS = 9;

const isNumber = (word: Word | undefined): boolean => /\d/.test(word?.text ?? '');

/** A word that the reader would expect the answer to account for. */
export const isMeaningful = (word: Word): boolean =>
  word.role === 'clear' && !isNumber(word) && !FILLERS.has(word.text);

/** Splits an address into words, and tells those of the street from those that may be the town. */
export function readAddress(address: string): Word[] {
  const words = splitWords(address);
  markPostcodes(words);
  for (const part of new Set(words.map((word) => word.part))) {
    markStreets(words.filter((word) => word.part === part && word.role !== 'postcode'));
  }
  // A house number with a comma after it: "12, rue Myrha".
  for (const [index, word] of words.entries()) {
    const isAlone = words[index - 1]?.part !== word.part && /^\d{1,4}$/.test(word.text);
    if (isAlone && words[index + 1]?.role === 'street') word.role = 'street';
  }
  return words;
}

/** Every stretch of words that could be the name of a town or of its area. */
export function phrasesOf(words: Word[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const [start, first] of words.entries()) {
    const run: Word[] = [];
    for (const word of words.slice(start, start + LONGEST_NAME_IN_WORDS)) {
      if (word.role === 'street' || word.part !== first.part) break;
      run.push(word);
      phrases.push({ key: run.map(({ text }) => text).join(' '), words: [...run] });
    }
  }
  return phrases;
}

function splitWords(address: string): Word[] {
  const spaced = foldText(address)
    .replace(/\bs\/\s*/g, 'sur ')
    .replace(/(\p{L}{3})(\d)/gu, '$1 $2')
    .replace(/(\d{5})(\p{L})/gu, '$1 $2')
    .replace(/\b(\d{1,2}) (e|er|eme|ieme)\b/g, '$1$2')
    .replace(/\b(\d{2})[ .](\d{3})\b(?=[ ,]*(\p{L}*))/gu, (typed, head, tail, next: string) =>
      OPENS_STREET.has(next) ? typed : `${head}${tail}`,
    );
  return spaced.split(PART_BREAK).flatMap((stretch, part) =>
    stretch.split(/\s+/).flatMap((group) =>
      wordsOf(group).map((text, index): Word => ({
        text,
        role: 'clear',
        part,
        joined: index > 0,
      })),
    ),
  );
}

/** A postcode is a part of its own, so it ends the street before it. */
function markPostcodes(words: Word[]): void {
  let added = 0;
  for (const [index, word] of words.entries()) {
    const isPostbox = OPENS_POSTBOX.has(words[index - 1]?.text ?? '') && isNumber(word);
    const isPostcode = !isPostbox && /^\d{5}$/.test(word.text);
    if (isPostbox) words.slice(index - 1, index + 1).forEach((each) => (each.role = 'street'));
    if (isPostcode) word.role = 'postcode';
    word.part += added + (isPostcode ? 1 : 0);
    if (isPostcode) added += 2;
  }
}

function markStreets(words: Word[]): void {
  const end = words.findIndex((_, index) => closesStreet(words, index));
  for (const word of words.slice(0, end + 1)) word.role = 'street';

  let state: 'outside' | 'awaitingName' | 'named' = 'outside';
  for (const [index, word] of words.entries()) {
    if (word.role === 'street') continue;
    const before = words[index - 1];
    const touchesStreet = before?.role === 'street';
    if (opensStreet(words, index)) {
      markHouseNumber(words, index);
      word.role = 'street';
      state = 'awaitingName';
    } else if (state === 'awaitingName') {
      word.role = 'street';
      const isDayOfMonth = isNumber(word) && before?.text === 'du';
      if (!LEADS_ON.has(word.text) && !isDayOfMonth) state = 'named';
    } else if (state === 'named') {
      word.role = touchesStreet && (word.joined || isNumber(word)) ? 'street' : 'runOn';
      // A number ends the name: "chaussée de Wavre 12 Ixelles".
      if (touchesStreet && isNumber(word)) state = 'outside';
    }
  }
}

/** A street word inside a hyphenated name belongs to that name: "Bourg-la-Rue". */
function opensStreet(words: Word[], index: number): boolean {
  const word = words[index];
  if (!word || !OPENS_STREET.has(word.text) || word.joined) return false;
  const next = words[index + 1];
  if (word.text === 'rond' || word.text === 'lieu') return next !== undefined;
  return next ? !next.joined : index > 0;
}

function closesStreet(words: Word[], index: number): boolean {
  const [word, before] = [words[index], words[index - 1]];
  if (!word || !before || word.joined) return false;
  const isLast = index === words.length - 1;
  // "St" has become "saint", which no town's name ends with.
  if (word.text === 'saint') return isLast && isNumber(words[0]);
  if (!CLOSES_STREET.has(word.text)) return false;
  if (!OPENS_STREET.has(word.text)) return true;
  // "Avenue" goes both ways: "350 Fifth Avenue", but "3 bis avenue de Paris".
  const followsName = /^\d+e$|^\p{L}{2,}$/u.test(before.text) && !FILLERS.has(before.text);
  const isFrench = words.slice(0, index).some(({ text }) => OPENS_STREET.has(text));
  return followsName && !isFrench && (isLast || (index > 1 && isNumber(words[0])));
}

/** The number before a street word, with its "bis" or its letter. */
function markHouseNumber(words: Word[], streetIndex: number): void {
  for (const word of words.slice(0, streetIndex).reverse()) {
    if (!isNumber(word) && word.text.length > 1 && !FILLERS.has(word.text)) return;
    word.role = 'street';
    if (isNumber(word)) return;
  }
}
