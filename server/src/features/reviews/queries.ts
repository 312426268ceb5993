import { visitName } from '@tresse/contract/bookings/visit-name';
import type { Page } from '@tresse/contract/primitives';
import type { Review, ReviewSearch } from '@tresse/contract/reviews/schemas';
import { sql } from 'kysely';

import { keysetPage } from '../../platform/db/paging';
import type { Answer } from '../../platform/http/route';
import { notFound } from '../../platform/refusal';
import type { Call, Caller } from '../../platform/scope';
import { photosOf } from '../photos/select';
import { mayPreview, requireListed } from '../providers/listing';

export type ShownReview = Answer<Review>;

export async function listProviderReviews(
  call: Call<Caller | null>,
  { id, ...search }: ReviewSearch & { id: string },
): Promise<Page<ShownReview>> {
  if (!mayPreview(call.caller, id)) await requireListed(call, id);
  return listReviews(call, id, search);
}

export async function listReviews(
  call: Call<Caller | null>,
  providerId: string,
  search: ReviewSearch,
): Promise<Page<ShownReview>> {
  let query = shownReviews(call)
    .where('reviews.providerId', '=', providerId)
    .where('reviews.hidden', '=', false);
  if (search.stars) query = query.where('reviews.stars', '=', search.stars);
  const page = await keysetPage(query, search, {
    by: ['reviews.createdAt', 'reviews.id'],
    direction: 'desc',
  });
  return { ...page, items: page.items.map(withVisitName) };
}

export function reviewOfBooking(call: Call, bookingId: string): Promise<ShownReview> {
  const { caller } = call;
  return shownReviews(call)
    .where('reviews.bookingId', '=', bookingId)
    .where((eb) =>
      eb.or([
        eb('reviews.clientId', '=', caller.id),
        eb.and({ 'reviews.providerId': caller.id, 'reviews.hidden': false }),
      ]),
    )
    .executeTakeFirstOrThrow(notFound)
    .then(withVisitName);
}

const withVisitName = <Row extends Parameters<typeof visitName>[0]>(review: Row): Row => ({
  ...review,
  serviceName: visitName(review),
});

function shownReviews({ db, caller }: Call<Caller | null>) {
  const visitMonth = sql<string>`to_char(bookings.start_at at time zone bookings.timezone, 'YYYY-MM')`;
  return db
    .selectFrom('reviews')
    .innerJoin('bookings', 'bookings.id', 'reviews.bookingId')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'reviews.clientId').on('users.deletedAt', 'is', null),
    )
    .select([
      'reviews.id',
      'reviews.stars',
      'reviews.text',
      'reviews.reply',
      'reviews.repliedAt',
      'reviews.hidden',
      'reviews.createdAt',
      'users.displayName as authorName',
      sql<boolean>`(reviews.client_id = ${caller?.id ?? null}) is true`.as('isOwn'),
      'bookings.serviceName',
      'bookings.extras',
      visitMonth.as('visitMonth'),
      photosOf('reviews.photoIds').as('photos'),
    ]);
}
