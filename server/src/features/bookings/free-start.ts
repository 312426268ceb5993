import { MAX_ENTERED_MINUTES } from '@tresse/contract/bookings/schemas';
import { QUARTER_HOUR } from '@tresse/contract/durations';

import { invalidField, Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';
import type { Diary, Visit } from '../availability/diary';
import { judgeStart } from '../availability/free-starts';
import { holdsTimeBetween, type Held, type StoredBooking } from './stored';

/** Refuses a start that the slot list would not show. */
export function requireFreeStart(diary: Diary, visit: Visit, startAt: Date, now: Date): void {
  const verdict = judgeStart(diary, visit, startAt, now);
  if (verdict !== 'free')
    throw new Refusal(verdict === 'taken' ? 'slot_taken' : 'slot_unavailable');
}

/** Refuses to let a booking hold a span that another holds. */
export async function requireNoClash(
  scope: Scope,
  booking: StoredBooking,
  held: Held,
): Promise<void> {
  if (await firstClash(scope, booking, held)) throw new Refusal('slot_taken');
}

export function firstClash(
  { db }: Scope,
  booking: StoredBooking,
  held: Held,
): Promise<Held | undefined> {
  return db
    .selectFrom('bookings')
    .select(['blockedFrom', 'blockedUntil'])
    .where('providerId', '=', booking.providerId)
    .where('id', '<>', booking.id)
    .where(holdsTimeBetween(held.blockedFrom, held.blockedUntil))
    .orderBy('blockedFrom')
    .executeTakeFirst();
}

/** A provider may pick any quarter hour, inside her hours or not. */
export function requireQuarterHour(startAt: Date): void {
  if (+startAt % QUARTER_HOUR !== 0) throw invalidField('startAt', 'not_quarter_hour');
}

/** Several services can add up to more than she could have typed. */
export function requireEnterable(durationMin: number): void {
  if (durationMin > MAX_ENTERED_MINUTES)
    throw invalidField('durationMin', 'too_large', MAX_ENTERED_MINUTES);
}
