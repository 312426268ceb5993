import type { Booking } from '@tresse/contract/bookings/schemas';

import { api } from '@/platform/api/api';

/**
 * Only a visit that is over can be closed, so one that is under way is ended first. If that fails,
 * closing it says why, or succeeds because the visit has just run its course.
 */
export function useEndIfUnderWay({ id, actions }: Booking): () => Promise<void> {
  const [endEarly] = api.endBookingEarly.useMutation();
  return async () => {
    if (actions.includes('end-early')) await endEarly({ id });
  };
}
