import { Linking } from 'react-native';

/** Opens the place where a refused permission is given after all. Null where the app cannot. */
export const openSettings: (() => Promise<void>) | null = () => Linking.openSettings();
