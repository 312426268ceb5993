import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { inject } from 'vitest';

import { readSettings } from '../src/platform/config';
import { openDatabase } from '../src/platform/db/database';
import { createLog } from '../src/platform/log';
import { prepareDatabase } from '../src/server';
import { administer } from './postgres';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** A migrated database with the gazetteer, copied from a template that the first file builds. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const cluster = inject('postgresUrl');
  const name = `test_${randomUUID().replaceAll('-', '')}`;

  const admin = new pg.Client(`${cluster}postgres`);
  await admin.connect();
  try {
    await admin.query('select pg_advisory_lock(1)');
    const { rowCount } = await admin.query(`select from pg_database where datname = 'prepared'`);
    if (!rowCount) await buildTemplate(admin, cluster);
    await admin.query(`create database ${name} template prepared strategy file_copy`);
  } finally {
    await admin.end();
  }
  return {
    url: cluster + name,
    drop: () => administer(cluster, `drop database ${name} with (force)`),
  };
}

/** Under another name until it is complete, so that a failed migration fails every file alike. */
async function buildTemplate(admin: pg.Client, cluster: string): Promise<void> {
  await admin.query('drop database if exists preparing');
  await admin.query('create database preparing');
  const settings = readSettings({ DATABASE_URL: `${cluster}preparing` });
  const database = await openDatabase(settings, createLog(settings));
  await prepareDatabase(database).finally(database.close);
  await admin.query('alter database preparing rename to prepared');
}
