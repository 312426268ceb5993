import type * as v from 'valibot';

import type { Topic } from './topics';

/**
 * Who may call an endpoint. `signedIn` includes someone who has not chosen a role yet, and
 * `member` is a client or a provider.
 */
export type Access = 'anyone' | 'signedIn' | 'member' | 'client' | 'provider' | 'curator';

/** One row of the table that yields the server's routes, the OpenAPI document and the app's hooks. */
export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `API_PREFIX`. Each `:name` is taken from the input's field of that name. */
  readonly path: `/${string}`;
  readonly summary: string;
  readonly access: Access;
  /** One flat object: what is not in the path goes in the query of a GET, else in the JSON body. */
  readonly input?: v.GenericSchema;
  /** The JSON answer. With neither this nor `download`, the answer is empty. */
  readonly output?: v.GenericSchema;
  /** The request is multipart, with one part named `file` of at most this size. */
  readonly upload?: { readonly maxBytes: number };
  /** The answer is a file of this media type. */
  readonly download?: string;
  /** A suspended account may call it too. Reading one's own data always may. */
  readonly whileSuspended?: true;
  /** A cached answer goes stale when one of these topics changes. */
  readonly reads?: readonly Topic[];
  readonly changes?: readonly Topic[];
}

export type EndpointTable = Record<string, Endpoint>;

export const API_PREFIX = '/api/v1';

/** What a caller sends: fields with a default may be left out. */
export type Sent<E extends Endpoint> = E extends { input: infer S extends v.GenericSchema }
  ? v.InferInput<S>
  : void;

/** What a verb receives, once validated. */
export type Input<E extends Endpoint> = E extends { input: infer S extends v.GenericSchema }
  ? v.InferOutput<S>
  : undefined;

export type Output<E extends Endpoint> = E extends { output: infer S extends v.GenericSchema }
  ? v.InferOutput<S>
  : void;
