import { expect, type Locator } from '@playwright/test';

import { times } from './support/booking-flow';
import { field } from './support/fields';
import { test } from './support/test';

/** The second half waits for what the first brings, yet is dated 200 ms later on any machine. */
async function doubleTap(control: Locator, brought: Locator): Promise<void> {
  const page = control.page();
  const browser = await page.context().newCDPSession(page);
  await control.scrollIntoViewIfNeeded();
  const box = await control.boundingBox();
  if (!box) throw new Error('There is nothing to tap.');
  const touchPoints = [{ x: box.x + box.width * 0.7, y: box.y + box.height / 2 }];
  const tapAt = async (timestamp: number) => {
    await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await browser.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  };
  const seconds = Date.now() / 1000;
  await tapAt(seconds);
  await expect(brought).toBeVisible();
  await tapAt(seconds + 0.2);
}

test('a double tap does not press what its first half brings, but steps twice', async ({
  make,
  open,
}) => {
  const page = await open(await make.stylist(), '/studio/services');
  const templates = page.getByRole('link', { name: 'Templates' });
  await templates.tap();
  await page.getByRole('checkbox', { name: /^Knotless braids/ }).tap();
  await doubleTap(page.getByRole('button', { name: 'Add 1 service' }), templates);
  await page.getByRole('link', { name: /Knotless braids/ }).click({ trial: true });
  await expect(page).toHaveURL('/studio/services');

  await page.goto('/studio/rules');
  await doubleTap(
    page.getByRole('button', { name: /^Increase/ }).first(),
    page.getByText(/^15\smin$/),
  );
  await expect(page.getByText(/^30\smin$/)).toBeVisible();
});

test('a step cannot be sent again while its booking is being read back', async ({ make, open }) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  await make.request(client, stylist);
  const page = await open(stylist, '/requests');
  const accept = page.getByRole('button', { name: /^Accept/ });
  await expect(accept).toBeVisible();
  await page.route('**/api/**', async (route) => {
    if (route.request().method() !== 'GET') await route.continue();
  });

  await accept.tap();
  await expect(page.getByText(/^Accepted\./)).toBeVisible();
  await expect(accept).toHaveAttribute('aria-busy', 'true');
});

test('typing on a touch screen frames nothing, until Tab is pressed', async ({ page }) => {
  await page.goto('/account');
  const signIn = page.getByRole('link', { name: 'Sign in' });
  await signIn.tap();
  await field(page, 'Email address').pressSequentially('awa');
  await page.goBack();
  await expect(signIn).toBeFocused();
  await expect(signIn).toHaveCSS('outline-style', 'none');

  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toHaveCSS('outline-style', 'solid');
});

test('a field left empty comes back into view with its label', async ({ make, open }) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const page = await open(client, `/book/${stylist.id}?serviceId=${stylist.service.id}`);
  await page.setViewportSize({ width: 360, height: 560 });
  await page.getByRole('radio', { name: 'At my home' }).tap();
  await times(page, '14:00').tap();
  await field(page, 'Your address').evaluate((input) => {
    let list = input.parentElement;
    while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    const { top, height } = input.getBoundingClientRect();
    if (list) list.scrollTop += top + height / 2 - list.getBoundingClientRect().top;
  });
  const label = page.getByText('Your address', { exact: true });
  await expect(label).not.toBeInViewport();

  await page.getByRole('button', { name: /^Send/ }).tap();
  await expect(field(page, 'Your address')).toBeFocused();
  await expect(label).toBeInViewport({ ratio: 1 });
});
