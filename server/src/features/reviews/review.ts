import { randomUUID } from 'node:crypto';

import { stepFor } from '@tresse/contract/bookings/lifecycle';
import type { Input } from '@tresse/contract/endpoint';
import type { Endpoints } from '@tresse/contract/endpoints';

import { Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { lockOwnBooking } from '../bookings/lock';
import { readBookingNotifications } from '../notifications/inbox';
import { notify } from '../notifications/notify';
import { attachPhotos } from '../photos/audience';
import { reviewOfBooking, type ShownReview } from './queries';
import { countReview } from './ratings';

/** The lifecycle decides who may review and until when, which is what makes a review verified. */
export function reviewBooking(
  call: Call,
  { id: bookingId, ...draft }: Input<Endpoints['reviewBooking']>,
): Promise<ShownReview> {
  return inTransaction(call, async (call) => {
    const { db, caller, now } = call;
    const booking = await lockOwnBooking(call, bookingId);
    if (booking.reviewed) throw new Refusal('already_reviewed');
    if (!stepFor(booking, 'client', 'review', now)) throw new Refusal('not_possible');

    const review = { ...draft, bookingId, providerId: booking.providerId, clientId: caller.id };
    await attachPhotos(call, review.photoIds, 'public');
    await db
      .insertInto('reviews')
      .values({ ...review, id: randomUUID(), createdAt: now })
      .execute();
    await readBookingNotifications(call, bookingId);
    await countReview(call, review, 1);
    await notify(call, { userId: review.providerId, kind: 'review_received', bookingId });
    return reviewOfBooking(call, bookingId);
  });
}
