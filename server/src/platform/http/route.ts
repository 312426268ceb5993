import type { Endpoint, Input, Output } from '@tresse/contract/endpoint';

import type { Call, Caller } from '../scope';

/** An answer as a verb may give it: the serialiser writes a `Date` where the contract has an instant. */
export type Answer<T> = T extends string
  ? string extends T
    ? string | Date
    : T
  : T extends object
    ? { [Key in keyof T]: Answer<T[Key]> }
    : T;

type CallOf<E extends Endpoint> = Call<E['access'] extends 'anyone' ? Caller | null : Caller>;

export type Verb<E extends Endpoint> = (
  call: CallOf<E>,
  input: Input<E>,
) => Promise<Answer<Output<E>>>;

export interface Route {
  endpoint: Endpoint;
  verb: (call: never, input: never) => Promise<unknown>;
}

/** Binds an endpoint to its verb. Access is checked and the input validated before the verb runs. */
export function route<E extends Endpoint>(endpoint: E, verb: NoInfer<Verb<E>>): Route {
  return { endpoint, verb };
}
