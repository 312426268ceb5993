import { foldText } from '../places/keys';
import { closestSpellings } from '../places/typos';

const SHORTEST_TYPO = 5;
const FILLERS = new Set(['a', 'de', 'des', 'du', 'et', 'la', 'le', 'les', 'and', 'the']);

/** Each line names one thing in both languages. */
const SYNONYMS = [
  'braids tresses',
  'twists vanilles',
  'locs locks dreadlocks',
  'cornrows nattes collees',
  'natural treatment soin',
  'cut coupe',
  'colour color coloration couleur',
].map((line) => line.split(' '));

const wordsIn = (text: string): string[] => foldText(text).match(/[\p{L}\d]+/gu) ?? [];

/** Whether each typed word starts a word of the text or of its synonyms, or nearly spells one. */
export function matchesText(typed: string, text: string): boolean {
  const own = wordsIn(text);
  const words = [
    ...own,
    ...SYNONYMS.filter((group) => group.some((word) => own.includes(word))).flat(),
  ];
  return wordsIn(typed).every(
    (wanted) =>
      FILLERS.has(wanted) ||
      words.some((word) => word.startsWith(wanted)) ||
      (wanted.length >= SHORTEST_TYPO && closestSpellings(wanted, words).length > 0),
  );
}
