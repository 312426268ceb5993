import { expect, type Page } from '@playwright/test';

import { jpeg } from '../server/test/pictures/pictures';
import { expectAccessible } from './support/accessibility';
import { day, shown, times } from './support/booking-flow';
import { choosePictures } from './support/pictures';
import { press } from './support/press';
import { test } from './support/test';

const title = (page: Page) => page.getByRole('heading', { level: 1 });

const KNOTLESS = {
  name: 'Knotless',
  description: 'Light on the roots.',
  hair: 'brought' as const,
  hairPacks: 4,
  preparation: 'Come washed and detangled.',
  variants: [
    { row: 'Jumbo', column: 'Bob', priceCents: 4000, durationMin: 150 },
    { row: 'Small', column: 'Bob', priceCents: 7000, durationMin: 300 },
    { row: 'Small', column: 'Waist', priceCents: 10000, durationMin: 420 },
  ],
  addOns: [{ name: 'Wash', priceCents: 2000, durationMin: 30 }],
};

test('a client sees the true price and end of a long style, and books it for her child', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist({ service: KNOTLESS })]);
  const page = await open(client, `/stylists/${stylist.id}`);
  await page.getByRole('link', { name: 'Book', exact: true }).click();
  await page.getByRole('button', { name: /Knotless/ }).click();
  await page.getByRole('radio', { name: 'Small' }).click();
  await expect(shown(page, 'From €70')).toBeVisible();
  await page.getByRole('radio', { name: /Waist/ }).click();
  await page.getByRole('checkbox', { name: /Wash/ }).click();
  await expect(shown(page, '€120')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Continue');
  await day(page, 'Friday 9 March').click();
  await expect(times(page).last()).toHaveText('10:30until 18:00');
  await expectAccessible(page);
  await times(page, '10:00').click();

  await expect(shown(page, 'You’ll need 4 packs of hair.')).toBeVisible();
  await expect(shown(page, 'Come washed and detangled.')).toBeVisible();
  await page.getByRole('switch', { name: /someone else/ }).click();
  await page.getByLabel('Their first name').fill('Maya');
  await choosePictures(page, 'Add a photo', { 'idea.jpg': await jpeg() });
  await expect(page.getByRole('button', { name: 'Send the request' })).toBeEnabled();

  await page.goBack();
  await expect(day(page, 'Friday 9 March')).toBeChecked();
  await page.goBack();
  await expect(page.getByRole('radio', { name: /Waist/ })).toBeChecked();
  await press(page, 'Continue');
  await expect(day(page, 'Friday 9 March')).toBeChecked();
  await times(page, '09:00').click();
  await expect(shown(page, 'Fri 9 Mar · 09:00 – 16:30')).toBeVisible();
  await press(page, 'Send the request');
  await expect(page).toHaveURL(/\/bookings\//);
  expect(await stylist.getBooking({ id: page.url().slice(-36) })).toMatchObject({
    variantName: 'Small, Waist',
    addOns: [{ name: 'Wash' }],
    priceCents: 12000,
    forName: 'Maya',
    photos: [{}],
  });

  await page.goBack();
  await expect(title(page)).toHaveText('Fatou Sow');
});

test('a mother adds her child to the visit, and the stylist sees who has what', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  await stylist.addService({ ...KNOTLESS, skill: 'braids', priceCents: 0, durationMin: 15 });
  const page = await open(client, `/book/${stylist.id}?serviceId=${stylist.service.id}`);
  await press(page, 'Add a person or a service');
  await page.getByRole('button', { name: /^Knotless/ }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /Bob/ }).click();
  await day(page, 'Friday 9 March').click();
  await expect(times(page).last()).toHaveText('14:30until 18:00');
  await times(page, '10:00').click();

  await expect(shown(page, 'You’ll need 4 packs of hair.')).toBeVisible();
  await page.getByLabel('2. Knotless, Jumbo, Bob').fill('Maya');
  await expectAccessible(page);
  await press(page, 'Send the request');
  await expect(title(page)).toHaveText('Box braids + Knotless');
  await expect(page).toHaveURL(/\/bookings\//);

  const hers = await open(stylist, '/dashboard');
  await expect(hers.getByText('+ Knotless · Jumbo, Bob · For Maya')).toBeVisible();
  await expect(hers.getByText('€90')).toBeVisible();
});

test('Back from the times shows the visit as she left it there', async ({ make, open }) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist({ service: KNOTLESS })]);
  await stylist.addService({ name: 'Trim', skill: 'braids', priceCents: 1500, durationMin: 30 });
  const page = await open(client, `/book/${stylist.id}?serviceId=${stylist.service.id}`);
  await page.getByRole('radio', { name: 'Small' }).click();
  await page.getByRole('radio', { name: /Waist/ }).click();
  await press(page, 'Continue');
  await press(page, 'Add a person or a service');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Knotless/ })
    .click();
  await page.getByRole('dialog').getByRole('radio', { name: /Bob/ }).click();
  await expect(shown(page, '€140')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('radio', { name: /Waist/ })).toBeChecked();
  await expect(shown(page, '€140')).toBeVisible();
  await press(page, 'Continue');
  await press(page, 'Remove Knotless · Small, Waist');

  await page.goBack();
  await expect(page.getByRole('radio', { name: /Bob/ })).toBeChecked();
  await page.getByRole('checkbox', { name: /Wash/ }).click();
  await press(page, 'Continue');
  await expect(shown(page, 'Knotless · Jumbo, Bob · Wash')).toBeVisible();

  await press(page, 'Add a person or a service');
  await page.getByRole('dialog').getByRole('button', { name: /^Trim/ }).click();
  await press(page, 'Remove Knotless · Jumbo, Bob');
  await page.goBack();
  await expect(title(page)).toHaveText('Choose a service');
});

test('a visitor books a home visit, and loses nothing by signing in from the mailed link', async ({
  browser,
  context,
  make,
  page,
  server,
}) => {
  const stylist = await make.stylist();
  await stylist.saveRules({ ...(await stylist.getOwnProvider()).rules, homeVisitFeeCents: 1500 });
  await page.goto(`/book/${stylist.id}?serviceId=${stylist.service.id}`);
  await page.getByRole('radio', { name: 'At my home' }).click();
  await expect(page.getByText(/travel fee of €15/)).toBeVisible();
  await times(page, '14:00').click();
  await page.getByLabel('Your address').fill('3 rue des Lilas, Versail');
  await page.getByRole('group', { name: 'Suggested towns' }).getByRole('button').first().click();
  await expect(page.getByLabel('Your address')).toHaveValue(/^3 rue des Lilas, Versailles/);
  await expect(page.getByText(/about \d+ km further than this stylist travels/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in to book' })).toBeDisabled();
  await expectAccessible(page);
  await page.getByLabel('Your address').fill('3 rue des Lilas, 93100 Montreuil');
  await page.getByLabel('Note for the stylist').fill('Door code 4512');
  await press(page, 'Sign in to book');
  const email = make.email();
  await page.getByLabel('Email address').fill(email);
  await press(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const { link } = server.signInMail(email);
  expect(link).not.toMatch(/Lilas|Door/);
  await page.close();

  const warning = 'You started booking somewhere else';
  const otherBrowser = await browser.newPage();
  await otherBrowser.goto(link);
  await expect(otherBrowser.getByText(warning)).toBeVisible();
  await otherBrowser.close();

  const tab = await context.newPage();
  await tab.goto(link);
  await expect(tab.getByRole('button', { name: 'Sign me in' })).toBeVisible();
  await expect(tab.getByText(warning)).toBeHidden();
  await press(tab, 'Sign me in');
  await tab.getByLabel('Your name').fill('Awa');
  await expect(tab.getByRole('textbox')).toHaveCount(1);
  await press(tab, 'Continue');
  await expect(title(tab)).toHaveText('Confirm your request');
  await tab.reload();
  await expect(tab.getByLabel('Your address')).toHaveValue('3 rue des Lilas, 93100 Montreuil');
  await tab.getByRole('button', { name: /Montreuil.*Move the pin/ }).click();
  await tab.locator('canvas').click({ position: { x: 40, y: 40 } });
  await press(tab, 'Done');
  await press(tab, 'Send the request');
  await expect(tab).toHaveURL(/\/bookings\//);
  const booking = await stylist.acceptBooking({ id: tab.url().slice(-36) });
  expect(booking).toMatchObject({ note: 'Door code 4512', town: 'Montreuil', priceCents: 6500 });
  const [town] = (await stylist.suggestPlaces({ q: '93100 Montreuil' })).items;
  expect(booking.lng).toBeLessThan(town?.lng ?? NaN);
});

test.describe('in February', () => {
  test.use({ ownServer: true });

  test('Monday evening in Martinique is two days in Paris, with the zone noted', async ({
    clock,
    make,
    page,
  }) => {
    await clock.set('2036-02-01T08:00:00Z');
    const stylist = await make.stylist({
      profile: { addressText: 'Fort-de-France' },
      hours: [{ weekday: 1, start: '18:00', end: '22:00' }],
    });
    await page.goto(`/book/${stylist.id}?serviceId=${stylist.service.id}`);
    await expect(day(page, 'Monday 4 February')).toBeChecked();
    await expect(times(page)).toHaveCount(4);
    await expect(page.getByText('The stylist is on Martinique time.')).toBeVisible();
    await day(page, 'Tuesday 5 February').click();
    await expect(times(page)).toHaveCount(9);
    await times(page, '02:00').click();
    await expect(page.getByText('Mon 4 Feb at 21:00, Martinique time')).toBeVisible();
  });
});
