import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { useNow } from '@/platform/clock';
import { Ruled } from '@/ui/divider';
import { Section } from '@/ui/section';

import { BookingRow } from './booking-row';

/** Visits that a client may still be counting on, which would otherwise just vanish from her list. */
export function CalledOff(): ReactNode {
  const { t } = useLingui();
  const now = useNow();
  const bookings = itemsOf(api.listBookings.useInfiniteQuery({ view: 'past' }).currentData)
    .filter(({ status }) => status === 'cancelled_provider' || status === 'declined')
    .filter(({ startAt }) => Date.parse(startAt) > now)
    .reverse();
  if (bookings.length === 0) return null;
  return (
    <Section title={t`Not going ahead`}>
      <Ruled>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </Ruled>
    </Section>
  );
}
