import { ERRORS, type ApiError, type ErrorCode } from '@tresse/contract/errors';
import type { FieldProblemCode } from '@tresse/contract/field-problems';

/** The one way a verb says no. The HTTP layer turns it into the status and body of its code. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Pick<ApiError, 'fields' | 'figures'> = {},
    /** A `cause` is logged, and never sent. */
    options?: ErrorOptions,
  ) {
    super(ERRORS[code][1], options);
  }
}

/** For `executeTakeFirstOrThrow`: a row outside what the caller may see is simply not found. */
export const notFound = (): Refusal => new Refusal('not_found');

/** What only a verb can find wrong with a field, in the form that validation gives. */
export const invalidField = (name: string, code: FieldProblemCode, limit?: number): Refusal =>
  new Refusal('invalid', { fields: { [name]: { code, limit } } });

/** Refuses a list that would have more than `limit` items. */
export function requireRoom(size: number, limit: number): void {
  if (size > limit) throw new Refusal('limit_reached', { figures: { limit } });
}
