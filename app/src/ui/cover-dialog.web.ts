import { useLayoutEffect } from 'react';

/**
 * Hides from screen readers the dialog that this one opens over. react-native-web only takes its
 * role away, and leaves it marked as modal. This one gets its own role after the first paint.
 */
export function useCoverDialog(): void {
  useLayoutEffect(() => {
    const covered = document.querySelector('[role=dialog]');
    covered?.setAttribute('aria-hidden', 'true');
    return () => covered?.removeAttribute('aria-hidden');
  }, []);
}
