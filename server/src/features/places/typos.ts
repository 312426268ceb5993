import { distance } from 'fastest-levenshtein';

const sortedLetters = (word: string): string => Array.from(word).sort().join('');

/** The edits between two spellings. Two swapped letters are one slip of the finger. */
function slips(typed: string, known: string): number {
  const edits = distance(typed, known);
  return edits === 2 && sortedLetters(typed) === sortedLetters(known) ? 1 : edits;
}

/** The known spellings closest to what was typed: one slip away, or two for a long name. */
export function closestSpellings(typed: string, known: string[]): string[] {
  for (let allowed = 1; allowed <= (typed.length >= 9 ? 2 : 1); allowed++) {
    const close = known.filter((spelling) => slips(typed, spelling) === allowed);
    if (close.length > 0) return [...new Set(close)];
  }
  return [];
}
