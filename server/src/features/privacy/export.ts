import { Readable } from 'node:stream';

import { sql } from 'kysely';
import { ZipFile } from 'yazl';

import type { Download } from '../../platform/http/route';
import type { Call, Scope } from '../../platform/scope';
import { readPhotoFile } from '../photos/files';
import { PERSONAL_TABLES } from './personal-tables';

/** A zip of `data.json` and her photos, which are read one at a time as it is sent. */
export async function exportData(call: Call): Promise<Download> {
  const data = await readRows(call, call.caller.id);
  const zip = new ZipFile();
  const body = zip.outputStream as Readable;
  const mtime = call.now;
  zip.on('error', (error: Error) => body.destroy(error));

  zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'data.json', { mtime });
  for (const { id } of (data.photos ?? []) as { id: string }[]) {
    zip.addReadStreamLazy(`photos/${id}.jpg`, { mtime, compress: false }, (add) => {
      readPhotoFile(call, id, 'large').then(
        (bytes) => add(null, Readable.from(bytes ?? [])),
        (error: Error) => body.destroy(error),
      );
    });
  }
  zip.end();
  return { body, filename: 'tresse.zip' };
}

function readRows({ db }: Scope, id: string): Promise<Record<string, object[]>> {
  return db.transaction().execute(async (db) => {
    await sql`set transaction isolation level repeatable read, read only`.execute(db);
    const data: Record<string, object[]> = {};
    for (const [name, table] of Object.entries(PERSONAL_TABLES)) {
      const rows = await table.copy?.(db, id).execute();
      if (rows?.length) data[name] = rows;
    }
    return data;
  });
}
