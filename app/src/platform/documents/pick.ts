import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedDocument } from './document';

/** Any type is offered, because Android's apps each label a CSV or a vCard in their own way. */
export async function pickDocument(): Promise<PickedDocument | undefined> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  // `fetch` sends this kind of file, and throws on React Native's `{ uri, name, type }`.
  return asset && { name: asset.name, file: new File(asset.uri) };
}
