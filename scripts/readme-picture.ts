// Photographs five screens of the demo, side by side, for the README.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { lightChromiumOptions } from '../e2e/support/chromium';
import { ServerProcess } from '../e2e/support/server-process';
import { apiClient } from '../server/test/api-client';
import { openPhone } from './phone-browser';

const FILE = 'docs/screens.webp';
const SCALE = 1.5;
const GAP = 24;

/** The list asks for its pictures only once it has been measured. */
const SETTLE_MS = 2000;

async function photograph(url: string): Promise<Buffer[]> {
  const browser = await chromium.launch(lightChromiumOptions());
  const shots: Buffer[] = [];

  async function as(role: 'client' | 'provider', colorScheme: 'light' | 'dark'): Promise<Page> {
    const { token } = await apiClient(url).signInToDemo({ role });
    const context = await openPhone(browser, url, token, {
      colorScheme,
      deviceScaleFactor: SCALE,
      locale: 'fr-FR',
    });
    return context.newPage();
  }

  async function shoot(page: Page, address: string): Promise<void> {
    await page.goto(address, { waitUntil: 'networkidle' });
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await page.screenshot({ animations: 'disabled' }));
  }

  try {
    const [stylist] = (await apiClient(url).searchProviders({ q: 'Fatou Keïta' })).items;
    const client = await as('client', 'light');
    await shoot(client, '/');
    await shoot(client, `/stylists/${stylist?.id}`);
    await shoot(client, '/appointments');
    const provider = await as('provider', 'dark');
    await shoot(provider, '/dashboard');
    await shoot(provider, '/calendar?view=week');
    return shots;
  } finally {
    await browser.close();
  }
}

const folder = await mkdtemp(path.join(tmpdir(), 'tresse-readme-'));
const logFile = path.join(folder, 'demo.log');
const demo = await ServerProcess.start({ command: 'demo', cwd: folder, logFile });
const shots = await photograph(demo.url).finally(() => demo.stop());
await rm(folder, { recursive: true });

await sharp(shots, { join: { across: shots.length, shim: GAP, background: '#858089' } })
  .webp({ quality: 85 })
  .toFile(FILE);
console.log(FILE);
