import { expect, type Locator } from '@playwright/test';

import { times } from './support/booking-flow';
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
  await tabToAndPress(times(page).first());
  await expect(heading).toBeFocused();
  await tabToAndPress(page.getByRole('button', { name: 'Send the request' }));
  await expect(page).toHaveURL(/\/bookings\//);
  await expect(heading).toBeFocused();
});
