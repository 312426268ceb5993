import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import type { Me } from '@tresse/contract/accounts/schemas';
import { DEFAULT_FLAGS } from '@tresse/contract/system/flags';
import type { PublicConfig } from '@tresse/contract/system/schemas';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import { PlatformProvider } from '@/platform/platform-provider';
import { keepToken } from '@/platform/session/credentials';
import type { KeptSlice } from '@/platform/store/kept-slices';
import { writeOwner, writePersonal } from '@/platform/store/personal-storage';

import { type Answers, type FakeServer, startFakeServer } from './fake-server';

/** Monday 8 March 2027, 09:00 in Paris, which is the device's zone. */
export const NOW = '2027-03-08T08:00:00.000Z';

export const CONFIG: PublicConfig = {
  flags: DEFAULT_FLAGS,
  demo: false,
  publicUrl: 'https://tresse.example',
  mapStyleUrl: null,
  sentryDsn: null,
  operator: { name: null, email: null, address: null, registration: null, host: null },
};

interface Options {
  /** Who is signed in. A visitor by default. */
  as?: Me;
  url?: string;
  answers?: Answers;
  now?: string;
  keptSlices?: KeptSlice[];
}

interface Rendered {
  server: FakeServer;
  /** Where the app is now, such as `/sign-in?next=%2F`. */
  url: () => string;
  /** Closes the app and opens it again, with what the device has kept. */
  restart: () => Promise<void>;
}

/** Lets this much time pass. Timers are fake, and `findBy` and `waitFor` advance them too. */
export const pass = (milliseconds: number): Promise<void> =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Runs screens, keyed by route file such as `bookings/[id]`, on the real store and router. */
export async function renderRoutes(
  routes: Record<string, () => ReactNode>,
  { as: me, url = '/', answers, now = NOW, keptSlices = [] }: Options = {},
): Promise<Rendered> {
  jest.useFakeTimers({ now: new Date(now) });
  jest.clearAllTimers();
  await AsyncStorage.clear();
  await keepToken(me ? 'token' : null);
  await writeOwner(me?.id ?? null);
  if (me) await writePersonal('session', me.id, { userId: me.id, me });

  const server = startFakeServer({
    getConfig: CONFIG,
    getHealth: { status: 'ok' },
    getSession: { userId: me?.id ?? null },
    ...(me && { getMe: me }),
    ...answers,
  });

  const Layout = () => (
    <PlatformProvider keptSlices={keptSlices}>
      <Stack screenOptions={{ headerShown: false }} />
    </PlatformProvider>
  );
  const files: typeof routes = { _layout: Layout, '[...elsewhere]': () => null, ...routes };
  const open = async () => {
    const view = renderRouter(files as Record<string, () => ReactElement>, { initialUrl: url });
    await pass(0);
    await pass(0);
    return view;
  };

  let view = await open();
  return {
    server,
    url: () => view.getPathnameWithParams(),
    async restart() {
      screen.unmount();
      view = await open();
    },
  };
}

/** Runs one screen at `/`. Its links lead to blank pages, which `url()` tells apart. */
export const renderScreen = (element: ReactElement, options?: Options): Promise<Rendered> =>
  renderRoutes({ index: () => element }, options);
