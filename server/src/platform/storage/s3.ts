import { SECOND } from '@tresse/contract/durations';
import { AwsV4Signer } from 'aws4fetch';
import { Agent, request, RetryAgent } from 'undici';

import type { Storage } from './storage';

export interface S3Settings {
  /** The bucket's own address, in path or virtual-host style. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const TIMEOUT = 15 * SECOND;
const RETRIES = { maxRetries: 4, minTimeout: 25, maxTimeout: SECOND };

/** Objects in one bucket of an S3-compatible store. */
export function s3Storage({ url, ...credentials }: S3Settings): Storage {
  const signing = { ...credentials, service: 's3', cache: new Map<string, ArrayBuffer>() };
  const dispatcher = new RetryAgent(new Agent(), RETRIES);
  const bucket = url.replace(/\/+$/, '');

  /** The answer's body, or null if the store has no such key. */
  async function send(method: string, path: string, body?: Uint8Array): Promise<Buffer | null> {
    const signal = AbortSignal.timeout(TIMEOUT);
    const signer = new AwsV4Signer({ ...signing, method, url: `${bucket}/${path}` });
    const { url, headers } = await signer.sign();
    // Not aws4fetch's own fetch: Node collects the Request that it makes, and the timeout with it.
    const response = await request(url, { method, headers, body, signal, dispatcher });
    const answer = Buffer.from(await response.body.arrayBuffer());
    if (response.statusCode < 300) return answer;

    const [code] = elements(answer, 'Code');
    if (code === 'NoSuchKey') return null;
    throw new Error(`The store answered ${method} with ${response.statusCode} ${code ?? ''}`);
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
