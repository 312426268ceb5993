import type { ProviderFilters } from '@tresse/contract/discovery/schemas';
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

/** The price and the duration are those of the chosen skill, and of the services that the text names. */
export interface Listing extends Position {
  lat: number;
  lng: number;
  currency: string;
  lowestPriceCents: number | null;
  mode: Mode;
  /** Only `withFace`. JSON. */
  face?: string;
  /** Only `withDiary`. The diary is JSON. */
  diary?: string;
  shortestMin?: number | null;
}

export interface ListingSearch extends Omit<ProviderFilters, 'q'> {
  text?: TextSearch | undefined;
  after?: Position | undefined;
  ids?: string[];
  limit: number;
  withFace: boolean;
  withDiary: boolean;
  /** Diaries are then right only for the starts up to this. */
  until?: Date | undefined;
}

export type Find = (scope: Scope, search: ListingSearch) => Promise<Listing[]>;

type Values = Omit<ListingSearch, 'text' | 'after'> &
  Partial<Position> &
  DiaryBounds & { tsquery: string | undefined };

const OPTIONS = [
  'lat',
  'radiusKm',
  // A cursor has one.
  'rank',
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

export const hasWords = ({ param }: Shape): RawBuilder<unknown> =>
  sql`words @@ ${unseen(param('tsquery'), 'tsquery')}`;

/** What a search reads of a card. Without a face or a diary, the indexes hold it all. */
export const cardColumns = ({ has }: Shape): RawBuilder<unknown> => sql`
  provider_id, lat, lng, mode, rank, currency, lowest_price_cents
  ${has('withFace') ? sql`, face` : sql``} ${has('withDiary') ? sql`, shortest_min, routine` : sql``}`;

/** Selects the `cardColumns` and the `chord` of the first listings that suit a search. */
type Path = (shape: Shape) => RawBuilder<unknown>;

/** For a path through `listings`, which selects only `provider_id` and `chord`. */
export const withCards = (shape: Shape, chosen: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  select card.*, chord from (${chosen}) chosen cross join lateral (
    select ${cardColumns(shape)} from listing_cards
    where provider_id = chosen.provider_id and skill = ${skillOf(shape)} limit 1
  ) card`;

/** A page is one statement, prepared once for each combination of options. */
export function finder(path: Path): Find {
  const statementFor = memoize((...options: string[]) =>
    prepared((_db, param: Param<Values>) => {
      const shape: Shape = { param, has: (option) => options.includes(option) };
      return inOrder(path(shape), shape);
    }),
  );
  return ({ db, now }, { text, after, radiusKm, until, ...search }) => {
    const values = {
      ...search,
      chord: after?.chord,
      rank: after?.rank,
      id: after?.id,
      ...boundsOf(now, until ? { until } : windowOfDates(now, search.freeOn, search.freeOn)),
      tsquery: text?.tsquery,
      radiusKm: search.comesToMe ? Math.min(radiusKm ?? Infinity, MAX_TRAVEL_KM) : radiusKm,
    };
    const options = OPTIONS.filter((name) => values[name] !== undefined && values[name] !== false);
    return statementFor(...options)(db, values);
  };
}

function inOrder(found: RawBuilder<unknown>, shape: Shape) {
  const { param, has } = shape;
  const diary = diaryColumn(param, sql`found.provider_id`, sql`routine`);
  const least = (ofCard: string, ofOffer: string) =>
    sql.raw(has('tsquery') ? `coalesce(${ofOffer}, ${ofCard}) as ${ofCard}` : ofCard);
  return sql<Listing>`
    select provider_id as id, lat, lng, mode, rank, chord, currency, ${least('lowest_price_cents', 'named.price')}
      ${has('withFace') ? sql`, face` : sql``}
      ${has('withDiary') ? sql`, ${least('shortest_min', 'named.minutes')}, ${diary} as diary` : sql``}
    from (${found}) found ${has('tsquery') ? namedOffers(shape) : sql``}
    order by chord, rank, provider_id`;
}

/** Someone who looks for knotless braids must not be shown the price and the free time of a cut. */
const namedOffers = (shape: Shape) => sql`
  cross join lateral (
    select min(price_cents) as price, min(duration_min) as minutes from listing_offers
    where provider_id = found.provider_id and ${skillOf(shape)} in (skill, 'any') and ${hasWords(shape)}
  ) named`;
