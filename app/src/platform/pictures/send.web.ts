import { MINUTE } from '@tresse/contract/durations';

import { blobOf } from './blob.web';
import type { Picture, Sending, Sent } from './picture';

const GIVE_UP_AFTER = 5 * MINUTE;

export function sendPicture(
  picture: Picture,
  { url, headers, onProgress, signal }: Sending,
): Promise<Sent> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const form = new FormData();
    form.append('file', blobOf(picture));

    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.withCredentials = true;
    request.timeout = GIVE_UP_AFTER;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / Math.max(total, 1));
    request.onloadend = () => {
      const { status, responseText: body } = request;
      if (status === 0) reject(new Error('The picture did not reach the server'));
      else resolve({ status, body });
    };
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
