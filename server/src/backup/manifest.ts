import * as v from 'valibot';

export const MANIFEST_ENTRY = 'manifest.json';
export const JOBS_ENTRY = 'jobs.ndjson';
export const tableEntry = (table: string): string => `tables/${table}.ndjson`;
export const photoEntry = (key: string): string => `photos/${key}`;

/** A key becomes a path, so it can hold nothing that leads out of the photos' folder. */
const StorageKey = v.pipe(v.string(), v.regex(/^[a-z\d-]+\/[a-z\d][a-z\d.-]*$/));

/** What a backup says of itself. Each file that it names must be in the archive. */
export const Manifest = v.object({
  format: v.literal(1),
  createdAt: v.string(),
  /** The shape of the tables. A restore builds the same, loads it, then runs later migrations. */
  migrations: v.array(v.string()),
  /** How many rows each has. */
  tables: v.record(v.string(), v.number()),
  sequences: v.record(v.string(), v.string()),
  jobs: v.number(),
  photoFiles: v.array(StorageKey),
  lostPhotoFiles: v.array(StorageKey),
});
export type Manifest = v.InferOutput<typeof Manifest>;

export type Summary = Record<'rows' | 'jobs' | 'photoFiles' | 'lostPhotoFiles', number>;

export const summaryOf = ({ tables, jobs, photoFiles, lostPhotoFiles }: Manifest): Summary => ({
  rows: Object.values(tables).reduce((sum, rows) => sum + rows, 0),
  jobs,
  photoFiles: photoFiles.length,
  lostPhotoFiles: lostPhotoFiles.length,
});
