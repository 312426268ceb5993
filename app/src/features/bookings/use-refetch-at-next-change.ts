import { MAY_END_AFTER } from '@tresse/contract/bookings/lifecycle';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { useEffect, useRef } from 'react';

import { topicsChanged } from '@/platform/api/api';
import { useNow } from '@/platform/clock';
import { useAppDispatch } from '@/platform/store/hooks';

/** A visit's start and end change what may be done with it, and nothing announces them. */
export function useRefetchAtNextChange(bookings: Booking[]): void {
  const dispatch = useAppDispatch();
  const now = useNow();
  const before = useRef(now);
  useEffect(() => {
    const hasJustPassed = bookings
      .flatMap(({ startAt, endAt }) => [
        Date.parse(startAt),
        Date.parse(startAt) + MAY_END_AFTER,
        Date.parse(endAt),
      ])
      .some((moment) => before.current < moment && moment <= now);
    before.current = now;
    if (hasJustPassed) dispatch(topicsChanged(['bookings']));
  }, [bookings, dispatch, now]);
}
