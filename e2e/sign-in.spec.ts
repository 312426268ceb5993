import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { test } from './support/test';

async function askForCode(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

test('a newcomer signs in with a pasted code and lands where she was going', async ({
  page,
  make,
  server,
}) => {
  const email = make.email();
  await page.goto('/account/profile');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await expectAccessible(page);
  await askForCode(page, ` ${email.toUpperCase()}`);

  const code = server.codeFor(email);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Code invalid, request a new one.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByLabel('Your name').fill('Awa');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page).toHaveURL('/account/profile');
  await page.reload();
  await expect(page.getByLabel('Your name')).toHaveValue('Awa');
});

test('the mailed link waits for a press, signs both tabs in, and works once', async ({
  page,
  context,
  make,
  server,
}) => {
  const email = make.email();
  const person = await make.person(email);
  await person.updateMe({ role: 'client', displayName: 'Awa' });
  const next = '/account?from=mail&step=2';
  await page.goto(`/sign-in?next=${encodeURIComponent(next)}`);
  await askForCode(page, email);
  const { link } = server.signInMail(email);

  const tab = await context.newPage();
  await tab.goto(link);
  await expect(tab.getByRole('button', { name: 'Sign me in' })).toBeVisible();
  await tab.reload();
  await tab.getByRole('button', { name: 'Sign me in' }).click();
  await expect(tab).toHaveURL(next);
  await expect(page.getByRole('heading', { name: 'Awa' })).toBeVisible();

  await tab.goto(link);
  await tab.getByRole('button', { name: 'Sign me in' }).click();
  await expect(tab.getByText('This link no longer works')).toBeVisible();
});

test('when someone else signs in, no tab shows the person before', async ({
  make,
  open,
  server,
}) => {
  const first = await open(await make.client({ displayName: 'Awa' }), '/account');
  await expect(first.getByRole('heading', { name: 'Awa' })).toBeVisible();
  const email = make.email();
  await (await make.person(email)).updateMe({ role: 'client', displayName: 'Binta' });

  const second = await first.context().newPage();
  await second.request.post('/api/v1/auth/codes', {
    data: { email, next: '/account' },
    headers: { origin: server.url },
  });
  await second.goto(server.signInMail(email).link);
  await second.getByRole('button', { name: 'Sign me in' }).click();
  await expect(second.getByRole('heading', { name: 'Binta' })).toBeVisible();
  await expect(first.getByRole('heading', { name: 'Binta' })).toBeVisible();

  await second.getByRole('button', { name: 'Sign out' }).click();
  await expect(first.getByRole('link', { name: 'Sign in' })).toBeVisible();
  await expect
    .poll(() => first.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Awa|Binta/);
});

test('a heart is given though the page reloads while she fetches her code', async ({
  page,
  make,
  server,
}) => {
  const [{ email }, stylist] = await Promise.all([make.client(), make.stylist()]);
  await page.goto(`/stylists/${stylist.id}`);
  await page.getByRole('button', { name: 'Add Fatou Sow to favourites' }).click();
  await askForCode(page, email);
  await page.reload();
  await page.getByLabel('6-digit code').fill(server.codeFor(email));
  await expect(
    page.getByRole('button', { name: 'Remove Fatou Sow from favourites' }),
  ).toBeVisible();
});

test('a search that she cleared stays cleared after signing in', async ({ page, make, server }) => {
  const [{ email }] = await Promise.all([make.client(), make.stylist()]);
  await page.goto('/?q=locks&skill=braids');
  await page.getByRole('button', { name: 'Clear the search' }).click();
  await expect(page).not.toHaveURL(/locks/);
  await page
    .getByRole('button', { name: /to favourites$/ })
    .first()
    .click();
  await askForCode(page, email);
  await page.getByLabel('6-digit code').fill(server.codeFor(email));
  await expect(page.getByRole('button', { name: /from favourites$/ })).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(page).toHaveURL(/\?skill=braids$/);
});

test('a stylist who opens the site lands on her dashboard, and Back leaves it', async ({
  make,
  open,
}) => {
  const page = await open(await make.stylist(), '/');
  await expect(page).toHaveURL('/dashboard');
  await expect(page.getByText('No appointments today')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('the browser’s Back retraces tabs that were visited twice', async ({ make, open }) => {
  const page = await open(await make.client(), '/');
  const menu = page.getByRole('navigation', { name: 'Main menu' });
  for (const tab of ['Messages', 'Appointments', 'Messages']) {
    await menu.getByRole('link', { name: tab }).click();
    await expect(page).toHaveURL(`/${tab.toLowerCase()}`);
  }
  for (const path of ['/appointments', '/messages', '/']) {
    await page.goBack();
    await expect(page).toHaveURL(path);
  }
});
