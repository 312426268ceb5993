import { buffer } from 'node:stream/consumers';

import pLimit from 'p-limit';
import type pg from 'pg';

import type { Settings } from '../platform/config';
import { openDatabase, type Database } from '../platform/db/database';
import { migrate, shippedMigrations } from '../platform/db/migrate';
import { createLog } from '../platform/log';
import { StartupError } from '../platform/startup-error';
import { openStorage } from '../platform/storage/open';
import type { Storage } from '../platform/storage/storage';
import { openArchive, type Archive } from './archive-reader';
import { migrationsOf, quoted, tablesOf, type Table } from './catalogue';
import { inLongTransaction } from './connection';
import { JOBS_ENTRY, photoEntry, summaryOf, tableEntry, type Summary } from './manifest';

const CHARACTERS_AT_ONCE = 1_000_000;
const PHOTOS_AT_ONCE = 16;

const ADD_JOBS = `
  select count(*) from graphile_worker.add_jobs(array(
    select spec from json_populate_recordset(null::graphile_worker.job_spec, $1) spec
  ))`;

/** Loads a backup whole or not at all, and only where nobody has an account. */
export async function restore(settings: Settings, file: string): Promise<Summary> {
  const archive = await openArchive(file);
  try {
    const known = await shippedMigrations();
    if (archive.manifest.migrations.some((name) => !known.includes(name))) {
      throw refused(`${file} was made by a newer Tresse. Upgrade first.`);
    }
    // An older backup needs the tables of its own time, which the next start brings up to date.
    const database = await openDatabase(settings, createLog(settings), { blank: true });
    await load(archive, database, openStorage(settings)).finally(database.close);
    return summaryOf(archive.manifest);
  } finally {
    archive.close();
  }
}

const refused = (why: string) => new StartupError(`${why} Nothing was restored.`);

async function load(archive: Archive, database: Database, storage: Storage): Promise<void> {
  const { migrations, photoFiles, sequences } = archive.manifest;
  await inLongTransaction(database, 'read write', async (client) => {
    await requireNoAccount(client);
    if ((await migrationsOf(client)).some((name) => !migrations.includes(name))) {
      throw refused('This database has newer tables than the backup: use one that is still blank.');
    }
  });
  await migrate(database, migrations);

  await inLongTransaction(database, 'read write', async (client) => {
    const tables = await tablesOf(client);
    const names = tables.map(({ name }) => quoted(name)).join();
    // Asked again under the lock, since a running server may have let someone in meanwhile.
    await client.query(`lock table ${names}`);
    await requireNoAccount(client);
    await client.query(`truncate ${names}`);

    await withoutRules(client, tables, async () => {
      for (const table of tables.filter(({ name }) => name in archive.manifest.tables)) {
        await insertLines(client, archive, tableEntry(table.name), insertInto(table));
      }
    });
    await insertLines(client, archive, JOBS_ENTRY, ADD_JOBS);
    for (const [name, value] of Object.entries(sequences)) {
      await client.query('select setval($1, $2)', [quoted(name), value]);
    }
    await client.query(`analyze ${names}`);

    // Before the commit, so that no row is ever without its file.
    const few = pLimit(PHOTOS_AT_ONCE);
    const copy = async (key: string) =>
      storage.write(key, await buffer(await archive.read(photoEntry(key))));
    await Promise.all(photoFiles.map((key) => few(copy, key))).finally(few.clearQueue);
  });
}

async function requireNoAccount(client: pg.ClientBase): Promise<void> {
  const hasUsers = await client.query(`select where to_regclass('users') is not null`);
  if (hasUsers.rowCount && (await client.query('select from users limit 1')).rowCount) {
    throw refused(
      'This database already holds accounts, and a restore never overwrites them. ' +
        'Give it a new DATA_DIR, or the DATABASE_URL of a new database.',
    );
  }
}

/**
 * Tables refer to each other in circles, and a trigger would derive again what the backup holds.
 * Their owner may set both aside, and putting a foreign key back checks every row against it.
 */
async function withoutRules(
  client: pg.ClientBase,
  tables: Table[],
  work: () => Promise<void>,
): Promise<void> {
  const { rows: keys } = await client.query<{ table: string; name: string; rule: string }>(`
    select conrelid::regclass::text as table, conname as name, pg_get_constraintdef(oid) as rule
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`);
  const alter = (table: string, change: string) => client.query(`alter table ${table} ${change}`);

  for (const { table, name } of keys) await alter(table, `drop constraint ${quoted(name)}`);
  for (const { name } of tables) await alter(quoted(name), 'disable trigger user');
  await work();
  for (const { name } of tables) await alter(quoted(name), 'enable trigger user');
  for (const { table, name, rule } of keys) {
    await alter(table, `add constraint ${quoted(name)} ${rule}`);
  }
}

function insertInto({ name, columns }: Table): string {
  const names = columns.map((column) => quoted(column.name));
  const values = columns.map((column) => `${quoted(column.name)}::${column.type}`);
  return `
    insert into ${quoted(name)} (${names.join()}) overriding system value
    select ${values.join()} from json_to_recordset($1) as r(${names.join(' text, ')} text)`;
}

/** Runs `statement` on JSON arrays of the entry's lines. */
async function insertLines(
  client: pg.ClientBase,
  archive: Archive,
  entry: string,
  statement: string,
): Promise<void> {
  // Not readline: in newer releases of Node it also ends a line at U+2028, which a message may hold.
  let pending = '';
  async function insertWholeLines(): Promise<void> {
    const lines = pending.split('\n');
    pending = lines.pop() ?? '';
    if (lines.length > 0) await client.query(statement, [`[${lines.join()}]`]);
  }
  for await (const text of (await archive.read(entry)).setEncoding('utf8')) {
    pending += text;
    if (pending.length > CHARACTERS_AT_ONCE) await insertWholeLines();
  }
  await insertWholeLines();
}
