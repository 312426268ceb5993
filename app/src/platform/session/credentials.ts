import * as SecureStore from 'expo-secure-store';

const KEY = 'tresse.token';

let token: string | null = null;

export const USES_COOKIE: boolean = false;

export const authHeaders = (): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

export async function loadToken(): Promise<void> {
  token = await SecureStore.getItemAsync(KEY);
}

export async function keepToken(next: string | null): Promise<void> {
  token = next;
  if (next === null) await SecureStore.deleteItemAsync(KEY);
  else {
    // Readable when a push wakes a locked phone, and never restored onto another phone.
    const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await SecureStore.setItemAsync(KEY, next, { keychainAccessible });
  }
}
