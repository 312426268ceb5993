import * as v from 'valibot';

import { FieldProblem } from './field-problems';

/** Every way a call can fail: its status, and a message for programmers. The app words the code. */
export const ERRORS = {
  invalid: [400, 'The request is not valid.'],
  code_invalid: [400, 'Code invalid, request a new one.'],
  place_unknown: [400, 'No town matches this address. Add its postcode.'],
  not_a_picture: [400, 'The file is not a JPEG, PNG, WebP or HEIC picture.'],
  file_unreadable: [400, 'The file is neither a CSV table nor a vCard file.'],
  columns_unknown: [400, 'No header row with a column of names was found.'],
  file_is_workbook: [400, 'The file is a workbook or an archive. Save it as CSV.'],
  quote_unclosed: [400, 'A quotation mark in the file is never closed.'],
  signed_out: [401, 'Sign in first.'],
  wrong_role: [403, 'This account’s role does not allow that.'],
  wrong_origin: [403, 'The request comes from another site.'],
  suspended: [403, 'This account is suspended.'],
  not_found: [404, 'Nothing was found.'],
  not_possible: [409, 'That is not possible now.'],
  role_fixed: [409, 'A role is chosen once.'],
  profile_needed: [409, 'Save the profile first.'],
  limit_reached: [409, 'No more of these can be added.'],
  slot_taken: [409, 'This time was just taken.'],
  slot_unavailable: [409, 'The provider does not offer this time.'],
  service_unavailable: [409, 'This service or option is no longer offered.'],
  place_not_offered: [409, 'The provider does not work at this kind of place.'],
  price_changed: [409, 'The price has changed.'],
  duration_changed: [409, 'The duration has changed.'],
  too_far: [409, 'The address is outside the provider’s travel radius.'],
  too_many_requests_waiting: [409, 'Too many requests are awaiting an answer.'],
  blocked: [409, 'One of the two accounts has blocked the other.'],
  chat_closed: [409, 'This conversation cannot receive messages.'],
  old_currency: [409, 'Its prices are in a former currency. Save them anew first.'],
  already_replied: [409, 'This review has had its reply.'],
  already_reviewed: [409, 'This booking has been reviewed.'],
  client_has_visit: [409, 'This person has a visit to come. Cancel it first.'],
  two_accounts: [409, 'These entries belong to two different accounts.'],
  notes_too_long: [409, 'Together, the notes of these entries are too long.'],
  photo_quota_reached: [409, 'This account has no room for more photos.'],
  too_large: [413, 'The request is too large.'],
  picture_too_large: [413, 'A picture may have 25 MB and 100 megapixels at most.'],
  import_too_large: [413, 'An imported file may have 25 MB and 10,000 people at most.'],
  too_often: [429, 'Too many tries. Wait a while.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The database is unreachable.'],
  mail_unavailable: [503, 'The mail could not be sent.'],
  storage_unavailable: [503, 'The photo could not be stored or read.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

export const ApiError = v.object({
  code: v.picklist(Object.keys(ERRORS) as ErrorCode[]),
  message: v.string(),
  fields: v.optional(v.record(v.string(), FieldProblem)),
  /** Figures that the wording needs, such as `overKm`, `limit` or `retryAfterSeconds`. */
  figures: v.optional(v.record(v.string(), v.number())),
});
export type ApiError = v.InferOutput<typeof ApiError>;

export const ErrorBody = v.object({ error: ApiError });
