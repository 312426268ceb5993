import { useLingui } from '@lingui/react/macro';
import { type Href, router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { homeOf } from '@/features/navigation/home';
import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { dismissPushes, nameChannels, onPushOpened } from '@/platform/push/push';
import { useMe, useUserId } from '@/platform/session/session';
import { useAppDispatch } from '@/platform/store/hooks';

import { registerDevice } from './register-device';
import { usePushPermission } from './use-push-permission';

/** Keeps this device registered for whoever is signed in, and opens the subject of a tapped push. */
export function usePushes(): void {
  const { t } = useLingui();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const online = useOnline();
  const permission = usePushPermission();
  // The app opens on `/`. The redirect from there to a stylist's home would replace the subject.
  const home = homeOf(useMe());
  const isRedirecting = usePathname() === '/' && home !== '/';

  useEffect(() => {
    nameChannels({
      bookings: t`Appointments`,
      reminders: t`Reminders`,
      messages: t`Messages`,
      news: t`Reviews, account and styles to redo`,
    }).catch(console.warn);
  }, [t]);

  useEffect(() => {
    if (userId && online && permission) dispatch(registerDevice()).catch(console.warn);
  }, [dispatch, userId, online, permission]);

  useEffect(() => {
    if (userId === null) dismissPushes().catch(console.warn);
    if (!userId || isRedirecting) return;
    return onPushOpened(({ path, notificationId }) => {
      router.navigate(path as Href);
      const only = { from: notificationId, to: notificationId };
      void dispatch(api.readNotifications.initiate(only, { track: false }));
    });
  }, [dispatch, userId, isRedirecting]);
}
