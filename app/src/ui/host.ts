import { createContext, use } from 'react';

import type { PhotoSize } from '@tresse/contract/photos/sizes';

/** What the kit asks of the app, since it knows nothing of the server. */
export interface Host {
  /** Words a failed request. */
  describeError: (error: unknown) => string;
  photoSource: (id: string, size: PhotoSize) => { uri: string; headers?: Record<string, string> };
}

export const HostContext = createContext<Host | null>(null);

export function useHost(): Host {
  const host = use(HostContext);
  if (!host) throw new Error('The kit must be rendered inside a UiProvider.');
  return host;
}
