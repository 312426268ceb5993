import { defineConfig } from '@playwright/test';

import { lightChromiumOptions } from './e2e/support/chromium';
import { PHONE } from './e2e/support/screens';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/make-template.ts',
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    // Each new browser would otherwise download the whole app for use offline.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: lightChromiumOptions(),
  },
});
