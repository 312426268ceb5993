import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import { Notice } from '@/ui/notice';

import { useSummary } from './use-summary';

/** For a reader whose clock is not the stylist's. */
export function LocalStart({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const { localStart } = useSummary(booking);
  if (!localStart) return null;
  return (
    <Notice
      icon={Globe}
      message={t`Times are in your time zone. Local start time: ${localStart}.`}
    />
  );
}
