import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { loadServerAddress, serverAddress } from './api/server-address';

interface IncomingLink {
  path: string;
  initial: boolean;
}

export async function linkToOpen(incoming: IncomingLink): Promise<string> {
  const link = Platform.OS === 'android' ? linkOnAndroid(incoming) : incoming.path;
  await loadServerAddress();
  // The fragment can hold a sign-in token, which no other server than its own may be sent.
  const isFromElsewhere = /^https?:/.test(link) && !link.startsWith(`${serverAddress()}/`);
  return isFromElsewhere ? link.replace(/#.*/, '') : link;
}

/**
 * The router waits 150 ms for the link that launched the app, then opens the home screen. Expo has
 * the link at once, but would give it again at the next launch unless cleared.
 */
function linkOnAndroid({ path, initial }: IncomingLink): string {
  const launchedBy = initial ? getLinkingURL() : null;
  clearInitialURL();
  return launchedBy ?? path;
}
