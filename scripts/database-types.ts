// Writes Kysely's types from the migrations, by applying them to a temporary PostgreSQL.
import { writeFile } from 'node:fs/promises';

import { sql } from 'kysely';
import { generate, PostgresDialect, type DatabaseMetadata } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';

import { readSettings } from '../server/src/platform/config';
import { openDatabase } from '../server/src/platform/db/database';
import { migrate } from '../server/src/platform/db/migrate';
import { createLog } from '../server/src/platform/log';
import type { Db } from '../server/src/platform/scope';
import { startPostgres } from '../server/test/postgres';

const OUTPUT = 'server/src/platform/db/schema.generated.ts';

/** A JSON column is written as text: `pg` would send an array as a PostgreSQL array. */
const json = (type: string): string => `ColumnType<${type}, string | undefined, string>`;

/** What the database cannot say of a column. */
const COLUMN_TYPES = {
  'bookings.add_ons': json('AddOn[]'),
  'bookings.extras': json('Extra[]'),
  'bookings.skill': 'Skill',
  'listed_providers.display_name': 'string',
  'listed_providers.skills': 'Skill[]',
  'portfolio_items.skill': 'Skill',
  'providers.skills': 'Skill[]',
  'services.add_ons': json('AddOn[]'),
  'services.skill': 'Skill',
  'services.variants': json('Variant[]'),
};

const IMPORTS = {
  AddOn: '@tresse/contract/services/schemas',
  Extra: '@tresse/contract/services/extras',
  Skill: '@tresse/contract/primitives',
  Variant: '@tresse/contract/services/schemas',
};

/** A text column with `check (column in (...))` is typed as those words. */
async function narrowCheckedColumns(db: Db, { tables }: DatabaseMetadata): Promise<void> {
  const { rows } = await sql<{ table: string; rule: string }>`
    select conrelid::regclass::text as table, pg_get_constraintdef(oid) as rule
    from pg_constraint where contype = 'c'`.execute(db);

  for (const { table, rule } of rows) {
    const [, name, list = ''] =
      /^CHECK \(\("?(\w+)"? = ANY \(ARRAY\[(.*)\]\)\)\)$/.exec(rule) ?? [];
    const words = Array.from(list.matchAll(/'([^']*)'::text/g), ([, word]) => String(word));
    const column = tables.find((t) => t.name === table)?.columns.find((c) => c.name === name);
    if (column && words.length > 0) column.enumValues = words;
  }
}

/** PostgreSQL calls every column of a view nullable. Each takes after the column that it shows. */
async function typeViewsLikeTheirTables(db: Db, { tables }: DatabaseMetadata): Promise<void> {
  const { rows } = await sql<{ view: string; table: string; name: string }>`
    select view_name as view, table_name as table, column_name as name
    from information_schema.view_column_usage where view_schema = 'public'
    order by table_name desc`.execute(db);
  const find = (table: string, name: string) =>
    tables.find((t) => t.name === table)?.columns.find((c) => c.name === name);

  for (const { view, table, name } of rows) {
    const [shown, source] = [find(view, name), find(table, name)];
    if (!shown || !source) continue;
    shown.isNullable = source.isNullable;
    shown.enumValues = source.enumValues;
  }
}

const postgres = await startPostgres();
try {
  const settings = readSettings({ DATABASE_URL: `${postgres.url}postgres` });
  const database = await openDatabase(settings, createLog(settings));
  try {
    await migrate(database);
    const source = await generate({
      db: database.db.withoutPlugins(),
      dialect: new PostgresDialect({ dateParser: 'string', numericParser: 'number' }),
      camelCase: true,
      excludePattern: '{graphile_worker.*,*.listing_*,*.card_sources,*.routines}',
      typeMapping: { int8: 'number', numeric: 'number', timestamptz: 'Date' },
      customImports: IMPORTS,
      overrides: { columns: COLUMN_TYPES },
      outFile: null,
      async postprocess({ metadata }) {
        await narrowCheckedColumns(database.db, metadata);
        await typeViewsLikeTheirTables(database.db, metadata);
        return metadata;
      },
    });
    await writeFile(
      OUTPUT,
      await format(source, { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT }),
    );
  } finally {
    await database.close();
  }
} finally {
  await postgres.remove();
}
