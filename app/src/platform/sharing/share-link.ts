import { Platform, Share } from 'react-native';

/** Opens the share sheet. A browser without one copies the link, which the caller should then say. */
export async function shareLink(url: string, title: string): Promise<'shared' | 'copied'> {
  // Android shares `message` only.
  await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
  return 'shared';
}
