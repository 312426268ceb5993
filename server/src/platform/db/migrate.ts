import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type pg from 'pg';

import { shipped } from '../shipped';
import { StartupError } from '../startup-error';
import type { Database } from './database';

export async function shippedMigrations(): Promise<string[]> {
  const files = await readdir(shipped.migrations);
  return files.filter((file) => file.endsWith('.sql')).map((file) => path.basename(file, '.sql'));
}

/** Names the setting, so that a wrong address or password does not end in a stack trace. */
export async function requireAnswer(pool: pg.Pool): Promise<void> {
  await pool.query('select').catch((cause: NodeJS.ErrnoException) => {
    throw new StartupError(`DATABASE_URL does not answer: ${cause.message || cause.code}`);
  });
}

/**
 * Brings the job queue's tables and ours up to date, or ours only as far as the migrations named.
 * Several processes may do so at once.
 */
export async function migrate(database: Database, names?: readonly string[]): Promise<void> {
  // A pool of its own, since a migration may take longer than a request's query is allowed.
  const pool = database.createPool({ max: 1 });
  try {
    await requireAnswer(pool);
    await runMigrations({
      pgPool: pool,
      concurrency: 1,
      logger: new Logger(() => () => undefined),
    });

    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const migrator = new Migrator({
      db,
      provider: {
        getMigrations: async () => migrationsNamed(names ?? (await shippedMigrations())),
      },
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

function migrationsNamed(names: readonly string[]): Record<string, Migration> {
  const migrations: Record<string, Migration> = {};
  for (const name of names) {
    const file = path.join(shipped.migrations, `${name}.sql`);
    migrations[name] = {
      async up(db) {
        await sql.raw(await readFile(file, 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}
