import { SECOND } from '@tresse/contract/durations';
import type { NotificationKind } from '@tresse/contract/notifications/kinds';
import type { Topic } from '@tresse/contract/topics';
import { sql } from 'kysely';

import { prepared, type Param } from '../../platform/db/prepared';
import type { Scope } from '../../platform/scope';
import { payloadsFor, sending } from '../../platform/sockets/announce';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  bookingId?: string;
  threadId?: string;
  /** For `slot_freed`: whose diary, for which service, on which of her days. */
  providerId?: string;
  serviceId?: string;
  date?: string;
}

/** Someone who is looking at the thread reads a message within this, and then gets no push. */
const TIME_TO_READ = 3 * SECOND;

export const BOOKING_TOPICS: Topic[] = ['bookings', 'availability', 'clients'];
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
 * one statement, and all of it stands or falls with the caller's transaction. The booking screens
 * of `alsoRefresh` refetch too, though she is not notified.
 */
export async function notify(
  { db, now }: Scope,
  notices: Notice | readonly Notice[],
  alsoRefresh: string | null = null,
): Promise<void> {
  const rows = [notices].flat().map((notice) => ({
    ...notice,
    deliverAt: notice.kind === 'message_received' ? new Date(+now + TIME_TO_READ) : now,
  }));
  if (rows.length === 0) return;
  const topics = new Set<Topic>(['notifications', ...rows.flatMap(topicsOf)]);
  const userIds = rows.map(({ userId }) => userId);
  const payloads = [
    ...payloadsFor(userIds, [...topics]),
    ...payloadsFor([alsoRefresh], BOOKING_TOPICS),
  ];
  await write(db, { rows: JSON.stringify(rows), now, payloads });
}

const write = prepared(
  (_db, param: Param<{ rows: string; now: Date; payloads: string[] }>) => sql`
    with written as (
      insert into notifications (
        user_id, kind, booking_id, thread_id, provider_id, service_id, date, deliver_at, created_at
      )
      select *, ${param('now')} from json_to_recordset(${param('rows')}) as notice (
        "userId" uuid, kind text, "bookingId" uuid, "threadId" uuid, "providerId" uuid,
        "serviceId" uuid, date date, "deliverAt" timestamptz
      )
    )
    select ${sending(param('payloads'))}`,
);

function topicsOf({ kind, bookingId }: Notice): Topic[] {
  return [...(bookingId ? BOOKING_TOPICS : []), ...(OTHER_TOPICS[kind] ?? [])];
}
