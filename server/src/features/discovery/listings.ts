import type { ProviderFilters } from '@tresse/contract/discovery/schemas';
import { EARTH_RADIUS_KM } from '@tresse/contract/places/distance';
import { MAX_TRAVEL_KM, type Mode } from '@tresse/contract/providers/schemas';
import { memoize } from '@tresse/contract/time/memoize';
import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';

import { prepared, unseen, type Param } from '../../platform/db/prepared';
import type { Scope } from '../../platform/scope';
import type { TextSearch } from './read-text';

/** A place in Discover's order: by distance (0 for all, without a point), by rating, by id. */
export const Position = v.object({
  chord: v.pipe(v.number(), v.finite()),
  rank: v.pipe(v.number(), v.finite()),
  id: v.pipe(v.string(), v.uuid()),
});
export type Position = v.InferOutput<typeof Position>;

const START: Position = { chord: 0, rank: -Infinity, id: '00000000-0000-0000-0000-000000000000' };

/** The price and the duration are those of the chosen skill. */
export interface Listing {
  id: string;
  lat: number;
  lng: number;
  mode: Mode;
  currency: string;
  lowestPriceCents: number | null;
  shortestMin: number | null;
}

export interface ListingSearch extends Omit<ProviderFilters, 'q'> {
  text?: TextSearch | undefined;
  after?: Position | undefined;
  limit: number;
}

/** The statement for a search: which filters it has, and the parameters that they read. */
interface Clauses {
  param: Param<Values>;
  has: (filter: (typeof FILTERS)[number]) => boolean;
  /** The searcher's point, or undefined without one. */
  here: RawBuilder<unknown> | undefined;
  /** Whether the row named `listings`, which is this far away, suits and lies after the cursor. */
  suits: (chord: RawBuilder<unknown>) => RawBuilder<boolean>;
  /** The part of `suits` that is about the date, if the search has one. */
  isOpen: RawBuilder<unknown> | false;
  /** What is selected from the row named `listings`, besides the chord. */
  columns: RawBuilder<unknown>;
}

/** A way of reaching the listings that suit, in order. */
type Path = (clauses: Clauses) => RawBuilder<Listing & Position>;

type Values = Omit<ListingSearch, 'text' | 'after'> &
  Position & { now: Date; tsquery: string | undefined };

/** Up to this many matches are quicker to sort than to meet among their neighbours. */
const FEW_MATCHES = 1200;
const HALF_WAY_ROUND_KM = Math.PI * EARTH_RADIUS_KM;

/**
 * The listings that suit a search, in order. With `freeOn` they only have hours on that date:
 * whether a start is free is for the slot function to say.
 */
export function findListings(scope: Scope, search: ListingSearch): Promise<(Listing & Position)[]> {
  const { lat, text } = search;
  if (text?.matches === 0) return Promise.resolve([]);
  const path = text && text.matches <= FEW_MATCHES ? byWord : lat === undefined ? byRank : byPoint;
  return path(scope, search);
}

/** Keeps one prepared statement for each combination of filters. */
export function finder(path: Path): typeof findListings {
  const statementFor = memoize((...filters: string[]) =>
    prepared((_db, param: Param<Values>) => path(clausesOf(filters, param))),
  );
  return ({ db, now }, { text, after = START, radiusKm = HALF_WAY_ROUND_KM, ...search }) => {
    const values = {
      ...search,
      ...after,
      now,
      tsquery: text?.tsquery,
      radiusKm: search.comesToMe ? Math.min(radiusKm, MAX_TRAVEL_KM) : radiusKm,
    };
    const filters = FILTERS.filter((name) => values[name] !== undefined && values[name] !== false);
    return statementFor(...filters)(db, values);
  };
}

const FILTERS = ['lat', 'skill', 'tsquery', 'comesToMe', 'freeOn'] as const;

function clausesOf(filters: string[], param: Param<Values>): Clauses {
  const has = (filter: (typeof FILTERS)[number]) => filters.includes(filter);
  const skill = has('skill') ? unseen(param('skill'), 'text') : sql.lit('any');
  const here = has('lat') ? sql`(select earth_point(${param('lat')}, ${param('lng')}))` : undefined;

  const isOpen =
    has('freeOn') && hasHoursLeft(param, sql`(shortest_minutes ->> ${skill})::integer`);
  const suits = (chord: RawBuilder<unknown>) => {
    const cursor = sql`${unseen(param('rank'), 'float8')}, ${unseen(param('id'), 'uuid')}`;
    const conditions = [
      here
        ? sql`(${chord}, rank, provider_id) > (${unseen(param('chord'), 'float8')}, ${cursor})`
        : sql`(rank, provider_id) > (${cursor})`,
      here && sql`${chord} <= (select chord_of(${param('radiusKm')}))`,
      here &&
        (has('comesToMe') ? sql`${chord} <= reach` : sql`(mode <> 'mobile' or ${chord} <= reach)`),
      has('comesToMe') && sql`mode <> 'salon'`,
      has('skill') && sql`${skill} = any(skills)`,
      has('tsquery') && sql`words @@ ${unseen(param('tsquery'), 'tsquery')}`,
      isOpen,
    ];
    return sql<boolean>`${sql.join(conditions.filter(Boolean), sql` and `)}`;
  };
  return { param, has, here, suits, isOpen, columns: sql`${columnsFor(skill)}, rank` };
}

const columnsFor = (skill: RawBuilder<unknown>) => sql`
  listings.provider_id as id, listings.lat, listings.lng, mode, currency,
  (lowest_prices ->> ${skill})::integer as lowest_price_cents,
  (shortest_minutes ->> ${skill})::integer as shortest_min`;

/** Rules out, without loading her diary, whoever is closed on the date or closes too soon. */
function hasHoursLeft(param: Param<Values>, minutes: RawBuilder<unknown>): RawBuilder<unknown> {
  const date = unseen(param('freeOn'), 'date');
  return sql`(
    select end_minute = 1440 or (${date} + end_minute * interval '1 minute') at time zone timezone
      >= ${param('now')}::timestamptz + (notice_hours * 60 + ${minutes}) * interval '1 minute'
    from (
      select end_minute from weekly_hours
      where provider_id = listings.provider_id and weekday = date_part('dow', ${date})::integer
      union all
      select end_minute from extra_hours where provider_id = listings.provider_id and date = ${date}
      order by end_minute desc limit 1
    ) last_range, providers
    where providers.user_id = listings.provider_id and ${minutes} is not null
  )`;
}

/** Points from the nearest outward, and at each point its best listings. */
const byPoint = finder(({ param, here, suits, columns }) => {
  const chord = sql`(points.point <-> ${here})`;
  const limit = unseen(param('limit'), 'integer');
  return sql`
    select * from (
      select found.*, ${chord} as chord
      from listing_points points cross join lateral (
        select ${columns} from listings
        where listings.lat = points.lat and listings.lng = points.lng and ${suits(chord)}
        order by rank, provider_id limit ${limit}
      ) found
      where points.point <@ (select cube_enlarge(${here}, ${param('radiusKm')}, 3))
      order by ${chord} fetch first (${limit}) rows with ties
    ) nearest
    order by chord, rank, id limit ${limit}`;
});

const byRank = finder(
  ({ param, suits, columns }) => sql`
    select ${columns}, 0 as chord from listings where ${suits(sql`0`)}
    order by rank, provider_id limit ${unseen(param('limit'), 'integer')}`,
);

/** `offset 0` keeps the planner from walking another index in order instead. */
const byWord = finder(({ param, here, suits, columns }) => {
  const chord = here ? sql`earth_point(lat, lng) <-> ${here}` : sql`0`;
  return sql`
    select ${columns}, chord from (
      select *, ${chord} as chord from listings
      where words @@ ${unseen(param('tsquery'), 'tsquery')} offset 0
    ) listings
    where ${suits(sql`chord`)}
    order by chord, rank, provider_id limit ${unseen(param('limit'), 'integer')}`;
});

const selectByIds = prepared(
  (_db, param: Param<{ ids: string[]; skill: string }>) => sql<Listing>`
    select ${columnsFor(sql`${param('skill')}::text`)}
    from unnest(${unseen(param('ids'), 'uuid[]')}) with ordinality asked (provider_id, position)
    join listings using (provider_id) order by position`,
);

/** Those of these providers who are listed, in the same order. */
export const readListings = (
  { db }: Scope,
  ids: string[],
  { skill }: ProviderFilters,
): Promise<Listing[]> => selectByIds(db, { ids, skill: skill ?? 'any' });
