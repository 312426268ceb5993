import { MAX_UNREAD_COUNT, type Notification } from '@tresse/contract/notifications/schemas';
import type { Page, Paging } from '@tresse/contract/primitives';

import { countUpTo } from '../../platform/db/count';
import { keysetPage } from '../../platform/db/paging';
import type { Answer } from '../../platform/http/route';
import type { Call, Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { describedNotifications, type Described } from './queries';
import { inLanguage, wordingOf } from './wording';

export async function listNotifications(
  { db, caller, now }: Call,
  paging: Paging,
): Promise<Page<Answer<Notification>>> {
  const own = describedNotifications(db).where('notifications.userId', '=', caller.id);
  const page = await keysetPage(own, paging, { by: ['notifications.id'], direction: 'desc' });
  return { ...page, items: page.items.map((row) => notificationOf(row, now)) };
}

function notificationOf(row: Described, now: Date): Answer<Notification> {
  const { id, kind, bookingId, createdAt, readAt, language } = row;
  const { title, body, quote, path } = wordingOf(row, now);
  const i18n = inLanguage(language);
  const whole = quote ? `${body}\n${i18n._('“{quote}”', { quote })}` : body;
  // A nudge is about a past visit, and names no time.
  const timezone = kind === 'style_due' ? null : row.timezone;
  return {
    id,
    kind,
    bookingId,
    title,
    body: whole,
    timezone,
    path,
    read: readAt !== null,
    createdAt,
  };
}

export function countUnreadNotifications({ db, caller }: Call): Promise<{ count: number }> {
  const unread = db
    .selectFrom('notifications')
    .select('userId')
    .where('userId', '=', caller.id)
    .where('readAt', 'is', null);
  return db.selectNoFrom(countUpTo(MAX_UNREAD_COUNT, unread).as('count')).executeTakeFirstOrThrow();
}

export function readNotifications(
  call: Call,
  { from, to }: { from: number; to: number },
): Promise<void> {
  return readEverywhere(
    call,
    markRead(call, call.caller.id).where((eb) => eb.between('id', from, to)),
  );
}

/** Whoever acts on a booking has had its news. */
export function readBookingNotifications(call: Call, bookingId: string): Promise<void> {
  return readEverywhere(call, markRead(call, call.caller.id).where('bookingId', '=', bookingId));
}

async function readEverywhere(call: Call, marking: ReturnType<typeof markRead>): Promise<void> {
  const { numUpdatedRows } = await marking.executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await announce(call, [call.caller.id], ['notifications']);
}

/** Reading a thread reads its notification, which also calls off the push. */
export async function readThreadNotification(call: Call, threadId: string): Promise<void> {
  await markRead(call, call.caller.id).where('threadId', '=', threadId).execute();
}

/** A thread has one line in an inbox: the next message's takes the place of this one. */
export async function dropThreadNotification(
  { db }: Scope,
  threadId: string,
  userId: string,
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('threadId', '=', threadId)
    .where('userId', '=', userId)
    .execute();
}

function markRead({ db, now }: Scope, userId: string) {
  return db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
}
