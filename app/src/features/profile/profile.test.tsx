import { refusal } from '@test/fake-server';
import { aStylist } from '@test/people';
import { renderRoutes } from '@test/render';
import { aCard, idOf } from '@test/stylists';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { ServiceDraft } from '@tresse/contract/services/schemas';
import * as v from 'valibot';

import { ProfileScreen } from './profile-screen';

const draft = { name: 'Knotless', skill: 'braids', durationMin: 210, priceCents: 8500 };
const service = {
  ...v.parse(ServiceDraft, draft),
  id: idOf(2),
  variants: [],
  addOns: [],
  active: true,
};
const photo = { id: idOf(3), url: '/photo', width: 640, height: 800, thumbhash: 'AAAA' };

const profile: ProviderProfile = {
  ...aCard(),
  bio: 'Braids since 2015.',
  salonAddress: null,
  travelRadiusKm: 10,
  homeVisitFeeCents: 0,
  ratingBreakdown: [0, 0, 0, 0, 0],
  services: [service],
  portfolio: [{ id: idOf(4), photo, caption: 'Mid-back', skill: 'braids', serviceId: service.id }],
  hours: [{ weekday: 2, start: '09:00', end: '18:00' }],
};

const open = (options?: Parameters<typeof renderRoutes>[1]) =>
  renderRoutes(
    { 'stylists/[id]': ProfileScreen, 'book/[providerId]': () => null },
    { url: '/stylists/fatou', answers: { getProvider: profile }, ...options },
  );

test.each([/Knotless/, 'Book this look'])('a visitor starts a booking from %s', async (name) => {
  const { url } = await open();
  fireEvent.press(await screen.findByRole('link', { name }));
  expect(url()).toBe(`/book/${profile.id}?serviceId=${service.id}`);
});

test('Message sends a visitor to sign in, and then on to the conversation', async () => {
  const { url } = await open();
  fireEvent.press(await screen.findByRole('button', { name: 'Message' }));
  expect(decodeURIComponent(url())).toContain(`next=/messages/new?userId=${profile.id}`);
});

test('a stylist sees the menu but is not offered to book', async () => {
  await open({ as: aStylist() });
  expect(await screen.findByText('Knotless')).toBeVisible();
  expect(screen.queryByRole('link', { name: /Book|Knotless/ })).toBeNull();
});

test('a profile that is gone leads back to Discover', async () => {
  await open({ answers: { getProvider: refusal('not_found') } });
  expect(await screen.findByText('This profile is not available')).toBeVisible();
  expect(screen.getByRole('link', { name: 'Find a stylist' })).toBeVisible();
});
