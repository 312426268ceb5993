import { API_PREFIX, type Endpoint, type Output, type Sent } from '@tresse/contract/endpoint';
import { endpoints, type Endpoints } from '@tresse/contract/endpoints';
import { type ApiError, type ErrorCode, ERRORS } from '@tresse/contract/errors';
import * as v from 'valibot';

type Name = keyof Endpoints;

/** A query string carries only text. */
type Received<E extends Endpoint> = E['method'] extends 'GET' ? Record<string, string> : Sent<E>;

type Reply<E extends Endpoint> = (E extends { output: object } ? Output<E> : null) | Response;

/** For each endpoint, its answer or a function that gives it. An empty answer is `null`. */
export type Answers = {
  [N in Name]?:
    | Reply<Endpoints[N]>
    | ((input: Received<Endpoints[N]>) => Reply<Endpoints[N]> | Promise<Reply<Endpoints[N]>>);
};

export interface FakeServer {
  /** Replaces some answers from now on. */
  answer: (answers: Answers) => void;
  /** The input of each call to this endpoint so far. */
  received: <N extends Name>(name: N) => Received<Endpoints[N]>[];
  /** While false, every call fails as it does without a network. */
  setReachable: (reachable: boolean) => void;
  lastAuthorization: () => string | undefined;
}

export function refusal(code: ErrorCode, details?: Pick<ApiError, 'fields' | 'figures'>): Response {
  const [status, message] = ERRORS[code];
  return new Response(JSON.stringify({ error: { code, message, ...details } }), { status });
}

function findEndpoint(method: string | undefined, pathname: string) {
  const matches = Object.entries<Endpoint>(endpoints).flatMap(([name, endpoint]) => {
    const pattern = `^${API_PREFIX}${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`;
    const match = endpoint.method === method && new RegExp(pattern).exec(pathname);
    return match ? [{ name: name as Name, endpoint, params: { ...match.groups } }] : [];
  });
  return matches.find(({ endpoint }) => !endpoint.path.includes(':')) ?? matches[0];
}

/** Takes the place of `fetch`. A body that breaks the contract is refused, and what has no answer is not found. */
export function startFakeServer(initial: Answers): FakeServer {
  const answers = { ...initial };
  const calls: { name: Name; input: unknown; authorization?: string }[] = [];
  let reachable = true;

  async function serve(address: string, { method, body, headers }: RequestInit) {
    if (!reachable) throw new TypeError('Network request failed');
    const url = new URL(address);
    const found = findEndpoint(method, url.pathname);
    if (!found) return refusal('not_found');

    const { name, endpoint, params } = found;
    const json = typeof body === 'string' ? (JSON.parse(body) as object) : undefined;
    const input = { ...Object.fromEntries(url.searchParams), ...json, ...params };
    calls.push({ name, input, authorization: (headers as Record<string, string>).Authorization });
    if (json && endpoint.input && !v.is(endpoint.input, input)) return refusal('invalid');

    const answer: unknown = name in answers ? answers[name] : refusal('not_found');
    const reply =
      typeof answer === 'function' ? await (answer as (sent: object) => unknown)(input) : answer;
    return reply instanceof Response ? reply.clone() : new Response(JSON.stringify(reply));
  }
  globalThis.fetch = serve as typeof fetch;

  return {
    answer: (more) => Object.assign(answers, more),
    received: (name) =>
      calls.filter((call) => call.name === name).map(({ input }) => input as never),
    setReachable: (value) => (reachable = value),
    lastAuthorization: () => calls.at(-1)?.authorization,
  };
}
