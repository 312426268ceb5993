import { MINUTE } from '@tresse/contract/durations';

import { Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';
import { withoutBooking, type Visit } from '../availability/diary';
import { judgeStart } from '../availability/free-starts';
import { loadDiary } from '../availability/load-diaries';

/** Refuses a start that the slot list would not show. The booking itself is never in the way. */
export async function requireFreeStart(
  scope: Scope,
  booking: { id: string; providerId: string },
  visit: Visit,
  startAt: Date,
): Promise<void> {
  const diary = await loadDiary(scope, booking.providerId, { from: startAt, until: startAt });
  const verdict = judgeStart(withoutBooking(diary, booking.id), visit, startAt, scope.now);
  if (verdict !== 'free')
    throw new Refusal(verdict === 'taken' ? 'slot_taken' : 'slot_unavailable');
}

/** A provider may pick any quarter hour, inside her hours or not. */
export function requireQuarterHour(startAt: Date): void {
  if (+startAt % (15 * MINUTE) !== 0)
    throw new Refusal('invalid', { fields: { startAt: { code: 'not_quarter_hour' } } });
}
