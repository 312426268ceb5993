import type { Rating } from '@tresse/contract/reviews/schemas';
import { sql } from 'kysely';

import type { Scope } from '../../platform/scope';

const NO_REVIEWS = [0, 0, 0, 0, 0];

export const averageOf = ({
  starSum,
  reviewCount,
}: Record<'starSum' | 'reviewCount', number | null>): number | null =>
  starSum && reviewCount ? Math.round((100 * starSum) / reviewCount) / 100 : null;

export async function ratingOf({ db }: Scope, providerId: string): Promise<Rating> {
  const totals = await db
    .selectFrom('ratings')
    .selectAll()
    .where('providerId', '=', providerId)
    .executeTakeFirst();
  return {
    ratingAvg: totals ? averageOf(totals) : null,
    ratingCount: totals?.reviewCount ?? 0,
    ratingBreakdown: totals?.breakdown ?? NO_REVIEWS,
  };
}

/**
 * Counts a review in or out, in the transaction that writes or hides it. The totals are whole
 * numbers changed in place, so they stay exact however many arrive at once.
 */
export async function countReview(
  { db }: Scope,
  { providerId, stars }: { providerId: string; stars: number },
  change: 1 | -1,
): Promise<void> {
  await sql`
    insert into ratings (provider_id, review_count, star_sum, breakdown)
    values (${providerId}, ${change}, ${change * stars}, ${NO_REVIEWS.with(stars - 1, change)})
    on conflict (provider_id) do update set
      review_count = ratings.review_count + excluded.review_count,
      star_sum = ratings.star_sum + excluded.star_sum,
      breakdown[${stars}] = ratings.breakdown[${stars}] + excluded.review_count
  `.execute(db);
}
