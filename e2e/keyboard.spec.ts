import { expect, type Locator } from '@playwright/test';

import { day, times } from './support/booking-flow';
import { WIDE } from './support/screens';
import { test } from './support/test';

const MAX_TABS = 40;

async function tabToAndPress(control: Locator, key = 'Enter') {
  const { keyboard } = control.page();
  for (let tabs = 0; !(await control.evaluate((each) => each.matches(':focus'))); tabs++) {
    expect(tabs, 'presses of Tab').toBeLessThan(MAX_TABS);
    await keyboard.press('Tab');
  }
  await keyboard.press(key);
}

test('a client books by keyboard alone, and the focus follows her', async ({ make, open }) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const page = await open(client, `/stylists/${stylist.id}`, WIDE);
  const heading = page.getByRole('heading', { level: 1 });
  const book = page.getByRole('link', { name: 'Book', exact: true });

  await tabToAndPress(book);
  await expect(heading).toBeFocused();
  await page.goBack();
  await expect(book).toBeFocused();

  await tabToAndPress(page.getByRole('link', { name: /Box braids/ }));
  await expect(heading).toBeFocused();
  await tabToAndPress(day(page, 'Monday 5 March'), 'ArrowRight');
  await expect(day(page, 'Tuesday 6 March')).toBeChecked();
  await tabToAndPress(times(page).first());
  await expect(heading).toBeFocused();
  await tabToAndPress(page.getByRole('button', { name: 'Send the request' }));
  await expect(page).toHaveURL(/\/bookings\//);
  await expect(heading).toBeFocused();
});

test('the focus comes back from the place sheet, and goes on into the map', async ({
  make,
  open,
}) => {
  await make.stylist({ displayName: 'Zoé Mapangou' });
  const page = await open(await make.client(), '/?q=Mapangou', WIDE);
  const place = page.getByRole('button', { name: /^Place:/ });
  await tabToAndPress(place);
  await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(place).toBeFocused();

  await tabToAndPress(page.getByRole('button', { name: 'Map', exact: true }));
  await expect(page.getByRole('button', { name: 'Hide the map' })).toBeFocused();
  const pin = page.getByRole('button', { name: /^Stylist, from/ });
  await tabToAndPress(pin);
  await expect(page.locator(':focus')).toContainText('Zoé Mapangou');
  await tabToAndPress(page.getByRole('button', { name: 'Close' }));
  await expect(pin).toBeFocused();
});

test.describe('at a desk', () => {
  test.use(WIDE);

  test('Enter on a mistyped address leaves her in the field, to mend it', async ({ page }) => {
    await page.goto('/sign-in');
    const field = page.getByLabel('Email address');
    await field.fill('awa@example');
    await field.press('Enter');
    await expect(field).toHaveAttribute('aria-invalid', 'true');
    await page.keyboard.type('.com', { delay: 20 });
    await expect(field).toHaveValue('awa@example.com');
  });
});

test('the keyboard never reaches a tab that she has left', async ({ make, open }) => {
  const page = await open(await make.client(), '/', WIDE);
  await expect(page.getByRole('searchbox')).toBeVisible();
  // Tabbing there could cross the cards of every stylist that other tests have made.
  await page.getByRole('link', { name: /^Account/ }).press('Enter');
  await expect(page.getByRole('link', { name: /Edit/ })).toBeVisible();
  for (let tabs = 0; tabs < MAX_TABS / 2; tabs++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }

  await page.goBack();
  await tabToAndPress(page.getByRole('button', { name: /^Place:/ }));
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a stylist keeps the focus as she accepts, and picks a date with the arrows', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  await make.request(client, stylist);
  const page = await open(stylist, '/dashboard', WIDE);
  const accept = page.getByRole('button', { name: /^Accept the request/ });
  await tabToAndPress(accept);
  await expect(accept).toBeHidden();
  await expect(page.locator('main :focus')).toContainText('No pending requests');

  await page.goto('/studio/new-booking?date=2035-03-07');
  await tabToAndPress(page.getByRole('button', { name: /^Day,/ }));
  await tabToAndPress(page.getByRole('button', { name: /7 March 2035, selected/ }), 'ArrowDown');
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Day, Thu 15 Mar' })).toBeVisible();
});
