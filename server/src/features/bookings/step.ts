import {
  deadlineOf,
  isOpen,
  stepFor,
  type Action,
  type Actor,
  type KnownStep,
} from '@tresse/contract/bookings/lifecycle';
import type { Updateable } from 'kysely';

import type { Bookings } from '../../platform/db/schema.generated';
import { enqueue } from '../../platform/jobs/queue';
import { Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';
import { diaryChanged } from '../providers/diary-changed';
import { dropPlans, planAhead } from './plan';
import type { Held, StoredBooking } from './stored';
import { tell } from './tell';

type Changes = Omit<Updateable<Bookings>, 'status'>;

const SHOWN_IN_CALENDARS: (keyof Changes)[] = ['endAt', 'serviceName', 'place', 'town'];

export const NO_PROPOSAL = { proposedStartAt: null, proposedBy: null };

export interface Particulars {
  /** What changes besides the status and all that follows from it. */
  changes?: Changes;
  /** When it happened, if not now: a deadline that the job was late for. */
  at?: Date;
  /** Who the history names, when someone else acts in a side's place. */
  recordedAs?: Actor;
}

export function requireStep(
  scope: Scope,
  booking: StoredBooking,
  actor: Actor,
  action: Action,
): KnownStep {
  const step = stepFor(booking, actor, action, scope.now);
  if (!step) throw new Refusal('not_possible');
  return step;
}

/** Takes a step of the lifecycle, or refuses. The booking's diary must be locked. */
export function takeStep(
  scope: Scope,
  booking: StoredBooking,
  actor: Actor,
  action: Action,
  particulars?: Particulars,
): Promise<void> {
  return applyStep(scope, booking, actor, requireStep(scope, booking, actor, action), particulars);
}

export async function applyStep(
  scope: Scope,
  before: StoredBooking,
  actor: Actor,
  step: KnownStep,
  { changes = {}, at = scope.now, recordedAs = actor }: Particulars = {},
): Promise<void> {
  const update = { ...changes, ...consequences(before, step, at, changes) };
  const after = { ...before, ...update };
  await scope.db.updateTable('bookings').set(update).where('id', '=', before.id).execute();

  if (step.event) {
    await scope.db
      .insertInto('bookingEvents')
      .values({
        bookingId: before.id,
        at,
        actor: recordedAs,
        kind: step.event,
        startAt: changes.startAt ?? changes.proposedStartAt ?? null,
        amountCents: step.to === 'completed' ? after.paidCents : (changes.paidCents ?? null),
      })
      .execute();
  }
  if (step.to || +after.endAt !== +before.endAt) {
    await dropPlans(scope, before);
    await planAhead(scope, after);
  }
  if (freesTime(before, after, scope.now)) await diaryChanged(scope, before.providerId);
  if (step.to === 'completed' && after.clientId) {
    await enqueue(scope, 'waitlist.styleDue', { bookingId: before.id });
  }
  await tell(scope, after, actor, step.tells);
}

/** It has ended while it still held time, or it has moved or shrunk. */
const freesTime = (before: Held, after: Held & { deadlineAt: Date | null }, now: Date): boolean =>
  (!isOpen(after) && before.blockedUntil > now) ||
  after.blockedFrom > before.blockedFrom ||
  after.blockedUntil < before.blockedUntil;

/** The columns that follow from a step. Reads use it too, for a deadline whose job has not run yet. */
export function consequences(
  before: StoredBooking,
  step: KnownStep,
  at: Date,
  changes: Changes = {},
) {
  const status = step.to ?? before.status;
  const statusChangedAt = step.to ? at : before.statusChangedAt;
  const isNews = step.to !== undefined || changes.startAt !== undefined;
  return {
    ...(isNews && NO_PROPOSAL),
    status,
    statusChangedAt,
    deadlineAt: deadlineOf({ ...before, ...changes, status, statusChangedAt }),
    expired: before.expired || step.event === 'expired',
    paidCents:
      status === 'completed' ? (changes.paidCents ?? before.paidCents ?? before.priceCents) : null,
    revision:
      before.revision + Number(isNews || SHOWN_IN_CALENDARS.some((column) => column in changes)),
  };
}
