import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Rating } from '@tresse/contract/reviews/schemas';
import type { ReactNode } from 'react';

import { RadioChips } from '@/ui/chip';

import { BEST_FIRST, RatingSummary } from './rating-summary';

interface RatingHeaderProps {
  rating: Rating;
  /** Undefined for all reviews. */
  stars: number | undefined;
  onStarsChange: (stars: number | undefined) => void;
}

/** Above a whole list: the summary, and a filter for each number of stars that some review gave. */
export function RatingHeader({
  rating,
  stars: chosen,
  onStarsChange,
}: RatingHeaderProps): ReactNode {
  const { t } = useLingui();
  const given = BEST_FIRST.filter((stars) => rating.ratingBreakdown[stars - 1] || stars === chosen);
  return (
    <>
      <RatingSummary rating={rating} />
      {(given.length > 1 || chosen !== undefined) && (
        <RadioChips
          hideLabel
          label={t`Filter by rating`}
          value={chosen}
          onChange={onStarsChange}
          options={[
            { value: undefined, label: t`All reviews` },
            ...given.map((stars) => ({
              value: stars,
              label: t`${plural(stars, { one: '# star', other: '# stars' })}`,
            })),
          ]}
        />
      )}
    </>
  );
}
