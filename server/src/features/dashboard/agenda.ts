import type { Dashboard } from '@tresse/contract/dashboard/schemas';
import { addDays } from '@tresse/contract/time/dates';
import { sql } from 'kysely';

import type { Answer } from '../../platform/http/route';
import type { Call } from '../../platform/scope';
import { startOfDate } from '../availability/zone';
import { present, type JoinedBooking } from '../bookings/present';
import { inView, joinedBookings } from '../bookings/queries';

const REQUESTS_SHOWN = 3;
const FOLLOW_UPS_SHOWN = 20;

export async function waitingRequests({
  caller,
  db,
  now,
}: Call): Promise<Answer<Pick<Dashboard, 'requests' | 'requestCount'>>> {
  const rows = await joinedBookings(db)
    .select((eb) => eb.cast<number>(eb.fn.countAll().over(), 'integer').as('total'))
    .where('bookings.providerId', '=', caller.id)
    .where(inView('requests', now))
    .orderBy('bookings.deadlineAt')
    .orderBy('bookings.id')
    .limit(REQUESTS_SHOWN)
    .execute();
  return {
    requestCount: rows[0]?.total ?? 0,
    requests: rows.map((row) => present(row, 'provider', now)),
  };
}

export async function dayAndFollowUps(
  { caller, db, now }: Call,
  { timezone, date }: Pick<Dashboard, 'timezone' | 'date'>,
): Promise<Answer<Pick<Dashboard, 'today' | 'disputes' | 'followUps' | 'moves'>>> {
  const [dawn, midnight] = [startOfDate(timezone, date), startOfDate(timezone, addDays(date, 1))];
  const hers = joinedBookings(db)
    .where('bookings.providerId', '=', caller.id)
    .orderBy('bookings.startAt');
  const open = hers
    .where('bookings.status', '=', 'confirmed')
    .where('bookings.deadlineAt', '>', now);
  const openDisputes = sql`
    select subject_id from reports
    where reported_id = ${caller.id} and subject = 'no_show' and outcome is null`;

  const [today, disputes, followUps, moves] = await Promise.all([
    hers
      .where('bookings.status', 'in', ['confirmed', 'completed', 'no_show'])
      .where('bookings.startAt', '>=', dawn)
      .where('bookings.startAt', '<', midnight)
      .execute(),
    hers
      .where('bookings.id', '=', sql<string>`any(array(${openDisputes}))`)
      .limit(FOLLOW_UPS_SHOWN)
      .execute(),
    open
      .where((eb) =>
        eb.or([
          eb('bookings.startAt', '<', dawn),
          eb('bookings.startAt', '>=', midnight).and('bookings.attendance', '=', 'asked'),
        ]),
      )
      .limit(FOLLOW_UPS_SHOWN)
      .execute(),
    open.where('bookings.proposedBy', '=', 'client').execute(),
  ]);
  const shown = (rows: JoinedBooking[]) => rows.map((row) => present(row, 'provider', now));
  return {
    today: shown(today),
    disputes: shown(disputes),
    followUps: shown(followUps),
    moves: shown(moves).filter(({ actions }) => actions.includes('accept-move')),
  };
}
