import { calendarEndpoints as endpoints } from '@tresse/contract/calendar/endpoints';

import { route, type Route } from '../../platform/http/route';
import { downloadBookingEvent, getBookingEvent } from './events';
import { getCalendarFeed, readCalendarFeed, renewCalendarFeed, revokeCalendarFeed } from './feed';
import { getCalendar } from './queries';

export const calendarRoutes: Route[] = [
  route(endpoints.getCalendar, getCalendar),
  route(endpoints.getCalendarFeed, getCalendarFeed),
  route(endpoints.renewCalendarFeed, renewCalendarFeed),
  route(endpoints.revokeCalendarFeed, revokeCalendarFeed),
  route(endpoints.readCalendarFeed, readCalendarFeed, { anonymous: true }),
  route(endpoints.getBookingEvent, getBookingEvent),
  route(endpoints.downloadBookingEvent, downloadBookingEvent),
];
