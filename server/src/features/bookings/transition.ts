import type { Action } from '@tresse/contract/bookings/lifecycle';

import type { Call } from '../../platform/scope';
import { changeBooking } from './change';
import type { ShownBooking } from './present';
import { NO_PROPOSAL, takeStep, type Particulars } from './step';
import { sideOf } from './stored';

function transition(
  call: Call,
  id: string,
  action: Action,
  changes?: Particulars['changes'],
): Promise<ShownBooking> {
  return changeBooking(call, id, (call, booking) =>
    takeStep(call, booking, sideOf(call.caller), action, { changes }),
  );
}

type Verb<Fields = unknown> = (call: Call, input: { id: string } & Fields) => Promise<ShownBooking>;

export const acceptBooking: Verb = (call, { id }) => transition(call, id, 'accept');

export const declineBooking: Verb<{ reason: string }> = (call, { id, reason }) =>
  transition(call, id, 'decline', { reason });

export const cancelBooking: Verb<{ reason?: string }> = (call, { id, reason }) =>
  transition(call, id, 'cancel', { reason: reason ?? null });

export const completeBooking: Verb<{ paidCents?: number }> = (call, { id, paidCents }) =>
  transition(call, id, 'complete', { paidCents });

export const markNoShow: Verb = (call, { id }) => transition(call, id, 'no-show');

export const correctAmount: Verb<{ paidCents: number }> = (call, { id, paidCents }) =>
  transition(call, id, 'correct-amount', { paidCents });

export const confirmAttendance: Verb = (call, { id }) =>
  transition(call, id, 'confirm-attendance', { attendance: 'confirmed' });

export const declineMove: Verb = (call, { id }) =>
  transition(call, id, 'decline-move', NO_PROPOSAL);

export const withdrawMove: Verb = (call, { id }) =>
  transition(call, id, 'withdraw-move', NO_PROPOSAL);
