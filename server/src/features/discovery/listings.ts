import { sql, type RawBuilder } from 'kysely';

import { unseen } from '../../platform/db/prepared';
import {
  cardColumns,
  finder,
  hasWords,
  skillOf,
  withCards,
  type Find,
  type Shape,
} from './statement';

/**
 * The listings that suit a search, in order. With `freeOn` they only have hours on that date:
 * whether a start is free is for the slot function to say.
 */
export const findListings: Find = (scope, search) => {
  const { lat, text, limit } = search;
  if (text?.matches === 0) return Promise.resolve([]);
  // A walk reads `outOf / matches` listings for each that it keeps, and a sort reads every match.
  if (text && text.matches ** 2 < (limit * text.outOf) / SORT_COST) return byWord(scope, search);
  return (lat === undefined ? byRank : byPoint)(scope, search);
};

/** Of sorting a listing, where passing one on a walk costs 1. */
const SORT_COST = 2;

const hereOf = ({ param }: Shape) => sql`(select earth_point(${param('lat')}, ${param('lng')}))`;
const limitOf = ({ param }: Shape) => unseen(param('limit'), 'integer');

/**
 * Points from the nearest outward, and at each its best cards. "Any" has an index of its own. The
 * order is asked for after the join: before it, the planner may think it cheaper to sort every point.
 */
const byPoint = finder((shape) => {
  const { param, has } = shape;
  const nearby = allOf(
    sql`skill = ${skillOf(shape)}`,
    has('skill') && sql`skill <> 'any'`,
    has('radiusKm') &&
      sql`point <@ (select cube_enlarge(${hereOf(shape)}, ${param('radiusKm')}, 3))`,
  );
  return sql`
    select * from (
      select best.*, chord from (
        select lat, lng, point <-> ${hereOf(shape)} as chord from listing_points
        where ${nearby}
      ) points cross join lateral (${bestCards(shape, sql`(lat, lng) = (points.lat, points.lng)`)}) best
      order by chord fetch first (${limitOf(shape)}) rows with ties
    ) nearest
    order by chord, rank, provider_id limit ${limitOf(shape)}`;
});

const byRank = finder((shape) => sql`select *, 0 as chord from (${bestCards(shape)}) best`);

const bestCards = (shape: Shape, where = sql`true`) => sql`
  select ${cardColumns(shape)} from listing_cards listings
  where ${where} and skill = ${skillOf(shape)}
    and ${allOf(shape.has('tsquery') && hasWords(shape), suits(shape))}
  order by rank, provider_id limit ${limitOf(shape)}`;

/** `offset 0` keeps the planner from walking another index in order instead. */
const byWord = finder((shape) => {
  const chord = shape.has('lat') ? sql`earth_point(lat, lng) <-> ${hereOf(shape)}` : sql`0`;
  return withCards(
    shape,
    sql`
      select provider_id, chord from (
        select provider_id, rank, mode, reach, ${chord} as chord from listings
        where ${hasWords(shape)} and ${skillOf(shape)} = any(skills) offset 0
      ) listings
      where ${suits(shape)}
      order by chord, rank, provider_id limit ${limitOf(shape)}`,
  );
});

/** Those of `ids` who are listed, in the same order. Filters do not apply. */
export const findByIds = finder((shape) =>
  withCards(
    shape,
    sql`select * from unnest(${unseen(shape.param('ids'), 'uuid[]')})
      with ordinality asked (provider_id, chord)`,
  ),
);

/** Whether the row named `listings`, which is `chord` away, suits, words aside, and lies after the cursor. */
function suits(shape: Shape): RawBuilder<unknown> {
  const { param, has } = shape;
  const cursor = sql`${unseen(param('rank'), 'float8')}, ${unseen(param('id'), 'uuid')}`;
  const place = has('lat')
    ? [
        has('rank') &&
          sql`(chord, rank, provider_id) > (${unseen(param('chord'), 'float8')}, ${cursor})`,
        has('radiusKm') && sql`chord <= (select chord_of(${param('radiusKm')}))`,
        has('comesToMe') ? sql`chord <= reach` : sql`(mode <> 'mobile' or chord <= reach)`,
      ]
    : [has('rank') && sql`(rank, provider_id) > (${cursor})`];
  return allOf(
    ...place,
    has('comesToMe') && sql`mode <> 'salon'`,
    has('freeOn') && hasHoursLeft(shape),
  );
}

const allOf = (...conditions: (RawBuilder<unknown> | false)[]) =>
  sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);

/** For later dates, notice rules out too few to be worth reading for everyone. */
const NOTICE_MATTERS_DAYS = 2;

/** Rules out, without loading her diary, whoever is closed on the date or closes too soon. */
export function hasHoursLeft(shape: Shape): RawBuilder<unknown> {
  const { param } = shape;
  const date = unseen(param('freeOn'), 'date');
  const isLater = sql`(select ${date} > ${param('now')}::timestamptz::date + ${sql.lit(NOTICE_MATTERS_DAYS)})`;
  return sql`(
    select ${isLater} or end_minute = 1440 or (
      select (${date} + end_minute * interval '1 minute') at time zone timezone
        >= ${param('now')}::timestamptz + (notice_hours * 60 + shortest_min) * interval '1 minute'
      from providers join listing_cards on listing_cards.provider_id = user_id
      where user_id = listings.provider_id and skill = ${skillOf(shape)}
    )
    from (
      select end_minute from weekly_hours
      where provider_id = listings.provider_id and weekday = date_part('dow', ${date})::integer
      union all
      select end_minute from extra_hours where provider_id = listings.provider_id and date = ${date}
      order by end_minute desc limit 1
    ) last_range
  )`;
}
