// Usage: tsx scripts/check.ts [CHECK...]
// Runs the checks side by side, one for each core. Only a check that fails shows its output.
import { availableParallelism } from 'node:os';

import { CHECKS, type Check } from './check/checks';
import { installLine, installMissing } from './check/programs';
import { runQuietly } from './run';

const names = process.argv.slice(2);
const unknown = names.find((name) => !CHECKS.some((check) => check.name === name));
if (unknown) {
  const known = CHECKS.map((check) => check.name).join(', ');
  console.error(`No check is named ${unknown}. Choose from: ${known}.`);
  process.exit(1);
}

const chosen = CHECKS.filter((check) => names.length === 0 || names.includes(check.name));
const missing = await installMissing([...new Set(chosen.flatMap((check) => check.needs ?? []))]);
const blocked = chosen.filter((check) => check.needs?.some((need) => missing.includes(need)));
const queue = chosen.filter((check) => !blocked.includes(check));
const passed: Check[] = [];
const failed: Check[] = [];

async function work(): Promise<void> {
  for (let check = queue.shift(); check; check = queue.shift()) {
    const start = performance.now();
    const report = (verdict: string, note = '') => {
      const seconds = ((performance.now() - start) / 1000).toFixed(0).padStart(4);
      console.log(`${verdict} ${seconds} s  ${check.name.padEnd(16)} ${note}`.trimEnd());
    };
    try {
      const output = await runQuietly(check.command, {
        cwd: check.cwd,
        env: { NO_COLOR: '1', ...check.env },
      });
      passed.push(check);
      report('ok  ', check.summary?.exec(output)?.[0]);
    } catch (error) {
      failed.push(check);
      report('FAIL', `\n${error instanceof Error ? error.message : error}\n`);
    }
  }
}

console.log(`Running ${queue.map((check) => check.name).join(', ')}\n`);
await Promise.all(Array.from({ length: availableParallelism() }, work));

const list = (checks: Check[]) => checks.map((check) => check.name).join(', ');
console.log(`\nTook ${process.uptime().toFixed(0)} s.`);
if (blocked.length > 0) {
  console.log(`Did not run: ${list(blocked)}. For those: ${installLine(missing)}`);
}
if (process.env.CI) failed.push(...blocked.splice(0));
if (failed.length > 0) console.log(`Failed: ${list(failed)}`);
const skipped = blocked.length > 0 ? `, ${blocked.length} skipped` : '';
console.log(`${passed.length} passed, ${failed.length} failed${skipped}`);
process.exitCode = failed.length > 0 ? 1 : 0;
