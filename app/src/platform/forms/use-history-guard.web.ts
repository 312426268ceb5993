import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * The router follows the browser's Back button without consulting the screen that it removes.
 * Browsers without the Navigation API cannot be stopped.
 */
export function useHistoryGuard(unsaved: boolean, ask: (leave: () => void) => void): void {
  const screen = useNavigation();
  const askFirst = useEffectEvent(ask);

  useEffect(() => {
    if (!unsaved || !('navigation' in window)) return;
    const { pathname } = location;
    const listening = new AbortController();

    function stay(event: NavigateEvent) {
      const { navigationType, cancelable, destination } = event;
      const leaves = screen.isFocused() && new URL(destination.url).pathname !== pathname;
      if (navigationType !== 'traverse' || !cancelable || !leaves) return;
      event.preventDefault();
      askFirst(() => {
        listening.abort();
        navigation.traverseTo(destination.key);
      });
    }
    navigation.addEventListener('navigate', stay, { signal: listening.signal });
    return () => listening.abort();
  }, [unsaved, screen]);
}
