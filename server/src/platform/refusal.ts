import { ERRORS, type ApiError, type ErrorCode } from '@tresse/contract/errors';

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
