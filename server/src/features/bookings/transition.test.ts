import { DAY, HOUR } from '@tresse/contract/durations';
import { describe, expect, test } from 'vitest';

import { newsOf } from '../../../test/inbox';
import { testMarketplace } from '../../../test/marketplace';
import { sendDueReminders } from './reminders';
import { applyAllDeadlines } from './upkeep';

const market = testMarketplace();
const pair = () => Promise.all([market.client(), market.provider()]);
const after = (instant: string, ms: number) => new Date(Date.parse(instant) + ms);
const NOT_POSSIBLE = { status: 409, code: 'not_possible' };

async function runJobsAt(moment: Date | string) {
  market.clock.set(moment);
  await market.runJobs();
}

test('a visit goes from request to completion, and its history says who did what', async () => {
  const [client, provider] = await pair();
  const booking = await market.confirmedBooking(client, provider);
  expect(booking.actions).toEqual(['move', 'cancel']);

  market.clock.set(booking.startAt);
  await expect(client.cancelBooking({ id: booking.id })).rejects.toMatchObject(NOT_POSSIBLE);
  await expect(provider.completeBooking({ id: booking.id })).rejects.toMatchObject(NOT_POSSIBLE);

  market.clock.set(booking.endAt);
  expect((await provider.listBookings({ view: 'to_close' })).items).toMatchObject([
    { actions: ['complete', 'no-show'] },
  ]);
  expect((await provider.completeBooking({ id: booking.id })).paidCents).toBe(5000);
  expect((await provider.correctAmount({ id: booking.id, paidCents: 4500 })).paidCents).toBe(4500);
  expect(await client.getBooking(booking)).toMatchObject({
    actions: ['review'],
    history: [
      { actor: 'client', kind: 'requested' },
      { actor: 'provider', kind: 'accepted' },
      { actor: 'provider', kind: 'completed', at: booking.endAt, amountCents: 5000 },
      { actor: 'provider', kind: 'amount_corrected', amountCents: 4500 },
    ],
  });
  expect(await newsOf(client, booking)).toEqual(['booking_confirmed', 'booking_completed']);
});

test('declining needs a reason, which the client reads', async () => {
  const [client, provider] = await pair();
  const { id } = await market.booking(client, provider);
  await expect(provider.declineBooking({ id, reason: ' ' })).rejects.toMatchObject({
    fields: { reason: { code: 'required' } },
  });
  await provider.declineBooking({ id, reason: 'Away that day' });
  expect(await client.getBooking({ id })).toMatchObject({
    status: 'declined',
    expired: false,
    declineReason: 'Away that day',
    actions: [],
  });
});

test('either side cancels, and the other is told', async () => {
  const [client, provider] = await pair();
  const first = await market.confirmedBooking(client, provider);
  expect((await client.cancelBooking(first)).status).toBe('cancelled_client');
  const second = await market.confirmedBooking(client, provider);
  expect(await provider.cancelBooking({ id: second.id, reason: 'Ill' })).toMatchObject({
    status: 'cancelled_provider',
    cancelReason: 'Ill',
  });

  expect(await newsOf(provider, first)).toEqual(['booking_requested', 'booking_cancelled']);
  expect(await newsOf(client, second)).toEqual(['booking_confirmed', 'booking_cancelled']);
});

test('a no-show can be disputed for 30 days, and never reviewed', async () => {
  const [client, provider] = await pair();
  const booking = await market.confirmedBooking(client, provider);
  market.clock.set(booking.endAt);
  await provider.markNoShow(booking);
  market.clock.advance(20 * DAY);
  expect(await client.getBooking(booking)).toMatchObject({ paidCents: null, actions: ['dispute'] });
  market.clock.advance(10 * DAY);
  expect((await client.getBooking(booking)).actions).toEqual([]);
});

test('upcoming and past split the list, which comes in pages', async () => {
  const [client, provider] = await pair();
  const ids: string[] = [];
  for (const day of ['06', '04', '05']) {
    ids.push(
      (await market.confirmedBooking(client, provider, { startAt: `2027-03-${day}T09:00:00Z` })).id,
    );
  }
  market.clock.set('2027-03-04T10:00:00Z');

  const first = await client.listBookings({ view: 'upcoming', limit: 1 });
  const rest = await client.listBookings({
    view: 'upcoming',
    cursor: first.nextCursor ?? undefined,
  });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([ids[2], ids[0]]);
  expect(rest.nextCursor).toBeNull();
  expect((await client.listBookings({ view: 'past' })).items).toMatchObject([{ id: ids[1] }]);
});

describe('deadlines', () => {
  test('a request reads the same before and after its late job', async () => {
    const [client, provider] = await pair();
    const booking = await market.booking(client, provider);
    market.clock.advance(DAY - 1);
    expect((await client.getBooking(booking)).status).toBe('requested');

    market.clock.advance(1);
    await expect(provider.acceptBooking(booking)).rejects.toMatchObject(NOT_POSSIBLE);
    expect((await provider.listBookings({ view: 'requests' })).items).toEqual([]);
    const early = await client.getBooking(booking);
    expect(early).toMatchObject({ status: 'declined', expired: true, actions: [] });

    await runJobsAt(after(booking.createdAt, 2 * DAY));
    expect(await client.getBooking(booking)).toEqual(early);
    expect(await newsOf(client, booking)).toEqual(['booking_declined']);
  });

  test('a request lapses at its start, if that comes first', async () => {
    const [client, provider] = await pair();
    const booking = await market.booking(client, provider, { startAt: '2027-03-01T10:00:00Z' });
    expect(booking.deadlineAt).toBe(booking.startAt);
  });

  test('a visit completes by itself 48 hours after its end', async () => {
    const [client, provider] = await pair();
    const booking = await market.confirmedBooking(client, provider);
    market.clock.set(after(booking.endAt, 48 * HOUR));
    await expect(provider.markNoShow(booking)).rejects.toMatchObject(NOT_POSSIBLE);
    expect(await client.getBooking(booking)).toMatchObject({
      status: 'completed',
      paidCents: 5000,
      actions: ['review'],
    });
    await market.runJobs();
    expect(await newsOf(client, booking)).toEqual(['booking_confirmed', 'booking_completed']);
  });
});

describe('at the same moment', () => {
  test('accepting and withdrawing end in one outcome, told once', async () => {
    const [client, provider] = await pair();
    const booking = await market.booking(client, provider);
    const [accepted] = await Promise.allSettled([
      provider.acceptBooking(booking),
      client.cancelBooking(booking),
    ]);

    expect(await client.getBooking(booking)).toMatchObject({
      status: 'cancelled_client',
      reminders: [],
    });
    expect(await newsOf(provider, booking)).toEqual(['booking_requested', 'booking_cancelled']);
    expect(await newsOf(client, booking)).toEqual(
      accepted.status === 'fulfilled' ? ['booking_confirmed'] : [],
    );
  });

  test('accepting and expiry end in one outcome, told once', async () => {
    const [client, provider] = await pair();
    const booking = await market.booking(client, provider);
    market.clock.advance(DAY - 1);
    const expiry = applyAllDeadlines({ ...market.scope, now: after(booking.createdAt, DAY) });
    await Promise.allSettled([provider.acceptBooking(booking), expiry]);

    const { status, history } = await client.getBooking(booking);
    expect(history).toHaveLength(2);
    expect(await newsOf(client, booking)).toEqual([`booking_${status}`]);
  });
});

test('the queue holds the deadline and reminders of a booking as it stands, and no others', async () => {
  const [client, provider] = await pair();
  const booking = await market.booking(client, provider);
  const queued = async () =>
    (await market.waitingJobs())
      .filter(({ key }) => key?.startsWith(`booking:${booking.id}`))
      .map(({ name, runAt }) => [name, runAt]);
  expect(await queued()).toEqual([['bookings.deadline', after(booking.createdAt, DAY)]]);

  await provider.acceptBooking(booking);
  expect(await queued()).toEqual([
    ['bookings.reminder', after(booking.startAt, -DAY)],
    ['bookings.reminder', after(booking.startAt, -2 * HOUR)],
    ['bookings.deadline', after(booking.endAt, 2 * DAY)],
  ]);

  await client.cancelBooking(booking);
  expect(await queued()).toEqual([]);
});

describe('reminders', () => {
  test('are sent once each, with accept pressed twice and two workers', async () => {
    const [client, provider] = await pair();
    const booking = await market.booking(client, provider);
    await Promise.allSettled([provider.acceptBooking(booking), provider.acceptBooking(booking)]);
    for (const hours of [24, 2]) {
      market.clock.set(after(booking.startAt, -hours * HOUR));
      await Promise.all([sendDueReminders(market.scope), sendDueReminders(market.scope)]);
    }
    expect(await newsOf(client, booking)).toEqual([
      'booking_confirmed',
      'reminder_h24',
      'reminder_h2',
    ]);
  });

  test('count elapsed time across a clock change', async () => {
    const [client, provider] = await pair();
    const booking = await market.confirmedBooking(client, provider, {
      startAt: '2027-03-28T10:00:00+02:00',
    });
    expect((await client.getBooking(booking)).reminders).toEqual([
      { kind: 'h24', sendAt: new Date('2027-03-27T09:00:00+01:00').toISOString() },
      { kind: 'h2', sendAt: new Date('2027-03-28T08:00:00+02:00').toISOString() },
    ]);
  });

  test('already past are not planned, and those late for the start are dropped', async () => {
    const [client, provider] = await pair();
    const booking = await market.confirmedBooking(client, provider, {
      startAt: '2027-03-01T15:00:00Z',
    });
    expect((await client.getBooking(booking)).reminders).toMatchObject([{ kind: 'h2' }]);
    await runJobsAt(booking.startAt);
    expect(await newsOf(client, booking)).toEqual(['booking_confirmed']);
  });

  test('are not sent after a cancellation', async () => {
    const [client, provider] = await pair();
    const booking = await market.confirmedBooking(client, provider);
    await runJobsAt(after(booking.startAt, -25 * HOUR));
    await client.cancelBooking(booking);
    await runJobsAt(after(booking.startAt, -HOUR));
    expect(await newsOf(client, booking)).toEqual(['booking_confirmed']);
  });

  test('ask whether she is still coming, and the provider sees the answer', async () => {
    const [client, provider] = await pair();
    const booking = await market.confirmedBooking(client, provider);
    await expect(client.confirmAttendance(booking)).rejects.toMatchObject(NOT_POSSIBLE);
    await runJobsAt(after(booking.startAt, -DAY));
    expect((await provider.getBooking(booking)).attendance).toBe('asked');
    await provider.moveBooking({ id: booking.id, startAt: '2027-03-12T09:00:00Z' });
    await expect(client.confirmAttendance(booking)).rejects.toMatchObject(NOT_POSSIBLE);
    await client.declineMove({ id: booking.id });
    await client.confirmAttendance(booking);
    expect((await provider.getBooking(booking)).attendance).toBe('confirmed');
  });
});

test('ending a visit early frees its time, and a mistaken no-show can be taken back', async () => {
  const [client, provider] = await Promise.all([
    market.client(),
    market.provider({ service: { durationMin: 300 } }),
  ]);
  const { id } = await market.confirmedBooking(client, provider, {
    startAt: '2027-03-04T08:00:00Z',
  });
  market.clock.set('2027-03-04T08:14:00Z');
  await expect(provider.endBookingEarly({ id })).rejects.toMatchObject({ code: 'not_possible' });

  market.clock.set('2027-03-04T08:40:00Z');
  expect(await provider.endBookingEarly({ id })).toMatchObject({
    endAt: '2027-03-04T08:30:00.000Z',
    deadlineAt: '2027-03-06T08:30:00.000Z',
    actions: ['complete', 'no-show'],
  });
  expect(await provider.markNoShow({ id })).toMatchObject({ durationMin: 300 });
  const replacement = await market.booking(await market.client(), provider, {
    startAt: '2027-03-04T11:00:00Z',
  });
  await provider.acceptBooking({ id: replacement.id });

  market.clock.set('2027-03-04T13:00:00Z');
  await provider.retractNoShow({ id });
  expect(await client.getBooking({ id })).toMatchObject({
    status: 'completed',
    actions: ['review'],
    endAt: replacement.startAt,
  });
});

test('a client who was only late gets her whole visit back, while its time is free', async () => {
  const [client, provider] = await Promise.all([
    market.client(),
    market.provider({ service: { durationMin: 300 } }),
  ]);
  const { id, endAt } = await market.confirmedBooking(client, provider, {
    startAt: '2027-03-04T08:00:00Z',
  });
  market.clock.set('2027-03-04T08:40:00Z');
  await provider.endBookingEarly({ id });
  await provider.markNoShow({ id });
  expect(await provider.retractNoShow({ id })).toMatchObject({ status: 'confirmed', endAt });
  expect((await client.getBooking({ id })).actions).toEqual([]);
  expect((await client.listNotifications({})).items[0]?.title).toMatch(/going ahead after all$/);
  const late = market.booking(await market.client(), provider, { startAt: '2027-03-04T11:00:00Z' });
  await expect(late).rejects.toMatchObject({ code: 'slot_taken' });
});
