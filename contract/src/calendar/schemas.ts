import * as v from 'valibot';

import { ExtraHours, TimeOff, WeeklyRange } from '../availability/schemas';
import { Booking } from '../bookings/schemas';
import { Instant } from '../primitives';

/** A booking with the span that it holds, journeys and pause included. */
const HeldBooking = v.object({ ...Booking.entries, blockedFrom: Instant, blockedUntil: Instant });
export type HeldBooking = v.InferOutput<typeof HeldBooking>;

/** What a calendar is given of a booking. */
export const CalendarEvent = v.object({
  title: v.string(),
  startAt: Instant,
  endAt: Instant,
  location: v.nullable(v.string()),
  notes: v.string(),
});
export type CalendarEvent = v.InferOutput<typeof CalendarEvent>;

export const Calendar = v.object({
  timezone: v.string(),
  bookings: v.array(HeldBooking),
  /** Her present weekly hours, whichever dates were asked for. */
  hours: v.array(WeeklyRange),
  extraHours: v.array(ExtraHours),
  timeOff: v.array(TimeOff),
});
export type Calendar = v.InferOutput<typeof Calendar>;
