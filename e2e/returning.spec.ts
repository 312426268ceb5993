import { expect } from '@playwright/test';
import { DAY } from '@tresse/contract/durations';

import { jpeg } from '../server/test/pictures/pictures';
import { expectAccessible } from './support/accessibility';
import { day, shown, times } from './support/booking-flow';
import { press } from './support/press';
import { WIDE } from './support/screens';
import { test } from './support/test';

const WASH = { name: 'Wash', priceCents: 2000, durationMin: 30 };

test('from a profile, a client books a simple service on the day she likes in 4 taps', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const page = await open(client, `/stylists/${stylist.id}`);
  await page.evaluate(
    `window.taps = 0; addEventListener('pointerdown', () => window.taps++, true)`,
  );

  await page.getByRole('link', { name: /Box braids/ }).tap();
  await day(page, 'Wednesday 7 March').tap();
  await times(page, '10:00').tap();
  await page.getByRole('button', { name: 'Send the request' }).tap();
  await expect(page).toHaveURL(/\/bookings\//);
  expect(await page.evaluate('window.taps')).toBe(4);
  expect((await stylist.listBookings()).items).toMatchObject([
    { status: 'requested', startAt: '2035-03-07T09:00:00.000Z' },
  ]);
});

test('a photo of her work opens the booking of that look', async ({ make, page }) => {
  const stylist = await make.stylist();
  const draft = { name: 'Fulani braids', skill: 'braids', durationMin: 270 } as const;
  const look = await stylist.addService({ ...draft, priceCents: 8500 });
  const photo = await stylist.uploadPhoto(await jpeg());
  await stylist.addPortfolioItem({ photoId: photo.id, skill: 'braids', serviceId: look.id });

  await page.goto(`/stylists/${stylist.id}`);
  await page.getByRole('link', { name: 'Book this look' }).click();
  await expect(times(page).last()).toHaveText('13:30until 18:00');
  await expect(shown(page, 'Fulani braids')).toBeVisible();
});

test('a client waits for a better day, and moves her visit to it', async ({ make, open }) => {
  const hours = [{ weekday: 6, start: '10:00', end: '11:00' }];
  const [client, other, stylist] = await Promise.all([
    make.client(),
    make.client(),
    make.stylist({ hours }),
  ]);
  const held = await make.booking(other, stylist);
  const { id } = await make.booking(client, stylist);
  const page = await open(client, `/bookings/${id}/move`);
  await day(page, 'Saturday 10 March, full').click();
  await press(page, 'Join the waitlist');
  await expect(page.getByText('You are on the waitlist')).toBeVisible();

  await other.cancelBooking({ id: held.id });
  await page.goto('/inbox');
  await page.getByText('A slot has opened up with Fatou Sow').click();
  await times(page, '10:00').click();
  await press(page, 'Move that one instead');
  await press(page, /^Suggest Sat 10 Mar/);
  await expect(page).toHaveURL(`/bookings/${id}`);
  expect((await client.listBookings()).items).toMatchObject([
    { id, proposal: { startAt: held.startAt } },
  ]);
  await page.goBack();
  await expect(page).toHaveURL('/inbox');
});

test('a client waits for a full day, is told of a cancellation and books it', async ({
  make,
  open,
}) => {
  const hours = [{ weekday: 6, start: '10:00', end: '11:30' }];
  const [client, other, stylist] = await Promise.all([
    make.client(),
    make.client(),
    make.stylist({ hours, service: { addOns: [WASH] } }),
  ]);
  const held = await make.booking(other, stylist);
  const page = await open(client, `/book/${stylist.id}?serviceId=${stylist.service.id}`, WIDE);
  await page.getByRole('checkbox', { name: /Wash/ }).click();
  await press(page, 'Continue');
  await expect(day(page, 'Saturday 17 March')).toBeChecked();
  await press(page, 'Later days');
  await expect(day(page, 'Saturday 24 March')).toBeInViewport();
  await press(page, 'Open the calendar');
  await press(page, 'Saturday 10 March 2035');
  await expect(day(page, 'Saturday 10 March, full')).toBeInViewport();
  await press(page, 'Join the waitlist');
  await expect(page.getByText('You are on the waitlist')).toBeVisible();
  await expectAccessible(page);

  await other.cancelBooking({ id: held.id });
  await page.goto('/inbox');
  await page.getByText('A slot has opened up with Fatou Sow').click();
  await expect(day(page, 'Saturday 10 March')).toBeChecked();
  await times(page, '10:00').click();
  await press(page, 'Send the request');
  await expect(page).toHaveURL(/\/bookings\//);
  expect((await client.listBookings()).items).toMatchObject([{ addOns: [WASH] }]);
  expect((await client.listWaits()).items).toEqual([]);
});

test.describe('weeks later', () => {
  test.use({ ownServer: true });

  test('a nudge leads to booking again with the same options', async ({ clock, make, open }) => {
    const [client, stylist] = await Promise.all([
      make.client(),
      make.stylist({ service: { addOns: [WASH], redoAfterWeeks: 2 } }),
    ]);
    const same = {
      place: 'client',
      addressText: '3 rue des Lilas, Paris',
      forName: 'Maya',
      note: '4C hair',
    } as const;
    const addOnIds = stylist.service.addOns.map(({ id }) => id);
    const visit = await make.booking(client, stylist, { ...same, addOnIds });
    await clock.set(new Date(Date.parse(visit.endAt) + 14 * DAY));

    const page = await open(client, '/inbox');
    await page.getByText('Time to redo your style?').click();
    await times(page).first().click();
    await press(page, 'Send the request');
    await expect(page).toHaveURL(/\/bookings\//);
    const { items } = await client.listBookings({ view: 'upcoming' });
    expect(items).toMatchObject([{ ...same, addOns: [WASH], priceCents: 7000 }]);
  });
});

test.describe('in the demo', () => {
  test.use({ ownServer: { command: 'demo' } });

  test('a newcomer books with one-tap sign-in, as a client with a wait, a nudge and favourites', async ({
    page,
  }) => {
    await page.goto('/?q=Fatou');
    await page.getByRole('link', { name: /Fatou Keïta/ }).click();
    await page
      .getByRole('link', { name: /^Knotless/ })
      .first()
      .click();
    await page.getByRole('radio', { name: /€/ }).first().click();
    await press(page, 'Continue');
    await times(page).first().click();
    await press(page, 'Sign in to book');
    await press(page, 'As a client');
    await press(page, 'Send the request');
    await expect(page).toHaveURL(/\/bookings\//);

    await page.goto('/appointments');
    await expect(page.getByRole('button', { name: /^Leave the waitlist/ })).toBeVisible();
    await page.goto('/favourites');
    await expect(page.getByRole('button', { name: /^Remove .* from favourites/ })).toHaveCount(3);
    await page.goto('/inbox');
    await expect(page.getByText(/redo your style/).first()).toBeVisible();
  });
});
