import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { DateTile } from './date-tile';
import { OtherAvatar } from './other-avatar';
import { StandingBadge } from './status-badge';
import { useOtherParty } from './use-other-party';
import { useSummary } from './use-summary';

interface BookingRowProps {
  booking: Booking;
  /** In a list of one day's visits, which then leads with the hours. */
  withinDay?: boolean;
  /** Among different clients' visits, which a stylist finds by name. */
  byName?: boolean;
  /** By default, the device's. */
  zone?: string;
}

export function BookingRow({ booking, withinDay, byName, zone }: BookingRowProps): ReactNode {
  const format = useFormat(zone);
  const { name } = useOtherParty(booking);
  const { day, hours, localStart, suggestion, service, forWhom, extras, place } = useSummary(
    booking,
    zone,
  );
  const { title, leading, lines } = withinDay
    ? {
        title: joined(hours, name),
        leading: <OtherAvatar booking={booking} />,
        lines: [
          joined(service, forWhom),
          ...extras,
          booking.place === 'client' && joined(place, booking.town),
        ],
      }
    : {
        title: byName ? name : booking.serviceName,
        leading: <DateTile booking={booking} />,
        lines: [
          joined(byName ? service : booking.variantName, forWhom),
          ...extras,
          !byName && name,
          joined(day, format.time(booking.startAt)),
        ],
      };
  return (
    <ListRow strong href={`/bookings/${booking.id}`} leading={leading} title={title}>
      {[...lines, localStart, suggestion].filter(Boolean).map((line, index) => (
        <Text key={index} variant="small" muted>
          {line}
        </Text>
      ))}
      <StandingBadge booking={booking} />
    </ListRow>
  );
}
