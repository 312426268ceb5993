import path from 'node:path';

import { defineConfig } from 'vitest/config';

/** `--mode full` runs each drill at its whole length. */
export default defineConfig(({ mode }) => ({
  test: {
    root: path.dirname(import.meta.dirname),
    include: ['drills/*.drill.ts'],
    globalSetup: 'server/test/global-setup.ts',
    isolate: false,
    provide: { isFull: mode === 'full', seed: Number(process.env.DRILL_SEED ?? 1) },
    testTimeout: mode === 'full' ? 1_800_000 : 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: mode === 'full' ? 120_000 : 45_000, interval: 100 } },
    disableConsoleIntercept: true,
    chaiConfig: { truncateThreshold: 2000 },
  },
}));
