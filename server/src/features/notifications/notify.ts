import { SECOND } from '@tresse/contract/durations';
import type { NotificationKind } from '@tresse/contract/notifications/kinds';
import type { Topic } from '@tresse/contract/topics';

import type { Scope } from '../../platform/scope';
import { announcing } from '../../platform/sockets/announce';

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

/** A statement takes 65,535 values at most. */
const ROWS_PER_STATEMENT = 1000;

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
export async function notify(scope: Scope, notices: Notice | readonly Notice[]): Promise<void> {
  const all = [notices].flat();
  for (let from = 0; from < all.length; from += ROWS_PER_STATEMENT) {
    await write(scope, all.slice(from, from + ROWS_PER_STATEMENT));
  }
}

async function write({ db, now }: Scope, notices: Notice[]): Promise<void> {
  const rows = notices.map((notice) => ({
    ...notice,
    createdAt: now,
    deliverAt: notice.kind === 'message_received' ? new Date(+now + TIME_TO_READ) : now,
  }));
  const topics = new Set<Topic>(['notifications', ...notices.flatMap(topicsOf)]);
  const userIds = notices.map(({ userId }) => userId);
  await db
    .with('written', (db) => db.insertInto('notifications').values(rows))
    .selectNoFrom(announcing(userIds, [...topics]).as('announced'))
    .execute();
}

function topicsOf({ kind, bookingId }: Notice): Topic[] {
  return [...(bookingId ? BOOKING_TOPICS : []), ...(OTHER_TOPICS[kind] ?? [])];
}
