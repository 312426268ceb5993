import { HORIZON_DAYS } from '@tresse/contract/availability/schemas';
import { DAY, MINUTE } from '@tresse/contract/durations';

import { travelTime, type Diary, type Span, type Visit } from './diary';
import { dayAt, instantAt, weekdayOfDay } from './zone';

const STEP = 15 * MINUTE;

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
  const earliest = search.now.getTime() + diary.noticeMin * MINUTE;
  const days: DayOfStarts[] = [];
  let wanted = search.limit ?? Infinity;
  let next = 0;

  for (let day = firstDay; day <= lastDay && wanted > 0; day++) {
    const starts: number[] = [];
    days.push({ day, starts });
    if (dailyCap !== null && (visitsByDay?.get(day) ?? 0) >= dailyCap) continue;

    const dawn = Math.max(instantAt(timezone, day, 0), earliest);
    const midnight = instantAt(timezone, day + 1, 0);
    const fixed = diary.fixedStarts.map((minute) => instantAt(timezone, day, minute));
    for (let span = fitting[next]; span && span.from < midnight; span = fitting[++next]) {
      const until = Math.min(span.until, midnight);
      // Every zone in use is a whole number of quarter hours from UTC, so they share one grid.
      let start = Math.ceil(Math.max(span.from, dawn) / STEP) * STEP;
      for (; start < until && starts.length < wanted; start += STEP) {
        if (fixed.length === 0 || fixed.includes(start)) starts.push(start);
      }
      if (span.until > midnight) break;
    }
    wanted -= starts.length;
  }
  return days;
}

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
 * The stretches of time in which a start leaves room for the visit, in order. The visit and its
 * journeys stay inside the hours and outside time off; its pause need only avoid other bookings.
 */
function fittingStarts(diary: Diary, visit: Visit, firstDay: number, lastDay: number): Span[] {
  const before = travelTime(diary, visit);
  const after = visit.durationMin * MINUTE + before;
  const pause = diary.pauseMin * MINUTE;

  // A visit may end on the very millisecond that an obstacle or the closing time begins: hence +1.
  const open = openSpans(diary, firstDay - 1, lastDay + 1 + Math.ceil(after / DAY)).map(
    ({ from, until }) => ({ from: from + before, until: until - after + 1 }),
  );
  const ruledOut = (obstacles: Span[], reach: number) =>
    obstacles.map(({ from, until }) => ({ from: from - reach + 1, until: until + before }));

  return subtract(
    open,
    merge(ruledOut(diary.timeOff, after).concat(ruledOut(diary.bookings, after + pause))),
  );
}

/** Weekly and extra hours as instants, with ranges that touch made one, across midnight too. */
export function openSpans(diary: Diary, firstDay: number, lastDay: number): Span[] {
  const spans: Span[] = [];
  const open = (day: number, range: { startMin: number; endMin: number }) =>
    spans.push({
      from: instantAt(diary.timezone, day, range.startMin),
      until: instantAt(diary.timezone, day, range.endMin),
    });

  for (let day = firstDay; day <= lastDay; day++) {
    const weekday = weekdayOfDay(day);
    for (const range of diary.hours) if (range.weekday === weekday) open(day, range);
  }
  for (const range of diary.extraHours) open(range.day, range);
  return merge(spans);
}

function countVisits({ timezone, bookings }: Diary): Map<number, number> {
  const visitsByDay = new Map<number, number>();
  for (const { start } of bookings) {
    const day = dayAt(timezone, start);
    visitsByDay.set(day, (visitsByDay.get(day) ?? 0) + 1);
  }
  return visitsByDay;
}

/** Sorts and joins the spans, which it takes over. */
function merge(spans: Span[]): Span[] {
  const merged: Span[] = [];
  let last: Span | undefined;
  for (const span of spans.sort((a, b) => (a.from < b.from ? -1 : 1))) {
    if (last && span.from <= last.until) last.until = Math.max(last.until, span.until);
    else merged.push((last = span));
  }
  return merged;
}

/** Both lists are in order and without overlaps. Empty spans are dropped. */
function subtract(spans: Span[], holes: Span[]): Span[] {
  const rest: Span[] = [];
  let next = 0;
  for (const span of spans) {
    let { from } = span;
    for (let hole = holes[next]; hole && hole.from < span.until; hole = holes[++next]) {
      if (from < hole.from) rest.push({ from, until: hole.from });
      from = Math.max(from, hole.until);
      if (hole.until > span.until) break;
    }
    if (from < span.until) rest.push({ from, until: span.until });
  }
  return rest;
}
