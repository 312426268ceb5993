import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { openDirections } from '@/platform/sharing/links';
import { Button, type ButtonProps } from '@/ui/button';
import { useToast } from '@/ui/toast';

import { StepButton } from './step-button';
import { useIsOver } from './use-is-over';
import { useOtherParty } from './use-other-party';

// Each of these draws nothing for a booking that it does not apply to.

type Props = { booking: Booking } & Pick<ButtonProps, 'variant' | 'style'>;

export function ComingButton({ booking: { id, actions } }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const [confirm] = api.confirmAttendance.useMutation();
  if (!actions.includes('confirm-attendance')) return null;
  return (
    <StepButton
      style={{ width: '100%' }}
      label={t`Yes, I’m coming`}
      send={() => confirm({ id })}
      done={t`Thank you. See you soon!`}
    />
  );
}

export function MessageButton({ booking, ...look }: Props): ReactNode {
  const { t } = useLingui();
  const { id } = useOtherParty(booking);
  if (!id) return null;
  return (
    <Button
      compact
      variant="soft"
      {...look}
      icon={MessageCircle}
      label={t`Message`}
      href={`/messages/new?userId=${id}`}
    />
  );
}

/** For whichever side travels. */
export function DirectionsButton({ booking, ...look }: Props): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const { side } = useOtherParty(booking);
  const { addressText, place, status } = booking;
  const isOver = useIsOver(booking);
  const travels = side === (place === 'salon' ? 'provider' : 'client');
  if (!addressText || !travels || status !== 'confirmed' || isOver) return null;

  const open = async () => {
    if (!(await openDirections(addressText))) toast(t`No map app could be opened.`, 'danger');
  };
  return (
    <Button
      compact
      variant="soft"
      {...look}
      icon={Navigation}
      label={t`Directions`}
      onPress={() => void open()}
    />
  );
}

/** For the client. A stylist subscribes to her whole diary instead. */
export function AddToCalendarButton({ booking, ...look }: Props): ReactNode {
  const { t } = useLingui();
  const [download] = api.downloadBookingEvent.useMutation();
  const isStylist = useOtherParty(booking).side === 'client';
  const isOver = useIsOver(booking);
  if (isStylist || isOver || booking.status !== 'confirmed') return null;
  return (
    <StepButton
      compact
      variant="soft"
      {...look}
      icon={CalendarPlus}
      label={t`Add to calendar`}
      send={() => download({ id: booking.id, filename: 'tresse.ics' })}
    />
  );
}

/** A client books the same options again, and a stylist enters her client's next visit. */
export function BookAgainButton({ booking, ...look }: Props): ReactNode {
  const { t } = useLingui();
  const other = useOtherParty(booking);
  const { id, bookEntryId, serviceId, deadlineAt } = booking;
  const href =
    other.side === 'provider'
      ? other.id && `/book/${other.id}?again=${id}`
      : bookEntryId && `/studio/new-booking?bookEntryId=${bookEntryId}&serviceId=${serviceId}`;
  if (!href || deadlineAt !== null) return null;
  return (
    <Button compact variant="soft" {...look} icon={Repeat} label={t`Book again`} href={href} />
  );
}
