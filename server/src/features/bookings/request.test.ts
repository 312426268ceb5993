import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE } from '@tresse/contract/durations';
import { describe, expect, test } from 'vitest';

import type { Refused } from '../../../test/api-client';
import { testMarketplace } from '../../../test/marketplace';
import { setFlag } from '../../platform/flags';

const market = testMarketplace();
const THURSDAY_10 = '2027-03-04T09:00:00.000Z';
const later = (ms: number) => new Date(Date.parse(THURSDAY_10) + ms).toISOString();
const pair = () => Promise.all([market.client(), market.provider()]);
const crowd = () => Promise.all(Array.from({ length: 20 }, () => market.client()));
const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'booked',
    (error: Refused) => error.code,
  );

test('a request copies the service, waits for an answer and tells the provider', async () => {
  const [client, provider] = await pair();
  const booking = await market.booking(client, provider, {
    note: ' 4C, shoulder length ',
    forName: 'Inès',
  });
  await provider.saveService({ ...provider.service, name: 'Knotless', priceCents: 9000 });

  expect(await client.getBooking(booking)).toMatchObject({
    status: 'requested',
    startAt: THURSDAY_10,
    endAt: later(HOUR),
    serviceName: 'Box braids',
    priceCents: 5000,
    currency: 'EUR',
    note: '4C, shoulder length',
    forName: 'Inès',
    actions: ['cancel'],
    history: [{ kind: 'requested', actor: 'client' }],
  });
  expect((await provider.listBookings({ view: 'requests' })).items).toMatchObject([
    { id: booking.id, actions: ['accept', 'decline'] },
  ]);
  expect((await provider.listNotifications()).items[0]).toMatchObject({
    kind: 'booking_requested',
    bookingId: booking.id,
  });
});

describe('at the same moment', () => {
  test('20 overlapping requests make one booking', async () => {
    const [clients, provider] = await Promise.all([crowd(), market.provider()]);
    const outcomes = await Promise.all(
      clients.map((client, n) =>
        outcome(market.booking(client, provider, { startAt: later((n % 4) * 15 * MINUTE) })),
      ),
    );
    expect(outcomes.sort()).toEqual(['booked', ...Array<string>(19).fill('slot_taken')]);
    expect((await provider.listBookings()).items).toHaveLength(1);
  });

  test('20 requests for different slots all succeed', async () => {
    const [clients, provider] = await Promise.all([crowd(), market.provider()]);
    const outcomes = await Promise.all(
      clients.map((client, n) =>
        outcome(
          market.booking(client, provider, {
            startAt: later((n % 5) * HOUR + Math.floor(n / 5) * DAY),
          }),
        ),
      ),
    );
    expect(outcomes).toEqual(Array(20).fill('booked'));
  });

  test('a request sent three times is one booking', async () => {
    const [client, provider] = await pair();
    const id = randomUUID();
    const answers = await Promise.all(
      [1, 2, 3].map(() => market.booking(client, provider, { id })),
    );
    expect(answers.map((booking) => booking.id)).toEqual([id, id, id]);
    expect(
      (await provider.listNotifications()).items.filter(({ bookingId }) => bookingId === id),
    ).toHaveLength(1);
  });

  test('a client gets no more than five requests waiting, across providers', async () => {
    const client = await market.client();
    const providers = await Promise.all(Array.from({ length: 7 }, () => market.provider()));
    const outcomes = await Promise.all(
      providers.map((provider) => outcome(market.booking(client, provider))),
    );
    expect(outcomes.sort()).toEqual([
      ...Array<string>(5).fill('booked'),
      ...Array<string>(2).fill('too_many_requests_waiting'),
    ]);
  });
});

test('someone else’s id is not found, and changes nothing', async () => {
  const [[client, provider], stranger] = await Promise.all([pair(), market.client()]);
  const { id } = await market.booking(client, provider);
  await expect(
    market.booking(stranger, provider, { id, startAt: later(DAY) }),
  ).rejects.toMatchObject({ status: 404 });
  await expect(stranger.getBooking({ id })).rejects.toMatchObject({ status: 404 });
  await expect(stranger.cancelBooking({ id })).rejects.toMatchObject({ status: 404 });
  await expect((await market.provider()).acceptBooking({ id })).rejects.toMatchObject({
    status: 404,
  });
  expect(await client.getBooking({ id })).toMatchObject({
    status: 'requested',
    startAt: THURSDAY_10,
  });
});

test('a slot is held by a request, and free again once that is withdrawn or has lapsed', async () => {
  const [[client, provider], other] = await Promise.all([pair(), market.client()]);
  const first = await market.booking(client, provider);
  await expect(
    market.booking(other, provider, { startAt: later(45 * MINUTE) }),
  ).rejects.toMatchObject({ status: 409, code: 'slot_taken' });

  await client.cancelBooking(first);
  const second = await market.booking(other, provider);
  market.clock.advance(DAY);
  await market.booking(client, provider, { startAt: THURSDAY_10 });
  expect(await other.getBooking(second)).toMatchObject({ status: 'declined', expired: true });
});

test.each([
  ['off the quarter hour', '2027-03-04T09:07:00Z'],
  ['an hour from now', '2027-03-01T09:00:00Z'],
  ['on day 62', '2027-05-01T08:00:00Z'],
  ['on a closed day', '2027-03-07T09:00:00Z'],
  ['in the past', '2027-02-25T09:00:00Z'],
])('a start %s is refused', async (_name, startAt) => {
  const hours = [1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '18:00' }));
  const [client, provider] = await Promise.all([market.client(), market.provider({ hours })]);
  await expect(market.booking(client, provider, { startAt })).rejects.toMatchObject({
    status: 409,
    code: 'slot_unavailable',
  });
});

test('an archived service and an unapproved provider cannot be booked', async () => {
  const [client, provider] = await pair();
  await provider.archiveService(provider.service);
  await expect(market.booking(client, provider)).rejects.toMatchObject({
    code: 'service_unavailable',
  });
  await expect(
    market.booking(client, await market.provider({ approved: false })),
  ).rejects.toMatchObject({ status: 404 });
});

test('options set the price and the end, and a changed price is asked about again', async () => {
  const variant = {
    id: randomUUID(),
    row: 'Small',
    column: 'Waist',
    priceCents: 10_000,
    durationMin: 420,
  };
  const addOn = { id: randomUUID(), name: 'Wash', priceCents: 2000, durationMin: 30 };
  const [client, provider] = await Promise.all([
    market.client(),
    market.provider({ service: { variants: [variant], addOns: [addOn] } }),
  ]);
  const options = { variantId: variant.id, addOnIds: [addOn.id] };

  await expect(market.booking(client, provider)).rejects.toMatchObject({
    fields: { variantId: { code: 'required' } },
  });
  await expect(
    market.booking(client, provider, { ...options, expectedPriceCents: 11_000 }),
  ).rejects.toMatchObject({ code: 'price_changed', figures: { priceCents: 12_000 } });
  await expect(
    market.booking(client, provider, { ...options, expectedDurationMin: 60 }),
  ).rejects.toMatchObject({ code: 'duration_changed', figures: { durationMin: 450 } });
  expect(
    await market.booking(client, provider, {
      ...options,
      expectedPriceCents: 12_000,
      expectedDurationMin: 450,
    }),
  ).toMatchObject({
    priceCents: 12_000,
    endAt: later(7.5 * HOUR),
    variantName: 'Small, Waist',
    addOns: [addOn],
  });
});

test('a returning client is confirmed at once, if the provider wishes', async () => {
  const [[client, provider], newcomer] = await Promise.all([pair(), market.client()]);
  await provider.saveRules({ confirmsReturningClients: true });
  await market.completedBooking(client, provider);

  const again = await market.booking(client, provider, { startAt: later(7 * DAY) });
  expect(again.status).toBe('confirmed');
  expect((await client.getBooking(again)).reminders).toHaveLength(2);
  expect((await market.booking(newcomer, provider, { startAt: later(8 * DAY) })).status).toBe(
    'requested',
  );
});

describe('addresses', () => {
  const home = { place: 'client', addressText: '8 rue Myrha, 75018 Paris' } as const;

  test('a provider’s home is shown on a confirmed booking only', async () => {
    const [client, provider] = await pair();
    const booking = await market.booking(client, provider);
    expect(booking).toMatchObject({ addressText: null, lat: null, lng: null });
    await provider.acceptBooking(booking);
    expect((await client.getBooking(booking)).addressText).toBe('12 rue des Rosiers, Paris');
    expect((await client.cancelBooking(booking)).addressText).toBeNull();
  });

  test('a client’s street is shown once accepted, and erased 30 days after the visit', async () => {
    const [client, provider] = await pair();
    await provider.saveRules({ homeVisitFeeCents: 1000 });
    const booking = await market.booking(client, provider, home);
    expect(await provider.getBooking(booking)).toMatchObject({
      town: expect.stringContaining('Paris') as string,
      addressText: null,
      lat: null,
      priceCents: 6000,
    });
    expect((await provider.acceptBooking(booking)).addressText).toBe(home.addressText);

    const stored = async (moment: number) => {
      market.clock.set(later(moment));
      await market.runJobs();
      return market.db
        .selectFrom('bookings')
        .select(['addressText', 'lat'])
        .where('id', '=', booking.id)
        .executeTakeFirst();
    };
    expect((await stored(30 * DAY))?.addressText).toBe(home.addressText);
    expect(await stored(30 * DAY + HOUR)).toEqual({ addressText: null, lat: null });
  });

  test('a home visit needs a known address within the radius', async () => {
    const [client, provider] = await pair();
    const visit = (request: object) => market.booking(client, provider, { ...home, ...request });
    await expect(visit({ addressText: '' })).rejects.toMatchObject({
      fields: { addressText: { code: 'required' } },
    });
    await expect(visit({ addressText: '12 rue des Lilas' })).rejects.toMatchObject({
      code: 'place_unknown',
    });
    await expect(visit({ addressText: 'Versailles' })).rejects.toMatchObject({
      code: 'too_far',
      figures: { overKm: 7, radiusKm: 10 },
    });
    await expect(visit({ addressText: 'Lyon', lat: 48.86, lng: 2.35 })).rejects.toMatchObject({
      code: 'too_far',
    });
    expect(await visit({ lat: 48.887, lng: 2.354 })).toMatchObject({ lat: 48.887, lng: 2.354 });
  });

  test('a village that borrows its point is judged by its pin, or else by the provider', async () => {
    const [client, provider] = await Promise.all([
      market.client(),
      market.provider({ profile: { addressText: 'Les Abymes', travelRadiusKm: 10 } }),
    ]);
    await provider.saveRules({ confirmsReturningClients: true });
    await market.completedBooking(client, provider, { startAt: later(5 * HOUR) });
    // The town is 7 km from Les Abymes, and the point that it borrows, 15 km.
    const addressText = 'Morne-à-l’Eau';
    const visit = (days: number, request?: object) =>
      market.booking(client, provider, {
        ...home,
        addressText,
        startAt: later(days * DAY + 5 * HOUR),
        ...request,
      });

    // Booking it again must not take the borrowed point for her pin.
    expect(await visit(7)).toMatchObject({ status: 'requested', lat: null, lng: null });
    expect((await visit(8, { lat: 16.33, lng: -61.46 })).status).toBe('confirmed');
    expect(await outcome(visit(14, { lat: 16.4, lng: -61.47 }))).toBe('too_far');
    expect(await outcome(visit(14, { addressText: 'Le Diamant' }))).toBe('too_far');
  });

  test('home visits need her mode and the flag', async () => {
    const [[client, provider], salon] = await Promise.all([
      pair(),
      market.provider({ profile: { mode: 'salon' } }),
    ]);
    await expect(market.booking(client, salon, home)).rejects.toMatchObject({
      code: 'place_not_offered',
    });
    await setFlag(market, 'mobileMode', false);
    await expect(market.booking(client, provider, home)).rejects.toMatchObject({
      code: 'place_not_offered',
    });
    await setFlag(market, 'mobileMode', true);
  });
});
