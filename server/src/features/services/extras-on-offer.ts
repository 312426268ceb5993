import type { Extra } from '@tresse/contract/services/extras';
import { extrasOn, type Choice } from '@tresse/contract/services/quote';

import type { Scope } from '../../platform/scope';

/** For quoting these choices. Most visits have none, and cost no query. */
export async function extrasOnOffer(
  { db }: Scope,
  providerId: string,
  ...choices: Choice[]
): Promise<Extra[]> {
  if (!choices.some(({ extraIds }) => extraIds?.length)) return [];
  const menu = await db
    .selectFrom('services')
    .select(['id', 'name', 'priceCents', 'durationMin', 'variants'])
    .where('providerId', '=', providerId)
    .where('active', '=', true)
    .orderBy('position')
    .execute();
  return extrasOn(menu);
}
