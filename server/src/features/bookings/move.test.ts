import { expect, test } from 'vitest';

import { newsOf } from '../../../test/inbox';
import { testMarketplace } from '../../../test/marketplace';

const market = testMarketplace();
const TEN = '2027-03-04T09:00:00.000Z';
const HALF_PAST_TEN = '2027-03-04T09:30:00.000Z';
const FRIDAY = '2027-03-05T09:00:00.000Z';
const EVENING = '2027-03-04T19:00:00.000Z';

async function confirmed() {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id } = await market.confirmedBooking(client, provider);
  return { client, provider, id };
}

test('a booking does not block its own move, and the same move twice is one', async () => {
  const { client, provider, id } = await confirmed();
  const move = { id, startAt: HALF_PAST_TEN };
  expect((await client.listMoveSlots({ id })).days.flatMap(({ starts }) => starts)).toContain(
    HALF_PAST_TEN,
  );

  await Promise.all([client.moveBooking(move), client.moveBooking(move)]);
  expect(await provider.getBooking({ id })).toMatchObject({
    startAt: TEN,
    proposal: { by: 'client', startAt: HALF_PAST_TEN },
  });
  await expect(client.acceptMove(move)).rejects.toMatchObject({ code: 'not_possible' });
  await Promise.all([provider.acceptMove(move), provider.acceptMove(move)]);

  const moved = await client.getBooking({ id });
  expect(moved).toMatchObject({
    startAt: HALF_PAST_TEN,
    endAt: '2027-03-04T10:30:00.000Z',
    proposal: null,
  });
  expect(moved.history.map(({ kind }) => kind)).toEqual([
    'requested',
    'accepted',
    'move_proposed',
    'moved',
  ]);
  expect(moved.reminders.map(({ sendAt }) => sendAt)).toEqual([
    '2027-03-03T09:30:00.000Z',
    '2027-03-04T07:30:00.000Z',
  ]);
  expect(await newsOf(provider, moved)).toEqual(['booking_requested', 'move_proposed']);
  expect(await newsOf(client, moved)).toEqual(['booking_confirmed', 'booking_moved']);
});

test('the old time holds, the proposed one holds nothing and is checked again', async () => {
  const { client, provider, id } = await confirmed();
  const other = await market.client();
  await provider.moveBooking({ id, startAt: FRIDAY });

  await expect(market.booking(other, provider, { startAt: TEN })).rejects.toMatchObject({
    code: 'slot_taken',
  });
  expect(await client.getBooking({ id })).toMatchObject({ proposalIsGone: false });
  await market.booking(other, provider, { startAt: FRIDAY });
  for (const side of [client, provider]) {
    expect(await side.getBooking({ id })).toMatchObject({ proposalIsGone: true });
  }
  await expect(client.acceptMove({ id, startAt: FRIDAY })).rejects.toMatchObject({
    code: 'slot_taken',
  });
  expect((await client.getBooking({ id })).startAt).toBe(TEN);
});

test('only the provider may go outside her hours, and nobody into the past', async () => {
  const { client, provider, id } = await confirmed();
  await expect(client.moveBooking({ id, startAt: EVENING })).rejects.toMatchObject({
    code: 'slot_unavailable',
  });
  await expect(provider.moveBooking({ id, startAt: '2027-02-26T09:00:00Z' })).rejects.toMatchObject(
    { code: 'slot_unavailable' },
  );
  await provider.moveBooking({ id, startAt: EVENING });
  expect((await client.acceptMove({ id, startAt: EVENING })).startAt).toBe(EVENING);
});

test('a proposal replaced by a newer one cannot be accepted', async () => {
  const { client, provider, id } = await confirmed();
  await client.moveBooking({ id, startAt: FRIDAY });
  await client.moveBooking({ id, startAt: HALF_PAST_TEN });
  await expect(provider.acceptMove({ id, startAt: FRIDAY })).rejects.toMatchObject({
    code: 'not_possible',
  });
});

test('a proposal can be declined or taken back, and lapses when its time arrives', async () => {
  const { client, provider, id } = await confirmed();
  await client.moveBooking({ id, startAt: FRIDAY });
  expect(await provider.declineMove({ id })).toMatchObject({ startAt: TEN, proposal: null });
  await client.moveBooking({ id, startAt: FRIDAY });
  expect((await client.withdrawMove({ id })).proposal).toBeNull();
  expect(await newsOf(provider, { id })).toContain('move_withdrawn');

  await client.moveBooking({ id, startAt: '2027-03-02T09:00:00Z' });
  market.clock.set('2027-03-02T09:00:00Z');
  expect(await provider.getBooking({ id })).toMatchObject({
    proposal: null,
    actions: ['move', 'cancel'],
  });
  await market.runJobs();
  expect(await newsOf(client, { id })).toContain('move_dropped');
});

test.each(['answered', 'begun'])('a reminder no longer asks once it is %s', async (how) => {
  const { client, id } = await confirmed();
  market.clock.set('2027-03-03T10:00:00Z');
  await market.runJobs();
  const title = async () =>
    (await client.listNotifications()).items.find(({ kind }) => kind === 'reminder_h24')?.title;
  expect(await title()).toMatch(/^Still on/);
  if (how === 'answered') await client.confirmAttendance({ id });
  else market.clock.set(TEN);
  expect(await title()).toMatch(/^Reminder/);
});

test('a reminder that went without its question leaves none unanswered', async () => {
  const { client, provider, id } = await confirmed();
  await provider.moveBooking({ id, startAt: FRIDAY });
  market.clock.set('2027-03-03T10:00:00Z');
  await market.runJobs();
  expect(await newsOf(client, { id })).toContain('reminder_h24');
  expect((await client.declineMove({ id })).attendance).toBeNull();
  const { items } = await client.listNotifications();
  expect(items.find(({ kind }) => kind === 'reminder_h24')?.title).toMatch(/^Reminder/);
});

test('a proposal still open when the visit begins ends in its history, and its author is told', async () => {
  const { client, provider, id } = await confirmed();
  await provider.moveBooking({ id, startAt: FRIDAY });
  market.clock.set(TEN);
  await market.runJobs();
  expect((await client.getBooking({ id })).history.at(-1)?.kind).toBe('move_dropped');
  expect(await newsOf(provider, { id })).toContain('move_dropped');
});

test.each(['client', 'provider'] as const)(
  'the %s is told once when her proposal has gone',
  async (side) => {
    const { id, ...sides } = await confirmed();
    await sides[side].moveBooking({ id, startAt: FRIDAY });
    await market.runJobs();
    expect((await sides.client.getBooking({ id })).proposal).not.toBeNull();

    await market.booking(await market.client(), sides.provider, { startAt: FRIDAY });
    await market.runJobs();
    await market.runJobs();
    expect((await sides.client.listBookings()).items).toMatchObject([
      { startAt: TEN, proposal: null },
    ]);
    const news = await newsOf(sides[side], { id });
    expect(news.filter((kind) => kind === 'move_dropped')).toHaveLength(1);

    const body = async () =>
      (await sides[side].listNotifications()).items.find(({ kind }) => kind === 'move_dropped')
        ?.body;
    expect(await body()).toBe('Kept as booked: Box braids · Thu 4 Mar at 10:00');
    await sides.client.cancelBooking({ id });
    expect(await body()).toBe('Original appointment: Box braids · Thu 4 Mar at 10:00');
  },
);

test('a client’s suggestion cannot be accepted once it lies in time off', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id } = await market.confirmedBooking(client, provider);
  const move = { id, startAt: '2027-03-10T09:00:00Z' };
  await client.moveBooking(move);
  await provider.addTimeOff({ from: '2027-03-10', to: '2027-03-10' });
  await expect(provider.acceptMove(move)).rejects.toMatchObject({ status: 409 });
});

test('a provider’s suggestion goes with time off that she takes, unless she chose it knowingly', async () => {
  const { client, provider, id } = await confirmed();
  const move = { id, startAt: FRIDAY };
  const pause = await provider.addTimeOff({ startAt: FRIDAY, endAt: '2027-03-05T09:15:00.000Z' });
  await provider.moveBooking(move);
  await provider.changeTimeOff({ id: pause.id, from: '2027-03-05' });
  await expect(client.acceptMove(move)).rejects.toMatchObject({ code: 'slot_unavailable' });

  await provider.moveBooking(move);
  await provider.changeTimeOff({ id: pause.id, from: '2027-03-05', to: '2027-03-06' });
  expect(await client.acceptMove(move)).toMatchObject({ startAt: FRIDAY });
});

test('a suggested home visit goes with time off that only its journey meets', async () => {
  const [client, provider] = await Promise.all([
    market.client(),
    market.provider({ profile: { mode: 'both' } }),
  ]);
  const home = { place: 'client', addressText: '3 rue Myrha, 75018 Paris' } as const;
  const { id } = await market.confirmedBooking(client, provider, home);
  // A moved visit takes today's travel time.
  await provider.saveRules({ travelMin: 60 });
  const move = { id, startAt: FRIDAY };
  await provider.moveBooking(move);
  await provider.addTimeOff({ startAt: '2027-03-05T06:00:00Z', endAt: FRIDAY });
  await expect(client.acceptMove(move)).rejects.toMatchObject({ code: 'slot_unavailable' });

  await provider.moveBooking(move);
  expect(await client.acceptMove(move)).toMatchObject({ startAt: FRIDAY });
});

test('a provider may accept a client’s suggestion at shorter notice than she asks for', async () => {
  const { client, provider, id } = await confirmed();
  const move = { id, startAt: '2027-03-03T09:00:00.000Z' };
  await client.moveBooking(move);
  market.clock.set('2027-03-03T08:30:00Z');
  const startsFor = async (side: typeof client) =>
    (await side.listMoveSlots({ id })).days.flatMap(({ starts }) => starts);
  expect(await startsFor(client)).not.toContain(move.startAt);
  expect(await startsFor(provider)).toContain(move.startAt);
  expect(await provider.acceptMove(move)).toMatchObject(move);
});
