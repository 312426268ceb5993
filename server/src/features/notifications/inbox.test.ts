import { MINUTE } from '@tresse/contract/durations';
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

test('answering a request reads its notification, and no other', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const answered = await market.booking(client, provider);
  const waiting = await market.booking(client, provider, { startAt: '2027-03-05T09:00:00Z' });
  await provider.acceptBooking(answered);
  const { items } = await provider.listNotifications();
  expect(items.filter(({ kind }) => kind === 'booking_requested')).toMatchObject([
    { bookingId: waiting.id, read: false },
    { bookingId: answered.id, read: true },
  ]);
});

test('a suspended stylist is not said to have declined', async () => {
  const [client, provider, curator] = await Promise.all([
    market.client(),
    market.provider(),
    market.curator(),
  ]);
  const { id } = await market.booking(client, provider);
  await curator.suspendAccount({ id: provider.id, note: 'Stolen photos.' });
  expect((await client.listNotifications()).items[0]).toMatchObject({
    title: 'Your request to Fatou Sow can’t go ahead',
    body: expect.stringContaining('not active on Tresse'),
  });
  expect(await client.getBooking({ id })).toMatchObject({ providerIsListed: false });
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

test('a request says when to answer, and claims no time once its visit has moved', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id } = await market.booking(client, provider, { startAt: '2027-03-05T09:00:00Z' });
  const request = async () =>
    (await provider.listNotifications()).items.find(({ kind }) => kind === 'booking_requested')
      ?.body;
  expect(await request()).toMatch(/Fri 5 Mar at 10:00\nAnswer by Tue 2 Mar/);

  await provider.acceptBooking({ id });
  market.clock.advance(MINUTE);
  const move = { id, startAt: '2027-03-05T13:00:00Z' };
  await client.moveBooking(move);
  await provider.acceptMove(move);
  expect(await request()).toBe('Box braids · the time has since changed');
});

test('a suggestion keeps its own time, and the reminder asks nothing while one is open', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id } = await market.confirmedBooking(client, provider, {
    startAt: '2027-03-04T09:00:00Z',
  });
  await client.moveBooking({ id, startAt: '2027-03-10T09:00:00Z' });
  market.clock.advance(MINUTE);
  await provider.moveBooking({ id, startAt: '2027-03-12T09:00:00Z' });
  expect((await provider.listNotifications()).items[0]?.body).toBe(
    'Box braids · Wed 10 Mar at 10:00\nThis suggestion no longer stands.',
  );

  market.clock.set('2027-03-03T09:00:00Z');
  await market.runJobs();
  expect((await client.listNotifications()).items.slice(0, 2)).toMatchObject([
    {
      title: 'Reminder: your appointment with Fatou Sow',
      body: expect.stringContaining('Fri 12 Mar'),
    },
    { body: 'Box braids · Fri 12 Mar at 10:00, instead of Thu 4 Mar at 10:00' },
  ]);
  expect((await provider.listNotifications()).items[0]).toMatchObject({
    kind: 'move_unanswered',
    body: 'Box braids · Thu 4 Mar at 10:00',
  });
});

test('a suggestion whose time has passed no longer holds back “Still on?”', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id } = await market.confirmedBooking(client, provider, {
    startAt: '2027-03-04T09:00:00Z',
  });
  await provider.moveBooking({ id, startAt: '2027-03-02T09:00:00Z' });
  market.clock.set('2027-03-03T09:00:00Z');
  await market.runJobs();
  expect((await client.listNotifications()).items.slice(0, 2)).toMatchObject([
    { title: 'Still on for your appointment with Fatou Sow?' },
    { body: expect.stringContaining('no longer stands') },
  ]);
});

test('a stylist whose suggestion is refused is warned if the visit falls in her time off', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id } = await market.confirmedBooking(client, provider, {
    startAt: '2027-03-04T09:00:00Z',
  });
  await provider.moveBooking({ id, startAt: '2027-03-05T09:00:00Z' });
  await client.declineMove({ id });
  const latest = async () => (await provider.listNotifications()).items[0]?.body;
  expect(await latest()).not.toContain('time off');
  await provider.addTimeOff({ from: '2027-03-04', to: '2027-03-04' });
  expect(await latest()).toContain('It falls in your time off.');
});
