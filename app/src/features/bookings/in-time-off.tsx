import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { Notice } from '@/ui/notice';

/** For the stylist, who may have taken the time off since the booking was made. */
export function InTimeOff({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const timeOff = api.listTimeOff.useQuery().data?.items ?? [];
  const met = timeOff.filter(({ clashes }) => clashes.some(({ id }) => id === booking.id));
  if (met.length === 0) return null;
  const message = met.some(
    ({ startAt, endAt }) => startAt < booking.endAt && booking.startAt < endAt,
  )
    ? t`This is during your time off.`
    : t`With travel, this runs into your time off.`;
  return <Notice tone="caution" message={message} />;
}
