import { randomUUID } from 'node:crypto';

import { DAY, MINUTE } from '@tresse/contract/durations';
import { expect, test } from 'vitest';

import { newsOf } from '../../../test/inbox';
import { testMarketplace } from '../../../test/marketplace';
import { CURATOR_EMAIL } from '../../../test/people';

const market = testMarketplace();

const inDays = (days: number) => ({
  startAt: new Date(+market.clock.now() + days * DAY + 60 * MINUTE).toISOString(),
});

test('the queue is oldest first, paged, counted, and each verdict is logged once', async () => {
  const curator = await market.curator();
  const applicants = [];
  for (const displayName of ['First', 'Second', 'Third']) {
    applicants.push(await market.provider({ approved: false, displayName }));
    market.clock.advance(MINUTE);
  }
  const page = await curator.listApplications({ limit: 2 });
  const rest = await curator.listApplications({ cursor: String(page.nextCursor) });
  const queue = [...page.items, ...rest.items];
  expect(queue.map(({ id }) => id)).toEqual(applicants.map(({ id }) => id));
  expect(await curator.countWaiting()).toEqual({ applications: 3, cases: 0 });

  const [first = '', second = '', third = ''] = queue.map(({ id }) => id);
  await curator.approveProvider({ id: first });
  await curator.approveProvider({ id: first });
  await curator.rejectProvider({ id: second, note: 'Add photos.' });
  await curator.suspendAccount({ id: third, note: 'Spam.' });
  expect((await curator.listApplications()).items).toEqual([]);
  expect((await curator.listCuratorActions()).items).toMatchObject([
    { action: 'suspend', person: { displayName: 'Third' } },
    { action: 'reject', note: 'Add photos.', curatorEmail: CURATOR_EMAIL },
    { action: 'approve', person: { id: first } },
  ]);
});

test('suspending a provider hides her, ends what is ahead and closes her chat, until reinstated', async () => {
  const [awa, fatou] = [await market.client(), await market.provider()];
  const past = await market.completedBooking(awa, fatou);
  const asked = await market.booking(awa, fatou, inDays(1));
  const planned = await market.confirmedBooking(awa, fatou, inDays(2));
  const { id: threadId } = await awa.openThread({ userId: fatou.id });
  const write = (sender: typeof awa) =>
    sender.sendMessage({ threadId, id: randomUUID(), text: 'Hi' });
  const isFound = async () =>
    (await market.visitor.searchProviders({ limit: 100 })).items.some(({ id }) => id === fatou.id);
  const curator = await market.curator();
  expect(await curator.getAccount(fatou)).toMatchObject({ upcomingBookings: 2 });

  await curator.suspendAccount({ id: fatou.id, note: 'Stolen photos.' });
  await curator.suspendAccount({ id: fatou.id, note: 'Twice.' });

  expect(await isFound()).toBe(false);
  await expect(market.visitor.getProvider(fatou)).rejects.toMatchObject({ status: 404 });
  const now = await Promise.all([past, asked, planned].map((booking) => awa.getBooking(booking)));
  expect(now.map(({ status }) => status)).toEqual(['completed', 'declined', 'cancelled_provider']);
  expect(now.map(({ endedByCurator }) => endedByCurator)).toEqual([false, true, true]);
  expect(now[2]?.history.at(-1)).toMatchObject({ actor: 'curator' });
  expect(await newsOf(awa, planned)).toEqual(['booking_confirmed', 'booking_cancelled']);
  await expect(write(awa)).rejects.toMatchObject({ code: 'chat_closed' });
  await expect(write(fatou)).rejects.toMatchObject({ code: 'suspended' });
  expect(await fatou.getMe()).toMatchObject({
    providerStatus: 'suspended',
    suspension: { reason: 'Stolen photos.' },
  });

  await curator.reinstateAccount({ id: fatou.id, note: 'They were hers.' });
  expect(await isFound()).toBe(true);
  await write(awa);
  expect((await awa.getBooking(planned)).status).toBe('cancelled_provider');
  const news = (await fatou.listNotifications()).items.map(({ kind }) => kind);
  expect(news.filter((kind) => kind.startsWith('account_')).sort()).toEqual([
    'account_reinstated',
    'account_suspended',
  ]);
  expect((await curator.listCuratorActions({ userId: fatou.id })).items).toMatchObject([
    { action: 'reinstate', note: 'They were hers.' },
    { action: 'suspend', note: 'Stolen photos.' },
    { action: 'approve' },
  ]);
});

test('a suspended client loses her visits and can book no other', async () => {
  const [awa, fatou] = [await market.client(), await market.provider()];
  const booking = await market.confirmedBooking(awa, fatou);
  await (await market.curator()).suspendAccount({ id: awa.id, note: 'Threats.' });

  expect((await fatou.getBooking(booking)).status).toBe('cancelled_client');
  expect(await newsOf(fatou, booking)).toContain('booking_cancelled');
  await expect(market.booking(awa, fatou)).rejects.toMatchObject({ code: 'suspended' });
});

test('a curator cannot suspend herself, or anyone without a reason', async () => {
  const [awa, curator] = [await market.client(), await market.curator()];
  const suspend = (id: string, note = 'Why not.') => curator.suspendAccount({ id, note });
  await expect(suspend(curator.id)).rejects.toMatchObject({ status: 409 });
  await expect(suspend(awa.id, ' ')).rejects.toMatchObject({ status: 400 });
  await expect(suspend(randomUUID())).rejects.toMatchObject({ status: 404 });
  await expect(awa.suspendAccount({ id: curator.id, note: 'No.' })).rejects.toMatchObject({
    status: 403,
  });
});

test('an account is found by any words of its name or address, without case or accents', async () => {
  const curator = await market.curator();
  await market.client({ displayName: 'Éloïse N’Guessan', email: 'elo_ng@example.org' });
  const names = async (q: string) =>
    (await curator.searchAccounts({ q })).items.map(({ displayName }) => displayName);

  for (const q of ['eloise', 'guessan ÉLO', 'uessa loÏ', ' Elo_NG@example.org ', '_']) {
    expect(await names(q)).toEqual(['Éloïse N’Guessan']);
  }
  for (const q of ['%', 'guessan zoe', 'guessan elo%']) expect(await names(q)).toEqual([]);
  expect((await curator.searchAccounts({ q: CURATOR_EMAIL })).items).toMatchObject([
    { role: 'curator' },
  ]);
});

test('switching a flag takes effect at once, and is logged when it changes something', async () => {
  const [awa, fatou, curator] = [
    await market.client(),
    await market.provider(),
    await market.curator(),
  ];
  const atHome = () => market.booking(awa, fatou, { place: 'client', addressText: 'Paris' });
  await curator.switchFlag({ name: 'mobileMode', enabled: false });
  await curator.switchFlag({ name: 'mobileMode', enabled: false });
  expect((await market.visitor.getConfig()).flags.mobileMode).toBe(false);
  await expect(atHome()).rejects.toMatchObject({ code: 'place_not_offered' });

  await curator.switchFlag({ name: 'mobileMode', enabled: true });
  await atHome();
  expect((await curator.listCuratorActions({ limit: 3 })).items).toMatchObject([
    { action: 'switch_on', flag: 'mobileMode', person: null },
    { action: 'switch_off', flag: 'mobileMode' },
    { action: 'approve' },
  ]);
});
