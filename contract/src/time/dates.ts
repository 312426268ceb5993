import { DAY } from '../durations';

// Arithmetic on calendar days written `2027-03-08`. They have no zone, so UTC stands in for one.

const dateAt = (time: number) => new Date(time).toISOString().slice(0, 10);

export const addDays = (date: string, days: number): string =>
  dateAt(Date.parse(date) + days * DAY);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;

export const datesFrom = (first: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

/** 0 is Sunday. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay();

export const mondayOf = (date: string): string => addDays(date, -((weekdayOf(date) + 6) % 7));

/** The first day of the date's month, or of a month before or after it. */
export function firstOfMonth(date: string, monthsLater = 0): string {
  const day = new Date(date);
  return dateAt(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + monthsLater, 1));
}

/** `09:30` is minute 570 of its day. */
export const minuteOfWallTime = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const wallTimeOfMinute = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
