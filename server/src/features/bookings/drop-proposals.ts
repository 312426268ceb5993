import { proposedStart } from '@tresse/contract/bookings/lifecycle';

import { inTransaction, type Scope } from '../../platform/scope';
import { notify } from '../notifications/notify';
import { lockBooking } from './lock';
import { isProposalGone } from './new-time';
import { NO_PROPOSAL, takeStep } from './step';
import { storedBookings, type StoredBooking } from './stored';

/** Ends the proposals that can no longer be accepted, so that nobody waits for their answer. */
export async function dropGoneProposals(scope: Scope): Promise<void> {
  const proposing = await storedBookings(scope.db)
    .where('proposedStartAt', 'is not', null)
    .execute();
  for (const booking of proposing) {
    // Most still stand, and cost no lock.
    if (await isOver(scope, booking)) await dropProposal(scope, booking.id);
  }
}

/** Either time has come without an answer, or the proposed one is no longer free. */
const isOver = async (scope: Scope, booking: StoredBooking): Promise<boolean> =>
  booking.proposedBy !== null &&
  (proposedStart(booking, scope.now) === null || (await isProposalGone(scope, booking)));

function dropProposal(scope: Scope, bookingId: string): Promise<void> {
  return inTransaction(scope, async (scope) => {
    const booking = await lockBooking(scope, bookingId);
    if (!(await isOver(scope, booking))) return;
    await takeStep(scope, booking, 'system', 'drop-move', { changes: NO_PROPOSAL });
    const userId = booking.proposedBy === 'client' ? booking.clientId : booking.providerId;
    if (userId) await notify(scope, { userId, kind: 'move_dropped', bookingId });
  });
}
