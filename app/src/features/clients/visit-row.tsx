import type { Booking } from '@tresse/contract/bookings/schemas';
import { visitName } from '@tresse/contract/bookings/visit-name';
import type { ReactNode } from 'react';

import { StandingBadge } from '@/features/bookings/status-badge';
import { useOtherParty } from '@/features/bookings/use-other-party';
import { useSummary } from '@/features/bookings/use-summary';
import { useFormat } from '@/platform/i18n/use-format';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';

interface VisitRowProps {
  booking: Booking;
  /** In a list of several people's visits, which then leads with the name. */
  named?: boolean;
}

/** A visit as a line of her accounts. */
export function VisitRow({ booking, named }: VisitRowProps): ReactNode {
  const { id, status, startAt, timezone } = booking;
  const format = useFormat(timezone);
  const { name } = useOtherParty(booking);
  const { service, forWhom, extras, price } = useSummary(booking);
  const day = format.day(startAt, 'dayMonthYear');
  const when = joined(day, format.time(startAt));
  const counts = status === 'completed' || status === 'confirmed' || status === 'requested';
  return (
    <ListRow
      href={`/bookings/${id}`}
      title={named ? name : service}
      subtitle={
        named
          ? joined(day, visitName(booking))
          : [forWhom, ...extras, when].filter(Boolean).join('\n')
      }
      value={counts ? price : undefined}
    >
      {status !== 'completed' && <StandingBadge booking={booking} />}
    </ListRow>
  );
}
