import { SECOND } from '@tresse/contract/durations';
import type { NotificationKind } from '@tresse/contract/notifications/kinds';
import type { Topic } from '@tresse/contract/topics';
import { sql, type RawBuilder } from 'kysely';

import { prepared, type Param } from '../../platform/db/prepared';
import type { Scope } from '../../platform/scope';
import { payloadsFor, sending } from '../../platform/sockets/announce';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  bookingId?: string;
  threadId?: string;
  /** For `slot_freed`: whose diary, for which services, on which of her days. */
  providerId?: string;
  serviceId?: string;
  extraCount?: number;
  date?: string;
}

/** Someone who is looking at the thread reads a message within this, and then gets no push. */
const TIME_TO_READ = 3 * SECOND;

const BOOKING_TOPICS: Topic[] = ['bookings', 'availability', 'clients'];
const ACCOUNT_TOPICS: Topic[] = ['me', 'provider'];
const OTHER_TOPICS: Partial<Record<NotificationKind, Topic[]>> = {
  review_received: ['reviews', 'provider'],
  review_replied: ['reviews'],
  application_approved: ACCOUNT_TOPICS,
  application_rejected: ACCOUNT_TOPICS,
  account_suspended: [...ACCOUNT_TOPICS, 'threads'],
  account_reinstated: [...ACCOUNT_TOPICS, 'threads'],
  message_received: ['threads'],
  slot_freed: ['waitlist', 'availability'],
};

/**
 * Writes to people's inboxes, queues the push or mail, and makes their open screens refetch. It is
 * one statement, and all of it stands or falls with the caller's transaction.
 */
export async function notify(
  { db, now }: Scope,
  notices: Notice | readonly Notice[],
): Promise<void> {
  const all = [notices].flat();
  if (all.length > 0) await publish({ db }, newsOf(all, [], now));
}

/** What `publish` takes, or another statement through `savingNotices` and `sending`. */
export interface News {
  notices: string;
  payloads: string[];
}

/** The booking screens of `alsoRefresh` refetch too, though they are not notified. */
export function newsOf(notices: Notice[], alsoRefresh: (string | null)[], now: Date): News {
  const rows = notices.map((notice) => ({
    ...notice,
    createdAt: now,
    deliverAt: notice.kind === 'message_received' ? new Date(+now + TIME_TO_READ) : now,
  }));
  const topics = new Set<Topic>(['notifications', ...rows.flatMap(topicsOf)]);
  const userIds = rows.map(({ userId }) => userId);
  const payloads = [
    ...payloadsFor(userIds, [...topics]),
    ...payloadsFor(alsoRefresh, BOOKING_TOPICS),
  ];
  return { notices: JSON.stringify(rows), payloads };
}

export async function publish({ db }: Pick<Scope, 'db'>, news: News): Promise<void> {
  await write(db, news);
}

export const savingNotices = (notices: RawBuilder<string>, onlyIf = sql`true`) => sql<
  Record<string, never>
>`(
  insert into notifications (
    user_id, kind, booking_id, thread_id, provider_id, service_id, extra_count, date,
    deliver_at, created_at
  )
  select * from json_to_recordset(${notices}) as notice (
    "userId" uuid, kind text, "bookingId" uuid, "threadId" uuid, "providerId" uuid,
    "serviceId" uuid, "extraCount" smallint, date date, "deliverAt" timestamptz, "createdAt" timestamptz
  )
  where ${onlyIf}
)`;

const write = prepared(
  (_db, param: Param<News>) =>
    sql`with saved as ${savingNotices(param('notices'))} select ${sending(param('payloads'))}`,
);

function topicsOf({ kind, bookingId }: Notice): Topic[] {
  return [...(bookingId ? BOOKING_TOPICS : []), ...(OTHER_TOPICS[kind] ?? [])];
}
