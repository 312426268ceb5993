import { expect } from '@playwright/test';

import type { ProviderOptions } from '../server/test/people';
import { jpeg } from '../server/test/pictures/pictures';
import { expectAccessible } from './support/accessibility';
import { press } from './support/press';
import { PHONE, WIDE } from './support/screens';
import { test } from './support/test';

test.describe('on an empty marketplace', () => {
  test.use({ ownServer: true });

  test('a visitor narrows the search, and the address keeps it', async ({ make, page }) => {
    await page.goto('/');
    await expect(page.getByText('No stylist matches')).toBeVisible();
    await expect(page.getByText('Stylists appear here once')).toBeVisible();
    await Promise.all([
      make.stylist({ displayName: 'Fatou Sow' }),
      make.stylist({
        displayName: 'Inès Ba',
        profile: { skills: ['locs'] },
        service: { name: 'Retwist', skill: 'locs' },
      }),
      make.stylist({ displayName: 'Maya Roux', profile: { addressText: 'Lyon' } }),
    ]);
    await page.reload();
    const cards = page.getByRole('link', { name: /From €50/ });
    await expect(cards).toHaveCount(3);
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Distance' }).click();
    await page.getByRole('button', { name: 'Use my location' }).click();
    await expect(page.getByText('Type your town instead')).toBeVisible();
    await page.getByRole('searchbox', { name: 'Town or postcode' }).fill('Paris');
    await page.keyboard.press('Enter');
    await page.getByRole('radio', { name: 'Within 10 km' }).click();
    await expect(page.getByRole('button', { name: 'Place: Paris' })).toBeVisible();
    await expect(cards).toHaveCount(2);
    await page.getByRole('searchbox').fill('tresses');
    await expect(cards).toHaveText([/Fatou Sow/]);
    await press(page, 'Clear the search');
    await expect(cards).toHaveCount(2);
    await page.getByRole('radio', { name: 'Locs' }).click();
    await expect(page).toHaveURL(/skill=locs/);
    await page.reload();
    await expect(cards).toHaveText([/Inès Ba.*Free today/]);

    await page.getByRole('button', { name: 'Map', exact: true }).click();
    await expect(page.getByText('Paris', { exact: true })).toHaveCount(2);
    await page.getByRole('button', { name: 'Stylist, from €50' }).click();
    await expect(cards).toHaveText([/Inès Ba/]);
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'All styles' }).click();
    await press(page, '2 stylists');
    await expect(page.getByText('1 of 2 here')).toBeVisible();

    await test.step('on a small phone, nothing half covers a pin', async () => {
      await press(page, 'Close');
      await page.setViewportSize({ width: 360, height: 700 });
      const pin = page.getByRole('button', { name: '2 stylists' });
      await pin.click();
      await expect(async () => {
        const [above, below] = await Promise.all([pin.boundingBox(), cards.boundingBox()]);
        expect(above && above.y + above.height).toBeLessThan(below?.y ?? 0);
      }).toPass();

      await press(page, 'Close');
      const zoom = await page.getByRole('button', { name: 'Zoom out' }).boundingBox();
      await pin.hover();
      const from = await pin.boundingBox();
      if (!from || !zoom) throw new Error('The map is not drawn.');
      await page.mouse.move(from.x - 60, from.y);
      await page.mouse.down();
      await page.mouse.move(zoom.x - 70, zoom.y, { steps: 4 });
      // A map that is let go while moving glides on.
      await page.waitForTimeout(300);
      await page.mouse.up();
      await expect(pin).toBeHidden();
      await expectAccessible(page);
    });

    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: 45.76, longitude: 4.84 });
    await page.goto('/?km=10');
    await expect(page.getByRole('button', { name: 'Place: Near me' })).toBeVisible();
    await expect(cards).toHaveText([/Maya Roux/]);
  });

  test('she finds who is free on a date and who comes to her, and scrolls to the last', async ({
    make,
    page,
  }) => {
    const curator = await make.curator();
    const stylist = async (
      displayName: string,
      weekday: number,
      profile: ProviderOptions['profile'],
    ) => {
      const hours = [{ weekday, start: '14:00', end: '18:00' }];
      await curator.approveProvider(await make.applicant({ displayName, hours, profile }));
    };
    await Promise.all([
      stylist('Fatou Sow', 5, { mode: 'salon' }),
      stylist('Inès Ba', 5, { mode: 'both' }),
      stylist('Maya Roux', 5, { mode: 'both', addressText: 'Lyon' }),
      ...Array.from({ length: 20 }, (_, index) => stylist(`Tuesday ${index}`, 2, { mode: 'both' })),
    ]);
    await page.goto('/?place=Paris&lat=48.86&lng=2.35');
    const cards = page.getByRole('link', { name: /From €50/ });
    await expect(cards.filter({ hasText: 'Free tomorrow, 14:00' }).first()).toBeVisible();
    await expect(async () => {
      await cards.last().scrollIntoViewIfNeeded({ timeout: 500 });
      await expect(cards.last()).toContainText('Maya Roux', { timeout: 200 });
    }).toPass();

    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, -10_000);
    await press(page, 'Date');
    // The sheet outlasts a tablet being turned, and turned back.
    await page.setViewportSize(WIDE.viewport);
    await expect(page.getByText('Sign in', { exact: true })).toBeVisible();
    await page.setViewportSize(PHONE.viewport);
    await page
      .getByRole('dialog')
      .getByLabel(/Friday,? 9 March/)
      .click();
    await expect(cards).toHaveText([/Free Fri 9 Mar, 14:00/, /Free Fri 9 Mar, 14:00/, /Maya Roux/]);
    await page.getByRole('checkbox', { name: 'Comes to me' }).click();
    await expect(cards).toHaveText([/Inès Ba/]);
    await expect(page).toHaveURL(/date=2035-03-09&home=yes/);

    await cards.click();
    await page.getByRole('link', { name: /Box braids/ }).click();
    await expect(page).toHaveURL(/date=2035-03-09/);
    await expect(page.getByRole('radio', { name: 'At my home' })).toBeChecked();
    await page.goBack();
    await page.goBack();
    await page.getByRole('checkbox', { name: 'Comes to me' }).click();
    await expect(page).toHaveURL(/date=2035-03-09$/);
  });
});

test('a client keeps a stylist, and books a look from her portfolio', async ({ make, open }) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  for (const [caption, serviceId] of [
    ['Bob', null],
    ['Mid-back', stylist.service.id],
  ] as const) {
    const { id } = await stylist.uploadPhoto(await jpeg());
    await stylist.addPortfolioItem({ photoId: id, caption, skill: 'braids', serviceId });
  }
  const page = await open(client, `/stylists/${stylist.id}`);
  await page.getByRole('button', { name: 'Add Fatou Sow to favourites' }).click();
  await expect.poll(() => client.listFavouriteIds()).toEqual({ ids: [stylist.id] });
  await expectAccessible(page);

  await page.goto('/favourites');
  await page.getByRole('link', { name: /Fatou Sow/ }).click();
  await page.getByRole('button', { name: /^Enlarge/ }).click();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  const book = viewer.getByRole('link', { name: 'Book this look' });
  await expect(viewer.getByText('Bob')).toBeVisible();
  await expect(book).toBeHidden();
  await viewer.getByRole('button', { name: 'Next photo' }).click();
  await expectAccessible(page);
  await book.click();
  await expect(page).toHaveURL(
    new RegExp(`/book/${stylist.id}\\?serviceId=${stylist.service.id}&lookId=[\\w-]{36}$`),
  );
});
