import { createAction, type Reducer, type Store } from '@reduxjs/toolkit';
import type * as v from 'valibot';

import { selectUserId, type SessionState } from '../session/session-slice';
import {
  onPersonalWrittenElsewhere,
  type Owner,
  readPersonal,
  writePersonal,
} from './personal-storage';

/** State that is saved at each change, restored at the next start and dropped with the session. */
export interface KeptSlice {
  name: string;
  reducer: Reducer;
  schema: v.GenericSchema;
}

const adopted = createAction<{ name: string; value: unknown }>('kept/adopted');

export const kept = <State>(
  { name, reducer }: { name: string; reducer: Reducer<State> },
  schema: v.GenericSchema<unknown, State>,
): KeptSlice => ({
  name,
  schema,
  reducer: (state: State | undefined, action) =>
    adopted.match(action) && action.payload.name === name
      ? action.payload.value
      : reducer(state, action),
});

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
  const owner = () => selectUserId(store.getState()) ?? null;
  let previous: Record<string, unknown> = store.getState();
  let previousOwner = owner();
  store.subscribe(() => {
    const state: Record<string, unknown> = store.getState();
    // What was too old to be read back looks unchanged, and is still on the device.
    const hasLeft = previousOwner !== null && previousOwner !== owner();
    const changed = slices.filter(({ name }) => hasLeft || state[name] !== previous[name]);
    previous = state;
    previousOwner = owner();
    if (changed.length === 0) return;

    lastWrite = Promise.all(changed.map(({ name }) => writePersonal(name, owner(), state[name])));
    lastWrite.catch(console.warn);
  });

  // Otherwise this tab's next write would erase what another has saved, such as a queued message.
  async function adopt({ name, schema }: KeptSlice): Promise<void> {
    const value = await readPersonal(name, owner(), schema);
    if (value === undefined) return;
    previous = { ...previous, [name]: value };
    store.dispatch(adopted({ name, value }));
  }
  for (const slice of slices) onPersonalWrittenElsewhere(slice.name, () => void adopt(slice));
}
