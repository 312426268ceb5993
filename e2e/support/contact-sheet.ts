import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { PHONE, WIDE } from './screens';

const GAP = 12;

/** Nothing tells when a new size or theme has been drawn, pictures included. */
const SETTLE_MS = 500;

/** Saves the page as it stands, phone beside wide and light above dark, as one picture. */
export async function saveContactSheet(page: Page, file: string): Promise<void> {
  const before = page.viewportSize() ?? PHONE.viewport;
  const { height } = PHONE.viewport;
  const shots = [];
  let left = 0;
  for (const { viewport } of [PHONE, WIDE]) {
    await page.setViewportSize(viewport);
    for (const [row, colorScheme] of (['light', 'dark'] as const).entries()) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      shots.push({
        input: await page.screenshot({ scale: 'css' }),
        left,
        top: row * (height + GAP),
      });
    }
    left += viewport.width + GAP;
  }
  await page.emulateMedia({ colorScheme: null });
  await page.setViewportSize(before);

  const size = { width: left - GAP, height: 2 * height + GAP };
  await sharp({ create: { ...size, channels: 3, background: 'grey' } })
    .composite(shots)
    .toFile(file);
}
