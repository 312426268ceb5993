import { expect } from '@playwright/test';

import { test } from './support/test';

// The goal is 400 kB and is not met yet. Until it is, this keeps the first screen from growing.
const BUDGET_KB = 430;

test('the first screen keeps to its budget', { tag: '@compressed' }, async ({ page }) => {
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(page.getByRole('link', { name: 'Discover' })).toBeVisible();

  const sizes = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => name.endsWith('.js'))
      .map(({ name, encodedBodySize }) => ({ name, kB: encodedBodySize / 1000 })),
  );
  const total = sizes.reduce((sum, { kB }) => sum + kB, 0);
  console.log(`first screen: ${total.toFixed(0)} kB of JavaScript`);
  expect(total).toBeGreaterThan(0);
  expect(total, JSON.stringify(sizes, null, 2)).toBeLessThanOrEqual(BUDGET_KB);
});
