import type { MessageDescriptor } from '@lingui/core';
import { i18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { type CallError, isCallError } from '../api/call-error';

type Figures = NonNullable<CallError['figures']>;

const WORDING: Record<
  CallError['code'],
  MessageDescriptor | ((figures: Figures) => MessageDescriptor)
> = {
  offline: msg`Tresse can’t be reached. Check your connection and try again.`,
  unreadable_answer: msg`This version of Tresse is out of date. Update or reload it, then try again.`,
  invalid: msg`Something is missing or needs correcting.`,
  code_invalid: msg`Code invalid, request a new one.`,
  place_unknown: msg`We couldn’t find this address. Add its postcode.`,
  not_a_picture: msg`This file isn’t a picture. Choose a JPEG, PNG, WebP or HEIC photo.`,
  file_unreadable: msg`This file can’t be read. Choose a CSV or vCard file.`,
  columns_unknown: msg`No column of names was found. Add a first row with headings such as Name, Phone and Email.`,
  file_is_workbook: msg`This is a workbook or an archive. Open it, save it as CSV, then choose that file.`,
  quote_unclosed: ({ row = 1 }) =>
    msg`A quotation mark on row ${row} is never closed. Remove it, then try again.`,
  signed_out: msg`Sign in to continue.`,
  wrong_role: msg`This isn’t available with your kind of account.`,
  wrong_origin: msg`Open Tresse at its usual address, then try again.`,
  suspended: msg`Your account is suspended. The Account tab says why.`,
  not_found: msg`We couldn’t find this. It may have been removed.`,
  not_possible: msg`That’s no longer possible: something changed in the meantime.`,
  role_fixed: msg`This account is already set up, and its type can’t be changed.`,
  profile_needed: msg`Save your profile first.`,
  limit_reached: ({ limit }) =>
    limit === undefined
      ? msg`You’ve reached the limit. Remove one to add another.`
      : msg`You’ve reached the limit of ${limit}. Remove one to add another.`,
  slot_taken: msg`This time was just taken. Choose another.`,
  slot_unavailable: msg`This time is no longer offered. Choose another.`,
  service_unavailable: msg`This service or option is no longer offered.`,
  old_currency: msg`These prices were written in your former currency. Correct them and save, then put the service back.`,
  place_not_offered: msg`Appointments can’t be booked there at the moment.`,
  price_changed: msg`The price has just changed. Check the new total before you confirm.`,
  duration_changed: msg`The duration has just changed. Check the new end time before you confirm.`,
  too_far: ({ overKm }) =>
    overKm === undefined
      ? msg`This address is further than this stylist travels.`
      : msg`This address is about ${overKm} km further than this stylist travels.`,
  too_many_requests_waiting: msg`You have too many requests awaiting an answer. Wait for one, or withdraw it.`,
  blocked: msg`This isn’t possible, because one of you has blocked the other.`,
  chat_closed: msg`This conversation can’t receive messages any more.`,
  already_replied: msg`Your first reply is already published, and can’t be changed.`,
  already_reviewed: msg`You’ve already reviewed this appointment.`,
  client_has_visit: msg`This person has an upcoming appointment. Cancel it first.`,
  two_accounts: msg`These two people each have their own Tresse account, so they can’t be merged.`,
  notes_too_long: msg`Together, their notes are too long. Shorten one first.`,
  photo_quota_reached: msg`You have no room for more photos. Delete a few first.`,
  too_large: msg`This is too large to send.`,
  picture_too_large: msg`This photo is too large. The limit is 25 MB and 100 megapixels.`,
  import_too_large: msg`This file is too large. The limit is 25 MB and 10,000 people: split it, or export it without photos.`,
  too_often: ({ retryAfterSeconds = 60 }) => {
    const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
    const hours = Math.ceil(minutes / 60);
    return minutes > 90
      ? msg`Too many tries. Try again in ${hours} hours.`
      : msg({
          message: plural(minutes, {
            one: 'Too many tries. Try again in a minute.',
            other: 'Too many tries. Try again in # minutes.',
          }),
        });
  },
  internal: msg`Something went wrong on our side. Try again.`,
  unavailable: msg`Tresse is unavailable for the moment. Try again shortly.`,
  mail_unavailable: msg`We couldn’t send the email. Try again shortly.`,
  storage_unavailable: msg`Photos are unavailable for the moment. Try again shortly.`,
};

/** A sentence for whatever a query holds in `error`, or a mutation's `unwrap()` threw. */
export function describeError(error: unknown): string {
  const known = isCallError(error) && error.code in WORDING;
  const wording = known ? WORDING[error.code] : WORDING.internal;
  return i18n._(typeof wording === 'function' ? wording((known && error.figures) || {}) : wording);
}
