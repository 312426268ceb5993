import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import { geocoder } from './geocoder';

const market = testMarketplace();

// A form keeps only the text of the suggestion chosen, and the server reads it again on saving.
test.each([
  'Montreuil',
  'Saint-Denis',
  'Sainte-Mar',
  'Paris 1',
  'Valence',
  'Lond',
  'Saint-Louis',
  'Villen',
  'Marseille',
])('each suggestion for %s, written after a street, is read as that same town', async (typed) => {
  for (const language of ['fr', 'en'] as const) {
    const towns = await geocoder.suggest(market.scope, typed, 4, language);
    expect(towns).not.toEqual([]);
    for (const town of towns) {
      for (const street of ['', '3 rue des Lilas, ']) {
        const address = street + town.formattedAddress;
        expect.soft(await geocoder.resolve(market.scope, address, language), address).toEqual(town);
      }
    }
  }
});

test('a town is completed after a street of several words, and a word of the street is not', async () => {
  const suggest = (typed: string) => geocoder.suggest(market.scope, typed, 1);
  expect(await suggest('4 rue Victor Hugo, Meau')).toMatchObject([{ town: 'Meaux' }]);
  expect(await suggest('4 rue Victor Hug')).toEqual([]);
});
