import { beforeAll, expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';

const market = testMarketplace();
const PARIS = { lat: 48.8534, lng: 2.3488 };
type Search = Parameters<typeof market.visitor.searchProviders>[0];
const names = async (search: Search) =>
  (await market.visitor.searchProviders(search)).items.map(({ displayName }) => displayName);

beforeAll(async () => {
  await market.provider({ displayName: 'Fatou', profile: { mode: 'salon' } });
  await market.provider({
    displayName: 'Inès',
    profile: { addressText: 'Versailles', skills: ['locs'] },
    service: { name: 'Retwist', skill: 'locs' },
    hours: [{ weekday: 2, start: '09:00', end: '18:00' }],
  });
  await market.provider({
    displayName: 'Maya',
    profile: { addressText: 'Évry', mode: 'mobile', travelRadiusKm: 5 },
  });
  await market.provider({ displayName: 'Pending', approved: false });
});

test('finds approved providers who are within reach, nearest first, in pages', async () => {
  const { nextCursor } = await market.visitor.searchProviders({ ...PARIS, limit: 1 });
  expect(await names(PARIS)).toEqual(['Fatou', 'Inès']);
  expect(await names({ ...PARIS, cursor: nextCursor ?? undefined })).toEqual(['Inès']);
  expect(await names({ ...PARIS, radiusKm: 10 })).toEqual(['Fatou']);
  expect(await names({ ...PARIS, comesToMe: true })).toEqual([]);
  expect(await names({ ...PARIS, skill: 'locs' })).toEqual(['Inès']);
  expect(await names({ ...PARIS, freeOn: '2027-03-03' })).toEqual(['Fatou']);
});

test.each([
  ['INES', 'Inès'],
  ['locks', 'Inès'],
  ['retwsit', 'Inès'],
  ['tresses', 'Fatou'],
])('the text %s finds %s', async (q, name) => {
  expect(await names({ ...PARIS, q })).toEqual([name]);
});
