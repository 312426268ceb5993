import type { Locator, Page } from '@playwright/test';

import { press } from './press';

export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

/** Opens a picker, whose name is its label and then its value, and takes one of its choices. */
export async function choose(page: Page, picker: RegExp, name: string | RegExp): Promise<void> {
  await press(page, picker);
  await page.getByRole('dialog').getByRole('radio', { name, exact: true }).click();
}
