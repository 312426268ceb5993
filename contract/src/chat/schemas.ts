import * as v from 'valibot';

import { Person } from '../accounts/schemas';
import { Photo } from '../photos/schemas';
import { Id, Instant, integer, pageOf, problem, text } from '../primitives';

export const MAX_MESSAGE_LENGTH = 2000;

/** A message's place in its thread, from 1. The server's order is the order. */
export const Seq = integer(0, 2 ** 31 - 1);

export const NewMessage = v.pipe(
  v.object({
    threadId: Id,
    /** Made by the sender, so that a retry returns the same message. */
    id: Id,
    text: v.optional(text(0, MAX_MESSAGE_LENGTH), ''),
    photoId: v.nullish(Id),
  }),
  v.forward(
    v.check((message) => message.text !== '' || message.photoId != null, problem('required')),
    ['text'],
  ),
);

export const Message = v.object({
  id: Id,
  seq: Seq,
  senderId: Id,
  /** A hidden message has neither text nor photo. */
  text: v.string(),
  photo: v.nullable(Photo),
  hidden: v.boolean(),
  createdAt: Instant,
});
export type Message = v.InferOutput<typeof Message>;

export const MessagePage = v.object({
  ...pageOf(Message).entries,
  /** The other person has read up to here. */
  otherReadSeq: Seq,
  /** When this differs from the last page's, messages fetched earlier are out of date. */
  revision: v.number(),
});
export type MessagePage = v.InferOutput<typeof MessagePage>;

export const Thread = v.object({
  id: Id,
  other: Person,
  /** For a provider: the other person's entry in her client book. */
  bookEntryId: v.nullable(Id),
  unreadCount: v.number(),
  lastMessage: v.nullable(Message),
  /** Why nothing can be sent. Being blocked looks the same as a suspended or deleted account. */
  closed: v.nullable(v.picklist(['blocked_by_me', 'unavailable'])),
});
export type Thread = v.InferOutput<typeof Thread>;
