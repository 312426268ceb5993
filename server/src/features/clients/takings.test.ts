import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import type { Provider } from '../../../test/people';

const market = testMarketplace();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

async function visit(provider: Provider, startAt: string, { name = 'Awa', note = '' } = {}) {
  return provider.enterBooking({
    id: randomUUID(),
    serviceId: provider.service.id,
    bookEntryId: (await provider.addClient({ name })).id,
    place: 'salon',
    startAt,
    note,
  });
}

async function linesOf(provider: Provider, period = MARCH) {
  const file = await provider.downloadTakings(period);
  return Buffer.from(await file.arrayBuffer())
    .toString()
    .split('\r\n');
}

test('a client’s own note stays out of the spreadsheet', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  await market.completedBooking(client, provider, { note: 'Code 45B' });
  const csv = (await linesOf(provider)).join();
  expect(csv).toContain('Box braids');
  expect(csv).not.toContain('45B');
});

test('a client named =2+3 stays text, and a note with a line break stays on one row', async () => {
  const provider = await market.provider({ language: 'fr' });
  const { id, endAt } = await visit(provider, '2027-03-02T09:00:00.000Z', {
    name: '=2+3',
    note: 'Mèches "1B";\n@pporter',
  });
  market.clock.set(endAt);
  await provider.completeBooking({ id, paidCents: 4550 });

  expect(await linesOf(provider)).toEqual([
    '\ufeffDate;Heure;Client·e;Prestation;Options;Lieu;Prix réservé (EUR);Encaissé (EUR);Note',
    `2027-03-02;10:00;'=2+3;Box braids;;Sur place;50,00;45,50;"Mèches ""1B""; @pporter"`,
    '',
  ]);
});

test('only her completed visits count, on the day of their start in her zone', async () => {
  const [provider, other] = await Promise.all([market.provider(), market.provider()]);
  await visit(other, '2027-03-02T09:00:00.000Z');
  await visit(provider, '2027-02-28T22:00:00.000Z');
  const { id } = await visit(provider, '2027-02-28T23:00:00.000Z');
  await provider.cancelBooking(await visit(provider, '2027-03-03T09:00:00.000Z'));
  await visit(provider, '2027-03-30T09:00:00.000Z');
  market.clock.set('2027-03-20T08:00:00.000Z');

  expect(await provider.getTakings(MARCH)).toEqual({
    totals: [{ currency: 'EUR', visits: 1, paidCents: 5000 }],
  });
  expect((await provider.listTakings(MARCH)).items).toMatchObject([{ id, paidCents: 5000 }]);
  expect((await linesOf(provider))[1]).toMatch(/^2027-03-01;00:00;/);
  await expect(provider.getTakings({ from: MARCH.to, to: MARCH.from })).rejects.toMatchObject({
    fields: { to: { code: 'ends_before_start' } },
  });
});

test('currencies have their own totals and columns, and English abroad has commas', async () => {
  const provider = await market.provider({ language: 'en' });
  await visit(provider, '2027-03-02T09:00:00.000Z');
  await provider.archiveService(provider.service);
  const { bio, skills, mode, travelRadiusKm } = await provider.getOwnProvider();
  await provider.saveProvider({
    bio,
    skills,
    mode,
    travelRadiusKm,
    addressText: 'Dakar',
    currency: 'XOF',
  });
  const service = await provider.addService({
    name: 'Twists',
    skill: 'twists',
    durationMin: 60,
    priceCents: 15_000,
  });
  await visit({ ...provider, service }, '2027-03-03T09:00:00.000Z');
  market.clock.set('2027-03-20T08:00:00.000Z');

  expect((await provider.getTakings(MARCH)).totals).toEqual([
    { currency: 'EUR', visits: 1, paidCents: 5000 },
    { currency: 'XOF', visits: 1, paidCents: 15_000 },
  ]);
  const [header, euros, francs] = await linesOf(provider);
  expect(header).toContain('Paid (EUR),Booked price (XOF),Paid (XOF)');
  expect(euros).toMatch(/,50\.00,50\.00,,,$/);
  expect(francs).toMatch(/,,,15000,15000,$/);
});
