import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const ON_MACOS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

function onPath(name: string): string[] {
  return process.env.PATH?.split(path.delimiter).map((folder) => path.join(folder, name)) ?? [];
}

export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH ?? [...NAMES.flatMap(onPath), ...ON_MACOS].find(existsSync);
}

/** The system's Chromium, unable to reach anything but this machine. */
export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      // Hinting spaces letters unevenly, which phones do not.
      '--font-render-hinting=none',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

/**
 * The same engine without the browser's own windows, where the machine has it. That takes a third
 * less time, but shows no notification and installs no app.
 */
export function lightChromiumOptions(): LaunchOptions {
  const options = chromiumOptions();
  const shell = onPath('chromium-headless-shell').find(existsSync);
  return { ...options, executablePath: shell ?? options.executablePath };
}
