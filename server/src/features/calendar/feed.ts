import { DAY } from '@tresse/contract/durations';
import { API_PREFIX } from '@tresse/contract/endpoint';
import { calendarEndpoints } from '@tresse/contract/calendar/endpoints';

import type { Download } from '../../platform/http/route';
import { notFound } from '../../platform/refusal';
import type { Call, Scope } from '../../platform/scope';
import { newToken } from '../../platform/secrets';
import { present } from '../bookings/present';
import { joinedBookings } from '../bookings/queries';
import { findOwnProvider } from '../providers/lock';
import { calendarOf } from './events';

const PAST_KEPT = 90 * DAY;

interface Feed {
  url: string | null;
}

function feedOf({ config }: Scope, key: string | undefined): Feed {
  // In the query, which is never logged.
  return {
    url: key
      ? `${config.publicUrl}${API_PREFIX}${calendarEndpoints.readCalendarFeed.path}?key=${key}`
      : null,
  };
}

export async function getCalendarFeed(call: Call): Promise<Feed> {
  const feed = await call.db
    .selectFrom('calendarFeeds')
    .select('key')
    .where('providerId', '=', call.caller.id)
    .executeTakeFirst();
  return feedOf(call, feed?.key);
}

export async function renewCalendarFeed(call: Call): Promise<Feed> {
  const { caller, db, now } = call;
  await findOwnProvider(call);
  const feed = { key: newToken(), createdAt: now };
  await db
    .insertInto('calendarFeeds')
    .values({ providerId: caller.id, ...feed })
    .onConflict((conflict) => conflict.column('providerId').doUpdateSet(feed))
    .execute();
  return feedOf(call, feed.key);
}

export async function revokeCalendarFeed({ caller, db }: Call): Promise<Feed> {
  await db.deleteFrom('calendarFeeds').where('providerId', '=', caller.id).execute();
  return { url: null };
}

export async function readCalendarFeed(scope: Scope, { key }: { key: string }): Promise<Download> {
  const { db, now } = scope;
  const owner = await db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'calendarFeeds.providerId')
    .select(['users.id', 'users.language'])
    .where('key', '=', key)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  const rows = await joinedBookings(db)
    .where('bookings.providerId', '=', owner.id)
    .where('bookings.startAt', '>', new Date(+now - PAST_KEPT))
    .where('bookings.status', '<>', 'declined')
    .orderBy('bookings.startAt')
    .execute();
  const bookings = rows
    .map((row) => present(row, 'provider', now))
    .filter(({ expired }) => !expired);
  return {
    body: calendarOf(scope, { ...owner, role: 'provider' }, bookings)
      .name('Tresse')
      .ttl(3600)
      .toString(),
  };
}
