import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';

import { PHONE } from '../e2e/support/screens';
import { signIn } from '../e2e/support/session';

/** A phone in Paris to take pictures with, signed in if there is a token. */
export async function openPhone(
  browser: Browser,
  url: string,
  token: string | null | undefined,
  options: BrowserContextOptions,
): Promise<BrowserContext> {
  const context = await browser.newContext({
    ...PHONE,
    baseURL: url,
    timezoneId: 'Europe/Paris',
    serviceWorkers: 'block',
    ...options,
  });
  if (token) await signIn(context, url, token);
  return context;
}
