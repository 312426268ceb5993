import { DAY, MINUTE } from '@tresse/contract/durations';
import { memoize } from '@tresse/contract/time/memoize';
import { instantOfReading } from '@tresse/contract/time/zones';

/**
 * Wall clocks and calendar days of a time zone, on plain numbers. An instant is milliseconds since
 * 1970, and a day is a calendar date counted in days since 1 January 1970.
 */

/** Asking `Intl` takes as long as finding weeks of starts, so each midnight is asked for once. */
const midnights = new Map<string, Map<number, number>>();

function midnightOf(timezone: string, day: number): number {
  let known = midnights.get(timezone);
  if (!known) midnights.set(timezone, (known = new Map<number, number>()));
  let midnight = known.get(day);
  if (midnight === undefined) known.set(day, (midnight = instantOfReading(day * DAY, timezone)));
  return midnight;
}

export function dayAt(timezone: string, instant: number): number {
  const day = Math.floor(instant / DAY);
  if (instant < midnightOf(timezone, day)) return day - 1;
  return instant < midnightOf(timezone, day + 1) ? day : day + 1;
}

/** The first instant at which the zone's clocks reach a minute of a day. */
export function instantAt(timezone: string, day: number, minute: number): number {
  const midnight = midnightOf(timezone, day);
  if (minute === 0) return midnight;
  return midnightOf(timezone, day + 1) - midnight === DAY
    ? midnight + minute * MINUTE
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
