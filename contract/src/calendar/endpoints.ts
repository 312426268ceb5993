import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { ById, LocalDate, text } from '../primitives';
import { Calendar, CalendarEvent } from './schemas';

export const MAX_CALENDAR_DAYS = 42;

/** The address is null while she has no feed. */
const Feed = v.object({ url: v.nullable(v.string()) });
const feed = { path: '/me/calendar-feed', access: 'provider', output: Feed } as const;

export const calendarEndpoints = {
  getCalendar: {
    method: 'GET',
    path: '/me/calendar',
    summary: `Her visits, hours and time off between two of her dates, ${MAX_CALENDAR_DAYS} days at most`,
    access: 'provider',
    input: v.object({ from: LocalDate, to: LocalDate }),
    output: Calendar,
    reads: ['bookings', 'availability', 'clients'],
  },
  getCalendarFeed: {
    ...feed,
    method: 'GET',
    summary: 'The private address of her calendar feed',
    reads: ['calendarFeed'],
  },
  renewCalendarFeed: {
    ...feed,
    method: 'POST',
    summary: 'Make a feed address, and revoke the one before',
    changes: ['calendarFeed'],
  },
  revokeCalendarFeed: {
    ...feed,
    method: 'DELETE',
    summary: 'Revoke the feed',
    changes: ['calendarFeed'],
  },
  readCalendarFeed: {
    method: 'GET',
    path: '/calendar.ics',
    summary: 'A provider’s feed, for calendar programs',
    access: 'anyone',
    input: v.object({ key: text(1, 100) }),
    download: 'text/calendar',
  },
  getBookingEvent: {
    method: 'GET',
    path: '/bookings/:id/calendar-event',
    summary: 'One booking, for a calendar’s form',
    access: 'member',
    input: ById,
    output: CalendarEvent,
    reads: ['bookings'],
  },
  downloadBookingEvent: {
    method: 'GET',
    path: '/bookings/:id/calendar.ics',
    summary: 'One booking as a calendar event',
    access: 'member',
    input: ById,
    download: 'text/calendar',
  },
} as const satisfies EndpointTable;
