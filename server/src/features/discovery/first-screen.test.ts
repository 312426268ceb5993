import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import { jpeg } from '../../../test/pictures/pictures';
import { firstScreenOf } from './first-screen';

const market = testMarketplace();
const screenOf = (path: string, signedIn = false) =>
  firstScreenOf(market.scope, { path, signedIn });

test('a visitor’s Discover starts with its first page and the first card’s photo', async () => {
  const stylist = await market.provider();
  const photo = await stylist.uploadPhoto(await jpeg());
  await stylist.addPortfolioItem({ photoId: photo.id, skill: 'braids' });
  expect(await screenOf('/')).toMatchObject({ read: '/providers', photos: [{ id: photo.id }] });
});

test('nothing is announced that the screen would not ask for', async () => {
  expect(await screenOf('/', true)).toBeNull();
  expect(await screenOf('/?skill=locs')).toBeNull();
  expect(await screenOf('/appointments')).toBeNull();
});

test('a stylist’s link starts with her profile, under the name that the link gives', async () => {
  const { id } = await market.provider({ displayName: 'Awa' });
  expect(await screenOf(`/stylists/${id}?from=bio`, true)).toMatchObject({
    read: `/providers/${id}`,
    preview: { heading: 'Awa' },
  });
});
