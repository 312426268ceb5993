import { randomUUID } from 'node:crypto';

import type { Clash, TimeOff, TimeOffDraft } from '@tresse/contract/availability/schemas';
import { addDays } from '@tresse/contract/time/dates';

import type { Answer } from '../../platform/http/route';
import { notFound, Refusal, requireRoom } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { diaryChanged } from '../providers/diary-changed';
import { lockOwnProvider } from '../providers/lock';
import { clashesWith, standingBookings } from './clashes';
import { startOfDate } from './zone';

const MAX_UPCOMING = 500;
const COLUMNS = ['id', 'startAt', 'endAt', 'note'] as const;

interface Period {
  startAt: Date;
  endAt: Date;
  note: string;
}

type WithClashes = Answer<TimeOff & { clashes: Clash[] }>;

export async function listTimeOff(call: Call): Promise<{ items: WithClashes[] }> {
  const upcoming = await upcomingTimeOff(call);
  const bookings = await standingBookings(call);
  return { items: upcoming.map((span) => ({ ...span, clashes: clashesWith(span, bookings) })) };
}

export function addTimeOff(
  call: Call,
  { chosenId: id = randomUUID(), ...draft }: TimeOffDraft & { chosenId?: string },
): Promise<WithClashes> {
  return saveTimeOff(call, draft, ({ db, caller }, period) =>
    db
      .insertInto('unavailability')
      .values({ ...period, id, providerId: caller.id })
      .onConflict((same) =>
        same.column('id').doUpdateSet(period).where('unavailability.providerId', '=', caller.id),
      )
      .returning(COLUMNS)
      .executeTakeFirstOrThrow(notFound),
  );
}

export function changeTimeOff(
  call: Call,
  { id, ...draft }: TimeOffDraft & { id: string },
): Promise<WithClashes> {
  return saveTimeOff(call, draft, ({ db, caller }, period) =>
    db
      .updateTable('unavailability')
      .set(period)
      .where('id', '=', id)
      .where('providerId', '=', caller.id)
      .returning(COLUMNS)
      .executeTakeFirstOrThrow(notFound),
  );
}

function saveTimeOff(
  call: Call,
  draft: TimeOffDraft,
  write: (call: Call, period: Period) => Promise<Period & { id: string }>,
): Promise<WithClashes> {
  return inTransaction(call, async (call) => {
    // Under the lock, a booking made at the same moment is either refused or among the clashes.
    const { timezone } = await lockOwnProvider(call);
    const timeOff = await write(call, { ...spanOf(draft, timezone), note: draft.note ?? '' });
    // A change counts too, since it may bring back a period that was over.
    requireRoom((await upcomingTimeOff(call)).length, MAX_UPCOMING);
    await diaryChanged(call, call.caller.id);
    return { ...timeOff, clashes: clashesWith(timeOff, await standingBookings(call)) };
  });
}

export function removeTimeOff(call: Call, { id }: { id: string }): Promise<void> {
  return inTransaction(call, async (call) => {
    await call.db
      .deleteFrom('unavailability')
      .where('id', '=', id)
      .where('providerId', '=', call.caller.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    await diaryChanged(call, call.caller.id);
  });
}

function spanOf({ startAt, endAt, from, to }: TimeOffDraft, timezone: string) {
  if (startAt && endAt) return { startAt: new Date(startAt), endAt: new Date(endAt) };
  const span = from && {
    startAt: startOfDate(timezone, from),
    endAt: startOfDate(timezone, addDays(to ?? from, 1)),
  };
  // A zone that crosses the date line skips a whole day.
  if (!span || span.startAt >= span.endAt) throw new Refusal('invalid');
  return span;
}

function upcomingTimeOff({ db, now, caller }: Call) {
  return db
    .selectFrom('unavailability')
    .select(COLUMNS)
    .where('providerId', '=', caller.id)
    .where('endAt', '>', now)
    .orderBy('startAt')
    .orderBy('id')
    .execute();
}
