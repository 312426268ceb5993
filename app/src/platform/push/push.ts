import { type Device, type PushChannel, PushSubject } from '@tresse/contract/notifications/devices';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { PushPermission } from './permission';

const projectId: unknown =
  Constants.easConfig?.projectId ?? Constants.expoConfig?.extra?.eas?.projectId;
const isSupported = (): boolean =>
  typeof projectId === 'string' &&
  !isRunningInExpoGo() &&
  (Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasFirebase === true);

function permissionOf(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'askable' : 'denied';
}

export async function pushPermission(): Promise<PushPermission> {
  return isSupported() ? permissionOf(await Notifications.getPermissionsAsync()) : 'unsupported';
}

export async function askPushPermission(): Promise<PushPermission> {
  return permissionOf(await Notifications.requestPermissionsAsync());
}

/** Android 13 shows no permission prompt until a channel exists. Calling it again renames them. */
export async function nameChannels(names: Record<PushChannel, string>): Promise<void> {
  if (Platform.OS !== 'android' || !isSupported()) return;
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  await Promise.all(
    Object.entries(names).map(([id, name]) =>
      Notifications.setNotificationChannelAsync(id, {
        name,
        importance: id === 'news' ? DEFAULT : HIGH,
      }),
    ),
  );
}

/** Needs the permission and the network. Only a browser asks for the server's key. */
export async function pushDevice(_serverKey: () => Promise<string>): Promise<Device> {
  const { data } = await Notifications.getExpoPushTokenAsync();
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: data };
}

/** Reports each tap once, including the one that launched the app. */
export function onPushOpened(listener: (subject: PushSubject) => void): () => void {
  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // On Android, a silent notification has no banner either.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function report(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const subject = v.safeParse(PushSubject, response.notification.request.content.data);
    if (subject.success) listener(subject.output);
  }
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

export const dismissPushes = (): Promise<void> => Notifications.dismissAllNotificationsAsync();

/** For when the server cannot be told. It lasts until the next launch, and Android needs a network. */
export async function refusePushes(): Promise<void> {
  if (isSupported()) await Notifications.unregisterForNotificationsAsync();
}
