import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { choose, field } from './support/fields';
import { press } from './support/press';
import { WIDE } from './support/screens';
import { test } from './support/test';

const WEEKDAYS = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' }));

const column = (page: Page, day: string) => page.getByRole('group', { name: day });

/** The hours of the clock between which a visit is drawn, to the nearest quarter. */
async function drawnBetween(page: Page, day: string, name: RegExp) {
  const visit = column(page, day).getByRole('link', { name });
  await expect(visit).toBeAttached();
  const [whole, block] = await Promise.all([column(page, day).boundingBox(), visit.boundingBox()]);
  if (!whole || !block) throw new Error('The visit is not drawn.');
  const hourAt = (y: number) => Math.round(((y - whole.y) / whole.height) * 96) / 4;
  return [hourAt(block.y), hourAt(block.y + block.height)];
}

async function tapAt(page: Page, day: string, hour: number) {
  const box = await column(page, day).boundingBox();
  if (!box) throw new Error('The day is not drawn.');
  await page.mouse.click(box.x + box.width / 2, box.y + (box.height * hour) / 24);
}

test('her week is drawn on her own clock, over midnight and a clock change', async ({
  make,
  open,
}) => {
  const [awa, fatou] = await Promise.all([
    make.client({ displayName: 'Awa Diallo' }),
    make.stylist({ hours: WEEKDAYS }),
  ]);
  const request = await make.request(awa, fatou, { startAt: '2035-03-06T09:00:00Z' });
  await fatou.addTimeOff({ from: '2035-03-07', note: 'Training' });
  await fatou.enterBooking({
    id: randomUUID(),
    bookEntryId: (await fatou.addClient({ name: 'Nadia' })).id,
    serviceId: fatou.service.id,
    place: 'salon',
    startAt: '2035-03-24T21:00:00Z',
    durationMin: 360,
  });
  const page = await open(fatou, '/calendar', { ...WIDE, timezoneId: 'America/Martinique' });

  await expect(page.getByText('Shown in Paris time.')).toBeVisible();
  expect(await drawnBetween(page, 'Tuesday 6 March', /Awa.*Awaiting/)).toEqual([10, 11]);
  await expect(column(page, 'Wednesday 7 March').getByText('Training')).toBeInViewport();
  await expect(column(page, 'Monday 5 March').getByTestId('now')).toBeAttached();
  await expectAccessible(page);

  await press(page, 'Next week');
  await press(page, 'Next week');
  await expect(page.getByText(/The clocks go forward 1\sh on Sun 25 Mar/)).toBeVisible();
  expect(await drawnBetween(page, 'Saturday 24 March', /Nadia/)).toEqual([22, 24]);
  expect(await drawnBetween(page, 'Sunday 25 March', /Nadia/)).toEqual([0, 5]);

  await press(page, 'Today');
  await fatou.acceptBooking({ id: request.id });
  await page.getByRole('link', { name: /Awa.*Confirmed/ }).click();
  await expect(page).toHaveURL(`/bookings/${request.id}`);
});

test('she taps a free time and enters a visit for someone new, never over another', async ({
  make,
  open,
}) => {
  const [awa, fatou] = await Promise.all([
    make.client({ displayName: 'Awa Diallo' }),
    make.stylist({ hours: WEEKDAYS }),
  ]);
  await make.booking(awa, fatou, { startAt: '2035-03-06T12:00:00Z' });
  await fatou.addService({
    name: 'Knotless',
    skill: 'braids',
    durationMin: 240,
    priceCents: 6000,
    variants: [
      { row: 'Medium', column: 'Bob', priceCents: 6000, durationMin: 240 },
      { row: 'Small', column: 'Waist', priceCents: 10_000, durationMin: 420 },
    ],
    addOns: [{ name: 'Wash', priceCents: 2000, durationMin: 30 }],
  });
  const page = await open(fatou, '/calendar');

  await press(page, /^Tuesday 6 March, 1\s(appointment|request)/);
  await tapAt(page, 'Tuesday 6 March', 10.7);
  await expect(page.getByRole('heading', { name: 'Tue 6 Mar, 10:30' })).toBeVisible();
  await press(page, /^Add an appointment/);

  await press(page, /^Client,/);
  await press(page, 'New client');
  await field(page, 'Name').fill('Binta Ba');
  await field(page, 'Phone (optional)').fill('+33639982004');
  await press(page, 'Add to my book');
  await choose(page, /^Service,/, /^Knotless/);
  await choose(page, /^Option,/, /^Small, Waist/);
  await page.getByRole('checkbox', { name: /^Wash/ }).click();
  await expect(field(page, 'Price')).toHaveValue('120');
  await expect(page.getByText('another appointment (13:00 – 14:00 · Awa Diallo)')).toBeInViewport();
  await press(page, 'Add to my calendar');
  const refusal = page.getByRole('alert').filter({ hasText: 'This overlaps another' });
  await expect(refusal).toBeVisible();
  await expectAccessible(page);

  await choose(page, /^Starts at,/, '14:00');
  await expect(page.getByText(/This is outside your hours/)).toBeVisible();
  await expect(refusal).toBeHidden();
  await field(page, 'Price').fill('110,50');
  await press(page, 'Add to my calendar');

  await expect(page).toHaveURL(/\/calendar\?.*2035-03-06/);
  expect(await drawnBetween(page, 'Tuesday 6 March', /Binta Ba.*Small, Waist/)).toEqual([14, 21.5]);
  await expect(page.getByText(/^2\sappointments\s· 8\sh\s30/)).toBeVisible();
  await expectAccessible(page);
  const tuesday = { from: '2035-03-06', to: '2035-03-06' };
  expect((await fatou.getCalendar(tuesday)).bookings[1]).toMatchObject({
    priceCents: 11_050,
    clientId: null,
    addOns: [{ name: 'Wash' }],
  });
  const { days } = await fatou.getSlots({ id: fatou.id, serviceId: fatou.service.id, ...tuesday });
  expect(days[0]?.starts.at(-1)).toBe('2035-03-06T11:00:00.000Z');

  await page.goto('/studio/new-booking?date=2035-03-07');
  await press(page, /^Client,/);
  await press(page, 'New client');
  await field(page, 'Phone (optional)').fill('06 39 98 20 04');
  await field(page, 'Private notes (optional)').fill('Tender scalp');
  await press(page, 'It’s the same person');
  await press(page, 'Keep editing');
  await field(page, 'Private notes (optional)').clear();
  await press(page, 'It’s the same person');
  await press(page, /^Same as last time/);
  const starts = page.getByRole('radiogroup', { name: /^Free for 7\sh\s30/ }).getByRole('radio');
  await expect(starts).toHaveText(['09:00']);
  await starts.click();
  await press(page, 'Add to my calendar');
  expect(await drawnBetween(page, 'Wednesday 7 March', /Binta.*Small, Waist/)).toEqual([9, 16.5]);
});

test('a swipe turns the day, and a closed one can be opened for once', async ({ make, open }) => {
  const fatou = await make.stylist({ hours: WEEKDAYS });
  const page = await open(fatou, '/calendar?date=2035-03-09');
  await expect(column(page, 'Friday 9 March')).toBeVisible();

  const screen = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', x: number) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 400 }] });
  await touch('touchStart', 300);
  for (const x of [260, 200, 140]) await touch('touchMove', x);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await tapAt(page, 'Saturday 10 March', 10.1);
  await press(page, /^Add extra hours/);
  await choose(page, /^Ends at,/, '11:15');
  await expectAccessible(page);
  await press(page, 'Open these hours');
  await expect(page.getByText('Extra hours added.')).toBeVisible();

  const saturday = { id: fatou.id, serviceId: fatou.service.id, from: '2035-03-10' };
  const starts = async () => (await fatou.getSlots(saturday)).days[0]?.starts;
  expect(await starts()).toEqual(['2035-03-10T09:00:00.000Z', '2035-03-10T09:15:00.000Z']);

  await page.goto('/studio/hours');
  await press(page, 'Remove hours: Sat 10 Mar, 10:00 – 11:15');
  await expect.poll(starts).toEqual([]);
});

test('she copies a day with a break to others, and settles what is left outside', async ({
  make,
  open,
}) => {
  const [awa, fatou] = await Promise.all([make.client(), make.stylist({ hours: WEEKDAYS })]);
  const kept = await make.booking(awa, fatou, { startAt: '2035-03-06T11:00:00Z' });
  const cancelled = await make.booking(awa, fatou, { startAt: '2035-03-08T15:00:00Z' });
  const page = await open(fatou, '/studio/hours');

  await choose(page, /^End: Monday,/, '12:00');
  await press(page, 'Add hours: Monday');
  await press(page, 'Copy to other days: Monday');
  for (const name of [/^Tuesday/, /^Thursday/]) await page.getByRole('checkbox', { name }).click();
  await press(page, 'Copy');
  await expectAccessible(page);
  await press(page, 'Save');

  await press(page, 'Keep: Tue 6 Mar at 12:00');
  await press(page, 'Cancel: Thu 8 Mar at 16:00');
  await press(page.getByRole('dialog'), 'Cancel the appointment');
  await expect(page.getByRole('link', { name: /Thu 8 Mar.*Cancelled/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Done');

  expect((await fatou.getHours()).hours.filter(({ weekday }) => weekday === 4)).toEqual([
    { weekday: 4, start: '09:00', end: '12:00' },
    { weekday: 4, start: '13:00', end: '15:00' },
  ]);
  expect((await awa.getBooking({ id: kept.id })).status).toBe('confirmed');
  expect((await awa.getBooking({ id: cancelled.id })).status).toBe('cancelled_provider');
});

test('time off taken from the calendar lists the visit inside it', async ({ make, open }) => {
  const [awa, fatou] = await Promise.all([make.client(), make.stylist({ hours: WEEKDAYS })]);
  const { id } = await make.booking(awa, fatou, { startAt: '2035-03-08T09:00:00Z' });
  const page = await open(fatou, '/calendar?date=2035-03-07');

  await press(page, 'Add');
  await press(page, /^Add time off/);
  await press(page, /^Days,/);
  await press(page, /^Wednesday 7 March 2035/);
  await press(page, 'Friday 9 March 2035');
  await press(page, 'Done');
  await field(page, 'Note (optional)').fill('Wedding');
  await press(page, 'Save');

  await expect(page.getByText('Wed 7 Mar – Fri 9 Mar')).toBeVisible();
  await expect(page.getByText('Covers 1 appointment')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Keep: Thu 8 Mar at 10:00');
  await press(page, /^Decide what to do/);
  await page.getByRole('link', { name: /^Thu 8 Mar/ }).click();
  await expect(page.getByText('This is during your time off.')).toBeVisible();
  await page.goBack();
  await page.getByRole('link', { name: 'Move: Thu 8 Mar at 10:00' }).click();
  await page.getByRole('radio', { name: 'Monday 12 March' }).click();
  await press(page, /^10:00/);
  await press(page, /^Suggest Mon 12 Mar/);
  await expect(page.getByText('New time suggested')).toBeVisible();
  await expect(page).toHaveURL(/time-off/);
  await fatou.withdrawMove({ id });
  await press(page, 'Cancel: Thu 8 Mar at 10:00');
  await press(page, 'Cancel the appointment');
  await expect(page.getByText('Covers 1 appointment')).toBeHidden();
  await expect(page).toHaveURL(/time-off/);

  await page.goto('/calendar?date=2035-03-07');
  await page.getByText('Wedding').click();
  await press(page, 'Remove this time off');
  await press(page, 'Remove');
  await expect(page.getByText('Wedding')).toBeHidden();
});

test('her feed follows her diary until she replaces or revokes its link', async ({
  make,
  open,
  request,
}) => {
  const [awa, fatou] = await Promise.all([make.client({ displayName: 'Awa' }), make.stylist()]);
  await make.booking(awa, fatou);
  const page = await open(fatou, '/studio/calendar-feed');
  const link = page.getByText(/calendar\.ics/);
  const confirm = async (name: string) => {
    await press(page, name);
    await page.getByRole('dialog').getByRole('button', { name }).click();
  };

  await press(page, 'Create my private link');
  const first = await link.innerText();
  expect(await (await request.get(first)).text()).toMatch(/SUMMARY:.*Awa/);
  await expectAccessible(page);

  await confirm('Replace the link');
  await expect(link).not.toHaveText(first);
  const second = await link.innerText();
  expect((await request.get(first)).status()).toBe(404);

  await confirm('Turn the feed off');
  await expect(link).toBeHidden();
  expect((await request.get(second)).status()).toBe(404);
});

test('booking a client again keeps the option and add-ons of her visit', async ({ make, open }) => {
  const small = { row: 'Small', column: 'Waist', priceCents: 9000, durationMin: 120 };
  const wash = { name: 'Wash', priceCents: 2000, durationMin: 30 };
  const stylist = await make.stylist({ service: { variants: [small], addOns: [wash] } });
  const { id: bookEntryId } = await stylist.addClient({ name: 'Nadia Sy' });
  const visit = await stylist.enterBooking({
    id: randomUUID(),
    bookEntryId,
    serviceId: stylist.service.id,
    variantId: stylist.service.variants[0]?.id,
    addOnIds: stylist.service.addOns.map(({ id }) => id),
    place: 'salon',
    startAt: '2035-02-05T09:00:00Z',
  });
  await stylist.completeBooking({ id: visit.id });

  const page = await open(stylist, `/bookings/${visit.id}`);
  await page.getByRole('link', { name: 'Book again' }).click();
  await expect(page.getByRole('button', { name: 'Option, Small, Waist' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Wash/ })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Price' })).toHaveValue('110');
});
