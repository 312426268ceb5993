import { HORIZON_DAYS } from '@tresse/contract/availability/schemas';
import { DAY, MINUTE, QUARTER_HOUR } from '@tresse/contract/durations';

import { LONGEST_VISIT, travelTime, type Diary, type Visit } from './diary';
import { openSpans } from './open-spans';
import { insertInOrder, runOf, stepFrom, subtract, type Run } from './runs';
import { dayAt, instantAt } from './zone';

export interface Search {
  now: Date;
  /** The provider's days, inclusive. Whatever lies outside the horizon is left out. */
  firstDay?: number;
  lastDay?: number;
  /** Stop after this many starts. */
  limit?: number;
}

export interface DayOfStarts {
  day: number;
  starts: number[];
}

/**
 * Every instant at which a visit may start, day by day. This alone decides what is free: for the
 * slot list, for Discover and for taking a booking.
 */
export function freeStarts(diary: Diary, visit: Visit, search: Search): DayOfStarts[] {
  const { timezone, dailyCap } = diary;
  const today = dayAt(timezone, search.now.getTime());
  const firstDay = Math.max(search.firstDay ?? today, today);
  const lastDay = Math.min(search.lastDay ?? Infinity, today + HORIZON_DAYS - 1);
  if (firstDay > lastDay) return [];

  const fitting = fittingStarts(diary, visit, firstDay, lastDay);
  const visitsByDay = dailyCap === null ? undefined : countVisits(diary);
  const earliest = stepFrom(search.now.getTime() + diary.noticeMin * MINUTE);
  const days: DayOfStarts[] = [];
  let wanted = search.limit ?? Infinity;
  let midnight = stepFrom(instantAt(timezone, firstDay, 0));
  let next = 0;

  for (let day = firstDay; day <= lastDay && wanted > 0; day++) {
    const starts: number[] = [];
    days.push({ day, starts });
    const dawn = Math.max(midnight, earliest);
    midnight = stepFrom(instantAt(timezone, day + 1, 0));
    if (dailyCap !== null && (visitsByDay?.get(day) ?? 0) >= dailyCap) continue;

    const fixed = diary.fixedStarts.length > 0 && fixedStartsOn(diary, day);
    for (let run = fitting[next]; run && run.first < midnight; run = fitting[++next]) {
      const end = Math.min(run.end, midnight);
      for (let step = Math.max(run.first, dawn); step < end && starts.length < wanted; step++) {
        if (!fixed || fixed.includes(step * QUARTER_HOUR)) starts.push(step * QUARTER_HOUR);
      }
      if (run.end > midnight) break;
    }
    wanted -= starts.length;
  }
  return days;
}

const fixedStartsOn = ({ timezone, fixedStarts }: Diary, day: number): number[] =>
  fixedStarts.map((minute) => instantAt(timezone, day, minute));

/** Most diaries have room within a few days, so those are searched before the whole horizon. */
export function firstFreeStart(diary: Diary, visit: Visit, search: Search): Date | null {
  const { now, firstDay = dayAt(diary.timezone, now.getTime()), lastDay = Infinity } = search;
  const firstBy = (lastDay: number) =>
    freeStarts(diary, visit, { now, firstDay, lastDay, limit: 1 }).at(-1)?.starts[0];
  const soon = firstDay + 3;
  const start = (soon < lastDay ? firstBy(soon) : undefined) ?? firstBy(lastDay);
  return start === undefined ? null : new Date(start);
}

/** `taken` is a start that would be free if nobody had booked. */
export function judgeStart(
  diary: Diary,
  visit: Visit,
  startAt: Date,
  now: Date,
): 'free' | 'taken' | 'not_offered' {
  const day = dayAt(diary.timezone, startAt.getTime());
  const isFreeIn = (candidate: Diary) =>
    freeStarts(candidate, visit, { now, firstDay: day, lastDay: day }).some(({ starts }) =>
      starts.includes(startAt.getTime()),
    );
  if (isFreeIn(diary)) return 'free';
  return isFreeIn({ ...diary, bookings: [] }) ? 'taken' : 'not_offered';
}

/**
 * The quarter hours at which a start leaves room for the visit, in order. The visit and its
 * journeys stay inside the hours and outside time off; its pause need only avoid other bookings.
 */
function fittingStarts(diary: Diary, visit: Visit, firstDay: number, lastDay: number): Run[] {
  if (visit.durationMin * MINUTE > LONGEST_VISIT) return [];
  const before = travelTime(diary, visit);
  const after = visit.durationMin * MINUTE + before;
  const pause = diary.pauseMin * MINUTE;

  // A visit may end on the very millisecond that an obstacle or the closing time begins: hence +1.
  const open = openSpans(diary, firstDay - 1, lastDay + 1 + Math.ceil(after / DAY)).map(
    ({ from, until }) => runOf(from + before, until - after + 1),
  );
  const ruledOut: Run[] = [];
  for (const { from, until } of diary.timeOff) {
    insertInOrder(ruledOut, runOf(from - after + 1, until + before));
  }
  for (const { from, until } of diary.bookings) {
    insertInOrder(ruledOut, runOf(from - after - pause + 1, until + before));
  }
  return subtract(open, ruledOut);
}

function countVisits({ timezone, bookings }: Diary): Map<number, number> {
  const visitsByDay = new Map<number, number>();
  for (const { start } of bookings) {
    const day = dayAt(timezone, start);
    visitsByDay.set(day, (visitsByDay.get(day) ?? 0) + 1);
  }
  return visitsByDay;
}
