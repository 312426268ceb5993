import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { onWriteElsewhere } from '../session/other-tabs';

// Each value is stamped with its owner, and read back only for that person. Even what a tab wrote
// late, or what a crash left behind, cannot reach the next one.

export const OWNER_KEY = 'tresse.owner';
const PREFIX = 'tresse.personal.';

/** A user's id, or null for a visitor. */
export type Owner = string | null;

export const readOwner = (): Promise<Owner> => AsyncStorage.getItem(OWNER_KEY);

export const writeOwner = (owner: Owner): Promise<void> =>
  owner === null ? AsyncStorage.removeItem(OWNER_KEY) : AsyncStorage.setItem(OWNER_KEY, owner);

/** Undefined if it is missing, someone else's, damaged, or in an older version's shape. */
export async function readPersonal<Value>(
  name: string,
  owner: Owner,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | undefined> {
  const stamped = v.object({ owner: v.custom((stamp) => stamp === owner), value: schema });
  const text = await AsyncStorage.getItem(PREFIX + name).catch(() => null);
  const read = v.safeParse(v.pipe(v.string(), v.parseJson(), stamped), text);
  return read.success ? read.output.value : undefined;
}

export const writePersonal = (name: string, owner: Owner, value: unknown): Promise<void> =>
  AsyncStorage.setItem(PREFIX + name, JSON.stringify({ owner, value }));

export const removePersonal = (name: string): Promise<void> =>
  AsyncStorage.removeItem(PREFIX + name);

export const onPersonalWrittenElsewhere = (name: string, listener: () => void): (() => void) =>
  onWriteElsewhere(PREFIX + name, listener);
