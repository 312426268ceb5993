import { HORIZON_DAYS } from '@tresse/contract/availability/schemas';
import { DAY, HOUR, MINUTE } from '@tresse/contract/durations';
import { sql, type RawBuilder } from 'kysely';

import { prepared, unseen, type Param } from '../../platform/db/prepared';
import { notFound } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';
import { LONGEST_VISIT, type Diary } from './diary';

/** The starts that a diary will be asked about. By default, the whole horizon. */
export interface Window {
  from?: Date;
  until?: Date;
}

/** Wide enough for these dates in any zone. */
export const windowOfDates = (now: Date, first?: string, last?: string): Window => ({
  from: new Date(Math.max(+now, first ? Date.parse(first) - DAY : 0)),
  until: last ? new Date(Date.parse(last) + 2 * DAY) : undefined,
});

export interface DiaryBounds {
  now: Date;
  from: Date;
  until: Date;
}

/** Two journeys and a pause take at most 9 hours. */
const REACH = LONGEST_VISIT + 12 * HOUR;

export const boundsOf = (now: Date, { from = now, until }: Window): DiaryBounds => ({
  now,
  from: new Date(+from - REACH),
  until: new Date((until ? +until : +now + (HORIZON_DAYS + 1) * DAY) + REACH),
});

/** Since 1970. Visits begin and end on whole minutes, so a span rounded outward rules out no more. */
const minutes = (round: 'floor' | 'ceil', column: string) =>
  sql`${sql.raw(round)}(date_part('epoch', ${sql.ref(column)}) / 60)::int8`;

/** Lists of small numbers are quicker to write and read than JSON objects, and a page loads twenty diaries. */
type PackedDiary = [
  routine: [
    timezone: string,
    noticeMin: number,
    pauseMin: number,
    travelMin: number,
    dailyCap: number | null,
    fixedStarts: number[],
    hours: [weekday: number, startMin: number, endMin: number][],
  ],
  extraHours: [day: number, startMin: number, endMin: number][],
  timeOff: [from: number, until: number][],
  bookings: [start: number, from: number, until: number][],
];

/** Selects a provider's diary, as text for `parseDiary`. `routine` is for a copy that is at hand. */
export function diaryColumn(
  param: Param<DiaryBounds>,
  providerId: RawBuilder<unknown>,
  routine: RawBuilder<unknown> = sql`(select routine from routines where provider_id = ${providerId})`,
): RawBuilder<string> {
  const from = unseen(param('from'), 'timestamptz');
  const until = unseen(param('until'), 'timestamptz');

  // An array's own text is JSON but for its brackets, and far quicker to write than `to_json`.
  return sql`replace(replace(concat_ws(',',
    '[' || ${routine},
    array(
      select array[date - date '1970-01-01', start_minute, end_minute]
      from extra_hours
      where provider_id = ${providerId} and date between ${from}::date and ${until}::date),
    array(
      select array[${minutes('floor', 'start_at')}, ${minutes('ceil', 'end_at')}]
      from unavailability
      where provider_id = ${providerId} and end_at > ${from} and start_at < ${until}),
    array(
      select array[${minutes('floor', 'start_at')}, ${minutes('floor', 'blocked_from')}, ${minutes('ceil', 'blocked_until')}]
      from bookings
      where provider_id = ${providerId} and start_at between ${from} and ${until}
        and (status in ('confirmed', 'completed', 'no_show')
          or status = 'requested' and deadline_at > ${param('now')}))
  ), '{', '['), '}', ']') || ']'`;
}

/** The same for each row of a query, whose columns name the provider and bound the starts. */
export function diaryOfRow(
  now: Date,
  providerId: string,
  from: string,
  until: string,
): RawBuilder<string> {
  const reach = sql`make_interval(hours => ${sql.lit(REACH / HOUR)})`;
  const bounds = {
    now: sql.val(now),
    from: sql<Date>`(${sql.ref(from)} - ${reach})`,
    until: sql<Date>`(${sql.ref(until)} + ${reach})`,
  };
  return diaryColumn((name) => bounds[name], sql.ref(providerId));
}

export function parseDiary(json: string): Diary {
  const [routine, extraHours, timeOff, bookings] = JSON.parse(json) as PackedDiary;
  const [timezone, noticeMin, pauseMin, travelMin, dailyCap, fixedStarts, hours] = routine;
  return {
    timezone,
    noticeMin,
    pauseMin,
    travelMin,
    dailyCap,
    fixedStarts,
    hours: hours.map(([weekday, startMin, endMin]) => ({ weekday, startMin, endMin })),
    extraHours: extraHours.map(([day, startMin, endMin]) => ({ day, startMin, endMin })),
    timeOff: timeOff.map(([from, until]) => ({ from: from * MINUTE, until: until * MINUTE })),
    bookings: bookings.map(([start, from, until]) => ({
      start: start * MINUTE,
      from: from * MINUTE,
      until: until * MINUTE,
    })),
  };
}

const selectOne = prepared((db, param: Param<DiaryBounds & { id: string }>) =>
  db
    .selectFrom('providers')
    .select(diaryColumn(param, sql`providers.user_id`).as('diary'))
    .where('userId', '=', param('id')),
);

export async function loadDiary(scope: Scope, id: string, window: Window = {}): Promise<Diary> {
  const [row] = await selectOne(scope.db, { ...boundsOf(scope.now, window), id });
  if (!row) throw notFound();
  return parseDiary(row.diary);
}
