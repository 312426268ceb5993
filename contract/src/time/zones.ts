import { DAY, MINUTE, QUARTER_HOUR } from '../durations';
import { minuteOfWallTime } from './dates';
import { memoize } from './memoize';

/** An instant, as ISO text, epoch milliseconds or a date. */
export type Moment = string | number | Date;

const clockIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      // Hermes on iOS may know only the names that Apple lists, where this zone has its former one.
      timeZone: timeZone === 'Asia/Kolkata' ? 'Asia/Calcutta' : timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** The zone's clock, as if it were UTC's. It reads text: `formatToParts` is unreliable on iOS. */
function clockReading(moment: Moment, zone: string): number {
  const figures = clockIn(zone).format(new Date(moment)).match(/\d+/g) ?? [];
  const [day, month = NaN, year = NaN, hour, minute] = figures.map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
}

/** The calendar day of an instant in a zone, as `2027-03-08`. */
export const localDateOf = (moment: Moment, zone: string): string =>
  new Date(clockReading(moment, zone)).toISOString().slice(0, 10);

/** The wall-clock time of an instant in a zone, as `09:30`. */
export const wallTimeOf = (moment: Moment, zone: string): string =>
  new Date(clockReading(moment, zone)).toISOString().slice(11, 16);

/**
 * The first instant at which a zone's clocks reach a reading, given as if it were UTC's. A time that
 * the autumn change repeats is its first occurrence, and one that the spring change skips is reached
 * at the change, so a later time is never an earlier instant.
 */
export function instantOfReading(reading: number, zone: string): number {
  const withOffsetOf = (near: number) => reading - (clockReading(near, zone) - near);
  let instant = withOffsetOf(reading - DAY);
  if (clockReading(instant, zone) === reading) return instant;

  instant = withOffsetOf(reading + DAY);
  while (clockReading(instant, zone) < reading) instant += QUARTER_HOUR;
  return instant;
}

/** The ISO instant at which a zone's clocks reach this day and time, which may be `24:00`. */
export function instantAt(date: string, time: string, zone: string): string {
  const reading = Date.parse(date) + minuteOfWallTime(time) * MINUTE;
  return new Date(instantOfReading(reading, zone)).toISOString();
}

export const clocksAgree = (moment: Moment, zone: string, otherZone: string): boolean =>
  clockReading(moment, zone) === clockReading(moment, otherZone);

/** `America/Port_of_Spain` reads `Port of Spain`. */
export const zoneName = (zone: string): string =>
  zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
