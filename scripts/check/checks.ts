import { availableParallelism } from 'node:os';

import { EXPO_OFFLINE, ROOMY_HEAP } from '../run';
import { CHROMIUM, POSTGRESQL, type Program } from './programs';

export interface Check {
  name: string;
  command: string;
  cwd?: string;
  env?: Record<string, string>;
  needs?: Program[];
  /** The part of a passing check's output that is worth showing. */
  summary?: RegExp;
}

const workers = Math.ceil(availableParallelism() / 2);

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

/** Longest first, so that the cores finish together. The web export is the build's own. */
export const CHECKS: Check[] = [
  {
    name: 'journeys',
    // A journey spends part of its time waiting, so it takes two to keep a core busy.
    command: `playwright test --workers ${Math.max(2, workers)}`,
    needs: [CHROMIUM],
    summary: /\d+ passed(?= \()/,
  },
  {
    name: 'phone-bundles',
    command: `expo export -p ios -p android ${bytecode} --max-workers ${workers} --output-dir dist`,
    cwd: 'app',
    env: { ...EXPO_OFFLINE, ...ROOMY_HEAP },
  },
  // One process for each: more would compile React Native again, and a shared one fills its heap.
  ...['ios', 'android'].map((platform) => ({
    name: `screens-${platform}`,
    command: `jest --ci --runInBand --selectProjects ${platform}`,
    cwd: 'app',
    env: ROOMY_HEAP,
    summary: /(?<=Tests: +)\d.*/,
  })),
  {
    name: 'server',
    command: `vitest run --maxWorkers ${workers}`,
    needs: [POSTGRESQL],
    summary: /(?<=Tests +)\d.*/,
  },
  {
    name: 'drills',
    command: `vitest run --config drills/vitest.config.ts --maxWorkers ${Math.max(2, workers)}`,
    needs: [CHROMIUM, POSTGRESQL],
    summary: /(?<=Tests +)\d.*/,
  },
  // ESLint's cache misses a fault that a change of types elsewhere brings about.
  { name: 'lint', command: 'eslint --max-warnings 0', env: ROOMY_HEAP },
  { name: 'types', command: 'npm run types' },
  { name: 'package', command: 'tsx scripts/check/package.ts' },
  { name: 'format', command: 'prettier --check .' },
  { name: 'translations', command: 'npm run i18n:check' },
  { name: 'imports', command: 'npm run lint:imports' },
  { name: 'unused', command: 'npm run unused' },
  {
    name: 'expo-versions',
    command: 'expo install --check',
    cwd: 'app',
    env: { ...EXPO_OFFLINE, CI: '1' },
  },
];
