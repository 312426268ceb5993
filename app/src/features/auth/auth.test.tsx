import { refusal } from '@test/fake-server';
import { aClient, aStylist } from '@test/people';
import { pass, renderRoutes } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CODE_MINUTES } from '@tresse/contract/auth/schemas';
import { MINUTE } from '@tresse/contract/durations';
import { useState } from 'react';

import { SetupScreen } from '@/features/accounts/setup-screen';
import { Heart } from '@/features/favourites/heart';
import { serverAddress } from '@/platform/api/server-address';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';

import { keptAwaitedCode } from './awaited-code';
import { LinkScreen } from './link-screen';
import { useRequireSignIn } from './require-sign-in';
import { SignInScreen } from './sign-in-screen';
import { keptVisitorPress } from './use-once-signed-in';

const awa = aClient();
const newcomer = aClient({ role: null, displayName: null });
const session = { token: 'fresh', userId: awa.id };

function Booking() {
  const [note, setNote] = useState('');
  const requireSignIn = useRequireSignIn();
  return (
    <>
      <Field label="Note" value={note} onChangeText={setNote} />
      <Button label="Book" onPress={() => requireSignIn()} />
    </>
  );
}

const routes = {
  'book/[id]': Booking,
  'sign-in/index': SignInScreen,
  'sign-in/link': LinkScreen,
  'stylists/[id]': () => <Heart stylist={{ id: aStylist().id, displayName: 'Fatou' }} />,
  setup: SetupScreen,
};

const open = (options: Parameters<typeof renderRoutes>[1]) =>
  renderRoutes(routes, { keptSlices: [keptAwaitedCode, keptVisitorPress], ...options });

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('a newcomer signs in from a booking, gives a name, and finds her note as she left it', async () => {
  const { server, url } = await open({
    url: '/book/fatou?serviceId=1',
    answers: { requestCode: null, signInWithCode: session, getMe: newcomer, updateMe: awa },
  });
  await type('Note', 'Waist length');
  await press('Book');
  await type('Email address', ' Awa@Example.com ');
  await press('Send me a code');
  await type('6-digit code', '123 456');
  await type('Your name', 'Awa');
  expect(screen.queryByText('What brings you here?')).toBeNull();
  server.answer({ getMe: awa });
  await press('Continue');

  await waitFor(() => expect(url()).toBe('/book/fatou?serviceId=1'));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Waist length');
  expect(server.received('signInWithCode')).toEqual([
    { email: 'awa@example.com', code: '123456', cookie: false },
  ]);
  expect(server.received('updateMe')).toMatchObject([{ role: 'client', displayName: 'Awa' }]);
  expect(server.lastAuthorization()).toBe('Bearer fresh');
});

test('a bad address and a wrong code are explained, and a new code can be asked for', async () => {
  const { server } = await open({
    url: '/sign-in',
    answers: { requestCode: null, signInWithCode: refusal('code_invalid') },
  });
  await type('Email address', 'awa@');
  await press('Send me a code');
  await screen.findByText(/^Enter an email address/);
  await type('Email address', 'awa@example.com');
  await press('Send me a code');
  await type('6-digit code', '000000');
  await screen.findByText('Code invalid, request a new one.');

  server.answer({ requestCode: refusal('too_often', { figures: { retryAfterSeconds: 700 } }) });
  await pass(31_000);
  await press('Send a new code');
  await screen.findByText('Too many tries. Try again in 12 minutes.');
});

test('the code’s field is there again after a restart, for as long as the code lasts', async () => {
  const { restart } = await open({ url: '/sign-in', answers: { requestCode: null } });
  await type('Email address', 'awa@example.com');
  await press('Send me a code');
  await screen.findByLabelText('6-digit code');
  await restart();
  expect(await screen.findByText('awa@example.com')).toBeVisible();

  await pass(CODE_MINUTES * MINUTE);
  await restart();
  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('');
});

test('a visitor’s heart is given once she has signed in', async () => {
  const { server } = await open({
    url: '/stylists/fatou',
    answers: { requestCode: null, signInWithCode: session, getMe: awa, addFavourite: null },
  });
  await press('Add Fatou to favourites');
  await type('Email address', 'awa@example.com');
  await press('Send me a code');
  await type('6-digit code', '123456');
  await waitFor(() => expect(server.received('addFavourite')).toEqual([{ id: aStylist().id }]));
});

test.each([
  ['/book/fatou?serviceId=1&date=2027-03-09', '/book/fatou?serviceId=1&date=2027-03-09'],
  ['//elsewhere.example', '/'],
])('a link to %s spends nothing until pressed, then leads to %s', async (next, landing) => {
  const { server, url } = await renderRoutes(
    { ...routes, index: () => null },
    {
      url: `/sign-in/link#${new URLSearchParams({ token: 'mailed', next }).toString()}`,
      answers: { signInWithLink: session, getMe: awa },
    },
  );
  await screen.findByText('Sign me in');
  expect(server.received('signInWithLink')).toEqual([]);
  await press('Sign me in');
  await waitFor(() => expect(url()).toBe(landing));
});

test('an address where no server answers is not kept', async () => {
  const usual = serverAddress();
  const { server } = await open({ url: '/sign-in' });
  await press('Change server');
  await type('Server address', 'http://salon.example');
  server.setReachable(false);
  await press('Save');
  expect(await screen.findByText(/No Tresse server answers/)).toBeVisible();
  expect(serverAddress()).toBe(usual);
});

test('a slow server that she has given up on is not switched to', async () => {
  const usual = serverAddress();
  const { server } = await open({ url: '/sign-in' });
  server.answer({
    getHealth: () => new Promise((answer) => setTimeout(() => answer({ status: 'ok' }), 5000)),
  });
  await press('Change server');
  await type('Server address', 'slow.example');
  await press('Save');
  await pass(100);
  await press('Close');
  await pass(6000);
  expect(serverAddress()).toBe(usual);
  await press('Change server');
  expect(screen.getByDisplayValue(usual)).toBeVisible();
});

test('a phone can be pointed at another server, and back', async () => {
  const usual = serverAddress();
  await open({ url: '/sign-in' });
  await press('Change server');
  await type('Server address', 'Salon.example/');
  const fetched = jest.spyOn(globalThis, 'fetch');
  await press('Save');
  await waitFor(() =>
    expect(fetched).toHaveBeenCalledWith('https://salon.example/api/v1/config', expect.anything()),
  );

  await press('Change server');
  await type('Server address', '');
  await press('Save');
  await waitFor(() => expect(serverAddress()).toBe(usual));
});
