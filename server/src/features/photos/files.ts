import { PHOTO_SIZES, type PhotoSize } from '@tresse/contract/photos/sizes';

import { Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';

const FORMATS = { small: 'webp', card: 'webp', medium: 'webp', large: 'jpeg' } as const;

export const mediaTypeOf = (size: PhotoSize): string => `image/${FORMATS[size]}`;

/** The id's first two digits spread the files over 256 folders. */
export const fileKey = (id: string, size: PhotoSize): string =>
  `${id.slice(0, 2)}/${id}-${size}.${FORMATS[size]}`;

export async function writePhotoFiles(
  scope: Scope,
  id: string,
  files: readonly { size: PhotoSize; bytes: Buffer }[],
): Promise<void> {
  const writes = files.map(({ size, bytes }) => scope.storage.write(fileKey(id, size), bytes));
  await Promise.all(writes).catch(unavailable(scope));
}

export function readPhotoFile(scope: Scope, id: string, size: PhotoSize): Promise<Buffer | null> {
  return scope.storage.read(fileKey(id, size)).catch(unavailable(scope));
}

export async function removePhotoFiles({ storage }: Scope, id: string): Promise<void> {
  await Promise.all(PHOTO_SIZES.map((size) => storage.remove(fileKey(id, size))));
}

function unavailable({ log }: Scope) {
  return (err: unknown): never => {
    log.error({ err }, 'The photo storage failed');
    throw new Refusal('storage_unavailable');
  };
}
