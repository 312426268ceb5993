// Usage: node scripts/build.js [STEP...]
// Installs what is missing, then runs each step whose inputs have changed. A fresh clone has no
// packages yet, so this file and what it imports at once may use only Node itself.
import { mkdirSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { hashInputs } from './build/inputs.js';
import { install, isInstalled } from './build/install.js';
import { STEPS } from './build/steps.js';
import { withProgress } from './build/progress.js';

/** @param {import('./build/steps.js').Step} step */
async function runIfStale(step) {
  const stamp = path.join(step.output, `.${step.name}-inputs`);
  const hash = hashInputs(step.inputs, step.settings);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

  if (!step.inPlace) rmSync(step.output, { recursive: true, force: true });
  mkdirSync(step.output, { recursive: true });
  await withProgress(step.title, () => step.run(step.output));
  writeFileSync(stamp, hash);
}

/** @param {string[]} names */
async function build(names) {
  const known = STEPS.map((step) => step.name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new Error(`No step is named ${unknown}. Choose from: ${known.join(', ')}.`);

  if (!isInstalled()) await withProgress('Installing packages', install);
  for (const step of STEPS) {
    const isAskedFor = names.some((name) => name === step.name || name === step.partOf);
    if (names.length === 0 || isAskedFor) await runIfStale(step);
  }
}

// EAS installs the packages to build a phone app, which needs none of this.
if (process.env.EAS_BUILD) process.exit(0);

process.chdir(path.dirname(import.meta.dirname));
try {
  await build(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
