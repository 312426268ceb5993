import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { AtRest } from '@/ui/at-rest';
import { Card } from '@/ui/card';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { BillLine } from './bill-line';
import { ChosenLook } from './chosen-look';
import { OtherAvatar } from './other-avatar';
import { RequestAnswer } from './request-answer';
import { StandingBadge } from './status-badge';
import { useOtherParty } from './use-other-party';
import { useSummary } from './use-summary';

/** Enough to answer a request without opening it. `rank` is its place in the list. */
export function RequestCard({ booking, rank }: { booking: Booking; rank: number }): ReactNode {
  const { name } = useOtherParty(booking);
  const day = useFormat().day(booking.startAt);
  const { hours, localStart, service, forWhom, extras, place, price } = useSummary(booking);
  const details = [
    localStart,
    joined(service, ...booking.addOns.map((addOn) => addOn.name), forWhom),
    ...extras,
    booking.place === 'client' && joined(place, booking.town),
  ];
  return (
    <Card gap="md" style={{ flexGrow: 1, paddingTop: 0 }}>
      <Stack style={{ flexGrow: 1 }}>
        <ListRow
          strong
          href={`/bookings/${booking.id}`}
          leading={<OtherAvatar booking={booking} />}
          title={name}
        >
          <StandingBadge booking={booking} />
        </ListRow>
        <Stack gap="xxs">
          <BillLine strong label={joined(day, hours)} amount={price} />
          {details.filter(Boolean).map((detail, index) => (
            <Text key={index} variant="small" muted>
              {detail}
            </Text>
          ))}
          {booking.note ? (
            <Text variant="small" numberOfLines={3}>
              {booking.note}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      {booking.look && <ChosenLook photo={booking.look} />}
      <AtRest rank={rank}>
        <RequestAnswer booking={booking} />
      </AtRest>
    </Card>
  );
}
