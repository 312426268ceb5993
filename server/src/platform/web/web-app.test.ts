import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

import fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';

import { withFirstScreen } from './first-screen';
import { webApp } from './web-app';

const SCRIPT = '/_expo/static/entry-0a1b.js';
const root = await mkdtemp(path.join(tmpdir(), 'tresse-web-'));
await mkdir(path.join(root, '_expo/static'), { recursive: true });
await writeFile(path.join(root, 'index.html'), '<p>shell</p>');
await writeFile(path.join(root, 'robots.txt'), 'Allow: /');
await writeFile(path.join(root, '.web-inputs'), 'stamp');
await writeFile(path.join(root, SCRIPT), 'start()');
await writeFile(path.join(root, `${SCRIPT}.br`), brotliCompressSync('start()'));
const app = fastify().register(webApp, { root, firstScreenOf: () => Promise.resolve(null) });

afterAll(() => rm(root, { recursive: true }));

test('a fingerprinted file is sent compressed, to be kept for good', async () => {
  const response = await app.inject({ url: SCRIPT, headers: { 'accept-encoding': 'gzip, br' } });
  expect(response.headers['content-type']).toContain('javascript');
  expect(response.headers['cache-control']).toContain('immutable');
  expect(brotliDecompressSync(response.rawPayload).toString()).toBe('start()');
});

test('a browser without brotli gets the plain file', async () => {
  const response = await app.inject({ url: SCRIPT, headers: { 'accept-encoding': 'gzip' } });
  expect(response.body).toBe('start()');
});

test('a file whose name never changes is checked on every use', async () => {
  const response = await app.inject('/robots.txt');
  expect(response.body).toBe('Allow: /');
  expect(response.headers['cache-control']).toBe('no-cache');
});

test.each(['/', '/index.html', '/stylists/awa.braids?from=bio', '/apiary', '/.web-inputs'])(
  '%s gets the shell, checked on every use',
  async (url) => {
    const response = await app.inject(url);
    expect(response.body).toBe('<p>shell</p>');
    expect(response.headers['cache-control']).toBe('no-cache');
  },
);

test.each(['/api', '/api/v1/nothing', '/_expo/static/entry-old.js', '/assets/gone.png'])(
  '%s is not found',
  async (url) => {
    const response = await app.inject(url);
    expect(response.statusCode).toBe(404);
    expect(response.headers['cache-control']).toBeUndefined();
  },
);

test('a name on one of the first cards stays text', () => {
  const cards = [{ href: '/stylists/awa', name: '$& </template><b>', photoId: undefined }];
  expect(withFirstScreen('<!-- cards --><!-- /cards -->', { read: '/providers', cards })).toBe(
    '<a href="/stylists/awa"><div></div>$&amp; &lt;/template&gt;&lt;b&gt;</a>',
  );
});
