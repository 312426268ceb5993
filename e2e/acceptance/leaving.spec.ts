import { expect } from '@playwright/test';

import { expectAccessible } from '../support/accessibility';
import { press } from '../support/press';
import { test } from '../support/test';

test('Check 12: deleting an account cancels its future booking and tells the stylist', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const booking = await make.booking(client, stylist);
  const studio = await open(stylist, `/bookings/${booking.id}`);
  await expect(studio.getByText('Confirmed', { exact: true })).toBeVisible();
  const secondDevice = await open(await make.person(client.email), '/appointments');
  await expect(secondDevice.getByText('Box braids')).toBeVisible();

  const page = await open(client, '/account');
  await page.getByRole('link', { name: 'Delete my account' }).click();
  await expect(page.getByRole('button', { name: 'Delete my account for good' })).toBeDisabled();
  await expectAccessible(page);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await press(page, 'Delete my account for good');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect(secondDevice.getByText('Sign in to see this')).toBeVisible();

  await expect(studio.getByText('Cancelled by the client').first()).toBeVisible();
  await expect(studio.getByText('Awa Diallo')).toHaveCount(0);
  expect(await stylist.getBooking(booking)).toMatchObject({ status: 'cancelled_client' });
  await studio.goto('/inbox');
  await expect(studio.getByRole('link', { name: /cancelled/ })).toBeVisible();
});
