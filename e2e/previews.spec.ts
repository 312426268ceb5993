import { expect, type Page } from '@playwright/test';

import { jpeg } from '../server/test/pictures/pictures';
import { signIn } from './support/session';
import { test } from './support/test';

const SEARCH = /\/providers(\?|$)/;

/** Opens `path` as on a slow network: the app arrives when the returned function is called. */
async function openBeforeApp(page: Page, path: string): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/*.js', (route) => released.then(() => route.continue()));
  await page.goto(path, { waitUntil: 'domcontentloaded' });
  return release;
}

/** Discover's preview is closed to other tests, which would take it for the app. */
const seeIntoPreview = (page: Page) =>
  page.addInitScript(`{
    const { attachShadow } = Element.prototype;
    Element.prototype.attachShadow = function () { return attachShadow.call(this, { mode: 'open' }); };
  }`);

/** Where the first line's cards lead, and where they stand. */
async function firstLine(page: Page, within: '#preview' | '#root') {
  const cards = page.locator(`${within} a[href^="/stylists/"]`);
  await expect(cards.nth(1)).toBeVisible();
  return cards.evaluateAll((links) =>
    links.slice(0, 2).map((link) => {
      const { x, y, width } = link.getBoundingClientRect();
      return { href: link.getAttribute('href'), x, y, width };
    }),
  );
}

const savedScreen = (page: Page) =>
  page.evaluate(() => localStorage.getItem('tresse.personal.screen') ?? '');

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

  const release = await openBeforeApp(page, `/stylists/${handle}?igsh=abc`);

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

test('Discover shows its first cards before the app, and hers when she returns', async ({
  page,
  make,
  server,
}) => {
  const name = 'Awa <b>Tresses</b>';
  const email = make.email();
  const [client, next] = await Promise.all([
    make.client({ email, addressText: 'Brest' }),
    make.client(),
    make.stylist({ displayName: name, profile: { addressText: 'Brest' } }),
    make.stylist(),
  ]);
  const preview = page.locator('#preview');
  await seeIntoPreview(page);

  await test.step('a newcomer’s stand where the app draws them', async () => {
    const release = await openBeforeApp(page, '/');
    const previewed = await firstLine(page, '#preview');
    release();
    await expect(preview).toHaveCount(0);
    expect(await firstLine(page, '#root')).toEqual(previewed);
  });

  await test.step('a card takes a tap while the running app still waits for its own', async () => {
    await page.evaluate(() => localStorage.clear());
    await page.route(SEARCH, () => {});
    await page.unroute('**/*.js');
    await page.goto('/', { waitUntil: 'domcontentloaded' });
    const [card] = await firstLine(page, '#preview');
    await page.locator('#root').getByRole('searchbox').waitFor();
    if (card) await page.touchscreen.tap(card.x + 40, card.y + 100);
    await expect(page).toHaveURL(String(card?.href));
    await page.unroute(SEARCH);
  });

  await test.step('a client’s screen is saved without those behind it', async () => {
    await signIn(page.context(), server.url, client.token);
    await page.goto('/account');
    await expect(page.getByText(email)).toBeVisible();
    expect(await savedScreen(page)).toBe('');
    await page.getByRole('link', { name: 'Discover' }).click();
    await expect.poll(() => savedScreen(page)).toContain('Place: Brest');
    expect(await savedScreen(page)).not.toContain(email);
  });

  await test.step('it comes back, and lets her through once the app runs', async () => {
    const drawn = await firstLine(page, '#root');
    await page.route(SEARCH, () => {});
    const release = await openBeforeApp(page, '/');
    expect(await firstLine(page, '#preview')).toEqual(drawn);
    await expect(preview.getByRole('link').filter({ hasText: name })).toBeVisible();
    await expect(preview.getByText(/^Free to/).first()).toHaveCSS('visibility', 'hidden');
    await expect(preview.getByRole('searchbox')).not.toBeEditable();
    release();
    const search = page.locator('#root').getByRole('searchbox');
    // Forced, or it would wait for the preview to time out.
    await search.click({ force: true });
    await expect(search).toBeFocused();
    expect(await preview.count()).toBe(0);
  });

  await test.step('not in another theme, nor for someone else', async () => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await openBeforeApp(page, '/');
    expect(await preview.count()).toBe(0);

    await page.emulateMedia({ colorScheme: 'light' });
    await page.evaluate((id) => localStorage.setItem('tresse.owner', id), next.id);
    await openBeforeApp(page, '/');
    expect(await preview.count()).toBe(0);
  });
});
