import type { Readable } from 'node:stream';

import type { Endpoint, Input, Output } from '@tresse/contract/endpoint';
import type { ErrorCode } from '@tresse/contract/errors';

import type { RateLimit } from '../rate-limit';
import type { Call, Caller } from '../scope';

/** An answer as a verb may give it: the serialiser writes a `Date` where the contract has an instant. */
export type Answer<T> = T extends string
  ? string extends T
    ? string | Date
    : T
  : T extends object
    ? { [Key in keyof T]: Answer<T[Key]> }
    : T;

/** The `file` part of an `upload` endpoint. Its name is whatever the sender claims. */
export interface Upload {
  bytes: Buffer;
  name: string;
}

/** What the verb of a `download` endpoint answers. */
export interface Download {
  body: Buffer | string | Readable;
  /** By default, the endpoint's media type. */
  type?: string;
  /** Has a browser save the file under this name instead of showing it. */
  filename?: string;
  /** The `Cache-Control` header. By default, `no-store`. */
  cache?: string;
  /** Without quotes. A request that already holds this version gets a 304. */
  etag?: string;
}

/** What signing in and leaving need of the request itself. */
export interface Transport {
  /** The sender's IPv4 address or IPv6 network, as far as `TRUST_PROXY` lets it be known. */
  networkAddress: () => string;
  /** Null removes the cookie. */
  setSessionCookie: (token: string | null) => void;
}

export type HttpCall<Who extends Caller | null = Caller> = Call<Who> & { transport: Transport };

type CallOf<E extends Endpoint> = HttpCall<E['access'] extends 'anyone' ? Caller | null : Caller> &
  (E extends { upload: object } ? { file: Upload } : unknown);

export type Verb<E extends Endpoint> = (
  call: CallOf<E>,
  input: Input<E>,
) => Promise<E extends { download: string } ? Download : Answer<Output<E>>>;

interface RouteOptions {
  /** Counted per caller, or per network address for someone signed out. */
  limit?: Pick<RateLimit, 'points' | 'per'>;
  /** The verb never reads `caller`, so no session is looked up. For `anyone` endpoints. */
  anonymous?: true;
  /** The refusal for an upload over `maxBytes`. By default, `too_large`. */
  tooLarge?: ErrorCode;
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  verb: (call: never, input: never) => Promise<unknown>;
}

/** Binds an endpoint to its verb. Access is checked and the input validated before the verb runs. */
export function route<E extends Endpoint>(
  endpoint: E,
  verb: NoInfer<Verb<E>>,
  options: RouteOptions = {},
): Route {
  return { endpoint, verb, ...options };
}
