import { MAX_CALENDAR_DAYS } from '@tresse/contract/calendar/endpoints';
import type { Calendar } from '@tresse/contract/calendar/schemas';
import { addDays, daysBetween } from '@tresse/contract/time/dates';

import type { Answer } from '../../platform/http/route';
import { invalidField } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { startOfDate } from '../availability/zone';
import { present } from '../bookings/present';
import { joinedBookings } from '../bookings/queries';
import { holdsTimeBetween } from '../bookings/stored';
import { findOwnProvider } from '../providers/lock';
import { onTheClock } from '../providers/on-the-clock';

export async function getCalendar(
  call: Call,
  { from, to }: { from: string; to: string },
): Promise<Answer<Calendar>> {
  const { caller, db, now } = call;
  const days = daysBetween(from, to) + 1;
  if (days < 1) throw invalidField('to', 'ends_before_start');
  if (days > MAX_CALENDAR_DAYS) throw invalidField('to', 'too_many', MAX_CALENDAR_DAYS);

  const { timezone } = await findOwnProvider(call);
  const [start, end] = [startOfDate(timezone, from), startOfDate(timezone, addDays(to, 1))];
  const rows = await joinedBookings(db)
    .where('bookings.providerId', '=', caller.id)
    .where(holdsTimeBetween(start, end))
    .orderBy('bookings.startAt')
    .execute();
  const hours = await db
    .selectFrom('weeklyHours')
    .select(['weekday', 'startMinute', 'endMinute'])
    .where('providerId', '=', caller.id)
    .execute();
  const extraHours = await db
    .selectFrom('extraHours')
    .select(['id', 'date', 'startMinute', 'endMinute'])
    .where('providerId', '=', caller.id)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  const timeOff = await db
    .selectFrom('unavailability')
    .select(['id', 'startAt', 'endAt', 'note'])
    .where('providerId', '=', caller.id)
    .where('endAt', '>', start)
    .where('startAt', '<', end)
    .orderBy('startAt')
    .execute();
  return {
    timezone,
    bookings: rows.map((row) => present(row, 'provider', now)).filter(({ expired }) => !expired),
    hours: hours.map(onTheClock),
    extraHours: extraHours.map(onTheClock),
    timeOff,
  };
}
