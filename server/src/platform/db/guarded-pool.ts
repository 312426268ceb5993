import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { Refusal } from '../refusal';
import { statementName } from './prepared';

/** A database that is cut off never answers, and never hangs up either. */
const QUERY_TIMEOUT_MS = 30_000;

/** The pool as Kysely sees it: hot statements get their names, and a lost database is a 503. */
export function guardedPool(pool: pg.Pool): PostgresPool {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch((cause: unknown) => {
      throw unreachable(cause);
    });
    let lost: Refusal | undefined;

    async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      if (lost) throw lost;
      const name = statementName(text);
      const statement = { text, values, name, query_timeout: QUERY_TIMEOUT_MS };
      try {
        return await client.query(statement);
      } catch (error) {
        if (!isConnectionFault(error)) throw error;
        lost = unreachable(error);
        throw lost;
      }
    }

    return {
      // Kysely's other overload is for cursors, which this dialect is not given.
      query: query as unknown as PostgresPoolClient['query'],
      release: (discard?: boolean) => client.release(lost ?? discard),
    };
  }

  return { connect, end: () => pool.end() };
}

const unreachable = (cause: unknown): Refusal => new Refusal('unavailable', {}, { cause });

/** SQLSTATE 08 is a connection exception, 53 a lack of disk or memory, and 57P a shutdown. */
function isConnectionFault(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return /^(080|53|57P)/.test(error.code ?? '');
  return !(error instanceof TypeError);
}
