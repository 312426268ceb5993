import { useLingui } from '@lingui/react/macro';
import type { Review } from '@tresse/contract/reviews/schemas';
import Reply from 'lucide-react-native/icons/reply';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Row } from '@/ui/stack';

import { RatingHeader } from './rating-header';
import { ReplySheet } from './reply-sheet';
import { ReviewItem } from './review-item';

export function MyReviewsScreen(): ReactNode {
  const { t } = useLingui();
  const [stars, setStars] = useState<number>();
  const [answering, setAnswering] = useState<Review>();
  const { data: rating } = api.getMyRating.useQuery();
  return (
    <Screen scroll={false} title={t`Your reviews`} back="/dashboard">
      <List
        query={api.listMyReviews.useInfiniteQuery({ stars })}
        header={rating && <RatingHeader rating={rating} stars={stars} onStarsChange={setStars} />}
        loading={<SkeletonRows avatar />}
        failed={t`Could not load the reviews`}
        empty={
          <EmptyState
            icon={Star}
            title={t`No reviews yet`}
            message={t`Clients can review a visit once it is marked as completed.`}
            action={{ label: t`See my calendar`, variant: 'secondary', href: '/calendar' }}
          />
        }
        renderItem={(review) => {
          const name = review.authorName ?? t`Former client`;
          return (
            <ReviewItem review={review}>
              {review.reply === '' && (
                <Notice tone="caution" message={t`Our curators have hidden your reply.`} />
              )}
              {review.repliedAt === null && (
                <Row>
                  <Button
                    compact
                    variant="secondary"
                    icon={Reply}
                    label={t`Reply`}
                    accessibilityLabel={t`Reply to ${name}`}
                    onPress={() => setAnswering(review)}
                  />
                </Row>
              )}
            </ReviewItem>
          );
        }}
      />
      {answering && <ReplySheet review={answering} onClose={() => setAnswering(undefined)} />}
    </Screen>
  );
}
