import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { apiClient } from '../test/api-client';
import { startPostgres } from '../test/postgres';

const BIN = 'bin/tresse.js';
const DATA_DIR = fs.mkdtempSync(path.join(tmpdir(), 'tresse-cli-'));
const children: ChildProcess[] = [];

afterEach(() => children.splice(0).forEach((child) => child.kill('SIGKILL')));
afterAll(() => fs.rmSync(DATA_DIR, { recursive: true, maxRetries: 5 }));

const run = (command: string, env: Record<string, string> = {}) =>
  spawnSync(process.execPath, [BIN, command], { env: { DATA_DIR, ...env }, encoding: 'utf8' });

async function serve(env: Record<string, string> = {}) {
  const child = spawn(process.execPath, [BIN, 'serve'], {
    env: { DATA_DIR, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  children.push(child);
  const lines: string[] = [];
  createInterface(child.stdout).on('line', (line) => lines.push(line));

  const printed = (pattern: RegExp): Promise<string> =>
    vi.waitUntil(() => lines.map((line) => pattern.exec(line)?.[1]).find(Boolean), 90_000);
  const url = await printed(/is ready at (.+)/);

  async function signIn(email: string): Promise<Record<string, string>> {
    await apiClient(url).requestCode({ email });
    const code = await printed(new RegExp(`^sign-in code for ${email}: (\\d{6})$`));
    const { token } = await apiClient(url).signInWithCode({ email, code });
    return { authorization: `Bearer ${token}` };
  }
  const stop = (signal: NodeJS.Signals) => (child.kill(signal), once(child, 'exit'));
  return { url, signIn, stop };
}

test('help, an unknown command and a faulty setting are answered without a stack', () => {
  expect(run('--help').stdout).toContain('Usage: tresse');
  expect(run('sevre')).toMatchObject({
    status: 1,
    stderr: 'Unknown command: sevre. Try --help.\n',
  });
  expect(run('serve', { PORT: 'x' })).toMatchObject({
    status: 1,
    stderr: 'Some settings are not valid:\n  PORT must be a whole number from 0 to 65535\n',
  });
});

test('the embedded database keeps an acknowledged write through kill -9', async () => {
  const first = await serve();
  const awa = await first.signIn('awa@example.com');
  await apiClient(first.url, awa).updateMe({ role: 'client', displayName: 'Awa' });
  await first.stop('SIGKILL');

  const second = await serve();
  expect(await apiClient(second.url, awa).getMe()).toMatchObject({ displayName: 'Awa' });
  expect(run('serve', { PORT: new URL(second.url).port }).stderr).toContain('already in use');
  expect(await second.stop('SIGTERM')).toEqual([0, null]);
}, 180_000);

test('two servers start together, answer 503 without PostgreSQL, and recover', async (context) => {
  const postgres = await startPostgres();
  context.onTestFinished(postgres.remove);
  const env = { DATABASE_URL: `${postgres.url}postgres` };
  const [one, other] = await Promise.all([serve(env), serve(env)]);
  const awa = apiClient(other.url, await one.signIn('awa@example.com'));

  await postgres.halt();
  const unavailable = { status: 503, code: 'unavailable' };
  await expect(awa.getMe()).rejects.toMatchObject(unavailable);
  await expect(awa.getHealth()).rejects.toMatchObject(unavailable);
  await awa.getLiveness();
  expect(run('serve', { ...env, PORT: '0' }).stderr).toMatch(/^DATABASE_URL does not answer/);

  await postgres.resume();
  expect(await awa.getMe()).toMatchObject({ email: 'awa@example.com' });
  expect(await other.stop('SIGINT')).toEqual([0, null]);
}, 180_000);
