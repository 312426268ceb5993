import { SECOND } from '@tresse/contract/durations';
import { AwsClient } from 'aws4fetch';

import type { Storage } from './storage';

export interface S3Settings {
  /** The bucket's own address, in path or virtual-host style. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const TIMEOUT = 15 * SECOND;

/** Objects in one bucket of an S3-compatible store. */
export function s3Storage({ url, ...credentials }: S3Settings): Storage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 4 });
  const bucket = url.replace(/\/+$/, '');

  /** The answer's body, or null if the store has no such key. */
  async function send(method: string, path: string, body?: Uint8Array): Promise<Buffer | null> {
    const signal = AbortSignal.timeout(TIMEOUT);
    const request = { method, signal, body: body && new Uint8Array(body) };
    const response = await client.fetch(`${bucket}/${path}`, request);
    const answer = Buffer.from(await response.arrayBuffer());
    if (response.ok) return answer;

    const [code] = elements(answer, 'Code');
    if (code === 'NoSuchKey') return null;
    throw new Error(`The store answered ${method} with ${response.status} ${code ?? ''}`);
  }

  return {
    async write(key, bytes) {
      await send('PUT', key, bytes);
    },

    read: (key) => send('GET', key),

    async remove(key) {
      await send('DELETE', key);
    },

    async *keys() {
      const query = new URLSearchParams({ 'list-type': '2' });
      for (;;) {
        const page = await send('GET', `?${query}`);
        const keys = elements(page, 'Key');
        yield* keys;

        const last = keys.at(-1);
        if (!last || elements(page, 'IsTruncated')[0] !== 'true') return;
        query.set('start-after', last);
      }
    },
  };
}

/** The text of each element of this name. Keys and error codes hold nothing that XML escapes. */
function elements(xml: Buffer | null, name: string): string[] {
  return xml?.toString().match(new RegExp(`(?<=<${name}>)[^<]*`, 'g')) ?? [];
}
