import { sql } from 'kysely';

import { prepared, unseen, type Param } from '../../platform/db/prepared';
import type { Scope } from '../../platform/scope';
import { foldText } from '../places/keys';
import { closestSpellings } from '../places/typos';
import { FILLERS, synonymsOf, TRADE_WORDS } from './glossary';

export interface TextSearch {
  /** What a listing's words must satisfy, as a `tsquery`. */
  tsquery: string;
  /** About how many listings in the whole marketplace do, and out of how many. */
  matches: number;
  outOf: number;
}

/** A word that was typed, as the listings know it. */
interface Lookup {
  word: string;
  listings: number;
  /** The uses of the words that it begins, and of its synonyms. */
  begun: number;
  synonymous: number;
  /** The words that it begins, if they are few. */
  completions: string[] | null;
  /** If it begins no word, those that it may be a misspelling of. */
  near: { word: string; uses: number }[] | null;
}

const SHORTEST_TYPO = 4;

/** The index skips through the listings of a whole word, but must read all those of a beginning. */
const FEW_WORDS = 8;

const lookUp = prepared(
  (_db, param: Param<{ typed: string[]; synonyms: string[] }>) => sql<Lookup>`
    select
      folded.word,
      begun.uses as begun,
      case when cardinality(begun.words) <= ${sql.lit(FEW_WORDS)} then begun.words end as completions,
      (select coalesce(sum(uses), 0) from listing_words
        where word = any(string_to_array(asked.synonyms, ' '))) as synonymous,
      case when begun.uses = 0 and length(folded.word) >= ${sql.lit(SHORTEST_TYPO)} then (
        select json_agg(known) from listing_words known
        where less_one_letter(known.word) && less_one_letter(folded.word)
      ) end as near,
      (select greatest(reltuples, 1) from pg_class where oid = 'listings'::regclass) as listings
    from unnest(${unseen(param('typed'), 'text[]')}, ${unseen(param('synonyms'), 'text[]')})
      with ordinality asked (typed, synonyms, position)
    cross join lateral (select fold_text(asked.typed) collate "C" as word offset 0) folded
    cross join lateral (
      select coalesce(sum(uses), 0) as uses, coalesce(array_agg(word), '{}') as words from listing_words
      where word >= folded.word and word < folded.word || chr(1114111)
    ) begun
    order by asked.position`,
);

/**
 * Each typed word must begin one of a listing's words, or be a synonym or a misspelling of one.
 * Undefined if the text has no words to look for.
 */
export async function readText({ db }: Scope, text = ''): Promise<TextSearch | undefined> {
  const typed = wordsIn(text);
  if (typed.length === 0) return undefined;
  const synonyms = typed.map(synonymsOf);
  const lookups = await lookUp(db, { typed, synonyms: synonyms.map((words) => words.join(' ')) });

  const terms = lookups.map(({ word, begun, synonymous, completions, near }, index) => {
    const known = near ?? [];
    const meant = closestSpellings(
      word,
      known.map(({ word }) => word),
    );
    const corrected = known.filter(({ word }) => meant.includes(word));
    const whole = new Set([word, ...(completions ?? []), ...(synonyms[index] ?? []), ...meant]);
    const choices = [...Array.from(whole, quoted), ...(completions ? [] : [`${quoted(word)}:*`])];
    return {
      tsquery: `(${choices.join(' | ')})`,
      uses: corrected.reduce((sum, { uses }) => sum + uses, Math.max(begun, synonymous)),
    };
  });

  const listings = lookups[0]?.listings ?? 1;
  const [rarest = 0, ...others] = terms.map(({ uses }) => uses).sort((a, b) => a - b);
  return {
    tsquery: terms.map(({ tsquery }) => tsquery).join(' & '),
    outOf: listings,
    matches: others.reduce((left, uses) => left * Math.min(1, uses / listings), rarest),
  };
}

/** A filler counts when it is all there is, since it may be the beginning of a name. */
function wordsIn(text: string): string[] {
  const plain = foldText(text).replace(/['’‘ʼ]/g, '');
  const words = [...new Set(plain.match(/[\p{L}\d]+/gu))].filter((word) => !TRADE_WORDS.has(word));
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

const quoted = (word: string): string => `'${word.replace(/['\\]/g, '$&$&') || ' '}'`;
