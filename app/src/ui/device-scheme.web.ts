import { useSyncExternalStore } from 'react';

// With react-native-web's hook each component keeps a copy of its own, and a switch while some are
// mounting leaves the page half light and half dark. Here there is one value, set by the event alone.
const query = matchMedia('(prefers-color-scheme: dark)');
let isDark = query.matches;
const listeners = new Set<() => void>();
query.addEventListener('change', ({ matches }) => {
  isDark = matches;
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useDeviceIsDark = (): boolean => useSyncExternalStore(subscribe, () => isDark);
