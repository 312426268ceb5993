import { expect } from '@playwright/test';
import { DAY, HOUR } from '@tresse/contract/durations';

import type { Person } from '../../server/test/people';
import { PushServices } from '../../server/test/push-services';
import { expectAccessible } from '../support/accessibility';
import { press } from '../support/press';
import { test as base } from '../support/test';

const test = base.extend<{ pushes: PushServices; relayUrl: string }>({
  pushes: ({}, use) => use(new PushServices()),
  relayUrl: async ({ pushes }, use) => {
    await use(await pushes.start());
    pushes.stop();
  },
  ownServer: ({ relayUrl }, use) => use({ env: { PUSH_RELAY_URL: relayUrl } }),
});

const THURSDAY_AT_TEN = '2035-03-08T09:00:00.000Z';

const kindsOf = async (person: Person) =>
  (await person.listNotifications()).items.map(({ kind }) => kind);

test('Check 6: accepting sends a push, and reminders follow 24 h and 2 h before', async ({
  make,
  open,
  clock,
  pushes,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const phone = pushes.phone();
  const onHerPhone = await make.person(client.email);
  await onHerPhone.registerDevice(phone.device);
  const { id } = await make.request(client, stylist, { startAt: THURSDAY_AT_TEN });
  const page = await open(client, `/bookings/${id}`);
  await expect(page.getByText('Awaiting an answer')).toBeVisible();

  const studio = await open(stylist, '/dashboard');
  await expect(studio.getByText(/23\sh\s5\d left to answer/)).toBeVisible();
  await expectAccessible(studio);
  await press(studio, 'Accept the request from Awa Diallo');
  const titles = () => phone.received.map(({ title }) => title);
  await expect.poll(titles).toEqual([expect.stringContaining('Fatou Sow')]);
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Reminder planned' })).toHaveText([
    /Wed 7 Mar at 10:00/,
    /Thu 8 Mar at 08:00/,
  ]);

  await clock.set(new Date(Date.parse(THURSDAY_AT_TEN) - DAY));
  await expect.poll(titles).toHaveLength(2);
  await clock.set(new Date(Date.parse(THURSDAY_AT_TEN) - 2 * HOUR));
  await expect.poll(titles).toHaveLength(3);
  expect(await kindsOf(client)).toEqual(['reminder_h2', 'reminder_h24', 'booking_confirmed']);
});

test('Check 7: a request untouched for 24 h is declined, and the client is told', async ({
  make,
  open,
  clock,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const { id } = await make.request(client, stylist, { startAt: THURSDAY_AT_TEN });
  const page = await open(client, '/appointments');
  await expect(page.getByRole('link', { name: /Box braids.*Awaiting an answer/ })).toBeVisible();

  await clock.advance(DAY);
  await expect(page.getByRole('link', { name: 'Notifications, 1 unread' }).first()).toBeVisible();
  await expect(page.getByText('No upcoming appointments')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await page.getByRole('link', { name: /Box braids.*Expired/ }).click();
  await expect(page.getByText('This request was not answered in time.')).toBeVisible();
  expect(await client.getBooking({ id })).toMatchObject({ status: 'declined' });
  expect(await kindsOf(client)).toEqual(['booking_declined']);
});

test('Check 8: a completed booking takes one review, and the rating follows', async ({
  make,
  open,
  clock,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const { id, endAt } = await make.booking(client, stylist);
  await clock.set(new Date(Date.parse(endAt) + 48 * HOUR));
  await expect.poll(() => kindsOf(client)).toContain('booking_completed');
  const studio = await open(stylist, '/dashboard');
  const rating = studio.getByRole('link', { name: /Average rating/ });
  await expect(rating).toContainText('New');

  const page = await open(client, `/bookings/${id}`);
  await page.getByRole('link', { name: 'Leave a review' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await press(page, 'Publish review');
  await expect(rating).toContainText('4.0');
  await expect(studio.getByRole('radio', { name: 'Week of 5 Mar, 4.0' })).toBeVisible();

  await page.goto(`/bookings/${id}`);
  await expect(page.getByRole('link', { name: 'See the review' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Leave a review' })).toBeHidden();
  await expect(client.reviewBooking({ id, stars: 5 })).rejects.toThrow('already_reviewed');
});

test('Check 9: a cancelled booking has no review button, and the server refuses one', async ({
  make,
  open,
  clock,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const { id, endAt } = await make.booking(client, stylist);
  const page = await open(client, `/bookings/${id}`);
  await press(page, 'Cancel the appointment');
  await press(page.getByRole('dialog'), 'Cancel the appointment');
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();

  await clock.set(new Date(Date.parse(endAt) + 3 * DAY));
  await page.reload();
  await expect(page.getByRole('link', { name: 'Book again' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Leave a review' })).toBeHidden();
  await page.goto(`/bookings/${id}/review`);
  await expect(page.getByText('This appointment can’t be reviewed')).toBeVisible();
  await expect(client.reviewBooking({ id, stars: 1 })).rejects.toThrow('not_possible');
});

test('Check 10: completed bookings of 40, 55 and 30 make a revenue of 125', async ({
  make,
  open,
  clock,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  for (const euros of [40, 55, 30]) {
    const service = { name: `Style at ${euros}`, durationMin: 60, priceCents: euros * 100 };
    const { id: serviceId } = await stylist.addService({ ...service, skill: 'braids' });
    await make.booking(client, stylist, { serviceId });
  }
  const studio = await open(stylist, '/dashboard');
  const revenue = studio.getByRole('link', { name: /Revenue in March/ });
  await expect(revenue).toContainText('0 completed visits · €125 more expected');

  await clock.advance(3 * DAY);
  await expect(revenue.getByText('€125', { exact: true })).toBeVisible();
  await expect(revenue).toContainText('3 completed visits');
  await expect(studio.getByRole('radio', { name: 'Week of 5 Mar, €125' })).toBeVisible();
});
