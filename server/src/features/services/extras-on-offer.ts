import type { Extra } from '@tresse/contract/services/extras';
import { extrasOn, type Choice } from '@tresse/contract/services/quote';

import type { Scope } from '../../platform/scope';

/** For quoting these choices. Most visits have none, and cost no query. */
export async function extrasOnOffer(
  { db }: Scope,
  ...choices: (Choice & { providerId: string })[]
): Promise<Extra[]> {
  const providerIds = choices.flatMap(({ providerId, extraIds }) =>
    extraIds?.length ? providerId : [],
  );
  if (providerIds.length === 0) return [];
  const menu = await db
    .selectFrom('services')
    .select(['id', 'name', 'priceCents', 'durationMin', 'variants'])
    .where('providerId', 'in', providerIds)
    .where('active', '=', true)
    .orderBy('position')
    .execute();
  return extrasOn(menu);
}
