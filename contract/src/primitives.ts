import * as v from 'valibot';

import type { FieldProblemCode } from './field-problems';

/** Names the problem that a check reports, so that the app can word it. */
export const problem = (code: FieldProblemCode): string => code;

export const Id = v.pipe(v.string(), v.uuid(), v.toLowerCase());
/**
 * The id to give what is added. Sent again, as after a lost answer, it replaces what the first try
 * added. It is not called `id`, or sending something back to copy it would overwrite it.
 */
export const ChosenId = v.optional(Id);

export const ById = v.object({ id: Id });

/** `Date.parse` rolls 30 February over into March, so the day must survive a round trip. */
function isRealDate(text: string): boolean {
  const date = text.slice(0, 10);
  const time = Date.parse(date);
  return (
    date >= '1970' && date < '2200' && time >= 0 && new Date(time).toISOString().startsWith(date)
  );
}

/** A moment, in ISO 8601. Answers always give it in UTC. */
export const Instant = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => isRealDate(text) && !Number.isNaN(Date.parse(text)), problem('invalid')),
);

/** A calendar day, as `2027-03-08`, in a zone that the context gives. */
export const LocalDate = v.pipe(v.string(), v.isoDate(), v.check(isRealDate, problem('invalid')));

/** A quarter hour on the wall clock, from `00:00` to `24:00`. */
export const WallTime = v.pipe(
  v.string(),
  v.regex(/^(?:(?:[01]\d|2[0-3]):(?:00|15|30|45)|24:00)$/, problem('not_quarter_hour')),
);

export const integer = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** A length of time on the quarter-hour grid. */
export const minutes = (min: number, max: number) =>
  v.pipe(integer(min, max), v.multipleOf(15, problem('not_quarter_hour')));

/** PostgreSQL cannot store a NUL, and half of a surrogate pair is not text. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** What a person typed, trimmed. */
export const text = (min: number, max: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.minLength(min),
    v.maxLength(max),
    v.check((typed) => !UNSTORABLE.test(typed), problem('invalid')),
  );

export const Email = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.minLength(1),
  v.maxLength(254),
  v.rfcEmail(problem('not_email')),
  // The standard allows “awa@gmail”, which is only ever a slip.
  v.regex(/@[^@.]+\./, problem('not_email')),
);

export const Latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const Longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

export const LANGUAGES = ['fr', 'en'] as const;
export const Language = v.picklist(LANGUAGES);
export type Language = v.InferOutput<typeof Language>;

export const SKILLS = [
  'braids',
  'locs',
  'twists',
  'natural_treatment',
  'cut',
  'colour',
  'other',
] as const;
export const Skill = v.picklist(SKILLS);
export type Skill = v.InferOutput<typeof Skill>;

/** Spread into the input of every list that has more than one page. */
export const paging = {
  cursor: v.optional(text(1, 500)),
  limit: v.optional(integer(1, 100), 20),
};

export interface Paging {
  cursor?: string;
  limit: number;
}

export const pageOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.array(item), nextCursor: v.nullable(v.string()) });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
