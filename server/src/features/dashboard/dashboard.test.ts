import { DAY, HOUR } from '@tresse/contract/durations';
import { expect, test } from 'vitest';

import { START, testMarketplace } from '../../../test/marketplace';
import { hideReview } from '../reviews/hide';

const market = testMarketplace();

const people = (options?: Parameters<typeof market.provider>[0]) =>
  Promise.all([market.client(), market.provider(options)]);
const ids = (bookings: { id: string }[]) => bookings.map(({ id }) => id);

test('a new stylist has twelve empty weeks and no rating', async () => {
  const dashboard = await (await market.provider()).getDashboard();
  expect(dashboard).toMatchObject({
    date: '2027-03-01',
    requestCount: 0,
    today: [],
    monthRevenueCents: 0,
    ratingAvg: null,
  });
  expect(dashboard.weeks).toHaveLength(12);
  expect(dashboard.weeks[0]).toEqual({ monday: '2026-12-14', revenueCents: 0, ratingAvg: null });
  expect(dashboard.weeks[11]?.monday).toBe('2027-03-01');
});

test('revenue is what was paid for her completed visits, even when the job is late', async () => {
  const [[client, provider], other] = await Promise.all([people(), market.provider()]);
  const at = (time: string) => market.confirmedBooking(client, provider, { startAt: time });
  const corrected = await at('2027-03-02T09:00:00Z');
  const missed = await at('2027-03-02T11:00:00Z');
  const cancelled = await at('2027-03-02T13:00:00Z');
  await at('2027-03-02T15:00:00Z');
  await at('2027-03-20T09:00:00Z');
  await at('2027-04-02T09:00:00Z');
  await market.confirmedBooking(client, other, { startAt: '2027-03-02T09:00:00Z' });
  await client.cancelBooking({ id: cancelled.id });
  market.clock.set('2027-03-02T17:00:00Z');
  await provider.completeBooking({ id: corrected.id, paidCents: 4000 });
  await provider.correctAmount({ id: corrected.id, paidCents: 4550 });
  await provider.markNoShow({ id: missed.id });
  expect(await provider.getDashboard()).toMatchObject({
    monthRevenueCents: 4550,
    monthVisitCount: 1,
    monthExpectedCents: 10000,
  });

  market.clock.set('2027-03-04T16:00:00Z');
  expect(await provider.getDashboard()).toMatchObject({
    monthRevenueCents: 9550,
    monthVisitCount: 2,
    monthExpectedCents: 5000,
  });
});

test('days, weeks and months are those of her zone', async () => {
  market.clock.set('2027-02-25T12:00:00Z');
  const [client, provider] = await people({
    profile: { addressText: 'Fort-de-France' },
    hours: [{ weekday: 0, start: '20:00', end: '23:00' }],
  });
  // Sunday 28 February at 21:00 in Martinique.
  const visit = await market.completedBooking(client, provider, {
    startAt: '2027-03-01T01:00:00Z',
  });
  const sunday = await provider.getDashboard();
  expect(sunday).toMatchObject({ date: '2027-02-28', monthRevenueCents: 5000 });
  expect(ids(sunday.today)).toEqual([visit.id]);

  market.clock.set('2027-03-01T04:00:00Z');
  const monday = await provider.getDashboard();
  expect(monday).toMatchObject({
    today: [],
    monthRevenueCents: 0,
    previousMonthRevenueCents: 5000,
  });
  expect(monday.weeks.slice(-2).map((week) => week.revenueCents)).toEqual([5000, 0]);
});

test('a currency that she has left is never added to the present one', async () => {
  const [client, provider] = await people();
  await market.completedBooking(client, provider);
  await market.db
    .updateTable('providers')
    .set({ currency: 'XOF' })
    .where('userId', '=', provider.id)
    .execute();
  const dashboard = await provider.getDashboard();
  expect(dashboard).toMatchObject({ currency: 'XOF', monthRevenueCents: 0 });
  expect(dashboard.otherMonthRevenue).toEqual([{ currency: 'EUR', cents: 5000 }]);
  expect(dashboard.weeks.at(-1)?.revenueCents).toBe(0);
});

test('each week averages its own reviews, without the hidden ones', async () => {
  const [client, provider] = await people();
  const reviews = [];
  for (const stars of [5, 4, 2, 1]) {
    const { id } = await market.completedBooking(client, provider);
    reviews.push(await client.reviewBooking({ id, stars }));
  }
  await hideReview(market.scope, String(reviews[3]?.id));
  const dashboard = await provider.getDashboard();
  expect(dashboard).toMatchObject({ ratingAvg: 3.67, ratingCount: 3 });
  expect(dashboard.weeks.slice(-3).map((week) => week.ratingAvg)).toEqual([null, 4.5, 2]);
});

test('the most urgent requests come first, and an overdue one is gone', async () => {
  const [client, provider] = await people();
  const requests = [];
  for (let hour = 0; hour < 4; hour++) {
    requests.push(await market.booking(client, provider));
    market.clock.advance(HOUR);
  }
  const before = await provider.getDashboard();
  expect(before.requestCount).toBe(4);
  expect(ids(before.requests)).toEqual(ids(requests.slice(0, 3)));

  market.clock.set(new Date(Date.parse(START) + DAY));
  const after = await provider.getDashboard();
  expect(after.requestCount).toBe(3);
  expect(ids(after.requests)).toEqual(ids(requests.slice(1)));
});

test('she is shown what to close, what to answer and who has not answered', async () => {
  const [client, provider] = await people();
  const at = (time: string) => market.confirmedBooking(client, provider, { startAt: time });
  const yesterday = await at('2027-03-02T09:00:00Z');
  const today = await at('2027-03-03T15:00:00Z');
  const silent = await at('2027-03-04T08:00:00Z');
  const coming = await at('2027-03-04T10:00:00Z');
  const moving = await at('2027-03-10T09:00:00Z');
  const herOwnMove = await at('2027-03-11T09:00:00Z');
  market.clock.set('2027-03-03T11:00:00Z');
  await market.runJobs();
  await client.confirmAttendance({ id: coming.id });
  await client.moveBooking({ id: moving.id, startAt: '2027-03-10T13:00:00Z' });
  await provider.moveBooking({ id: herOwnMove.id, startAt: '2027-03-11T13:00:00Z' });

  const dashboard = await provider.getDashboard();
  expect(dashboard.today).toMatchObject([{ id: today.id, attendance: 'asked' }]);
  expect(ids(dashboard.followUps)).toEqual(ids([yesterday, silent]));
  expect(ids(dashboard.moves)).toEqual(ids([moving]));
});
