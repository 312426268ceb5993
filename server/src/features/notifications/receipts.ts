import { DAY, MINUTE } from '@tresse/contract/durations';
import { sql } from 'kysely';

import type { Scope } from '../../platform/scope';

/** Expo advises this wait, and keeps a receipt for a day. */
const READY_AFTER = 15 * MINUTE;
const KEPT_FOR = DAY;
const AT_ONCE = 900;

export async function keepTickets(
  { db, now }: Scope,
  sent: { ticketId: string | undefined; notificationId: number; deviceId: string }[],
): Promise<void> {
  const tickets = sent.filter(({ ticketId }) => ticketId !== undefined);
  if (tickets.length === 0) return;
  // The join leaves out a device that was signed out while its push was on the way.
  await sql`
    insert into push_tickets (id, device_id, notification_id, sent_at, check_at)
    select "ticketId", "deviceId", "notificationId", ${now}, ${new Date(+now + READY_AFTER)}
    from json_to_recordset(${JSON.stringify(tickets)})
      as ticket("ticketId" text, "deviceId" uuid, "notificationId" bigint)
    join devices on devices.id = "deviceId"
    for key share of devices
  `.execute(db);
}

/** A ticket only says that Expo took a push. Its receipt says whether Apple or Google did. */
export async function checkReceipts(scope: Scope): Promise<void> {
  const { db, now } = scope;
  await db
    .deleteFrom('pushTickets')
    .where('checkAt', '<=', now)
    .where('sentAt', '<', new Date(+now - KEPT_FOR))
    .execute();
  while (await checkBatch(scope));
}

async function checkBatch(scope: Scope): Promise<boolean> {
  const { db, now, log } = scope;
  const due = db
    .selectFrom('pushTickets')
    .select('id')
    .where('checkAt', '<=', now)
    .limit(AT_ONCE)
    .forUpdate()
    .skipLocked();
  const tickets = await db
    .updateTable('pushTickets')
    .set({ checkAt: new Date(+now + READY_AFTER) })
    .where('id', '=', sql<string>`any(array(${due}))`)
    .returningAll()
    .execute();
  if (tickets.length === 0) return false;

  const receipts = await scope.notifier.receipts(tickets.map(({ id }) => id));
  for (const ticket of tickets) {
    const outcome = receipts.get(ticket.id);
    if (!outcome || outcome.status === 'sent') continue;
    log.warn({ notificationId: ticket.notificationId, ...outcome }, 'a push did not arrive');
    if (outcome.status === 'gone') {
      await db
        .deleteFrom('devices')
        .where('id', '=', ticket.deviceId)
        // Registered again since: the app is back, and its token alive.
        .where('updatedAt', '<=', ticket.sentAt)
        .execute();
    }
    await queueAgain(scope, ticket, { byMail: outcome.status === 'refused' });
  }
  if (receipts.size > 0) {
    await db
      .deleteFrom('pushTickets')
      .where('id', 'in', [...receipts.keys()])
      .execute();
  }
  return true;
}

/** It goes to that device again, or by mail if the device is gone or would refuse it once more. */
async function queueAgain(
  { db, now }: Scope,
  { notificationId, deviceId }: { notificationId: number; deviceId: string },
  { byMail }: { byMail: boolean },
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ pushedTo: sql`array_remove(pushed_to, ${deviceId})`, deliverAt: now, byMail })
    .where('id', '=', notificationId)
    .where('byMail', '=', false)
    .where('readAt', 'is', null)
    .execute();
}
