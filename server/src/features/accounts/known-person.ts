import { sql } from 'kysely';

import { notFound } from '../../platform/refusal';
import type { Call } from '../../platform/scope';

/** Someone whom the caller can know of: a listed provider, or the other side of a booking or thread. */
export function findKnownPerson(
  { db, caller }: Call,
  id: string,
): Promise<{ role: string | null }> {
  const pair = sql`(provider_id, client_id) in ((${id}, ${caller.id}), (${caller.id}, ${id}))`;
  return db
    .selectFrom('users')
    .select('role')
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .where(
      sql<boolean>`(
        exists (select from listed_providers where user_id = ${id})
        or exists (select from threads where ${pair} and last_seq > 0)
        or exists (select from bookings where ${pair})
      )`,
    )
    .executeTakeFirstOrThrow(notFound);
}
