// Each stand-in here behaves as the native source of its module does.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { aClient } from '@test/people';
import { NOW, pass, renderScreen } from '@test/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type * as ExpoLinking from 'expo-linking';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { router } from 'expo-router';
import { AppState, Platform, Text } from 'react-native';
import NativeMap from 'react-native-maps';

import { keepServerAddress, loadServerAddress } from './api/server-address';
import { useFormat } from './i18n/use-format';
import { linkToOpen } from './incoming-links';
import { askForPosition, positionIfAllowed } from './location';
import { MapView } from './map/map-view';
import { pickPictures } from './pictures/pick';
import { keepConnected } from './socket/keep-connected';

jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  isRunningInExpoGo: () => true,
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: () => Promise.resolve({ granted: true }),
  requestForegroundPermissionsAsync: () => Promise.resolve({ granted: true }),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => void jest.useFakeTimers());

describe('the session’s token', () => {
  const signedIn = () => renderScreen(<></>, { as: aClient() });

  test('is not sent after a reinstall, though the keychain still holds it', async () => {
    const { server, restart } = await signedIn();
    await restart();
    expect(server.lastAuthorization()).toBe('Bearer token');

    await AsyncStorage.clear();
    server.answer({ getSession: { userId: null } });
    await restart();
    expect(server.lastAuthorization()).toBeUndefined();
  });

  test('does not stop the app from starting when it cannot be decrypted', async () => {
    const { server, restart } = await signedIn();
    jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValueOnce(new Error('Could not decrypt'));
    server.answer({ getSession: { userId: null } });
    await restart();
    expect(server.received('getSession')).toHaveLength(2);
    expect(server.lastAuthorization()).toBeUndefined();
  });
});

describe('the position', () => {
  const locate = jest.mocked(Location.getCurrentPositionAsync);

  test('is read without a prompt unless the person asked for it', async () => {
    locate.mockResolvedValue({ coords: { latitude: 48.85661, longitude: 2.35222 } } as never);
    expect(await positionIfAllowed()).toEqual({ lat: 48.857, lng: 2.352 });
    await askForPosition();
    const prompts = locate.mock.calls.map(([options]) => options?.mayShowUserSettingsDialog);
    expect(prompts).toEqual([false, true]);
  });

  test('is given up when the device never finds it', async () => {
    locate.mockReturnValue(new Promise(() => undefined));
    const answer = askForPosition();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await answer).toBe('unavailable');
  });
});

test('after a flight, times are on the new zone’s clock once the app comes back', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const Clock = () => <Text>{useFormat().time(NOW)}</Text>;
  await renderScreen(<Clock />);
  expect(screen.getByText('09:00')).toBeVisible();

  const device = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: 'America/Martinique' } as never);
  act(() => listen.mock.calls.forEach(([, onChange]) => onChange('active')));
  await pass(0);
  expect(screen.getByText('04:00')).toBeVisible();
  device.mockRestore();
});

test('a cancelled picker answers only once it has left the screen', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  const onPicked = jest.fn();
  void pickPictures('library', 1).then(onPicked);
  await jest.advanceTimersByTimeAsync(500);
  expect(onPicked).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.advanceTimersByTimeAsync(500);
  expect(onPicked).toHaveBeenCalledWith([]);
});

test('a socket stopped while it connects is closed when it opens', () => {
  let state = 'connecting';
  const socket = {
    onopen: undefined as (() => void) | undefined,
    close: () => (state = state === 'open' ? 'closed' : state),
  };
  globalThis.WebSocket = jest.fn(() => socket) as never;
  const stop = keepConnected({ onEvent: jest.fn(), onDown: jest.fn() });
  stop();
  state = 'open';
  socket.onopen?.();
  expect(state).toBe('closed');
});

test('the link that launched Android is opened though the router gave up on it, and only once', async () => {
  const link = 'https://tresse.example/stylists/fatou';
  const linking = jest.requireMock<typeof ExpoLinking>('expo-linking');
  const held = jest.spyOn(linking, 'getLinkingURL').mockReturnValue(link);
  jest.spyOn(linking, 'clearInitialURL').mockImplementation(() => held.mockReturnValue(null));
  const launch = () => linkToOpen({ path: 'tresse:///', initial: true });
  expect(await launch()).toBe(Platform.OS === 'android' ? link : 'tresse:///');
  expect(await launch()).toBe('tresse:///');
});

test('a sign-in link keeps its token only while the app uses the server that mailed it', async () => {
  const open = () => linkToOpen({ path: 'https://tresse.example/in#token=1', initial: false });
  await keepServerAddress('https://tresse.example');
  expect(await open()).toBe('https://tresse.example/in#token=1');
  await keepServerAddress('https://tresse.exam');
  expect(await open()).toBe('https://tresse.example/in');
  await AsyncStorage.clear();
  await loadServerAddress();
});

test('the map tells its zoom before it is touched, and moves to its frame once it can', async () => {
  const onViewportChange = jest.fn();
  await renderScreen(
    <MapView label="Map" frame={[2, 48, 4.25, 49]} markers={[]} {...{ onViewportChange }} />,
  );
  const map = screen.UNSAFE_getByType(NativeMap);
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 512, height: 600 } } });
  expect(onViewportChange).toHaveBeenLastCalledWith({ centre: { lat: 48.5, lng: 3.125 }, zoom: 7 });

  const { animateToRegion } = map.instance as { animateToRegion: jest.Mock };
  expect(animateToRegion).not.toHaveBeenCalled();
  fireEvent(map, 'mapReady');
  await pass(0);
  expect(animateToRegion).toHaveBeenCalledWith(expect.objectContaining({ latitude: 48.5 }));
});

test('back from another screen, the map is where she left it', async () => {
  await renderScreen(<MapView label="Map" frame={[2, 48, 4.25, 49]} markers={[]} />);
  const map = () => screen.UNSAFE_getByType(NativeMap);
  const panned = { latitude: 45, longitude: 5, latitudeDelta: 1, longitudeDelta: 1 };
  fireEvent(map(), 'mapReady');
  fireEvent(map(), 'regionChangeComplete', panned);

  act(() => router.push('/elsewhere'));
  expect(screen.UNSAFE_queryAllByType(NativeMap)).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  act(() => router.back());
  const { animateToRegion } = map().instance as { animateToRegion: jest.Mock };
  animateToRegion.mockClear();
  fireEvent(map(), 'mapReady');
  await pass(0);
  expect(map().props.initialRegion).toEqual(panned);
  expect(animateToRegion).not.toHaveBeenCalled();
});
