import { DAY } from '@tresse/contract/durations';
import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';

const market = testMarketplace();

const linesOf = async (response: Response) =>
  (await response.text()).replaceAll('\r\n ', '').split('\r\n');
const valuesOf = (lines: string[], name: string) =>
  lines.filter((line) => line.startsWith(`${name}:`)).map((line) => line.slice(name.length + 1));

test('the calendar shows what holds time on her own dates', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  await provider.saveRules({ pauseMin: 30 });
  const kept = await market.confirmedBooking(client, provider);
  await client.cancelBooking(
    await market.booking(client, provider, { startAt: '2027-03-04T13:00:00Z' }),
  );
  await market.booking(client, provider, { startAt: '2027-03-04T15:00:00Z' });
  await market.confirmedBooking(client, provider, { startAt: '2027-03-05T09:00:00Z' });
  const thursday = { from: '2027-03-04', to: '2027-03-04' };

  expect((await provider.getCalendar(thursday)).bookings).toHaveLength(2);
  market.clock.advance(DAY);
  expect((await provider.getCalendar(thursday)).bookings).toMatchObject([
    { id: kept.id, blockedUntil: '2027-03-04T10:30:00.000Z' },
  ]);
  await expect(provider.getCalendar({ ...thursday, to: '2027-06-01' })).rejects.toMatchObject({
    status: 400,
  });
});

test('the calendar holds her hours, and the time off and extra hours of its dates, even past', async () => {
  const hours = [{ weekday: 4, start: '09:00', end: '24:00' }];
  const [provider, other] = await Promise.all([market.provider({ hours }), market.provider()]);
  for (const stylist of [provider, other]) {
    for (const date of ['2027-03-27', '2027-03-28', '2027-03-29']) {
      await stylist.addTimeOff({ from: date, note: date });
      await stylist.addExtraHours({ date, start: '07:00', end: '08:00' });
    }
  }
  market.clock.advance(28 * DAY);

  expect(await provider.getCalendar({ from: '2027-03-28', to: '2027-03-28' })).toMatchObject({
    hours,
    extraHours: [{ date: '2027-03-28', start: '07:00', end: '08:00' }],
    timeOff: [{ startAt: '2027-03-27T23:00:00.000Z', endAt: '2027-03-28T22:00:00.000Z' }],
  });
});

test('two moves and a cancellation keep one UID with a rising sequence', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id } = await market.confirmedBooking(client, provider);
  const versions: string[][] = [];
  const download = async () =>
    versions.push(await linesOf(await client.downloadBookingEvent({ id })));

  await download();
  for (const startAt of ['2027-03-05T09:00:00Z', '2027-03-06T09:00:00Z']) {
    await client.moveBooking({ id, startAt });
    await provider.acceptMove({ id, startAt });
    await download();
  }
  await client.cancelBooking({ id });
  await download();

  const all = versions.flat();
  expect(new Set(valuesOf(all, 'UID')).size).toBe(1);
  expect(valuesOf(all, 'SEQUENCE')).toEqual(['1', '2', '3', '4']);
  expect(valuesOf(all, 'STATUS')).toEqual(['CONFIRMED', 'CONFIRMED', 'CONFIRMED', 'CANCELLED']);
  expect(valuesOf(all, 'DTSTART').at(-1)).toBe('20270306T090000Z');
  expect(all.join()).not.toContain('Rosiers');
});

test('the feed keeps names as text, holds no street, and dies when renewed or revoked', async () => {
  const [client, provider] = await Promise.all([
    market.client({ displayName: 'Awa; <b>,' }),
    market.provider({ service: { name: 'Locs\r\nEND:VEVENT' } }),
  ]);
  await market.confirmedBooking(client, provider, {
    place: 'client',
    addressText: '8 rue Myrha, 75018 Paris',
  });
  expect(await provider.getCalendarFeed()).toEqual({ url: null });

  const first = String((await provider.renewCalendarFeed()).url);
  const lines = await linesOf(await fetch(first));
  expect(valuesOf(lines, 'SUMMARY')).toEqual([expect.stringContaining('Awa\\; <b>\\,')]);
  expect(valuesOf(lines, 'END')).toEqual(['VEVENT', 'VCALENDAR']);
  expect(lines.join()).not.toContain('Myrha');

  const second = String((await provider.renewCalendarFeed()).url);
  expect([(await fetch(first)).status, (await fetch(second)).status]).toEqual([404, 200]);
  await provider.revokeCalendarFeed();
  expect((await fetch(second)).status).toBe(404);
});

test('a phone’s form is given the visit without a home’s street', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id, startAt, endAt, town, addressText } = await market.confirmedBooking(client, provider);
  const event = await client.getBookingEvent({ id });
  expect(event).toMatchObject({ title: 'Box braids · Fatou Sow', startAt, endAt, location: town });
  expect(event.notes).toContain(`/bookings/${id}`);
  expect(JSON.stringify(event)).not.toContain(addressText);
});
