import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

/**
 * On Android the router waits 150 ms for the link that launched the app, then opens the home
 * screen. Expo has the link at once, but would give it again at the next launch unless cleared.
 */
export function linkToOpen({ path, initial }: { path: string; initial: boolean }): string {
  if (Platform.OS !== 'android') return path;
  const launchedBy = initial ? getLinkingURL() : null;
  clearInitialURL();
  return launchedBy ?? path;
}
