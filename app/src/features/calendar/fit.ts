import type { Calendar, HeldBooking } from '@tresse/contract/calendar/schemas';
import { addDays } from '@tresse/contract/time/dates';
import { localDateOf } from '@tresse/contract/time/zones';

import { planDay, rulerOf } from './day-plan';

export type Fit =
  { kind: 'overlap'; booking: HeldBooking } | { kind: 'time_off' | 'outside_hours' | 'free' };

/** How a visit would sit in her diary. It is advice: the server decides, with its pause counted. */
export function fitOf(calendar: Calendar, start: number, end: number): Fit {
  const meets = (from: string, until: string) =>
    Date.parse(from) < end && start < Date.parse(until);
  const booking = calendar.bookings.find((it) => meets(it.blockedFrom, it.blockedUntil));
  if (booking) return { kind: 'overlap', booking };
  if (calendar.timeOff.some((it) => meets(it.startAt, it.endAt))) return { kind: 'time_off' };

  const date = localDateOf(start, calendar.timezone);
  const isInHours = [date, addDays(date, 1)].every((day) => {
    const { minuteOf } = rulerOf(day, calendar.timezone);
    const [from, until] = [minuteOf(start), minuteOf(end)];
    const { open } = planDay(calendar, day);
    return from === until || open.some((range) => range.from <= from && until <= range.until);
  });
  return { kind: isInHours ? 'free' : 'outside_hours' };
}
