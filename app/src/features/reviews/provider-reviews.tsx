import { useLingui } from '@lingui/react/macro';
import type { Rating } from '@tresse/contract/reviews/schemas';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { QueryView } from '@/ui/query-view';
import { Section } from '@/ui/section';
import { SkeletonRows } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { RatingSummary } from './rating-summary';
import { ReviewItem } from './review-item';

const SHOWN = 3;

interface Props {
  provider: Rating & { id: string; displayName: string };
}

/** The profile's section: her rating, her latest reviews, and the way to the rest. */
export function ProviderReviews({ provider }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <Section
      title={t`Reviews`}
      hint={t`Each review follows an appointment booked and completed on Tresse.`}
    >
      {provider.ratingCount > 0 ? (
        <LatestReviews provider={provider} />
      ) : (
        <Text>{t`No reviews yet`}</Text>
      )}
    </Section>
  );
}

function LatestReviews({ provider }: Props) {
  const { t } = useLingui();
  const count = useFormat().number(provider.ratingCount);
  const query = api.listProviderReviews.useInfiniteQuery({ id: provider.id, limit: SHOWN });
  return (
    <>
      <RatingSummary rating={provider} />
      <QueryView
        query={query}
        loading={<SkeletonRows avatar count={Math.min(SHOWN, provider.ratingCount)} />}
        failed={t`Could not load the reviews`}
        empty={null}
      >
        {(data) => (
          <Ruled>
            {itemsOf(data).map((review) => (
              <ReviewItem key={review.id} review={review} stylistName={provider.displayName} />
            ))}
          </Ruled>
        )}
      </QueryView>
      {provider.ratingCount > SHOWN && (
        <Button
          variant="secondary"
          label={t`See all ${count} reviews`}
          href={`/stylists/${provider.id}/reviews`}
        />
      )}
    </>
  );
}
