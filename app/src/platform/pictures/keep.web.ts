import { clear, createStore, del, get, set } from 'idb-keyval';

import { blobOf, pictureOfBlob } from './blob.web';
import type { Picture } from './picture';

const store = createStore('pictures', 'pictures');

/** As plain bytes, since Safari's private windows refuse to store a Blob. */
export async function keepPicture(key: string, picture: Picture): Promise<void> {
  await set(key, await blobOf(picture).arrayBuffer(), store);
}

export async function keptPicture(key: string): Promise<Picture | undefined> {
  const bytes = await get<ArrayBuffer>(key, store);
  return bytes && pictureOfBlob(new Blob([bytes]));
}

export const forgetPicture = (key: string): Promise<void> => del(key, store);

export const forgetAllPictures = (): Promise<void> => clear(store);
