import { randomUUID } from 'node:crypto';

import type { Thread } from '@tresse/contract/chat/schemas';

import { notFound, Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { findThread, type Pair } from './queries';

/** A client may write to any listed provider, and a provider to a client who booked or wrote. */
export async function openThread(call: Call, { userId }: { userId: string }): Promise<Thread> {
  const pair: Pair =
    call.caller.role === 'client'
      ? { clientId: call.caller.id, providerId: userId }
      : { clientId: userId, providerId: call.caller.id };
  const known = await findThread(call, pair);
  if (known) return known;
  if (!(await mayStart(call, pair))) throw notFound();

  return inTransaction(call, async (call) => {
    await insertThread(call, pair);
    const thread = await findThread(call, pair);
    if (!thread) throw notFound();
    if (thread.closed) throw new Refusal('chat_closed');
    return thread;
  });
}

async function mayStart({ db, caller }: Call, { clientId, providerId }: Pair): Promise<boolean> {
  const reason =
    caller.role === 'client'
      ? db.selectFrom('listedProviders').select('userId').where('userId', '=', providerId)
      : db
          .selectFrom('bookings')
          .select('clientId')
          .where('providerId', '=', providerId)
          .where('clientId', '=', clientId)
          .limit(1);
  return (await reason.execute()).length > 0;
}

async function insertThread({ db, now }: Call, pair: Pair): Promise<void> {
  const inserted = await db
    .insertInto('threads')
    .values({ id: randomUUID(), ...pair, createdAt: now })
    .onConflict((conflict) => conflict.columns(['clientId', 'providerId']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return;
  await db
    .insertInto('threadMembers')
    .values([
      { threadId: inserted.id, userId: pair.clientId, otherId: pair.providerId },
      { threadId: inserted.id, userId: pair.providerId, otherId: pair.clientId },
    ])
    .execute();
}
