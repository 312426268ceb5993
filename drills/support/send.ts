import { text as textOf } from 'node:stream/consumers';

import type { Endpoint } from '@tresse/contract/endpoint';
import { fromBufferPromise } from 'yauzl';

import { takesQuery } from '../../server/src/platform/http/input';
import type { Api } from '../../server/test/api-client';
import type { Values } from './calls';

const HANG_AFTER_MS = 20_000;

export interface Outcome {
  status: number;
  /** Of a refusal. */
  code?: string;
  body: string;
}

/** What replaces the parts of a request that the input would give. */
export type Tampering = Pick<RequestInit, 'body'> & { headers?: Record<string, string> };

/** Sends any input as the endpoint's, whatever the contract says of it, and never throws a refusal. */
export async function send(
  caller: Api,
  endpoint: Endpoint,
  input: Values,
  { file, ...tampering }: Tampering & { file?: Uint8Array } = {},
): Promise<Outcome> {
  const rest = { ...input };
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    delete rest[name];
    return inUrl(input[name]);
  });
  const query = Object.entries(takesQuery(endpoint) ? rest : {}).flatMap(([name, value]) =>
    [value ?? []].flat().map((entry) => `${inUrl(name)}=${inUrl(entry)}`),
  );
  const form = new FormData();
  if (file) form.set('file', new Blob([new Uint8Array(file)]));

  const response = await caller.fetch(`${path}?${query.join('&')}`, {
    method: endpoint.method,
    signal: AbortSignal.timeout(HANG_AFTER_MS),
    ...(endpoint.upload ? { body: form } : !takesQuery(endpoint) && { json: rest }),
    ...tampering,
  });
  const isZip = response.headers.get('content-type') === 'application/zip';
  const body = await (isZip ? unzipped(response) : response.text());
  const code = response.ok ? undefined : /"code":"(\w+)"/.exec(body)?.[1];
  return { status: response.status, code, body };
}

/** Names and contents end to end, so that a secret cannot hide in a compressed file. */
async function unzipped(response: Response): Promise<string> {
  const zip = await fromBufferPromise(Buffer.from(await response.arrayBuffer()), {
    lazyEntries: true,
  });
  let all = '';
  for await (const entry of zip.eachEntry()) {
    all += entry.fileName + (await textOf(await zip.openReadStreamPromise(entry)));
  }
  return all;
}

/** Half of a surrogate pair goes as the bytes that no decoder accepts. */
function inUrl(value: unknown): string {
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return text
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}
