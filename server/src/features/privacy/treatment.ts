import { sql, type Expression, type SqlBool } from 'kysely';

import type { DB } from '../../platform/db/schema.generated';
import type { Db, Scope } from '../../platform/scope';

/** What "My data" and account deletion do with one table. */
export interface Treatment {
  copy?: (db: Db, userId: string) => { execute: () => Promise<object[]> };
  /** May run twice. */
  erase?: (scope: Scope, userId: string) => Promise<unknown>;
}

type Column<Table extends keyof DB> = keyof DB[Table] & string;

/** The rows in which any of these columns is her id. */
export const naming = (userId: string, ...columns: string[]): Expression<SqlBool> =>
  sql`${userId} in (${sql.join(columns.map((column) => sql.ref(column)))})`;

export function copied<Table extends keyof DB>(
  table: Table,
  owner: Column<Table>,
  columns?: Column<Table>[],
): Treatment {
  const selection = columns ? sql.join(columns.map((column) => sql.ref(column))) : sql`*`;
  return {
    copy: (db, userId) => ({
      async execute() {
        const query = sql<object>`
          select ${selection} from ${sql.table(table)} where ${naming(userId, owner)}`;
        return (await query.execute(db)).rows;
      },
    }),
  };
}

export function deleted<Table extends keyof DB>(
  table: Table,
  ...columns: Column<Table>[]
): Treatment {
  return {
    erase: ({ db }, userId) =>
      sql`delete from ${sql.table(table)} where ${naming(userId, ...columns)}`.execute(db),
  };
}

/** Rows that are hers alone. Those that name her in `others` go too, but are not hers to read. */
export function owned<Table extends keyof DB>(
  table: Table,
  owner: Column<Table>,
  ...others: Column<Table>[]
): Treatment {
  return { ...copied(table, owner), ...deleted(table, owner, ...others) };
}
