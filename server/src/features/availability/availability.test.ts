import { randomUUID } from 'node:crypto';

import type { Sent } from '@tresse/contract/endpoint';
import type { Endpoints } from '@tresse/contract/endpoints';
import { DAY } from '@tresse/contract/durations';
import { localDateOf, wallTimeOf } from '@tresse/contract/time/zones';
import { describe, expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import type { Provider } from '../../../test/people';

const market = testMarketplace();

const MONDAY = '2027-03-08';
const mondays = [{ weekday: 1, start: '09:00', end: '17:00' }];
const onMonday = (time: string) => new Date(`${MONDAY}T${time}+01:00`).toISOString();

type Search = Partial<Sent<Endpoints['getSlots']>>;

const slotsOf = ({ id, service }: Provider, search: Search = {}) =>
  market.visitor.getSlots({ id, serviceId: service.id, ...search });

/** Her starts on Monday, on a clock in Paris. */
async function timesOf(provider: Provider, search: Search = {}) {
  const { days } = await slotsOf(provider, { from: MONDAY, to: MONDAY, ...search });
  return days.flatMap(({ starts }) => starts.map((start) => wallTimeOf(start, 'Europe/Paris')));
}

const braider = () => market.provider({ hours: mondays, service: { durationMin: 180 } });

describe('slots', () => {
  test('cover the 60 days from her today, however many are asked for', async () => {
    const fatou = await market.provider();
    const slots = await slotsOf(fatou, { from: '1970-01-01', to: '2199-12-31' });

    expect(slots).toEqual(await slotsOf(fatou));
    expect(slots.days).toHaveLength(60);
    expect(slots.days[0]?.starts[0]).toBe('2027-03-01T10:00:00.000Z');
    expect(slots.days[59]?.starts.at(-1)).toBe('2027-04-29T15:00:00.000Z');
    expect((await slotsOf(fatou, { from: '2027-04-30' })).days).toEqual([]);
  });

  test('a Martinique evening is one day of hers and two in Paris', async () => {
    market.clock.set('2027-02-01T08:00:00Z');
    const fatou = await market.provider({
      profile: { addressText: 'Fort-de-France' },
      hours: [{ weekday: 1, start: '18:00', end: '22:00' }],
    });

    const { timezone, days } = await slotsOf(fatou, { from: '2027-02-08', to: '2027-02-08' });

    expect(timezone).toBe('America/Martinique');
    expect(days[0]?.starts.map((start) => localDateOf(start, 'Europe/Paris'))).toEqual([
      ...Array<string>(4).fill('2027-02-08'),
      ...Array<string>(9).fill('2027-02-09'),
    ]);
  });

  test('follow the variant, the add-ons and the place', async () => {
    const fatou = await market.provider({
      hours: mondays,
      service: {
        variants: [
          { row: 'Small', column: null, priceCents: 9000, durationMin: 360 },
          { row: 'Jumbo', column: null, priceCents: 5000, durationMin: 180 },
        ],
        addOns: [{ name: 'Wash', priceCents: 2000, durationMin: 30 }],
      },
    });
    await fatou.saveRules({ travelMin: 45 });
    const variantId = fatou.service.variants[0]?.id;
    const addOnIds = fatou.service.addOns.map(({ id }) => id);

    expect((await timesOf(fatou)).at(-1)).toBe('14:00');
    expect((await timesOf(fatou, { variantId })).at(-1)).toBe('11:00');
    expect((await timesOf(fatou, { variantId, addOnIds })).at(-1)).toBe('10:30');
    expect(await timesOf(fatou, { variantId, addOnIds, place: 'client' })).toEqual(['09:45']);
  });

  test('obey her fixed starts, daily cap and notice', async () => {
    const fatou = await braider();
    await fatou.saveRules({ fixedStarts: ['09:00', '14:00', '16:00'], dailyCap: 1 });
    expect(await timesOf(fatou)).toEqual(['09:00', '14:00']);

    await fatou.saveRules({ noticeHours: 7 * 24 + 1 });
    expect(await timesOf(fatou)).toEqual(['14:00']);

    await fatou.saveRules({ noticeHours: 2 });
    await market.booking(await market.client(), fatou, { startAt: onMonday('09:00') });
    expect((await slotsOf(fatou, { from: MONDAY, to: '2027-03-09' })).days).toEqual([
      { date: MONDAY, starts: [], full: true },
      { date: '2027-03-09', starts: [], full: false },
    ]);
  });

  test('a request holds its span and her pause until its deadline, job or no job', async () => {
    const fatou = await braider();
    await fatou.saveRules({ pauseMin: 30 });
    await market.booking(await market.client(), fatou, { startAt: onMonday('10:00') });

    market.clock.advance(DAY - 1);
    expect(await timesOf(fatou)).toEqual(['13:30', '13:45', '14:00']);

    market.clock.advance(1);
    expect(await timesOf(fatou)).toHaveLength(21);
  });

  test('are refused for what is not on offer', async () => {
    const fatou = await market.provider({ profile: { mode: 'salon' } });
    const applicant = await market.provider({ approved: false });
    const refused = (code: string) => ({ code });

    await expect(slotsOf(applicant)).rejects.toMatchObject(refused('not_found'));
    await expect(slotsOf(fatou, { serviceId: applicant.service.id })).rejects.toMatchObject(
      refused('not_found'),
    );
    await expect(slotsOf(fatou, { place: 'client' })).rejects.toMatchObject(
      refused('place_not_offered'),
    );
    await expect(slotsOf(fatou, { variantId: fatou.id })).rejects.toMatchObject(
      refused('service_unavailable'),
    );
    await fatou.archiveService(fatou.service);
    await expect(slotsOf(fatou)).rejects.toMatchObject(refused('service_unavailable'));
  });
});

describe('hours', () => {
  test('are joined where they touch, and tell the longest visit that fits', async () => {
    const fatou = await market.provider();
    const saved = await fatou.saveHours({
      hours: [
        { weekday: 1, start: '12:00', end: '14:00' },
        { weekday: 1, start: '09:00', end: '12:00' },
        { weekday: 1, start: '10:00', end: '11:00' },
        { weekday: 1, start: '15:00', end: '18:00' },
      ],
    });
    expect(saved).toMatchObject({
      longestVisitMin: 300,
      hours: [
        { weekday: 1, start: '09:00', end: '14:00' },
        { weekday: 1, start: '15:00', end: '18:00' },
      ],
    });

    await fatou.saveRules({ fixedStarts: ['10:15'] });
    expect((await fatou.getHours()).longestVisitMin).toBe(225);
    await fatou.saveRules({ fixedStarts: ['09:00'], travelMin: 30 });
    expect(await fatou.getHours()).toMatchObject({ longestVisitMin: 300, longestHomeVisitMin: 0 });
    expect((await fatou.saveHours({ hours: [] })).longestVisitMin).toBe(0);
  });

  test.each([
    ['17:00', '09:00', 'ends_before_start'],
    ['09:00', '17:10', 'not_quarter_hour'],
  ])('from %s to %s are refused as %s', async (start, end, code) => {
    const fatou = await market.provider();
    await expect(fatou.saveHours({ hours: [{ weekday: 1, start, end }] })).rejects.toMatchObject({
      fields: { 'hours.0.end': { code } },
    });
  });

  test('list the bookings that a change leaves outside, and cancel none', async () => {
    const [fatou, awa] = [await braider(), await market.client()];
    await market.confirmedBooking(awa, fatou, { startAt: onMonday('09:00') });
    const { id } = await market.confirmedBooking(awa, fatou, { startAt: onMonday('14:00') });

    const saved = await fatou.saveHours({ hours: [{ weekday: 1, start: '09:00', end: '16:00' }] });

    expect(saved.clashes).toMatchObject([{ id, clientName: 'Awa Diallo' }]);
    expect(await awa.getBooking({ id })).toMatchObject({ status: 'confirmed' });
  });

  test('extra hours lengthen one date, until she withdraws them', async () => {
    const [fatou, other] = [await braider(), await market.provider()];
    const evening = { date: MONDAY, start: '17:00', end: '19:00' };
    const extra = await fatou.addExtraHours(evening);
    await fatou.addExtraHours(evening);

    expect((await fatou.getHours()).extraHours).toEqual([extra]);
    expect((await timesOf(fatou)).at(-1)).toBe('16:00');
    expect((await timesOf(fatou, { from: '2027-03-15', to: '2027-03-15' })).at(-1)).toBe('14:00');
    await expect(other.removeExtraHours(extra)).rejects.toMatchObject({ status: 404 });
    await expect(fatou.addExtraHours({ ...evening, date: '2027-02-28' })).rejects.toMatchObject({
      fields: { date: { code: 'invalid' } },
    });

    const { id } = await market.booking(await market.client(), fatou, {
      startAt: onMonday('16:00'),
    });
    expect((await fatou.removeExtraHours(extra)).clashes).toMatchObject([{ id }]);
    expect((await fatou.getHours()).extraHours).toEqual([]);
  });
});

describe('time off', () => {
  test('hides the starts that overlap it, until she removes it', async () => {
    const [fatou, other] = [await braider(), await market.provider()];
    const { id } = await fatou.addTimeOff({ startAt: onMonday('12:00'), endAt: onMonday('13:00') });

    await expect(other.removeTimeOff({ id })).rejects.toMatchObject({ status: 404 });
    expect(await timesOf(fatou)).toEqual(['09:00', '13:00', '13:15', '13:30', '13:45', '14:00']);

    await fatou.removeTimeOff({ id });
    expect(await timesOf(fatou)).toHaveLength(21);
  });

  test('can be changed by its owner, which frees the old time and lists the new clashes', async () => {
    const [fatou, other, awa] = [await braider(), await market.provider(), await market.client()];
    const visit = await market.confirmedBooking(awa, fatou, { startAt: onMonday('09:00') });
    const { id } = await fatou.addTimeOff({ startAt: onMonday('13:00'), endAt: onMonday('17:00') });
    const morning = { id, startAt: onMonday('11:00'), endAt: onMonday('13:30'), note: 'Dentist' };

    await expect(other.changeTimeOff(morning)).rejects.toMatchObject({ status: 404 });
    await expect(fatou.changeTimeOff({ ...morning, endAt: morning.startAt })).rejects.toMatchObject(
      {
        fields: { endAt: { code: 'ends_before_start' } },
      },
    );
    expect(await timesOf(fatou)).toEqual([]);

    const changed = await fatou.changeTimeOff(morning);
    expect(changed).toMatchObject({ id, note: 'Dentist', clashes: [{ id: visit.id }] });
    expect((await fatou.listTimeOff()).items).toEqual([changed]);
    expect(await timesOf(fatou)).toEqual(['13:30', '13:45', '14:00']);
  });

  test('for the day of the spring change lasts 23 hours and spares the next', async () => {
    const hours = [0, 1].map((weekday) => ({ weekday, start: '00:00', end: '24:00' }));
    const fatou = await market.provider({ hours });

    expect(await fatou.addTimeOff({ from: '2027-03-28', to: '2027-03-28' })).toMatchObject({
      startAt: '2027-03-27T23:00:00.000Z',
      endAt: '2027-03-28T22:00:00.000Z',
    });
    const { days } = await slotsOf(fatou, { from: '2027-03-28', to: '2027-03-29' });
    expect(days.map(({ starts }) => starts[0])).toEqual([undefined, '2027-03-28T22:00:00.000Z']);
  });

  test('clashes with a home visit’s journeys, but not with the break after it', async () => {
    const fatou = await market.provider({ hours: mondays, profile: { mode: 'both' } });
    await fatou.saveRules({ travelMin: 30, pauseMin: 15 });
    const { id } = await fatou.enterBooking({
      id: randomUUID(),
      bookEntryId: (await fatou.addClient({ name: 'Awa' })).id,
      serviceId: fatou.service.id,
      startAt: onMonday('12:00'),
      durationMin: 60,
      place: 'client',
    });
    const clashesOf = async (from: string, to: string) =>
      (await fatou.addTimeOff({ startAt: onMonday(from), endAt: onMonday(to) })).clashes;

    expect(await clashesOf('09:00', '12:00')).toMatchObject([{ id }]);
    expect(await clashesOf('13:15', '14:00')).toMatchObject([{ id }]);
    expect(await clashesOf('13:30', '14:00')).toEqual([]);
  });

  test('lists the bookings inside it for as long as they stand', async () => {
    const [fatou, awa] = [await braider(), await market.client()];
    await market.confirmedBooking(awa, fatou, { startAt: onMonday('09:00') });
    const { id } = await market.booking(awa, fatou, { startAt: onMonday('13:00') });

    const added = await fatou.addTimeOff({ startAt: onMonday('12:00'), endAt: onMonday('18:00') });
    expect(added.clashes).toMatchObject([{ id, status: 'requested' }]);
    expect((await fatou.listTimeOff()).items).toEqual([added]);

    market.clock.advance(DAY);
    expect((await fatou.listTimeOff()).items).toEqual([{ ...added, clashes: [] }]);
  });

  test.each([
    [{}, 'startAt', 'required'],
    [{ startAt: onMonday('12:00') }, 'endAt', 'required'],
    [{ startAt: onMonday('12:00'), endAt: onMonday('12:00') }, 'endAt', 'ends_before_start'],
    [{ from: MONDAY, to: '2027-03-07' }, 'to', 'ends_before_start'],
    [{ from: MONDAY, startAt: onMonday('12:00'), endAt: onMonday('13:00') }, 'from', 'invalid'],
  ])('%j is refused at %s as %s', async (draft, field, code) => {
    const fatou = await market.provider();
    await expect(fatou.addTimeOff(draft)).rejects.toMatchObject({ fields: { [field]: { code } } });
  });
});

test('time off sent again under its id is replaced, and only by its own stylist', async () => {
  const [fatou, other] = await Promise.all([market.provider(), market.provider()]);
  const timeOff = { chosenId: randomUUID(), from: '2027-03-10' };
  await fatou.addTimeOff(timeOff);
  await fatou.addTimeOff({ ...timeOff, note: 'Wedding' });
  await expect(other.addTimeOff(timeOff)).rejects.toMatchObject({ status: 404 });
  expect((await fatou.listTimeOff()).items).toMatchObject([
    { id: timeOff.chosenId, note: 'Wedding' },
  ]);
});
