import { DAY, MINUTE } from '@tresse/contract/durations';
import { Temporal } from 'temporal-polyfill';

/**
 * Wall clocks and calendar days of a time zone, on plain numbers. An instant is milliseconds since
 * 1970, and a day is a calendar date counted in days since 1 January 1970.
 */

/** The zone's offset from UTC, in force until an instant. */
interface Period {
  until: number;
  offset: number;
}

/** Asking Temporal takes milliseconds, so it is asked once for each zone and stretch of time. */
const STRETCH = 256 * DAY;
const knownPeriods = new Map<string, Map<number, Period[]>>();

function periodsAround(timezone: string, time: number): Period[] {
  let stretches = knownPeriods.get(timezone);
  if (!stretches) knownPeriods.set(timezone, (stretches = new Map<number, Period[]>()));
  const stretch = Math.floor(time / STRETCH);
  let periods = stretches.get(stretch);
  if (!periods) stretches.set(stretch, (periods = readPeriods(timezone, stretch)));
  return periods;
}

/** With a day's margin on each side, since a wall time is within a day of its instant. */
function readPeriods(timezone: string, stretch: number): Period[] {
  const periods: Period[] = [];
  let moment: Temporal.ZonedDateTime | null = Temporal.Instant.fromEpochMilliseconds(
    stretch * STRETCH - DAY,
  ).toZonedDateTimeISO(timezone);
  while (moment && moment.epochMilliseconds < (stretch + 1) * STRETCH + DAY) {
    const offset = moment.offsetNanoseconds / 1e6;
    moment = moment.getTimeZoneTransition('next');
    periods.push({ until: moment?.epochMilliseconds ?? Infinity, offset });
  }
  return periods;
}

export function dayAt(timezone: string, instant: number): number {
  for (const { until, offset } of periodsAround(timezone, instant)) {
    if (instant < until) return Math.floor((instant + offset) / DAY);
  }
  throw new RangeError(`No offset is known in ${timezone} at ${instant}`);
}

/**
 * The first instant at which the zone's clocks reach a minute of a day. A time that the spring
 * change skips is reached at the change, and one that the autumn change repeats, the first time.
 */
export function instantAt(timezone: string, day: number, minute: number): number {
  const wall = day * DAY + minute * MINUTE;
  let since = -Infinity;
  for (const { until, offset } of periodsAround(timezone, wall)) {
    if (wall - offset < until) return Math.max(wall - offset, since);
    since = until;
  }
  throw new RangeError(`No offset is known in ${timezone} on day ${day}`);
}

export const dayOfDate = (date: string): number => Date.parse(date) / DAY;

export const dateOfDay = (day: number): string => new Date(day * DAY).toISOString().slice(0, 10);

/** 0 is Sunday. Day 0 was a Thursday. */
export const weekdayOfDay = (day: number): number => (day + 4) % 7;

/** The date, as `2027-03-08`, that the zone's calendars show at an instant. */
export const localDate = (timezone: string, instant: Date): string =>
  dateOfDay(dayAt(timezone, instant.getTime()));

export const startOfDate = (timezone: string, date: string): Date =>
  new Date(instantAt(timezone, dayOfDate(date), 0));
