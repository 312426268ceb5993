declare const self: ServiceWorkerGlobalScope;
/** Filled in by build.ts. A deploy changes them, which is how the browser notices it. */
declare const VERSION: string;
declare const FILES: string[];

const PREFIX = 'tresse-shell-';
const CACHE = PREFIX + VERSION;
const PATIENCE = 4000;

async function dropOldVersions() {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  // The one before stays, for tabs that still run it and load its screens on demand.
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}

/** The network comes first, so that a deploy shows at the next visit. */
async function page({ request, preloadResponse }: FetchEvent): Promise<Response> {
  const fresh = Promise.resolve(preloadResponse as Promise<Response | undefined>).then(
    (preloaded) => preloaded ?? fetch(request),
  );
  const answer = await Promise.race([
    fresh.catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE)),
  ]);
  if (answer && answer.status < 500) return answer;
  return (await caches.match('/index.html', { cacheName: CACHE, ignoreVary: true })) ?? fresh;
}

async function file(request: Request): Promise<Response> {
  const saved =
    (await caches.match(request, { cacheName: CACHE, ignoreVary: true })) ??
    (await caches.match(request, { ignoreVary: true }));
  return saved ?? fetch(request);
}

self.addEventListener('install', (event) => {
  const saved = caches.open(CACHE).then((cache) => cache.addAll(FILES));
  event.waitUntil(saved.then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => {
  event.waitUntil(dropOldVersions().then(() => self.clients.claim()));
  // The browser then asks for a page while it wakes this worker, instead of afterwards.
  if ('navigationPreload' in self.registration) {
    event.waitUntil(self.registration.navigationPreload.enable());
  }
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  // Nothing personal passes through here: the app keeps the API's answers itself, by person.
  if (request.method !== 'GET' || origin !== location.origin || pathname.startsWith('/api/'))
    return;
  event.respondWith(request.mode === 'navigate' ? page(event) : file(request));
});

export {};
