import { MAX_PORTFOLIO_ITEMS } from '@tresse/contract/portfolio/schemas';
import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import type { Provider } from '../../../test/people';
import { jpeg } from '../../../test/pictures/pictures';
import { hidePhotos } from '../photos/audience';

const market = testMarketplace();

async function add(provider: Provider, caption = '') {
  const { id: photoId } = await provider.uploadPhoto(await jpeg());
  const item = await provider.addPortfolioItem({ photoId, caption, skill: 'braids' });
  return { id: item.id, photoId };
}

async function publicCaptions({ id }: Provider): Promise<string> {
  const { portfolio } = await market.visitor.getProvider({ id });
  return portfolio.map(({ caption }) => caption).join('');
}

test('a booking shows the look that it was made from, while that is on her profile', async () => {
  const [awa, fatou, rival] = await Promise.all([
    market.client(),
    market.provider(),
    market.provider(),
  ]);
  const [removed, hidden, foreign] = [await add(fatou), await add(fatou), await add(rival)];
  for (const [day, { id: lookId }] of [removed, hidden, foreign].entries()) {
    await market.booking(awa, fatou, { lookId, startAt: `2027-03-0${day + 3}T09:00:00.000Z` });
  }
  const looks = async () =>
    (await fatou.listBookings({ view: 'upcoming' })).items.map(({ look }) => look?.id);
  expect(await looks()).toEqual([removed.photoId, hidden.photoId, undefined]);

  await fatou.removePortfolioItem({ id: removed.id });
  await hidePhotos(market.scope, [hidden.photoId]);
  expect(await looks()).toEqual([undefined, undefined, undefined]);
});

test('photos show on the profile in the order that she gives', async () => {
  const fatou = await market.provider();
  const [a, b, c] = [await add(fatou, 'a'), await add(fatou, 'b'), await add(fatou, 'c')];
  expect(await publicCaptions(fatou)).toBe('abc');

  await fatou.movePortfolioItem({ id: c.id, position: 0 });
  expect(await publicCaptions(fatou)).toBe('cab');
  await fatou.movePortfolioItem({ id: a.id, position: 29 });
  expect(await publicCaptions(fatou)).toBe('cba');

  await fatou.removePortfolioItem({ id: b.id });
  await add(fatou, 'd');
  await fatou.movePortfolioItem({ id: c.id, position: 1 });
  expect(await publicCaptions(fatou)).toBe('acd');
  await expect(fatou.getPhoto({ id: b.photoId, size: 'large' })).rejects.toMatchObject({
    status: 404,
  });
});

test('a photo takes a caption, a skill and one of her own services', async () => {
  const [fatou, other] = [await market.provider(), await market.provider()];
  const { id } = await add(fatou);
  const details = {
    id,
    caption: 'Vanilles',
    skill: 'twists',
    serviceId: fatou.service.id,
  } as const;
  await fatou.describePortfolioItem(details);

  await expect(
    fatou.describePortfolioItem({ ...details, serviceId: other.service.id }),
  ).rejects.toMatchObject({ status: 404 });
  await expect(
    fatou.describePortfolioItem({ ...details, caption: 'x'.repeat(141) }),
  ).rejects.toMatchObject({ fields: { caption: { code: 'too_long', limit: 140 } } });
  expect((await market.visitor.getProvider({ id: fatou.id })).portfolio).toMatchObject([details]);
});

test('of many photos sent at once, thirty are added, and a retry adds none', async () => {
  const fatou = await market.provider();
  const picture = await jpeg();
  const photos = await Promise.all(
    Array.from({ length: MAX_PORTFOLIO_ITEMS + 2 }, () => fatou.uploadPhoto(picture)),
  );
  const addAll = () =>
    Promise.allSettled(
      photos.map(({ id }) => fatou.addPortfolioItem({ photoId: id, skill: 'braids' })),
    );

  for (const results of [await addAll(), await addAll()]) {
    const full = { reason: { code: 'limit_reached', figures: { limit: 30 } } };
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([full, full]);
  }
  expect((await fatou.listPortfolio()).items).toHaveLength(MAX_PORTFOLIO_ITEMS);
});

test('a hidden photo leaves the profile, and stays in her editor without its picture', async () => {
  const fatou = await market.provider();
  const { photoId } = await add(fatou, 'a');
  await add(fatou, 'b');
  await hidePhotos(market.scope, [photoId]);

  expect(await publicCaptions(fatou)).toBe('b');
  expect((await fatou.listPortfolio()).items).toMatchObject([
    { caption: 'a', photo: null },
    { caption: 'b', photo: { width: 80 } },
  ]);
});

test('another provider can neither take nor change her photos', async () => {
  const [fatou, other] = [await market.provider(), await market.provider()];
  const { id, photoId } = await add(fatou, 'a');

  for (const attempt of [
    () => other.addPortfolioItem({ photoId, skill: 'locs' }),
    () => other.describePortfolioItem({ id, caption: 'mine', skill: 'locs' }),
    () => other.movePortfolioItem({ id, position: 1 }),
    () => other.removePortfolioItem({ id }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ status: 404 });
  }
  expect(await publicCaptions(fatou)).toBe('a');
});
