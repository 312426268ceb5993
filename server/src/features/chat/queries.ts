import type { Message, MessagePage, Thread } from '@tresse/contract/chat/schemas';
import { MAX_UNREAD_COUNT } from '@tresse/contract/notifications/schemas';
import type { Photo } from '@tresse/contract/photos/schemas';
import type { Page, Paging } from '@tresse/contract/primitives';
import { sql } from 'kysely';

import { countUpTo } from '../../platform/db/count';
import { keysetPage } from '../../platform/db/paging';
import type { Answer } from '../../platform/http/route';
import { notFound } from '../../platform/refusal';
import type { Call, Db, Scope } from '../../platform/scope';
import { personOf } from '../accounts/person';
import { photoOf } from '../photos/select';

/** The threads that the caller may see. One that a client opened but never wrote in is hers only. */
export function ownThreads({ db, caller }: Call) {
  return db
    .selectFrom('threadMembers as member')
    .innerJoin('threads', 'threads.id', 'member.threadId')
    .where('member.userId', '=', caller.id)
    .where((eb) =>
      eb.or([
        eb('threads.lastSeq', '>', 0),
        eb('threads.clientId', '=', caller.id),
        eb.exists(
          eb
            .selectFrom('bookings')
            .whereRef('bookings.providerId', '=', 'threads.providerId')
            .whereRef('bookings.clientId', '=', 'threads.clientId')
            .select('bookings.id'),
        ),
      ]),
    );
}

const blocks = (blocker: string, blocked: string) => sql<boolean>`exists (
  select from blocks where blocker_id = ${sql.ref(blocker)} and blocked_id = ${sql.ref(blocked)}
)`;

/** Of `member`. */
export const closure = sql<Thread['closed']>`case
  when ${blocks('member.userId', 'member.otherId')} then 'blocked_by_me'
  when ${blocks('member.otherId', 'member.userId')} or exists (
    select from users
    where id in (member.user_id, member.other_id)
      and (suspended_at is not null or deleted_at is not null)
  ) then 'unavailable'
end`;

const shownText = sql<string>`case when messages.hidden then '' else messages.text end`;
const shownPhoto = sql<Photo | null>`case when not messages.hidden then ${photoOf('messages.photoId')} end`;

export function shownMessages(db: Db) {
  return db
    .selectFrom('messages')
    .select(['messages.id', 'messages.seq', 'messages.senderId', 'messages.hidden'])
    .select(['messages.createdAt', shownText.as('text'), shownPhoto.as('photo')]);
}

function shownThreads(call: Call) {
  const lastMessage = sql<Message | null>`(
    select json_build_object(
      'id', id, 'seq', seq, 'senderId', sender_id, 'hidden', hidden,
      'text', ${shownText}, 'photo', ${shownPhoto},
      'createdAt', to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    )
    from messages where thread_id = threads.id order by seq desc limit 1
  )`;
  const bookEntryId = sql<string | null>`(
    select id from book_entries where provider_id = member.user_id and user_id = member.other_id
  )`;
  return ownThreads(call).select([
    'threads.id',
    'member.unreadCount',
    personOf('member.otherId', 'member.userId').$notNull().as('other'),
    bookEntryId.as('bookEntryId'),
    lastMessage.as('lastMessage'),
    closure.as('closed'),
  ]);
}

export function listThreads(call: Call, paging: Paging): Promise<Page<Thread>> {
  return keysetPage(shownThreads(call).where('member.lastMessageAt', 'is not', null), paging, {
    by: ['member.lastMessageAt', 'member.threadId'],
    direction: 'desc',
  });
}

export function getThread(call: Call, { id }: { id: string }): Promise<Thread> {
  return shownThreads(call).where('member.threadId', '=', id).executeTakeFirstOrThrow(notFound);
}

export function findThread(call: Call, pair: Pair): Promise<Thread | undefined> {
  return shownThreads(call)
    .where('threads.clientId', '=', pair.clientId)
    .where('threads.providerId', '=', pair.providerId)
    .executeTakeFirst();
}

export interface Pair {
  clientId: string;
  providerId: string;
}

/** Those whose open screens may show a conversation with her. */
export async function correspondentsOf({ db }: Scope, userId: string): Promise<string[]> {
  const threads = await db
    .selectFrom('threadMembers')
    .select('otherId')
    .where('userId', '=', userId)
    .execute();
  return threads.map(({ otherId }) => otherId);
}

export function countUnreadThreads({ db, caller }: Call): Promise<{ count: number }> {
  const unread = db
    .selectFrom('threadMembers')
    .select('userId')
    .where('userId', '=', caller.id)
    .where('unreadCount', '>', sql.lit(0));
  return db.selectNoFrom(countUpTo(MAX_UNREAD_COUNT, unread).as('count')).executeTakeFirstOrThrow();
}

export async function listMessages(
  call: Call,
  { threadId, before, ...paging }: Paging & { threadId: string; before?: number },
): Promise<Answer<MessagePage>> {
  // The revision is read first: a message hidden meanwhile then shows up as a newer revision.
  const state = await ownThreads(call)
    .innerJoin('threadMembers as theirs', (join) =>
      join
        .onRef('theirs.threadId', '=', 'threads.id')
        .onRef('theirs.userId', '=', 'member.otherId'),
    )
    .select(['threads.revision', 'theirs.readSeq as otherReadSeq'])
    .where('member.threadId', '=', threadId)
    .executeTakeFirstOrThrow(notFound);
  let messages = shownMessages(call.db).where('messages.threadId', '=', threadId);
  if (before !== undefined) messages = messages.where('messages.seq', '<', before);
  const page = await keysetPage(messages, paging, { by: ['messages.seq'], direction: 'desc' });
  return { ...page, ...state };
}
