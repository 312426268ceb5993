import { NOTIFICATION_KINDS } from '@tresse/contract/notifications/kinds';
import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import { notify } from './notify';

const market = testMarketplace();

test('every kind is worded, in whichever language its reader has now', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id: bookingId } = await market.booking(client, provider);
  const { id: threadId } = await client.openThread({ userId: provider.id });
  const subject = { userId: client.id, bookingId, threadId, providerId: provider.id };
  await notify(
    market.scope,
    NOTIFICATION_KINDS.map((kind) => ({ ...subject, kind })),
  );

  const english = (await client.listNotifications({ limit: 100 })).items;
  await client.updateMe({ language: 'fr' });
  const french = (await client.listNotifications({ limit: 100 })).items;
  expect(french).toHaveLength(NOTIFICATION_KINDS.length);
  for (const [index, { title, body, path }] of french.entries()) {
    expect(title + body + path).not.toMatch(/[{}]|null|undefined/);
    expect(title + body).not.toBe(`${english[index]?.title}${english[index]?.body}`);
  }
});

test('news from a stylist who has since left still reads as a sentence', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  await provider.acceptBooking(await market.booking(client, provider));
  await provider.deleteMe({ confirm: 'DELETE' });
  await client.updateMe({ language: 'fr' });
  expect((await client.listNotifications()).items.map(({ title }) => title)).toEqual([
    expect.stringMatching(/^Un rendez-vous est annulé/),
    'Un compte supprimé a confirmé votre rendez-vous',
  ]);
});

test('reading marks only one’s own, and only what was seen', async () => {
  const [client, other] = await Promise.all([market.client(), market.client()]);
  const tell = ({ id }: { id: string }) =>
    notify(market.scope, { userId: id, kind: 'account_reinstated' });
  await tell(other);
  await tell(client);
  const [seen] = (await client.listNotifications()).items;
  await tell(client);

  await client.readNotifications({ to: seen?.id ?? 0 });
  expect((await client.listNotifications()).items).toMatchObject([{ read: false }, { read: true }]);
  expect(await other.countUnreadNotifications()).toEqual({ count: 1 });
});
