import { MINUTE } from '@tresse/contract/durations';

export function saveFile(bytes: ArrayBuffer, name: string, type: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari asks before it saves, and reads the address only then.
  setTimeout(() => {
    URL.revokeObjectURL(href);
  }, MINUTE);
  return Promise.resolve();
}

/** What a browser has downloaded is its owner's. */
export function forgetSavedFile(): void {}
