import type { Locator, Page } from '@playwright/test';

/** Presses the button of exactly this name. */
export const press = (within: Page | Locator, name: string | RegExp): Promise<void> =>
  within.getByRole('button', { name, exact: true }).click();
