function listen(names: string[], report: () => void): () => void {
  for (const name of names) addEventListener(name, report);
  return () => {
    for (const name of names) removeEventListener(name, report);
  };
}

export const onNetworkChange = (listener: (connected: boolean) => void): (() => void) =>
  listen(['online', 'offline'], () => {
    listener(navigator.onLine);
  });

export const onFocusChange = (listener: (focused: boolean) => void): (() => void) =>
  listen(['visibilitychange'], () => {
    listener(document.visibilityState === 'visible');
  });
