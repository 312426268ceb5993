import type { Booking } from '@tresse/contract/bookings/schemas';

import { useNow } from '@/platform/clock';

export function useIsOver({ endAt }: Booking): boolean {
  return Date.parse(endAt) <= useNow();
}
