import { aBooking } from '@test/bookings';
import { anOwnProvider } from '@test/own-provider';
import { aStylist } from '@test/people';
import { pass, renderScreen } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';
import type { Dashboard } from '@tresse/contract/dashboard/schemas';
import { MINUTE, SECOND } from '@tresse/contract/durations';

import { DashboardScreen } from './dashboard-screen';

const request = aBooking({
  status: 'requested',
  deadlineAt: '2027-03-08T10:30:00.000Z',
  actions: ['accept', 'decline'],
});

const dashboard: Dashboard = {
  timezone: 'Europe/Paris',
  currency: 'EUR',
  date: '2027-03-08',
  requestCount: 5,
  requests: [request],
  today: [aBooking({ clientName: 'Binta', attendance: 'asked' })],
  disputes: [],
  followUps: [],
  moves: [],
  monthRevenueCents: 12500,
  monthVisitCount: 3,
  monthExpectedCents: 0,
  previousMonthRevenueCents: 90000,
  otherMonthRevenue: [{ currency: 'GBP', cents: 4000 }],
  ratingAvg: null,
  ratingCount: 0,
  weeks: [
    { monday: '2027-03-01', revenueCents: 12500, ratingAvg: null },
    { monday: '2027-03-08', revenueCents: 0, ratingAvg: null },
  ],
};

const show = () =>
  renderScreen(<DashboardScreen />, { as: aStylist(), answers: { getDashboard: dashboard } });

test('it counts down a request, names who has not answered, and adds no two currencies', async () => {
  await show();
  await screen.findByText(/2\sh\s30 left to answer/);
  await pass(MINUTE);
  expect(screen.getByText(/2\sh\s29 left to answer/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'See all requests' })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Binta/ })).toHaveTextContent(/Attendance not confirmed/);
  expect(screen.getByText('€125 + £40')).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('a request that her time off now covers says so', async () => {
  const { id, startAt, endAt, serviceName, clientName } = request;
  const clashes = [{ id, startAt, endAt, serviceName, clientName, status: 'requested' as const }];
  await renderScreen(<DashboardScreen />, {
    as: aStylist(),
    answers: {
      getDashboard: dashboard,
      listTimeOff: { items: [{ id, startAt, endAt, note: '', clashes }] },
    },
  });
  expect(await screen.findByText('This is during your time off.')).toBeOnTheScreen();
});

test('an approved stylist with no hours is told that nobody can book her', async () => {
  const { checklist } = anOwnProvider();
  await renderScreen(<DashboardScreen />, {
    as: aStylist(),
    answers: {
      getDashboard: dashboard,
      getOwnProvider: anOwnProvider({ checklist: { ...checklist, hours: false } }),
    },
  });
  expect(await screen.findByRole('link', { name: 'Set my hours' })).toBeOnTheScreen();
});

test('a double tap accepts one request, and not the one that takes its place', async () => {
  let requests = [
    request,
    { ...request, id: '00000000-0000-4000-8000-0000000000b2', clientName: 'Binta' },
  ];
  const acceptBooking = jest.fn(() => {
    requests = requests.slice(1);
    return aBooking();
  });
  await renderScreen(<DashboardScreen />, {
    as: aStylist(),
    answers: { getDashboard: () => ({ ...dashboard, requests }), acceptBooking },
  });
  async function tapFirst() {
    fireEvent.press(screen.getAllByRole('button', { name: /^Accept/ })[0]!);
    await pass(100);
  }
  await screen.findAllByRole('button', { name: /^Accept/ });
  await pass(SECOND);
  await tapFirst();
  expect(screen.getAllByRole('button', { name: /^Accept/ })).toHaveLength(1);
  await tapFirst();
  expect(acceptBooking).toHaveBeenCalledTimes(1);
  await pass(SECOND);
  await tapFirst();
  expect(acceptBooking).toHaveBeenCalledTimes(2);
});

test('once the connection is lost, a request stays in view and says why it cannot be answered', async () => {
  const { server } = await show();
  const accept = { name: 'Accept the request from Awa Diallo' };
  await screen.findByRole('button', accept);
  await pass(SECOND);
  server.setReachable(false);
  fireEvent.press(screen.getByRole('button', accept));
  await screen.findByText('You need to be online for this.');
  expect(screen.getByRole('button', accept)).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Decline/ })).toBeDisabled();
});
