import { proposedStart } from '@tresse/contract/bookings/lifecycle';

import { inTransaction, type Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { notify } from '../notifications/notify';

const BATCH = 500;

export async function sendDueReminders(scope: Scope): Promise<void> {
  while ((await inTransaction(scope, sendBatch)) === BATCH);
}

async function sendBatch(scope: Scope): Promise<number> {
  const { db, now } = scope;
  // Holding the booking keeps a cancellation or a move from slipping in before the notice is written.
  const due = await db
    .selectFrom('reminders')
    .innerJoin('bookings', 'bookings.id', 'reminders.bookingId')
    .select(['bookingId', 'kind', 'clientId', 'providerId', 'startAt'])
    .select(['proposedBy', 'proposedStartAt'])
    .where('sentAt', 'is', null)
    .where('sendAt', '<=', now)
    .orderBy('sendAt')
    .limit(BATCH)
    .forNoKeyUpdate(['bookings', 'reminders'])
    .skipLocked()
    .$narrowType<{ clientId: string }>()
    .execute();
  if (due.length === 0) return 0;

  await db
    .updateTable('reminders')
    .set({ sentAt: now })
    .where((eb) =>
      eb(
        eb.refTuple('bookingId', 'kind'),
        'in',
        due.map(({ bookingId, kind }) => eb.tuple(bookingId, kind)),
      ),
    )
    .execute();

  const inTime = due.filter(({ startAt }) => now < startAt);
  // Beside a suggested time, the reminder goes without its question.
  const asked = inTime.filter((visit) => visit.kind === 'h24' && !proposedStart(visit, now));
  if (asked.length > 0) {
    await db
      .updateTable('bookings')
      .set({ attendance: 'asked' })
      .where(
        'id',
        'in',
        asked.map(({ bookingId }) => bookingId),
      )
      .execute();
    await announce(
      scope,
      asked.map(({ providerId }) => providerId),
      ['bookings'],
    );
  }
  await notify(
    scope,
    inTime.map(({ bookingId, kind, clientId }) => ({
      userId: clientId,
      kind: `reminder_${kind}` as const,
      bookingId,
    })),
  );
  // She can still cancel a visit that she cannot keep, but only until it starts.
  const unanswered = inTime.filter(
    (visit) => visit.proposedBy === 'provider' && proposedStart(visit, now),
  );
  await notify(
    scope,
    unanswered.map(({ bookingId, providerId }) => ({
      userId: providerId,
      kind: 'move_unanswered' as const,
      bookingId,
    })),
  );
  return due.length;
}
