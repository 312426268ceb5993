import { refusal } from '@test/fake-server';
import { anOwnProvider } from '@test/own-provider';
import { aStylist } from '@test/people';
import { renderRoutes } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Service } from '@tresse/contract/services/schemas';

import { ServiceEditor } from './service-editor';
import { ServicesScreen } from './services-screen';
import { TemplatesScreen } from './templates-screen';

const id = (number: number) => `00000000-0000-4000-8000-00000000000${number}`;

/** Its first row lacks the first column. */
const knotless: Service = {
  id: id(0),
  name: 'Knotless',
  skill: 'braids',
  priceCents: 4000,
  durationMin: 150,
  variants: [
    { id: id(1), row: 'Micro', column: 'Waist', priceCents: 10_050, durationMin: 510 },
    { id: id(2), row: 'Jumbo', column: 'Bob', priceCents: 4000, durationMin: 150 },
    { id: id(3), row: 'Jumbo', column: 'Waist', priceCents: 6000, durationMin: 210 },
  ],
  addOns: [{ id: id(4), name: 'Wash', priceCents: 2000, durationMin: 30 }],
  description: '',
  hair: 'brought',
  hairPacks: 5,
  preparation: 'Washed and dried.',
  redoAfterWeeks: 6,
  active: true,
};

const open = (path: string, answers = {}) =>
  renderRoutes(
    {
      'studio/services/index': ServicesScreen,
      'studio/services/templates': TemplatesScreen,
      'studio/services/[id]': ServiceEditor,
    },
    {
      as: aStylist(),
      url: `/studio/services${path}`,
      answers: {
        getOwnProvider: anOwnProvider(),
        listServices: { items: [knotless] },
        getHours: { timezone: 'Europe/Paris', hours: [], extraHours: [], longestVisitMin: 480 },
        saveService: knotless,
        ...answers,
      },
    },
  );
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('the menu warns of options that fit nowhere in her hours', async () => {
  await open('');
  expect(await screen.findByText('Some options are too long')).toBeOnTheScreen();
});

test('a cell that she prices at last takes as long as those before it', async () => {
  const variants = [...knotless.variants.slice(1), { ...knotless.variants[0]!, column: 'Bob' }];
  const { server } = await open(`/${knotless.id}`, {
    listServices: { items: [{ ...knotless, variants }] },
  });
  fireEvent.changeText(await screen.findByLabelText(/^Price.*Micro, Waist/), '190');
  press('Save');
  await waitFor(() =>
    expect(server.received('saveService')[0]?.variants).toContainEqual(
      expect.objectContaining({ priceCents: 19_000, durationMin: 510 }),
    ),
  );
});

test('a grid keeps its columns in order, and is saved back as it was', async () => {
  const { server, url } = await open(`/${knotless.id}`);
  expect(await screen.findByLabelText('Length 1')).toHaveDisplayValue('Bob');

  fireEvent.press(screen.getByRole('radio', { name: 'One price' }));
  fireEvent.press(screen.getByRole('radio', { name: 'By size and length' }));
  press('Save');

  await waitFor(() => expect(url()).toBe('/studio/services'));
  const [saved] = server.received('saveService');
  expect(saved).toEqual({ ...knotless, active: undefined });
});

test('a grid names what is wrong, cell by cell, and an empty cell is not offered', async () => {
  const { server } = await open(`/${knotless.id}`);
  await type('Price: Micro, Bob', '1000,01');
  await type('Price: Micro, Waist', '');
  await type('Size 2', 'micro');
  press('Save');
  expect(await screen.findByText(/The maximum is .*1,000/)).toBeOnTheScreen();
  expect(screen.getByText('This is already in use.')).toBeOnTheScreen();

  await type('Price: Micro, Bob', '85,5');
  await type('Size 2', 'Jumbo');
  press('Save');

  await waitFor(() => expect(server.received('saveService')).toHaveLength(1));
  expect(server.received('saveService')[0]?.variants).toMatchObject([
    { row: 'Micro', column: 'Bob', priceCents: 8550 },
    { row: 'Jumbo', column: 'Bob' },
    { row: 'Jumbo', column: 'Waist' },
  ]);
});

test('a failed save says so and keeps the form', async () => {
  await open('/new', { addService: refusal('unavailable') });
  await type('Name of the service', 'Cornrows');
  await type('Price', '35');
  press('Save');

  expect(await screen.findByRole('button', { name: 'Save', busy: false })).toBeOnTheScreen();
  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name of the service')).toHaveDisplayValue('Cornrows');
});

test('in another currency a template asks for her price', async () => {
  const { server } = await open('/templates', {
    getOwnProvider: anOwnProvider({ currency: 'XOF' }),
    addServices: { items: [] },
  });
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Cornrows/ }));
  press('Add 1 service');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();

  await type('Price: Cornrows', '5 000');
  press('Add 1 service');

  await waitFor(() =>
    expect(server.received('addServices')).toMatchObject([
      { services: [{ name: 'Cornrows', priceCents: 5000, durationMin: 60 }] },
    ]),
  );
});

test('an archived service opens on the way to put it back', async () => {
  await open(`/${knotless.id}`, { listServices: { items: [{ ...knotless, active: false }] } });
  const [first] = await screen.findAllByText(/Put it back on my menu|Name of the service/);
  expect(first).toHaveTextContent('Put it back on my menu');
});
