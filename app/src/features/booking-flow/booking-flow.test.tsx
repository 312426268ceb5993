import AsyncStorage from '@react-native-async-storage/async-storage';
import { aBooking, NO_DETAILS } from '@test/bookings';
import { refusal } from '@test/fake-server';
import { aClient } from '@test/people';
import { pass, renderRoutes, renderScreen } from '@test/render';
import { aProfile, aService, idOf } from '@test/stylists';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Slots } from '@tresse/contract/availability/schemas';
import { router } from 'expo-router';
import { Alert } from 'react-native';

import { SignOutButton } from '@/features/accounts/sign-out-button';
import { keptOutbox } from '@/features/chat/outbox-slice';
import { writePersonal } from '@/platform/store/personal-storage';

import { BookingFlowScreen } from './booking-flow';
import { keptBookingDraft } from './draft';

const TEN = '2027-03-10T09:00:00.000Z';
const slots: Slots = {
  timezone: 'Europe/Paris',
  days: [
    { date: '2027-03-08', starts: [], full: false },
    { date: '2027-03-09', starts: [], full: true },
    { date: '2027-03-10', starts: [TEN], full: false },
    { date: '2027-03-11', starts: ['2027-03-11T13:00:00.000Z'], full: false },
  ],
};
const service = aService();
const profile = aProfile({ mode: 'salon', services: [service] });
const TIMES = `/book/${profile.id}?serviceId=${service.id}`;
const LAST_STEP = `${TIMES}&startAt=${TEN}`;

const NOBODY = { items: [], nextCursor: null };

type Options = NonNullable<Parameters<typeof renderRoutes>[1]>;
const open = (url: string, answers?: Options['answers']) =>
  renderRoutes(
    { 'book/[providerId]': BookingFlowScreen },
    {
      url,
      as: aClient(),
      keptSlices: [keptBookingDraft],
      answers: {
        getProvider: profile,
        getSlots: slots,
        listWaits: { items: [] },
        listBlocks: NOBODY,
        ...answers,
      },
    },
  );

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass(0);
}

test('opens on the first free day, and Back returns from the last step to the day chosen', async () => {
  await open(TIMES);
  expect(await screen.findByRole('radio', { name: 'Wednesday 10 March' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Monday 8 March' })).toBeDisabled();
  await press('Thursday 11 March', 'radio');
  await press('14:00, until 17:30');
  expect(await screen.findByText('Thu 11 Mar · 14:00 – 17:30')).toBeVisible();

  act(() => router.back());
  expect(await screen.findByRole('radio', { name: 'Thursday 11 March' })).toBeChecked();
});

test('a second person lengthens the visit, and her name outlasts a restart', async () => {
  const cornrows = aService({ id: idOf(77), name: 'Cornrows', priceCents: 3000, durationMin: 60 });
  const { server, restart } = await open(TIMES, {
    getProvider: { ...profile, services: [service, cornrows] },
    requestBooking: refusal('internal'),
  });
  async function addCornrows() {
    await press('Add a person or a service');
    await press(/Cornrows/);
    await press('10:00, until 14:30');
  }
  await addCornrows();
  expect(server.received('getSlots').at(-1)).toMatchObject({ extraIds: cornrows.id });
  fireEvent.changeText(await screen.findByLabelText('2. Cornrows'), 'Maya');
  await press('Send the request');

  await restart();
  await addCornrows();
  await press('Send the request');
  expect(server.received('requestBooking').at(1)).toMatchObject({
    extraIds: [cornrows.id],
    extraForNames: ['Maya'],
    expectedPriceCents: 11_500,
  });
});

test('a visit that she holds is offered for moving if it is the one chosen, the nearest first', async () => {
  const held = aBooking({
    status: 'confirmed',
    actions: ['move'],
    startAt: '2027-03-17T09:00:00.000Z',
    serviceId: service.id,
    durationMin: service.durationMin,
  });
  const items = [
    { ...held, id: idOf(80), forName: 'Nia', place: 'client' as const },
    { ...held, id: idOf(81), forName: 'Zoé', durationMin: 60 },
    { ...held, id: idOf(82), forName: 'Awa', startAt: '2027-03-02T09:00:00.000Z' },
    { ...held, id: idOf(83), forName: 'Maya' },
  ];
  await open(LAST_STEP, { listBookings: { items, nextCursor: null } });
  expect(await screen.findByText('You already have this service booked for Maya')).toBeVisible();
});

test('a first name left in a draft does not pass to another service', async () => {
  const cornrows = aService({ id: idOf(77), name: 'Cornrows' });
  const { server } = await open(LAST_STEP, {
    getProvider: { ...profile, services: [service, cornrows] },
  });
  await press(/someone else/, 'switch');
  fireEvent.changeText(await screen.findByLabelText('Their first name'), 'Zoé');
  act(() => router.replace(LAST_STEP.replace(service.id, cornrows.id)));
  await press('Send the request');
  expect(server.received('requestBooking')).toMatchObject([
    { serviceId: cornrows.id, forName: '' },
  ]);
});

test('the note that Book again brought back does not pass to another service', async () => {
  const cornrows = aService({ id: idOf(77), name: 'Cornrows' });
  const earlier = aBooking({ serviceId: service.id, note: 'Inaya is six' });
  const { server } = await open(`/book/${profile.id}?again=${earlier.id}`, {
    getProvider: { ...profile, services: [service, cornrows] },
    getBooking: { ...earlier, ...NO_DETAILS },
  });
  await screen.findByRole('button', { name: /^10:00/ });
  act(() => router.replace(LAST_STEP));
  expect(await screen.findByDisplayValue('Inaya is six')).toBeVisible();
  act(() => router.replace(LAST_STEP.replace(service.id, cornrows.id)));
  await press('Send the request');
  expect(server.received('requestBooking')).toMatchObject([{ serviceId: cornrows.id, note: '' }]);
});

test.each([
  ['Awa', { forName: 'Inaya', extraForNames: ['Maya'] }],
  ['Inaya', { forName: 'Awa', extraForNames: ['Maya'] }],
])('a visit for three is booked again without %s', async (leaving, names) => {
  const cornrows = aService({ id: idOf(77), name: 'Cornrows' });
  const line = {
    id: cornrows.id,
    serviceId: cornrows.id,
    serviceName: 'Cornrows',
    variantName: null,
  };
  const extras = ['Inaya', 'Maya'].map((forName) => ({
    ...line,
    priceCents: 3000,
    durationMin: 60,
    forName,
  }));
  const earlier = aBooking({ serviceId: service.id, forName: 'Awa', note: 'Maya is six', extras });
  const { server } = await open(`/book/${profile.id}?again=${earlier.id}`, {
    getProvider: { ...profile, services: [service, cornrows] },
    getBooking: { ...earlier, ...NO_DETAILS },
  });
  await press(new RegExp(`^Remove .* For ${leaving}$`));
  await press(/^10:00/);
  await press('Send the request');
  const serviceId = leaving === 'Awa' ? cornrows.id : service.id;
  expect(server.received('requestBooking')).toMatchObject([
    { ...names, note: 'Maya is six', serviceId, extraIds: [cornrows.id] },
  ]);
});

test('the total starts from the size in view, though another is cheaper', async () => {
  const variants = [
    { id: idOf(71), row: 'Small', column: 'Waist', priceCents: 12_000, durationMin: 300 },
    { id: idOf(72), row: 'Large', column: 'Waist', priceCents: 5000, durationMin: 120 },
  ];
  const services = [{ ...service, priceCents: 5000, durationMin: 120, variants }];
  await open(`/book/${profile.id}?serviceId=${service.id}`, {
    getProvider: { ...profile, services },
  });
  expect(await screen.findByText('From €120')).toBeVisible();
  await press('Large', 'radio');
  expect(await screen.findByText('From €50')).toBeVisible();
});

test('a new price is shown and asked about before it is sent', async () => {
  const { server } = await open(LAST_STEP, { requestBooking: refusal('price_changed') });
  await screen.findAllByText('€85');
  server.answer({ getProvider: { ...profile, services: [{ ...service, priceCents: 9500 }] } });
  await press('Send the request');
  expect(await screen.findByText(/The price has just changed/)).toBeVisible();
  expect(screen.queryByText('€85')).toBeNull();

  await press('Send the request');
  const sent = server.received('requestBooking');
  expect(sent.map((request) => request.expectedPriceCents)).toEqual([8500, 9500]);
});

test('the note and the request’s id outlast a failure and a restart', async () => {
  const { server, restart } = await open(LAST_STEP, { requestBooking: refusal('internal') });
  fireEvent.changeText(await screen.findByLabelText(/Note for the stylist/), '4C hair');
  await press('Send the request');
  await screen.findByText(/Something went wrong/);

  await restart();
  await press('Send the request');
  const [first, second] = server.received('requestBooking');
  expect(second).toMatchObject({ id: first?.id, note: '4C hair' });
});

test.each([
  ['arrived', aBooking({ status: 'requested', deadlineAt: TEN }), 1],
  ['never arrived', undefined, 2],
])('a note changed after a failed request that %s is not dropped', async (_, arrived, sent) => {
  const alert = jest.spyOn(Alert, 'alert').mockClear();
  const { server } = await open(LAST_STEP, {
    requestBooking: refusal('internal'),
    getBooking: arrived ? { ...arrived, ...NO_DETAILS } : refusal('not_found'),
  });
  await press('Send the request');
  await screen.findByText(/Something went wrong/);
  fireEvent.changeText(screen.getByLabelText(/Note for the stylist/), 'Allergic to Kanekalon');
  await press('Send the request');
  await pass(0);

  expect(server.received('requestBooking')).toHaveLength(sent);
  expect(alert.mock.calls.map(([title]) => title)).toEqual(
    arrived ? ['Your first request did arrive'] : [],
  );
  expect(screen.getByDisplayValue('Allergic to Kanekalon')).toBeVisible();
});

test('a request that still awaits its answer is pointed out before a second', async () => {
  const waiting = aBooking({
    status: 'requested',
    actions: ['cancel'],
    startAt: '2027-03-17T09:00:00.000Z',
    serviceId: service.id,
    durationMin: service.durationMin,
  });
  const { url } = await open(LAST_STEP, { listBookings: { items: [waiting], nextCursor: null } });
  await press('See that request', 'link');
  expect(url()).toBe(`/bookings/${waiting.id}`);
});

test('an earlier address and first name are one press away', async () => {
  const earlier = aBooking({
    place: 'client',
    addressText: '3 rue des Lilas, Paris',
    forName: 'Maya',
  });
  const { server } = await open(`${LAST_STEP}&place=client`, {
    getProvider: { ...profile, mode: 'both' },
    listBookings: { items: [earlier], nextCursor: null },
  });
  await press('3 rue des Lilas, Paris');
  await press(/It’s for someone else/, 'switch');
  await press('Send the request');
  expect(await screen.findByText('This is required.')).toBeVisible();
  await press('Maya');
  await press('Send the request');
  expect(server.received('requestBooking')).toMatchObject([
    { addressText: earlier.addressText, forName: 'Maya' },
  ]);
});

test('an earlier first name is offered for each service of a visit', async () => {
  const { server } = await open(`${LAST_STEP}&extraIds=${service.id}`, {
    listBookings: { items: [aBooking({ forName: 'Maya' })], nextCursor: null },
  });
  const [, forSecond] = await screen.findAllByText('Maya');
  fireEvent.press(forSecond!);
  await waitFor(() => expect(screen.queryByText('Maya')).toBeNull());
  await press('Send the request');
  expect(server.received('requestBooking')).toMatchObject([
    { forName: '', extraForNames: ['Maya'] },
  ]);
});

test('in a village with a borrowed point, she is asked for her pin and not told it is too far', async () => {
  const village = {
    formattedAddress: 'Davron, Yvelines, France',
    town: 'Davron',
    lat: profile.lat + 0.2,
    lng: profile.lng,
    isApproximate: true,
    timezone: 'Europe/Paris',
    countryCode: 'FR',
  };
  await open(`${LAST_STEP}&place=client`, {
    getProvider: { ...profile, mode: 'both' },
    listBookings: NOBODY,
    suggestPlaces: { items: [village], nextCursor: null },
  });
  fireEvent.changeText(await screen.findByLabelText('Your address'), '2 rue Haute, Davron');
  expect(await screen.findByText(/only know roughly where Davron is/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Go to the stylist’s instead' })).toBeNull();
});

test('photos that were swept from a draft do not keep it from being sent', async () => {
  const { server, restart } = await open(LAST_STEP, { requestBooking: refusal('not_found') });
  const photo = { id: idOf(3), url: '/photo', width: 640, height: 800, thumbhash: 'AAAA' };
  const draft = {
    note: '4C hair',
    forName: '',
    extras: [],
    addressText: '',
    pin: null,
    photos: [photo],
  };
  await writePersonal(keptBookingDraft.name, aClient().id, {
    providerId: profile.id,
    savedAt: Date.now(),
    draft,
  });
  await restart();
  await press('Send the request');
  expect(await screen.findByText(/Your photos have expired/)).toBeVisible();
  await press('Send the request');
  expect(server.received('requestBooking')).toMatchObject([
    { photoIds: [photo.id] },
    { photoIds: [], note: '4C hair' },
  ]);
});

test('a request that was withdrawn after its answer was lost is made afresh', async () => {
  const withdrawn = aBooking({ status: 'cancelled_client', deadlineAt: null });
  const { server, url } = await open(LAST_STEP, { requestBooking: refusal('internal') });
  await press('Send the request');
  await screen.findByText(/Something went wrong/);
  server.answer({ requestBooking: withdrawn });
  await press('Send the request');
  await pass(0);
  const [first, , afresh] = server.received('requestBooking');
  expect(afresh?.id).not.toBe(first?.id);
  expect(url()).toBe(`/bookings/${afresh?.id}`);
});

test('signing out erases a draft that was too old to be read back', async () => {
  const { restart } = await renderScreen(<SignOutButton />, {
    as: aClient(),
    keptSlices: [keptBookingDraft, keptOutbox],
    answers: { signOut: null },
  });
  const stale = { providerId: profile.id, savedAt: 0, draft: { addressText: '3 rue Myrha' } };
  await writePersonal(keptBookingDraft.name, aClient().id, stale);
  await restart();
  await press('Sign out');
  await pass(0);
  const kept = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(kept)).not.toContain('Myrha');
});

test('a home visit that is no longer offered does not silently become another', async () => {
  await open(`${LAST_STEP}&place=client`);
  expect(await screen.findByText(/so this appointment is at the stylist’s/)).toBeVisible();
});

test('a link to a day that has no time left says so, and opens the next', async () => {
  await open(`${TIMES}&date=2027-03-08&step=time`);
  expect(
    await screen.findByText('No time is free on Monday 8 March. Here is Wednesday 10 March.'),
  ).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Wednesday 10 March' })).toBeChecked();
});

test('the look that she came from is shown, and sent with the request', async () => {
  const photo = { id: idOf(3), url: '/photo', width: 640, height: 800, thumbhash: 'AAAA' };
  const look = { id: idOf(4), photo, caption: '', skill: 'braids', serviceId: service.id } as const;
  const { server } = await open(`${LAST_STEP}&lookId=${look.id}`, {
    getProvider: { ...profile, portfolio: [look] },
  });
  expect(await screen.findByText('The chosen look')).toBeVisible();
  await press('Send the request');
  expect(server.received('requestBooking')).toMatchObject([{ lookId: look.id }]);
});

test('someone who has blocked the stylist is told at once, and goes on by unblocking her', async () => {
  const { server } = await open(TIMES, {
    listBlocks: { ...NOBODY, items: [profile] },
    unblockUser: undefined,
  });
  expect(await screen.findByText(`You have blocked ${profile.displayName}`)).toBeVisible();
  server.answer({ listBlocks: NOBODY });
  await press('Unblock');
  expect(await screen.findByRole('button', { name: /^10:00/ })).toBeVisible();
  expect(server.received('unblockUser')).toEqual([{ id: profile.id }]);
});

test('offline, sending is disabled with a reason', async () => {
  const { server } = await open(LAST_STEP);
  await screen.findByText('Confirm your request');
  server.setReachable(false);
  await press('Send the request');
  expect(await screen.findByText('You need to be online to book.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send the request' })).toBeDisabled();
});

test('an add-on that has left the menu is pointed out, not silently dropped', async () => {
  await open(`${LAST_STEP}&step=time&addOnIds=${idOf(9)}`);
  expect(await screen.findByText('This service or option is no longer offered.')).toBeVisible();
  await press('Continue');
  expect(await screen.findByRole('button', { name: /^10:00/ })).toBeVisible();
});

test('the waitlist can be joined while her other waits are still loading', async () => {
  const { server } = await open(TIMES, {
    listWaits: () => new Promise(() => {}),
    joinWaitlist: { id: idOf(8) },
  });
  await press(/^Tuesday 9 March/, 'radio');
  expect(screen.getByRole('button', { name: 'Join the waitlist' })).not.toBeBusy();
  await press('Join the waitlist');
  expect(server.received('joinWaitlist')).toHaveLength(1);
});

test('a full day offers its waitlist, and the next free day', async () => {
  const { server } = await open(`${TIMES}&date=2027-03-09`, { joinWaitlist: { id: idOf(8) } });
  await press('Join the waitlist');
  expect(server.received('joinWaitlist')).toMatchObject([
    { serviceId: service.id, date: '2027-03-09' },
  ]);
  await press('See the times on Wed 10 Mar');
  expect(screen.getByRole('button', { name: /^10:00/ })).toBeVisible();
});
