// Usage: tsx build.ts FOLDER, where FOLDER holds the exported web app. Adds sw.js to it.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

/** The map and the crash reporter are larger than this, and of no use without a network. */
const LARGEST_OPTIONAL_SCRIPT = 600_000;

const folder = process.argv[2] ?? '';
const shell = readFileSync(path.join(folder, 'index.html'), 'utf8');

const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
  .map((name) => `/${name.split(path.sep).join('/')}`)
  .filter((name) => /\.(js|css|ttf|woff2|png|svg|ico|webmanifest)$/.test(name))
  .filter(
    (name) =>
      shell.includes(name) || statSync(path.join(folder, name)).size < LARGEST_OPTIONAL_SCRIPT,
  )
  .sort();

const version = createHash('sha256').update(shell);
for (const name of files) version.update(readFileSync(path.join(folder, name)));

buildSync({
  entryPoints: [path.join(__dirname, 'worker.ts')],
  outfile: path.join(folder, 'sw.js'),
  bundle: true,
  minify: true,
  define: {
    VERSION: JSON.stringify(version.digest('hex').slice(0, 16)),
    FILES: JSON.stringify(['/index.html', ...files]),
  },
});
