import { randomUUID } from 'node:crypto';

import { MAX_SERVICES } from '@tresse/contract/services/schemas';
import { draftFromTemplate, TEMPLATE_KEYS } from '@tresse/contract/services/templates';
import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';

const market = testMarketplace();

const cornrows = { name: 'Cornrows', skill: 'braids', durationMin: 60, priceCents: 3500 } as const;
const cell = (row: string, column: string | null, priceCents = 5000, durationMin = 120) => ({
  row,
  column,
  priceCents,
  durationMin,
});

test('a grid gives the service its lowest price and time, and its cells keep their ids', async () => {
  const fatou = await market.provider();
  const added = await fatou.addService({
    ...cornrows,
    variants: [cell('Small', 'Bob', 7000, 180), cell('Jumbo', 'Hip', 6000, 240)],
  });
  expect(added).toMatchObject({ priceCents: 6000, durationMin: 180 });

  const saved = await fatou.saveService({
    ...added,
    variants: [...added.variants, cell('Jumbo', 'Bob', 4000, 150)],
  });
  expect(saved).toMatchObject({ priceCents: 4000, durationMin: 150 });
  expect(saved.variants.slice(0, 2)).toEqual(added.variants);
});

test.each([
  [{ durationMin: 50 }, 'durationMin', 'not_quarter_hour'],
  [{ name: ' ab ' }, 'name', 'too_short'],
  [{ priceCents: 100_001 }, 'priceCents', 'too_large'],
  [{ variants: [cell('Small', null, 100_001)] }, 'variants.0.priceCents', 'too_large'],
  [{ variants: [cell('Small', 'Bob'), cell('small', 'bob')] }, 'variants.1', 'duplicate'],
  [{ variants: [cell('Small', 'Bob'), cell('Jumbo', null)] }, 'variants', 'invalid'],
])('%j is refused at %s as %s', async (change, path, code) => {
  const fatou = await market.provider();
  await expect(fatou.addService({ ...cornrows, ...change })).rejects.toMatchObject({
    status: 400,
    fields: { [path]: { code } },
  });
});

test('the CFA franc has its own cap', async () => {
  const fatou = await market.provider({ profile: { addressText: 'Abidjan' } });

  await fatou.addService({ ...cornrows, priceCents: 1_000_000 });
  await expect(fatou.addService({ ...cornrows, priceCents: 1_000_001 })).rejects.toMatchObject({
    fields: { priceCents: { code: 'too_large', limit: 1_000_000 } },
  });
});

test.each(['fr', 'en'] as const)(
  'every template in %s goes on a menu in one call',
  async (language) => {
    const fatou = await market.provider();
    const services = TEMPLATE_KEYS.map((key) => draftFromTemplate(key, language));

    await fatou.addServices({ services });

    expect((await fatou.listServices()).items).toMatchObject([fatou.service, ...services]);
  },
);

test('a template’s grid follows her own starting price', () => {
  const { variants } = draftFromTemplate('knotless', 'fr', { priceCents: 10_000, currency: 'XOF' });

  expect(variants.slice(0, 4).map(({ priceCents }) => priceCents)).toEqual([
    10_000, 12_500, 15_000, 17_500,
  ]);
});

test('a batch is added whole or not at all', async () => {
  const fatou = await market.provider();

  await expect(
    fatou.addServices({ services: [cornrows, { ...cornrows, priceCents: 200_000 }] }),
  ).rejects.toMatchObject({ fields: { 'services.1.priceCents': { code: 'too_large' } } });
  expect((await fatou.listServices()).items).toHaveLength(1);
});

test('a menu has a limit, even for batches sent at once', async () => {
  const fatou = await market.provider();
  const services = Array.from({ length: 25 }, () => cornrows);

  const results = await Promise.allSettled(
    Array.from({ length: MAX_SERVICES / 25 }, () => fatou.addServices({ services })),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'limit_reached' } },
  ]);
});

test('clients see the menu in her order, without what she archived', async () => {
  const fatou = await market.provider();
  const second = await fatou.addService(cornrows);
  const seen = async () =>
    (await market.visitor.getProvider({ id: fatou.id })).services.map(({ name }) => name);

  await fatou.orderServices({ ids: [second.id] });
  expect(await seen()).toEqual(['Cornrows', 'Box braids']);

  await fatou.archiveService(second);
  expect(await seen()).toEqual(['Box braids']);
  expect((await fatou.listServices()).items).toMatchObject([{ active: false }, { active: true }]);

  await fatou.restoreService(second);
  expect(await seen()).toEqual(['Cornrows', 'Box braids']);
});

test('someone else’s service is not found, and stays as it was', async () => {
  const [fatou, other] = [await market.provider(), await market.provider()];
  const { id } = fatou.service;

  for (const attempt of [
    () => other.saveService({ ...cornrows, id }),
    () => other.archiveService({ id }),
    () => other.restoreService({ id }),
    () => other.orderServices({ ids: [id] }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ status: 404 });
  }
  expect((await fatou.listServices()).items).toEqual([fatou.service]);
});

test('a service sent again under its id is replaced, and only by its own stylist', async () => {
  const [fatou, other] = await Promise.all([market.provider(), market.provider()]);
  const before = (await fatou.listServices()).items.length;
  const id = randomUUID();
  await fatou.addService({ ...cornrows, chosenId: id });
  await fatou.addServices({
    services: [{ ...cornrows, chosenId: id, priceCents: 4000 }, cornrows],
  });
  await expect(other.addService({ ...cornrows, chosenId: id })).rejects.toMatchObject({
    status: 404,
  });
  expect((await fatou.listServices()).items.slice(before)).toMatchObject([
    { id, priceCents: 4000 },
    { priceCents: 3500 },
  ]);
});
