import { aBooking, NO_DETAILS } from '@test/bookings';
import { aCalendar } from '@test/calendar';
import { refusal } from '@test/fake-server';
import { anOwnProvider } from '@test/own-provider';
import { aClient, aStylist } from '@test/people';
import { pass, renderRoutes, renderScreen } from '@test/render';
import { aService, idOf } from '@test/stylists';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Me } from '@tresse/contract/accounts/schemas';
import type { BookingDetail } from '@tresse/contract/bookings/schemas';
import { MINUTE } from '@tresse/contract/durations';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Alert, Linking } from 'react-native';

import { AppointmentsScreen } from './appointments-screen';
import { BookingScreen } from './booking-screen';
import { MoveScreen } from './move-screen';

/** On Thursday 11 March from 10:00 to 13:00 in Paris. */
const aVisit = (changes?: Partial<BookingDetail>): BookingDetail => ({
  ...aBooking({
    startAt: '2027-03-11T09:00:00.000Z',
    endAt: '2027-03-11T12:00:00.000Z',
    deadlineAt: '2027-03-13T12:00:00.000Z',
    actions: ['move', 'cancel'],
    priceCents: 8500,
    addressText: '12 rue des Rosiers, Paris',
  }),
  ...NO_DETAILS,
  ...changes,
});

const { id } = aVisit();
const ROUTES = { 'bookings/[id]/index': BookingScreen, 'bookings/[id]/move': MoveScreen };

const show = (as: Me, booking: BookingDetail, rest = '') =>
  renderRoutes(ROUTES, { as, url: `/bookings/${id}${rest}`, answers: { getBooking: booking } });

async function press(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

test('the next visit leads, and a past one can be reviewed or booked again', async () => {
  const done = aVisit({ status: 'completed', deadlineAt: null, actions: ['review'] });
  const { url } = await renderScreen(<AppointmentsScreen />, {
    as: aClient(),
    answers: {
      listBookings: ({ view }) => ({
        items: [view === 'past' ? done : aVisit()],
        nextCursor: null,
      }),
    },
  });
  await screen.findByText('In 3 days');
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('Directions');
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining('12%20rue%20des%20Rosiers'));

  fireEvent.press(screen.getByRole('tab', { name: 'Past' }));
  await screen.findByRole('link', { name: 'Leave a review' });
  fireEvent.press(screen.getByRole('link', { name: 'Book again' }));
  expect(url()).toBe(`/book/${done.providerId}?again=${id}`);
});

test('a visit abroad is on the device’s clock, with its own noted and its price in parts', async () => {
  await show(
    aClient(),
    aVisit({
      timezone: 'America/Martinique',
      startAt: '2027-03-11T01:00:00.000Z',
      endAt: '2027-03-11T04:00:00.000Z',
      place: 'client',
      homeVisitFeeCents: 1000,
      addOns: [{ id, name: 'Beads', priceCents: 500, durationMin: 15 }],
      actions: [],
    }),
  );
  await screen.findByText(/02:00 – 05:00/);
  expect(screen.getByText(/Wed 10 Mar at 21:00, Martinique time/)).toBeOnTheScreen();
  for (const price of ['€70', '€5', '€10', '€85'])
    expect(screen.getByText(price)).toBeOnTheScreen();
  for (const absent of ['Directions', 'Cancel the appointment', 'Move the appointment'])
    expect(screen.queryByText(absent)).toBeNull();
});

test.each([
  ['12 rue de Lyon, St-Denis 93200', 'Saint-Denis', ''],
  ['4 rue Myrha, 75018 paris', 'Paris 18e', ''],
  ['8 rue Hoche, 93100', 'Montreuil', ' · Montreuil'],
])('the address “%s” shows its town once', async (addressText, town, added) => {
  await show(aClient(), aVisit({ addressText, town }));
  expect(await screen.findByText(addressText + added)).toBeOnTheScreen();
});

test('the mail’s link only asks, and a failed cancellation keeps its reason', async () => {
  const { server } = await show(aClient(), aVisit(), '?do=cancel');
  fireEvent.changeText(await screen.findByLabelText('Reason (optional)'), 'I am ill');
  expect(server.received('cancelBooking')).toEqual([]);

  server.answer({ cancelBooking: refusal('internal') });
  await press('Cancel the appointment');
  await screen.findByText('Something went wrong on our side. Try again.');
  const cancelled = aVisit({ status: 'cancelled_client', deadlineAt: null, actions: [] });
  server.answer({ cancelBooking: cancelled, getBooking: cancelled });
  await press('Cancel the appointment');
  await screen.findByText('Cancelled');
  expect(server.received('cancelBooking').at(-1)).toEqual({ id, reason: 'I am ill' });
});

test('a visit opens in the phone’s calendar, or says that it cannot', async () => {
  const { startAt, endAt } = aVisit();
  const words = { title: 'Box braids · Fatou Sow', location: 'Paris', notes: 'Details' };
  const { server } = await show(aClient(), aVisit());
  server.answer({ getBookingEvent: { ...words, startAt, endAt } });
  const form = jest.mocked(createEventInCalendarAsync).mockRejectedValue(new Error('No app'));
  await press('Add to calendar');
  await screen.findByText(/^Could not open your calendar/);
  expect(form).toHaveBeenCalledWith({ ...words, startDate: startAt, endDate: endAt });
});

test('the end of a visit brings its buttons, and a no-show is asked about first', async () => {
  const running = aVisit({ endAt: '2027-03-08T08:01:00.000Z', actions: [] });
  const { server } = await show(aStylist(), running);
  await screen.findByText('Awa Diallo');
  server.answer({ getBooking: { ...running, actions: ['complete', 'no-show'] } });
  await pass(MINUTE);

  const alert = jest.spyOn(Alert, 'alert');
  await press('The client wasn’t there');
  await waitFor(() => expect(alert).toHaveBeenCalled());
  expect(server.received('markNoShow')).toEqual([]);
  act(() =>
    alert.mock.lastCall?.[2]?.find(({ text }) => text === 'Mark as a no-show')?.onPress?.(),
  );
  await waitFor(() => expect(server.received('markNoShow')).toEqual([{ id }]));
});

test.each([
  ['2027-03-08T07:45:00.000Z', 'The client was there', 'Mark as completed'],
  ['2027-03-08T12:00:00.000Z', 'The client has arrived', 'Resume the visit'],
])(
  'a no-show booked until %s is withdrawn once she has confirmed it',
  async (endAt, label, yes) => {
    const { server } = await show(
      aStylist(),
      aVisit({ status: 'no_show', endAt, actions: ['retract-no-show'] }),
    );
    const alert = jest.spyOn(Alert, 'alert').mockClear();
    await press(label);
    await waitFor(() => expect(alert).toHaveBeenCalled());
    expect(server.received('retractNoShow')).toEqual([]);
    act(() => alert.mock.lastCall?.[2]?.find(({ text }) => text === yes)?.onPress?.());
    await waitFor(() => expect(server.received('retractNoShow')).toEqual([{ id }]));
  },
);

test('a stylist is told when a resumed visit could get none of its time back', async () => {
  const missed = aVisit({ status: 'no_show', actions: ['retract-no-show'] });
  const { server } = await show(aStylist(), missed);
  server.answer({ retractNoShow: aVisit({ endAt: '2027-03-08T07:45:00.000Z' }) });
  const alert = jest.spyOn(Alert, 'alert').mockClear();
  await press('The client has arrived');
  await waitFor(() => expect(alert).toHaveBeenCalled());
  act(() => alert.mock.lastCall?.[2]?.find(({ text }) => text === 'Resume the visit')?.onPress?.());
  expect(await screen.findByText(/^Another visit came in between/)).toBeOnTheScreen();
});

test.each([
  ['client', ['accept-move', 'decline-move', 'move']],
  ['provider', ['withdraw-move', 'move']],
] as const)(
  'a time that the %s suggested and that has gone leads to another',
  async (by, actions) => {
    const proposal = { by, startAt: '2027-03-12T09:00:00.000Z', endAt: '2027-03-12T12:00:00.000Z' };
    await show(aStylist(), aVisit({ proposal, proposalIsGone: true, actions: [...actions] }));
    expect(await screen.findByText(/no longer free/)).toBeOnTheScreen();
    expect(screen.getByText('Suggest another time')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept the new time' })).toBeNull();
  },
);

test('cancelling a completed visit says what leaves her revenue', async () => {
  await show(
    aStylist(),
    aVisit({ status: 'completed', clientId: null, paidCents: 11_550, actions: ['cancel'] }),
  );
  await press('Cancel the appointment');
  expect(await screen.findByText('€115.50 will be taken off your revenue.')).toBeOnTheScreen();
});

test('a visit under way is ended only as she marks it as completed', async () => {
  const underWay = aVisit({ startAt: '2027-03-08T07:00:00.000Z', actions: ['end-early'] });
  const { server } = await show(aStylist(), underWay);
  server.answer({ endBookingEarly: underWay, completeBooking: underWay });
  await press('Mark as completed');
  await screen.findByLabelText(/^Amount paid/);
  expect(server.received('endBookingEarly')).toEqual([]);
  await press('Confirm');
  await screen.findByText('€85 counts towards your revenue.');
  expect(server.received('endBookingEarly')).toEqual([{ id }]);
});

test('an amendment keeps a service that she has archived, until she chooses another', async () => {
  const twists = aService({ id: idOf(77), name: 'Twists', priceCents: 4500, durationMin: 120 });
  const archived = aService({ id: aVisit().serviceId, name: 'Box braids', active: false });
  const { server } = await show(
    aStylist(),
    aVisit({ enteredByProvider: true, actions: ['amend'] }),
  );
  server.answer({
    getOwnProvider: anOwnProvider(),
    listServices: { items: [archived, twists] },
    amendBooking: refusal('slot_taken'),
  });
  await press('Edit the details');
  fireEvent.changeText(await screen.findByLabelText(/^Price/), '90');
  await press('Save');
  await screen.findByText(/It would run into another appointment/);

  await press(/^Service,/);
  fireEvent.press(await screen.findByRole('radio', { name: /Twists/ }));
  await press('Save');
  await waitFor(() => expect(server.received('amendBooking')).toHaveLength(2));
  const [repriced, changed] = server.received('amendBooking');
  expect(repriced).toMatchObject({ serviceId: archived.id, priceCents: 9000, durationMin: 60 });
  expect(changed).toMatchObject({ serviceId: twists.id, priceCents: 4500, durationMin: 120 });
});

test('an amendment to a service with options is not sent without one', async () => {
  const waist = { id: idOf(5), row: 'Waist', column: null, priceCents: 9000, durationMin: 180 };
  const twists = aService({ id: idOf(77), name: 'Twists', variants: [waist] });
  const { server } = await show(
    aStylist(),
    aVisit({ enteredByProvider: true, actions: ['amend'] }),
  );
  server.answer({
    getOwnProvider: anOwnProvider(),
    listServices: { items: [aService({ id: aVisit().serviceId }), twists] },
  });
  await press('Edit the details');
  await press(/^Service,/);
  fireEvent.press(await screen.findByRole('radio', { name: /Twists/ }));
  await press('Save');
  expect(await screen.findByText('This is required.')).toBeVisible();
  expect(server.received('amendBooking')).toEqual([]);
});

test('removing an extra takes off its booked price, and its name with it', async () => {
  const twists = aService({ id: idOf(77), name: 'Twists', priceCents: 6000, durationMin: 30 });
  const line = { serviceId: twists.id, variantName: null, priceCents: 2000, durationMin: 15 };
  const extras = [
    { ...line, id: twists.id, serviceName: 'Twists', forName: 'Inès' },
    { ...line, id: idOf(78), serviceName: 'No longer offered', forName: 'Maya' },
  ];
  const { server } = await show(
    aStylist(),
    aVisit({ enteredByProvider: true, actions: ['amend'], extras }),
  );
  server.answer({
    getOwnProvider: anOwnProvider(),
    listServices: { items: [aService({ id: aVisit().serviceId }), twists] },
  });
  await press('Edit the details');
  await press('Remove Twists · For Inès');
  await press('Save');
  await waitFor(() =>
    expect(server.received('amendBooking')).toMatchObject([
      { priceCents: 6500, durationMin: 45, extraIds: [idOf(78)], extraForNames: ['Maya'] },
    ]),
  );
});

test('after a visit that is not closed yet, the client is told when she can review it', async () => {
  await show(aClient(), aVisit({ endAt: '2027-03-08T07:00:00.000Z', actions: [] }));
  await screen.findByText(/You can leave a review once .* Saturday 13 March/);
  expect(screen.queryByText('Directions')).toBeNull();
});

test('a proposed time that was taken meanwhile is reported', async () => {
  const startAt = '2027-03-12T09:00:00.000Z';
  const { server } = await show(
    aStylist(),
    aVisit({
      proposal: { by: 'client', startAt, endAt: '2027-03-12T12:00:00.000Z' },
      actions: ['accept-move', 'decline-move'],
    }),
  );
  server.answer({ acceptMove: refusal('slot_taken') });
  await press('Accept the new time');
  await screen.findByText(/This time was just taken/);
  expect(server.received('acceptMove')).toEqual([{ id, startAt }]);
});

test('a stylist who moves a visit freely is told what lies at that time', async () => {
  const timeOff = [
    { id, startAt: '2027-03-11T13:00:00.000Z', endAt: '2027-03-11T18:00:00.000Z', note: '' },
  ];
  const { server } = await show(aStylist(), aVisit({ durationMin: 180 }), '/move');
  server.answer({
    getOwnProvider: anOwnProvider(),
    getCalendar: aCalendar({ timeOff }),
    moveBooking: refusal('slot_taken'),
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Any other time' }));
  await press(/^Starts at,/);
  fireEvent.press(await screen.findByRole('radio', { name: '12:00' }));
  expect(await screen.findByText(/This is during your time off/)).toBeVisible();
  await press(/^Suggest/);
  expect(await screen.findByText(/This time isn’t free/)).toBeVisible();
});

test('the day opened among the free times stays for any other time', async () => {
  const days = ['2027-03-11', '2027-03-12'].map((date) => ({
    date,
    starts: [`${date}T13:00:00.000Z`],
    full: false,
  }));
  await renderRoutes(ROUTES, {
    as: aStylist(),
    url: `/bookings/${id}/move`,
    answers: { getBooking: aVisit(), listMoveSlots: { timezone: 'Europe/Paris', days } },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Friday 12 March' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Any other time' }));
  expect(await screen.findByRole('button', { name: 'Day, Fri 12 Mar' })).toBeVisible();
  fireEvent.press(screen.getByRole('tab', { name: 'Free times' }));
  expect(await screen.findByRole('radio', { name: 'Friday 12 March' })).toBeChecked();
});

test('a stylist who has left is not offered again', async () => {
  await show(
    aClient(),
    aVisit({
      status: 'cancelled_provider',
      deadlineAt: null,
      actions: [],
      providerIsListed: false,
    }),
  );
  expect(await screen.findByText(/not taking bookings/)).toBeVisible();
  expect(screen.queryByText(/Book again|See the profile|Message/)).toBeNull();
});

test('a visit that has started cannot be moved', async () => {
  await show(aClient(), aVisit({ actions: [] }), '/move');
  expect(await screen.findByText('This appointment can’t be moved')).toBeOnTheScreen();
});

test('someone else’s booking names the account in use, and offers no retry', async () => {
  const me = aClient();
  const answers = { getBooking: refusal('not_found') };
  await renderRoutes(ROUTES, { as: me, url: `/bookings/${id}`, answers });
  await screen.findByText('This appointment is not in your account');
  expect(screen.getByText(me.email, { exact: false })).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('an amendment carries her own price to another option', async () => {
  const waist = { id: idOf(5), row: 'Waist', column: null, priceCents: 9000, durationMin: 180 };
  const hip = { ...waist, id: idOf(6), row: 'Hip', priceCents: 10_000 };
  const { server } = await show(
    aStylist(),
    aVisit({
      enteredByProvider: true,
      actions: ['amend'],
      variantId: waist.id,
      variantName: 'Waist',
    }),
  );
  server.answer({
    getOwnProvider: anOwnProvider(),
    listServices: { items: [aService({ id: aVisit().serviceId, variants: [waist, hip] })] },
  });
  await press('Edit the details');
  await press(/^Option,/);
  fireEvent.press(await screen.findByRole('radio', { name: /Hip/ }));
  expect(screen.getByLabelText(/^Price/)).toHaveDisplayValue('95');
});
