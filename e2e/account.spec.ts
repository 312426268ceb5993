import { expect } from '@playwright/test';

import { jpeg } from '../server/test/pictures/pictures';
import { expectAccessible } from './support/accessibility';
import { choosePictures } from './support/pictures';
import { test } from './support/test';

test('a client changes her name, photo, notifications and language', async ({ make, open }) => {
  const client = await make.client();
  const page = await open(client, '/account');
  await page.getByRole('link', { name: 'Edit profile' }).click();
  await page.getByLabel('Your name').fill('A');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Use at least 2 characters.')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByLabel('Your name').fill('Awa Diallo');
  await choosePictures(page, 'Add a photo', { 'me.jpg': await jpeg() });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Awa Diallo' })).toBeVisible();
  expect((await client.getMe()).photo).not.toBeNull();

  await page.getByRole('switch', { name: 'Push and email notifications' }).click();
  await expect.poll(async () => (await client.getMe()).notificationsEnabled).toBe(false);
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page).toHaveTitle('Compte · Tresse');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await expectAccessible(page);
});
