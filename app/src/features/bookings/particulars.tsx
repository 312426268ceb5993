import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Booking, BookingDetail } from '@tresse/contract/bookings/schemas';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { PhotoStrip } from '@/features/photos/photo-strip';
import { useFormat } from '@/platform/i18n/use-format';
import { Avatar } from '@/ui/avatar';
import { Divider, Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { ChosenLook } from './chosen-look';
import { useOtherParty } from './use-other-party';
import { useSummary } from './use-summary';

/** Who, where, what and how much. */
export function Particulars({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useLingui();
  const { note, photos } = booking;
  return (
    <>
      <Ruled>
        <Party booking={booking} />
        <Place booking={booking} />
      </Ruled>
      <Bill booking={booking} />
      {booking.look && <ChosenLook photo={booking.look} />}
      {(note !== '' || photos.length > 0) && (
        <Section title={note ? t`Note for the stylist` : t`Inspiration photos`}>
          {note ? <Text selectable>{note}</Text> : null}
          <PhotoStrip photos={photos} />
        </Section>
      )}
      {booking.deadlineAt !== null && <Preparation booking={booking} />}
    </>
  );
}

function Party({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const { id, name, photo, side } = useOtherParty(booking);
  const link =
    side === 'provider'
      ? id && { href: `/stylists/${id}`, subtitle: t`See the profile` }
      : booking.bookEntryId && {
          href: `/clients/${booking.bookEntryId}`,
          subtitle: t`History and notes in your client book`,
        };
  return <ListRow strong title={name} leading={<Avatar name={name} photo={photo} />} {...link} />;
}

function Place({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const { place, address } = useSummary(booking);
  return (
    <ListRow icon={booking.place === 'salon' ? MapPin : House} title={place} subtitle={address}>
      {!booking.addressText && booking.status === 'requested' && (
        <Text variant="small" muted>{t`The address is shown once the request is accepted.`}</Text>
      )}
    </ListRow>
  );
}

function Bill({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const format = useFormat();
  const { service, forWhom } = useSummary(booking);
  const { addOns, homeVisitFeeCents, paidCents, priceCents } = booking;
  const price = (cents: number) => format.price(cents, booking.currency);
  const extras = [
    ...addOns,
    ...(homeVisitFeeCents > 0 ? [{ name: t`Travel fee`, priceCents: homeVisitFeeCents }] : []),
  ];
  const baseCents = extras.reduce((rest, extra) => rest - extra.priceCents, priceCents);
  // A stylist who enters a visit may set any total, which its parts then do not add up to.
  const isItemised = extras.length > 0 && !booking.enteredByProvider;

  return (
    <Section title={t`Service`} hint={forWhom}>
      <Stack gap="xs">
        {[{ name: service, priceCents: baseCents }, ...extras].map((part, index) => (
          <Line key={index} label={part.name} value={isItemised ? price(part.priceCents) : ''} />
        ))}
      </Stack>
      <Divider />
      <Stack gap="xs">
        {paidCents !== priceCents && (
          <Line
            strong={paidCents === null}
            label={booking.deadlineAt ? t`Total, to pay in person` : t`Booked total`}
            value={price(priceCents)}
          />
        )}
        {paidCents !== null && <Line strong label={t`Amount paid`} value={price(paidCents)} />}
      </Stack>
    </Section>
  );
}

function Line({ label, value, strong }: { label: string; value: string; strong?: boolean }) {
  return (
    <Row gap="lg" justify="space-between" align="flex-start">
      <Text strong={strong}>{label}</Text>
      <Text strong={strong} style={{ flexShrink: 0 }}>
        {value}
      </Text>
    </Row>
  );
}

function Preparation({ booking }: { booking: BookingDetail }) {
  const { t } = useLingui();
  const { side } = useOtherParty(booking);
  const { preparation, hairPacks: packs } = booking;
  const hair = {
    none: null,
    included: t`Hair included`,
    brought: packs
      ? t`Hair to bring: ${plural(packs, { one: '# pack', other: '# packs' })}`
      : t`Hair to bring`,
  }[booking.hair];
  if (!hair && !preparation) return null;
  return (
    <Section title={side === 'provider' ? t`Before the appointment` : t`Preparation you asked for`}>
      {hair && <Text strong>{hair}</Text>}
      {preparation ? <Text>{preparation}</Text> : null}
    </Section>
  );
}
