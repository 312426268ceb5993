import type { Booking } from '@tresse/contract/bookings/schemas';

import { useFormat } from '@/platform/i18n/use-format';

export function useDeadline({ deadlineAt }: Booking): string {
  const format = useFormat();
  return deadlineAt ? format.dateTime(deadlineAt, 'long') : '';
}
