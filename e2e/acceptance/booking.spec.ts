import { expect, type Page } from '@playwright/test';

import { expectAccessible } from '../support/accessibility';
import { day, shown, times } from '../support/booking-flow';
import { choose, field } from '../support/fields';
import { press } from '../support/press';
import { test } from '../support/test';

const follow = (page: Page, name: string | RegExp) => page.getByRole('link', { name }).click();
const MONDAYS = [{ weekday: 1, start: '09:00', end: '17:00' }];

async function askForMail(page: Page, email: string) {
  await page.goto('/sign-in');
  await page.getByLabel('Email address').fill(email);
  await press(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

test.describe('on an empty marketplace', () => {
  test.use({ ownServer: true });

  test('Check 1: a new client signs in by link and finds Discover empty', async ({
    make,
    page,
    server,
  }) => {
    const email = make.email();
    await askForMail(page, email);
    await page.goto(server.signInMail(email).link);
    await press(page, 'Sign me in');
    await page.getByRole('radio').first().click();
    await page.getByLabel('Your name').fill('Awa');
    await press(page, 'Continue');
    await expect(page.getByText('No stylist matches')).toBeVisible();
  });

  test('Check 2: a stylist appears in Discover once a curator approves her', async ({
    make,
    open,
    page,
    server,
  }) => {
    const email = make.email();
    await askForMail(page, email);
    await page.getByRole('textbox').fill(server.codeFor(email));
    await page.getByRole('radio', { name: /I’m a stylist/ }).click();
    await field(page, 'Your name').fill('Fatou Sow');
    await press(page, 'Continue');
    await page.getByRole('checkbox', { name: 'Braids' }).click();
    await field(page, 'Your address').fill('8 rue de Paris, Montreu');
    await page.getByRole('group', { name: 'Suggested towns' }).getByRole('button').first().click();
    await expect(field(page, 'Your address')).toHaveValue(/^8 rue de Paris, Montreuil, /);
    await press(page, 'Save and apply');
    await follow(page, /Your styles and prices/);
    await follow(page, 'Templates');
    await page.getByRole('checkbox', { name: /^Box braids/ }).click();
    await page.getByRole('checkbox', { name: /^Cornrows/ }).click();
    await press(page, 'Add 2 services');
    await expect(page.getByRole('link', { name: /Cornrows/ })).toBeVisible();

    const discover = await open(await make.client(), '/');
    await expect(discover.getByText('No stylist matches')).toBeVisible();

    const desk = await open(await make.curator(), '/curation');
    await desk.getByRole('button', { name: /Fatou Sow/ }).click();
    await expect(desk.getByText('Box braids')).toBeVisible();
    await expectAccessible(desk);
    await press(desk, 'Approve');
    await expect(desk.getByText('No applications to review')).toBeVisible();
    await discover.reload();
    await expect(discover.getByRole('link', { name: /Fatou Sow/ })).toBeVisible();
  });
});

test('Check 3: with Monday from 09:00 to 17:00, a 3-hour service starts by 14:00', async ({
  make,
  open,
  page,
}) => {
  const stylist = await make.stylist({ hours: [], service: { durationMin: 180 } });
  const studio = await open(stylist, '/studio/hours');
  await press(studio, 'Add hours: Monday');
  await choose(studio, /^End: Monday,/, '17:00');
  await press(studio, 'Save');
  await expect.poll(async () => (await stylist.getHours()).hours).toEqual(MONDAYS);
  await expectAccessible(studio);
  await page.goto(`/book/${stylist.id}?serviceId=${stylist.service.id}`);
  await expect(times(page).last()).toHaveText('14:00until 17:00');
  await expect(times(page).first()).toHaveText(/^10:/);
  await expectAccessible(page);
});

test('Check 4: time off from 12:00 to 13:00 removes the slots that overlap it', async ({
  make,
  open,
  page,
}) => {
  const stylist = await make.stylist({ hours: MONDAYS, service: { durationMin: 180 } });
  await page.goto(`/book/${stylist.id}?serviceId=${stylist.service.id}`);
  await expect(times(page).first()).toHaveText(/^10:/);

  const studio = await open(stylist, '/studio/time-off');
  await press(studio, 'Add time off');
  await studio.getByRole('switch', { name: 'Whole days' }).click();
  await press(studio, 'Save');
  await expect(studio.getByRole('button', { name: '12:00 – 13:00' })).toBeVisible();
  await expectAccessible(studio);
  await page.reload();
  await expect(times(page)).toHaveText([/^13:00/, /^13:15/, /^13:30/, /^13:45/, /^14:00/]);
});

test('Check 5: the second client to confirm a slot is told that it was just taken', async ({
  make,
  open,
}) => {
  const [awa, binta, stylist] = await Promise.all([make.client(), make.client(), make.stylist()]);
  const first = await open(awa, `/book/${stylist.id}`);
  await first.getByRole('button', { name: /Box braids/ }).click();
  const second = await open(binta, `/book/${stylist.id}?serviceId=${stylist.service.id}`);
  for (const page of [first, second]) {
    await day(page, 'Thursday 8 March').click();
    await times(page, '15:00').click();
  }
  await second.getByLabel('Note for the stylist').fill('4C hair');
  await expectAccessible(second);

  await press(first, 'Send the request');
  await expect(first).toHaveURL(/\/bookings\//);
  await press(second, 'Send the request');
  await expect(shown(second, 'This time was just taken')).toBeVisible();
  await expect(day(second, 'Thursday 8 March')).toBeChecked();
  await expect(times(second, '15:00')).toBeHidden();
  expect((await stylist.listBookings()).items).toHaveLength(1);
  await times(second, '16:00').click();
  await expect(second.getByLabel('Note for the stylist')).toHaveValue('4C hair');
});
