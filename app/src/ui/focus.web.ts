export function focusOnOpen(pane: HTMLElement | null): void {
  // On a page that has only just loaded, it would be framed for someone who has touched nothing.
  if (navigator.userActivation?.hasBeenActive === false) return;
  pane?.focus({ preventScroll: true });
}
