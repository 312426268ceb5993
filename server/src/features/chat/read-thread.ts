import { notFound } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { announce, announcing } from '../../platform/sockets/announce';
import { readThreadNotification } from '../notifications/inbox';
import { ownThreads } from './queries';

/** Only ever moves forward, and never past the last message. */
export function readThread(call: Call, { id, seq }: { id: string; seq: number }): Promise<void> {
  return inTransaction(call, async (call) => {
    const { db, caller } = call;
    // The lock keeps a message from arriving between the count and its update.
    const { otherId, lastSeq } = await ownThreads(call)
      .select(['member.otherId', 'threads.lastSeq'])
      .where('member.threadId', '=', id)
      .forNoKeyUpdate('threads')
      .executeTakeFirstOrThrow(notFound);
    const readSeq = Math.min(seq, lastSeq);

    const stillUnread = db
      .selectFrom('messages')
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .where('threadId', '=', id)
      .where('seq', '>', readSeq)
      .where('senderId', '=', otherId);
    const moved = await db
      .updateTable('threadMembers')
      .set({ readSeq, unreadCount: stillUnread })
      .where('threadId', '=', id)
      .where('userId', '=', caller.id)
      .where('readSeq', '<', readSeq)
      .returning('unreadCount')
      .returning(announcing([caller.id, otherId], ['threads']).as('announced'))
      .executeTakeFirst();

    if (moved?.unreadCount === 0) {
      await readThreadNotification(call, id);
      await announce(call, [caller.id], ['notifications']);
    }
  });
}
