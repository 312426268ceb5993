import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';

import { shipped } from '../shipped';
import { StartupError } from '../startup-error';
import type { Database } from './database';

/** Brings the job queue's tables and ours up to date. Several processes may do so at once. */
export async function migrate(database: Database): Promise<void> {
  // A pool of its own, since a migration may take longer than a request's query is allowed.
  const pool = database.createPool({ max: 1 });
  try {
    await pool.query('select').catch((cause: NodeJS.ErrnoException) => {
      throw new StartupError(`DATABASE_URL does not answer: ${cause.message || cause.code}`);
    });
    await runMigrations({
      pgPool: pool,
      concurrency: 1,
      logger: new Logger(() => () => undefined),
    });

    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const migrator = new Migrator({
      db,
      provider: { getMigrations: readMigrations },
      allowUnorderedMigrations: true,
    });
    const { error, results } = await migrator.migrateToLatest();
    if (error) {
      const failed = results?.find((result) => result.status === 'Error');
      throw new Error(`Migration ${failed?.migrationName ?? 'set-up'} failed`, { cause: error });
    }
  } finally {
    await pool.end();
  }
}

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(shipped.migrations)) {
    if (path.extname(file) !== '.sql') continue;
    migrations[path.basename(file, '.sql')] = {
      async up(db) {
        await sql.raw(await readFile(path.join(shipped.migrations, file), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}
