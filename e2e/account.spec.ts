import { expect } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { test } from './support/test';

test('a client changes her name, notifications and language', async ({ make, open }) => {
  const client = await make.client();
  const page = await open(client, '/account');
  await page.getByRole('link', { name: 'Edit profile' }).click();
  await page.getByLabel('Your name').fill('A');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Use at least 2 characters.')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByLabel('Your name').fill('Awa Diallo');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Awa Diallo' })).toBeVisible();

  await page.getByRole('switch', { name: 'Push and email notifications' }).click();
  await expect.poll(async () => (await client.getMe()).notificationsEnabled).toBe(false);
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page).toHaveTitle('Compte · Tresse');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await expectAccessible(page);
});

test('the app opens offline with what was seen, and recovers by itself', async ({ make, open }) => {
  const client = await make.client({ displayName: 'Awa' });
  const page = await open(client, '/account', { serviceWorkers: 'allow' });
  await expect(page.getByRole('heading', { name: 'Awa' })).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  await page.context().setOffline(true);
  await page.goto('/account/profile');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Your name')).toHaveValue('Awa');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('while the database is unreachable, the account still shows', async ({ make, open }) => {
  const page = await open(await make.client({ displayName: 'Awa' }), '/account');
  await expect(page.getByRole('heading', { name: 'Awa' })).toBeVisible();

  const json = { error: { code: 'unavailable', message: 'The database is unreachable.' } };
  await page.route('**/api/**', (route) => route.fulfill({ status: 503, json }));
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Awa' })).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});
