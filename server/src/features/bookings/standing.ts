import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { prepared, type Param } from '../../platform/db/prepared';
import type { Call } from '../../platform/scope';
import { eitherBlocks } from '../accounts/blocked';
import { boundsOf, diaryColumn, type DiaryBounds } from '../availability/load-diaries';
import { unlinkedEntries, type UnlinkedEntry } from './file';
import { applyOverdue } from './lock';
import type { ServiceRow } from './offer';

interface Wish {
  /** The booking's. */
  id: string;
  serviceId: string;
  providerId: string;
  startAt: Date;
  lookId: string | null;
}

interface Standing {
  hasOverdue: boolean;
  isRetry: boolean;
  isListed: boolean;
  isBlocked: boolean;
  hasVisited: boolean;
  waitingRequests: number;
  bookEntryId: string | null;
  unlinked: UnlinkedEntry[];
  /** Earlier bookings of hers, whose entry the provider has removed. */
  hasUnfiled: boolean;
  service: ServiceRow;
  /** Null unless the look is in this provider's portfolio. */
  lookId: string | null;
  /** Around the start. */
  diary: string;
}

/**
 * All that decides a client's request, in one round trip unless a deadline has passed: its step is
 * then taken first. The provider's row must be locked.
 */
export async function settleAndReadStanding(call: Call, wish: Wish): Promise<Standing> {
  const standing = await select(call, wish);
  if (!standing.hasOverdue) return standing;
  await applyOverdue(call, wish.providerId);
  return select(call, wish);
}

async function select({ caller, db, now }: Call, wish: Wish): Promise<Standing> {
  const [standing] = await selectStanding(db, {
    ...wish,
    ...boundsOf(now, { from: wish.startAt, until: wish.startAt }),
    clientId: caller.id,
    email: caller.email,
  });
  if (!standing) throw new Error('A select without a table returns one row');
  return standing;
}

const selectStanding = prepared(
  (db, param: Param<DiaryBounds & Wish & { clientId: string; email: string }>) => {
    const [client, provider, now] = [param('clientId'), param('providerId'), param('now')];
    return sql<Standing>`
    select
      exists (select from bookings where provider_id = ${provider} and deadline_at <= ${now}) as has_overdue,
      exists (select from bookings where id = ${param('id')}) as is_retry,
      exists (select from listed_providers where user_id = ${provider}) as is_listed,
      ${eitherBlocks(client, provider)} as is_blocked,
      exists (
        select from bookings
        where provider_id = ${provider} and client_id = ${client} and status = 'completed'
      ) as has_visited,
      (
        select count(*) from bookings
        where client_id = ${client} and start_at > ${now} and status = 'requested' and deadline_at > ${now}
      ) as waiting_requests,
      (select id from book_entries where provider_id = ${provider} and user_id = ${client}) as book_entry_id,
      ${jsonArrayFrom(unlinkedEntries(db, param))} as unlinked,
      exists (
        select from bookings
        where provider_id = ${provider} and client_id = ${client} and book_entry_id is null
      ) as has_unfiled,
      (select to_json(services) from services where id = ${param('serviceId')}) as service,
      (select id from portfolio_items where id = ${param('lookId')} and provider_id = ${provider}) as look_id,
      ${diaryColumn(param, provider)} as diary`;
  },
);
