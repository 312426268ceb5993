import { refusal } from '@test/fake-server';
import { aClient, aCurator } from '@test/people';
import { pass, renderScreen } from '@test/render';
import { aProfile, idOf } from '@test/stylists';
import { fireEvent, screen } from '@testing-library/react-native';
import type { CaseDetail } from '@tresse/contract/curation/schemas';

import { describeError } from '@/platform/i18n/describe-error';

import { ApplicationsScreen } from './applications-screen';
import { CasesScreen } from './cases-screen';
import { FlagsScreen } from './flags-screen';
import { ReportButton } from './report-button';

const pageOf = <Item,>(...items: Item[]) => ({ items, nextCursor: null });
const press = async (name: string | RegExp, role: 'button' | 'radio' | 'switch' = 'button') => {
  fireEvent.press(await screen.findByRole(role, { name }));
  // Once for what the press opens to load, and once for its buttons to come to rest.
  await pass(100);
  await pass(400);
};
const createdAt = '2027-03-07T10:00:00.000Z';

test('a visitor who reports is sent to sign in', async () => {
  const { url } = await renderScreen(<ReportButton subject="review" id={idOf(1)} />);
  await press('Report this review');
  expect(url()).toMatch(/^\/sign-in/);
});

test('a report needs a reason, and a refused one keeps what was typed', async () => {
  const { server } = await renderScreen(<ReportButton subject="photo" id={idOf(1)} />, {
    as: aClient(),
    answers: { fileReport: refusal('unavailable') },
  });
  await press('Report this photo');
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'That is me.');
  await press('Send the report');
  expect(screen.getByText('Choose a reason.')).toBeVisible();

  await press('Spam or a scam', 'radio');
  await press('Send the report');
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('That is me.');
  expect(server.received('fileReport')).toEqual([
    { subject: 'photo', subjectId: idOf(1), reason: 'spam', text: 'That is me.' },
  ]);
});

test('a rejection needs a note, which outlasts a look at the queue and a failure', async () => {
  const stylist = aProfile();
  const { server } = await renderScreen(<ApplicationsScreen />, {
    as: aCurator(),
    answers: {
      listApplications: pageOf({ ...stylist, appliedAt: createdAt, curatorNote: 'Too blurry.' }),
      getProvider: stylist,
      rejectProvider: refusal('not_possible'),
    },
  });
  await press(/Fatou Keita/);
  expect(await screen.findByText('Too blurry.')).toBeVisible();
  await press('Reject');
  expect(screen.getByLabelText('Note to the applicant')).toHaveProp('aria-invalid', true);

  fireEvent.changeText(screen.getByLabelText('Note to the applicant'), 'Add photos.');
  await press('Back');
  await press(/Fatou Keita/);
  await press('Reject');
  expect(await screen.findByText(describeError({ code: 'not_possible' }))).toBeVisible();
  expect(screen.getByLabelText('Note to the applicant')).toHaveDisplayValue('Add photos.');
  expect(server.received('rejectProvider')).toEqual([{ id: stylist.id, note: 'Add photos.' }]);
});

test('the second half of a double click does not approve whoever has just been opened', async () => {
  const stylist = aProfile();
  const { server } = await renderScreen(<ApplicationsScreen />, {
    as: aCurator(),
    url: `/?open=${stylist.id}`,
    answers: { listApplications: pageOf(), getProvider: stylist, approveProvider: null },
  });
  await press('Approve');
  expect(server.received('approveProvider')).toHaveLength(0);
  await press('Approve');
  expect(server.received('approveProvider')).toHaveLength(1);
});

test('a case shows what was reported, and offers the outcomes that the server allows', async () => {
  const found: CaseDetail = {
    id: idOf(7),
    subject: 'review',
    reason: 'abusive',
    reported: null,
    isAboutReply: false,
    reportCount: 2,
    createdAt,
    evidence: { text: 'Awful.', stars: 1, photos: [], reply: 'Never come back.' },
    statements: [{ id: idOf(7), reporter: aClient(), reason: 'abusive', text: 'Rude.', createdAt }],
    isSuspended: false,
    outcomes: ['keep', 'hide_reply', 'hide'],
  };
  const { server } = await renderScreen(<CasesScreen />, {
    as: aCurator(),
    answers: { listCases: pageOf(found), getCase: found, decideCase: null },
  });
  expect(await screen.findByText('2 reports')).toBeVisible();
  await press(/Deleted account/);
  for (const words of ['Awful.', 'Never come back.', 'Rude.', 'Hide the reply only']) {
    expect(await screen.findByText(words)).toBeVisible();
  }
  expect(screen.queryByText('Suspend the account')).toBeNull();
  await press('Leave it visible');
  expect(server.received('decideCase')).toEqual([{ id: idOf(7), outcome: 'keep', note: '' }]);
  expect(screen.queryByText('Awful.')).toBeNull();
});

test('a switch that could not be saved stays as it was, and says so', async () => {
  await renderScreen(<FlagsScreen />, {
    as: aCurator(),
    answers: { switchFlag: refusal('internal') },
  });
  await press(/Appointments at home/, 'switch');
  expect(await screen.findByText(describeError({ code: 'internal' }))).toBeVisible();
  expect(screen.getByRole('switch')).toBeChecked();
});
