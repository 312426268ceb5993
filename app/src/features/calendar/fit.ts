import type { Margins } from '@tresse/contract/availability/margins';
import type { Calendar, HeldBooking } from '@tresse/contract/calendar/schemas';
import { MINUTE } from '@tresse/contract/durations';
import { addDays } from '@tresse/contract/time/dates';
import { localDateOf } from '@tresse/contract/time/zones';

import { DAY_MINUTES, type DayPlan, planDay, rulerOf } from './day-plan';

const QUARTERS = Array.from({ length: DAY_MINUTES / 15 }, (_, index) => index * 15);

export type Fit =
  { kind: 'overlap'; booking: HeldBooking } | { kind: 'time_off' | 'outside_hours' | 'free' };

/** How a visit would sit in her diary. It is advice: the server decides. */
export function fitOf(calendar: Calendar, start: number, end: number, margins: Margins): Fit {
  const leavesAt = start - margins.journey * MINUTE;
  const backAt = end + margins.journey * MINUTE;
  const meets = (from: string, until: string, lastsUntil: number) =>
    Date.parse(from) < lastsUntil && leavesAt < Date.parse(until);
  const booking = calendar.bookings.find((it) =>
    meets(it.blockedFrom, it.blockedUntil, backAt + margins.pause * MINUTE),
  );
  if (booking) return { kind: 'overlap', booking };
  if (calendar.timeOff.some((it) => meets(it.startAt, it.endAt, backAt)))
    return { kind: 'time_off' };

  const date = localDateOf(leavesAt, calendar.timezone);
  const isInHours = [date, addDays(date, 1)].every((day) => {
    const { minuteOf } = rulerOf(day, calendar.timezone);
    const [from, until] = [minuteOf(leavesAt), minuteOf(backAt)];
    const { open } = planDay(calendar, day);
    return from === until || open.some((range) => range.from <= from && until <= range.until);
  });
  return { kind: isInHours ? 'free' : 'outside_hours' };
}

/** The starts worth offering within her hours: the first of each free stretch, then full hours. */
export function openingsOf(
  { open, visits, held, timeOff }: DayPlan,
  durationMin: number,
  { journey, pause }: Margins,
): number[] {
  const fits = (start: number) => {
    const [from, until] = [start - journey, start + durationMin + journey];
    return (
      open.some((range) => range.from <= from && until <= range.until) &&
      timeOff.every((it) => it.until <= from || until <= it.from) &&
      [...visits, ...held].every((it) => it.until <= from || until + pause <= it.from)
    );
  };
  return QUARTERS.filter((start) => fits(start) && (start % 60 === 0 || !fits(start - 15)));
}
