import { expect, test } from 'vitest';

import type { Api } from '../../../test/api-client';
import { testMarketplace } from '../../../test/marketplace';
import { jpeg } from '../../../test/pictures/pictures';
import { liftSuspension, setSuspension } from '../accounts/suspension';
import { hidePhotos, releasePhotosOf, showPhotosToCurators } from './audience';

const market = testMarketplace();

/** The status that each of them gets. */
async function statuses(id: string, ...viewers: Api[]): Promise<number[]> {
  const answers = await Promise.all(viewers.map((viewer) => viewer.fetch(`/photos/${id}/small`)));
  return answers.map(({ status }) => status);
}

test('an upload is served at once at its address, to its uploader alone', async () => {
  const [awa, ines, curator] = [
    await market.client(),
    await market.client(),
    await market.curator(),
  ];
  const { id, url } = await awa.uploadPhoto(await jpeg());

  const answer = await fetch(url, { headers: { authorization: `Bearer ${awa.token}` } });
  expect(answer.headers.get('content-type')).toBe('image/jpeg');
  expect(answer.headers.get('cache-control')).toBe('private, no-cache');
  expect(await statuses(id, awa, ines, curator, market.visitor)).toEqual([200, 404, 404, 404]);
  await expect(ines.updateMe({ photoId: id })).rejects.toMatchObject({ status: 404 });
});

test('a profile picture is public and cacheable until it is hidden', async () => {
  const awa = await market.client();
  const { id } = await awa.uploadPhoto(await jpeg());
  await awa.updateMe({ photoId: id });

  const { headers } = await market.visitor.getPhoto({ id, size: 'large' });
  expect(headers.get('cache-control')).toMatch(/^public, max-age=/);
  const askAgain = () =>
    market.visitor.fetch(`/photos/${id}/large`, {
      headers: { 'if-none-match': String(headers.get('etag')) },
    });
  expect((await askAgain()).status).toBe(304);

  await hidePhotos(market.scope, [id]);
  expect((await askAgain()).status).toBe(404);
  expect(await statuses(id, awa)).toEqual([404]);
  expect((await awa.getMe()).photo).toBeNull();
});

test('a booking’s photo goes to its two parties, and to curators once reported', async () => {
  const [awa, ines, fatou] = [
    await market.client(),
    await market.client(),
    await market.provider(),
  ];
  const viewers = [awa, fatou, await market.curator(), ines, market.visitor];
  const { id } = await awa.uploadPhoto(await jpeg());
  await market.booking(awa, fatou, { photoIds: [id] });
  expect(await statuses(id, ...viewers)).toEqual([200, 200, 404, 404, 404]);

  await expect(awa.updateMe({ photoId: id })).rejects.toMatchObject({ status: 404 });
  await showPhotosToCurators(market.scope, [id]);
  expect(await statuses(id, ...viewers)).toEqual([200, 200, 200, 404, 404]);

  await releasePhotosOf(market.scope, awa.id);
  expect(await statuses(id, ...viewers)).toEqual([404, 404, 404, 404, 404]);
});

test('an applicant’s portfolio goes to curators, and to everyone once she is approved', async () => {
  const [fatou, curator] = [await market.provider({ approved: false }), await market.curator()];
  const { id } = await fatou.uploadPhoto(await jpeg());
  await fatou.addPortfolioItem({ photoId: id, skill: 'braids' });
  expect(await statuses(id, fatou, curator, market.visitor)).toEqual([200, 200, 404]);

  await setSuspension(market.scope, curator.id, 'Under review');
  expect(await statuses(id, curator)).toEqual([404]);
  await expect(curator.getProvider({ id: fatou.id })).rejects.toMatchObject({ status: 404 });
  await liftSuspension(market.scope, curator.id);

  await curator.approveProvider({ id: fatou.id });
  expect(await statuses(id, market.visitor)).toEqual([200]);
});
