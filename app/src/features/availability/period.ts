import type { TimeOff } from '@tresse/contract/availability/schemas';
import { instantAt } from '@tresse/contract/time/zones';
import { addDays } from '@tresse/contract/time/dates';

import type { Format } from '@/platform/i18n/use-format';

/** `Mon 8 Mar, 12:00 – 13:00`, or only the days when it runs from midnight to midnight. */
export function periodInWords({ startAt, endAt }: TimeOff, format: Format): string {
  const first = format.localDate(startAt);
  const last = format.localDate(Date.parse(endAt) - 1);
  const opens = (date: string, instant: string) =>
    Date.parse(instantAt(date, '00:00', format.zone)) === Date.parse(instant);
  const endsAtMidnight = opens(addDays(last, 1), endAt);

  if (opens(first, startAt) && endsAtMidnight) {
    return [...new Set([first, last])].map((date) => format.date(date)).join(' – ');
  }
  const end = endsAtMidnight ? '24:00' : format.time(endAt);
  const start = `${format.date(first)}, ${format.time(startAt)}`;
  return first === last ? `${start} – ${end}` : `${start} – ${format.date(last)}, ${end}`;
}
