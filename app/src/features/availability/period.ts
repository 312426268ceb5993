import type { TimeOff } from '@tresse/contract/availability/schemas';
import { addDays } from '@tresse/contract/time/dates';
import { instantAt, localDateOf, wallTimeOf } from '@tresse/contract/time/zones';

import type { Format } from '@/platform/i18n/use-format';
import { timeSpan, unbroken } from '@/ui/joined';

import type { Times } from './time-range';

/** Time off as she picks it: its first and last days, and the times on those days. */
export interface Period {
  days: { from: string; to: string };
  wholeDays: boolean;
  times: Times;
}

type Span = Pick<TimeOff, 'startAt' | 'endAt'>;

export function periodOf({ startAt, endAt }: Span, zone: string): Period {
  const from = localDateOf(startAt, zone);
  const to = localDateOf(Date.parse(endAt) - 1, zone);
  const opens = (date: string, instant: string) =>
    Date.parse(instantAt(date, '00:00', zone)) === Date.parse(instant);
  const endsAtMidnight = opens(addDays(to, 1), endAt);
  return {
    days: { from, to },
    wholeDays: opens(from, startAt) && endsAtMidnight,
    times: {
      start: wallTimeOf(startAt, zone),
      end: endsAtMidnight ? '24:00' : wallTimeOf(endAt, zone),
    },
  };
}

/** `Mon 8 Mar, 12:00 – 13:00`, or only the days when it runs from midnight to midnight. */
export function periodInWords(timeOff: Span, format: Format): string {
  const { days, wholeDays, times } = periodOf(timeOff, format.zone);
  const [first, last] = [unbroken(format.date(days.from)), unbroken(format.date(days.to))];
  const isOneDay = days.from === days.to;
  if (wholeDays) return isOneDay ? first : `${first} – ${last}`;
  if (isOneDay) return `${first}, ${timeSpan(times.start, times.end)}`;
  return `${first}, ${times.start} – ${last}, ${times.end}`;
}
