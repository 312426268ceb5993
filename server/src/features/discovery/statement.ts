import type { ProviderFilters } from '@tresse/contract/discovery/schemas';
import { EARTH_RADIUS_KM } from '@tresse/contract/places/distance';
import { MAX_TRAVEL_KM, type Mode } from '@tresse/contract/providers/schemas';
import { memoize } from '@tresse/contract/time/memoize';
import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';

import { prepared, unseen, type Param } from '../../platform/db/prepared';
import type { Scope } from '../../platform/scope';
import {
  boundsOf,
  diaryColumn,
  windowOfDates,
  type DiaryBounds,
} from '../availability/load-diaries';
import type { TextSearch } from './read-text';

/** A place in Discover's order: by distance (0 for all, without a point), by rating, by id. */
export const Position = v.object({
  chord: v.pipe(v.number(), v.finite()),
  rank: v.pipe(v.number(), v.finite()),
  id: v.pipe(v.string(), v.uuid()),
});
export type Position = v.InferOutput<typeof Position>;

const START: Position = { chord: 0, rank: -Infinity, id: '00000000-0000-0000-0000-000000000000' };
const HALF_WAY_ROUND_KM = Math.PI * EARTH_RADIUS_KM;

/** The price and the duration are those of the chosen skill. */
export interface Listing extends Position {
  lat: number;
  lng: number;
  mode: Mode;
  currency: string;
  lowestPriceCents: number | null;
  shortestMin: number | null;
  /** JSON, each only if it was asked for. */
  face?: string;
  diary?: string;
}

export interface ListingSearch extends Omit<ProviderFilters, 'q'> {
  text?: TextSearch | undefined;
  after?: Position | undefined;
  ids?: string[];
  limit: number;
  withFace: boolean;
  withDiary: boolean;
}

export type Find = (scope: Scope, search: ListingSearch) => Promise<Listing[]>;

type Values = Omit<ListingSearch, 'text' | 'after'> &
  Position &
  DiaryBounds & { tsquery: string | undefined };

const OPTIONS = [
  'lat',
  'skill',
  'tsquery',
  'comesToMe',
  'freeOn',
  'withFace',
  'withDiary',
] as const;

export interface Shape {
  param: Param<Values>;
  has: (option: (typeof OPTIONS)[number]) => boolean;
}

/** The tables file each listing under its skills, and under "any". */
export const skillOf = ({ param, has }: Shape): RawBuilder<unknown> =>
  has('skill') ? unseen(param('skill'), 'text') : sql.lit('any');

/** Selects `provider_id, lat, lng, mode, rank, chord` of the first listings that suit a search. */
type Path = (shape: Shape) => RawBuilder<unknown>;

/** A page is one statement, prepared once for each combination of options. */
export function finder(path: Path): Find {
  const statementFor = memoize((...options: string[]) =>
    prepared((_db, param: Param<Values>) => {
      const shape: Shape = { param, has: (option) => options.includes(option) };
      return withDetails(path(shape), shape);
    }),
  );
  return ({ db, now }, { text, after = START, radiusKm = HALF_WAY_ROUND_KM, ...search }) => {
    const values = {
      ...search,
      ...after,
      ...boundsOf(now, windowOfDates(now, search.freeOn, search.freeOn)),
      tsquery: text?.tsquery,
      radiusKm: search.comesToMe ? Math.min(radiusKm, MAX_TRAVEL_KM) : radiusKm,
    };
    const options = OPTIONS.filter((name) => values[name] !== undefined && values[name] !== false);
    return statementFor(...options)(db, values);
  };
}

function withDetails(found: RawBuilder<unknown>, shape: Shape) {
  const { param, has } = shape;
  const diary = diaryColumn(param, sql`found.provider_id`, sql`routine`);
  return sql<Listing>`
    select found.provider_id as id, lat, lng, mode, rank, chord, card.*
    from (${found}) found cross join lateral (
      select currency, lowest_price_cents, shortest_min
        ${has('withFace') ? sql`, face` : sql``} ${has('withDiary') ? sql`, ${diary} as diary` : sql``}
      from listing_cards
      where provider_id = found.provider_id and skill = ${skillOf(shape)} limit 1
    ) card
    order by chord, rank, found.provider_id`;
}
