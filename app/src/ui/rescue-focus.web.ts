/** Long enough for a sheet or a pane to place the focus itself. */
const PATIENCE_MS = 150;

/**
 * When the control that a keyboard is on goes away, as Accept does once pressed, the focus goes to
 * what stood around it. Returns the way to stop.
 */
export function rescueFocusIn(screen: HTMLElement): () => void {
  let around: HTMLElement[] = [];
  let timer: number | undefined;

  function follow({ target }: FocusEvent) {
    around = [];
    if (!(target instanceof HTMLElement) || !target.matches(':is(a, button):focus-visible')) return;
    for (let box = target.parentElement; box && screen.contains(box); box = box.parentElement)
      around.push(box);
  }

  function rescue() {
    const box = around.find((each) => each.isConnected && each.offsetHeight > 0);
    if (!box || document.activeElement !== document.body) return;
    if (!box.hasAttribute('tabindex')) {
      box.tabIndex = -1;
      box.addEventListener('blur', () => box.removeAttribute('tabindex'), { once: true });
    }
    box.focus({ preventScroll: true });
  }

  const changes = new MutationObserver(() => {
    clearTimeout(timer);
    if (around.length > 0) timer = window.setTimeout(rescue, PATIENCE_MS);
  });
  changes.observe(document.body, { subtree: true, childList: true, attributeFilter: ['disabled'] });
  const listening = new AbortController();
  screen.addEventListener('focusin', follow, { signal: listening.signal });
  screen.addEventListener('pointerdown', () => (around = []), { signal: listening.signal });
  return () => {
    clearTimeout(timer);
    changes.disconnect();
    listening.abort();
  };
}
