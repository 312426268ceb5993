import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import * as v from 'valibot';
import { openPromise, type Entry, type ZipFile } from 'yauzl';

import { StartupError } from '../platform/startup-error';
import { JOBS_ENTRY, Manifest, MANIFEST_ENTRY, photoEntry, tableEntry } from './manifest';

export interface Archive {
  manifest: Manifest;
  read: (name: string) => Promise<Readable>;
  close: () => void;
}

/** Reads the whole file once, and refuses it unless every part is there and matches its checksum. */
export async function openArchive(file: string): Promise<Archive> {
  let zip: ZipFile | undefined;
  try {
    zip = await openPromise(file, { autoClose: false, lazyEntries: true, strictFileNames: true });
    return await verified(zip);
  } catch (error) {
    zip?.close();
    const { code, syscall, message } = error as NodeJS.ErrnoException;
    const fault = syscall ? `cannot be read (${code})` : `is damaged or is no backup (${message})`;
    throw new StartupError(`${file} ${fault}. Nothing was restored.`);
  }
}

async function verified(zip: ZipFile): Promise<Archive> {
  const entries = new Map<string, Entry>();
  function entryNamed(name: string): Entry {
    const entry = entries.get(name);
    if (!entry) throw new Error(`${name} is missing`);
    return entry;
  }
  const read = (name: string) => zip.openReadStreamPromise(entryNamed(name));

  for await (const entry of zip.eachEntry()) {
    entries.set(entry.fileName, entry);
    // yauzl compares sizes, but not checksums.
    let checksum = 0;
    for await (const chunk of await read(entry.fileName)) checksum = crc32(chunk, checksum);
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} does not match its checksum`);
  }

  const parsed = v.safeParse(Manifest, await json(await read(MANIFEST_ENTRY)));
  if (!parsed.success) throw new Error('its manifest is not one that this version can read');
  const manifest = parsed.output;
  const tables = Object.keys(manifest.tables).map(tableEntry);
  [JOBS_ENTRY, ...tables, ...manifest.photoFiles.map(photoEntry)].forEach(entryNamed);
  return { manifest, read, close: () => zip.close() };
}
