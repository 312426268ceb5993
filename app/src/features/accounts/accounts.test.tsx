import AsyncStorage from '@react-native-async-storage/async-storage';
import { refusal } from '@test/fake-server';
import { aClient, aCurator, aStylist } from '@test/people';
import { pass, renderRoutes } from '@test/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Alert } from 'react-native';

import { keptOutbox } from '@/features/chat/outbox-slice';
import { Frame } from '@/features/navigation/frame';
import { gated } from '@/features/navigation/role-gate';
import { TabsLayout } from '@/features/navigation/tabs-layout';
import { api } from '@/platform/api/api';
import { writePersonal } from '@/platform/store/personal-storage';
import { Text } from '@/ui/text';

import { AccountScreen } from './account-screen';
import { EditProfileScreen } from './edit-profile-screen';

function Unread() {
  const { data } = api.countUnreadThreads.useQuery();
  return <Text>{data ? `${data.count} waiting` : 'Nothing known'}</Text>;
}

const routes = {
  '(tabs)/_layout': () => (
    <Frame>
      <TabsLayout />
    </Frame>
  ),
  '(tabs)/index': () => null,
  '(tabs)/dashboard': () => null,
  '(tabs)/application': () => null,
  '(tabs)/curation/index': () => null,
  '(tabs)/account': AccountScreen,
  '(tabs)/messages': gated('member', Unread),
  'account/profile': gated('member', EditProfileScreen),
};

const open = (options: Parameters<typeof renderRoutes>[1]) =>
  renderRoutes(routes, { keptSlices: [keptOutbox], ...options });

const awa = aClient();

test.each([
  ['a client', '/', awa],
  ['a stylist', '/dashboard', aStylist()],
  ['an applicant', '/application', aStylist({ providerStatus: 'pending' })],
  ['a curator', '/curation', aCurator()],
])('%s lands on %s, with nothing for Back to return to', async (_who, home, me) => {
  const { url } = await open({ as: me });
  await waitFor(() => expect(url()).toBe(home));
  expect(router.canGoBack()).toBe(false);
});

test('a refused name is shown by its field, and leaving with it asks first', async () => {
  const fields = { displayName: { code: 'too_long', limit: 40 } } as const;
  const { url } = await open({
    as: awa,
    url: '/account',
    answers: { updateMe: refusal('invalid', { fields }) },
  });
  const asked = jest.spyOn(Alert, 'alert');
  fireEvent.press(await screen.findByText('Edit profile'));
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Awa D.');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Use 40 characters at most.');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitFor(() => expect(asked.mock.lastCall?.[0]).toBe('Leave without saving?'));
  expect(url()).toBe('/account/profile');
});

test('a saved profile shows on the Account tab', async () => {
  const renamed = aClient({ displayName: 'Awa D.' });
  const { server, url } = await open({ as: awa, url: '/account' });
  fireEvent.press(await screen.findByText('Edit profile'));
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Awa D.');
  server.answer({ updateMe: renamed, getMe: renamed });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(url()).toBe('/account'));
  expect(screen.getByText('Awa D.')).toBeOnTheScreen();
});

test('a suspended account is told why', async () => {
  await open({ as: aClient({ suspension: { reason: 'Spam' } }), url: '/account' });
  expect(await screen.findByText('Spam')).toBeOnTheScreen();
});

test('what was seen opens after a cold start offline, and is renewed when the server is back', async () => {
  const { server, restart } = await open({
    as: awa,
    url: '/messages',
    answers: { countUnreadThreads: { count: 2 } },
  });
  await screen.findByText('2 waiting');
  await pass(1000);

  server.setReachable(false);
  await restart();
  await screen.findByText('2 waiting');
  await screen.findByText('Offline');

  server.answer({ countUnreadThreads: { count: 3 } });
  server.setReachable(true);
  await pass(2000);
  await screen.findByText('3 waiting');
  expect(screen.queryByText('Offline')).toBeNull();
});

test.each([
  ['signing out', { signOut: null }, 'Sign out'],
  ['an expired session', { updateMe: refusal('signed_out') }, 'Français'],
])('%s leaves nothing of the person on the device', async (_how, answers, button) => {
  const { server, restart } = await open({ as: awa, url: '/account', answers });
  await pass(1000);
  const everything = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(await everything()).toContain(awa.email);

  server.answer({ getSession: { userId: null } });
  fireEvent.press(screen.getByText(button));
  await screen.findByText('Welcome to Tresse');
  await pass(1000);
  expect(await everything()).not.toMatch(new RegExp(`${awa.email}|${awa.id}`));
  await restart();
  expect(server.lastAuthorization()).toBeUndefined();
});

test('signing out asks first while a message is waiting to be sent', async () => {
  const asked = jest.spyOn(Alert, 'alert');
  const { server, restart } = await open({ as: awa, url: '/account', answers: { signOut: null } });
  const waiting = { id: 'one', threadId: 'fatou', text: 'On my way', hasPicture: false };
  await writePersonal(keptOutbox.name, awa.id, [waiting]);
  await restart();
  fireEvent.press(await screen.findByText('Sign out'));
  await waitFor(() => expect(asked.mock.lastCall?.[0]).toBe('Some messages haven’t been sent'));
  expect(server.received('signOut')).toEqual([]);
});

test('a phone whose server is silent signs out only if she insists', async () => {
  const asked = jest.spyOn(Alert, 'alert');
  const { server, restart } = await open({ as: awa, url: '/account' });
  async function answer(label: string) {
    asked.mockClear();
    fireEvent.press(await screen.findByText('Sign out'));
    await waitFor(() => expect(asked.mock.lastCall?.[0]).toBe('The server isn’t answering'));
    act(() => void asked.mock.lastCall?.[2]?.find(({ text }) => text === label)?.onPress?.());
    await pass(1000);
  }

  server.answer({ signOut: refusal('internal') });
  await answer('Stay signed in');
  expect(screen.queryByText('Welcome to Tresse')).toBeNull();
  server.setReachable(false);
  await answer('Sign out anyway');
  expect(screen.getByText('Welcome to Tresse')).toBeVisible();

  server.setReachable(true);
  server.answer({ getSession: { userId: null } });
  await restart();
  expect(server.lastAuthorization()).toBeUndefined();
});
