import { expect } from '@playwright/test';

import { chromiumOptions } from './support/chromium';
import { frontDoor } from './support/front-door';
import { test } from './support/test';

test.use({ serviceWorkers: 'allow', launchOptions: chromiumOptions() });

test('the web app is installable, and its offline shell follows a deploy', async ({
  page,
  context,
  server,
}) => {
  const door = await frontDoor(server.url);
  try {
    await page.goto(`${door.url}/account`);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    const devTools = await context.newCDPSession(page);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    // A test's browser is a private window, which never offers to install.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    door.deploy('second');
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
    await page.evaluate(async () => {
      const taken = new Promise(
        (resolve) => (navigator.serviceWorker.oncontrollerchange = resolve),
      );
      await (await navigator.serviceWorker.ready).update();
      await taken;
    });
  } finally {
    door.close();
  }

  await page.goto(`${door.url}/sign-in`);
  await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
  await expect(page.getByLabel('Email address')).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});
