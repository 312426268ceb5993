import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,scripts}/**/*.test.ts'],
    globalSetup: 'server/test/global-setup.ts',
    setupFiles: 'server/test/stop-clock.ts',
    // Each file has its own database and server, so only the loading of modules is shared.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Nothing may depend on the machine's zone, so tests run far from both UTC and Paris.
    env: { TZ: 'America/Los_Angeles' },
  },
});
