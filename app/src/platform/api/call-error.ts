import { type ApiError, ErrorBody, type ErrorCode } from '@tresse/contract/errors';
import * as v from 'valibot';

/** Why a call failed: the server's refusal, no answer, or an answer that this version cannot read. */
export interface CallError extends Pick<ApiError, 'fields' | 'figures'> {
  code: ErrorCode | 'offline' | 'unreadable_answer';
}

export const isCallError = (error: unknown): error is CallError =>
  typeof error === 'object' && error !== null && !(error instanceof Error) && 'code' in error;

/** The code of whatever a query holds in `error`, or a mutation's `unwrap()` threw. */
export const errorCodeOf = (error: unknown): CallError['code'] | undefined =>
  isCallError(error) ? error.code : undefined;

export const isOutage = (error: unknown): boolean =>
  errorCodeOf(error) === 'offline' || errorCodeOf(error) === 'unavailable';

/** Reads a failed answer, which may come from a proxy and not from our server. */
export function errorOfAnswer(status: number, body: string): CallError {
  const read = v.safeParse(v.pipe(v.string(), v.parseJson(), ErrorBody), body);
  if (read.success) return read.output.error;
  if (status === 413) return { code: 'too_large' };
  return { code: status >= 500 ? 'unavailable' : 'internal' };
}
