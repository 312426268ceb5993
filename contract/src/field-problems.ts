import * as v from 'valibot';

export const FIELD_PROBLEM_CODES = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_few',
  'too_many',
  'too_small',
  'too_large',
  'not_email',
  'not_phone',
  'not_price',
  'not_quarter_hour',
  'ends_before_start',
  'duplicate',
  'unknown_place',
] as const;
export type FieldProblemCode = (typeof FIELD_PROBLEM_CODES)[number];

/** What is wrong with one field. The app words it; `limit` is the bound that was passed. */
export const FieldProblem = v.object({
  code: v.picklist(FIELD_PROBLEM_CODES),
  limit: v.optional(v.number()),
});
export type FieldProblem = v.InferOutput<typeof FieldProblem>;

/** Keyed by dotted path, such as `hours.2.end`. */
export type FieldProblems = Record<string, FieldProblem>;

/** The first problem of each field, the same for a form and for the server's answer. */
export function fieldProblems(issues: readonly v.BaseIssue<unknown>[]): FieldProblems {
  const problems: FieldProblems = {};
  for (const issue of issues) problems[v.getDotPath(issue) ?? ''] ??= problemOf(issue);
  return problems;
}

function problemOf({ type, input, message, requirement }: v.BaseIssue<unknown>): FieldProblem {
  const named = FIELD_PROBLEM_CODES.find((code) => code === message);
  if (named) return { code: named };
  if (input === undefined || input === null || input === '') return { code: 'required' };

  const limit = typeof requirement === 'number' ? requirement : undefined;
  const isList = Array.isArray(input);
  switch (type) {
    case 'min_length':
      return { code: isList ? 'too_few' : 'too_short', limit };
    case 'max_length':
      return { code: isList ? 'too_many' : 'too_long', limit };
    case 'min_value':
      return { code: 'too_small', limit };
    case 'max_value':
      return { code: 'too_large', limit };
    default:
      return { code: 'invalid' };
  }
}
