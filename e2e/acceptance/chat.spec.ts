import { expect } from '@playwright/test';

import { bubble, conversation, mark, write } from '../support/chat';
import { test } from '../support/test';

test('Check 11: a message sent in airplane mode shows a clock, then arrives once', async ({
  make,
  open,
}) => {
  const { client, stylist, path, texts } = await conversation(make);
  const [hers, theirs] = await Promise.all([open(client, path), open(stylist, path)]);
  await expect(mark(hers, 'Hello', 'Read')).toBeVisible();

  await hers.context().setOffline(true);
  await write(hers, 'Running late');
  await expect(mark(hers, 'Running late', 'Waiting to be sent')).toBeVisible();
  expect(await texts()).toEqual(['Hello']);

  await hers.context().setOffline(false);
  await expect(mark(hers, 'Running late', 'Read')).toBeVisible();
  await expect(bubble(hers, 'Running late')).toHaveCount(1);
  await expect(bubble(theirs, 'Running late')).toHaveCount(1);
  expect(await texts()).toEqual(['Hello', 'Running late']);
});
