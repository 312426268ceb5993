import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { press } from './support/press';
import { WIDE } from './support/screens';
import { test } from './support/test';

async function chooseFile(page: Page, button: string, buffer: Buffer) {
  const opening = page.waitForEvent('filechooser');
  await press(page, button);
  await (await opening).setFiles({ name: 'clientes.csv', mimeType: 'text/csv', buffer });
}

test('a stylist imports her Excel list twice, finds someone and keeps a note', async ({
  make,
  open,
}) => {
  const page = await open(await make.stylist(), '/clients');
  await page.getByRole('link', { name: 'Import my contacts' }).click();
  const saving = page.waitForEvent('download');
  await press(page, 'Download a sample spreadsheet');
  const sample = await readFile(await (await saving).path());
  await chooseFile(page, 'Choose a file', Buffer.from('Date;Montant\n01/03;45'));
  await expect(page.getByRole('alert')).toContainText('No column of names was found');

  const list = Buffer.from(
    'Prénom;Nom;Portable\r\nZoé;Sané;612345678\r\nAwa;Ba;06 12\r\n;;0781223344',
    'latin1',
  );
  await chooseFile(page, 'Choose a file', list);
  await expect(page.getByText('2 people added to your book')).toBeVisible();
  await expect(page.getByText('Awa Ba · 06 12')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Skipped: no name' })).toBeVisible();
  await expectAccessible(page);
  await chooseFile(page, 'Import another file', list);
  await expect(page.getByText('Nobody new in this file')).toBeVisible();
  await chooseFile(page, 'Import another file', sample);
  await expect(page.getByText('2 people added to your book')).toBeVisible();
  const card = 'BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Léa Ondo\r\nTEL:+33639982003\r\nEND:VCARD\r\n';
  await chooseFile(page, 'Import another file', Buffer.from(card));
  await expect(page.getByText('1 person added to your book')).toBeVisible();

  await press(page, 'See my book');
  await page.getByRole('searchbox').fill('zoe');
  await expect(page.getByRole('link', { name: 'Awa Ba' })).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Zoé Sané 06 12 34 56 78' }).click();
  await press(page, 'Edit the notes');
  await page.getByRole('textbox', { name: 'Private notes' }).fill('Tender <b>scalp</b>');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Tender <b>scalp</b>')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'New appointment' }).click();
  await expect(page.getByRole('button', { name: 'Client, Zoé Sané' })).toBeVisible();
});

test('someone who books appears in the open book, and is merged with her duplicate', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  await stylist.addClient({ name: 'Tata Awa', phone: '0612345678' });
  const page = await open(stylist, '/clients', WIDE);
  await expect(page.getByRole('button', { name: 'Tata Awa' })).toBeVisible();
  await make.booking(client, stylist);

  await page.getByRole('button', { name: 'Awa Diallo' }).click();
  await expect(page.getByRole('link', { name: 'Box braids' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Message', exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'More actions' })).toBeFocused();
  await page.keyboard.press('Enter');
  await press(page, 'Merge with a duplicate');
  await expect(page.getByRole('dialog').getByText(/Awa/)).toHaveText(['Tata Awa']);
  await page.getByRole('dialog').getByRole('button', { name: 'Tata Awa' }).click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Awa Diallo' })).toBeHidden();
  await expect(page.getByRole('link', { name: 'Box braids' })).toBeVisible();
});

test.describe(() => {
  test.use({ ownServer: true });

  test('the month’s takings are downloaded for French Excel', async ({ make, open, clock }) => {
    const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
    const { id, endAt } = await make.booking(client, stylist);
    await clock.set(endAt);
    await stylist.completeBooking({ id, paidCents: 4550 });

    const page = await open(stylist, '/account');
    await page.getByRole('link', { name: 'Revenue' }).click();
    await expect(page.getByRole('link', { name: /^Awa Diallo.*€45\.50/ })).toBeVisible();
    await expect(page.getByText('€45.50')).toHaveCount(2);
    await expectAccessible(page);
    const saving = page.waitForEvent('download');
    await press(page, 'Download the spreadsheet');
    const download = await saving;
    expect(download.suggestedFilename()).toBe('revenue-2035-03-01-2035-03-31.csv');
    expect(await readFile(await download.path(), 'utf8')).toContain(';50,00;45,50;');

    await page.getByRole('radio', { name: 'Last quarter' }).click();
    await expect(page.getByText('No completed visits in this period.')).toBeVisible();
    await page.getByRole('radio', { name: 'This week' }).click();
    await expect(
      page.getByRole('button', { name: /^Dates, 5\sMar\s2035 – 11\sMar/ }),
    ).toBeVisible();
  });
});

test('a regular who books is merged from her request, which then shows her notes', async ({
  make,
  open,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  await stylist.addClient({ name: 'DIALLO Awa', phone: '0612345678', notes: 'Allergic to gel' });
  const { id } = await make.request(client, stylist);
  const page = await open(stylist, `/bookings/${id}`);
  await expect(page.getByText('Already in your book?')).toBeVisible();
  await expectAccessible(page);
  await press(page, /^DIALLO Awa/);
  await press(page, 'Merge');
  await expect(page.getByText('Allergic to gel')).toBeVisible();
  await expect(page.getByText('Already in your book?')).toBeHidden();
});
