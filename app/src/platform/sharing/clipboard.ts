import { setStringAsync } from 'expo-clipboard';

/** False if the device refused. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text);
