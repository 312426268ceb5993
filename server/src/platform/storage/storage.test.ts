import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { describe, expect, onTestFinished, test } from 'vitest';

import { diskStorage } from './disk';
import { s3Storage } from './s3';
import type { Storage } from './storage';

async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'tresse-storage-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** A stand-in for one bucket, named `photos`, that lists two keys a page and checks no signature. */
async function bucketStandIn(name = 'photos'): Promise<Storage> {
  const objects = new Map<string, Buffer>();
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://store');
    const missing = (code: string) =>
      response.writeHead(404).end(`<Error><Code>${code}</Code></Error>`);
    if (!pathname.startsWith('/photos/')) return missing('NoSuchBucket');
    const key = pathname.slice('/photos/'.length);

    if (request.method === 'PUT') objects.set(key, await buffer(request));
    if (request.method === 'DELETE') objects.delete(key);
    if (request.method !== 'GET') return response.end();
    if (key) return objects.has(key) ? response.end(objects.get(key)) : missing('NoSuchKey');

    const after = searchParams.get('start-after') ?? '';
    const rest = [...objects.keys()].sort().filter((other) => other > after);
    const contents = rest.slice(0, 2).map((other) => `<Contents><Key>${other}</Key></Contents>`);
    return response.end(`<IsTruncated>${rest.length > 2}</IsTruncated>${contents.join('')}`);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/${name}`;
  return s3Storage({ url, region: 'us-east-1', accessKeyId: 'id', secretAccessKey: 'secret' });
}

async function keysOf(storage: Storage): Promise<string[]> {
  const keys = [];
  for await (const key of storage.keys()) keys.push(key);
  return keys.sort();
}

describe.each([
  ['on disk', async () => diskStorage(join(await temporaryFolder(), 'photos'))],
  ['in a bucket', () => bucketStandIn()],
])('%s', (_, open) => {
  test('a file is read as written, until it is removed', async () => {
    const storage = await open();
    const bytes = Buffer.from([0, 255, 128]);
    await storage.write('ab/one.jpeg', bytes);
    expect(await storage.read('ab/one.jpeg')).toEqual(bytes);

    await storage.remove('ab/one.jpeg');
    await storage.remove('ab/one.jpeg');
    expect(await storage.read('ab/one.jpeg')).toBeNull();
  });

  test('every key is listed', async () => {
    const storage = await open();
    expect(await keysOf(storage)).toEqual([]);

    const keys = ['aa/1', 'aa/2', 'bb/1', 'cc/1', 'cc/2'];
    for (const key of keys) await storage.write(key, Buffer.from(key));
    expect(await keysOf(storage)).toEqual(keys);
  });
});

test('a write cut short is neither read nor listed, and goes when its key is removed', async () => {
  const root = await temporaryFolder();
  const storage = diskStorage(root);
  await storage.write('aa/whole', Buffer.from('whole'));
  await writeFile(join(root, 'aa/cut.draft'), 'ha');

  expect(await storage.read('aa/cut')).toBeNull();
  expect(await keysOf(storage)).toEqual(['aa/whole']);
  await storage.remove('aa/cut');
  expect(await readdir(join(root, 'aa'))).toEqual(['whole']);
});

test('a missing bucket is a failure, not a missing file', async () => {
  const storage = await bucketStandIn('mistyped');
  await expect(storage.read('aa/1')).rejects.toThrow('NoSuchBucket');
});
