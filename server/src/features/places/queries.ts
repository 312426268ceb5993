import { EARTH_RADIUS_KM, radians, type Point } from '@tresse/contract/places/distance';
import { sql, type Selectable } from 'kysely';

import type { DB } from '../../platform/db/schema.generated';
import type { Db } from '../../platform/scope';

export type PlaceRow = Selectable<DB['places']>;

/** A place under one of its names. */
export interface NamedPlace extends PlaceRow {
  key: string;
  weight: number;
  prominent: boolean;
  areaKeys: string[];
}

/** A typo is forgiven in the name of a French town of 2,000 people, or a foreign one of 60,000. */
const LOWEST_WEIGHT_FOR_TYPOS = 480;

const namedPlaces = (db: Db) =>
  db
    .selectFrom('placeNames')
    .innerJoin('places', 'places.id', 'placeNames.placeId')
    .innerJoin('placeAreas', 'placeAreas.id', 'places.areaId')
    .selectAll('places')
    .select(['key', 'weight', 'prominent', 'placeAreas.keys as areaKeys']);

export function placesNamed(db: Db, keys: string[]): Promise<NamedPlace[]> {
  return namedPlaces(db)
    .where('key', '=', sql<string>`any(${keys})`)
    .execute();
}

const keysStartingWith = (db: Db, prefix: string) =>
  db.selectFrom('placeNames').where('key', '>=', prefix).where('key', '<', `${prefix}\u{10ffff}`);

/** The likeliest places that have a name or a postcode which starts so. */
export function placesStartingWith(
  db: Db,
  prefix: string,
  limit: number,
): Promise<(PlaceRow & { weight: number })[]> {
  const names = keysStartingWith(db, prefix)
    .select(({ fn }) => ['placeId', fn.max('weight').as('weight')])
    .groupBy('placeId')
    .orderBy('weight', 'desc')
    .orderBy('placeId')
    .limit(limit);
  return db
    .selectFrom(names.as('names'))
    .innerJoin('places', 'places.id', 'names.placeId')
    .selectAll('places')
    .select('names.weight')
    .execute();
}

/** Well-known names that `key` could be a misspelling of, going by its initial and its length. */
export async function keysResembling(db: Db, key: string): Promise<string[]> {
  const rows = await keysStartingWith(db, key.charAt(0))
    .select('key')
    .where('weight', '>=', sql.lit(LOWEST_WEIGHT_FOR_TYPOS))
    .where(sql<boolean>`abs(length(key) - ${key.length}) <= 2`)
    .execute();
  return rows.map((row) => row.key);
}

/** The towns with a point of their own within about `radiusKm`, and the square of their distance. */
function townsAround(db: Db, { lat, lng }: Point, radiusKm: number) {
  const reach = radiusKm / (EARTH_RADIUS_KM * radians(1));
  const squaredDegrees = sql<number>`(lat - ${lat}) ^ 2 + ((lng - ${lng}) * ${Math.cos(radians(lat))}) ^ 2`;
  const towns = db
    .selectFrom('places')
    .selectAll()
    .where(sql<boolean>`kind in ('town', 'arrondissement')`)
    .where('lat', '>=', lat - reach)
    .where('lat', '<=', lat + reach)
    .where(squaredDegrees, '<=', reach ** 2);
  return { towns, squaredDegrees };
}

export function largestTownsAround(
  db: Db,
  point: Point,
  radiusKm: number,
  limit: number,
): Promise<PlaceRow[]> {
  const { towns } = townsAround(db, point, radiusKm);
  return towns.orderBy('population', 'desc').orderBy('id').limit(limit).execute();
}

/** A city reaches further from its centre than a village does, so size shortens the distance. */
export function likeliestTownAt(
  db: Db,
  point: Point,
  radiusKm: number,
): Promise<PlaceRow | undefined> {
  const { towns, squaredDegrees } = townsAround(db, point, radiusKm);
  return towns
    .orderBy(sql`(${squaredDegrees}) / sqrt(least(population, 150000) + 1000)`)
    .limit(1)
    .executeTakeFirst();
}
