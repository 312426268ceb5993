import { expect, type Page } from '@playwright/test';

import { test } from './support/test';

const BUDGET_KB = 400;

// The larger of the two catalogues.
test.use({ locale: 'fr-FR' });

async function expectWithinBudget(page: Page, path: string, sign: string) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(page.locator('#root').getByText(sign).first()).toBeVisible();

  const sizes = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => name.endsWith('.js'))
      .map(({ name, encodedBodySize }) => ({ name, kB: encodedBodySize / 1000 })),
  );
  expect(sizes.filter(({ name }) => /english|french/.test(name))).toHaveLength(1);
  const total = sizes.reduce((sum, { kB }) => sum + kB, 0);
  console.log(`${sign}: ${total.toFixed(1)} kB of JavaScript`);
  expect(total).toBeGreaterThan(0);
  expect(total, JSON.stringify(sizes, null, 2)).toBeLessThanOrEqual(BUDGET_KB);
}

test('Discover keeps to the budget', { tag: '@compressed' }, async ({ page }) => {
  await expectWithinBudget(page, '/', 'Découvrir');
});

test('a stylist’s link keeps to the budget', { tag: '@compressed' }, async ({ page, make }) => {
  await expectWithinBudget(page, `/stylists/${(await make.stylist()).id}`, 'Box braids');
});

test('a skeleton shows while the next screen’s script is on its way', async ({ page }) => {
  await page.goto('/', { waitUntil: 'networkidle' });
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/*.js', (route) => held.then(() => route.continue()));
  const skeleton = page.getByRole('progressbar', { name: 'Chargement' });
  await expect(skeleton).toBeHidden();

  await page.getByRole('link', { name: 'Compte' }).click();
  await expect(skeleton).toBeVisible();
  release();
  await expect(page.getByRole('heading', { name: 'Compte', level: 1 })).toBeVisible();
  await expect(skeleton).toBeHidden();
});
