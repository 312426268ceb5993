import { skipToken } from '@reduxjs/toolkit/query';
import type { Booking } from '@tresse/contract/bookings/schemas';

import { api, itemsOf } from '@/platform/api/api';
import { useMe } from '@/platform/session/session';

const MOST = 3;

/** What the client typed in her latest bookings, so that she need not type it again. */
export function useEarlier(typedIn: (booking: Booking) => string | null): string[] {
  const isClient = useMe()?.role === 'client';
  const { currentData } = api.listBookings.useInfiniteQuery(isClient ? {} : skipToken);
  return [...new Set(itemsOf(currentData).flatMap((booking) => typedIn(booking) || []))].slice(
    0,
    MOST,
  );
}
