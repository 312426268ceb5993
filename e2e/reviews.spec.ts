import { expect } from '@playwright/test';

import { jpeg } from '../server/test/pictures/pictures';
import { expectAccessible } from './support/accessibility';
import { choosePictures } from './support/pictures';
import { test } from './support/test';

test.use({ ownServer: true });

test('a completed visit is reviewed once, answered, and read by anyone', async ({
  make,
  open,
  clock,
  page: visitor,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const { id, endAt } = await make.booking(client, stylist);
  await clock.set(endAt);
  await stylist.completeBooking({ id });

  const page = await open(client, `/bookings/${id}/review`);
  await page.getByRole('button', { name: 'Publish review' }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'from 1 to 5 stars' })).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox').fill('Neat partings, and <b>no</b> pulling.');
  await choosePictures(page, 'Add a photo', { 'result.jpg': await jpeg() });
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Publish review' }).click();
  await expect(page.getByText('Your review is published.')).toBeVisible();
  await expect(client.reviewBooking({ id, stars: 5 })).rejects.toThrow('already_reviewed');

  const studio = await open(stylist, '/studio/reviews');
  await studio.getByRole('button', { name: 'Reply to Awa Diallo' }).click();
  await studio.getByRole('textbox', { name: 'Your reply' }).fill('See you in six weeks!');
  await studio.getByRole('button', { name: 'Publish reply' }).click();
  await expect(studio.getByRole('article')).toContainText('See you in six weeks!');
  await expectAccessible(studio);
  await expect(page.getByText('Fatou Sow replied')).toBeVisible();

  await visitor.goto(`/stylists/${stylist.id}/reviews`);
  await expect(visitor.getByRole('progressbar', { name: '4 stars, 1 review' })).toBeVisible();
  const review = visitor.getByRole('article');
  await expect(review).toContainText('Neat partings, and <b>no</b> pulling.');
  await expect(review).toContainText('Verified visit: Box braids, March 2035');
  await expectAccessible(visitor);
  await review.getByRole('button', { name: 'Enlarge photo 1' }).click();
  const enlarged = visitor.getByRole('dialog').locator('img[src*="/photos/"]');
  await expect(enlarged).toHaveJSProperty('naturalWidth', 80);
});
