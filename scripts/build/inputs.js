import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const NOT_AN_INPUT =
  /^(\.|(node_modules|dist|ios|android|test|expo-env\.d\.ts)$)|\.(test\.tsx?|tsbuildinfo)$/;

/**
 * @param {string} entry
 * @returns {string[]} The source files at or under `entry`, in a stable order.
 */
export function sourcesIn(entry) {
  const stats = statSync(entry, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [entry] : [];
  return readdirSync(entry)
    .filter((name) => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap((name) => sourcesIn(path.join(entry, name)));
}

/**
 * @param {string[]} entries Files and folders.
 * @param {unknown} settings Whatever else the result depends on.
 */
export function hashInputs(entries, settings = null) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of entries.flatMap(sourcesIn))
    hash.update(`\0${file}\0`).update(readFileSync(file));
  return hash.digest('hex');
}
