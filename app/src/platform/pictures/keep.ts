import { Directory, File, Paths } from 'expo-file-system';

import type { Picture } from './picture';

// Picked pictures are in the cache, which the system may empty. The folder's path changes when an
// iOS app is updated, so callers store the key and never the address.
const folder = (): Directory => new Directory(Paths.document, 'pictures');
/** Whatever its format: those who read it go by its content. */
const fileOf = (key: string): File => new File(folder(), `${key}.jpg`);

/** Saves a picture so that it outlasts a restart. */
export async function keepPicture(key: string, { uri }: Picture): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).copy(fileOf(key), { overwrite: true });
}

export async function keptPicture(key: string): Promise<Picture | undefined> {
  const file = fileOf(key);
  return file.exists ? { uri: file.uri } : undefined;
}

export async function forgetPicture(key: string): Promise<void> {
  const file = fileOf(key);
  if (file.exists) file.delete();
}

export async function forgetAllPictures(): Promise<void> {
  if (folder().exists) folder().delete();
}
