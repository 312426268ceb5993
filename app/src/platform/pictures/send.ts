import { File, UploadType } from 'expo-file-system';

import type { Picture, Sending, Sent } from './picture';

/** Posts the picture as the part named `file`. `fetch` would report no progress. */
export function sendPicture(
  { uri }: Picture,
  { url, headers, onProgress, signal }: Sending,
): Promise<Sent> {
  return new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    // A background session would wait for the network in silence instead of failing.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / Math.max(totalBytes, 1)),
  });
}
