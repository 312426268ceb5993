import { refusal } from '@test/fake-server';
import { aStylist } from '@test/people';
import { renderRoutes, renderScreen } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { SignOutButton } from '@/features/accounts/sign-out-button';
import { keptOutbox } from '@/features/chat/outbox-slice';
import { saveFile } from '@/platform/sharing/save-file';

import { DeleteAccountScreen } from './delete-account-screen';
import { LegalScreen } from './legal-screen';

const routes = {
  index: () => null,
  'account/delete': DeleteAccountScreen,
  'legal/[page]': LegalScreen,
};

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('signing out erases her last download from the phone', async () => {
  await renderScreen(<SignOutButton />, {
    as: aStylist(),
    keptSlices: [keptOutbox],
    answers: { signOut: null },
  });
  await saveFile(new ArrayBuffer(1), 'tresse.zip', 'application/zip');
  const isThere = () => new File(Paths.cache, 'downloads', 'tresse.zip').exists;
  expect(isThere()).toBe(true);
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await waitFor(() => expect(isThere()).toBe(false));
});

test('deleting waits for the word, and a failure leaves the account as it was', async () => {
  const { url } = await renderRoutes(routes, {
    as: aStylist(),
    url: '/account/delete',
    answers: { deleteMe: refusal('internal') },
  });
  expect(await screen.findByText(/conversations and client book/)).toBeVisible();
  const button = () => screen.getByRole('button', { name: 'Delete my account for good' });
  expect(button()).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'supprimer ');
  fireEvent.press(button());
  expect(await screen.findByText(/went wrong/)).toBeVisible();
  expect(url()).toBe('/account/delete');
});

test('a visitor is told what deleting does, and signs in to do it', async () => {
  const { url } = await renderRoutes(routes, { url: '/account/delete' });
  expect(await screen.findByText('Your details are erased')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Sign in to delete my account' }));
  expect(decodeURIComponent(url())).toContain('next=/account/delete');
});

test('a visitor reads how stylists are ranked', async () => {
  await renderRoutes(routes, { url: '/legal/ranking' });
  expect(await screen.findByText('The order of results')).toBeVisible();
});
