import { refusal } from '@test/fake-server';
import { aStylist } from '@test/people';
import { renderRoutes } from '@test/render';
import { aProfile, aService, idOf } from '@test/stylists';
import { fireEvent, screen } from '@testing-library/react-native';

import { ProfileScreen } from './profile-screen';

const service = aService();
const photo = { id: idOf(3), url: '/photo', width: 640, height: 800, thumbhash: 'AAAA' };
const profile = aProfile({
  portfolio: [{ id: idOf(4), photo, caption: 'Mid-back', skill: 'braids', serviceId: service.id }],
});

const open = (options?: Parameters<typeof renderRoutes>[1]) =>
  renderRoutes(
    { 'stylists/[id]': ProfileScreen, 'book/[providerId]': () => null },
    { url: '/stylists/fatou', answers: { getProvider: profile }, ...options },
  );

test.each([
  [/^Knotless/, ''],
  [/^Book this look/, `&lookId=${idOf(4)}`],
])('a visitor starts a booking from %s', async (name, look) => {
  const { url } = await open();
  fireEvent.press(await screen.findByRole('link', { name }));
  expect(url()).toBe(`/book/${profile.id}?serviceId=${service.id}${look}`);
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
