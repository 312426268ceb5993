import type { Slots } from '@tresse/contract/availability/schemas';
import { proposer, type Side } from '@tresse/contract/bookings/lifecycle';
import { MINUTE } from '@tresse/contract/durations';

import { Refusal } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { heldSpan, withoutBooking, type Diary, type Visit } from '../availability/diary';
import { loadDiary } from '../availability/load-diaries';
import { slotsOf } from '../availability/slots';
import { requireFreeStart, requireNoClash, requireQuarterHour } from './free-start';
import type { ShownBooking } from './present';
import { findBooking } from './queries';
import { applyStep, requireStep } from './step';
import { sideOf, type StoredBooking } from './stored';
import { changeBooking } from './transition';

interface Move {
  id: string;
  startAt: string;
}

/** Proposes a time, which holds nothing. A visit whose client has no account moves at once. */
export function moveBooking(call: Call, move: Move): Promise<ShownBooking> {
  const side = sideOf(call.caller);
  const startAt = new Date(move.startAt);
  return changeBooking(call, move.id, async (call, booking) => {
    const step = requireStep(call, booking, side, 'move');
    const isRepeat =
      proposer(booking, call.now) === side && isSame(booking.proposedStartAt, startAt);
    if (isRepeat || isSame(booking.startAt, startAt)) return;

    const moved = await requireNewTime(call, booking, side, startAt);
    const changes = step.event === 'moved' ? moved : { proposedStartAt: startAt, proposedBy: side };
    await applyStep(call, booking, side, step, { changes });
  });
}

export function acceptMove(call: Call, move: Move): Promise<ShownBooking> {
  const side = sideOf(call.caller);
  const startAt = new Date(move.startAt);
  return changeBooking(call, move.id, async (call, booking) => {
    if (booking.status === 'confirmed' && isSame(booking.startAt, startAt)) return;
    const step = requireStep(call, booking, side, 'accept-move');
    if (!booking.proposedBy || !isSame(booking.proposedStartAt, startAt))
      throw new Refusal('not_possible');

    const changes = await requireNewTime(call, booking, booking.proposedBy, startAt);
    await applyStep(call, booking, side, step, { changes });
  });
}

export async function listMoveSlots(call: Call, { id }: { id: string }): Promise<Slots> {
  const booking = await findBooking(call, id);
  if (!booking.actions.includes('move')) throw new Refusal('not_possible');
  const diary = await loadDiary(call, booking.providerId);
  return slotsOf(asSeenBy(call, diary, booking), booking, { now: call.now });
}

/** A visit does not block its own move. Her notice is there to protect the provider, who may waive it. */
function asSeenBy({ caller }: Call, diary: Diary, booking: StoredBooking | ShownBooking): Diary {
  const noticeMin = sideOf(caller) === 'provider' ? 0 : diary.noticeMin;
  return { ...withoutBooking(diary, booking), noticeMin };
}

/** A client chooses among the free slots. A provider may also go outside her hours. */
async function requireNewTime(call: Call, booking: StoredBooking, chosenBy: Side, startAt: Date) {
  const length = +booking.endAt - +booking.startAt;
  const visit: Visit = { durationMin: length / MINUTE, place: booking.place };
  if (chosenBy === 'client') {
    const diary = await loadDiary(call, booking.providerId, { from: startAt, until: startAt });
    requireFreeStart(asSeenBy(call, diary, booking), visit, startAt, call.now);
  }
  requireQuarterHour(startAt);
  if (booking.clientId && startAt <= call.now) throw new Refusal('slot_unavailable');

  const rules = await call.db
    .selectFrom('providers')
    .select(['travelMin', 'pauseMin', 'timezone'])
    .where('userId', '=', booking.providerId)
    .executeTakeFirstOrThrow();
  const held = heldSpan(rules, visit, startAt);
  await requireNoClash(call, booking, held);

  return {
    startAt,
    endAt: new Date(+startAt + length),
    ...held,
    bookedEndAt: null,
    timezone: rules.timezone,
    attendance: null,
  };
}

const isSame = (one: Date | null, other: Date): boolean => one?.getTime() === other.getTime();
