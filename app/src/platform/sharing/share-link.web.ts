import { copyText } from './clipboard';

export async function shareLink(url: string, title: string): Promise<'shared' | 'copied'> {
  if (typeof navigator.share !== 'function') {
    await copyText(url);
    return 'copied';
  }
  // Closing the sheet rejects, and is no failure.
  await navigator.share({ url, title }).catch(() => undefined);
  return 'shared';
}
