import { expect, type Page } from '@playwright/test';

import { jpeg } from '../server/test/pictures/pictures';
import { expectAccessible } from './support/accessibility';
import { attachPicture, bubble, conversation, mark, write } from './support/chat';
import { signIn } from './support/session';
import { test } from './support/test';

const banner = (page: Page) => page.getByText('Offline', { exact: true });

const installed = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

const onDevice = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** Answers are saved a moment after they are shown. */
const saved = (page: Page, text: string) => expect.poll(() => onDevice(page)).toContain(text);

/** Closes the app, and opens it afresh on the same device. */
async function reopen(page: Page, path: string): Promise<Page> {
  const context = page.context();
  await page.close();
  const next = await context.newPage();
  await next.goto(path);
  return next;
}

test('with no network, what was seen opens, and what is written outlives the app', async ({
  make,
  open,
}) => {
  const { client, stylist, threadId, path, texts } = await conversation(make);
  await make.booking(client, stylist);
  let page = await open(client, '/appointments', { serviceWorkers: 'allow' });
  await saved(page, 'Box braids');
  await installed(page);
  await page.goto('/messages');
  await page.getByRole('link', { name: /Fatou Sow/ }).click();
  await saved(page, `${threadId}/messages`);

  await page.context().setOffline(true);
  page = await reopen(page, '/appointments');
  await expect(banner(page)).toBeVisible();
  await expect(page.getByText('Box braids').first()).toBeVisible();

  await page.goto('/messages');
  await expect(page.getByText('Chat unavailable')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: /Fatou Sow/ }).click();
  await expect(bubble(page, 'Hello')).toBeVisible();
  await attachPicture(page, await jpeg());
  await write(page, 'Like this');
  await write(page, 'But longer');
  await saved(page, 'Like this');

  page = await reopen(page, path);
  await expect(mark(page, 'Like this', 'Waiting to be sent')).toBeVisible();
  await expect(bubble(page, 'Like this').locator('img')).toHaveJSProperty('naturalWidth', 80);

  const context = page.context();
  await page.close();
  await context.setOffline(false);
  await (await context.newPage()).goto('/account');
  await expect.poll(texts).toEqual(['Hello', 'Like this', 'But longer']);
  expect((await stylist.listMessages({ threadId })).items[1]?.photo).toMatchObject({ width: 80 });
});

test('while the API answers 503, a request shows but cannot be accepted', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const { id } = await make.request(client, stylist);
  const page = await open(stylist, `/bookings/${id}`);
  await saved(page, `/bookings/${id}`);

  const json = { error: { code: 'unavailable', message: 'The database is unreachable.' } };
  await page.route('**/api/**', (route) => route.fulfill({ status: 503, json }));
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(page.getByText('Awa Diallo').first()).toBeVisible();
  const accept = page.getByRole('button', { name: 'Accept' });
  await expect(accept).toBeDisabled();
  await expect(page.getByText(/need to be online/)).toBeVisible();

  await page.unrouteAll();
  await expect(accept).toBeEnabled();
  await expect(banner(page)).toBeHidden();
});

test('booking is disabled with a reason until the network is back', async ({ make, open }) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const choices = `serviceId=${stylist.service.id}&step=time&startAt=2035-03-09T09:00:00.000Z`;
  const page = await open(client, `/book/${stylist.id}?${choices}`);
  const send = page.getByRole('button', { name: 'Send the request' });
  await expect(send).toBeEnabled();

  await page.context().setOffline(true);
  await expect(send).toBeDisabled();
  await expect(page.getByText(/need to be online/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(send).toBeEnabled();
});

test('a message that the server refuses says why, and can be sent again or removed', async ({
  make,
  open,
}) => {
  const { client, stylist, path, texts } = await conversation(make);
  const page = await open(client, path);
  await expect(bubble(page, 'Hello')).toBeVisible();
  await page.context().setOffline(true);
  await write(page, 'Keep me');
  await write(page, 'Forget me');
  await stylist.blockUser(client);
  await page.context().setOffline(false);

  await expect(bubble(page, 'Forget me')).toContainText('can’t receive messages any more');
  await expectAccessible(page);
  await bubble(page, 'Forget me').getByRole('button', { name: 'Remove' }).click();
  await stylist.unblockUser(client);
  await bubble(page, 'Keep me').getByRole('button', { name: 'Try again' }).click();
  await expect(mark(page, 'Keep me', 'Sent')).toBeVisible();
  expect(await texts()).toEqual(['Hello', 'Keep me']);
});

test('a message queued in a tab that is then closed is sent by another', async ({ make, open }) => {
  const { client, path, texts } = await conversation(make);
  const staying = await open(client, path);
  const closing = await staying.context().newPage();
  await closing.goto(path);
  for (const tab of [staying, closing]) await expect(bubble(tab, 'Hello')).toBeVisible();

  await staying.context().setOffline(true);
  await write(closing, 'From one');
  await expect(bubble(staying, 'From one')).toBeVisible();
  await closing.close();
  await write(staying, 'From the other');
  await staying.context().setOffline(false);
  await expect.poll(texts).toEqual(['Hello', 'From one', 'From the other']);
});

test('one person’s threads, drafts and outbox are never shown to the next', async ({
  make,
  open,
  server,
}) => {
  const [{ client, path, texts }, next] = await Promise.all([
    conversation(make),
    make.client({ displayName: 'Binta' }),
  ]);
  const page = await open(client, path);
  await page.route(/\/messages$/, (route) => route.fulfill({ status: 500 }));
  await write(page, 'Unsent secret');
  await page.getByRole('textbox', { name: 'Your message' }).fill('Draft secret');
  await saved(page, 'Hello');

  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  const question = page.getByRole('dialog', { name: 'Some messages haven’t been sent' });
  await question.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => onDevice(page)).not.toMatch(/secret|Hello|Awa|Fatou/);

  await page.unrouteAll();
  await signIn(page.context(), server.url, next.token);
  await page.reload();
  await saved(page, 'Binta');
  await page.route('**/api/**', (route) => route.abort());
  await page.goto(path);
  await expect(page.getByText('Chat unavailable')).toBeVisible();
  await expect(page.getByText(/secret|Hello|Fatou/)).toHaveCount(0);
  expect(await texts()).toEqual(['Hello']);
});
