import pg from 'pg';

import { GAZETTEER_TABLES } from '../features/places/load-gazetteer';

/** A start makes these again, from files that ship with the code. */
const REBUILT = [
  ...GAZETTEER_TABLES,
  'gazetteer_version',
  'kysely_migration',
  'kysely_migration_lock',
];

export interface Table {
  name: string;
  /** Without the generated ones. */
  columns: { name: string; type: string }[];
}

export const quoted = pg.escapeIdentifier;

/** Read from PostgreSQL's own catalogue, so that a new table needs no line here. */
export async function tablesOf(client: pg.ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(
    `select relname as name,
       json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
         order by attnum) as columns
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname <> all($1)
       and attnum > 0 and not attisdropped and attgenerated = ''
     group by relname order by relname`,
    [REBUILT],
  );
  return rows;
}

/** None for a database that Tresse has never prepared. */
export async function migrationsOf(client: pg.ClientBase): Promise<string[]> {
  const { rowCount } = await client.query(
    `select where to_regclass('kysely_migration') is not null`,
  );
  if (!rowCount) return [];
  const { rows } = await client.query<{ name: string }>('select name from kysely_migration');
  return rows.map(({ name }) => name).sort();
}
