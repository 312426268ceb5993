import { useNow } from '@/platform/clock';
import { type Format, useFormat } from '@/platform/i18n/use-format';
import { useMe } from '@/platform/session/session';

/** A stylist's diary keeps the clock of her workplace, wherever her phone is. */
export function useHerTime(): { format: Format; now: number; today: string } {
  const format = useFormat(useMe()?.timezone);
  const now = useNow();
  return { format, now, today: format.localDate(now) };
}
