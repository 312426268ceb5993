import { refusal } from '@test/fake-server';
import { anOwnProvider } from '@test/own-provider';
import { aStylist } from '@test/people';
import { pass, renderScreen } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ExtraHoursSheet } from './extra-hours-sheet';
import { HoursScreen } from './hours-screen';
import { TimeOffScreen } from './time-off-screen';

const id = (number: number) => `00000000-0000-4000-8000-00000000000${number}`;
const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('a start moved past the end takes the end along, and a failed save loses nothing', async () => {
  const hours = [{ weekday: 1, start: '09:00', end: '12:00' }];
  const { server } = await renderScreen(<HoursScreen />, {
    as: aStylist(),
    answers: {
      getOwnProvider: anOwnProvider(),
      getHours: { timezone: 'Europe/Paris', hours, extraHours: [], longestVisitMin: 180 },
      saveHours: refusal('unavailable'),
    },
  });
  await press('Start: Monday, 09:00');
  await press('22:00', 'radio');
  await press('Copy to other days: Monday');
  await press('Sunday', 'checkbox');
  await press('Copy');
  await press('Save');

  expect(await screen.findByText(/unavailable for the moment/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'End: Sunday, 24:00' })).toBeVisible();
  expect(server.received('saveHours')).toEqual([
    { hours: [1, 0].map((weekday) => ({ weekday, start: '22:00', end: '24:00' })) },
  ]);
});

test('time off is read, taken and changed on her own clock, wherever the phone is', async () => {
  const off = (number: number, startAt: string, endAt: string) => ({
    id: id(number),
    startAt,
    endAt,
    note: '',
    clashes: [],
  });
  const wholeDays = off(1, '2027-03-09T04:00:00.000Z', '2027-03-11T04:00:00.000Z');
  const evening = off(2, '2027-03-12T22:00:00.000Z', '2027-03-13T04:00:00.000Z');
  const { server } = await renderScreen(<TimeOffScreen />, {
    as: aStylist({ timezone: 'America/Martinique' }),
    now: '2027-03-09T01:00:00.000Z',
    answers: {
      getOwnProvider: anOwnProvider(),
      listTimeOff: { items: [wholeDays, evening] },
      addTimeOff: evening,
      changeTimeOff: evening,
    },
  });
  expect(await screen.findByText('Tue 9 Mar – Wed 10 Mar')).toBeVisible();
  expect(screen.getByText('Fri 12 Mar, 18:00 – 24:00')).toBeVisible();

  await press('Add time off');
  await press('Whole days', 'switch');
  await press('Save');
  await waitFor(() =>
    expect(server.received('addTimeOff')).toMatchObject([
      { startAt: '2027-03-08T16:00:00.000Z', endAt: '2027-03-08T17:00:00.000Z', note: '' },
    ]),
  );

  await press('Fri 12 Mar, 18:00 – 24:00');
  await press('Starts at, 18:00');
  await press('19:00', 'radio');
  await press('Save');
  expect(await screen.findByText('Time off changed.')).toBeVisible();
  expect(server.received('changeTimeOff')).toEqual([
    { id: evening.id, startAt: '2027-03-12T23:00:00.000Z', endAt: evening.endAt, note: '' },
  ]);
});

test.each([
  ['13:00', false],
  ['18:00', true],
])('with fixed starts, extra hours from %s draw a warning: %s', async (time, warns) => {
  const { rules } = anOwnProvider();
  await renderScreen(<ExtraHoursSheet date="2027-03-09" time={time} onClose={jest.fn()} />, {
    as: aStylist(),
    answers: {
      getOwnProvider: anOwnProvider({ rules: { ...rules, fixedStarts: ['09:00', '14:00'] } }),
    },
  });
  await pass(100);
  expect(screen.queryByText(/start only at your fixed times/) !== null).toBe(warns);
});
