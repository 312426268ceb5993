import { expect } from '@playwright/test';

import { jpeg, phoneHeic, phoneJpeg } from '../server/test/pictures/pictures';
import { expectAccessible } from './support/accessibility';
import { choosePictures } from './support/pictures';
import { test } from './support/test';

test('a stylist adds several pictures, retries one and is told of a wrong file', async ({
  make,
  open,
}) => {
  const stylist = await make.stylist({ profile: { skills: ['braids', 'locs'] } });
  const page = await open(stylist, '/studio/portfolio');
  await expect(page.getByText('Get the consent of each person pictured')).toBeVisible();
  await page.getByRole('radio', { name: 'Locs' }).click();

  await page.route('**/api/v1/photos', (route) => route.abort(), { times: 1 });
  await choosePictures(page, 'Add photos', {
    'large.jpg': await jpeg(3000, 4000),
    'turned.jpg': await phoneJpeg(6),
    'iphone.heic': phoneHeic(),
    'notes.jpg': Buffer.from('Not a picture'),
  });
  await expect(page.getByText('2 of 30 photos')).toBeVisible();
  await page.getByRole('button', { name: 'Send photo 1 again' }).click();
  await expect(page.getByText('3 of 30 photos')).toBeVisible();
  await expect(page.getByText('This file isn’t a picture')).toBeVisible();
  await expectAccessible(page);

  expect((await stylist.listPortfolio()).items).toMatchObject([
    { skill: 'locs', photo: { width: 80, height: 120 } },
    { skill: 'locs', photo: { width: 80, height: 120 } },
    { skill: 'locs', photo: { width: 1536, height: 2048 } },
  ]);
});

test('she captions a photo, reorders by keyboard and deletes', async ({ make, open }) => {
  const stylist = await make.stylist();
  for (const caption of ['', 'Cornrows', 'Fulani']) {
    const { id: photoId } = await stylist.uploadPhoto(await jpeg());
    await stylist.addPortfolioItem({ photoId, caption, skill: 'braids' });
  }
  const shown = async () => (await stylist.getProvider({ id: stylist.id })).portfolio;
  const captions = async () => (await shown()).map(({ caption }) => caption);
  const page = await open(stylist, '/studio/portfolio');

  await page.getByRole('button', { name: 'Add a caption' }).click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Vanilles');
  await page.getByRole('radio', { name: 'Twists' }).click();
  await page.getByRole('button', { name: 'Linked service' }).click();
  await page.getByRole('radio', { name: 'Box braids' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Twists · Bookable')).toBeVisible();
  expect((await shown())[0]).toMatchObject({ skill: 'twists', serviceId: stylist.service.id });

  await page.getByRole('button', { name: 'Reorder' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Move photo 1 later' }).press('Enter');
  await expect(page.getByRole('button', { name: 'Move photo 2 later' })).toBeFocused();
  await expect(page.getByText('Moved to position 2 of 3.')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect.poll(captions).toEqual(['Cornrows', 'Fulani', 'Vanilles']);
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Fulani' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByLabel('Delete this photo?').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('2 of 30 photos')).toBeVisible();
  expect(await captions()).toEqual(['Cornrows', 'Vanilles']);
});
