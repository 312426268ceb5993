import { readFileSync } from 'node:fs';

import { sourcesIn } from './inputs.js';

/**
 * Bundles the command line and each worker thread. Run-time dependencies stay outside the bundle.
 *
 * @param {string} outdir
 */
export async function bundleServer(outdir) {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const workers = sourcesIn('server/src').filter((file) => file.endsWith('.worker.ts'));
  await build({
    entryPoints: ['server/src/cli.ts', ...workers],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'silent',
  });
}
