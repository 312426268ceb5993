import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE, SECOND } from '@tresse/contract/durations';
import type { Device } from '@tresse/contract/notifications/devices';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import type { Person } from '../../../test/people';
import { PushServices } from '../../../test/push-services';
import { notify } from './notify';
import { sendPushes } from './send-pushes';

const services = new PushServices();
let relay = '';
beforeAll(async () => void (relay = await services.start()));
afterAll(() => services.stop());
const market = testMarketplace(() => ({ PUSH_RELAY_URL: relay, LOG_LEVEL: 'silent' }));

const pair = () => Promise.all([market.client(), market.provider()]);

// Nothing of one test is left in the queue for the next.
afterEach(async () => {
  services.expoFailsWith = undefined;
  await market.db.updateTable('notifications').set({ deliverAt: null }).execute();
});

async function after(ms: number): Promise<void> {
  market.clock.advance(ms);
  await market.runJobs();
}

async function mailsTo({ email }: Person): Promise<string[]> {
  const mails = await market.db
    .selectFrom('devOutbox')
    .select('subject')
    .where('recipient', '=', email)
    .where('subject', 'like', '%Fatou%')
    .execute();
  return mails.map(({ subject }) => subject);
}

const CONFIRMED = 'Fatou Sow confirmed your appointment';

async function confirmedTo(device: Device) {
  const [client, provider] = await pair();
  await client.registerDevice(device);
  return { client, provider, booking: await market.confirmedBooking(client, provider) };
}

test('a confirmation reaches her phone and her browser once, without the street', async () => {
  const [client, provider] = await pair();
  const [phone, browser] = [services.phone(), services.browser()];
  await client.registerDevice(phone.device);
  await (await market.signIn(client.email)).registerDevice(browser.device);
  const { id } = await market.confirmedBooking(client, provider);
  await market.runJobs();
  await market.runJobs();

  expect(phone.received).toMatchObject([{ data: { path: `/bookings/${id}` } }]);
  expect(browser.received).toMatchObject([{ path: `/bookings/${id}` }]);
  expect(JSON.stringify([phone.received, browser.received])).not.toContain('Rosiers');
  expect(browser.received[0]?.signedBy).toBe((await client.getWebPushKey()).publicKey);
  expect(await mailsTo(client)).toEqual([]);
});

test.each([
  ['ios', true],
  ['android', false],
] as const)('a push to %s has a key to collapse by: %s', async (platform, hasKey) => {
  const phone = services.phone();
  await confirmedTo({ ...phone.device, platform });
  await market.runJobs();
  expect(phone.received.map((push) => 'collapseId' in push)).toEqual([hasKey]);
});

test('a push that fails is sent later', async () => {
  const [client, provider] = await pair();
  const browser = services.browser();
  await client.registerDevice(browser.device);
  browser.failWith = 503;
  await market.confirmedBooking(client, provider);
  await market.runJobs();
  expect(browser.received).toEqual([]);

  browser.failWith = undefined;
  market.clock.advance(30 * MINUTE);
  await market.runJobs();
  expect(browser.received).toHaveLength(1);
});

test('nothing for someone who signed out reaches the next person on that phone', async () => {
  const [[first, provider], next] = await Promise.all([pair(), market.client()]);
  const phone = services.phone();
  await first.registerDevice(phone.device);
  await market.confirmedBooking(first, provider);
  await first.signOut();
  await next.registerDevice(phone.device);
  market.clock.advance(2.5 * DAY);
  await market.runJobs();
  expect(phone.received).toEqual([]);
});

test('a phone taken over without a sign-out stops getting the first person’s news', async () => {
  const phone = services.phone();
  const { client } = await confirmedTo(phone.device);
  await (await market.client()).registerDevice(phone.device);
  await market.runJobs();
  expect(phone.received).toEqual([]);
  expect(await mailsTo(client)).toEqual([CONFIRMED]);
});

test('two workers send a backlog once, in batches that Expo takes', async () => {
  const client = await market.client();
  const phone = services.phone();
  await client.registerDevice(phone.device);
  const notice = { userId: client.id, kind: 'account_reinstated' } as const;
  await notify(market.scope, Array<typeof notice>(250).fill(notice));
  services.batches.length = 0;

  await Promise.all([sendPushes(market.scope), sendPushes(market.scope)]);
  expect(phone.received).toHaveLength(250);
  expect(new Set(phone.received.map(({ tag }) => tag)).size).toBe(250);
  expect(Math.max(...services.batches)).toBe(100);
});

test('a token of another Expo project does not spoil the batch', async () => {
  const phones = [services.phone(), services.phone('@someone/else')];
  for (const { device } of phones) await confirmedTo(device);
  await market.runJobs();
  for (const { received } of phones) expect(received).toMatchObject([{ title: CONFIRMED }]);
});

test.each([
  ['an Expo ticket', () => Object.assign(services.phone(), { ticketError: 'DeviceNotRegistered' })],
  [
    'an Expo receipt',
    () => Object.assign(services.phone(), { receiptError: 'DeviceNotRegistered' }),
  ],
  ['a Web Push 410', () => Object.assign(services.browser(), { failWith: 410 })],
])('a device that %s calls dead is forgotten, and the news is mailed', async (_, dead) => {
  const { client } = await confirmedTo(dead().device);
  await market.runJobs();
  await after(15 * MINUTE);
  const devices = market.db.selectFrom('devices').select('id').where('userId', '=', client.id);
  expect(await devices.execute()).toEqual([]);
  expect(await mailsTo(client)).toEqual([CONFIRMED]);
});

test('a receipt is read after a quarter of an hour, and a passing error sends again', async () => {
  const phone = services.phone();
  phone.receiptError = 'MessageRateExceeded';
  const { client } = await confirmedTo(phone.device);
  await market.runJobs();
  phone.receiptError = undefined;
  await after(14 * MINUTE);
  expect(phone.received).toEqual([]);
  await after(MINUTE);
  await after(15 * MINUTE);
  expect(phone.received).toHaveLength(1);
  expect(await mailsTo(client)).toEqual([]);
});

test('with the operator’s push credentials wrong, the news is mailed', async () => {
  const phone = services.phone();
  phone.receiptError = 'InvalidCredentials';
  const { client } = await confirmedTo(phone.device);
  await market.runJobs();
  await after(15 * MINUTE);
  await after(15 * MINUTE);
  expect(await mailsTo(client)).toEqual([CONFIRMED]);
});

test('while Expo is down bookings go on, and after some minutes the news is mailed', async () => {
  services.expoFailsWith = 503;
  const { client, booking } = await confirmedTo(services.phone().device);
  expect(booking.status).toBe('confirmed');
  for (const seconds of [0, 5, 10, 20, 40, 80]) await after(seconds * SECOND);
  expect(await mailsTo(client)).toEqual([]);
  await after(160 * SECOND);
  expect(await mailsTo(client)).toEqual([CONFIRMED]);
});

test('a retry leaves out the device that has it', async () => {
  const [phone, browser] = [services.phone(), services.browser()];
  const { client } = await confirmedTo(phone.device);
  await (await market.signIn(client.email)).registerDevice(browser.device);
  browser.failWith = 429;
  await market.runJobs();
  browser.failWith = undefined;
  await after(MINUTE);
  expect([phone.received.length, browser.received.length]).toEqual([1, 1]);
});

test('a late confirmation never follows its cancellation', async () => {
  const phone = services.phone();
  services.expoFailsWith = 503;
  const { provider, booking } = await confirmedTo(phone.device);
  await market.runJobs();
  services.expoFailsWith = undefined;
  await provider.cancelBooking({ id: booking.id, reason: 'Flu' });
  await after(HOUR);
  expect(phone.received).toMatchObject([{ title: 'Your appointment with Fatou Sow is cancelled' }]);
});

test('the toggle silences push and mail, never the inbox', async () => {
  const phone = services.phone();
  const { client, provider } = await confirmedTo(phone.device);
  const mailOnly = await market.client();
  await market.confirmedBooking(mailOnly, provider, { startAt: '2027-03-05T09:00:00Z' });
  for (const reader of [client, mailOnly]) await reader.updateMe({ notificationsEnabled: false });
  await market.runJobs();

  expect(phone.received).toEqual([]);
  for (const reader of [client, mailOnly]) {
    expect(await mailsTo(reader)).toEqual([]);
    expect((await reader.listNotifications()).items).toMatchObject([{ title: CONFIRMED }]);
  }
});

test('messages are pushed only to someone who is away, and without their text', async () => {
  const [client, provider] = await pair();
  const phone = services.phone();
  await client.registerDevice(phone.device);
  const { id: threadId } = await client.openThread({ userId: provider.id });
  await client.sendMessage({ threadId, id: randomUUID(), text: 'Where?' });
  const say = (text: string) => provider.sendMessage({ threadId, id: randomUUID(), text });

  await client.readThread({ id: threadId, seq: (await say('One moment')).seq });
  await after(MINUTE);
  expect(phone.received).toEqual([]);

  await say('12 rue des Rosiers');
  await say('Second floor');
  await after(MINUTE);
  expect(phone.received).toMatchObject([
    {
      title: 'Fatou Sow',
      body: '2 new messages',
      channelId: 'messages',
      data: { path: `/messages/${threadId}` },
    },
  ]);
});

test('an address that is not a push service’s is refused', async () => {
  const device = { ...services.browser().device, token: 'https://push.example/a' };
  await expect((await market.client()).registerDevice(device)).rejects.toMatchObject({
    status: 400,
  });
});
