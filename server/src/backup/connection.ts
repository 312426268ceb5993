import type pg from 'pg';

import type { Database } from '../platform/db/database';
import { requireAnswer } from '../platform/db/migrate';

/**
 * One transaction, free of the time limit on a request's queries. Every value travels as
 * PostgreSQL's text for it, as in a dump, so the settings that shape that text are fixed.
 */
export async function inLongTransaction<Result>(
  database: Database,
  mode: 'isolation level repeatable read, read only' | 'read write',
  work: (client: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const pool = database.createPool({ max: 1 });
  let client: pg.PoolClient | undefined;
  try {
    await requireAnswer(pool);
    client = await pool.connect();
    await client.query(`begin ${mode}`);
    await client.query(`
      set local datestyle = iso; set local intervalstyle = postgres; set local bytea_output = hex;
      set local extra_float_digits = 3; set local statement_timeout = 0;
      set local idle_in_transaction_session_timeout = 0`);
    const result = await work(client);
    await client.query('commit');
    return result;
  } finally {
    // Closing the connection rolls back whatever was not committed.
    client?.release(true);
    await pool.end();
  }
}
