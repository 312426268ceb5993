import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { readSettings } from '../config';
import { createLog } from '../log';
import { openDatabase, type Database } from './database';

const DATA_DIR = fs.mkdtempSync(path.join(tmpdir(), 'tresse-embedded-'));
let database: Database;

beforeAll(async () => {
  const settings = readSettings({ DATA_DIR });
  database = await openDatabase(settings, createLog(settings));
  await sql`create table notes (text text)`.execute(database.db);
});
afterAll(async () => {
  await database.close();
  fs.rmSync(DATA_DIR, { recursive: true });
});

const write = (text: string) => sql`insert into notes values (${text})`;
const count = async (text: string) =>
  (await sql`select from notes where text = ${text}`.execute(database.db)).rows.length;

test('a commit is flushed to the disk before it is acknowledged', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await write('flushed').execute(database.db);
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
});

test('transactions that run together stay apart', async () => {
  const attempts = Array.from({ length: 20 }, (_, index) =>
    database.db.transaction().execute(async (db) => {
      await write('together').execute(db);
      await sql`select 1 / ${index % 2}::int`.execute(db);
    }),
  );
  await Promise.allSettled(attempts);
  expect(await count('together')).toBe(10);
});

test('a connection dropped in a transaction is rolled back, and frees the session', async () => {
  const pool = database.createPool({});
  const client = await pool.connect();
  await client.query(`begin; insert into notes values ('dropped')`);
  client.release(true);
  expect(await count('dropped')).toBe(0);
  await pool.end();
});

test('connections share a named statement, even one whose first use failed', async () => {
  const pool = database.createPool({});
  const [first, second, third] = [await pool.connect(), await pool.connect(), await pool.connect()];
  const double = { name: 'double', text: 'select 2 * $1::int as twice', values: [21] };
  await first.query('begin; select 1 / 0').catch(() => undefined);
  await expect(first.query(double)).rejects.toThrow('aborted');
  await first.query('rollback');

  for (const client of [second, third, first]) {
    expect((await client.query(double)).rows).toEqual([{ twice: 42 }]);
    client.release();
  }
  await pool.end();
});

test('a notification reaches another connection', async () => {
  const pool = database.createPool({});
  const client = await pool.connect();
  await client.query('listen news');
  const heard = new Promise((resolve) => client.once('notification', resolve));
  await sql`notify news, 'hello'`.execute(database.db);
  expect(await heard).toMatchObject({ channel: 'news', payload: 'hello' });
  client.release();
  await pool.end();
});
