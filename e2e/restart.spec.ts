import { expect } from '@playwright/test';
import { DAY, MINUTE } from '@tresse/contract/durations';

import { test } from './support/test';

test.use({ ownServer: true });

test('bookings outlive a restart, and work that fell due meanwhile is done', async ({
  clock,
  make,
  server,
}) => {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const accepted = await make.booking(client, stylist, { startAt: '2035-03-09T09:00:00Z' });
  const unanswered = await make.request(client, stylist, { startAt: '2035-03-10T09:00:00Z' });

  await server.stop();
  await clock.advance(DAY + MINUTE);
  await server.restart();

  expect(await client.getBooking({ id: accepted.id })).toMatchObject({ status: 'confirmed' });
  await expect
    .poll(async () => (await client.listNotifications()).items)
    .toContainEqual(
      expect.objectContaining({ kind: 'booking_declined', bookingId: unanswered.id }),
    );
});
