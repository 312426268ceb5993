import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import { jpeg } from '../../../test/pictures/pictures';
import { firstScreenOf } from './first-screen';

const market = testMarketplace();
const screenOf = (path: string) => firstScreenOf(market.scope, path);

test('Discover starts with its first page and its first cards', async () => {
  const stylist = await market.provider({ displayName: 'Fatou' });
  const photo = await stylist.uploadPhoto(await jpeg());
  await stylist.addPortfolioItem({ photoId: photo.id, skill: 'braids' });
  const { handle } = await stylist.getProvider({ id: stylist.id });
  expect(await screenOf('/')).toEqual({
    read: '/providers',
    cards: [{ href: `/stylists/${handle}`, name: 'Fatou', photoId: photo.id }],
  });
});

test('nothing is announced that the screen would not ask for', async () => {
  expect(await screenOf('/?skill=locs')).toBeNull();
  expect(await screenOf('/appointments')).toBeNull();
});

test('a stylist’s link starts with her profile, under the name that the link gives', async () => {
  const { id } = await market.provider({ displayName: 'Awa' });
  expect(await screenOf(`/stylists/${id}?from=bio`)).toMatchObject({
    read: `/providers/${id}`,
    preview: { heading: 'Awa' },
  });
});
