import { useLingui } from '@lingui/react/macro';
import type { BookingDetail } from '@tresse/contract/bookings/schemas';
import { clocksAgree, zoneName } from '@tresse/contract/time/zones';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { homeOf } from '@/features/navigation/home';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { useMe } from '@/platform/session/session';
import { openDirections } from '@/platform/sharing/links';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { BookingActions } from './booking-actions';
import { StatusBadge } from './booking-row';

export function BookingScreen(): ReactNode {
  const { t } = useLingui();
  const me = useMe();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = api.getBooking.useQuery({ id });
  return (
    <Screen title={t`Appointment`} back={me?.role === 'client' ? '/appointments' : homeOf(me)}>
      <QueryView
        query={query}
        loading={<SkeletonRows />}
        failed={t`Could not load this appointment`}
        empty={null}
      >
        {(booking) => <Facts booking={booking} isHers={me?.id === booking.providerId} />}
      </QueryView>
    </Screen>
  );
}

function Facts({ booking, isHers }: { booking: BookingDetail; isHers: boolean }) {
  const { t } = useLingui();
  const format = useFormat();
  const { startAt, addressText, timezone, forName } = booking;
  const name = (isHers ? booking.clientName : booking.providerName) ?? t`Deleted account`;
  const reason = booking.declineReason ?? booking.cancelReason;
  const zone = zoneName(timezone);
  return (
    <>
      <Stack gap="sm">
        <StatusBadge booking={booking} />
        <Text variant="title">{format.day(startAt, 'long')}</Text>
        <Text>{`${format.time(startAt)} – ${format.time(booking.endAt)} · ${format.duration(booking.durationMin)}`}</Text>
      </Stack>
      {!clocksAgree(startAt, format.zone, timezone) && (
        <Notice message={t`Times are in your time zone. The stylist is on ${zone} time.`} />
      )}
      {reason ? <Notice tone="caution" message={reason} /> : null}
      <Ruled>
        <ListRow
          strong
          title={name}
          subtitle={forName ? t`For ${forName}` : undefined}
          leading={
            <Avatar name={name} photo={isHers ? booking.clientPhoto : booking.providerPhoto} />
          }
          href={isHers ? undefined : `/stylists/${booking.providerId}`}
        />
        <ListRow
          title={booking.serviceName}
          subtitle={[booking.variantName, ...booking.addOns.map((addOn) => addOn.name)]
            .filter(Boolean)
            .join(' · ')}
          value={format.price(booking.paidCents ?? booking.priceCents, booking.currency)}
        />
        <ListRow
          title={booking.place === 'salon' ? t`At the stylist’s` : t`At the client’s home`}
          subtitle={addressText ?? booking.town ?? undefined}
          trailing={
            addressText ? (
              <Button
                compact
                variant="quiet"
                label={t`Directions`}
                onPress={() => void openDirections(addressText)}
              />
            ) : undefined
          }
        />
        {booking.note ? <ListRow title={t`Note for the stylist`} subtitle={booking.note} /> : null}
        {booking.preparation && !isHers ? (
          <ListRow title={t`Before you come`} subtitle={booking.preparation} />
        ) : null}
      </Ruled>
      <PhotoStrip photos={booking.photos} />
      <BookingActions booking={booking} />
    </>
  );
}
