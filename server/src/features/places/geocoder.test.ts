import { distanceKm } from '@tresse/contract/places/distance';
import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import cases from './geocoder.cases.json';

const market = testMarketplace();

test.each(cases.filter(({ noMatch }) => !noMatch))('finds $query', async (expected) => {
  const [best] = (await market.visitor.suggestPlaces({ q: expected.query })).items;
  expect(best?.timezone).toBe(expected.timezone);
  const point = { lat: Number(expected.lat), lng: Number(expected.lng) };
  expect(best && distanceKm(best, point)).toBeLessThanOrEqual(Number(expected.toleranceKm));
});

test.each(cases.filter(({ noMatch }) => noMatch))('finds no place in $query', async ({ query }) => {
  expect((await market.visitor.suggestPlaces({ q: query })).items).toEqual([]);
});

test.each([
  '3 rue Victor Hugo, Montreuil, code 45120',
  '14 rue de Paris, 93100 Montreuil, digicode : 75012',
  'code postal 93100',
])('a door code is not a postcode, in %s', async (q) => {
  const [best] = (await market.visitor.suggestPlaces({ q })).items;
  expect(best?.town).toBe('Montreuil');
});
