import { HORIZON_DAYS } from '@tresse/contract/availability/schemas';
import { DAY } from '@tresse/contract/durations';
import { sql, type RawBuilder } from 'kysely';

import { prepared, unseen, type Param } from '../../platform/db/prepared';
import { notFound } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';
import type { Diary } from './diary';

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

/** Longer than any visit with all its add-ons, journeys and pause. */
const REACH = 3 * DAY;

export const boundsOf = (now: Date, { from = now, until }: Window): DiaryBounds => ({
  now,
  from: new Date(+from - REACH),
  until: new Date((until ? +until : +now + (HORIZON_DAYS + 1) * DAY) + REACH),
});

const ms = (column: string) => sql`(date_part('epoch', ${sql.ref(column)}) * 1000)::int8`;

/**
 * Selects the diary of the row named `providers`. It comes as JSON text, for `parseDiary`, which
 * spares each of its many small objects the renaming of keys that every other value goes through.
 */
export function diaryColumn(param: Param<DiaryBounds>): RawBuilder<string> {
  const from = sql`${param('from')}::timestamptz`;
  const until = sql`${param('until')}::timestamptz`;
  const list = (rows: RawBuilder<unknown>) =>
    sql`(select coalesce(json_agg(item), '[]') from (${rows}) item)`;

  return sql`json_build_object(
    'timezone', providers.timezone,
    'noticeMin', providers.notice_hours * 60,
    'pauseMin', providers.pause_min,
    'travelMin', providers.travel_min,
    'dailyCap', providers.daily_cap,
    'fixedStarts', providers.fixed_start_minutes,
    'hours', ${list(sql`
      select weekday, start_minute as "startMin", end_minute as "endMin"
      from weekly_hours where provider_id = providers.user_id`)},
    'extraHours', ${list(sql`
      select date - date '1970-01-01' as day, start_minute as "startMin", end_minute as "endMin"
      from extra_hours
      where provider_id = providers.user_id and date between ${from}::date and ${until}::date`)},
    'timeOff', ${list(sql`
      select ${ms('start_at')} as "from", ${ms('end_at')} as until
      from unavailability
      where provider_id = providers.user_id and end_at > ${from} and start_at < ${until}`)},
    'bookings', ${list(sql`
      select id, ${ms('start_at')} as start, ${ms('blocked_from')} as "from", ${ms('blocked_until')} as until
      from bookings
      where provider_id = providers.user_id and start_at between ${from} and ${until}
        and (status in ('confirmed', 'completed', 'no_show')
          or status = 'requested' and deadline_at > ${param('now')})`)}
  )::text`;
}

export const parseDiary = (json: string): Diary => JSON.parse(json) as Diary;

const selectOne = prepared((db, param: Param<DiaryBounds & { id: string }>) =>
  db
    .selectFrom('providers')
    .select(diaryColumn(param).as('diary'))
    .where('userId', '=', param('id')),
);

const selectMany = prepared((db, param: Param<DiaryBounds & { ids: readonly string[] }>) =>
  db
    .selectFrom('providers')
    .select(['userId', diaryColumn(param).as('diary')])
    .where(sql<boolean>`user_id = any(${unseen(param('ids'), 'uuid[]')})`),
);

export async function loadDiary(scope: Scope, id: string, window: Window = {}): Promise<Diary> {
  const [row] = await selectOne(scope.db, { ...boundsOf(scope.now, window), id });
  if (!row) throw notFound();
  return parseDiary(row.diary);
}

export async function loadDiaries(
  scope: Scope,
  ids: readonly string[],
  window: Window = {},
): Promise<Map<string, Diary>> {
  if (ids.length === 0) return new Map();
  const rows = await selectMany(scope.db, { ...boundsOf(scope.now, window), ids });
  return new Map(rows.map(({ userId, diary }) => [userId, parseDiary(diary)]));
}
