import { proposedStart, REVIEW_OR_DISPUTE_WITHIN } from '@tresse/contract/bookings/lifecycle';
import { visitName } from '@tresse/contract/bookings/visit-name';
import { formatDateTime } from '@tresse/contract/time/format';

import { translator } from '../../platform/i18n/translator';
import french from './locales/fr.json';
import type { Described } from './queries';
import { dotted, WORDS_BY_KIND, type Wording } from './words-by-kind';

export const inLanguage = translator(french);

/** In the reader's language, with times on the clock of the place where the visit is. */
export function wordingOf(row: Described, now: Date): Wording {
  const i18n = inLanguage(row.language);
  const at = (instant: Date | null): string =>
    instant && row.timezone ? formatDateTime(instant, row.timezone, row.language) : '';
  const service = visitName({ serviceName: row.serviceName ?? '', extras: row.extras ?? [] });
  const visit = dotted(
    service,
    row.hasMovedSince ? i18n._('the time has since changed') : at(row.startAt),
  );
  const name = row.otherName ?? i18n._('a deleted account');
  const words = WORDS_BY_KIND[row.kind]({
    i18n,
    row,
    name,
    service,
    visit,
    proposed: proposedIn(row, now),
    asksStillOn: asksStillOn(row, now),
    isRecent: +now < +row.createdAt + REVIEW_OR_DISPUTE_WITHIN,
    at,
  });
  return {
    body: visit,
    path: `/bookings/${row.bookingId}`,
    channel: 'bookings',
    mailed: true,
    ...words,
    title: row.otherName ? words.title : capitalised(words.title),
  };
}

/** A reminder puts its question only while the booking can take her answer. */
export const asksStillOn = (row: Described, now: Date): boolean =>
  row.kind === 'reminder_h24' &&
  row.status === 'confirmed' &&
  row.attendance === 'asked' &&
  row.startAt !== null &&
  now < row.startAt &&
  !proposedIn(row, now);

const proposedIn = ({ proposedStartAt, startAt }: Described, now: Date): Date | null =>
  startAt && proposedStart({ proposedStartAt, startAt }, now);

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
