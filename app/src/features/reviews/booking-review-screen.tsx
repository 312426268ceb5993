import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';

import { BookAgainButton } from '@/features/bookings/shortcuts';
import { WaitingForBooking } from '@/features/bookings/waiting-for-booking';
import { api } from '@/platform/api/api';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';

import { ReviewForm } from './review-form';
import { ReviewItem } from './review-item';

/** The form while a visit may be reviewed, and her review once it has been. */
export function BookingReviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useLingui();
  const query = api.getBooking.useQuery({ id });
  const booking = query.currentData;
  const [justPublished, setJustPublished] = useState(false);
  const [hasTried, setHasTried] = useState(false);

  if (booking?.actions.includes('review') && !justPublished) {
    return (
      <ReviewForm
        booking={booking}
        onSend={() => setHasTried(true)}
        onPublished={() => setJustPublished(true)}
      />
    );
  }
  return (
    <Screen width="form" title={t`Your review`} back={`/bookings/${id}`}>
      {justPublished && (
        <Notice tone="positive" message={t`Thank you. Your review is published.`} />
      )}
      {hasTried && !justPublished && booking?.reviewed && (
        <Notice message={t`Your review did arrive, and is published as you see it here.`} />
      )}
      {!booking ? (
        <WaitingForBooking query={query} />
      ) : booking.reviewed || justPublished ? (
        <PublishedReview booking={booking} />
      ) : (
        <EmptyState
          icon={Star}
          title={t`This appointment can’t be reviewed`}
          message={t`You can review a visit that you booked here for 30 days after it is completed.`}
          action={{ label: t`See the appointment`, href: `/bookings/${id}`, replace: true }}
        />
      )}
    </Screen>
  );
}

function PublishedReview({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  return (
    <QueryView
      query={api.getBookingReview.useQuery({ id: booking.id })}
      loading={<SkeletonRows avatar count={2} />}
      failed={t`Could not load your review`}
      empty={null}
    >
      {(review) => (
        <>
          {review.hidden && (
            <Notice
              tone="caution"
              message={t`Our curators have hidden this review. Only you can see it.`}
            />
          )}
          <ReviewItem review={review} stylistName={booking.providerName ?? t`The stylist`} />
          {booking.providerIsListed && (
            <Button
              variant="secondary"
              label={t`See all reviews`}
              href={`/stylists/${booking.providerId}/reviews`}
            />
          )}
          <BookAgainButton booking={booking} />
        </>
      )}
    </QueryView>
  );
}
