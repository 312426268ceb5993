import { closestSpellings } from '../places/typos';

/** Each line names one thing, in both languages. Its words are folded: no capitals, no accents. */
const SYNONYMS = [
  'braids braid braider tresses tresse tresseuse',
  'twists twist vanilles vanille',
  'locs loc locks dreadlocks dreads loctician locticienne',
  'cornrows nattes collees',
  'treatment conditioning soin soins',
  'natural naturel naturels',
  'cut haircut coupe',
  'colour color coloration couleur',
  'retwist reprise racines',
  'retightening resserrage',
  'microlocs microlocks',
  'faux fausses',
  'starter depart',
  'children child kids girl girls boy enfant enfants fille filles fillette garcon',
  'extensions meches rajouts',
  'sew weave tissage',
  'curl curls boucles',
  'consultation diagnostic',
  '4a 4b 4c coily kinky crepus crepu',
  '3a 3b 3c curly frises frise boucles',
].map((line) => line.split(' '));

const KNOWN = SYNONYMS.flat();

/** Words that say nothing about whom to find. */
export const FILLERS = new Set(
  'a au avec de des du en et la le les pour and for in of the with'.split(' '),
);

/** Words that are true of every stylist here. */
export const TRADE_WORDS = new Set(
  'afro cheveu cheveux coiffeur coiffeuse coiffure styliste type hair hairdresser stylist'.split(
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
  return begun.length > 0 || typed.length < SHORTEST_TYPO ? begun : closestSpellings(typed, KNOWN);
}
