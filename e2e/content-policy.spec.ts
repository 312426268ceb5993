import { expect } from '@playwright/test';

import { test } from './support/test';

test('a script that reaches the page does not run, and fails a journey', async ({
  page,
  faults,
}) => {
  await page.goto('/sign-in');
  await page.evaluate(() => {
    const script = document.createElement('script');
    script.text = 'document.body.dataset.ran = "yes"';
    document.body.append(script);
  });
  await expect.poll(() => faults.join()).toContain('script-src');
  await expect(page.locator('body')).not.toHaveAttribute('data-ran');
  faults.length = 0;
});
