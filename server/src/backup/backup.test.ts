import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../../test/databases';
import { testMarketplace } from '../../test/marketplace';
import { jpeg } from '../../test/pictures/pictures';
import { fileKey } from '../features/photos/files';
import { readSettings, type Settings } from '../platform/config';
import { openDatabase } from '../platform/db/database';
import { createLog } from '../platform/log';
import { openArchive } from './archive-reader';
import { writeArchive } from './archive-writer';
import { backUp } from './back-up';
import { JOBS_ENTRY, MANIFEST_ENTRY, type Manifest } from './manifest';
import { restore } from './restore';

const market = testMarketplace();
const folder = await mkdtemp(path.join(tmpdir(), 'tresse-backup-'));
const file = path.join(folder, 'backup.zip');
afterAll(() => rm(folder, { recursive: true }));

beforeAll(async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const photo = await client.uploadPhoto(await jpeg());
  await market.booking(client, provider, { photoIds: [photo.id] });
  await backUp(market.scope.config, file);
});

async function emptyTarget(): Promise<Settings> {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const dataDir = await mkdtemp(path.join(folder, 'data-'));
  return readSettings({ DATABASE_URL: database.url, DATA_DIR: dataDir });
}

async function countIn(settings: Settings, rows: string): Promise<number | undefined> {
  const { db, close } = await openDatabase(settings, createLog(settings));
  const counting = sql<{ count: number }>`select count(*) from ${sql.raw(rows)}`.execute(db);
  return (await counting.finally(close)).rows[0]?.count;
}

/** The backup without its rows and photos, under a changed manifest. */
async function emptied(changes: Partial<Manifest>): Promise<string> {
  const { manifest, close } = await openArchive(file);
  close();
  const edited = { ...manifest, tables: {}, photoFiles: [], ...changes };
  await writeArchive(`${file}.edited`, async (add) => {
    await add(JOBS_ENTRY, Buffer.alloc(0));
    await add(MANIFEST_ENTRY, Buffer.from(JSON.stringify(edited)));
  });
  return `${file}.edited`;
}

test('a restore fills an empty database, and never one that has accounts', async () => {
  const target = await emptyTarget();
  expect(await restore(target, file)).toMatchObject({ photoFiles: 1, lostPhotoFiles: 0 });
  expect(await countIn(target, 'bookings')).toBe(1);
  await expect(restore(target, file)).rejects.toThrow('already holds accounts');
  expect((await stat(file)).mode & 0o777).toBe(0o600);
});

test('a backup made during writes holds the rows of one instant', async () => {
  const [client, provider] = await Promise.all([market.client(), market.provider()]);
  const { id: threadId } = await client.openThread({ userId: provider.id });
  const busy = path.join(folder, 'busy.zip');
  let isSaved = false;
  const saving = backUp(market.scope.config, busy).finally(() => (isSaved = true));
  for (let sent = 0; !isSaved && sent < 100; sent++) {
    await client.sendMessage({ threadId, id: crypto.randomUUID(), text: 'Hello' });
  }
  await saving;

  const target = await emptyTarget();
  await restore(target, busy);
  const torn =
    'threads where last_seq <> (select count(*) from messages where thread_id = threads.id)';
  expect(await countIn(target, torn)).toBe(0);
});

test('a backup that is cut short, or has one bit changed, is refused whole', async () => {
  const bytes = await readFile(file);
  const flipped = (at: number) => Buffer.from(bytes).fill((bytes[at] ?? 0) ^ 1, at, at + 1);
  const damaged = [
    bytes.subarray(0, -30),
    Buffer.from('not a zip file'),
    flipped(bytes.indexOf('tables/bookings.ndjson') + 60),
    flipped(bytes.indexOf('photos/') + 200),
    flipped(bytes.lastIndexOf('tables/users.ndjson') + 8),
  ];
  const dataDir = path.join(folder, 'untouched');
  for (const copy of damaged) {
    await writeFile(`${file}.damaged`, copy);
    const restoring = restore(readSettings({ DATA_DIR: dataDir }), `${file}.damaged`);
    await expect(restoring).rejects.toThrow(/is damaged or is no backup .* Nothing was restored/);
  }
  expect(existsSync(dataDir)).toBe(false);
});

test.each([
  [{ migrations: ['9999_later'] }, 'made by a newer Tresse'],
  [{ migrations: ['0001_platform'] }, 'newer tables than the backup'],
  [{ photoFiles: ['../outside.jpeg'] }, 'is damaged or is no backup'],
])('a manifest with %j is refused', async (changes, message) => {
  await expect(restore(await emptyTarget(), await emptied(changes))).rejects.toThrow(message);
});

test('a backup from an older Tresse fills a new embedded database', async () => {
  const target = readSettings({ DATA_DIR: path.join(folder, 'embedded') });
  await restore(target, await emptied({ migrations: ['0001_platform'], sequences: {} }));
  expect(await countIn(target, 'kysely_migration')).toBe(1);
});

test('a restore that cannot store a photo leaves no row', async () => {
  const target = await emptyTarget();
  await writeFile(path.join(target.dataDir, 'photos'), 'a file in the folder’s place');
  await expect(restore(target, file)).rejects.toThrow();
  expect(await countIn(target, 'users')).toBe(0);
});

test('a backup says what it could not find or write, and leaves no partial file', async () => {
  const { config, storage } = market.scope;
  const nowhere = readSettings({ DATA_DIR: path.join(folder, 'mistyped') });
  await expect(backUp(nowhere, file)).rejects.toThrow('There is no marketplace in');
  await expect(backUp(config, path.join(folder, 'no/backup.zip'))).rejects.toThrow('Cannot write');
  expect((await readdir(folder)).join()).not.toContain('partial');

  const { id } = await market.db.selectFrom('photos').select('id').executeTakeFirstOrThrow();
  await storage.remove(fileKey(id, 'large'));
  expect(await backUp(config, `${file}.lacking`)).toMatchObject({ lostPhotoFiles: 1 });
});
