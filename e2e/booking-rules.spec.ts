import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { times } from './support/booking-flow';
import { choose, field } from './support/fields';
import { press } from './support/press';
import { test } from './support/test';

const MORNINGS = [1, 2, 3].map((weekday) => ({ weekday, start: '09:00', end: '13:00' }));

const startingAt = (...starts: string[]) => starts.map((start) => new RegExp(`^${start}`));

async function saveRules(page: Page) {
  await press(page, 'Save');
  await expect(page.getByText('Rules saved.')).toBeVisible();
}

test('her pause, travel time and fee reach the client', async ({ make, open }) => {
  const [awa, fatou] = await Promise.all([
    make.client(),
    make.stylist({ hours: MORNINGS, profile: { mode: 'both' } }),
  ]);
  const studio = await open(fatou, '/studio/rules');
  await press(studio, 'Increase: Break after each visit');
  await press(studio, 'Increase: Travel time, each way');
  await field(studio, 'Travel fee').fill('12');
  await expectAccessible(studio);
  await saveRules(studio);
  await make.booking(awa, fatou, { startAt: '2035-03-06T09:00:00Z' });

  const page = await open(awa, `/book/${fatou.id}?serviceId=${fatou.service.id}&date=2035-03-06`);
  await expect(times(page)).toHaveText(startingAt('11:15', '11:30', '11:45', '12:00'));
  await page.getByRole('radio', { name: 'At my home' }).click();
  await expect(times(page)).toHaveText(startingAt('11:30', '11:45'));
  await expect(page.getByText('€62').first()).toBeVisible();
});

test('her notice, fixed starts and daily cap reach the client', async ({ make, open }) => {
  const [awa, fatou] = await Promise.all([make.client(), make.stylist({ hours: MORNINGS })]);
  const studio = await open(fatou, '/studio/rules');
  await choose(studio, /^Add a start time/, '09:00');
  await choose(studio, /^Add a start time/, '11:00');
  await choose(studio, /^Notice you need/, '2 days');
  await press(studio, 'Increase: Visits a day, at most');
  await saveRules(studio);

  const page = await open(awa, `/book/${fatou.id}?serviceId=${fatou.service.id}`);
  await expect(page.getByRole('radio', { name: 'Wednesday 7 March' })).toBeChecked();
  await expect(times(page)).toHaveText(startingAt('09:00', '11:00'));

  await make.booking(awa, fatou);
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Wednesday 7 March, full' })).toBeVisible();
});

test('a returning client is confirmed at once, and a new one still waits', async ({
  make,
  open,
}) => {
  const [awa, binta, fatou] = await Promise.all([make.client(), make.client(), make.stylist()]);
  await make.booking(awa, fatou);
  const book = async () => (await fatou.listClients({})).items.map(({ id }) => id);
  await expect.poll(book).toHaveLength(1);
  const lastMonth = await fatou.enterBooking({
    id: randomUUID(),
    bookEntryId: String((await book())[0]),
    serviceId: fatou.service.id,
    place: 'salon',
    startAt: '2035-02-05T09:00:00Z',
  });
  await fatou.completeBooking({ id: lastMonth.id });

  const studio = await open(fatou, '/studio/rules');
  await studio.getByRole('switch', { name: /^Auto-confirm returning clients/ }).click();
  await saveRules(studio);

  const page = await open(awa, `/book/${fatou.id}?serviceId=${fatou.service.id}`);
  await times(page).first().click();
  await press(page, 'Send the request');
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  expect((await make.request(binta, fatou)).status).toBe('requested');
});
