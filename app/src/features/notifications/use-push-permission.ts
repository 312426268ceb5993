import { useEffect, useSyncExternalStore } from 'react';

import { useInForeground } from '@/platform/connection/use-in-foreground';
import type { PushPermission } from '@/platform/push/permission';
import { askPushPermission, pushPermission } from '@/platform/push/push';

let known: PushPermission | undefined;
const listeners = new Set<() => void>();

function learn(permission: PushPermission): void {
  known = permission;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Read again whenever the app comes back, since it can be changed in the system's settings. */
export function usePushPermission(): PushPermission | undefined {
  const inForeground = useInForeground();
  useEffect(() => {
    if (inForeground) pushPermission().then(learn, console.warn);
  }, [inForeground]);
  return useSyncExternalStore(subscribe, () => known);
}

/** Call it from a press: browsers show their prompt only then. */
export const requestPushPermission = (): Promise<void> => askPushPermission().then(learn);
