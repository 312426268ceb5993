import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pino } from 'pino';
import { afterAll, expect, test, vi } from 'vitest';

import { lockFolder } from './folder-lock';

// A lock's age is its file's, which the system dates by the real clock.
vi.useRealTimers();

const dataDir = fs.mkdtempSync(path.join(tmpdir(), 'tresse-lock-'));
const lock = () => lockFolder(path.join(dataDir, 'database'), pino({ level: 'silent' }), 500);
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

test('a folder in use is refused, with what to do, until it is unlocked', async () => {
  const unlock = await lock();
  await expect(lock()).rejects.toThrow(`Another Tresse process is using ${dataDir}. Stop it`);
  await unlock();
  await expect(lock().then((unlockAgain) => unlockAgain())).resolves.toBeUndefined();
});
