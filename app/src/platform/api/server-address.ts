import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

const KEY = 'tresse.server';

/** In development the server runs on the machine that serves the bundle. */
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
const builtIn =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ?? `http://${developmentHost}:3000`;

let chosen: string | null = null;

export const CAN_CHOOSE_SERVER: boolean = true;

/** Without a final slash. */
export const serverAddress = (): string => chosen ?? builtIn;

export async function loadServerAddress(): Promise<void> {
  chosen = await AsyncStorage.getItem(KEY);
}

/** A blank is the build's own address. That one is never stored, since a later build may change it. */
export async function keepServerAddress(address: string): Promise<void> {
  const other = ['', builtIn].includes(address) ? null : address;
  await (other ? AsyncStorage.setItem(KEY, other) : AsyncStorage.removeItem(KEY));
  chosen = other;
}
