import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PhotoSize } from '@tresse/contract/photos/sizes';
import type pg from 'pg';

import { fileKey } from '../features/photos/files';
import { currentTime } from '../platform/clock';
import type { Settings } from '../platform/config';
import { openDatabase } from '../platform/db/database';
import { createLog } from '../platform/log';
import { StartupError } from '../platform/startup-error';
import { openStorage } from '../platform/storage/open';
import type { Storage } from '../platform/storage/storage';
import { writeArchive, type AddEntry } from './archive-writer';
import { migrationsOf, quoted, tablesOf } from './catalogue';
import { inLongTransaction } from './connection';
import {
  JOBS_ENTRY,
  MANIFEST_ENTRY,
  photoEntry,
  summaryOf,
  tableEntry,
  type Manifest,
  type Summary,
} from './manifest';

const ROWS_AT_ONCE = 2000;
const PHOTOS_AT_ONCE = 16;

/** In the shape that the queue's `add_jobs` takes. A job that is running will run again. */
const QUEUED_JOBS = `
  select identifier, payload, run_at, max_attempts, key as job_key, priority
  from graphile_worker._private_jobs jobs
  join graphile_worker._private_tasks tasks on tasks.id = task_id
  order by jobs.id`;

interface PhotoFile {
  key: string;
  /** An upload that was never attached may be swept at any moment. */
  inUse: boolean;
}

/** Saves the rows of one instant, and the files of their photos, while servers keep running. */
export async function backUp(settings: Settings, file: string): Promise<Summary> {
  const nothing = new StartupError(
    `There is no marketplace ${settings.databaseUrl ? 'at DATABASE_URL' : `in ${settings.dataDir}`} to back up.`,
  );
  // Opening the embedded database would create it.
  if (!settings.databaseUrl && !existsSync(path.join(settings.dataDir, 'database'))) throw nothing;

  const database = await openDatabase(settings, createLog(settings));
  return writeArchive(file, async (add) => {
    const createdAt = currentTime().toISOString();
    const { wanted, ...saved } = await inLongTransaction(
      database,
      'isolation level repeatable read, read only',
      async (client) => {
        const migrations = await migrationsOf(client);
        if (migrations.length === 0) throw nothing;
        return { migrations, ...(await saveRows(client, add)), wanted: await photoFilesOf(client) };
      },
    );
    const photos = await savePhotos(openStorage(settings), wanted, add);
    const manifest: Manifest = { format: 1, createdAt, ...saved, ...photos };
    await add(MANIFEST_ENTRY, Buffer.from(JSON.stringify(manifest, null, 1)));
    return summaryOf(manifest);
  }).finally(database.close);
}

async function saveRows(
  client: pg.ClientBase,
  add: AddEntry,
): Promise<Pick<Manifest, 'tables' | 'jobs' | 'sequences'>> {
  /** One JSON object a line. Returns how many. */
  async function save(entry: string, query: string): Promise<number> {
    let count = 0;
    async function* lines(): AsyncGenerator<string> {
      await client.query(
        `declare saved cursor for select to_jsonb(r)::text as line from (${query}) r`,
      );
      for (;;) {
        const { rows } = await client.query<{ line: string }>(`fetch ${ROWS_AT_ONCE} from saved`);
        if (rows.length === 0) break;
        count += rows.length;
        yield rows.map(({ line }) => `${line}\n`).join('');
      }
      await client.query('close saved');
    }
    await add(entry, lines());
    return count;
  }

  const tables: Manifest['tables'] = {};
  for (const { name, columns } of await tablesOf(client)) {
    const texts = columns.map((column) => `${quoted(column.name)}::text`).join();
    tables[name] = await save(tableEntry(name), `select ${texts} from ${quoted(name)}`);
  }
  const { rows } = await client.query<{ name: string; value: string }>(`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`);
  return {
    tables,
    jobs: await save(JOBS_ENTRY, QUEUED_JOBS),
    sequences: Object.fromEntries(rows.map(({ name, value }) => [name, value])),
  };
}

/** By the rows, not the storage's list: a file without a row would never be erased. */
async function photoFilesOf(client: pg.ClientBase): Promise<PhotoFile[]> {
  const { rows } = await client.query<{ id: string; size: PhotoSize; inUse: boolean }>(`
    select id, unnest(sizes) as size, audience <> 'unused' as "inUse"
    from photos where audience <> 'nobody'`);
  return rows.map(({ id, size, inUse }) => ({ key: fileKey(id, size), inUse }));
}

async function savePhotos(
  storage: Storage,
  wanted: PhotoFile[],
  add: AddEntry,
): Promise<Pick<Manifest, 'photoFiles' | 'lostPhotoFiles'>> {
  const photoFiles: string[] = [];
  const lostPhotoFiles: string[] = [];
  for (let from = 0; from < wanted.length; from += PHOTOS_AT_ONCE) {
    const reads = wanted
      .slice(from, from + PHOTOS_AT_ONCE)
      .map(async (file) => ({ ...file, bytes: await storage.read(file.key) }));
    for (const { key, inUse, bytes } of await Promise.all(reads)) {
      if (bytes) {
        await add(photoEntry(key), bytes);
        photoFiles.push(key);
      } else if (inUse) lostPhotoFiles.push(key);
    }
  }
  return { photoFiles, lostPhotoFiles };
}
