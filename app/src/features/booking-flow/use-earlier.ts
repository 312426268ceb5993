import { skipToken } from '@reduxjs/toolkit/query';
import type { Booking } from '@tresse/contract/bookings/schemas';

import { api, itemsOf } from '@/platform/api/api';
import { useMe } from '@/platform/session/session';

const MOST = 3;

/** What was typed in a client's latest bookings, so that nobody need type it again. */
export function useEarlier(
  typedIn: (booking: Booking) => (string | null)[],
  bookEntryId?: string,
): string[] {
  const search = useMe()?.role === 'client' ? {} : bookEntryId && { bookEntryId };
  const { currentData } = api.listBookings.useInfiniteQuery(search || skipToken);
  const typed = itemsOf(currentData).flatMap(typedIn);
  return [...new Set(typed.flatMap((text) => text || []))].slice(0, MOST);
}
