import type { PushSubject, WebPushPayload } from '@tresse/contract/notifications/devices';

declare const self: ServiceWorkerGlobalScope;

self.addEventListener('push', (event) => {
  if (!event.data) return;
  const { title, body, tag, path, notificationId } = event.data.json() as WebPushPayload;
  const data: PushSubject = { path, notificationId };
  // Without `renotify`, a thread's second message would replace the first in silence.
  const options = { body, tag, data, icon: '/icons/192.png', renotify: true };
  event.waitUntil(self.registration.showNotification(title, options));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data as PushSubject));
});

async function open(subject: PushSubject): Promise<void> {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) {
    await self.clients.openWindow(subject.path);
    return;
  }
  page.postMessage(subject);
  await page.focus();
}
