// Stand-ins for what needs a phone, and for the catalogues, which only Metro can gather. Outside
// production each message carries its English text, so tests read English.

import type * as React from 'react';

jest.mock('@/platform/i18n/load-messages', () => ({ loadMessages: () => Promise.resolve({}) }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: (key: string) => Promise.resolve(keychain.get(key) ?? null),
    setItemAsync: (key: string, value: string) => Promise.resolve(keychain.set(key, value)),
    deleteItemAsync: (key: string) => Promise.resolve(keychain.delete(key)),
  };
});

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual<{ View: unknown }>('react-native');
  const { Component } = jest.requireActual<typeof React>('react');
  class NativeMap extends Component<{ children: React.ReactNode }> {
    animateToRegion = jest.fn();
    override render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: NativeMap, Marker: View, Circle: View };
});

// The router's test kit loads Reanimated for each file, which is slow. Only the
// pager uses it, and its own test has the real one.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));
jest.mock('react-native-reanimated-carousel', () => ({ Carousel: () => null }));

// React records a stack for each element that it makes, and Jest asks for a hundred frames.
Object.assign(Error, { stackTraceLimit: 10 });

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// It draws rows only once it has been measured, which never happens here.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: jest.requireActual<{ FlatList: unknown }>('react-native').FlatList,
}));

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: () => Promise.resolve(),
}));
