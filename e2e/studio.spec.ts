import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { field } from './support/fields';
import { press } from './support/press';
import { WIDE } from './support/screens';
import { test } from './support/test';

const follow = (page: Page, name: string | RegExp) =>
  page.getByRole('link', { name, exact: true }).click();

test('a stylist applies, fills her menu from templates, is turned down and applies again', async ({
  make,
  open,
}) => {
  const [fatou, curator] = await Promise.all([make.person(), make.curator()]);
  await fatou.updateMe({ role: 'provider', displayName: 'Fatou Sow' });
  const page = await open(fatou, '/studio/profile');

  await page.getByRole('checkbox', { name: 'Braids' }).click();
  await field(page, 'About you').fill('Protective styles, gentle on edges.');
  await page.getByRole('radio', { name: 'Both' }).click();
  await field(page, 'Your address').fill('8 rue de Paris, 93100 Montreuil');
  await expect(page.getByRole('button', { name: /Montreuil/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Save and apply');
  await expect(page.getByRole('heading', { name: 'Application pending' })).toBeVisible();
  await expectAccessible(page);

  await follow(page, /Your styles and prices/);
  await follow(page, 'Templates');
  await page.getByRole('checkbox', { name: /^Knotless braids/ }).click();
  await page.getByRole('checkbox', { name: /^Cornrows/ }).click();
  await field(page, 'Price: Cornrows').fill('37,50');
  await page.evaluate(() => history.back());
  await press(page, 'Keep editing');
  await expect(page).toHaveURL('/studio/services/templates');
  await expectAccessible(page);
  await press(page, 'Add 2 services');
  await expect(page.getByRole('link', { name: /Knotless braids.*14\soptions.*€40/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Cornrows.*€37\.50/ })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/studio/hours');
  await press(page, 'Weekends');
  await press(page, 'Add hours: Friday');
  await press(page, 'Save');
  await expect(page.getByText('Hours saved.')).toBeVisible();
  expect((await fatou.getHours()).hours).toEqual(
    [0, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '19:00' })),
  );

  await curator.rejectProvider({ id: fatou.id, note: 'Add photos of your work.' });
  await page.goto('/application');
  await expect(page.getByText('Add photos of your work.')).toBeVisible();
  await expect(page.getByText('3 of 6 done')).toBeVisible();
  await press(page, 'Apply again');
  await expect(page.getByRole('heading', { name: 'Application pending' })).toBeVisible();
});

test('she prices a service by size and length, is warned that it is too long, and archives it', async ({
  make,
  open,
}) => {
  const fatou = await make.stylist({ hours: [{ weekday: 1, start: '09:00', end: '13:00' }] });
  const page = await open(fatou, '/studio/services', WIDE);

  await follow(page, /Box braids/);
  await page.getByRole('radio', { name: 'By size and length' }).click();
  await field(page, 'Length 1').fill('Bob');
  await press(page, 'Add a length');
  await field(page, 'Length 2').fill('Waist');
  await field(page, 'Size 1').fill('Jumbo');
  await field(page, 'Size 2').fill('Small');
  await field(page, 'Price: Jumbo, Bob').fill('40');
  await field(page, 'Price: Small, Waist').fill('100 €');
  await press(page, /^Duration: Small, Waist/);
  await page.getByRole('radio', { name: /^7\sh$/ }).click();
  await expect(page.getByText(/leave room for 4\sh at most/)).toBeVisible();
  await press(page, 'New add-on');
  await field(page, 'Add-on 1').fill('Wash');
  await field(page, 'Price: Wash').fill('20');
  await field(page, 'Description (optional)').fill('Square partings.');
  await page.getByRole('radio', { name: 'Client provides them' }).click();
  await press(page, 'Increase: Number of packs');
  await field(page, 'How to prepare (optional)').fill('Come detangled.');
  await expectAccessible(page);
  await press(page, 'Save');

  await expect(page.getByRole('link', { name: /Some options are too long/ })).toBeVisible();
  expect((await fatou.getProvider({ id: fatou.id })).services).toMatchObject([
    {
      variants: [
        { row: 'Jumbo', column: 'Bob', priceCents: 4000, durationMin: 60 },
        { row: 'Small', column: 'Waist', priceCents: 10_000, durationMin: 420 },
      ],
      addOns: [{ name: 'Wash', priceCents: 2000, durationMin: 30 }],
      description: 'Square partings.',
      hair: 'brought',
      hairPacks: 1,
      preparation: 'Come detangled.',
    },
  ]);

  await follow(page, /Box braids/);
  await press(page, 'Archive this service');
  await expect(page.getByRole('button', { name: 'Put it back on my menu' })).toBeVisible();
  expect((await fatou.getProvider({ id: fatou.id })).services).toEqual([]);
});

test('she chooses her link, saves its QR code, and reads it with text at 200%', async ({
  make,
  open,
  server,
}) => {
  const fatou = await make.stylist();
  const handle = `tresses-${fatou.id.slice(0, 8)}`;
  const page = await open(fatou, '/studio/share');

  await field(page, 'End of the link').fill(handle.replace('-', ' '));
  await press(page, 'Change my link');
  await page.getByRole('button', { name: 'Change my link' }).last().click();
  await expect(page.getByText(`${server.url}/stylists/${handle}`)).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await press(page, 'Save the QR code to print');
  expect((await download).suggestedFilename()).toBe(`${handle}.svg`);

  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  const link = page.getByText(`${server.url}/stylists/${handle}`);
  await expect(link).toHaveCSS('font-size', '30px');
  await expect(link).toBeInViewport({ ratio: 1 });
});
