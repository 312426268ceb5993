import { DAY, HOUR, MINUTE, SECOND } from '@tresse/contract/durations';
import { sql } from 'kysely';

import { prepared, unseen, type Param } from '../../platform/db/prepared';
import type { Scope } from '../../platform/scope';
import { describedNotifications, type Described } from './queries';

/** Longer than any send can take. A process that dies holding a claim delays it by this much. */
const CLAIMED_FOR = 2 * MINUTE;
const FIRST_RETRY_AFTER = 5 * SECOND;
const LONGEST_RETRY_AFTER = 10 * MINUTE;
const GIVE_UP_AFTER = 3 * DAY;

const REMINDER_LEADS: Partial<Record<Described['kind'], number>> = {
  reminder_h24: 24 * HOUR,
  reminder_h2: 2 * HOUR,
};

const CANCELLATIONS: Described['kind'][] = ['booking_cancelled', 'no_show_lifted'];

/**
 * Hands the due notifications of one way of sending to `send`, a batch at a time, until none is
 * left. `send` settles each with `finish`, `retry` or `passToMail`. No two processes get the same.
 */
export async function drain(
  scope: Scope,
  { byMail, batchSize }: { byMail: boolean; batchSize: number },
  send: (rows: Described[]) => Promise<void>,
): Promise<void> {
  // A long backlog goes in several runs, so that `scope.now` stays close to the truth.
  for (let batch = 0; batch < 20; batch++) {
    const ids = await claim(scope, byMail, batchSize);
    if (ids.length === 0) return;
    const rows = await describe(scope.db, { ids });
    const wanted = rows.filter((row) => isWanted(row, scope.now));
    await finish(
      scope,
      rows.filter((row) => !wanted.includes(row)),
    );
    if (wanted.length > 0) await send(wanted);
  }
}

const describe = prepared((db, param: Param<{ ids: number[] }>) =>
  describedNotifications(db)
    .where('notifications.id', '=', sql<number>`any(${unseen(param('ids'), 'bigint[]')})`)
    .orderBy('notifications.id'),
);

async function claim({ db, now }: Scope, byMail: boolean, limit: number): Promise<number[]> {
  const due = db
    .selectFrom('notifications')
    .select('id')
    .where('byMail', '=', byMail)
    .where('deliverAt', '<=', now)
    .orderBy('deliverAt')
    .limit(limit)
    .forUpdate()
    .skipLocked();
  const claimed = await db
    .updateTable('notifications')
    .set((eb) => ({ deliverAt: new Date(+now + CLAIMED_FOR), attempts: eb('attempts', '+', 1) }))
    .where('id', '=', sql<number>`any(array(${due}))`)
    .returning('id')
    .execute();
  return claimed.map(({ id }) => id);
}

/** When it is too late to be of use. A reminder is of none once the visit has begun. */
export function expiryOf(row: Described): Date {
  return REMINDER_LEADS[row.kind] && row.startAt
    ? row.startAt
    : new Date(+row.createdAt + GIVE_UP_AFTER);
}

function isWanted(row: Described, now: Date): boolean {
  if (!row.notificationsEnabled || row.email === null || now >= expiryOf(row)) return false;
  if (row.kind === 'message_received') return row.readAt === null;

  const lead = REMINDER_LEADS[row.kind];
  if (lead !== undefined) {
    const wasMovedAway = +(row.startAt ?? 0) - +row.createdAt > lead;
    return row.status === 'confirmed' && !wasMovedAway;
  }
  // A retried "confirmed" must not arrive after the "cancelled" that followed it.
  const isCancelled = row.status === 'cancelled_client' || row.status === 'cancelled_provider';
  return !(isCancelled && row.attempts > 1 && !CANCELLATIONS.includes(row.kind));
}

export async function finish(scope: Scope, rows: Described[]): Promise<void> {
  if (rows.length > 0) await update(scope, rows).set({ deliverAt: null }).execute();
}

export async function passToMail(scope: Scope, rows: Described[]): Promise<void> {
  if (rows.length === 0) return;
  await update(scope, rows)
    .set((eb) => ({ byMail: true, deliverAt: scope.now, attempts: eb('attempts', '-', 1) }))
    .execute();
}

export async function retry(scope: Scope, rows: Described[]): Promise<void> {
  if (rows.length === 0) return;
  const wait = sql`least(${FIRST_RETRY_AFTER} * 2 ^ least(attempts - 1, 20), ${LONGEST_RETRY_AFTER})`;
  await update(scope, rows)
    .set({ deliverAt: sql`${scope.now}::timestamptz + ${wait} * interval '1 millisecond'` })
    .execute();
}

function update({ db }: Scope, rows: Described[]) {
  return db.updateTable('notifications').where(
    'id',
    'in',
    rows.map(({ id }) => id),
  );
}
