import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { useNow } from '@/platform/clock';
import { Ruled } from '@/ui/divider';
import { Section } from '@/ui/section';

import { BookingRow } from './booking-row';
import { ReviewInvitation } from './outcome-prompts';

/** What a client would miss under Past: a visit to review, and those she may still be counting on. */
export function LooseEnds(): ReactNode {
  const { t } = useLingui();
  const now = useNow();
  const past = itemsOf(api.listBookings.useInfiniteQuery({ view: 'past' }).currentData);
  const toReview = past.find(({ actions }) => actions.includes('review'));
  const calledOff = past
    .filter(({ status }) => status === 'cancelled_provider' || status === 'declined')
    .filter(({ startAt }) => Date.parse(startAt) > now)
    .reverse();
  return (
    <>
      {toReview && <ReviewInvitation booking={toReview} />}
      {calledOff.length > 0 && (
        <Section title={t`Not going ahead`}>
          <Ruled>
            {calledOff.map((booking) => (
              <BookingRow key={booking.id} booking={booking} />
            ))}
          </Ruled>
        </Section>
      )}
    </>
  );
}
