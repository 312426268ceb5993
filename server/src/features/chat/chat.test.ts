import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';

const market = testMarketplace();

async function conversation() {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id: threadId } = await client.openThread({ userId: provider.id });
  return { client, provider, threadId };
}

test('a message sent twice arrives once, and both sides see one order', async () => {
  const { client, provider, threadId } = await conversation();
  const hello = { threadId, id: randomUUID(), text: 'Hello' };
  await Promise.all([client.sendMessage(hello), client.sendMessage(hello)]);
  expect(await provider.countUnreadThreads()).toEqual({ count: 1 });
  const { seq } = await provider.sendMessage({ threadId, id: randomUUID(), text: 'Hi' });

  for (const reader of [client, provider]) {
    expect((await reader.listMessages({ threadId })).items.map(({ text }) => text)).toEqual([
      'Hi',
      'Hello',
    ]);
  }
  await provider.readThread({ id: threadId, seq });
  expect(await provider.countUnreadThreads()).toEqual({ count: 0 });
});

test('a provider cannot start with a stranger, and nobody else reaches a thread', async () => {
  const [{ provider, threadId }, stranger] = await Promise.all([conversation(), market.client()]);
  await expect(provider.openThread({ userId: stranger.id })).rejects.toMatchObject({ status: 404 });
  await expect(stranger.listMessages({ threadId })).rejects.toMatchObject({ status: 404 });
  await expect(
    stranger.sendMessage({ threadId, id: randomUUID(), text: 'Hi' }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a block stops messages both ways', async () => {
  const { client, provider, threadId } = await conversation();
  await client.sendMessage({ threadId, id: randomUUID(), text: 'Hello' });
  await client.blockUser(provider);
  for (const sender of [client, provider]) {
    await expect(
      sender.sendMessage({ threadId, id: randomUUID(), text: 'Hi' }),
    ).rejects.toMatchObject({ code: 'chat_closed' });
  }
});
