import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { MINUTE } from '@tresse/contract/durations';

import { expectAccessible } from './support/accessibility';
import { press } from './support/press';
import { test } from './support/test';

const THURSDAY_AT_TEN = '2035-03-08T09:00:00.000Z';

test('a request arrives on an open screen, and is declined with a reason or withdrawn', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const studio = await open(stylist, '/requests');
  await expect(studio.getByText('No pending requests')).toBeVisible();
  const { id } = await make.request(client, stylist, { forName: 'Inaya', note: 'Tender scalp' });
  await expect(studio.getByText('For Inaya')).toBeVisible();
  await expectAccessible(studio);

  await press(studio, 'Decline the request from Awa Diallo');
  await press(studio, 'Decline the request');
  const reason = studio.getByRole('textbox', { name: 'Reason' });
  await expect(reason).toHaveAttribute('aria-invalid', 'true');
  await reason.fill('Away that day');
  await press(studio, 'Decline the request');
  await expect(studio.getByText('No pending requests')).toBeVisible();

  const page = await open(client, `/bookings/${id}`);
  await expect(page.getByText('Away that day')).toBeVisible();

  await page.goto(`/bookings/${(await make.request(client, stylist)).id}`);
  await press(page, 'Withdraw the request');
  await press(page.getByRole('dialog'), 'Withdraw the request');
  await expect(page.getByText('Request withdrawn')).toBeVisible();
});

test('a move is refused, proposed again and accepted, then saved to a calendar', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const { id } = await make.booking(client, stylist, { startAt: THURSDAY_AT_TEN });
  const [page, studio] = await Promise.all([
    open(client, '/appointments'),
    open(stylist, `/bookings/${id}`),
  ]);
  const nextVisit = page.getByRole('link', { name: /In 3 days.*10:00 – 11:00/ });
  await expect(nextVisit).toBeVisible();
  await expectAccessible(page);
  await nextVisit.click();
  await page.getByRole('link', { name: 'Move the appointment' }).click();
  await press(page, '10:30, until 11:30');
  await expectAccessible(page);
  await press(page, 'Suggest Thu 8 Mar at 10:30');
  await expect(page.getByText('You suggested a new time')).toBeInViewport();
  await expect(studio.getByText('Thursday 8 March · 10:30 – 11:30')).toBeVisible();
  await press(studio, 'Keep the original time');
  await expect(page.getByText('New time declined')).toBeVisible();

  await studio.getByRole('link', { name: 'Move the appointment' }).click();
  await studio.getByRole('tab', { name: 'Any other time' }).click();
  await studio.getByRole('button', { name: /^Start/ }).click();
  await studio.getByRole('dialog').getByText('19:00').click();
  await press(studio, 'Suggest Thu 8 Mar at 19:00');
  await expect(page.getByText('Thursday 8 March · 19:00 – 20:00')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Accept the new time');
  await expect(studio.getByText('19:00 – 20:00 · 1')).toBeVisible();

  const saving = page.waitForEvent('download');
  await press(page, 'Add to calendar');
  expect(await readFile(await (await saving).path(), 'utf8')).toContain('DTSTART:20350308T180000Z');
});

test('the reminder’s link survives signing in', async ({ make, page, server }) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const { id } = await make.booking(client, stylist);
  await page.goto(`/bookings/${id}?do=cancel`);
  await press(page, 'Sign in');
  await page.getByLabel('Email address').fill(client.email);
  await press(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.goto(server.signInMail(client.email).link);
  await press(page, 'Sign me in');
  await expect(page.getByRole('dialog', { name: 'Cancel the appointment' })).toBeVisible();
});

test.describe('as time passes', () => {
  test.use({ ownServer: true });

  test('“Still on?” is answered from the mail’s links, then the amount is settled', async ({
    make,
    open,
    clock,
  }) => {
    const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
    const { id, endAt } = await make.booking(client, stylist, { startAt: THURSDAY_AT_TEN });
    const studio = await open(stylist, '/dashboard');
    await expect(studio.getByText('No appointments today')).toBeVisible();
    await clock.set('2035-03-07T10:00:00+01:00');
    await studio.getByRole('link', { name: /Attendance not confirmed/ }).click();

    const page = await open(client, `/bookings/${id}?do=cancel`);
    await press(page.getByRole('dialog', { name: 'Cancel the appointment' }), 'Close');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.goto(`/bookings/${id}?do=confirm`);
    await expect(page.getByRole('heading', { name: 'Still on?' })).toBeVisible();
    expect(await client.getBooking({ id })).toMatchObject({
      status: 'confirmed',
      attendance: 'asked',
    });
    await press(page, 'Yes, I’ll be there');
    await expect(studio.getByText('Awa Diallo will be there.')).toBeVisible();

    await clock.set(endAt);
    await studio.reload();
    await press(studio, 'Mark as completed');
    await studio.getByLabel('Amount paid').fill('45,50 €');
    await expectAccessible(studio);
    await press(studio, 'Confirm');
    await press(studio, 'Correct the amount');
    await expect(studio.getByRole('textbox', { name: 'Amount paid' })).toHaveValue('45.50');
    await studio.getByRole('textbox', { name: 'Amount paid' }).fill('60');
    await press(studio, 'Save');
    await expect(page.getByText('Amount corrected · €60')).toBeVisible();
    expect(await stylist.getDashboard()).toMatchObject({ monthRevenueCents: 6000 });
  });

  test('a no-show is marked after half an hour, then disputed', async ({ make, open, clock }) => {
    const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
    const { id, startAt } = await make.booking(client, stylist);
    await clock.set(new Date(Date.parse(startAt) + 30 * MINUTE));
    const path = `/bookings/${id}`;
    const [page, studio] = await Promise.all([open(client, path), open(stylist, path)]);
    await press(studio, 'The client wasn’t there');
    await press(studio, 'Mark as a no-show');
    await expect(page.getByText('Closed before its booked end')).toBeVisible();
    await expect(page.getByText(/· 30\smin/)).toBeHidden();
    await press(page, 'Dispute the no-show');
    await page.getByLabel('What happened?').fill('I was there at ten.');
    await press(page, 'Send the dispute');
    await expect(studio.getByText('This no-show has been disputed.')).toBeVisible();
  });
});

test('a new time waits among her requests, and a visit that she cancels stays in sight', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const { id } = await make.booking(client, stylist, { startAt: THURSDAY_AT_TEN });
  await client.moveBooking({ id, startAt: '2035-03-08T13:00:00Z' });
  const studio = await open(stylist, '/dashboard');
  await expect(studio.getByText('1 awaits your answer')).toBeVisible();
  await expect(studio.getByText('Would move to Thu 8 Mar at 14:00')).toBeVisible();
  await studio.goto('/requests');
  await expect(studio.getByText('Would move to Thu 8 Mar at 14:00')).toBeVisible();

  const page = await open(client, '/appointments');
  await stylist.cancelBooking({ id });
  await expect(page.getByRole('heading', { name: 'Not going ahead' })).toBeVisible();
  await expect(page.getByRole('link', { name: /Thursday 8 March.*Cancelled/ })).toBeVisible();
});
