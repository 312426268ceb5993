// Writes the archive that a new embedded database starts from: migrated, with the gazetteer loaded.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'kysely';

import { loadGazetteer } from '../server/src/features/places/load-gazetteer';
import { readSettings } from '../server/src/platform/config';
import { openDatabase } from '../server/src/platform/db/database';
import { archiveEmbedded } from '../server/src/platform/db/embedded';
import { migrate } from '../server/src/platform/db/migrate';
import { createLog } from '../server/src/platform/log';
import { shipped } from '../server/src/platform/shipped';

const dataDir = await mkdtemp(path.join(tmpdir(), 'tresse-prepared-'));
try {
  const settings = readSettings({ DATA_DIR: dataDir });
  const database = await openDatabase(settings, createLog(settings), { blank: true });
  try {
    // With the switch below, this leaves the log of these writes out of the archive.
    await sql`set wal_recycle = off`.execute(database.db);
    await migrate(database);
    await loadGazetteer(database.db);
    await sql`select pg_switch_wal()`.execute(database.db);
  } finally {
    await database.close();
  }
  await writeFile(shipped.database, await archiveEmbedded(dataDir));
} finally {
  await rm(dataDir, { recursive: true });
}
