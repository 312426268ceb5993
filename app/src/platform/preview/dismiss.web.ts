import { SECOND } from '@tresse/contract/durations';

const PATIENCE = 3 * SECOND;

/** Removes what the shell drew over the page while the app was loading. */
export function dismissPreview(): void {
  document.getElementById('preview')?.remove();
}

/**
 * Discover's preview stays until the app has cards to put in its place, but must not keep anyone
 * from a running app: a touch goes through it and ends it, as does a slow answer. Only its cards
 * still take a touch, since there may be nothing under them yet.
 */
export function letThroughPreview(): void {
  const preview = document.querySelector<HTMLElement>('#preview.of-discover');
  if (!preview) return;
  preview.ariaHidden = 'true';
  const passThrough = ({ type, target }: Event) => {
    if (type !== 'pointerdown' || target !== preview) dismissPreview();
  };
  const signal = AbortSignal.timeout(PATIENCE);
  for (const input of ['pointerdown', 'keydown', 'wheel']) {
    addEventListener(input, passThrough, { signal, capture: true, passive: true });
  }
  setTimeout(dismissPreview, PATIENCE);
}
