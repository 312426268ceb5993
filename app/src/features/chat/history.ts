import type { Message, MessagePage } from '@tresse/contract/chat/schemas';

/** An unbroken run of a thread's messages, oldest first, that ends with the latest. */
export interface History {
  messages: Message[];
  hasOlder: boolean;
  revision: number;
}

/**
 * Joins the latest page to what is already loaded. If the two do not meet, or an old message has
 * changed, the page stands alone, and scrolling back loads the rest again.
 */
export function withLatest(history: History | undefined, page: MessagePage): History {
  const latest = [...page.items].reverse();
  const alone = { messages: latest, hasOlder: page.nextCursor !== null, revision: page.revision };
  const from = latest[0]?.seq ?? 0;
  const until = history?.messages.at(-1)?.seq ?? -Infinity;
  if (history?.revision !== page.revision || !alone.hasOlder || until < from - 1) return alone;

  const earlier = history.messages.filter(({ seq }) => seq < from);
  return earlier.length === 0 ? alone : { ...history, messages: [...earlier, ...latest] };
}

/** A page is dropped if the history no longer begins where it did when the page was asked for. */
export function withOlder(history: History, before: number, page: MessagePage): History {
  if (history.messages[0]?.seq !== before) return history;
  const messages = [...[...page.items].reverse(), ...history.messages];
  return { ...history, messages, hasOlder: page.nextCursor !== null };
}
