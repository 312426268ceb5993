import { DAY, MINUTE } from '@tresse/contract/durations';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import { PushServices } from '../../../test/push-services';

const services = new PushServices();
let relay = '';
beforeAll(async () => void (relay = await services.start()));
afterAll(() => services.stop());
const market = testMarketplace(() => ({ PUSH_RELAY_URL: relay, LOG_LEVEL: 'silent' }));

const pair = () => Promise.all([market.client(), market.provider()]);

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
