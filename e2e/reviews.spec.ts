import { expect, type Page } from '@playwright/test';

import { jpeg } from '../server/test/pictures/pictures';
import { expectAccessible } from './support/accessibility';
import { choosePictures } from './support/pictures';
import { press } from './support/press';
import { test } from './support/test';

test.use({ ownServer: true });

test('a completed visit is reviewed once, answered, read by anyone, and reported', async ({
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

  const report = async (from: Page, what: string | RegExp, reason: string) => {
    await press(from, what);
    await from.getByRole('radio', { name: reason }).click();
    await press(from, 'Send the report');
    await expect(from.getByText('A curator will look at it.')).toBeVisible();
  };
  await report(studio, /^Report this review.*Awa/, 'Abusive or offensive');
  // Opened cold, so that the report's sheet has to be fetched.
  await page.goto(`/stylists/${stylist.id}`);
  await report(page, 'Report this profile', 'Spam or a scam');

  const desk = await open(await make.curator(), '/curation/reports');
  await expect(desk.getByRole('button', { name: /Reported profile.*Fatou Sow/ })).toBeVisible();
  await press(desk, /Reported review/);
  await expect(desk.getByText('Neat partings, and <b>no</b> pulling.')).toBeVisible();
  await expect(desk.getByRole('link', { name: /^Fatou Sow Abusive or offensive/ })).toBeVisible();
});
