import { WEEK } from '@tresse/contract/durations';
import { styleDueAt } from '@tresse/contract/services/style-due';
import { sql } from 'kysely';

import { enqueue } from '../../platform/jobs/queue';
import { inTransaction, type Scope } from '../../platform/scope';
import { eitherBlocks } from '../accounts/blocked';
import { notify } from '../notifications/notify';

/** Past this, as after a long outage, the style has been redone or taken out. */
const TOO_LATE = 2 * WEEK;

/** Nudges the client of a completed visit once, when its service's wear time has run out. */
export function nudgeWhenDue(scope: Scope, { bookingId }: { bookingId: string }): Promise<void> {
  return inTransaction(scope, async (scope) => {
    const visit = await lockVisit(scope, bookingId);
    if (!visit?.redoAfterWeeks) return;

    // The wear time is read at each run, so a longer one set meanwhile puts the nudge off.
    const runAt = styleDueAt(visit.startAt, visit.redoAfterWeeks);
    if (runAt > scope.now) {
      const key = `style-due:${bookingId}`;
      await enqueue(scope, 'waitlist.styleDue', { bookingId }, { runAt, key });
    } else if (+scope.now - +runAt < TOO_LATE && (await isWelcome(scope, bookingId))) {
      await notify(scope, { userId: visit.clientId, kind: 'style_due', bookingId });
    }
  });
}

const lockVisit = ({ db }: Scope, id: string) =>
  db
    .selectFrom('bookings')
    .innerJoin('services', 'services.id', 'bookings.serviceId')
    .select(['bookings.clientId', 'bookings.startAt', 'services.redoAfterWeeks'])
    .where('bookings.id', '=', id)
    .where('bookings.status', '=', 'completed')
    .where('bookings.clientId', 'is not', null)
    .forNoKeyUpdate('bookings')
    .$narrowType<{ clientId: string }>()
    .executeTakeFirst();

const HAS_THE_SKILL = sql<boolean>`(later.skill = visit.skill or exists (
  select from jsonb_array_elements(later.extras) extra
  join services on services.id = (extra ->> 'serviceId')::uuid
  where services.skill = visit.skill
))`;

/** She can book it again, has not been nudged, and has not seen to it already, here or elsewhere. */
async function isWelcome({ db }: Scope, id: string): Promise<boolean> {
  const found = await db
    .selectFrom('bookings as visit')
    .innerJoin('listedProviders', 'listedProviders.userId', 'visit.providerId')
    .innerJoin('services', 'services.id', 'visit.serviceId')
    .innerJoin('users as client', 'client.id', 'visit.clientId')
    .select('visit.id')
    .where('visit.id', '=', id)
    .where('services.active', '=', true)
    .where('client.suspendedAt', 'is', null)
    .where('client.deletedAt', 'is', null)
    .where(({ exists, not, or, selectFrom }) =>
      not(
        or([
          eitherBlocks('visit.clientId', 'visit.providerId'),
          exists(
            selectFrom('notifications')
              .whereRef('notifications.userId', '=', 'visit.clientId')
              .whereRef('notifications.bookingId', '=', 'visit.id')
              .where('notifications.kind', '=', 'style_due'),
          ),
          exists(
            selectFrom('bookings as later')
              .whereRef('later.clientId', '=', 'visit.clientId')
              .whereRef('later.startAt', '>', 'visit.startAt')
              .where(HAS_THE_SKILL)
              .where('later.status', 'in', ['requested', 'confirmed', 'completed']),
          ),
        ]),
      ),
    )
    .executeTakeFirst();
  return found !== undefined;
}
