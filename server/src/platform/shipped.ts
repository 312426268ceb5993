import { createRequire } from 'node:module';
import path from 'node:path';

// The package finds itself by name, which works alike from the sources and from the bundle.
const root = path.dirname(createRequire(import.meta.url).resolve('tresse/package.json'));

/** Where the files that ship beside the code are. `scripts/build.js` makes those under `dist`. */
export const shipped = {
  migrations: path.join(root, 'server/migrations'),
  gazetteer: path.join(root, 'dist/gazetteer'),
  database: path.join(root, 'dist/database/prepared.tar.gz'),
  web: path.join(root, 'dist/web'),
  /** The bundle of `NAME.worker.ts`, since a worker thread cannot load TypeScript. */
  worker: (name: string): string => path.join(root, `dist/server/${name}.worker.js`),
};
