import { expect } from '@playwright/test';

import { jpeg } from '../server/test/pictures/pictures';
import { test } from './support/test';

test('her link shows her name and photo before the app, and gives way to her profile', async ({
  page,
  make,
  server,
}) => {
  const name = `Awa $& "<b>Tresses</b>"`;
  const bio = 'Locks "et" <script>vanilles</script>\n<!-- /body -->';
  const stylist = await make.stylist({ displayName: name, profile: { bio } });
  const photo = await stylist.uploadPhoto(await jpeg());
  await stylist.addPortfolioItem({ photoId: photo.id, skill: 'braids' });
  const { handle } = await stylist.getProvider({ id: stylist.id });

  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/*.js', (route) => released.then(() => route.continue()));
  await page.goto(`/stylists/${handle}?igsh=abc`, { waitUntil: 'domcontentloaded' });

  const preview = page.locator('#preview');
  await expect(preview.getByRole('heading')).toHaveText(name);
  await expect(preview.locator('img')).toHaveJSProperty('naturalWidth', photo.width);
  const property = (key: string) => page.locator(`meta[property="og:${key}"]`);
  await expect(property('title')).toHaveAttribute('content', `${name} · Paris · Tresse`);
  await expect(property('description')).toHaveAttribute('content', bio);
  await expect(property('url')).toHaveAttribute('content', `${server.url}/stylists/${handle}`);
  const image = await fetch(String(await property('image').getAttribute('content')));
  expect(image.headers.get('content-type')).toBe('image/jpeg');

  const reads: string[] = [];
  page.on('request', (request) => reads.push(new URL(request.url()).pathname));
  release();
  await expect(preview).toHaveCount(0);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  // The app takes the answer that the shell asked for.
  expect(reads.filter((path) => path.endsWith(`/providers/${handle}`))).toHaveLength(1);
});

test('an applicant’s link previews nothing', async ({ make, request }) => {
  const applicant = await make.applicant({ displayName: 'Not Yet Listed' });
  const response = await request.get(`/stylists/${applicant.id}`);
  expect(response.status()).toBe(200);
  expect(await response.text()).not.toContain('Not Yet Listed');
});
