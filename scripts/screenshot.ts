import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';
import { Role } from '@tresse/contract/accounts/schemas';
import * as v from 'valibot';

import { lightChromiumOptions } from '../e2e/support/chromium';
import { saveContactSheet } from '../e2e/support/contact-sheet';
import { watchForFaults } from '../e2e/support/faults';
import { ServerProcess } from '../e2e/support/server-process';
import { apiClient } from '../server/test/api-client';
import { openPhone } from './phone-browser';

const USAGE = `Usage: npm run screenshot -- [OPTIONS] PATH...

Saves one picture for each path: phone and wide, light and dark.

  --as ROLE      sign in to the demo as client, provider or curator
  --token TOKEN  sign in with this session token
  --url URL      use this running server instead of starting the demo
  --locale TAG   the browser's language (default fr-FR)
  --out FOLDER   (default screenshots)`;

const { values: options, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: {
    as: { type: 'string' },
    token: { type: 'string' },
    url: { type: 'string' },
    locale: { type: 'string', default: 'fr-FR' },
    out: { type: 'string', default: 'screenshots' },
  },
});
if (paths.length === 0) {
  console.error(USAGE);
  process.exit(1);
}

async function photograph(url: string): Promise<void> {
  const role = options.as && v.parse(Role, options.as);
  const token = role ? (await apiClient(url).signInToDemo({ role })).token : options.token;
  const browser = await chromium.launch(lightChromiumOptions());
  try {
    const context = await openPhone(browser, url, token, { locale: options.locale });
    const faults: string[] = [];
    watchForFaults(context, faults);
    const page = await context.newPage();
    for (const address of paths) {
      const name = [role, ...(address.match(/\w+/g) ?? ['home'])].filter(Boolean).join('-');
      const file = path.resolve(options.out, `${name}.png`);
      await page.goto(address, { waitUntil: 'networkidle' });
      await saveContactSheet(page, file);
      console.log([file, ...new Set(faults.splice(0))].join('\n  '));
    }
  } finally {
    await browser.close();
  }
}

await mkdir(options.out, { recursive: true });
if (options.url) {
  await photograph(options.url);
} else {
  const logFile = path.join(options.out, 'demo.log');
  const demo = await ServerProcess.start({ command: 'demo', logFile });
  await photograph(demo.url).finally(() => demo.stop());
}
