import type { Calendar, HeldBooking } from '@tresse/contract/calendar/schemas';

import { aBooking } from './bookings';

/** A confirmed visit between two instants, with no pause or journey. */
export const aVisit = (
  startAt: string,
  endAt: string,
  changes?: Partial<HeldBooking>,
): HeldBooking => ({
  ...aBooking({ startAt, endAt }),
  blockedFrom: startAt,
  blockedUntil: endAt,
  ...changes,
});

/** In Paris, open from 09:00 to 17:00 on Mondays. */
export const aCalendar = (changes?: Partial<Calendar>): Calendar => ({
  timezone: 'Europe/Paris',
  bookings: [],
  hours: [{ weekday: 1, start: '09:00', end: '17:00' }],
  extraHours: [],
  timeOff: [],
  ...changes,
});
