import { randomUUID } from 'node:crypto';

import { MINUTE } from '@tresse/contract/durations';
import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import type { Person } from '../../../test/people';
import { jpeg } from '../../../test/pictures/pictures';
import { hideMessage } from './hide-message';

const market = testMarketplace();

async function conversation() {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id: threadId } = await client.openThread({ userId: provider.id });
  const say = (sender: Person, text: string) =>
    sender.sendMessage({ threadId, id: randomUUID(), text });
  return { client, provider, threadId, say };
}

test('a stylist reads the name in her book, and the client never does', async () => {
  const { client, provider, threadId, say } = await conversation();
  const { id, clientName } = await market.booking(client, provider);
  const { bookEntryId } = await provider.getBooking({ id });
  await provider.updateClient({ id: String(bookEntryId), name: 'Awa next door' });
  await say(client, 'Hello');

  expect(await provider.getThread({ id: threadId })).toMatchObject({
    bookEntryId,
    other: { displayName: 'Awa next door' },
  });
  expect((await client.getThread({ id: threadId })).bookEntryId).toBeNull();
  const { items } = await provider.listNotifications();
  expect(items.map(({ title }) => title)).toContain('New request from Awa next door');
  expect((await client.getBooking({ id })).clientName).toBe(clientName);
  expect(JSON.stringify(await client.listThreads())).not.toContain('next door');
});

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

test('a retry still succeeds once the thread has closed', async () => {
  const { client, provider, threadId } = await conversation();
  const hello = { threadId, id: randomUUID(), text: 'Hello' };
  const first = await client.sendMessage(hello);
  await provider.blockUser(client);
  expect(await client.sendMessage(hello)).toEqual(first);
  expect((await client.getThread({ id: threadId })).closed).toBe('unavailable');
  expect((await provider.getThread({ id: threadId })).closed).toBe('blocked_by_me');
});

test('the order is that of arrival, whatever any clock says', async () => {
  const { client, provider, threadId, say } = await conversation();
  await say(client, 'Question');
  market.clock.advance(-10 * MINUTE);
  await say(provider, 'Answer');
  for (const reader of [client, provider]) {
    expect((await reader.listMessages({ threadId })).items).toMatchObject([
      { text: 'Answer' },
      { text: 'Question' },
    ]);
  }
});

test('messages sent at once are numbered without a gap, and page without a repeat', async () => {
  const { client, provider, threadId, say } = await conversation();
  await say(client, 'Hello');
  await Promise.all(Array.from({ length: 19 }, (_, n) => say(n % 2 ? client : provider, `${n}`)));

  const latest = await client.listMessages({ threadId, limit: 12 });
  await say(provider, 'Meanwhile');
  const byCursor = await client.listMessages({ threadId, cursor: latest.nextCursor ?? '' });
  expect([...latest.items, ...byCursor.items].map(({ seq }) => seq)).toEqual(
    Array.from({ length: 20 }, (_, n) => 20 - n),
  );
  expect((await client.listMessages({ threadId, before: 9 })).items).toEqual(byCursor.items);
});

test('reading counts down, only moves forward, and shows to the sender', async () => {
  const { client, provider, threadId: id, say } = await conversation();
  for (const text of ['One', 'Two', 'Three']) await say(client, text);
  await provider.readThread({ id, seq: 2 });
  await provider.readThread({ id, seq: 1 });
  expect((await provider.getThread({ id })).unreadCount).toBe(1);
  expect((await client.listMessages({ threadId: id })).otherReadSeq).toBe(2);

  await provider.readThread({ id, seq: 99 });
  await say(client, 'Four');
  expect((await provider.getThread({ id })).unreadCount).toBe(1);
  expect((await client.listMessages({ threadId: id })).otherReadSeq).toBe(3);
});

test('a client may start with an approved provider only', async () => {
  const [client, other, applicant] = await Promise.all([
    market.client(),
    market.client(),
    market.provider({ approved: false }),
  ]);
  for (const { id } of [client, other, applicant]) {
    await expect(client.openThread({ userId: id })).rejects.toMatchObject({ status: 404 });
  }
});

test('a provider may start once a client has booked or written, not when she only looked', async () => {
  const { client, provider, threadId, say } = await conversation();
  await expect(provider.openThread({ userId: client.id })).rejects.toMatchObject({ status: 404 });
  await expect(say(provider, 'I saw you')).rejects.toMatchObject({ status: 404 });
  expect((await provider.listThreads()).items).toEqual([]);

  await say(client, 'Hello');
  expect((await provider.openThread({ userId: client.id })).id).toBe(threadId);

  const booker = await market.client();
  await market.booking(booker, provider);
  const [hers, theirs] = await Promise.all([
    provider.openThread({ userId: booker.id }),
    booker.openThread({ userId: provider.id }),
  ]);
  expect(hers.id).toBe(theirs.id);
});

test('a photo is served to the two of them, and to neither once hidden', async () => {
  const [{ client, provider, threadId }, stranger] = await Promise.all([
    conversation(),
    market.client(),
  ]);
  const photo = await client.uploadPhoto(await jpeg());
  const { id } = await client.sendMessage({ threadId, id: randomUUID(), photoId: photo.id });
  const statuses = () =>
    Promise.all(
      [client, provider, stranger].map(
        async (reader) => (await reader.fetch(new URL(photo.url).pathname)).status,
      ),
    );
  expect(await statuses()).toEqual([200, 200, 404]);

  const before = await provider.listMessages({ threadId });
  await hideMessage(market.scope, id);
  expect(await statuses()).toEqual([404, 404, 404]);
  const after = await provider.listMessages({ threadId });
  expect(after.items).toMatchObject([{ hidden: true, photo: null }]);
  expect(after.revision).not.toBe(before.revision);
});

test('someone else’s photo or message id is not found, and sends nothing', async () => {
  const [hers, theirs] = await Promise.all([conversation(), conversation()]);
  const photo = await theirs.client.uploadPhoto(await jpeg());
  const taken = await theirs.say(theirs.client, 'Private');
  const { client, threadId } = hers;
  for (const message of [{ id: taken.id }, { id: randomUUID(), photoId: photo.id }]) {
    await expect(client.sendMessage({ threadId, text: 'Hi', ...message })).rejects.toMatchObject({
      status: 404,
    });
  }
  expect((await client.listMessages({ threadId })).items).toEqual([]);
});

test('a message has 1 to 2,000 characters, and a person 120 messages a minute', async () => {
  const { client, say } = await conversation();
  for (const text of ['  ', 'a'.repeat(2001)]) {
    await expect(say(client, text)).rejects.toMatchObject({ status: 400 });
  }
  const burst = await Promise.allSettled(
    Array.from({ length: 121 }, () => say(client, 'a'.repeat(2000))),
  );
  expect(burst.filter(({ status }) => status === 'fulfilled').length).toBeGreaterThanOrEqual(118);
  await expect(say(client, 'Again')).rejects.toMatchObject({ code: 'too_often' });
  market.clock.advance(MINUTE + 1);
  await say(client, 'Again');
});
