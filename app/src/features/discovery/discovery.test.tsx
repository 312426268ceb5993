import { refusal } from '@test/fake-server';
import { aClient } from '@test/people';
import { pass, renderScreen } from '@test/render';
import { aCard, idOf } from '@test/stylists';
import { fireEvent, screen } from '@testing-library/react-native';

import { describeError } from '@/platform/i18n/describe-error';
import { askForPosition, positionIfAllowed } from '@/platform/location';

import { DiscoverScreen } from './discover-screen';

jest.mock('@/platform/location');
jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { hasMapsKey: true } } },
}));

const pageOf = <Item,>(...items: Item[]) => ({ items, nextCursor: null });
const answers = { searchProviders: pageOf(aCard()), listFavouriteIds: { ids: [] } };
const inLyon = aClient({ addressText: 'Lyon', lat: 45.75, lng: 4.85 });
const press = async (name: string | RegExp) => {
  fireEvent.press(await screen.findByRole('button', { name }));
};

beforeEach(() => {
  jest.mocked(positionIfAllowed).mockResolvedValue(null);
});

test('a card gives the facts, and says New instead of a rating of zero', async () => {
  const card = aCard({ distanceKm: 3.4, nextFreeAt: '2027-03-09T09:00:00.000Z' });
  await renderScreen(<DiscoverScreen />, { answers: { searchProviders: pageOf(card) } });
  for (const fact of ['Fatou Keita', /about 3 km/, 'From €45', 'New', 'Free tomorrow, 10:00']) {
    expect(await screen.findByText(fact)).toBeVisible();
  }
});

test.each([
  ['saved', '/', null, '45.75'],
  ['device’s', '/', { lat: 43.3, lng: 5.4 }, '43.3'],
  ['typed', '/?place=Lille&lat=50.63&lng=3.06', { lat: 43.3, lng: 5.4 }, '50.63'],
])('searches from the %s place', async (_, url, device, lat) => {
  jest.mocked(positionIfAllowed).mockResolvedValue(device);
  const { server } = await renderScreen(<DiscoverScreen />, { as: inLyon, url, answers });
  await pass(100);
  expect(server.received('searchProviders').at(-1)).toMatchObject({ lat });
});

test('a link keeps its good filters and drops the others', async () => {
  const url = '/?skill=locs&km=7&date=2027-02-30&lat=200';
  const { server } = await renderScreen(<DiscoverScreen />, { url, answers });
  expect(server.received('searchProviders').at(-1)).toEqual({ skill: 'locs' });
});

test.each([
  ['tresses à St-Denis', 'Search near Saint-Denis', { q: 'tresses', lat: '48.9' }],
  ['93200 box braids', 'Search near Saint-Denis', { q: 'box braids', lat: '48.9' }],
  ['locks à domicile', 'Show stylists who come to you', { q: 'locks', comesToMe: 'true' }],
  ['homemade Saint-Denis', 'Search near Saint-Denis', { q: 'homemade', lat: '48.9' }],
])('%s finds nobody, and offers the filter that it names', async (q, offer, search) => {
  const { server } = await renderScreen(<DiscoverScreen />, {
    url: `/?q=${encodeURIComponent(q)}`,
    answers: {
      searchProviders: pageOf(),
      suggestPlaces: pageOf({
        town: 'Saint-Denis',
        formattedAddress: 'Saint-Denis, France',
        lat: 48.9,
        lng: 2.4,
        isApproximate: false,
        timezone: 'Europe/Paris',
        countryCode: 'FR',
      }),
    },
  });
  await press(offer);
  await pass(1000);
  expect(server.received('searchProviders').at(-1)).toMatchObject(search);
});

test('a hair word is not offered as a town', async () => {
  const village = { town: 'Tresses', formattedAddress: 'Tresses, France', lat: 44.8, lng: -0.5 };
  await renderScreen(<DiscoverScreen />, {
    url: '/?q=tresses%204C',
    answers: {
      searchProviders: pageOf(),
      suggestPlaces: pageOf({
        ...village,
        isApproximate: false,
        timezone: 'Europe/Paris',
        countryCode: 'FR',
      }),
    },
  });
  await pass(1000);
  expect(screen.getByText(/No stylist matches/)).toBeVisible();
});

test('with location denied, a town that matches nothing is kept, without a map', async () => {
  jest.mocked(askForPosition).mockResolvedValue('denied');
  await renderScreen(<DiscoverScreen />, { answers: { ...answers, suggestPlaces: pageOf() } });
  await press('Place: Anywhere');
  await press('Use my location');
  expect(await screen.findByText(/have access to your location/)).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Town or postcode'), 'Wakanda');
  await press(/Keep “Wakanda”/);
  expect(await screen.findByText(/We couldn’t find “Wakanda”/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Map' })).toBeNull();
});

test('clearing the filters of an empty search empties the field too', async () => {
  await renderScreen(<DiscoverScreen />, {
    answers: { searchProviders: ({ q }) => (q ? pageOf() : pageOf(aCard())) },
  });
  fireEvent.changeText(screen.getByLabelText('Search for a style or a stylist'), 'perm');
  await press('Clear filters');
  expect(await screen.findByText('Fatou Keita')).toBeVisible();
  expect(screen.getByLabelText('Search for a style or a stylist')).toHaveDisplayValue('');
});

test('empty pages that are not the last are looked past', async () => {
  await renderScreen(<DiscoverScreen />, {
    url: '/?date=2027-03-12',
    answers: {
      searchProviders: ({ cursor = '' }) =>
        cursor.length < 2 ? { items: [], nextCursor: `${cursor}x` } : pageOf(aCard()),
    },
  });
  expect(await screen.findByText('Fatou Keita')).toBeVisible();
});

test('a pin that two stylists share shows each in turn', async () => {
  const cards = [aCard(), aCard({ id: idOf(2), displayName: 'Inès Ba' })];
  await renderScreen(<DiscoverScreen />, {
    url: '/?view=map',
    answers: {
      ...answers,
      listProviderPins: { items: cards, complete: true },
      getProviderCard: ({ id }) => cards.find((card) => card.id === id) ?? refusal('not_found'),
    },
  });
  fireEvent.press(await screen.findByLabelText('2 stylists'));
  expect(await screen.findByText('Fatou Keita')).toBeVisible();
  await press('Next stylist');
  expect(await screen.findByText('Inès Ba')).toBeVisible();
});

test('a heart that could not be saved empties again and says so', async () => {
  const { server } = await renderScreen(<DiscoverScreen />, { as: aClient(), answers });
  await screen.findByText('Fatou Keita');
  await pass(100);
  server.setReachable(false);
  await press('Add Fatou Keita to favourites');
  expect(await screen.findByText(describeError({ code: 'offline' }))).toBeVisible();
  expect(
    await screen.findByRole('button', { name: 'Add Fatou Keita to favourites' }),
  ).toBeVisible();
});
