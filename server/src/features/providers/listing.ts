import { sql } from 'kysely';

import type { Caller } from '../../platform/scope';

/** Selects whether clients can see the row named `providers`. */
export const isListed = sql<boolean>`exists (
  select from listed_providers listed where listed.user_id = providers.user_id
)`;

/** A provider who is not listed is seen only by herself and by curators. */
export const mayPreview = (caller: Caller | null, providerId: string): boolean =>
  caller?.id === providerId || caller?.role === 'curator';
