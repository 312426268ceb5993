import { type Device, PushSubject } from '@tresse/contract/notifications/devices';
import * as v from 'valibot';

import type { PushPermission } from './permission';

const isSupported = (): boolean => 'serviceWorker' in navigator && 'PushManager' in window;

const permissionOf = (permission: NotificationPermission): PushPermission =>
  permission === 'default' ? 'askable' : permission;

export async function pushPermission(): Promise<PushPermission> {
  return isSupported() ? permissionOf(Notification.permission) : 'unsupported';
}

export async function askPushPermission(): Promise<PushPermission> {
  return permissionOf(await Notification.requestPermission());
}

export const nameChannels = (): Promise<void> => Promise.resolve();

export async function pushDevice(serverKey: () => Promise<string>): Promise<Device> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey: await serverKey() };
  const subscription = await pushManager.subscribe(options).catch(async (error: unknown) => {
    // What a browser throws when it holds a subscription made with another key.
    if (!(error instanceof DOMException && error.name === 'InvalidStateError')) throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  });
  const { p256dh = '', auth = '' } = subscription.toJSON().keys ?? {};
  return { platform: 'web', token: subscription.endpoint, keys: { p256dh, auth } };
}

/** The service worker sends a tap to an open page, which keeps whatever is typed in it. */
export function onPushOpened(listener: (subject: PushSubject) => void): () => void {
  if (!isSupported()) return () => undefined;
  const report = ({ data }: MessageEvent): void => {
    if (v.is(PushSubject, data)) listener(data);
  };
  navigator.serviceWorker.addEventListener('message', report);
  return () => navigator.serviceWorker.removeEventListener('message', report);
}

export async function dismissPushes(): Promise<void> {
  if (!isSupported()) return;
  const registration = await navigator.serviceWorker.getRegistration();
  for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
}

/** A browser signs out only through the server, which stops its pushes. */
export const refusePushes = (): Promise<void> => Promise.resolve();
