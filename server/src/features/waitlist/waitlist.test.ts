import { randomUUID } from 'node:crypto';

import { DAY, MINUTE } from '@tresse/contract/durations';
import { MAX_WAITS } from '@tresse/contract/waitlist/schemas';
import { addDays } from '@tresse/contract/time/dates';
import { describe, expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import type { Person, Provider, ProviderOptions } from '../../../test/people';
import { nudgeWhenDue } from './style-due';
import { tellAllWaiting } from './tell-waiting';

const market = testMarketplace();

const THURSDAY = '2027-03-04';
const TEN = `${THURSDAY}T09:00:00.000Z`;
const ELEVEN = `${THURSDAY}T10:00:00.000Z`;

/** Open on Thursdays from 10:00 to 12:00, with both hours booked. */
async function fullDay(options?: ProviderOptions) {
  const [stylist, holder, waiter] = await Promise.all([
    market.provider({ hours: [{ weekday: 4, start: '10:00', end: '12:00' }], ...options }),
    market.client(),
    market.client(),
  ]);
  const first = await market.confirmedBooking(holder, stylist, { startAt: TEN });
  const second = await market.confirmedBooking(holder, stylist, { startAt: ELEVEN });
  return { stylist, holder, waiter, first, second };
}

const join = (client: Person, stylist: Provider, more = {}) =>
  client.joinWaitlist({ serviceId: stylist.service.id, place: 'salon', date: THURSDAY, ...more });

async function news(client: Person, kind: 'slot_freed' | 'style_due') {
  await market.runJobs();
  market.clock.advance(MINUTE);
  const { items } = await client.listNotifications({ limit: 100 });
  return items.filter((item) => item.kind === kind);
}

describe('the waitlist', () => {
  test('tells those waiting, once and in their language, when a time frees up', async () => {
    const { stylist, holder, waiter, first, second } = await fullDay();
    const french = await market.client({ language: 'fr' });
    await Promise.all([join(waiter, stylist), join(waiter, stylist), join(french, stylist)]);
    expect((await waiter.listWaits()).items).toMatchObject([
      { date: THURSDAY, providerName: 'Fatou Sow', serviceName: 'Box braids', opened: false },
    ]);

    await holder.cancelBooking({ id: first.id });
    expect(await news(waiter, 'slot_freed')).toMatchObject([
      {
        title: 'A slot has opened up with Fatou Sow',
        path: `/book/${stylist.id}?serviceId=${stylist.service.id}&date=${THURSDAY}`,
      },
    ]);
    expect(await news(french, 'slot_freed')).toMatchObject([{ body: 'Box braids · jeudi 4 mars' }]);
    expect((await waiter.listWaits()).items).toMatchObject([{ opened: true }]);

    await holder.cancelBooking({ id: second.id });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
    market.clock.set(`${THURSDAY}T07:30:00Z`);
    expect((await waiter.listWaits()).items).toMatchObject([{ opened: true }]);
  });

  test('stops pointing to a time that is too near to book, and tells of the next', async () => {
    const { stylist, holder, waiter, first, second } = await fullDay();
    await join(waiter, stylist);
    await holder.cancelBooking({ id: first.id });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);

    market.clock.set(`${THURSDAY}T07:01:00Z`);
    expect((await waiter.listWaits()).items).toMatchObject([{ opened: false }]);
    await market.runJobs();
    await holder.cancelBooking({ id: second.id });
    expect(await news(waiter, 'slot_freed')).toHaveLength(2);
  });

  test('is checked at once after a cancellation, without waiting for the sweep', async () => {
    const { stylist, holder, waiter, first } = await fullDay();
    await join(waiter, stylist);
    await holder.cancelBooking({ id: first.id });
    expect(await market.waitingJobs()).toContainEqual(
      expect.objectContaining({ payload: { providerId: stylist.id }, runAt: market.scope.now }),
    );
  });

  test('tells once when two processes check it together', async () => {
    const { stylist, holder, waiter, first } = await fullDay();
    await join(waiter, stylist);
    await holder.cancelBooking({ id: first.id });
    await Promise.all([tellAllWaiting(market.scope), tellAllWaiting(market.scope)]);
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
  });

  test('waits afresh once the stylist closes the time that she was told of', async () => {
    const { stylist, holder, waiter, first, second } = await fullDay();
    await join(waiter, stylist);
    await holder.cancelBooking({ id: first.id });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);

    await stylist.addTimeOff({ startAt: TEN, endAt: ELEVEN });
    await market.runJobs();
    expect((await waiter.listWaits()).items).toMatchObject([{ opened: false }]);
    await holder.cancelBooking({ id: second.id });
    expect(await news(waiter, 'slot_freed')).toHaveLength(2);
  });

  test('waits afresh once a resumed visit takes its time back', async () => {
    const [stylist, holder, waiter] = await Promise.all([
      market.provider({
        hours: [{ weekday: 4, start: '10:00', end: '16:00' }],
        service: { durationMin: 360 },
      }),
      market.client(),
      market.client(),
    ]);
    const trim = await stylist.addService({ ...stylist.service, name: 'Trim', durationMin: 60 });
    const { id } = await market.confirmedBooking(holder, stylist, { startAt: TEN });
    await join(waiter, stylist, { serviceId: trim.id });
    market.clock.set(`${THURSDAY}T09:20:00Z`);
    await stylist.endBookingEarly({ id });
    await stylist.markNoShow({ id });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);

    await stylist.retractNoShow({ id });
    await market.runJobs();
    expect((await waiter.listWaits()).items).toMatchObject([{ opened: false }]);
  });

  test('hears of a long request that expires as it was to start', async () => {
    const [stylist, holder, waiter] = await Promise.all([
      market.provider({ hours: [{ weekday: 4, start: '10:00', end: '16:00' }] }),
      market.client(),
      market.client(),
    ]);
    const long = { name: 'Knotless', skill: 'braids', durationMin: 360, priceCents: 9000 } as const;
    const { id: serviceId } = await stylist.addService(long);
    market.clock.set(`${THURSDAY}T00:00:00Z`);
    await market.booking(holder, stylist, { serviceId, startAt: TEN });
    await join(waiter, stylist);
    market.clock.set(TEN);
    await market.runJobs();
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
  });

  test('waits for a time long enough for the options chosen', async () => {
    const addOns = [{ name: 'Wash', priceCents: 2000, durationMin: 30 }];
    const { stylist, holder, waiter, first, second } = await fullDay({ service: { addOns } });
    await join(waiter, stylist, { addOnIds: stylist.service.addOns.map(({ id }) => id) });
    await holder.cancelBooking({ id: first.id });
    expect(await news(waiter, 'slot_freed')).toEqual([]);
    await holder.cancelBooking({ id: second.id });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
  });

  test('goes on without an add-on that has left the menu', async () => {
    const addOns = [{ name: 'Wash', priceCents: 2000, durationMin: 30 }];
    const { stylist, holder, waiter, first } = await fullDay({ service: { addOns } });
    await join(waiter, stylist, { addOnIds: stylist.service.addOns.map(({ id }) => id) });
    await stylist.saveService({ ...stylist.service, addOns: [] });
    await holder.cancelBooking({ id: first.id });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
  });

  test('waits for a time long enough for a second person', async () => {
    const { stylist, holder, waiter, first, second } = await fullDay();
    const wait = await join(waiter, stylist, { extraIds: [stylist.service.id] });
    await holder.cancelBooking({ id: first.id });
    expect(await news(waiter, 'slot_freed')).toEqual([]);
    await holder.cancelBooking({ id: second.id });
    await market.runJobs();
    await waiter.leaveWaitlist(wait);
    expect(await news(waiter, 'slot_freed')).toMatchObject([
      { body: 'Box braids + 1 other service · Thursday 4 March' },
    ]);
  });

  test('goes on without an extra that has left the menu', async () => {
    const { stylist, holder, waiter, first } = await fullDay();
    const extra = await stylist.addService({ ...stylist.service, name: 'Twists' });
    await join(waiter, stylist, { extraIds: [extra.id] });
    await stylist.archiveService(extra);
    await holder.cancelBooking({ id: first.id });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
  });

  test('tells of a time that was freed while the service was archived, once it is back', async () => {
    const { stylist, holder, waiter, first } = await fullDay();
    await join(waiter, stylist);
    await stylist.archiveService(stylist.service);
    await holder.cancelBooking({ id: first.id });
    expect(await news(waiter, 'slot_freed')).toEqual([]);
    await stylist.restoreService(stylist.service);
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
  });

  test('ends for whoever books the day, and goes on for the others', async () => {
    const { stylist, holder, waiter, first, second } = await fullDay();
    const quicker = await market.client();
    await Promise.all([join(waiter, stylist), join(quicker, stylist)]);
    await holder.cancelBooking({ id: first.id });
    await news(waiter, 'slot_freed');

    await market.booking(quicker, stylist, { startAt: TEN });
    expect((await quicker.listWaits()).items).toEqual([]);
    expect((await waiter.listWaits()).items).toMatchObject([{ opened: false }]);
    await market.runJobs();
    await holder.cancelBooking({ id: second.id });
    expect(await news(waiter, 'slot_freed')).toHaveLength(2);
    expect(await news(quicker, 'slot_freed')).toHaveLength(1);
  });

  test('ends when she moves a visit to that day', async () => {
    const { stylist, holder, waiter, first } = await fullDay();
    const { id } = await market.confirmedBooking(waiter, stylist, {
      startAt: '2027-03-11T09:00:00Z',
    });
    await join(waiter, stylist);
    await holder.cancelBooking({ id: first.id });
    await news(waiter, 'slot_freed');
    await waiter.moveBooking({ id, startAt: TEN });
    expect((await waiter.listWaits()).items).toHaveLength(1);
    await stylist.acceptMove({ id, startAt: TEN });
    expect((await waiter.listWaits()).items).toEqual([]);
  });

  test('does not come back when she moves the visit that ended it', async () => {
    const { stylist, holder, waiter, first } = await fullDay();
    await join(waiter, stylist);
    await holder.cancelBooking({ id: first.id });
    const { id } = await market.confirmedBooking(waiter, stylist, { startAt: TEN });
    await market.runJobs();
    const startAt = '2027-03-11T09:00:00Z';
    await waiter.moveBooking({ id, startAt });
    await stylist.acceptMove({ id, startAt });
    expect((await waiter.listWaits()).items).toEqual([]);
  });

  test('goes on when a visit that she already had moves within the day', async () => {
    const { stylist, holder, first } = await fullDay();
    await join(holder, stylist);
    const move = { id: first.id, startAt: `${THURSDAY}T15:00:00Z` };
    await stylist.moveBooking(move);
    await holder.acceptMove(move);
    expect(await news(holder, 'slot_freed')).toHaveLength(1);
  });

  type Day = Awaited<ReturnType<typeof fullDay>>;
  test.each<[string, (day: Day) => Promise<unknown>]>([
    ['she cancels', ({ holder, first }) => holder.cancelBooking({ id: first.id })],
    ['the stylist cancels', ({ stylist, first }) => stylist.cancelBooking({ id: first.id })],
    [
      'she moves away',
      async ({ stylist, holder, first }) => {
        const move = { id: first.id, startAt: '2027-03-11T09:00:00Z' };
        await holder.moveBooking(move);
        await stylist.acceptMove(move);
      },
    ],
  ])('ends without news when %s her own visit of that day', async (_, free) => {
    const day = await fullDay();
    await join(day.holder, day.stylist);
    market.clock.advance(MINUTE);
    await free(day);
    expect(await news(day.holder, 'slot_freed')).toEqual([]);
    expect((await day.holder.listWaits()).items).toEqual([]);
  });

  test('hears of longer hours, and of a request that expires', async () => {
    const { stylist, holder, waiter } = await fullDay();
    await join(waiter, stylist);
    await stylist.saveHours({ hours: [{ weekday: 4, start: '10:00', end: '13:00' }] });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);

    await market.booking(holder, stylist, { startAt: `${THURSDAY}T11:00:00.000Z` });
    await market.runJobs();
    market.clock.advance(DAY);
    expect(await news(waiter, 'slot_freed')).toHaveLength(2);
  });

  test('says nothing to someone who left or is blocked', async () => {
    const { stylist, holder, waiter, first } = await fullDay();
    const blocker = await market.client();
    const [{ id }] = await Promise.all([join(waiter, stylist), join(blocker, stylist)]);
    await expect(blocker.leaveWaitlist({ id })).rejects.toMatchObject({ code: 'not_found' });
    await waiter.leaveWaitlist({ id });
    await blocker.blockUser({ id: stylist.id });
    await expect(join(blocker, stylist)).rejects.toMatchObject({ code: 'blocked' });

    await holder.cancelBooking({ id: first.id });
    for (const client of [waiter, blocker]) {
      expect(await news(client, 'slot_freed')).toEqual([]);
      expect((await client.listWaits()).items).toEqual([]);
    }
    await blocker.unblockUser({ id: stylist.id });
    expect(await news(blocker, 'slot_freed')).toHaveLength(1);
  });

  test('tells of the time that a suspension freed, once the stylist is back', async () => {
    const [{ stylist, waiter }, curator] = await Promise.all([fullDay(), market.curator()]);
    await join(waiter, stylist);
    await curator.suspendAccount({ id: stylist.id, note: 'Stolen photos.' });
    expect(await news(waiter, 'slot_freed')).toEqual([]);
    await curator.reinstateAccount({ id: stylist.id, note: 'They were hers.' });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
  });

  test('offers a home visit only while they are switched on', async () => {
    const [{ stylist, holder, waiter, first }, curator] = await Promise.all([
      fullDay(),
      market.curator(),
    ]);
    await stylist.saveProvider({ ...(await stylist.getOwnProvider()), mode: 'both' });
    await join(waiter, stylist, { place: 'client' });
    await curator.switchFlag({ name: 'mobileMode', enabled: false });
    try {
      await expect(join(waiter, stylist, { place: 'client' })).rejects.toMatchObject({
        code: 'place_not_offered',
      });
      await holder.cancelBooking({ id: first.id });
      expect(await news(waiter, 'slot_freed')).toEqual([]);
      expect((await waiter.listWaits()).items).toEqual([]);
    } finally {
      await curator.switchFlag({ name: 'mobileMode', enabled: true });
    }
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
  });

  test('says nothing new while the day still has room, whatever else changes', async () => {
    const { stylist, holder, waiter, first, second } = await fullDay();
    await join(waiter, stylist);
    for (const { id } of [first, second]) await holder.cancelBooking({ id });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
    await market.booking(holder, stylist, { startAt: TEN });
    await stylist.addTimeOff({ from: '2027-04-20', to: '2027-04-21' });
    await stylist.saveHours({ hours: [{ weekday: 4, start: '10:00', end: '13:00' }] });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
    expect((await waiter.listWaits()).items).toMatchObject([{ opened: true }]);
  });

  test('tells of a time that fits once an extra is archived', async () => {
    const { stylist, holder, waiter, first } = await fullDay();
    const extra = await stylist.addService({ ...stylist.service, name: 'Twists' });
    await join(waiter, stylist, { extraIds: [extra.id] });
    await holder.cancelBooking({ id: first.id });
    expect(await news(waiter, 'slot_freed')).toEqual([]);
    await stylist.archiveService({ id: extra.id });
    expect(await news(waiter, 'slot_freed')).toMatchObject([
      { body: 'Box braids · Thursday 4 March' },
    ]);
  });

  test('tells a reinstated client of a time that was freed meanwhile', async () => {
    const [{ stylist, holder, waiter, first }, curator] = await Promise.all([
      fullDay(),
      market.curator(),
    ]);
    await join(waiter, stylist);
    await curator.suspendAccount({ id: waiter.id, note: 'Spam.' });
    await holder.cancelBooking({ id: first.id });
    await market.runJobs();
    await curator.reinstateAccount({ id: waiter.id, note: 'A mistake.' });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
  });

  test('tells of the time that a journey no longer takes', async () => {
    const [stylist, waiter] = await Promise.all([
      market.provider({ hours: [{ weekday: 4, start: '10:00', end: '12:00' }] }),
      market.client(),
    ]);
    await stylist.saveRules({ ...(await stylist.getOwnProvider()).rules, travelMin: 30 });
    const { id } = await stylist.enterBooking({
      id: randomUUID(),
      bookEntryId: (await stylist.addClient({ name: 'Nadia' })).id,
      serviceId: stylist.service.id,
      place: 'client',
      startAt: ELEVEN,
      durationMin: 30,
    });
    await join(waiter, stylist);
    await stylist.amendBooking({ id, place: 'salon', durationMin: 60 });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
  });

  test('follows a change of where the stylist works', async () => {
    const { stylist, holder, waiter, first } = await fullDay();
    await join(waiter, stylist);
    const profile = await stylist.getOwnProvider();
    await stylist.saveProvider({ ...profile, mode: 'mobile' });
    await holder.cancelBooking({ id: first.id });
    expect(await news(waiter, 'slot_freed')).toEqual([]);
    await stylist.saveProvider({ ...profile, mode: 'both' });
    expect(await news(waiter, 'slot_freed')).toHaveLength(1);
  });

  test('is only for a full day, and is forgotten once the day is over', async () => {
    const { stylist, waiter } = await fullDay();
    const [free, closed, past, tooFar] = ['2027-03-11', '2027-03-05', '2027-02-25', '2027-06-03'];
    for (const date of [free, closed, past, tooFar]) {
      await expect(join(waiter, stylist, { date })).rejects.toMatchObject({ code: 'not_possible' });
    }
    const { id } = await join(waiter, stylist);
    market.clock.set(`${THURSDAY}T23:00:00.000Z`);
    expect((await waiter.listWaits()).items).toEqual([]);
    await market.runJobs();
    await expect(waiter.leaveWaitlist({ id })).rejects.toMatchObject({ code: 'not_found' });
  });

  test(`takes ${MAX_WAITS} days from one client`, async () => {
    const hours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      start: '10:00',
      end: '11:00',
    }));
    const [stylist, client] = await Promise.all([market.provider({ hours }), market.client()]);
    async function fillAndJoin(days: number) {
      const date = addDays(THURSDAY, days);
      await market.confirmedBooking(client, stylist, { startAt: `${date}T09:00:00.000Z` });
      return join(client, stylist, { date });
    }
    for (let days = 0; days < MAX_WAITS; days++) await fillAndJoin(days);
    await expect(fillAndJoin(MAX_WAITS)).rejects.toMatchObject({ code: 'limit_reached' });
    await expect(join(client, stylist)).resolves.toHaveProperty('id');
  });
});

describe('a style that is due', () => {
  const TWO_WEEKS_ON = new Date(Date.parse(TEN) + 14 * DAY);

  async function visited(redoAfterWeeks: number | null = 2) {
    const [stylist, client] = await Promise.all([
      market.provider({ service: { redoAfterWeeks } }),
      market.client(),
    ]);
    const visit = await market.completedBooking(client, stylist, { startAt: TEN });
    await market.runJobs();
    return { stylist, client, visit };
  }

  test('brings one nudge, which leads to booking it again', async () => {
    const { stylist, client, visit } = await visited();
    market.clock.set(new Date(+TWO_WEEKS_ON - MINUTE));
    expect(await news(client, 'style_due')).toEqual([]);
    expect(await news(client, 'style_due')).toMatchObject([
      {
        body: 'Book Fatou Sow again for Box braids.',
        path: `/book/${stylist.id}?again=${visit.id}`,
      },
    ]);
    await nudgeWhenDue(market.scope, { bookingId: visit.id });
    market.clock.advance(20 * DAY);
    expect(await news(client, 'style_due')).toHaveLength(1);
  });

  test('brings none without a wear time', async () => {
    const { client } = await visited(null);
    market.clock.set(TWO_WEEKS_ON);
    expect(await news(client, 'style_due')).toEqual([]);
  });

  test.each<[string, (people: { stylist: Provider; client: Person }) => Promise<unknown>]>([
    [
      'she has booked the same kind of style elsewhere',
      async ({ client }) => market.confirmedBooking(client, await market.provider()),
    ],
    [
      'she has booked it after another service',
      async ({ stylist, client }) => {
        const wash = { name: 'Wash', skill: 'other', durationMin: 30, priceCents: 1000 } as const;
        const { id: serviceId } = await stylist.addService(wash);
        await market.confirmedBooking(client, stylist, {
          serviceId,
          extraIds: [stylist.service.id],
        });
      },
    ],
    ['she has blocked the stylist', ({ stylist, client }) => client.blockUser({ id: stylist.id })],
    [
      'the service is archived',
      ({ stylist }) => stylist.archiveService({ id: stylist.service.id }),
    ],
  ])('brings none once %s', async (_, change) => {
    const people = await visited();
    await change(people);
    market.clock.set(TWO_WEEKS_ON);
    expect(await news(people.client, 'style_due')).toEqual([]);
  });
});
