import { DAY, MINUTE } from '@tresse/contract/durations';
import { memoize } from '@tresse/contract/time/memoize';
import { instantOfReading } from '@tresse/contract/time/zones';

/**
 * Wall clocks and calendar days of a time zone, on plain numbers. An instant is milliseconds since
 * 1970, and a day is a calendar date counted in days since 1 January 1970.
 */

interface Bounds {
  from: number;
  until: number;
}

/** Asking `Intl` takes as long as finding weeks of starts, so it is asked about each day once. */
const knownDays = new Map<string, Map<number, Bounds>>();

function boundsOf(timezone: string, day: number): Bounds {
  let days = knownDays.get(timezone);
  if (!days) knownDays.set(timezone, (days = new Map<number, Bounds>()));
  return days.get(day) ?? learn(days, timezone, day);
}

function learn(days: Map<number, Bounds>, timezone: string, day: number): Bounds {
  const from = instantOfReading(day * DAY, timezone);
  const bounds = { from, until: instantOfReading((day + 1) * DAY, timezone) };
  days.set(day, bounds);
  return bounds;
}

export function dayAt(timezone: string, instant: number): number {
  const day = Math.floor(instant / DAY);
  const { from, until } = boundsOf(timezone, day);
  if (instant < from) return day - 1;
  return instant < until ? day : day + 1;
}

/** The first instant at which the zone's clocks reach a minute of a day. */
export function instantAt(timezone: string, day: number, minute: number): number {
  const { from, until } = boundsOf(timezone, day);
  return minute === 0 || until - from === DAY
    ? from + minute * MINUTE
    : onDayOfChange(day * DAY + minute * MINUTE, timezone);
}

const onDayOfChange = memoize(instantOfReading);

export const dayOfDate = (date: string): number => Date.parse(date) / DAY;

export const dateOfDay = (day: number): string => new Date(day * DAY).toISOString().slice(0, 10);

/** 0 is Sunday. Day 0 was a Thursday. */
export const weekdayOfDay = (day: number): number => (day + 4) % 7;

/** The date, as `2027-03-08`, that the zone's calendars show at an instant. */
export const localDate = (timezone: string, instant: Date): string =>
  dateOfDay(dayAt(timezone, instant.getTime()));

export const startOfDate = (timezone: string, date: string): Date =>
  new Date(instantAt(timezone, dayOfDate(date), 0));
