import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';

import { expect } from '@playwright/test';
import { openPromise } from 'yauzl';

import { expectAccessible } from './support/accessibility';
import { press } from './support/press';
import { test } from './support/test';

test('she downloads her data', async ({ make, open }) => {
  const client = await make.client();
  const page = await open(client, '/account');
  await page.getByRole('link', { name: 'My data' }).click();
  const download = page.waitForEvent('download');
  await press(page, 'Download my data');

  const zip = await openPromise(await (await download).path());
  const contents = [];
  for await (const entry of zip.eachEntry())
    contents.push(await json(await zip.openReadStreamPromise(entry)));
  expect(contents).toMatchObject([{ users: [{ email: client.email }] }]);
  await expectAccessible(page);
});

// The order of erasure matters here, and a bundler may change what the server's own tests see.
test('the built server erases a visit that only her book entry ties to her', async ({ make }) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const { startAt } = await make.request(client, stylist);
  await client.blockUser({ id: stylist.id });
  const [entry] = (await stylist.listClients()).items;
  const { id } = await stylist.enterBooking({
    id: randomUUID(),
    serviceId: stylist.service.id,
    bookEntryId: entry!.id,
    place: 'client',
    addressText: '5 rue Cachette, Paris',
    note: 'Ring Awa',
    startAt,
  });
  await client.deleteMe({ confirm: 'DELETE' });
  expect(await stylist.getBooking({ id })).toMatchObject({ addressText: null, note: '' });
});

test.describe('the legal pages', () => {
  test.use({
    locale: 'fr-FR',
    ownServer: {
      env: { OPERATOR_NAME: 'Tresse <b>SAS</b>', OPERATOR_EMAIL: 'bonjour@example.com' },
    },
  });

  test('need no account, and name the operator', async ({ page }) => {
    for (const title of [
      'Politique de confidentialité',
      'Conditions d’utilisation',
      'Nous contacter',
    ]) {
      await page.goto('/account');
      await page.getByRole('link', { name: title }).click();
      await expect(page.getByRole('heading', { level: 1, name: title })).toBeVisible();
      await expect(page.getByText('Tresse <b>SAS</b>')).toBeVisible();
      await expect(page.getByRole('button', { name: 'bonjour@example.com' })).toBeVisible();
      await expectAccessible(page);
    }
    await page.goto('/legal/ranking');
    await expect(
      page.getByRole('heading', { name: 'Pourquoi les avis sont vérifiés' }),
    ).toBeVisible();
  });
});
