import { NO_DETAILS } from '@test/bookings';
import { aCalendar, aVisit } from '@test/calendar';
import { refusal } from '@test/fake-server';
import { anOwnProvider } from '@test/own-provider';
import { aBookEntry, aStylist } from '@test/people';
import { renderRoutes } from '@test/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Margins } from '@tresse/contract/availability/margins';
import type { Service } from '@tresse/contract/services/schemas';
import { wallTimeOfMinute } from '@tresse/contract/time/dates';
import { ADDRESS_MARK } from '@tresse/contract/clients/schemas';
import { Alert, Dimensions } from 'react-native';

import { CalendarScreen } from './calendar-screen';
import { planDay, rulerOf, startAtTap } from './day-plan';
import { fitOf, openingsOf } from './fit';
import { NewBookingScreen } from './new-booking-screen';

const id = (number: number) => `00000000-0000-4000-8000-00000000000${number}`;
const NO_MARGINS = { journey: 0, pause: 0 };
const morning = aVisit('2027-03-08T09:00:00.000Z', '2027-03-08T11:00:00.000Z', {
  clientName: 'Nadia Sy',
  blockedUntil: '2027-03-08T11:15:00.000Z',
  deadlineAt: '2027-03-10T11:00:00.000Z',
});

describe('a day’s column', () => {
  test.each([
    ['Europe/Paris', '2027-03-28', '2027-03-28T00:30Z', '01:30', 90],
    ['Europe/Paris', '2027-03-28', '2027-03-28T08:00Z', '10:00', 600],
    ['Europe/Paris', '2027-10-31', '2027-10-31T00:30Z', 'the first 02:30', 135],
    ['Europe/Paris', '2027-10-31', '2027-10-31T01:30Z', 'the second 02:30', 165],
    ['Europe/Paris', '2027-10-31', '2027-10-31T09:00Z', '10:00', 600],
    ['Europe/Paris', '2027-10-31', '2027-11-01T02:00Z', 'the next day', 1440],
    ['America/Santiago', '2027-09-05', '2027-09-05T04:00Z', 'a day that starts at 01:00', 60],
    ['America/Santiago', '2027-04-03', '2027-04-04T03:30Z', 'the second 23:30', 1425],
    ['Australia/Lord_Howe', '2027-10-03', '2027-10-02T23:00Z', '10:00', 600],
  ])('in %s on %s places %s, %s, at minute %i', (zone, date, instant, _clock, minute) => {
    expect(rulerOf(date, zone).minuteOf(Date.parse(instant))).toBe(minute);
  });

  test('a tap takes its half hour, but never starts inside a pause', () => {
    const day = planDay(aCalendar({ bookings: [morning] }), '2027-03-08');
    expect([590, 725, 740, 1440].map((minute) => startAtTap(day, minute))).toEqual([
      570, 735, 735, 1410,
    ]);
  });

  test('a no-show is drawn whole, and the time that it gave up can be filled', () => {
    const missed = {
      ...morning,
      status: 'no_show',
      blockedUntil: '2027-03-08T09:30:00.000Z',
    } as const;
    const hours = [{ weekday: 1, start: '10:00', end: '12:00' }];
    const day = planDay(aCalendar({ hours, bookings: [missed] }), '2027-03-08');
    expect(day.visits).toMatchObject([{ from: 600, bookedUntil: 720 }]);
    expect(openingsOf(day, 60, NO_MARGINS).map(wallTimeOfMinute)).toEqual(['10:30', '11:00']);
  });

  test('a visit over midnight is within her hours only if both days are open', () => {
    const night = [Date.parse('2027-03-08T22:00Z'), Date.parse('2027-03-09T00:00Z')] as const;
    const hours = [{ weekday: 1, start: '20:00', end: '24:00' }];
    const extraHours = [{ id: id(1), date: '2027-03-09', start: '00:00', end: '01:00' }];
    expect(fitOf(aCalendar({ hours }), ...night, NO_MARGINS).kind).toBe('outside_hours');
    expect(fitOf(aCalendar({ hours, extraHours }), ...night, NO_MARGINS).kind).toBe('free');
  });

  test('a visit needs room for its own journeys and pause', () => {
    const hours = [{ weekday: 1, start: '08:00', end: '15:00' }];
    const calendar = aCalendar({ hours, bookings: [morning] });
    const startsWith = (margins: Margins) =>
      openingsOf(planDay(calendar, '2027-03-08'), 60, margins).map(wallTimeOfMinute);
    const early = [Date.parse('2027-03-08T08:00Z'), Date.parse('2027-03-08T09:00Z')] as const;

    expect(startsWith(NO_MARGINS)).toEqual(['08:00', '09:00', '12:15', '13:00', '14:00']);
    expect(startsWith({ journey: 30, pause: 15 })).toEqual(['12:45', '13:00']);
    expect(fitOf(calendar, ...early, NO_MARGINS).kind).toBe('free');
    expect(fitOf(calendar, ...early, { journey: 0, pause: 15 }).kind).toBe('overlap');
  });

  test('a journey, unlike a pause, must be within her hours and clear of her time off', () => {
    const hours = [{ weekday: 1, start: '10:00', end: '15:00' }];
    const timeOff = [
      { id: id(1), startAt: '2027-03-08T12:00Z', endAt: '2027-03-08T13:00Z', note: '' },
    ];
    const kindAt = (time: string, margins: Margins) => {
      const start = Date.parse(`2027-03-08T${time}+01:00`);
      return fitOf(aCalendar({ hours, timeOff }), start, start + 3_600_000, margins).kind;
    };
    expect(kindAt('12:00', { journey: 0, pause: 15 })).toBe('free');
    expect(kindAt('12:00', { journey: 30, pause: 15 })).toBe('time_off');
    expect(kindAt('10:00', { journey: 30, pause: 15 })).toBe('outside_hours');
  });
});

const knotless: Service = {
  id: id(2),
  name: 'Knotless',
  skill: 'braids',
  priceCents: 6000,
  durationMin: 240,
  variants: [
    { id: id(3), row: 'Small', column: 'Waist', priceCents: 9000, durationMin: 300 },
    { id: id(9), row: 'Small', column: 'Hip', priceCents: 10_000, durationMin: 360 },
  ],
  addOns: [],
  description: '',
  hair: 'none',
  hairPacks: null,
  preparation: '',
  redoAfterWeeks: null,
  active: true,
};
const provider = anOwnProvider();

const open = (url: string, answers = {}, as = aStylist()) =>
  renderRoutes(
    { calendar: CalendarScreen, 'studio/new-booking': NewBookingScreen },
    {
      as,
      url,
      answers: {
        getOwnProvider: { ...provider, rules: { ...provider.rules, homeVisitFeeCents: 1000 } },
        listServices: { items: [knotless] },
        getCalendar: aCalendar({ bookings: [morning] }),
        ...answers,
      },
    },
  );
const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

const setTextScale = (fontScale: number) =>
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
beforeEach(() => setTextScale(1));

test('with large text the week is a list, whose time off opens to be changed', async () => {
  setTextScale(2);
  const off = { id: id(5), startAt: '2027-03-09T11:00:00.000Z', endAt: '2027-03-09T12:00:00.000Z' };
  await open('/calendar?view=week', {
    getCalendar: aCalendar({ bookings: [morning], timeOff: [{ ...off, note: 'Dentist' }] }),
  });
  expect(await screen.findByText('10:00 – 12:00 · Nadia Sy')).toBeVisible();
  expect(screen.getAllByText('Nothing booked')).toHaveLength(5);
  await press(/Dentist/);
  expect(screen.getByRole('button', { name: 'Ends at, 13:00' })).toBeVisible();
});

test('the week’s list keeps her own clock on a phone in another zone', async () => {
  setTextScale(2);
  const timezone = 'America/Martinique';
  const getCalendar = aCalendar({ timezone, bookings: [{ ...morning, timezone }] });
  await open('/calendar?view=week', { getCalendar }, aStylist({ timezone }));
  expect(await screen.findByText('05:00 – 07:00 · Nadia Sy')).toBeVisible();
});

test('a week that fails to load is never shown as free', async () => {
  const { server } = await open('/calendar?date=nonsense', {
    getCalendar: ({ from }: { from: string }) =>
      from === '2027-03-08' ? aCalendar({ bookings: [morning] }) : refusal('unavailable'),
  });
  expect(await screen.findByLabelText(/^Nadia Sy, Mon 8 Mar, 10:00 – 12:00/)).toBeVisible();

  await press('Next week');
  expect(await screen.findByText('Could not load your calendar')).toBeVisible();
  expect(screen.queryByText(/Nothing|Loading/)).toBeNull();

  server.answer({ getCalendar: aCalendar() });
  await press('Try again');
  expect(await screen.findByText('No appointments')).toBeVisible();
});

test('a tap on a free time opens a new appointment at that time', async () => {
  const { url } = await open('/calendar?view=day');
  const free = await screen.findByTestId('free-2027-03-08');
  fireEvent(free, 'responderRelease', { nativeEvent: { locationY: 0 } });
  await press(/Add an appointment/);
  await waitFor(() => expect(url()).toBe('/studio/new-booking?date=2027-03-08&time=00%3A00'));
});

test('her own price outlasts a change of place or length, which adds only the difference', async () => {
  await open(`/studio/new-booking?bookEntryId=${id(4)}`);
  await press(/^Option,/);
  await press(/Small, Waist/, 'radio');
  fireEvent.changeText(screen.getByLabelText(/^Price/), '72,50');
  await press('At the client’s', 'radio');
  expect(screen.getByLabelText(/^Price/)).toHaveDisplayValue('82.50');
  await press('At my place', 'radio');
  expect(screen.getByLabelText(/^Price/)).toHaveDisplayValue('72.50');
  await press(/^Option,/);
  await press(/Small, Hip/, 'radio');
  expect(screen.getByLabelText(/^Price/)).toHaveDisplayValue('82.50');
});

test('a price typed before any option is chosen stays as it is', async () => {
  await open(`/studio/new-booking?bookEntryId=${id(4)}`);
  fireEvent.changeText(await screen.findByLabelText(/^Price/), '75');
  await press(/^Option,/);
  await press(/Small, Hip/, 'radio');
  expect(screen.getByLabelText(/^Price/)).toHaveDisplayValue('75');
});

test('booking a visit again keeps whom it was for, and where', async () => {
  const earlier = { ...morning, serviceId: knotless.id, variantId: id(3), bookEntryId: id(4) };
  const home = { place: 'client', addressText: '3 rue Myrha', forName: 'Maya' };
  const { server } = await open(
    `/studio/new-booking?again=${morning.id}&date=2027-03-28&time=10:00`,
    {
      getBooking: {
        ...earlier,
        ...home,
        ...NO_DETAILS,
      },
    },
  );
  await press('Add to my calendar');
  await waitFor(() =>
    expect(server.received('enterBooking')).toMatchObject([
      { ...home, bookEntryId: id(4), variantId: id(3) },
    ]),
  );
});

test.each([
  ['completed', /^Day,.*19 Apr/],
  ['no_show', /^Day,.*8 Mar/],
])('booking again after a %s visit opens on %s', async (status, name) => {
  await open(`/studio/new-booking?again=${morning.id}`, {
    getBooking: { ...morning, ...NO_DETAILS, status, serviceId: knotless.id },
    listServices: { items: [{ ...knotless, redoAfterWeeks: 6 }] },
  });
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('another client does not inherit an address or a child', async () => {
  const earlier = { ...morning, serviceId: knotless.id, bookEntryId: id(4), place: 'client' };
  const lea = aBookEntry({ id: id(6), name: 'Léa Sow' });
  await open(`/studio/new-booking?again=${morning.id}`, {
    getBooking: { ...earlier, ...NO_DETAILS, addressText: '3 rue Myrha', forName: 'Maya' },
    listClients: { items: [lea], nextCursor: null },
  });
  await screen.findByDisplayValue('3 rue Myrha');
  await press(/^Client,/);
  await press(/Léa Sow/);
  expect(screen.queryByDisplayValue(/Myrha|Maya/)).toBeNull();
});

test('a visit changed after a try that did arrive is not taken for saved', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockClear();
  const { server } = await open(
    `/studio/new-booking?date=2027-03-28&time=10:00&bookEntryId=${id(4)}`,
    { enterBooking: refusal('internal'), getBooking: { ...morning, ...NO_DETAILS } },
  );
  await press(/^Option,/);
  await press(/Small, Waist/, 'radio');
  await press('Add to my calendar');
  await screen.findByText(/Something went wrong/);
  fireEvent.changeText(screen.getByLabelText(/Note for the client/), 'Bring beads');
  await press('Add to my calendar');
  await waitFor(() =>
    expect(alert.mock.lastCall?.[0]).toBe('This appointment has already been added'),
  );
  expect(server.received('enterBooking')).toHaveLength(1);
});

test('an address that was imported into her notes is offered for a home visit', async () => {
  const notes = `${ADDRESS_MARK}3 rue Myrha\n2 paquets, code porte 45812`;
  await open(`/studio/new-booking?bookEntryId=${id(4)}`, { getClient: aBookEntry({ notes }) });
  await press('At the client’s', 'radio');
  expect(await screen.findAllByText('Use this address from your notes')).toHaveLength(1);
  await press(/^3 rue Myrha/);
  expect(screen.getByDisplayValue('3 rue Myrha')).toBeVisible();
});

test.each([
  ['19:00', /Nadia Sy\)\. It would fit at 12:15\.$/],
  ['16:00', /Nadia Sy\)\.$/],
])('after a clash on a day that ends at %s, only a free start is advised', async (end, advice) => {
  const getCalendar = aCalendar({
    hours: [{ weekday: 1, start: '09:00', end }],
    bookings: [morning],
  });
  await open(`/studio/new-booking?date=2027-03-08&time=10:00`, { getCalendar });
  await press(/^Option,/);
  await press(/Small, Waist/, 'radio');
  expect(await screen.findByText(advice)).toBeVisible();
});

test.each([
  ['18:00', /^With travel, this runs into your time off/],
  ['17:00', /^This is during your time off/],
])(
  'a home visit at %s is told whether only its journey meets her time off',
  async (time, advice) => {
    const timeOff = [
      {
        id: id(1),
        startAt: '2027-03-08T13:00:00.000Z',
        endAt: '2027-03-08T17:00:00.000Z',
        note: '',
      },
    ];
    await open(`/studio/new-booking?date=2027-03-08&time=${time}`, {
      getOwnProvider: { ...provider, rules: { ...provider.rules, travelMin: 30 } },
      getCalendar: aCalendar({ timeOff }),
    });
    await press('At the client’s', 'radio');
    expect(await screen.findByText(advice)).toBeVisible();
  },
);

test('an entered visit takes its quote, and a second try keeps its id', async () => {
  const { server, url } = await open(
    `/studio/new-booking?date=2027-03-28&time=10:00&bookEntryId=${id(4)}`,
    { enterBooking: refusal('internal') },
  );
  await press('Add to my calendar');
  expect(await screen.findByText('Choose the service’s option.')).toBeVisible();
  expect(server.received('enterBooking')).toEqual([]);
  expect(screen.queryByText(/^(Free|No room) for/)).toBeNull();

  await press(/^Option,/);
  await press(/Small, Waist/, 'radio');
  expect(screen.getByText(/^(Free|No room) for/)).toBeVisible();
  await press('At the client’s', 'radio');
  expect(screen.getByText('Sun 28 Mar, 10:00 – 15:00')).toBeVisible();
  await press('Add to my calendar');
  expect(await screen.findByText(/Something went wrong/)).toBeVisible();

  server.answer({ enterBooking: morning });
  await press('Add to my calendar');
  await waitFor(() => expect(url()).toBe('/calendar?date=2027-03-08&time=10%3A00'));
  const [first, ...later] = server.received('enterBooking');
  expect(later).toEqual([first]);
  expect(first).toMatchObject({
    startAt: '2027-03-28T08:00:00.000Z',
    variantId: id(3),
    priceCents: 10_000,
    durationMin: 300,
  });
});
