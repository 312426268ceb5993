import { join } from 'node:path';

import { diskStorage } from './disk';
import { s3Storage, type S3Settings } from './s3';
import type { Storage } from './storage';

export function openStorage({ dataDir, s3 }: { dataDir: string; s3?: S3Settings }): Storage {
  return s3 ? s3Storage(s3) : diskStorage(join(dataDir, 'photos'));
}
