import type { Message } from '@tresse/contract/chat/schemas';
import { sql } from 'kysely';

import type { Answer } from '../../platform/http/route';
import { notFound, Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { announcing } from '../../platform/sockets/announce';
import { dropThreadNotification } from '../notifications/inbox';
import { notify } from '../notifications/notify';
import { attachPhotos } from '../photos/audience';
import { closure, ownThreads, shownMessages } from './queries';

interface Draft {
  threadId: string;
  id: string;
  text: string;
  photoId?: string | null;
}

export function sendMessage(call: Call, draft: Draft): Promise<Answer<Message>> {
  const { threadId, id, photoId } = draft;
  return inTransaction(call, async (call) => {
    const { otherId, lastSeq, closed } = await ownThreads(call)
      .select(['member.otherId', 'threads.lastSeq', closure.as('closed')])
      .where('member.threadId', '=', threadId)
      .forNoKeyUpdate('threads')
      .executeTakeFirstOrThrow(notFound);

    const sent = shownMessages(call.db)
      .where('messages.id', '=', id)
      .where('messages.threadId', '=', threadId)
      .where('messages.senderId', '=', call.caller.id);

    // A retry succeeds even if the thread has closed since the first try arrived.
    if (closed) return sent.executeTakeFirstOrThrow(() => new Refusal('chat_closed'));

    if (await insertMessage(call, draft, lastSeq + 1)) {
      if (photoId) await attachMessagePhoto(call, id, photoId, otherId);
      await advanceThread(call, threadId, otherId, lastSeq + 1);
      await dropThreadNotification(call, threadId, otherId);
      await notify(call, { userId: otherId, kind: 'message_received', threadId });
    }
    return sent.executeTakeFirstOrThrow(notFound);
  });
}

/** False if the id is taken. */
async function insertMessage(
  { db, caller, now }: Call,
  { id, threadId, text }: Draft,
  seq: number,
): Promise<boolean> {
  const inserted = await db
    .insertInto('messages')
    .values({ id, threadId, seq, senderId: caller.id, text, createdAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

async function attachMessagePhoto(
  call: Call,
  messageId: string,
  photoId: string,
  otherId: string,
): Promise<void> {
  await attachPhotos(call, [photoId], { sharedWith: otherId });
  await call.db.updateTable('messages').set({ photoId }).where('id', '=', messageId).execute();
}

/** Also tells the sender's other devices. The reader's hear of it with her notification. */
async function advanceThread(
  { db, caller, now }: Call,
  threadId: string,
  otherId: string,
  seq: number,
): Promise<void> {
  await db
    .with('thread', (db) =>
      db.updateTable('threads').set({ lastSeq: seq }).where('id', '=', threadId),
    )
    .with('members', (db) =>
      db
        .updateTable('threadMembers')
        .set({ lastMessageAt: now, unreadCount: sql`unread_count + (user_id = ${otherId})::int` })
        .where('threadId', '=', threadId),
    )
    .selectNoFrom(announcing([caller.id], ['threads']).as('announced'))
    .execute();
}
