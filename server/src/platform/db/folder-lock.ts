import fs from 'node:fs';
import { hostname } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import lockfile from 'proper-lockfile';

import type { Log } from '../log';
import { StartupError } from '../startup-error';

/** Generous, because a long query blocks the event loop, and with it the lock's renewal. */
const STALE_MS = 15_000;
const RETRY_MS = 250;

/** Two processes on one embedded database would silently lose rows. Returns how to unlock. */
export async function lockFolder(
  folder: string,
  log: Log,
  patienceMs = STALE_MS + 3000,
): Promise<() => Promise<void>> {
  const ownerFile = `${folder}.owner`;

  for (let tries = 0; tries * RETRY_MS < patienceMs; tries++) {
    breakLockOfDeadOwner(ownerFile, `${folder}.lock`);
    try {
      const release = await lockfile.lock(folder, {
        realpath: false,
        stale: STALE_MS,
        update: 2000,
      });
      fs.writeFileSync(ownerFile, `${hostname()} ${process.pid}`);
      return async () => {
        fs.rmSync(ownerFile, { force: true });
        await release();
      };
    } catch (error) {
      if (codeOf(error) !== 'ELOCKED') throw error;
      if (tries === 0) log.warn('waiting for another process to leave the data folder');
      await sleep(RETRY_MS);
    }
  }
  throw new StartupError(
    `Another Tresse process is using ${path.dirname(folder)}. Stop it, choose another DATA_DIR, ` +
      'or set DATABASE_URL to run several processes.',
  );
}

/** After a crash on this machine there is no need to wait for the lock to go stale. */
function breakLockOfDeadOwner(ownerFile: string, lock: string): void {
  try {
    const [host, pid] = fs.readFileSync(ownerFile, 'utf8').split(' ');
    if (host !== hostname() || isRunning(Number(pid))) return;
    // Of two processes that start together, only one removes this file and goes on to the lock.
    fs.unlinkSync(ownerFile);
    fs.rmdirSync(lock);
  } catch (error) {
    if (codeOf(error) !== 'ENOENT') throw error;
  }
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return codeOf(error) !== 'ESRCH';
  }
}

const codeOf = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code;
