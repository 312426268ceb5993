import { sql, type RawBuilder } from 'kysely';

import { unseen } from '../../platform/db/prepared';
import { finder, skillOf, type Find, type Shape } from './statement';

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

const COLUMNS = sql`provider_id, listings.lat, listings.lng, mode, rank`;
const hereOf = ({ param }: Shape) => sql`(select earth_point(${param('lat')}, ${param('lng')}))`;
const limitOf = ({ param }: Shape) => unseen(param('limit'), 'integer');

/** Points from the nearest outward, and at each its best listings. "Any" has an index of its own. */
const byPoint = finder((shape) => {
  const { param } = shape;
  const chord = sql`(points.point <-> ${hereOf(shape)})`;
  return sql`
    select * from (
      select best.*, ${chord} as chord
      from listing_points points cross join lateral (
        select ${COLUMNS} from listings
        where listings.lat = points.lat and listings.lng = points.lng and ${suits(shape, chord)}
        order by rank, provider_id limit ${limitOf(shape)}
      ) best
      where points.skill = ${skillOf(shape)} ${shape.has('skill') ? sql`and points.skill <> 'any'` : sql``}
        and points.point <@ (select cube_enlarge(${hereOf(shape)}, ${param('radiusKm')}, 3))
      order by ${chord} fetch first (${limitOf(shape)}) rows with ties
    ) nearest
    order by chord, rank, provider_id limit ${limitOf(shape)}`;
});

const byRank = finder(
  (shape) => sql`
    select ${COLUMNS}, 0 as chord from listings where ${suits(shape, sql`0`)}
    order by rank, provider_id limit ${limitOf(shape)}`,
);

/** `offset 0` keeps the planner from walking another index in order instead. */
const byWord = finder((shape) => {
  const chord = shape.has('lat') ? sql`earth_point(lat, lng) <-> ${hereOf(shape)}` : sql`0`;
  return sql`
    select ${COLUMNS}, chord from (
      select *, ${chord} as chord from listings where ${hasWords(shape)} offset 0
    ) listings
    where ${suits(shape, sql`chord`)}
    order by chord, rank, provider_id limit ${limitOf(shape)}`;
});

/** Those of `ids` who are listed, in the same order. Filters do not apply. */
export const findByIds = finder(
  ({ param }) => sql`
    select ${COLUMNS}, position as chord
    from unnest(${unseen(param('ids'), 'uuid[]')}) with ordinality asked (provider_id, position)
    join listings using (provider_id)`,
);

/** Whether the row named `listings`, which is this far away, suits and lies after the cursor. */
function suits(shape: Shape, chord: RawBuilder<unknown>): RawBuilder<unknown> {
  const { param, has } = shape;
  const cursor = sql`${unseen(param('rank'), 'float8')}, ${unseen(param('id'), 'uuid')}`;
  const place = has('lat')
    ? [
        sql`(${chord}, rank, provider_id) > (${unseen(param('chord'), 'float8')}, ${cursor})`,
        sql`${chord} <= (select chord_of(${param('radiusKm')}))`,
        has('comesToMe') ? sql`${chord} <= reach` : sql`(mode <> 'mobile' or ${chord} <= reach)`,
      ]
    : [sql`(rank, provider_id) > (${cursor})`];
  const conditions = [
    ...place,
    has('skill') && sql`${skillOf(shape)} = any(skills)`,
    has('comesToMe') && sql`mode <> 'salon'`,
    has('tsquery') && hasWords(shape),
    has('freeOn') && hasHoursLeft(shape),
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

const hasWords = ({ param }: Shape) => sql`words @@ ${unseen(param('tsquery'), 'tsquery')}`;

/** Rules out, without loading her diary, whoever is closed on the date or closes too soon. */
export function hasHoursLeft(shape: Shape): RawBuilder<unknown> {
  const { param } = shape;
  const date = unseen(param('freeOn'), 'date');
  return sql`(
    select end_minute = 1440 or (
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
