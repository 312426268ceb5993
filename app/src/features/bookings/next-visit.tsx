import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { daysBetween } from '@tresse/contract/time/dates';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Icon } from '@/ui/icon';
import { joined } from '@/ui/joined';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { DateTile } from './date-tile';
import { OtherAvatar } from './other-avatar';
import { ComingButton, DirectionsButton, MessageButton } from './shortcuts';
import { StandingBadge } from './status-badge';
import { useOtherParty } from './use-other-party';
import { useSummary } from './use-summary';

export function NextVisit({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { name } = useOtherParty(booking);
  const { day, hours, localStart, suggestion, service, forWhom, extras, place, address, price } =
    useSummary(booking);
  // Read now, so that it opens on the way there with no network.
  api.getBooking.useQuery({ id: booking.id });
  const days = daysBetween(format.localDate(useNow()), format.localDate(booking.startAt));
  const inDays = t({ message: plural(days, { one: 'Tomorrow', other: 'In # days' }) });

  return (
    <Card gap="lg">
      <Touchable href={`/bookings/${booking.id}`} feedback="fade" style={{ gap: space.lg }}>
        <Row gap="lg">
          <DateTile large booking={booking} />
          <Stack grow gap="xxs">
            <Row justify="space-between">
              <Text variant="small" strong color="accent">
                {days > 0 ? inDays : t`Today`}
              </Text>
              <Icon icon={ChevronRight} color="inkMuted" />
            </Row>
            <Text variant="heading">{day}</Text>
            <Text>{joined(hours, price)}</Text>
            {localStart && (
              <Text variant="small" muted>
                {localStart}
              </Text>
            )}
          </Stack>
        </Row>
        <Divider />
        <Row gap="md" align="flex-start">
          <OtherAvatar booking={booking} />
          <Stack grow gap="xxs">
            <Text variant="name">{name}</Text>
            <Text variant="small">{[joined(service, forWhom), ...extras].join('\n')}</Text>
            <Text variant="small" muted>
              {joined(place, address)}
            </Text>
            {suggestion && <Text variant="small">{suggestion}</Text>}
            <StandingBadge booking={booking} />
          </Stack>
        </Row>
      </Touchable>
      <Row wrap gap="sm">
        <ComingButton booking={booking} />
        <MessageButton booking={booking} />
        <DirectionsButton booking={booking} />
      </Row>
    </Card>
  );
}
