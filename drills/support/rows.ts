import { sql } from 'kysely';

import type { Db } from '../../server/src/platform/scope';

/** Every row but the gazetteer's and the migrator's, as `table {json}`, sorted. */
export async function everyRow(db: Db): Promise<string[]> {
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename !~ '^(place|gazetteer|kysely)'`.execute(db);
  const selects = tables.map(
    ({ name }) =>
      sql`select ${sql.lit(`${name} `)} || to_jsonb(t)::text as line from ${sql.table(name)} t`,
  );
  const { rows } = await sql<{ line: string }>`${sql.join(selects, sql` union all `)}`.execute(db);
  return rows.map(({ line }) => line).sort();
}

/** So that a drill's calls reach their verbs, however many it makes. */
export async function forgetRates(db: Db): Promise<void> {
  await db.deleteFrom('rateLimits').execute();
  await db.deleteFrom('callCounts').execute();
}
