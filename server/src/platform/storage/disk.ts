import { mkdir, open, readFile, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Storage } from './storage';

/** A draft's name follows from its key, so that `remove` also clears one that a crash left behind. */
const DRAFT = '.draft';

/** Files under `root`, which several processes may share. */
export function diskStorage(root: string): Storage {
  return {
    async write(key, bytes) {
      const path = join(root, key);
      const folder = dirname(path);
      const isNewFolder = await mkdir(folder, { recursive: true, mode: 0o700 });
      if (isNewFolder) await flushFolder(root);

      await writeAndFlush(path + DRAFT, bytes);
      await rename(path + DRAFT, path);
      await flushFolder(folder);
    },

    read: (key) => readFile(join(root, key)).catch(nullIfMissing),

    async remove(key) {
      const path = join(root, key);
      await Promise.all([rm(path, { force: true }), rm(path + DRAFT, { force: true })]);
    },

    async *keys() {
      const entries = await readdir(root, { withFileTypes: true }).catch(nullIfMissing);
      for (const folder of entries ?? []) {
        if (!folder.isDirectory()) continue;
        for (const name of await readdir(join(root, folder.name))) {
          if (!name.endsWith(DRAFT)) yield `${folder.name}/${name}`;
        }
      }
    },
  };
}

async function writeAndFlush(path: string, bytes: Uint8Array): Promise<void> {
  const file = await open(path, 'w');
  try {
    await file.writeFile(bytes);
    await file.sync();
  } finally {
    await file.close();
  }
}

/** A new name survives a power cut only once its folder is flushed. Windows cannot flush one. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}
