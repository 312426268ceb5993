import { API_PREFIX, type Endpoint, type Output, type Sent } from '@tresse/contract/endpoint';
import { endpoints, type Endpoints } from '@tresse/contract/endpoints';

type Method<E extends Endpoint> = (
  input: E extends { upload: object } ? File : Sent<E>,
) => Promise<E extends { download: string } ? Blob : Output<E>>;

/** One method for each endpoint of the contract. A refusal rejects, naming its code. */
export type Api = { [Name in keyof Endpoints]: Method<Endpoints[Name]> };

let visitors = 0;

/** Servers believe this header, so that one test's requests never count against another's limits. */
export function fromNewAddress(): Record<string, string> {
  visitors += 1;
  return { 'x-forwarded-for': `10.0.${(visitors >> 8) & 255}.${visitors & 255}` };
}

export function apiAt(serverUrl: string, token?: string): Api {
  const headers = { ...fromNewAddress(), ...(token && { authorization: `Bearer ${token}` }) };
  const methods = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    async (input: object = {}) => {
      const request = requestFor(serverUrl, endpoint, input);
      const response = await fetch(request, {
        headers: { ...Object.fromEntries(request.headers), ...headers },
      });
      if (!response.ok) throw new Error(`${name}: ${response.status} ${await response.text()}`);
      if (endpoint.download) return response.blob();
      return endpoint.output ? response.json() : undefined;
    },
  ]);
  return Object.fromEntries(methods);
}

function requestFor(serverUrl: string, { method, path }: Endpoint, input: object): Request {
  const fields = new Map(Object.entries(input).filter(([, value]) => value !== undefined));
  const filled = path.replace(/:(\w+)/g, (_, name: string) => {
    const value = fields.get(name);
    fields.delete(name);
    return encodeURIComponent(value);
  });
  const url = new URL(API_PREFIX + filled, serverUrl);

  if (input instanceof File) {
    const body = new FormData();
    body.set('file', input);
    return new Request(url, { method, body });
  }
  if (method === 'GET') return new Request(`${url}?${new URLSearchParams([...fields])}`);
  const body = JSON.stringify(Object.fromEntries(fields));
  return new Request(url, { method, body, headers: { 'content-type': 'application/json' } });
}
