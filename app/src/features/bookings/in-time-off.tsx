import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { Notice } from '@/ui/notice';

/** For the stylist, who may have taken the time off since the booking was made. */
export function InTimeOff({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const timeOff = api.listTimeOff.useQuery().data?.items ?? [];
  const isInside = timeOff.some(({ clashes }) => clashes.some(({ id }) => id === booking.id));
  const message =
    booking.place === 'client'
      ? t`With travel, this runs into your time off.`
      : t`This is during your time off.`;
  return isInside && <Notice tone="caution" message={message} />;
}
