import { expect } from '@playwright/test';

import { PushServices } from '../server/test/push-services';
import { chromiumOptions } from './support/chromium';
import { signIn } from './support/session';
import { test } from './support/test';

const services = new PushServices();
test.use({
  ownServer: async ({}, use) => {
    await use({ env: { PUSH_RELAY_URL: await services.start() } });
    services.stop();
  },
  serviceWorkers: 'allow',
  launchOptions: chromiumOptions(),
});

test('a browser subscribes, shows a push, and opens its subject', async ({
  context,
  make,
  page,
  server,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const { device, received } = services.browser();
  // A real subscription is made with the browser's maker, so the stand-in's takes its place.
  await context.addInitScript(({ token, keys }) => {
    const subscription = { endpoint: token, toJSON: () => ({ keys }) };
    PushManager.prototype.subscribe = () => Promise.resolve(subscription as PushSubscription);
  }, device);
  await context.grantPermissions(['notifications']);
  await signIn(context, server.url, client.token);
  const registered = page.waitForResponse((answer) => answer.request().method() === 'PUT');
  await page.goto('/account');
  await registered;

  const booking = await make.booking(client, stylist);
  await expect.poll(() => received).toHaveLength(1);
  // Chromium forgets a notification that is listed while on its way to the screen.
  const [worker] = context.serviceWorkers();
  await worker?.evaluate(`{
    const show = registration.showNotification.bind(registration);
    registration.showNotification = (...given) => show(...given).then(() => (self.isShown = true));
    self.isShown = false;
  }`);
  const devTools = await context.newCDPSession(page);
  const found = new Promise<string>((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first.registrationId);
    }),
  );
  await devTools.send('ServiceWorker.enable');
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: server.url,
    registrationId: await found,
    data: JSON.stringify(received[0]),
  });

  await expect.poll(() => worker?.evaluate('self.isShown')).toBe(true);
  expect(
    await worker?.evaluate('registration.getNotifications().then((all) => all[0]?.title)'),
  ).toBe('Fatou Sow confirmed your appointment');
  await worker?.evaluate(`registration.getNotifications().then(([notification]) =>
    dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  await expect.poll(() => client.countUnreadNotifications()).toEqual({ count: 0 });
});
