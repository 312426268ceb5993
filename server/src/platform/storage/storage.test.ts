import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { diskStorage } from './disk';
import { s3Storage } from './s3';
import type { Storage } from './storage';

async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'tresse-storage-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** A stand-in for one bucket, named `photos`, that lists two keys a page and checks no signature. */
function bucketStandIn(name = 'photos'): Promise<Storage> {
  const objects = new Map<string, Buffer>();
  return storeThat(async (request, response) => {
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
  }, name);
}

async function storeThat(answers: RequestListener, name = 'photos'): Promise<Storage> {
  const server = createServer(answers).listen(0, '127.0.0.1');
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

test('a write is sent again, whole, while the store is busy', async () => {
  const bodies: string[] = [];
  const storage = await storeThat(async (request, response) => {
    bodies.push(String(await buffer(request)));
    response.writeHead(bodies.length < 3 ? 503 : 200).end();
  });
  await storage.write('aa/1', Buffer.from('photo'));
  expect(bodies).toEqual(['photo', 'photo', 'photo']);
});

test('a store that hangs is given up on, even after a garbage collection', async () => {
  const timeout = new AbortController();
  const timing = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  onTestFinished(() => timing.mockRestore());
  const storage = await storeThat(() => {
    setFlagsFromString('--expose-gc');
    runInNewContext('gc()');
    timeout.abort(new Error('Too late'));
  });
  await expect(storage.read('aa/1')).rejects.toThrow('Too late');
});
