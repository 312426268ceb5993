import { SECOND } from '@tresse/contract/durations';

/** Registers the service worker, late enough that its downloads do not slow the first screen. */
export function installShell(): void {
  // Browsers offer no worker on plain http, and the development server builds none.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    navigator.serviceWorker.register('/sw.js').catch(console.warn);
  }, 3 * SECOND);
}
