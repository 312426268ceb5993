import { notFound } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { findKnownPerson } from '../accounts/known-person';
import { endOpenBookings } from '../bookings/end-open';

export function blockUser(call: Call, { id }: { id: string }): Promise<void> {
  return inTransaction(call, async (call) => {
    const { caller, db, now } = call;
    // The list of blocks shows names, so a stranger cannot be put on it.
    if ((await findKnownPerson(call, id)).role === caller.role) throw notFound();
    await endOpenBookings(call, caller.id, { otherId: id });
    await db
      .insertInto('blocks')
      .values({ blockerId: caller.id, blockedId: id, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await announce(call, [caller.id, id], ['blocks', 'threads']);
  });
}

export function unblockUser(call: Call, { id }: { id: string }): Promise<void> {
  return inTransaction(call, async (call) => {
    await call.db
      .deleteFrom('blocks')
      .where('blockerId', '=', call.caller.id)
      .where('blockedId', '=', id)
      .returning('blockedId')
      .executeTakeFirstOrThrow(notFound);
    await announce(call, [call.caller.id, id], ['blocks', 'threads']);
  });
}
