import { sql } from 'kysely';

import { notFound } from '../../platform/refusal';
import type { Call, Caller, Scope } from '../../platform/scope';
import { isCurating } from '../accounts/roles';

/** Selects whether clients can see the row named `providers`. */
export const isListed = sql<boolean>`exists (
  select from listed_providers listed where listed.user_id = providers.user_id
)`;

/** A provider who is not listed is seen only by herself and by curators. */
export const mayPreview = (caller: Caller | null, providerId: string): boolean =>
  caller?.id === providerId || isCurating(caller);

export async function requireListed({ db }: Scope, providerId: string): Promise<void> {
  await db
    .selectFrom('listedProviders')
    .select('userId')
    .where('userId', '=', providerId)
    .executeTakeFirstOrThrow(notFound);
}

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
        or exists (select from threads where ${pair})
        or exists (select from bookings where ${pair})
      )`,
    )
    .executeTakeFirstOrThrow(notFound);
}
