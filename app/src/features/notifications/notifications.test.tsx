import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aClient, aStylist } from '@test/people';
import { NOW, pass, renderRoutes, renderScreen } from '@test/render';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Alert, Linking, Platform } from 'react-native';

import { SignOutButton } from '@/features/accounts/sign-out-button';
import { keptOutbox } from '@/features/chat/outbox-slice';
import { RootLayout } from '@/features/navigation/root-layout';
import { TabsLayout } from '@/features/navigation/tabs-layout';

import { InboxScreen } from './inbox-screen';
import { PushOffer } from './push-offer';
import { usePushes } from './use-pushes';

const TOKEN = 'ExponentPushToken[abc]';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    ...jest.requireActual<{ default: object }>('expo-constants').default,
    easConfig: { projectId: 'project' },
    expoConfig: { scheme: 'tresse', extra: { hasFirebase: true } },
  },
}));
jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  isRunningInExpoGo: () => false,
}));
jest.mock('@/platform/socket/use-live-updates', () => ({ useLiveUpdates: jest.fn() }));
const system = jest.mocked(Notifications);

function systemAnswers(before: object, after = before) {
  system.getPermissionsAsync.mockResolvedValue(before as never);
  system.requestPermissionsAsync.mockImplementation(() => {
    system.getPermissionsAsync.mockResolvedValue(after as never);
    return Promise.resolve(after as never);
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  system.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: TOKEN });
  system.getLastNotificationResponse.mockReturnValue(null);
  system.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  systemAnswers({ granted: true });
});

function Settings() {
  usePushes();
  return <PushOffer about="settings" />;
}

const answers = { registerDevice: null, unregisterDevice: null, readNotifications: null };
const openSettings = () => renderScreen(<Settings />, { as: aClient(), answers });

const tapOn = (path: string) =>
  ({ notification: { request: { content: { data: { path, notificationId: 7 } } } } }) as never;

test('the system is asked only after a press, and the phone is then registered', async () => {
  systemAnswers({ granted: false, canAskAgain: true }, { granted: true });
  const { server } = await openSettings();
  const offer = await screen.findByRole('button', { name: 'Turn on notifications' });
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(system.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.OS === 'android' ? ['bookings', 'reminders', 'messages', 'news'] : [],
  );

  fireEvent.press(offer);
  await waitFor(() =>
    expect(server.received('registerDevice')).toEqual([{ platform: Platform.OS, token: TOKEN }]),
  );
  expect(screen.queryByText('Turn on notifications')).toBeNull();
});

test('after a refusal the news goes by mail, and the settings are one press away', async () => {
  const opened = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  systemAnswers({ granted: false, canAskAgain: false });
  const { server } = await openSettings();
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(opened).toHaveBeenCalled();
  await waitFor(() => expect(server.received('unregisterDevice')).not.toEqual([]));
  expect(server.received('registerDevice')).toEqual([]);
});

test('a tapped push opens its subject and is read, also when it launched the app', async () => {
  system.getLastNotificationResponse.mockReturnValueOnce(tapOn('/bookings/1'));
  const { server, url } = await openSettings();
  await waitFor(() => expect(url()).toBe('/bookings/1'));
  expect(server.received('readNotifications')).toEqual([{ from: 7, to: 7 }]);

  const [onTap] = system.addNotificationResponseReceivedListener.mock.lastCall ?? [];
  await act(async () => onTap?.(tapOn('/messages/2')));
  await waitFor(() => expect(url()).toBe('/messages/2'));
});

test('a push that launches the app wins over the way to a stylist’s home screen', async () => {
  system.getLastNotificationResponse.mockReturnValueOnce(tapOn('/bookings/1'));
  const blank = () => null;
  const { url } = await renderRoutes(
    {
      _layout: RootLayout,
      '(tabs)/_layout': TabsLayout,
      '(tabs)/index': blank,
      '(tabs)/dashboard': blank,
      'bookings/[id]': blank,
    },
    { as: aStylist(), answers },
  );
  await pass(1000);
  expect(url()).toBe('/bookings/1');
  act(() => router.back());
  await waitFor(() => expect(url()).toBe('/dashboard'));
});

test('an Android build without Firebase offers no pushes', async () => {
  const extra = jest.replaceProperty(Constants.expoConfig ?? { extra: {} }, 'extra', {});
  systemAnswers({ granted: false, canAskAgain: true });
  await openSettings();
  await pass(0);
  expect(screen.queryByText('Turn on notifications') !== null).toBe(Platform.OS === 'ios');
  extra.restore();
});

test('opening the inbox reads it, and what was new stays marked', async () => {
  const news = {
    id: 7,
    kind: 'booking_confirmed' as const,
    bookingId: null,
    title: 'Fatou confirmed your appointment',
    body: 'Knotless',
    timezone: 'America/Martinique',
    path: '/bookings/1',
    createdAt: NOW,
  };
  let read = false;
  const { server, url } = await renderScreen(<InboxScreen />, {
    as: aClient(),
    answers: {
      listNotifications: () => ({ items: [{ ...news, read }], nextCursor: null }),
      readNotifications() {
        read = true;
        return null;
      },
    },
  });
  await waitFor(() => expect(server.received('listNotifications')).toHaveLength(2));
  expect(server.received('readNotifications')).toEqual([{ to: 7 }]);
  expect(screen.getByLabelText('Unread')).toBeOnTheScreen();
  expect(screen.getByText('In Martinique time')).toBeOnTheScreen();
  fireEvent.press(screen.getByText(news.title));
  expect(url()).toBe('/bookings/1');
});

test('a phone that signs out without the server gives up its push token', async () => {
  const asked = jest.spyOn(Alert, 'alert');
  const { server } = await renderScreen(<SignOutButton />, {
    as: aClient(),
    keptSlices: [keptOutbox],
  });
  server.setReachable(false);
  fireEvent.press(screen.getByText('Sign out'));
  await waitFor(() => expect(asked).toHaveBeenCalled());
  expect(system.unregisterForNotificationsAsync).not.toHaveBeenCalled();

  const anyway = asked.mock.lastCall?.[2]?.find(({ style }) => style === 'destructive');
  act(() => void anyway?.onPress?.());
  await screen.findByText('You’re signed out.');
  expect(system.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});
