import { sql } from 'kysely';

import { notFound } from '../../platform/refusal';
import type { Caller, Scope } from '../../platform/scope';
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
