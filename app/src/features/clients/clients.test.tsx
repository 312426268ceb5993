import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal } from '@test/fake-server';
import { anOwnProvider } from '@test/own-provider';
import { aBookEntry, aStylist } from '@test/people';
import { pass, renderScreen } from '@test/render';
import { MAX_IMPORT_BYTES } from '@tresse/contract/clients/schemas';
import { Linking } from 'react-native';

import { pickDocument } from '@/platform/documents/pick';

import { ClientPicker } from './client-picker';
import { EntryDetail } from './entry-detail';
import { ImportScreen } from './import-screen';

jest.mock('@/platform/documents/pick', () => ({ pickDocument: jest.fn() }));

const awa = aBookEntry();
const nothing = { items: [], nextCursor: null };

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await pass(0);
}

test('someone who is not in the book is added from the picker, through a refused number', async () => {
  const onChange = jest.fn();
  const { server } = await renderScreen(<ClientPicker value={null} onChange={onChange} />, {
    as: aStylist(),
    answers: {
      listClients: nothing,
      addClient: refusal('invalid', { fields: { phone: { code: 'not_phone' } } }),
    },
  });
  await press(/^Client, /);
  fireEvent.changeText(await screen.findByLabelText('Name or phone'), 'Awa Ba');
  await press('New client');
  fireEvent.changeText(screen.getByLabelText('Phone (optional)'), '06 12');
  await press('Add to my book');
  await screen.findByText(/phone number/);

  server.answer({ addClient: awa });
  fireEvent.changeText(screen.getByLabelText('Phone (optional)'), '0612345678');
  await press('Add to my book');
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(awa.id));
  const [first, second] = server.received('addClient');
  expect(second).toMatchObject({ chosenId: first?.chosenId, name: 'Awa Ba', email: null });
});

test('someone without an account is called, and cannot be messaged in the app', async () => {
  const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(<EntryDetail id={awa.id} onRemoved={jest.fn()} />, {
    as: aStylist(),
    answers: { getClient: awa, listBookings: nothing, getOwnProvider: anOwnProvider() },
  });
  await press('Call');
  await screen.findByText('No appointments yet.');
  expect(opened).toHaveBeenCalledWith('tel:+33612345678');
  expect(screen.queryByText('Message')).toBeNull();
});

test('a file that is too large is not sent, and the next one is reported on', async () => {
  const rows = [{ row: 4, name: '', value: '07 81 22 33 44' }];
  const { server } = await renderScreen(<ImportScreen />, {
    as: aStylist(),
    answers: {
      importClients: {
        added: { count: 12, rows: [] },
        completed: { count: 0, rows: [] },
        remarks: [{ reason: 'no_name', count: 1, rows }],
      },
    },
  });
  jest
    .mocked(pickDocument)
    .mockResolvedValueOnce({ name: 'all.vcf', file: { size: MAX_IMPORT_BYTES + 1 } as Blob })
    .mockResolvedValueOnce({ name: 'some.csv', file: new Blob(['Name']) });

  await press('Choose a file');
  await screen.findByText(/The limit is 25 MB/);
  expect(server.received('importClients')).toEqual([]);

  await press('Choose a file');
  await screen.findByText('12 people added to your book');
  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(screen.queryByText(/The limit is 25 MB/)).toBeNull();
});
