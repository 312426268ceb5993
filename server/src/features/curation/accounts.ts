import type { Account, AccountDetail } from '@tresse/contract/curation/schemas';
import type { Page, Paging } from '@tresse/contract/primitives';
import { sql } from 'kysely';

import { keysetPage } from '../../platform/db/paging';
import type { Answer } from '../../platform/http/route';
import { notFound } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { photoOf } from '../photos/select';
import { IS_COMPLAINT } from './cases';

/** Written as in the indexes `users_by_threes` and `users_by_fives`, so that they answer. */
const WORDS = sql`plain_text(coalesce(display_name, '') || ' ' || email)`;

/** Every word typed must be part of the name or the address. */
export function searchAccounts(
  call: Call,
  { q, ...paging }: Paging & { q: string },
): Promise<Page<Answer<Account>>> {
  const words = q.split(/\s+/).filter(Boolean);
  const contains = isPrecise(q) ? byFives : byThrees;
  const found = accounts(call).where((eb) => eb.and(words.map(contains)));
  return keysetPage(found, paging, { by: ['users.createdAt', 'users.id'], direction: 'desc' });
}

/** As a full name or address is. Of a lone word, the planner can tell how common it is only by threes. */
const isPrecise = (q: string): boolean => /\S[\s@]/.test(q) && /\S{5}/.test(q);

const byThrees = (word: string) =>
  sql<boolean>`${WORDS} like plain_text(${`%${word.replace(/[\\%_]/g, '\\$&')}%`})`;

const byFives = (word: string) =>
  sql<boolean>`strpos(${WORDS}, plain_text(${word})) <> 0 and fives(${WORDS}) @> fives(plain_text(${word}))`;

export function getAccount(call: Call, { id }: { id: string }): Promise<Answer<AccountDetail>> {
  return accounts(call)
    .select([
      sql<number>`(
        select count(*)::int from bookings
        where (client_id = ${id} or provider_id = ${id})
          and deadline_at > ${call.now} and start_at > ${call.now}
      )`.as('upcomingBookings'),
      sql<number>`(
        select count(client_id)::int from bookings
        where (client_id = ${id} or provider_id = ${id}) and status = 'no_show'
      )`.as('noShows'),
      sql<number>`(select count(*)::int from reports where reported_id = ${id} and ${IS_COMPLAINT})`.as(
        'timesReported',
      ),
    ])
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

function accounts({ db, config }: Call) {
  return db
    .selectFrom('users')
    .leftJoin('providers', 'providers.userId', 'users.id')
    .select(['users.id', 'displayName', 'email', 'users.createdAt', 'status as providerStatus'])
    .select([
      photoOf('users.photoId').as('photo'),
      sql<
        Account['role']
      >`case when email = any(${config.curatorEmails}) then 'curator' else role end`.as('role'),
      sql<Account['suspension']>`case when suspended_at is not null
        then json_build_object('reason', suspension_reason) end`.as('suspension'),
    ])
    .where('deletedAt', 'is', null)
    .$narrowType<{ email: string }>();
}
