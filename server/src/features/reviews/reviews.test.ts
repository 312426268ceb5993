import { DAY, HOUR } from '@tresse/contract/durations';
import { describe, expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import type { Person, Provider } from '../../../test/people';
import { jpeg } from '../../../test/pictures/pictures';
import { hideReview } from './hide';

const market = testMarketplace();

async function visit() {
  const [awa, fatou] = [await market.client(), await market.provider()];
  const { id } = await market.completedBooking(awa, fatou);
  return { awa, fatou, id };
}

/** Completed visits of one client, a day apart. */
async function visits(awa: Person, fatou: Provider, count: number): Promise<string[]> {
  const ids = [];
  for (let day = 0; day < count; day++) {
    const startAt = new Date(+market.clock.now() + 23 * HOUR + (day ? 0 : 2 * HOUR)).toISOString();
    ids.push((await market.completedBooking(awa, fatou, { startAt })).id);
  }
  return ids;
}

async function kindsFor(person: Person): Promise<string[]> {
  const { items } = await person.listNotifications();
  return items.map(({ kind }) => kind).filter((kind) => kind.startsWith('review'));
}

test.each(['reviewed', 'too late'])('the inbox stops inviting a review once %s', async (how) => {
  const { awa, id } = await visit();
  const invitation = async () =>
    (await awa.listNotifications()).items.find(({ kind }) => kind === 'booking_completed')?.body;
  expect(await invitation()).toContain('leave a review');
  if (how === 'reviewed') await awa.reviewBooking({ id, stars: 5 });
  else {
    // In two steps, between which her session is used.
    market.clock.advance(15 * DAY);
    await invitation();
    market.clock.advance(15 * DAY);
  }
  expect(await invitation()).not.toContain('leave a review');
});

describe('who may review', () => {
  test('the client of a completed visit, once, which moves the rating', async () => {
    const { awa, fatou, id } = await visit();
    expect(await fatou.getMyRating()).toMatchObject({ ratingAvg: null, ratingCount: 0 });

    const attempts = await Promise.allSettled(
      [1, 2, 3].map(() => awa.reviewBooking({ id, stars: 4, text: ' Très soigné. ' })),
    );
    const again = { reason: { status: 409, code: 'already_reviewed' } };
    expect(attempts.filter(({ status }) => status === 'rejected')).toMatchObject([again, again]);

    const rating = { ratingAvg: 4, ratingCount: 1, ratingBreakdown: [0, 0, 0, 1, 0] };
    expect(await market.visitor.getProvider({ id: fatou.id })).toMatchObject(rating);
    expect(await fatou.getMyRating()).toEqual(rating);
    expect((await market.visitor.listProviderReviews({ id: fatou.id })).items).toMatchObject([
      { stars: 4, text: 'Très soigné.', authorName: 'Awa Diallo', serviceName: 'Box braids' },
    ]);
    for (const reader of [awa, fatou, market.visitor]) {
      const { items } = await reader.listProviderReviews({ id: fatou.id });
      expect(items).toMatchObject([{ isOwn: reader === awa }]);
    }
    expect((await awa.getBooking({ id })).actions).not.toContain('review');
    expect(await kindsFor(fatou)).toEqual(['review_received']);
  });

  test('not for a visit that is to come, cancelled or missed', async () => {
    const [awa, fatou] = [await market.client(), await market.provider()];
    const expectRefused = (id: string) =>
      expect(awa.reviewBooking({ id, stars: 1 })).rejects.toMatchObject({ code: 'not_possible' });

    const cancelled = await market.confirmedBooking(awa, fatou);
    await expectRefused(cancelled.id);
    await awa.cancelBooking({ id: cancelled.id });
    await expectRefused(cancelled.id);

    const missed = await market.confirmedBooking(awa, fatou);
    market.clock.set(missed.endAt);
    await fatou.fetch(`/bookings/${missed.id}/no-show`, { method: 'POST' });
    market.clock.advance(3 * DAY);
    await expectRefused(missed.id);
  });

  test('from the moment a visit completes by itself, for 30 days', async () => {
    const awa = await market.client();
    const early = await market.confirmedBooking(awa, await market.provider());
    const late = await market.confirmedBooking(awa, await market.provider());
    const tooLate = await market.confirmedBooking(awa, await market.provider());
    const completion = Date.parse(early.endAt) + 48 * HOUR;

    market.clock.set(new Date(completion));
    await awa.reviewBooking({ id: early.id, stars: 5 });
    market.clock.set(new Date(completion + 15 * DAY));
    await awa.getMe();
    market.clock.set(new Date(completion + 30 * DAY - 1));
    await awa.reviewBooking({ id: late.id, stars: 5 });
    market.clock.advance(1);
    await expect(awa.reviewBooking({ id: tooLate.id, stars: 5 })).rejects.toMatchObject({
      code: 'not_possible',
    });
  });

  test('nobody else', async () => {
    const { fatou, id } = await visit();
    const ines = await market.client();
    await expect(ines.reviewBooking({ id, stars: 1 })).rejects.toMatchObject({ status: 404 });
    await expect(fatou.reviewBooking({ id, stars: 5 })).rejects.toMatchObject({ status: 403 });
  });
});

describe('what a review holds', () => {
  test('1 to 5 whole stars and 1,000 characters at most', async () => {
    const { awa, id } = await visit();
    for (const draft of [0, 6, 4.5].map((stars) => ({ stars }))) {
      await expect(awa.reviewBooking({ id, ...draft })).rejects.toMatchObject({ status: 400 });
    }
    await expect(awa.reviewBooking({ id, stars: 5, text: 'a'.repeat(1001) })).rejects.toMatchObject(
      {
        fields: { text: { code: 'too_long' } },
      },
    );
  });

  test('up to three of her own photos, in order', async () => {
    const { awa, fatou, id } = await visit();
    const upload = async (person: Person) => (await person.uploadPhoto(await jpeg())).id;
    const [a, b, c] = [await upload(awa), await upload(awa), await upload(awa)];
    const review = (...photoIds: string[]) => awa.reviewBooking({ id, stars: 5, photoIds });

    await expect(review(a, b, c, await upload(awa))).rejects.toMatchObject({ status: 400 });
    await expect(review(a, await upload(fatou))).rejects.toMatchObject({ status: 404 });
    const { photos } = await review(c, a, b);
    expect(photos.map((photo) => photo.id)).toEqual([c, a, b]);
    expect((await market.visitor.fetch(photos[0]?.url ?? '')).status).toBe(200);
  });

  test('the month of the visit where it took place', async () => {
    const hours = [{ weekday: 4, start: '00:00', end: '02:00' }];
    const [awa, fatou] = [await market.client(), await market.provider({ hours })];
    market.clock.advance(20 * DAY);
    const { id } = await market.completedBooking(awa, fatou, { startAt: '2027-03-31T22:00:00Z' });
    expect(await awa.reviewBooking({ id, stars: 5 })).toMatchObject({ visitMonth: '2027-04' });
  });

  test('one reply, from its provider', async () => {
    const { awa, fatou, id: bookingId } = await visit();
    const { id } = await awa.reviewBooking({ id: bookingId, stars: 3 });
    const other = await market.provider();
    await expect(other.replyToReview({ id, text: 'No' })).rejects.toMatchObject({ status: 404 });

    await Promise.all([1, 2].map(() => fatou.replyToReview({ id, text: 'Merci !' })));
    await expect(fatou.replyToReview({ id, text: 'And…' })).rejects.toMatchObject({
      code: 'already_replied',
    });
    expect(await awa.getBookingReview({ id: bookingId })).toMatchObject({ reply: 'Merci !' });
    expect(await kindsFor(awa)).toEqual(['review_replied']);
    const [news] = (await fatou.listNotifications({})).items;
    expect(news).toMatchObject({ kind: 'review_received', read: true });
  });
});

describe('lists and totals', () => {
  test('they stay exact while reviews arrive and are hidden at once', async () => {
    const [awa, fatou] = [await market.client(), await market.provider()];
    const stars = [1, 2, 5, 5, 4, 4, 3];
    const ids = await visits(awa, fatou, stars.length);
    const review = (id: string) => awa.reviewBooking({ id, stars: stars[ids.indexOf(id)] ?? 0 });
    const toHide = await Promise.all(ids.slice(0, 2).map(review));

    await Promise.all([
      ...ids.slice(2).map(review),
      ...[...toHide, ...toHide].map(({ id }) => hideReview(market.scope, id)),
    ]);
    expect(await fatou.getMyRating()).toEqual({
      ratingAvg: 4.2,
      ratingCount: 5,
      ratingBreakdown: [0, 0, 1, 2, 2],
    });

    const first = await fatou.listMyReviews({ limit: 3 });
    const rest = await fatou.listMyReviews({ limit: 3, cursor: first.nextCursor ?? '' });
    expect([...first.items, ...rest.items].map((item) => item.stars).sort()).toEqual([
      3, 4, 4, 5, 5,
    ]);
    expect(rest.nextCursor).toBeNull();
    const fives = await market.visitor.listProviderReviews({ id: fatou.id, stars: 5 });
    expect(fives.items.map((item) => item.stars)).toEqual([5, 5]);
  });

  test('a hidden review is shown to its author alone, and its photos to no one', async () => {
    const { awa, fatou, id } = await visit();
    const photo = await awa.uploadPhoto(await jpeg());
    const review = await awa.reviewBooking({ id, stars: 1, photoIds: [photo.id] });
    await hideReview(market.scope, review.id);

    expect((await market.visitor.listProviderReviews({ id: fatou.id })).items).toEqual([]);
    expect(await market.visitor.getProvider({ id: fatou.id })).toMatchObject({ ratingAvg: null });
    expect(await awa.getBookingReview({ id })).toMatchObject({ hidden: true, photos: [] });
    await expect(fatou.getBookingReview({ id })).rejects.toMatchObject({ status: 404 });
    expect((await market.visitor.fetch(`/photos/${photo.id}/large`)).status).toBe(404);
  });

  test('a provider who is not listed has a list that only curators read', async () => {
    const { id } = await market.provider({ approved: false });
    await expect(market.visitor.listProviderReviews({ id })).rejects.toMatchObject({ status: 404 });
    const curator = await market.curator();
    expect((await curator.listProviderReviews({ id })).items).toEqual([]);
  });
});
