import type { Choice, Offered } from '@tresse/contract/services/quote';

import type { Scope } from '../../platform/scope';

/** What a quote draws extras from. Most visits have none, and cost no query. */
export async function menuForExtras(
  { db }: Scope,
  providerId: string,
  ...choices: Choice[]
): Promise<Offered[]> {
  if (!choices.some(({ extraIds }) => extraIds?.length)) return [];
  return db
    .selectFrom('services')
    .select(['id', 'name', 'priceCents', 'durationMin', 'variants'])
    .where('providerId', '=', providerId)
    .where('active', '=', true)
    .orderBy('position')
    .execute();
}
