import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const TOOLS = path.join(path.dirname(import.meta.dirname), 'node_modules/.bin');

/** Keeps Expo's command line off the network. */
export const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Babel and ESLint make many short-lived objects, and take a tenth less time with room for them. */
export const ROOMY_HEAP = {
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=128`,
};

/**
 * Runs a command line with the project's tools on its path. Resolves to what it printed, or
 * rejects with that.
 *
 * @param {string} command
 * @param {{ cwd?: string, env?: NodeJS.ProcessEnv }} [options]
 * @returns {Promise<string>}
 */
export async function runQuietly(command, { cwd, env } = {}) {
  const child = spawn(command, {
    cwd,
    env: { ...process.env, PATH: `${TOOLS}${path.delimiter}${process.env.PATH}`, ...env },
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const [status] = await once(child, 'close');
  if (status !== 0) throw new Error(`${output}\nFailed: ${command}`);
  return output;
}
