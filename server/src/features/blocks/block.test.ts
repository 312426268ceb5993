import { expect, test } from 'vitest';

import { newsOf } from '../../../test/inbox';
import { testMarketplace } from '../../../test/marketplace';

const market = testMarketplace();

test('a block ends the pair’s future bookings only, and stops new ones until it is lifted', async () => {
  const [client, other, provider] = await Promise.all([
    market.client(),
    market.client(),
    market.provider(),
  ]);
  const visit = await market.confirmedBooking(client, provider);
  const request = await market.booking(client, provider, { startAt: '2027-03-05T09:00:00Z' });
  const kept = await market.booking(other, provider, { startAt: '2027-03-06T09:00:00Z' });

  await provider.blockUser(client);
  expect((await client.getBooking(visit)).status).toBe('cancelled_provider');
  expect((await client.getBooking(request)).status).toBe('declined');
  expect((await other.getBooking(kept)).status).toBe('requested');
  expect(await newsOf(client, visit)).toContain('booking_cancelled');
  expect((await provider.listBlocks({ userId: client.id })).items).toHaveLength(1);
  expect((await provider.listBlocks({ userId: provider.id })).items).toEqual([]);
  expect((await provider.listBlocks()).items).toMatchObject([
    { id: client.id, displayName: 'Awa Diallo' },
  ]);
  await expect(market.booking(client, provider)).rejects.toMatchObject({ code: 'blocked' });

  await expect(client.unblockUser(provider)).rejects.toMatchObject({ status: 404 });
  await provider.unblockUser(client);
  expect((await market.booking(client, provider)).status).toBe('requested');
});

test('a client can block any listed provider, but nobody can block a stranger', async () => {
  const [client, stranger, provider] = await Promise.all([
    market.client(),
    market.client(),
    market.provider(),
  ]);
  await client.blockUser(provider);
  await expect(market.booking(client, provider)).rejects.toMatchObject({ code: 'blocked' });
  await expect(provider.blockUser(stranger)).rejects.toMatchObject({ status: 404 });
  await expect(client.blockUser(stranger)).rejects.toMatchObject({ status: 404 });
});
