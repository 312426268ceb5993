import type { Extra } from '@tresse/contract/services/extras';
import { extrasOn, type Choice } from '@tresse/contract/services/quote';

import type { Scope } from '../../platform/scope';

/** For quoting this choice. Most visits have none, and cost no query. */
export async function extrasOnOffer(
  { db }: Scope,
  providerId: string,
  { extraIds }: Choice,
): Promise<Extra[]> {
  if (!extraIds?.length) return [];
  const menu = await db
    .selectFrom('services')
    .select(['id', 'name', 'priceCents', 'durationMin', 'variants'])
    .where('providerId', '=', providerId)
    .where('active', '=', true)
    .orderBy('position')
    .execute();
  return extrasOn(menu);
}
