import { SYNONYMS } from '@tresse/contract/discovery/synonyms';

import { closestSpellings } from '../places/typos';

const KNOWN = SYNONYMS.flat();

/** Words that say nothing about whom to find. “Son” and “fils” may also mean “her” and “threads”. */
export const FILLERS = new Set(
  'a au avec de des du en et fils la le les ma mes mon petit petite pour sa son and for in little my of out the with'.split(
    ' ',
  ),
);

/** Words that are true of every stylist here. */
export const TRADE_WORDS = new Set(
  'africaine africaines afro cheveu cheveux coiffeur coiffeuse coiffure styliste type african hair hairdresser stylist'.split(
    ' ',
  ),
);

/** Shorter beginnings and misspellings could be too many different words. */
const SHORTEST_BEGINNING = 3;
const SHORTEST_TYPO = 5;

/** Every name of the things that a folded word spells, else begins, else nearly spells. */
export function synonymsOf(typed: string): string[] {
  const meant = KNOWN.includes(typed) ? [typed] : guess(typed);
  return SYNONYMS.filter((names) => names.some((name) => meant.includes(name))).flat();
}

function guess(typed: string): string[] {
  if (typed.length < SHORTEST_BEGINNING) return [];
  const begun = KNOWN.filter((word) => word.startsWith(typed));
  if (begun.length > 0 || typed.length < SHORTEST_TYPO) return begun;
  // A slip is rarely in the first letter, and Lille is not a fille.
  return closestSpellings(
    typed,
    KNOWN.filter((word) => word[0] === typed[0]),
  );
}
