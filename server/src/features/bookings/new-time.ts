import { proposedStart, type Side } from '@tresse/contract/bookings/lifecycle';
import { MINUTE, QUARTER_HOUR } from '@tresse/contract/durations';

import { Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';
import { busySpan, heldSpan, withoutBooking, type Diary, type Visit } from '../availability/diary';
import { loadDiary } from '../availability/load-diaries';
import { requireFreeStart, requireNoClash, requireQuarterHour } from './free-start';
import type { StoredBooking } from './stored';

/** A visit does not block its own move. Her notice is there to protect the provider, who may waive it. */
export function asSeenBy(side: Side, diary: Diary, booking: { startAt: Date }): Diary {
  const noticeMin = side === 'provider' ? 0 : diary.noticeMin;
  return { ...withoutBooking(diary, booking), noticeMin };
}

interface NewTime {
  startAt: Date;
  chosenBy: Side;
}

/**
 * What changes if `side` proposes or accepts this time. A client chooses among the free slots. A
 * provider may also go outside her hours.
 */
export async function requireNewTime(
  scope: Scope,
  booking: StoredBooking,
  side: Side,
  { startAt, chosenBy }: NewTime,
) {
  const length = +booking.endAt - +booking.startAt;
  const visit: Visit = { durationMin: length / MINUTE, place: booking.place };
  if (chosenBy === 'client') {
    const diary = await loadDiary(scope, booking.providerId, { from: startAt, until: startAt });
    requireFreeStart(asSeenBy(side, diary, booking), visit, startAt, scope.now);
  }
  requireQuarterHour(startAt);
  if (booking.clientId && startAt <= scope.now) throw new Refusal('slot_unavailable');

  const rules = await scope.db
    .selectFrom('providers')
    .select(['travelMin', 'pauseMin', 'timezone'])
    .where('userId', '=', booking.providerId)
    .executeTakeFirstOrThrow();
  const held = heldSpan(rules, visit, startAt);
  const moved = { startAt, endAt: new Date(+startAt + length), ...held };
  if (chosenBy === 'provider' && side === 'client') {
    // The provider may have taken time off since she proposed it.
    const quarters = await quartersInTimeOff(scope, booking.providerId, moved);
    if (quarters.some((quarter) => !booking.proposedDespite.includes(quarter)))
      throw new Refusal('slot_unavailable');
  }
  await requireNoClash(scope, booking, held);

  return { ...moved, bookedEndAt: null, timezone: rules.timezone, attendance: null };
}

/**
 * Which quarter hours a visit and its journeys spend in time off. They are counted from its start,
 * so those of the journey there are negative.
 */
export async function quartersInTimeOff(
  { db }: Scope,
  providerId: string,
  visit: Pick<StoredBooking, 'blockedFrom' | 'startAt' | 'endAt'>,
): Promise<number[]> {
  const { from, until } = busySpan(visit);
  const timeOff = await db
    .selectFrom('unavailability')
    .select(['startAt', 'endAt'])
    .where('providerId', '=', providerId)
    .where('endAt', '>', new Date(from))
    .where('startAt', '<', new Date(until))
    .execute();
  const quarters: number[] = [];
  for (let at = from; at < until; at += QUARTER_HOUR) {
    if (timeOff.some((span) => +span.startAt < at + QUARTER_HOUR && at < +span.endAt))
      quarters.push(Math.floor((at - +visit.startAt) / QUARTER_HOUR));
  }
  return quarters;
}

/** Whether the other side would now be refused if she accepted the proposed time. */
export async function isProposalGone(scope: Scope, booking: StoredBooking): Promise<boolean> {
  const startAt = proposedStart(booking, scope.now);
  const chosenBy = booking.proposedBy;
  if (!startAt || !chosenBy) return false;
  try {
    const otherSide = chosenBy === 'client' ? 'provider' : 'client';
    await requireNewTime(scope, booking, otherSide, { startAt, chosenBy });
    return false;
  } catch (error) {
    if (error instanceof Refusal) return true;
    throw error;
  }
}
