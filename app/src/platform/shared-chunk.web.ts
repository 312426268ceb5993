/** Metro's hook for fetching the code behind an `import()`. */
declare const globalThis: { __loadBundleAsync: (path: string) => Promise<void> };

/** The message catalogues import nothing. */
const STANDS_ALONE = /\/(english|french)-\w+\.js$/;

/**
 * Expo puts whatever two lazy routes share in one chunk, and would load it with the page. The build
 * leaves only its address there, and it is fetched before the first lazy route instead.
 */
export function loadSharedChunkOnDemand(): void {
  const shared = document.querySelector('link[data-chunk=shared]')?.getAttribute('href');
  if (!shared) return;
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = async (path) => {
    if (!STANDS_ALONE.test(path)) await load(shared);
    await load(path);
  };
}
