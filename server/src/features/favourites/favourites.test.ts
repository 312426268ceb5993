import { randomUUID } from 'node:crypto';

import { MINUTE } from '@tresse/contract/durations';
import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';

const market = testMarketplace();

test('a client pages through her favourites, last added first and each once', async () => {
  const [client, first, second] = await Promise.all([
    market.client(),
    market.provider(),
    market.provider(),
  ]);
  for (const { id } of [first, second, first]) {
    await client.addFavourite({ id });
    market.clock.advance(MINUTE);
  }
  const page = await client.listFavourites({ limit: 1 });
  const rest = await client.listFavourites({ cursor: page.nextCursor ?? undefined });
  expect([...page.items, ...rest.items].map(({ id }) => id)).toEqual([second.id, first.id]);

  await client.removeFavourite({ id: second.id });
  expect(await client.listFavouriteIds()).toEqual({ ids: [first.id] });
});

test('favourites are each client’s own', async () => {
  const [client, other, stylist] = await Promise.all([
    market.client(),
    market.client(),
    market.provider(),
  ]);
  await client.addFavourite({ id: stylist.id });
  await other.removeFavourite({ id: stylist.id });
  expect((await other.listFavourites({})).items).toEqual([]);
  expect(await client.listFavouriteIds()).toEqual({ ids: [stylist.id] });
});

test('only a listed stylist can be a favourite', async () => {
  const [client, applicant] = await Promise.all([
    market.client(),
    market.provider({ approved: false }),
  ]);
  for (const id of [applicant.id, client.id, randomUUID()]) {
    await expect(client.addFavourite({ id })).rejects.toMatchObject({ code: 'not_found' });
  }
});
