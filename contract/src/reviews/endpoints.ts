import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { ById, Id, pageOf } from '../primitives';
import { Rating, ReplyDraft, Review, ReviewDraft, ReviewSearch } from './schemas';

const read = { method: 'GET', reads: ['reviews'] } as const;

export const reviewsEndpoints = {
  listProviderReviews: {
    ...read,
    path: '/providers/:id/reviews',
    summary: 'A provider’s reviews, newest first',
    access: 'anyone',
    input: v.object({ id: Id, ...ReviewSearch.entries }),
    output: pageOf(Review),
  },
  listMyReviews: {
    ...read,
    path: '/me/reviews',
    summary: 'The reviews that the caller has received, newest first',
    access: 'provider',
    input: ReviewSearch,
    output: pageOf(Review),
  },
  getMyRating: {
    ...read,
    path: '/me/rating',
    summary: 'The caller’s average and breakdown',
    access: 'provider',
    output: Rating,
  },
  getBookingReview: {
    ...read,
    path: '/bookings/:id/review',
    summary: 'The review of one of the caller’s bookings',
    access: 'member',
    input: ById,
    output: Review,
  },
  reviewBooking: {
    method: 'POST',
    path: '/bookings/:id/review',
    summary: 'Review a completed visit, once, within 30 days',
    access: 'client',
    input: v.object({ id: Id, ...ReviewDraft.entries }),
    output: Review,
    changes: ['reviews', 'bookings', 'provider', 'notifications'],
  },
  replyToReview: {
    method: 'POST',
    path: '/reviews/:id/reply',
    summary: 'Reply to a review, once',
    access: 'provider',
    input: v.object({ id: Id, ...ReplyDraft.entries }),
    output: Review,
    changes: ['reviews', 'notifications'],
  },
} as const satisfies EndpointTable;
