import { expect } from '@playwright/test';

import { jpeg } from '../server/test/pictures/pictures';
import { expectAccessible } from './support/accessibility';
import { attachPicture, bubble, conversation, mark, write } from './support/chat';
import { WIDE } from './support/screens';
import { test } from './support/test';

test('a client writes with a photo, and the stylist sees it come and answers', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const booking = await make.request(client, stylist);
  const desk = await open(stylist, '/messages', WIDE);
  await expect(desk.getByText('No conversations yet')).toBeVisible();

  const phone = await open(client, `/bookings/${booking.id}`);
  await expect(phone.getByText('The address is shown once the request is accepted.')).toBeVisible();
  await stylist.acceptBooking(booking);
  await expect(phone.getByText('12 rue des Rosiers')).toBeVisible();
  await phone.getByRole('link', { name: 'Message', exact: true }).click();
  await expect(phone.getByRole('link', { name: /Next appointment.*Box braids/ })).toBeVisible();
  await attachPicture(phone, await jpeg());
  // The picture is part of the draft.
  await phone.reload();
  await write(phone, 'Like this? <b>See</b> https://looks.example/42.');
  await expect(mark(phone, 'Like this?', 'Sent')).toBeVisible();

  await desk.getByRole('link', { name: /Awa Diallo.*1 unread message/ }).click();
  const received = bubble(desk, 'Like this? <b>See</b>');
  await expect(received.getByRole('link')).toHaveAttribute('href', 'https://looks.example/42');
  await expect(received.locator('img[src*="/photos/"]')).toHaveJSProperty('naturalWidth', 80);
  await expect(mark(phone, 'Like this?', 'Read')).toBeVisible();

  await desk.getByRole('textbox', { name: 'Your message' }).fill('Of course');
  await desk.keyboard.press('Enter');
  await expect(bubble(phone, 'Of course')).toBeVisible();
  await expectAccessible(phone);
  await expectAccessible(desk);
});

test('without its socket a thread polls, and catches up with no gap or repeat', async ({
  make,
  open,
}) => {
  const { client, stylist, path, say } = await conversation(make);
  const page = await open(client, '/account');
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.goto(path);
  await expect(bubble(page, 'Hello')).toBeVisible();

  // More than a page, so that the latest page does not meet what is on screen.
  const sent = Array.from({ length: 70 }, (_, n) => `Note ${n}.`);
  for (const text of sent) await say(stylist, text);
  await expect(bubble(page, 'Note 69.')).toBeVisible();

  const log = page.getByRole('log');
  await expect(async () => {
    await log.evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(bubble(page, 'Hello')).toBeInViewport({ timeout: 200 });
  }).toPass();
  expect((await log.innerText()).match(/Note \d+\./g)).toEqual(sent);

  // What is being read stays where it is.
  await say(stylist, 'One more');
  const toLatest = page.getByRole('button', { name: 'New messages' });
  await expect(toLatest).toBeVisible();
  await expect(bubble(page, 'Hello')).toBeInViewport();
  await toLatest.click();
  await expect(bubble(page, 'One more')).toBeInViewport();
});

test('a message whose answer is lost is sent again, and arrives once', async ({ make, open }) => {
  const { client, path, texts } = await conversation(make);
  const page = await open(client, '/account');
  await page.routeWebSocket(/socket/, () => undefined);
  await page.goto(path);
  await page.route(
    /\/messages$/,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await write(page, 'First');
  await write(page, 'Second');
  await expect(mark(page, 'Second', 'Sent')).toBeVisible();
  await expect(bubble(page, 'First')).toHaveCount(1);
  expect(await texts()).toEqual(['Hello', 'First', 'Second']);
});

test('a stylist reports a message, blocks after a warning, and unblocks', async ({
  make,
  open,
}) => {
  const { client, stylist, path } = await conversation(make);
  const booking = await make.booking(client, stylist);
  const [page, theirs] = await Promise.all([open(stylist, path), open(client, path)]);

  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByRole('button', { name: 'Report a message' }).click();
  await bubble(page, 'Hello').getByRole('button', { name: 'Report this message' }).click();
  await page.getByRole('radio').first().click();
  await page.getByRole('button', { name: 'Send the report' }).click();
  await expect(page.getByRole('textbox', { name: 'Your message' })).toBeVisible();

  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByRole('button', { name: 'Block and cancel appointments' }).click();
  await expect(theirs.getByText('This conversation can’t receive messages')).toBeVisible();
  expect((await client.getBooking(booking)).status).toBe('cancelled_provider');

  await page.goto('/account/blocked');
  const unblock = page.getByRole('button', { name: 'Unblock Awa Diallo' });
  await expect(unblock).toBeVisible();
  await expectAccessible(page);
  await unblock.click();
  await expect(theirs.getByRole('textbox', { name: 'Your message' })).toBeVisible();
});

test('the inbox fills by itself, and a line opens its subject', async ({ make, open }) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const page = await open(client, '/messages');
  await expect(page.getByRole('link', { name: 'Notifications', exact: true })).toBeVisible();
  const booking = await make.booking(client, stylist);

  await page.getByRole('link', { name: 'Notifications, 1 unread' }).click();
  const line = page.getByRole('link', { name: /Fatou Sow confirmed your appointment.*Unread/ });
  await expect(line).toBeVisible();
  await expectAccessible(page);
  await line.click();
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  await expect.poll(() => client.countUnreadNotifications()).toEqual({ count: 0 });
});

test('a stylist goes from a chat to a new appointment for that client', async ({ make, open }) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  await make.booking(client, stylist);
  const page = await open(stylist, `/messages/new?userId=${client.id}`);
  const pin = page.getByRole('link', { name: /Next appointment/ });
  await expect(pin).toBeVisible();
  // As under a keyboard.
  await page.setViewportSize({ width: 390, height: 400 });
  await page.getByRole('textbox').focus();
  await expect(pin).toBeHidden();

  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByRole('link', { name: 'New appointment' }).click();
  await expect(page.getByRole('button', { name: /^Client, Awa Diallo/ })).toBeVisible();
});
