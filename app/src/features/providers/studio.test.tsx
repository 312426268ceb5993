import { refusal } from '@test/fake-server';
import { anOwnProvider } from '@test/own-provider';
import { aStylist } from '@test/people';
import { CONFIG, renderScreen } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApplicationScreen } from './application-screen';
import { ProfileEditor } from './profile-editor';
import { RulesScreen } from './rules-screen';
import { ShareScreen } from './share-screen';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const newcomer = aStylist({ providerStatus: null });
const asFatou = (answers = {}) => ({
  as: aStylist(),
  answers: { getOwnProvider: anOwnProvider(), ...answers },
});

test('an address that matches nothing is said beside its field, and nothing typed is lost', async () => {
  const unknown = refusal('place_unknown', { fields: { addressText: { code: 'unknown_place' } } });
  const { server, url } = await renderScreen(<ProfileEditor />, {
    as: newcomer,
    answers: { saveProvider: unknown },
  });
  fireEvent.changeText(screen.getByLabelText('About you'), 'Locs for ten years.');
  fireEvent.changeText(screen.getByLabelText('Your address'), '12 rue Myrha');

  press('Save and apply');
  expect(await screen.findByText('Choose at least one.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Locs' }));
  press('Save and apply');
  expect(await screen.findByText(/Add its postcode/)).toBeOnTheScreen();

  server.answer({ saveProvider: anOwnProvider({ status: 'pending' }) });
  fireEvent.changeText(screen.getByLabelText('Your address'), '12 rue Myrha, 75018');
  press('Save and apply');
  await waitFor(() => expect(url()).toBe('/application'));
  expect(server.received('saveProvider').at(-1)).toMatchObject({
    bio: 'Locs for ten years.',
    skills: ['locs'],
    addressIsPublic: false,
  });
});

test('a new address drops the old pin, and is private until she says otherwise', async () => {
  const salon = anOwnProvider({ addressIsPublic: true });
  const { server } = await renderScreen(
    <ProfileEditor />,
    asFatou({ getOwnProvider: salon, saveProvider: salon }),
  );

  fireEvent.changeText(await screen.findByLabelText('Your address'), '4 rue Victor Hugo, Lyon');
  press('Save');

  await waitFor(() =>
    expect(server.received('saveProvider')).toMatchObject([
      { lat: null, lng: null, addressIsPublic: false },
    ]),
  );
});

test('home visits are not proposed while they are switched off', async () => {
  await renderScreen(<ProfileEditor />, {
    as: newcomer,
    answers: { getConfig: { ...CONFIG, flags: { mobileMode: false } } },
  });
  await waitFor(() => expect(screen.queryByText('I go to clients')).toBeNull());
  expect(screen.getByLabelText('Your address')).toBeOnTheScreen();
});

test('a rejected stylist reads the note and applies again', async () => {
  const rejected = anOwnProvider({ status: 'rejected', curatorNote: 'Add photos.' });
  const pending = { ...rejected, status: 'pending' as const };
  const { server } = await renderScreen(
    <ApplicationScreen />,
    asFatou({ getOwnProvider: rejected }),
  );
  expect(await screen.findByText('Add photos.')).toBeOnTheScreen();
  expect(screen.getByText('3 of 6 done')).toBeOnTheScreen();

  server.answer({ applyAgain: pending, getOwnProvider: pending });
  press('Apply again');

  expect(await screen.findByText('Application pending')).toBeOnTheScreen();
});

test('without a profile, an editor leads to it', async () => {
  await renderScreen(<RulesScreen />, {
    as: newcomer,
    answers: { getOwnProvider: refusal('profile_needed') },
  });
  expect(await screen.findByText('Create my profile')).toBeOnTheScreen();
});

test('the travel fee is read as it is typed', async () => {
  const { server } = await renderScreen(<RulesScreen />, asFatou({ saveRules: anOwnProvider() }));

  fireEvent.changeText(await screen.findByLabelText('Travel fee'), '7,50 €');
  press('Increase: Break after each visit');
  press('Save');

  await waitFor(() =>
    expect(server.received('saveRules')).toMatchObject([{ homeVisitFeeCents: 750, pauseMin: 15 }]),
  );
});

test('her link is on the public address', async () => {
  await renderScreen(<ShareScreen />, asFatou());

  expect(await screen.findByText('tresse.example/stylists/fatou-keita')).toBeOnTheScreen();
  expect(screen.getByLabelText('QR code of your profile')).toBeOnTheScreen();
});
