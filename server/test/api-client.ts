import { API_PREFIX, type Endpoint, type Output, type Sent } from '@tresse/contract/endpoint';
import { endpoints, type Endpoints } from '@tresse/contract/endpoints';
import { ErrorBody, type ApiError } from '@tresse/contract/errors';
import * as v from 'valibot';

import { takesQuery } from '../src/platform/http/input';

type Answered<E extends Endpoint> = E extends { download: string } ? Response : Output<E>;

type Method<E extends Endpoint> = E extends { upload: object }
  ? (file: Blob | Uint8Array, input: Sent<E>) => Promise<Answered<E>>
  : (
      ...input: object extends Sent<E> ? [input?: Sent<E>] : [input: Sent<E>]
    ) => Promise<Answered<E>>;

/** Every endpoint by its name. An answer is checked against the contract, and a refusal throws. */
export type Api = { [Name in keyof Endpoints]: Method<Endpoints[Name]> } & {
  /** For what the contract's types forbid. The path is under the API's prefix, or includes it. */
  fetch: (path: string, init?: RequestInit & { json?: unknown }) => Promise<Response>;
};

/** As in `await expect(call).rejects.toMatchObject({ status: 409, code: 'slot_taken' })`. */
export class Refused extends Error {
  readonly code: ApiError['code'];
  readonly fields: ApiError['fields'];
  readonly figures: ApiError['figures'];

  constructor(
    readonly status: number,
    { code, fields, figures }: ApiError,
  ) {
    super(`${status} ${code}${fields ? ` ${JSON.stringify(fields)}` : ''}`);
    this.code = code;
    this.fields = fields;
    this.figures = figures;
  }
}

export function apiClient(serverUrl: string, headers: Record<string, string> = {}): Api {
  const send: Api['fetch'] = (path, { json, ...init } = {}) =>
    fetch(serverUrl + (path.startsWith(API_PREFIX) ? path : API_PREFIX + path), {
      ...(json !== undefined && { method: 'POST', body: JSON.stringify(json) }),
      ...init,
      headers: {
        ...headers,
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...(init.headers as Record<string, string> | undefined),
      },
    });

  async function call(endpoint: Endpoint, input: object = {}, file?: Blob | Uint8Array) {
    const { path, json } = addressOf(endpoint, input);
    const body = file && { body: formOf(file) };
    const response = await send(path, { method: endpoint.method, json, ...body });

    if (!response.ok) {
      throw new Refused(response.status, v.parse(ErrorBody, await response.json()).error);
    }
    if (endpoint.download) return response;
    return endpoint.output && v.parse(endpoint.output, await response.json());
  }

  const methods = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    endpoint.upload
      ? (file: Blob | Uint8Array, input?: object) => call(endpoint, input, file)
      : (input?: object) => call(endpoint, input),
  ]);
  return { ...Object.fromEntries(methods), fetch: send } as Api;
}

/** Shares an input out among the path, and the query or the JSON body. */
export function addressOf(endpoint: Endpoint, input: object): { path: string; json?: object } {
  const rest = new Map<string, unknown>(Object.entries(input));
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = encodeURIComponent(String(rest.get(name)));
    rest.delete(name);
    return value;
  });
  if (!takesQuery(endpoint)) return { path, json: Object.fromEntries(rest) };
  return { path: rest.size > 0 ? `${path}?${queryOf(rest)}` : path };
}

function queryOf(values: Map<string, unknown>): string {
  const query = new URLSearchParams();
  for (const [name, value] of values) {
    for (const entry of [value ?? []].flat() as string[]) query.append(name, entry);
  }
  return query.toString();
}

function formOf(file: Blob | Uint8Array): FormData {
  const form = new FormData();
  form.set('file', file instanceof Blob ? file : new Blob([new Uint8Array(file)]));
  return form;
}
