import * as SecureStore from 'expo-secure-store';

import { readOwner } from '../store/personal-storage';

const KEY = 'tresse.token';

let token: string | null = null;

export const USES_COOKIE: boolean = false;

export const authHeaders = (): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

/**
 * iOS keeps the keychain of a deleted app, but not the record of whose token it is, or for which
 * server. And when Android's keystore cannot decrypt it, signing in again beats never starting.
 */
export async function loadToken(): Promise<void> {
  const hasOwner = (await readOwner()) !== null;
  token = hasOwner ? await SecureStore.getItemAsync(KEY).catch(() => null) : null;
}

export async function keepToken(next: string | null): Promise<void> {
  token = next;
  if (next === null) await SecureStore.deleteItemAsync(KEY);
  else {
    // Readable if iOS starts the app ahead on a locked phone, and never restored onto another phone.
    const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await SecureStore.setItemAsync(KEY, next, { keychainAccessible });
  }
}
