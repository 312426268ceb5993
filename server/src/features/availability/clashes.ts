import type { Clash } from '@tresse/contract/availability/schemas';

import type { Answer } from '../../platform/http/route';
import type { Call } from '../../platform/scope';
import { busySpan, type Diary } from './diary';
import { openSpans } from './open-spans';
import { dayAt } from './zone';

type Standing = Answer<Clash> & { startAt: Date; endAt: Date; blockedFrom: Date };

/** The caller's open bookings that are not over, soonest first. */
export function standingBookings({ db, now, caller }: Call): Promise<Standing[]> {
  return db
    .selectFrom('bookings')
    .leftJoin('users', 'users.id', 'bookings.clientId')
    .leftJoin('bookEntries', 'bookEntries.id', 'bookings.bookEntryId')
    .select(['bookings.id', 'status', 'startAt', 'endAt', 'blockedFrom', 'serviceName'])
    .select((eb) => eb.fn.coalesce('bookEntries.name', 'users.displayName').as('clientName'))
    .where('bookings.providerId', '=', caller.id)
    .where('deadlineAt', '>', now)
    .where('endAt', '>', now)
    .orderBy('startAt')
    .$narrowType<{ status: Clash['status'] }>()
    .execute();
}

export const clashesWith = (
  timeOff: { startAt: Date; endAt: Date },
  bookings: Standing[],
): Standing[] =>
  bookings.filter((booking) => {
    const { from, until } = busySpan(booking);
    return from < +timeOff.endAt && +timeOff.startAt < until;
  });

/** Those that a change of hours has left outside. One that was already outside is no news to her. */
export const leftOutside = (before: Diary, after: Diary, bookings: Standing[]): Standing[] =>
  bookings.filter((booking) => isInHours(before, booking) && !isInHours(after, booking));

function isInHours(diary: Diary, booking: Standing): boolean {
  const { from, until } = busySpan(booking);
  const spans = openSpans(diary, dayAt(diary.timezone, from), dayAt(diary.timezone, until));
  return spans.some((span) => span.from <= from && until <= span.until);
}
