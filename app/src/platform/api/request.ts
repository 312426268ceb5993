import { API_PREFIX, type Endpoint } from '@tresse/contract/endpoint';

import { authHeaders } from '../session/credentials';
import { serverAddress } from './server-address';

export type Fields = Record<string, unknown>;

export interface PreparedRequest {
  url: string;
  method: Endpoint['method'];
  headers: Record<string, string>;
  body?: string | FormData;
}

function queryOf(fields: Fields): string {
  const pairs = Object.keys(fields)
    .sort()
    .flatMap((name) => [fields[name] ?? []].flat().map((value) => [name, value].map(encode)));
  return pairs.length > 0 ? `?${pairs.map((pair) => pair.join('=')).join('&')}` : '';
}

/** `encodeURIComponent` throws on half an emoji, which a cut or pasted text can hold. */
const encode = (value: unknown) => encodeURIComponent(String(value).replace(/\p{Surrogate}/gu, ''));

/** Spreads one flat input over the path, the query and the body, as the contract lays down. */
export function prepareRequest(endpoint: Endpoint, input: Fields = {}): PreparedRequest {
  const { method, path } = endpoint;
  const url =
    serverAddress() +
    API_PREFIX +
    path.replace(/:(\w+)/g, (_, name: string) => encode(input[name]));
  const inPath: string[] = path.match(/:\w+/g) ?? [];
  const rest = Object.fromEntries(
    Object.entries(input).filter(([name]) => !inPath.includes(`:${name}`)),
  );
  const headers = authHeaders();

  if (method === 'GET') return { url: url + queryOf(rest), method, headers };
  if (endpoint.upload) {
    const { file, ...fields } = rest;
    const body = new FormData();
    body.append('file', file as Blob);
    return { url: url + queryOf(fields), method, headers, body };
  }
  headers['Content-Type'] = 'application/json';
  return { url, method, headers, body: JSON.stringify(rest) };
}

/** An image's `source`. The session's token goes to our own server and to no other. */
export function imageSource(url: string): { uri: string; headers?: Record<string, string> } {
  const uri = url.startsWith('/') ? serverAddress() + url : url;
  const headers = uri.startsWith(`${serverAddress()}/`) ? authHeaders() : {};
  return Object.keys(headers).length > 0 ? { uri, headers } : { uri };
}
