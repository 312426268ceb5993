import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'downloads');

/** Opens the share sheet, from which the file can be saved, sent or opened in another app. */
export async function saveFile(bytes: ArrayBuffer, name: string, mimeType: string): Promise<void> {
  // On Android the chosen app reads the file after the sheet closes, so it stays until the next one.
  forgetSavedFile();
  folder().create();
  const file = new File(folder(), name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}

export function forgetSavedFile(): void {
  if (folder().exists) folder().delete();
}
