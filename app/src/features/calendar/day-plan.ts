import type { TimeOff } from '@tresse/contract/availability/schemas';
import { joinRanges } from '@tresse/contract/availability/weekly-ranges';
import type { Calendar, HeldBooking } from '@tresse/contract/calendar/schemas';
import { MINUTE } from '@tresse/contract/durations';
import { addDays, minuteOfWallTime, weekdayOf } from '@tresse/contract/time/dates';
import { instantAt, wallTimeOf } from '@tresse/contract/time/zones';

export const DAY_MINUTES = 24 * 60;

/** A part of a day's column, in minutes of the wall clock. */
export interface Stretch {
  from: number;
  until: number;
}

export interface Visit extends Stretch {
  booking: HeldBooking;
  /** It began the day before. */
  continued: boolean;
  /** Past `until` for a no-show that has given up the rest of its time. */
  bookedUntil: number;
}

export interface DayPlan {
  date: string;
  open: Stretch[];
  timeOff: (Stretch & { timeOff: TimeOff })[];
  /** What is kept free around the visits. */
  held: (Stretch & { use: 'journey' | 'pause' | 'both' })[];
  visits: Visit[];
  /** By how many minutes the clocks go forward that day. Negative when they go back. */
  shift: number;
}

interface Ruler {
  start: number;
  end: number;
  shift: number;
  minuteOf: (time: number) => number;
}

/**
 * Places a day's instants on a column of 24 wall-clock hours, so that a week's columns line up.
 * An hour that the clocks repeat shares its band with its double, so visits never cover each other.
 */
export function rulerOf(date: string, zone: string): Ruler {
  const start = Date.parse(instantAt(date, '00:00', zone));
  const end = Date.parse(instantAt(addDays(date, 1), '00:00', zone));
  const length = (end - start) / MINUTE;
  const shift = DAY_MINUTES - length;

  let change = 0;
  const readingAt = (minute: number) => minuteOfWallTime(wallTimeOf(start + minute * MINUTE, zone));
  while (shift !== 0 && change < length && readingAt(change) === change) change += 15;

  function minuteOf(time: number) {
    const elapsed = Math.min(length, Math.max(0, (time - start) / MINUTE));
    if (shift >= 0) return elapsed < change ? elapsed : elapsed + shift;
    const repeatsFrom = change + shift;
    if (elapsed < repeatsFrom) return elapsed;
    return elapsed < change - shift ? (repeatsFrom + elapsed) / 2 : elapsed + shift;
  }
  return { start, end, shift, minuteOf };
}

export function planDay(calendar: Calendar, date: string): DayPlan {
  const { start, end, shift, minuteOf } = rulerOf(date, calendar.timezone);
  function within(startAt: string, endAt: string): Stretch[] {
    const [from, until] = [Date.parse(startAt), Date.parse(endAt)];
    return from < end && until > start ? [{ from: minuteOf(from), until: minuteOf(until) }] : [];
  }

  const weekday = weekdayOf(date);
  const open = joinRanges([
    ...calendar.hours.filter((range) => range.weekday === weekday),
    ...calendar.extraHours.filter((it) => it.date === date).map((it) => ({ ...it, weekday })),
  ]);
  return {
    date,
    shift,
    open: open.map((range) => ({
      from: minuteOfWallTime(range.start),
      until: minuteOfWallTime(range.end),
    })),
    timeOff: calendar.timeOff.flatMap((timeOff) =>
      within(timeOff.startAt, timeOff.endAt).map((stretch) => ({ ...stretch, timeOff })),
    ),
    held: calendar.bookings.flatMap(({ blockedFrom, startAt, endAt, blockedUntil }) => {
      const journey = Date.parse(startAt) - Date.parse(blockedFrom);
      const hasPause = Date.parse(blockedUntil) - Date.parse(endAt) > journey;
      const after = journey === 0 ? 'pause' : hasPause ? 'both' : 'journey';
      return [
        ...within(blockedFrom, startAt).map((stretch) => ({ ...stretch, use: 'journey' }) as const),
        ...within(endAt, blockedUntil).map((stretch) => ({ ...stretch, use: after }) as const),
      ].filter(({ from, until }) => from < until);
    }),
    visits: calendar.bookings.flatMap((booking) => {
      const { startAt, endAt, blockedUntil } = booking;
      // A no-show marked early keeps its booked end, and holds less.
      const heldUntil = Date.parse(blockedUntil) < Date.parse(endAt) ? blockedUntil : endAt;
      return within(startAt, heldUntil).map((stretch) => ({
        ...stretch,
        booking,
        continued: Date.parse(startAt) < start,
        bookedUntil: minuteOf(Date.parse(endAt)),
      }));
    }),
  };
}

const USUAL_START = 9 * 60;

/** Where these days begin for her. The end of last night's work does not count, unless it is all. */
export function firstBusyMinute(days: DayPlan[]): number {
  const visits = days.flatMap((day) => day.visits);
  const starts = [
    ...days.flatMap((day) => day.open).filter(({ from }) => from > 0),
    ...visits.filter(({ continued }) => !continued),
  ].map(({ from }) => from);
  if (starts.length > 0) return Math.min(...starts);
  return visits.length > 0 ? 0 : USUAL_START;
}

/** The half hour under a tap, or the first quarter after the visit that ends within it. */
export function startAtTap(day: DayPlan, minute: number): number {
  const halfHour = Math.min(DAY_MINUTES - 30, Math.max(0, Math.floor(minute / 30) * 30));
  const ends = [...day.visits, ...day.held]
    .filter(({ from }) => from <= minute)
    .map(({ until }) => Math.ceil(until / 15) * 15);
  return Math.min(DAY_MINUTES - 15, Math.max(halfHour, ...ends));
}
