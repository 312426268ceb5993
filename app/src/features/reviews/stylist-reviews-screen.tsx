import { useLingui } from '@lingui/react/macro';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';

import { StylistGone } from '@/features/profile/stylist-gone';
import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';

import { RatingHeader } from './rating-header';
import { ReviewItem } from './review-item';

/** The route's `id` may be her handle. */
export function StylistReviewsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useLingui();
  const profile = api.getProvider.useQuery({ id });
  return (
    <Screen
      scroll={false}
      title={t`Reviews`}
      subtitle={profile.data?.displayName}
      back={`/stylists/${id}`}
    >
      {errorCodeOf(profile.error) === 'not_found' ? (
        <StylistGone />
      ) : (
        <QueryView
          query={profile}
          loading={
            <Stack padding="lg">
              <SkeletonRows avatar />
            </Stack>
          }
          failed={t`Could not load the reviews`}
          empty={null}
        >
          {(provider) => <AllReviews provider={provider} />}
        </QueryView>
      )}
    </Screen>
  );
}

function AllReviews({ provider }: { provider: ProviderProfile }) {
  const { t } = useLingui();
  const [stars, setStars] = useState<number>();
  return (
    <List
      query={api.listProviderReviews.useInfiniteQuery({ id: provider.id, stars })}
      header={<RatingHeader rating={provider} stars={stars} onStarsChange={setStars} />}
      loading={<SkeletonRows avatar />}
      failed={t`Could not load the reviews`}
      empty={
        <EmptyState
          icon={Star}
          title={t`No reviews yet`}
          message={t`Each review follows an appointment booked and completed on Tresse.`}
        />
      }
      renderItem={(review) => <ReviewItem review={review} stylistName={provider.displayName} />}
    />
  );
}
