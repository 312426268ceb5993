import { useLingui } from '@lingui/react/macro';
import { daysBetween } from '@tresse/contract/time/dates';

import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';

/** Words a past instant for a list: its time today, then its day, then its date. */
export function useRecency(): (instant: string) => string {
  const { t } = useLingui();
  const format = useFormat();
  const today = format.localDate(useNow());
  return (instant) => {
    const day = format.localDate(instant);
    const age = daysBetween(day, today);
    if (age <= 0) return format.time(instant);
    if (age === 1) return t`Yesterday`;
    return format.date(day, age < 7 ? 'weekday' : age < 300 ? 'dayMonth' : 'dayMonthYear');
  };
}
