import { useLingui } from '@lingui/react/macro';
import { isOpen } from '@tresse/contract/bookings/lifecycle';
import type { Booking, BookingDetail } from '@tresse/contract/bookings/schemas';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { FromHerBook } from '@/features/clients/from-her-book';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { useFormat } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { Divider, Ruled } from '@/ui/divider';
import { Icon } from '@/ui/icon';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TARGET } from '@/ui/tokens';

import { BillLine } from './bill-line';
import { ChosenLook } from './chosen-look';
import { OtherAvatar } from './other-avatar';
import { Preparations } from './preparations';
import { useIsOver } from './use-is-over';
import { useIsStylist, useOtherParty } from './use-other-party';
import { useForWhom, useSummary } from './use-summary';

/** Who, where, what and how much. */
export function Particulars({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useLingui();
  const { note, photos } = booking;
  const isAhead = !useIsOver(booking) && isOpen(booking);
  // Each side reads first what the other asks of her.
  const isStylist = useIsStylist(booking);
  const preparation = isAhead && <Preparations booking={booking} />;
  return (
    <>
      <Ruled>
        <Party booking={booking} />
        <Place booking={booking} />
      </Ruled>
      {isStylist && booking.bookEntryId && <FromHerBook id={booking.bookEntryId} />}
      {!isStylist && preparation}
      <Bill booking={booking} />
      {booking.look && <ChosenLook photo={booking.look} />}
      {(note !== '' || photos.length > 0) && (
        <Section title={note ? t`Booking note` : t`Inspiration photos`}>
          {note ? <Text selectable>{note}</Text> : null}
          <PhotoStrip photos={photos} />
        </Section>
      )}
      {isStylist && preparation}
    </>
  );
}

function Party({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const { id, name } = useOtherParty(booking);
  const isStylist = useIsStylist(booking);
  const link = isStylist
    ? booking.bookEntryId && {
        href: `/clients/${booking.bookEntryId}`,
        subtitle: t`History and notes in your client book`,
      }
    : booking.providerIsListed && { href: `/stylists/${id}`, subtitle: t`See the profile` };
  return <ListRow strong title={name} leading={<OtherAvatar booking={booking} />} {...link} />;
}

function Place({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const { cramped } = useBreakpoint();
  const { place, address } = useSummary(booking);
  return (
    <ListRow
      title={place}
      subtitle={address}
      leading={
        // As wide as the avatar above, so that the two rows' words line up.
        !cramped && (
          <Stack align="center" style={{ width: TARGET }}>
            <Icon icon={booking.place === 'salon' ? MapPin : House} size="lg" color="inkMuted" />
          </Stack>
        )
      }
    >
      {!booking.addressText && booking.status === 'requested' && (
        <Text variant="small" muted>{t`The address is shown once the request is accepted.`}</Text>
      )}
    </ListRow>
  );
}

function Bill({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const format = useFormat();
  const { addOns, extras, homeVisitFeeCents, priceCents } = booking;
  // A visit that closes by itself takes its booked total, which nobody has said that the client paid.
  const paidCents =
    useIsStylist(booking) || booking.paidCents !== priceCents ? booking.paidCents : null;
  const price = (cents: number) => format.price(cents, booking.currency);
  const forWhom = useForWhom();
  const lines: { name: string; detail?: string; priceCents: number }[] = [
    ...addOns,
    ...extras.map((extra) => ({
      ...extra,
      name: extra.serviceName,
      detail: joined(extra.variantName, forWhom(extra)),
    })),
    ...(homeVisitFeeCents > 0
      ? [
          {
            name: booking.enteredByProvider ? t`Travel included` : t`Travel fee`,
            priceCents: homeVisitFeeCents,
          },
        ]
      : []),
  ];
  const baseCents = lines.reduce((rest, line) => rest - line.priceCents, priceCents);
  // A stylist who enters a visit may set any total, which its parts then do not add up to.
  const itemised = (cents: number) =>
    lines.length > 0 && !booking.enteredByProvider ? price(cents) : undefined;

  return (
    <Section title={t`Service`}>
      <Stack gap="sm">
        <BillLine
          label={booking.serviceName}
          detail={joined(booking.variantName, extras.length > 0 && forWhom(booking))}
          amount={itemised(baseCents)}
        />
        {lines.map((line, index) => (
          <BillLine
            key={index}
            label={line.name}
            detail={line.detail}
            amount={itemised(line.priceCents)}
          />
        ))}
      </Stack>
      <Divider />
      <Stack gap="xs">
        {paidCents !== priceCents && (
          <BillLine
            strong={paidCents === null}
            label={booking.deadlineAt ? t`Total, to pay in person` : t`Booked total`}
            amount={price(priceCents)}
          />
        )}
        {paidCents !== null && <BillLine strong label={t`Amount paid`} amount={price(paidCents)} />}
      </Stack>
    </Section>
  );
}
