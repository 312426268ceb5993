import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { HOUR, MINUTE } from '@tresse/contract/durations';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';
import { Badge } from '@/ui/badge';

import { isSilent } from './is-silent';
import { useIsStylist } from './use-other-party';

const URGENT_WITHIN = 3 * HOUR;

export function StatusBadge({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const isStylist = useIsStylist(booking);
  if (booking.endedByCurator) return <Badge label={t`Cancelled by a curator`} />;
  const [label, tone] = (
    {
      requested: [t`Awaiting an answer`, 'caution'],
      confirmed: booking.actions.includes('complete')
        ? ([t`To complete`, 'caution'] as const)
        : ([t`Confirmed`, 'positive'] as const),
      declined: [booking.expired ? t`Expired` : t`Declined`, 'danger'],
      cancelled_client: [isStylist ? t`Cancelled by the client` : t`Cancelled`, 'neutral'],
      cancelled_provider: [isStylist ? t`Cancelled` : t`Cancelled by the stylist`, 'neutral'],
      completed: [t`Completed`, 'accent'],
      no_show: [t`No-show`, 'danger'],
    } as const
  )[booking.status];
  return <Badge label={label} tone={tone} />;
}

/** For lists: what a booking is waiting for, or else its status. */
export function StandingBadge({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const isStylist = useIsStylist(booking);
  const { actions, attendance, deadlineAt, status } = booking;

  if (actions.includes('accept') && deadlineAt) return <TimeLeft deadlineAt={deadlineAt} />;
  if (actions.includes('complete')) return <StatusBadge booking={booking} />;
  if (actions.includes('accept-move'))
    return <Badge tone="caution" icon={CalendarSync} label={t`New time to confirm`} />;
  if (booking.proposal)
    return <Badge tone="accent" icon={CalendarSync} label={t`New time suggested`} />;
  if (actions.includes('confirm-attendance')) return <Badge tone="caution" label={t`Still on?`} />;
  if (isStylist && isSilent(booking))
    return <Badge tone="caution" label={t`Attendance not confirmed`} />;
  if (isStylist && status === 'confirmed' && attendance === 'confirmed')
    return <Badge tone="positive" icon={Check} label={t`Attendance confirmed`} />;
  return <StatusBadge booking={booking} />;
}

function TimeLeft({ deadlineAt }: { deadlineAt: string }) {
  const { t } = useLingui();
  const format = useFormat();
  const milliseconds = Math.max(MINUTE, Date.parse(deadlineAt) - useNow());
  const left = format.duration(Math.floor(milliseconds / MINUTE));
  return (
    <Badge
      icon={Hourglass}
      tone={milliseconds < URGENT_WITHIN ? 'danger' : 'caution'}
      label={t`${left} left to answer`}
    />
  );
}
