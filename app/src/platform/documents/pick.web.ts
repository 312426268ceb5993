import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from './document';

export async function pickDocument(): Promise<PickedDocument | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, file };
}
