import { inTransaction, type Scope } from '../../platform/scope';
import { notify } from '../notifications/notify';
import { lockBooking } from './lock';
import { isProposalGone } from './new-time';
import { takeStep } from './step';
import { storedBookings } from './stored';

/** Ends the proposals that can no longer be accepted, so that nobody waits for their answer. */
export async function dropGoneProposals(scope: Scope): Promise<void> {
  const proposing = await storedBookings(scope.db)
    .where('proposedStartAt', '>', scope.now)
    .execute();
  for (const booking of proposing) {
    // Most still stand, and cost no lock.
    if (await isProposalGone(scope, booking)) await dropProposal(scope, booking.id);
  }
}

function dropProposal(scope: Scope, bookingId: string): Promise<void> {
  return inTransaction(scope, async (scope) => {
    const booking = await lockBooking(scope, bookingId);
    if (!(await isProposalGone(scope, booking))) return;
    const changes = { proposedStartAt: null, proposedBy: null };
    await takeStep(scope, booking, 'system', 'drop-move', { changes });
    const userId = booking.proposedBy === 'client' ? booking.clientId : booking.providerId;
    if (userId) await notify(scope, { userId, kind: 'move_dropped', bookingId });
  });
}
