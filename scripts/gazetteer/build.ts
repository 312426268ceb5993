// Builds the gazetteer's files from GeoNames and INSEE. Usage: tsx build.ts FOLDER
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { countryKeys } from '../../server/src/features/places/countries';
import { keyOf } from '../../server/src/features/places/keys';
import type { Entry } from './entry';
import { frenchEntries } from './france';
import { namesOf } from './names';
import { worldEntries } from './world';

const ROWS_PER_LINE = 5000;

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder to write the gazetteer to.');

// Rows in the order of their index load faster, and neighbours end up on the same page.
const entries = [...frenchEntries(), ...worldEntries()].sort((a, b) => a.lat - b.lat);
const areas = new Map<string, { id: number; keys: string[] }>();

function areaIdOf({ countryCode, areas: names }: Entry): number {
  const identity = [countryCode, ...names].join('/');
  const area = areas.get(identity) ?? {
    id: areas.size,
    keys: [...new Set([...names.map(keyOf), keyOf(countryCode), ...countryKeys(countryCode)])],
  };
  areas.set(identity, area);
  return area.id;
}

const places = entries.map((entry, id) => {
  const { town, region, timezone, lat, lng, population, kind } = entry;
  const codes = { country_code: entry.countryCode, area_id: areaIdOf(entry) };
  return { id, town, region, timezone, lat, lng, population, kind, ...codes };
});
const names = entries
  .flatMap((entry, id) => namesOf(entry).map((name) => ({ ...name, place_id: id })))
  .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));

mkdirSync(folder, { recursive: true });
const version = createHash('sha256');
const tables = { place_areas: [...areas.values()], places, place_names: names };
for (const [table, rows] of Object.entries(tables)) {
  const lines = Array.from({ length: Math.ceil(rows.length / ROWS_PER_LINE) }, (_, line) =>
    JSON.stringify(rows.slice(line * ROWS_PER_LINE, (line + 1) * ROWS_PER_LINE)),
  ).join('\n');
  version.update(lines);
  writeFileSync(path.join(folder, `${table}.ndjson.gz`), gzipSync(lines));
}
writeFileSync(path.join(folder, 'version'), version.digest('hex'));
console.log(`Gazetteer: ${places.length} places under ${names.length} names and postcodes.`);
