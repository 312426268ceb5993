import { notFound } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { endOpenBookings } from '../bookings/end-open';

export function blockUser(call: Call, { id }: { id: string }): Promise<void> {
  return inTransaction(call, async (call) => {
    const { caller, db, now } = call;
    await requireKnown(call, id);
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

/** A listed provider, or someone who has booked or written: a block shows that person's name. */
async function requireKnown({ caller, db }: Call, id: string): Promise<void> {
  const [clientId, providerId] = caller.role === 'client' ? [caller.id, id] : [id, caller.id];
  const between = (table: 'bookings' | 'threads') =>
    db
      .selectFrom(table)
      .select('id')
      .where('clientId', '=', clientId)
      .where('providerId', '=', providerId);

  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .where('role', '<>', caller.role === 'client' ? 'client' : 'provider')
    .where('deletedAt', 'is', null)
    .where(({ exists, or }) =>
      or([
        exists(db.selectFrom('listedProviders').select('userId').where('userId', '=', id)),
        exists(between('bookings')),
        exists(between('threads')),
      ]),
    )
    .executeTakeFirstOrThrow(notFound);
}
