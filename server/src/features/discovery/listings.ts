import type { ProviderFilters } from '@tresse/contract/discovery/schemas';
import { distanceKm } from '@tresse/contract/places/distance';
import { sql } from 'kysely';

import type { Scope } from '../../platform/scope';

export type Listing = Awaited<ReturnType<typeof readListings>>[number];

/** A degree of latitude is never shorter. */
const KM_PER_DEGREE = 110;

/** Listed providers, by id or near the search's point. Only their public point is ever read. */
export async function readListings(
  { db }: Scope,
  { lat, lng, radiusKm, skill }: ProviderFilters,
  ids?: string[],
) {
  const ofSkill = skill ? sql`skill = ${skill}` : sql`true`;
  const menu = sql`from services where provider_id = listed.user_id and active`;
  let query = db
    .selectFrom('listedProviders as listed')
    .leftJoin('ratings', 'ratings.providerId', 'listed.userId')
    .select([
      'listed.userId as id',
      'handle',
      'displayName',
      'skills',
      'mode',
      'town',
      'lat',
      'lng',
      'timezone',
      'currency',
      'travelRadiusKm',
      'reviewCount',
      'starSum',
    ])
    .select([
      sql<number | null>`(select min(price_cents) ${menu} and ${ofSkill})`.as('lowestPriceCents'),
      sql<number | null>`(select min(duration_min) ${menu} and ${ofSkill})`.as('shortestMin'),
      sql<string | null>`(select string_agg(name || ' ' || skill, ' ') ${menu})`.as('menuText'),
    ])
    .$narrowType<{ displayName: string }>();

  if (ids) {
    query = query.where(sql<boolean>`listed.user_id = any(${ids}::uuid[])`);
  } else {
    if (skill)
      query = query.where(
        sql<boolean>`(${skill} = any(skills) or exists (select ${menu} and ${ofSkill}))`,
      );
    if (lat !== undefined && radiusKm !== undefined) {
      query = query
        .where('lat', '>=', lat - radiusKm / KM_PER_DEGREE)
        .where('lat', '<=', lat + radiusKm / KM_PER_DEGREE);
    }
  }
  return (await query.execute()).map((row) => ({
    ...row,
    distanceKm: lat === undefined || lng === undefined ? null : distanceKm(row, { lat, lng }),
  }));
}
