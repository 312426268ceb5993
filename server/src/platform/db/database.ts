import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Settings } from '../config';
import type { Log } from '../log';
import type { Db } from '../scope';
import type { EmbeddedOptions } from './embedded';
import { guardedPool } from './guarded-pool';

export interface Database {
  db: Db;
  /** The embedded database has one session, at which all connections take turns. */
  embedded: boolean;
  /** A pool apart from `db`'s, for whatever holds connections: LISTEN, the job queue. End it. */
  createPool: (options: pg.PoolConfig) => pg.Pool;
  close: () => Promise<void>;
}

interface Backend {
  connection: pg.PoolConfig;
  close?: () => Promise<void>;
}

export const SESSION_OPTIONS = [
  '-c timezone=UTC',
  // Compiling a plan to machine code, or starting workers for it, takes longer than any query here.
  '-c jit=off -c max_parallel_workers_per_gather=0',
  // The default is for spinning disks, and has the planner scan where an index is quicker.
  '-c random_page_cost=1.1',
].join(' ');

type DatabaseSettings = Pick<Settings, 'databaseUrl' | 'databasePoolSize' | 'dataDir'>;

/** PostgreSQL at `databaseUrl`, else the embedded one in `dataDir`, behind the same driver. */
export async function openDatabase(
  settings: DatabaseSettings,
  log: Log,
  options: EmbeddedOptions = {},
): Promise<Database> {
  const embedded = settings.databaseUrl === undefined;
  const backend: Backend = embedded
    ? await (await import('./embedded')).openEmbedded(settings.dataDir, log, options)
    : {
        connection: {
          connectionString: settings.databaseUrl,
          options: SESSION_OPTIONS,
          // A process that is cut off would keep a stylist's diary locked until TCP gave up.
          idle_in_transaction_session_timeout: 60_000,
        },
      };

  function createPool(config: pg.PoolConfig): pg.Pool {
    const pool = new pg.Pool({
      ...backend.connection,
      connectionTimeoutMillis: 10_000,
      idleTimeoutMillis: 60_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      ...config,
    });
    // A lost connection is an `error` event, which would end the process if nobody listened.
    pool.on('error', (err) => {
      if (!pool.ending) log.warn({ err }, 'an idle database connection was lost');
    });
    pool.on('connect', (client) => client.on('error', () => undefined));
    return pool;
  }

  const pool = createPool({ max: settings.databasePoolSize, types: columnTypes() });
  const db: Db = new Kysely({
    dialect: new PostgresDialect({ pool: guardedPool(pool) }),
    plugins: [new CamelCasePlugin()],
  });

  return {
    db,
    embedded,
    createPool,
    async close() {
      await pool.end();
      await backend.close?.();
    },
  };
}

/** Counts and sums fit a number. A `date` stays text, since a `Date` would put it in some zone. */
function columnTypes(): pg.CustomTypesConfig {
  const { INT8, NUMERIC, DATE } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  types.setTypeParser(DATE, String);
  return types;
}
