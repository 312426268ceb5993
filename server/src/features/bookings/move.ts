import type { Slots } from '@tresse/contract/availability/schemas';
import { proposer } from '@tresse/contract/bookings/lifecycle';

import { Refusal } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { loadDiary } from '../availability/load-diaries';
import { slotsOf } from '../availability/slots';
import { changeBooking } from './change';
import { asSeenBy, isProposalGone, quartersInTimeOff, requireNewTime } from './new-time';
import type { ShownBooking } from './present';
import { findBooking } from './queries';
import { applyStep, requireStep } from './step';
import { sideOf } from './stored';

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
      proposer(booking, call.now) === side &&
      isSame(booking.proposedStartAt, startAt) &&
      !(await isProposalGone(call, booking));
    if (isRepeat || isSame(booking.startAt, startAt)) return;

    const moved = await requireNewTime(call, booking, side, { startAt, chosenBy: side });
    const changes =
      step.event === 'moved'
        ? moved
        : {
            proposedStartAt: startAt,
            proposedBy: side,
            proposedDespite:
              side === 'provider' ? await quartersInTimeOff(call, booking.providerId, moved) : [],
          };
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

    const changes = await requireNewTime(call, booking, side, {
      startAt,
      chosenBy: booking.proposedBy,
    });
    await applyStep(call, booking, side, step, { changes });
  });
}

export async function listMoveSlots(call: Call, { id }: { id: string }): Promise<Slots> {
  const booking = await findBooking(call, id);
  if (!booking.actions.includes('move')) throw new Refusal('not_possible');
  const diary = await loadDiary(call, booking.providerId);
  return slotsOf(asSeenBy(sideOf(call.caller), diary, booking), booking, { now: call.now });
}

const isSame = (one: Date | null, other: Date): boolean => one?.getTime() === other.getTime();
