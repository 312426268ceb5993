import { MINUTE } from '@tresse/contract/durations';

import { invalidField, Refusal } from '../../platform/refusal';
import type { Diary, Visit } from '../availability/diary';
import { judgeStart } from '../availability/free-starts';

/** Refuses a start that the slot list would not show. */
export function requireFreeStart(diary: Diary, visit: Visit, startAt: Date, now: Date): void {
  const verdict = judgeStart(diary, visit, startAt, now);
  if (verdict !== 'free')
    throw new Refusal(verdict === 'taken' ? 'slot_taken' : 'slot_unavailable');
}

/** A provider may pick any quarter hour, inside her hours or not. */
export function requireQuarterHour(startAt: Date): void {
  if (+startAt % (15 * MINUTE) !== 0) throw invalidField('startAt', 'not_quarter_hour');
}
