import type { Reducer, Store } from '@reduxjs/toolkit';
import type * as v from 'valibot';

import { selectUserId, type SessionState } from '../session/session-slice';
import { type Owner, readPersonal, writePersonal } from './personal-storage';

/** State that is saved at each change, restored at the next start and dropped with the session. */
export interface KeptSlice {
  name: string;
  reducer: Reducer;
  schema: v.GenericSchema;
}

export const kept = <State>(
  { name, reducer }: { name: string; reducer: Reducer<State> },
  schema: v.GenericSchema<unknown, State>,
): KeptSlice => ({ name, reducer, schema });

export async function readKept(
  slices: readonly KeptSlice[],
  owner: Owner,
): Promise<Record<string, unknown>> {
  const read = async ({ name, schema }: KeptSlice) =>
    [name, await readPersonal(name, owner, schema)] as const;
  return Object.fromEntries(await Promise.all(slices.map(read)));
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** Resolves once the last change to a kept slice is on the device, and rejects if it did not fit. */
export const whenKept = (): Promise<unknown> => lastWrite;

export function keepSlices(
  store: Store<{ session: SessionState }>,
  slices: readonly KeptSlice[],
): void {
  let previous: Record<string, unknown> = store.getState();
  store.subscribe(() => {
    const state: Record<string, unknown> = store.getState();
    const changed = slices.filter(({ name }) => state[name] !== previous[name]);
    previous = state;
    if (changed.length === 0) return;

    const owner = selectUserId(store.getState()) ?? null;
    lastWrite = Promise.all(changed.map(({ name }) => writePersonal(name, owner, state[name])));
    lastWrite.catch(console.warn);
  });
}
