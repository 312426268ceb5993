import type { Action } from '@tresse/contract/bookings/lifecycle';

import { inTransaction, type Call } from '../../platform/scope';
import { readBookingNotifications } from '../notifications/inbox';
import { lockOwnBooking } from './lock';
import type { ShownBooking } from './present';
import { findBooking } from './queries';
import { NO_PROPOSAL, takeStep, type Particulars } from './step';
import { sideOf, type StoredBooking } from './stored';

/** Locks one of the caller's bookings, changes it, and answers with the result. */
export function changeBooking(
  call: Call,
  id: string,
  change: (call: Call, booking: StoredBooking) => Promise<void>,
): Promise<ShownBooking> {
  return inTransaction(call, async (call) => {
    await change(call, await lockOwnBooking(call, id));
    await readBookingNotifications(call, id);
    return findBooking(call, id);
  });
}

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
