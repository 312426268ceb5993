import { availableParallelism } from 'node:os';

import { EXPO_OFFLINE, ROOMY_HEAP, runQuietly } from '../run.js';
import { bundleServer } from './bundle-server.js';
import { compressFolder } from './compress.js';
import { compileEarly } from './compile-early.js';
import { holdScripts } from './hold-scripts.js';

/**
 * @typedef {object} Step
 * @property {string} name
 * @property {string} [partOf] Another step, whose name asks for this one too.
 * @property {string} title
 * @property {string[]} inputs The files and folders whose change makes the step run again.
 * @property {unknown} [settings] Whatever else does.
 * @property {string} output A folder, emptied first unless the step works `inPlace`.
 * @property {boolean} [inPlace]
 * @property {(output: string) => Promise<unknown>} run
 */

/** @type {Step[]} */
export const STEPS = [
  {
    name: 'gazetteer',
    partOf: 'server',
    title: 'Building the gazetteer',
    inputs: ['scripts/gazetteer', 'server/src/features/places', 'package-lock.json'],
    output: 'dist/gazetteer',
    run: (output) => runQuietly(`tsx scripts/gazetteer/build.ts ${output}`),
  },
  {
    name: 'database',
    partOf: 'server',
    title: 'Preparing the embedded database',
    inputs: [
      'scripts/prepare-database.ts',
      'server/migrations',
      'dist/gazetteer/version',
      'package-lock.json',
    ],
    output: 'dist/database',
    run: () => runQuietly('tsx scripts/prepare-database.ts'),
  },
  {
    name: 'server',
    title: 'Bundling the server',
    inputs: ['server/src', 'contract/src', 'scripts/build/bundle-server.js', 'package.json'],
    output: 'dist/server',
    run: bundleServer,
  },
  {
    name: 'web',
    title: 'Exporting the web app (a minute or two the first time)',
    inputs: ['app', 'contract/src', 'scripts/build', 'package-lock.json'],
    settings: Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort(),
    output: 'dist/web',
    async run(output) {
      const options = { cwd: 'app', env: { ...EXPO_OFFLINE, ...ROOMY_HEAP } };
      // Left to itself, Metro uses one core of two.
      const workers = `--max-workers ${Math.min(availableParallelism(), 8)}`;
      await runQuietly(`expo export --platform web ${workers} --output-dir ../${output}`, options);
      await holdScripts(output);
      await compileEarly(output);
      await runQuietly(`tsx service-worker/build.ts ../${output}`, options);
    },
  },
  {
    // A new export empties the folder, and this step's stamp goes with it.
    name: 'compress',
    title: 'Compressing the web app',
    inputs: ['scripts/build/compress.js'],
    output: 'dist/web',
    inPlace: true,
    run: compressFolder,
  },
];
