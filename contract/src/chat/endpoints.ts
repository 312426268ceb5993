import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { UnreadCount } from '../notifications/schemas';
import { ById, Id, pageOf, paging } from '../primitives';
import { Message, MessagePage, NewMessage, Seq, Thread } from './schemas';

export const chatEndpoints = {
  openThread: {
    method: 'POST',
    path: '/threads',
    summary: 'The caller’s thread with someone, started if need be',
    access: 'member',
    input: v.object({ userId: Id }),
    output: Thread,
  },
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: 'The caller’s threads that have a message, latest first',
    access: 'member',
    input: v.object(paging),
    output: pageOf(Thread),
    reads: ['threads'],
  },
  countUnreadThreads: {
    method: 'GET',
    path: '/me/threads/unread',
    summary: 'How many threads have an unread message, up to 100',
    access: 'member',
    output: UnreadCount,
    reads: ['threads'],
  },
  getThread: {
    method: 'GET',
    path: '/threads/:id',
    summary: 'One thread',
    access: 'member',
    input: ById,
    output: Thread,
    reads: ['threads', 'clients'],
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:threadId/messages',
    summary: 'A thread’s messages, latest first; with `before`, only those below that number',
    access: 'member',
    input: v.object({ threadId: Id, before: v.optional(Seq), ...paging }),
    output: MessagePage,
    reads: ['threads'],
  },
  sendMessage: {
    method: 'POST',
    path: '/threads/:threadId/messages',
    summary: 'Send a text, a photo or both',
    access: 'member',
    input: NewMessage,
    output: Message,
    changes: ['threads'],
  },
  readThread: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark a thread as read up to a message',
    access: 'member',
    input: v.object({ id: Id, seq: Seq }),
    whileSuspended: true,
    changes: ['threads', 'notifications'],
  },
} as const satisfies EndpointTable;
