import { HOUR } from '@tresse/contract/durations';

import { cancelJobs, enqueueAll, type JobRequest } from '../../platform/jobs/queue';
import type { Scope } from '../../platform/scope';
import type { StoredBooking } from './stored';

type Planned = Pick<
  StoredBooking,
  'id' | 'providerId' | 'clientId' | 'status' | 'startAt' | 'deadlineAt'
>;

const LEAD_TIMES = [
  { kind: 'h24', before: 24 * HOUR },
  { kind: 'h2', before: 2 * HOUR },
] as const;

const keyOf = (id: string, kind: 'deadline' | 'h24' | 'h2'): string => `booking:${id}:${kind}`;

/** Sets up the deadline and the reminders that the booking's status and start call for. */
export async function planAhead(scope: Scope, booking: Planned): Promise<void> {
  await writeReminders(scope, booking);
  await enqueueAll(scope, jobsOf(booking, scope.now));
}

export async function writeReminders({ db, now }: Scope, booking: Planned): Promise<void> {
  const reminders = comingReminders(booking, now);
  if (reminders.length > 0) await db.insertInto('reminders').values(reminders).execute();
}

export function jobsOf(booking: Planned, now: Date): JobRequest[] {
  const { id, providerId, deadlineAt } = booking;
  if (!deadlineAt) return [];
  return [
    {
      name: 'bookings.deadline',
      payload: { providerId },
      runAt: deadlineAt,
      key: keyOf(id, 'deadline'),
    },
    ...comingReminders(booking, now).map(({ kind, sendAt }): JobRequest => ({
      name: 'bookings.reminder',
      payload: {},
      runAt: sendAt,
      key: keyOf(id, kind),
    })),
  ];
}

export async function dropPlans(scope: Scope, booking: Planned): Promise<void> {
  const { id } = booking;
  const reminders = remindersOf(booking);
  if (reminders.length > 0)
    await scope.db.deleteFrom('reminders').where('bookingId', '=', id).execute();
  await cancelJobs(scope, [keyOf(id, 'deadline'), ...reminders.map(({ kind }) => keyOf(id, kind))]);
}

function remindersOf({ id, clientId, status, startAt }: Planned) {
  if (status !== 'confirmed' || !clientId) return [];
  return LEAD_TIMES.map(({ kind, before }) => ({
    bookingId: id,
    kind,
    sendAt: new Date(+startAt - before),
  }));
}

const comingReminders = (booking: Planned, now: Date) =>
  remindersOf(booking).filter(({ sendAt }) => sendAt >= now);
