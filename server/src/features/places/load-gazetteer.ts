import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { sql } from 'kysely';

import type { Db } from '../../platform/scope';
import { shipped } from '../../platform/shipped';

/** Each has a file in which a line is a JSON array of its rows, passed on to SQL unparsed. */
export const GAZETTEER_TABLES = ['place_areas', 'places', 'place_names'] as const;

/** Fills the gazetteer's tables, unless they already hold the version that ships with this code. */
export async function loadGazetteer(db: Db): Promise<void> {
  const version = await readFile(path.join(shipped.gazetteer, 'version'), 'utf8');
  if (await holds(db, version)) return;

  await db.transaction().execute(async (db) => {
    // Of processes that start together, one loads and the others find it done.
    await sql`lock table gazetteer_version in exclusive mode`.execute(db);
    if (await holds(db, version)) return;

    for (const table of GAZETTEER_TABLES) await fill(db, table);
    await db.deleteFrom('gazetteerVersion').execute();
    await db.insertInto('gazetteerVersion').values({ version }).execute();
  });
}

async function holds(db: Db, version: string): Promise<boolean> {
  const loaded = await db.selectFrom('gazetteerVersion').select('version').executeTakeFirst();
  return loaded?.version === version;
}

async function fill(db: Db, name: (typeof GAZETTEER_TABLES)[number]): Promise<void> {
  const table = sql.table(name);
  const file = await readFile(path.join(shipped.gazetteer, `${name}.ndjson.gz`));
  await sql`truncate ${table}`.execute(db);
  for (const rows of gunzipSync(file).toString().split('\n')) {
    await sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${rows})`.execute(
      db,
    );
  }
  await sql`analyze ${table}`.execute(db);
}
