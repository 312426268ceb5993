export function focusOnOpen(pane: HTMLElement | null): void {
  pane?.focus({ preventScroll: true });
}
