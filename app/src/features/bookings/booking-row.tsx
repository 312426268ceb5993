import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { MINUTE } from '@tresse/contract/durations';
import type { ReactNode } from 'react';

import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';
import { useMe } from '@/platform/session/session';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';

export function StatusBadge({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const [label, tone] = (
    {
      requested: [t`Awaiting an answer`, 'caution'],
      confirmed: [t`Confirmed`, 'positive'],
      declined: [booking.expired ? t`Expired` : t`Declined`, 'danger'],
      cancelled_client: [t`Cancelled by the client`, 'neutral'],
      cancelled_provider: [t`Cancelled by the stylist`, 'neutral'],
      completed: [t`Completed`, 'accent'],
      no_show: [t`No-show`, 'danger'],
    } as const
  )[booking.status];
  return <Badge label={label} tone={tone} />;
}

export function BookingRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const isHers = useMe()?.id === booking.providerId;
  const now = useNow();
  const name = (isHers ? booking.clientName : booking.providerName) ?? t`Deleted account`;
  const left =
    isHers && booking.status === 'requested' && booking.deadlineAt
      ? format.duration(Math.max(0, Math.floor((Date.parse(booking.deadlineAt) - now) / MINUTE)))
      : undefined;
  return (
    <ListRow
      strong
      href={`/bookings/${booking.id}`}
      leading={<Avatar name={name} photo={isHers ? booking.clientPhoto : booking.providerPhoto} />}
      title={format.dateTime(booking.startAt)}
      subtitle={`${booking.serviceName} · ${name}`}
    >
      {left ? (
        <Badge tone="caution" label={t`${left} left to answer`} />
      ) : (
        <StatusBadge booking={booking} />
      )}
    </ListRow>
  );
}
