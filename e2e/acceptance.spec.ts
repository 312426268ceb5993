import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { test } from './support/test';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const times = (page: Page) => page.getByRole('button', { name: /^\d\d:\d\d$/ });
const MONDAYS = [{ weekday: 1, start: '09:00', end: '17:00' }];

test.describe('on an empty marketplace', () => {
  test.use({ ownServer: true });

  test('check 2: a stylist appears in Discover once a curator approves her', async ({
    make,
    open,
    page,
  }) => {
    await make.applicant();
    await page.goto('/');
    await expect(page.getByText('No stylist matches')).toBeVisible();

    const desk = await open(await make.curator(), '/curation');
    await desk.getByRole('button', { name: /Fatou Sow/ }).click();
    await expect(desk.getByText('Box braids')).toBeVisible();
    await expectAccessible(desk);
    await press(desk, 'Approve');
    await expect(desk.getByText('No application is waiting')).toBeVisible();
    await page.reload();
    await expect(page.getByRole('link', { name: /Fatou Sow/ })).toBeVisible();
  });

  test('checks 3 and 4: slots follow her hours and her time off', async ({ make, open, page }) => {
    const stylist = await make.stylist({ hours: [], service: { durationMin: 180 } });
    const studio = await open(stylist, '/studio/hours');
    await press(studio, 'Add hours: Monday');
    await press(studio, 'Save');
    await expect.poll(async () => (await stylist.getHours()).hours).toEqual(MONDAYS);
    await expectAccessible(studio);
    await page.goto(`/book/${stylist.id}?serviceId=${stylist.service.id}`);
    await expect(times(page).last()).toHaveText('14:00');
    await expect(times(page).first()).toHaveText(/^10:/);
    await expectAccessible(page);

    await studio.goto('/studio/time-off');
    await studio.getByRole('switch', { name: 'Whole days' }).click();
    await press(studio, 'Add time off');
    await expect(studio.getByText(/at 12:00 – .* at 13:00/)).toBeVisible();
    await expectAccessible(studio);
    await page.reload();
    await expect(times(page)).toHaveText(['13:00', '13:15', '13:30', '13:45', '14:00']);
  });
});

test('check 5: the second client to confirm a slot is told that it was just taken', async ({
  make,
  open,
}) => {
  const [awa, binta, stylist] = await Promise.all([make.client(), make.client(), make.stylist()]);
  const first = await open(awa, `/book/${stylist.id}`);
  await first.getByRole('radio', { name: /Box braids/ }).click();
  await press(first, 'Continue');
  const second = await open(binta, `/book/${stylist.id}?serviceId=${stylist.service.id}`);
  for (const page of [first, second]) await press(page, '15:00');
  await second.getByLabel('Note for the stylist').fill('4C hair');
  await expectAccessible(second);

  await press(first, 'Send the request');
  await expect(first.getByText('Awaiting an answer')).toBeVisible();
  await press(second, 'Send the request');
  await expect(second.getByRole('alert').getByText('This time was just taken')).toBeVisible();
  await expect(second.getByRole('button', { name: '15:00' })).toBeHidden();
  expect((await stylist.listBookings()).items).toHaveLength(1);
  await press(second, '16:00');
  await expect(second.getByLabel('Note for the stylist')).toHaveValue('4C hair');
});

test('a stylist accepts one request and declines another, and the client sees both', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const first = await make.request(client, stylist);
  const second = await make.request(client, stylist, { startAt: first.endAt });
  const studio = await open(stylist, '/dashboard');
  await studio
    .getByRole('link', { name: /left to answer/ })
    .first()
    .click();
  await expect(studio.getByRole('button', { name: 'Accept' })).toBeVisible();
  await expectAccessible(studio);
  await press(studio, 'Accept');
  await expect(studio.getByText('Confirmed')).toBeVisible();
  await studio.goto(`/bookings/${second.id}`);
  await press(studio, 'Decline');
  await studio.getByLabel('Reason, which the client will read').fill('Away that day');
  await press(studio, 'Decline the request');
  await expect(studio.getByText('Declined')).toBeVisible();

  const page = await open(client, '/appointments');
  await expect(page.getByRole('link', { name: /Box braids.*Confirmed/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Past' }).click();
  await page.getByRole('link', { name: /Declined/ }).click();
  await expect(page.getByText('Away that day')).toBeVisible();
});

test.describe('on a fresh install', () => {
  test.use({ ownServer: true });

  test('check 1: a new client signs in by link and finds Discover empty', async ({
    make,
    page,
    server,
  }) => {
    const email = make.email();
    await page.goto('/sign-in');
    await page.getByLabel('Email address').fill(email);
    await press(page, 'Send me a code');
    await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
    await page.goto(server.signInMail(email).link);
    await press(page, 'Sign me in');
    await page.getByRole('radio').first().click();
    await page.getByLabel('Your name').fill('Awa');
    await press(page, 'Continue');
    await expect(page.getByText('No stylist matches')).toBeVisible();
  });
});
