import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { Avatar } from '@/ui/avatar';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { DateTile } from './date-tile';
import { StandingBadge } from './status-badge';
import { useOtherParty } from './use-other-party';
import { useSummary } from './use-summary';

interface BookingRowProps {
  booking: Booking;
  /** In a list of one day's visits, which then leads with the hours. */
  withinDay?: boolean;
}

export function BookingRow({ booking, withinDay }: BookingRowProps): ReactNode {
  const format = useFormat();
  const { name, photo } = useOtherParty(booking);
  const { day, hours, localStart, service, forWhom } = useSummary(booking);
  const when = withinDay ? hours : joined(day, format.time(booking.startAt));
  return (
    <ListRow
      strong
      href={`/bookings/${booking.id}`}
      leading={withinDay ? <Avatar name={name} photo={photo} /> : <DateTile at={booking.startAt} />}
      title={withinDay ? joined(when, name) : service}
      subtitle={joined(withinDay ? service : name, forWhom)}
    >
      {!withinDay && (
        <Text variant="small" muted>
          {when}
        </Text>
      )}
      {localStart && (
        <Text variant="small" muted>
          {localStart}
        </Text>
      )}
      <StandingBadge booking={booking} />
    </ListRow>
  );
}
