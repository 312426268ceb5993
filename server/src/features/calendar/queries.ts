import { MAX_CALENDAR_DAYS } from '@tresse/contract/calendar/endpoints';
import { addDays, daysBetween } from '@tresse/contract/time/dates';

import { Refusal } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { startOfDate } from '../availability/zone';
import { present, type ShownBooking } from '../bookings/present';
import { joinedBookings } from '../bookings/queries';
import { holdsTimeBetween } from '../bookings/stored';
import { findOwnProvider } from '../providers/lock';

export async function getCalendar(
  call: Call,
  { from, to }: { from: string; to: string },
): Promise<{ timezone: string; bookings: ShownBooking[] }> {
  const { caller, db, now } = call;
  const days = daysBetween(from, to) + 1;
  if (days < 1) throw new Refusal('invalid', { fields: { to: { code: 'ends_before_start' } } });
  if (days > MAX_CALENDAR_DAYS)
    throw new Refusal('invalid', {
      fields: { to: { code: 'too_many', limit: MAX_CALENDAR_DAYS } },
    });

  const { timezone } = await findOwnProvider(call);
  const rows = await joinedBookings(db)
    .where('bookings.providerId', '=', caller.id)
    .where(holdsTimeBetween(startOfDate(timezone, from), startOfDate(timezone, addDays(to, 1))))
    .orderBy('bookings.startAt')
    .execute();
  return {
    timezone,
    bookings: rows.map((row) => present(row, 'provider', now)).filter(({ expired }) => !expired),
  };
}
