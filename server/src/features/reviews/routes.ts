import { endpoints } from '@tresse/contract/endpoints';

import { route, type Route } from '../../platform/http/route';
import { listProviderReviews, listReviews, reviewOfBooking } from './queries';
import { ratingOf } from './ratings';
import { replyToReview } from './reply';
import { reviewBooking } from './review';

export const reviewsRoutes: Route[] = [
  route(endpoints.listProviderReviews, listProviderReviews),
  route(endpoints.listMyReviews, (call, search) => listReviews(call, call.caller.id, search)),
  route(endpoints.getMyRating, (call) => ratingOf(call, call.caller.id)),
  route(endpoints.getBookingReview, (call, { id }) => reviewOfBooking(call, id)),
  route(endpoints.reviewBooking, reviewBooking),
  route(endpoints.replyToReview, replyToReview),
];
