import type { Booking } from '@tresse/contract/bookings/schemas';
import type { Dashboard } from '@tresse/contract/dashboard/schemas';

export const movesToAnswer = ({ today, followUps }: Dashboard): Booking[] =>
  [...today, ...followUps].filter(({ actions }) => actions.includes('accept-move'));

/** How many clients await her answer, to a request or to a new time. */
export const countAwaiting = (dashboard: Dashboard): number =>
  dashboard.requestCount + movesToAnswer(dashboard).length;
