import type { Locator, Page } from '@playwright/test';

/** The free starts of the day shown, or the one at this time. */
export const times = (page: Page, at = '\\d\\d:\\d\\d'): Locator =>
  page.getByRole('button', { name: new RegExp(`^${at}, until`) });

/** A day of the strip, such as `Tuesday 6 March`. */
export const day = (page: Page, name: string): Locator => page.getByRole('radio', { name });

/** The steps before this one stay on the page, hidden. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });
