import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { hasEventForm, openEventForm } from '@/platform/sharing/event-form';
import { openDirections } from '@/platform/sharing/links';
import { Button } from '@/ui/button';
import { Row } from '@/ui/stack';
import { useToast } from '@/ui/toast';

import { SHARING, StepButton } from './step-button';
import { useShortcuts } from './use-shortcuts';

// Each of these draws nothing for a booking that it does not apply to.

const SHORTCUT = { compact: true, variant: 'soft', style: SHARING } as const;

export function Shortcuts({ booking }: { booking: Booking }): ReactNode {
  if (!Object.values(useShortcuts(booking)).some(Boolean)) return null;
  return (
    <Row wrap gap="sm">
      <MessageButton booking={booking} />
      <DirectionsButton booking={booking} />
      <AddToCalendarButton booking={booking} />
      <BookAgainButton booking={booking} />
    </Row>
  );
}

export function ComingButton({ booking: { id, actions } }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const [confirm] = api.confirmAttendance.useMutation();
  if (!actions.includes('confirm-attendance')) return null;
  return (
    <StepButton
      style={{ width: '100%' }}
      label={t`Yes, I’ll be there`}
      send={() => confirm({ id })}
      done={t`Thank you. See you soon!`}
    />
  );
}

export function MessageButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const { threadHref } = useShortcuts(booking);
  if (!threadHref) return null;
  return <Button {...SHORTCUT} icon={MessageCircle} label={t`Message`} href={threadHref} />;
}

export function DirectionsButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const { destination } = useShortcuts(booking);
  if (!destination) return null;

  const open = async () => {
    if (!(await openDirections(destination))) toast(t`Could not open a map app.`, 'danger');
  };
  return (
    <Button {...SHORTCUT} icon={Navigation} label={t`Directions`} onPress={() => void open()} />
  );
}

function AddToCalendarButton({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const toast = useToast();
  const [read] = api.getBookingEvent.useLazyQuery();
  const [download] = api.downloadBookingEvent.useMutation();
  const { calendarEventId: id } = useShortcuts(booking);
  if (!id) return null;

  const openForm = async () => {
    const answer = await read({ id });
    if (answer.isSuccess && !(await openEventForm(answer.data)))
      toast(t`Could not open your calendar. Check your phone’s settings.`, 'danger');
    return answer;
  };
  return (
    <StepButton
      {...SHORTCUT}
      icon={CalendarPlus}
      label={t`Add to calendar`}
      send={hasEventForm() ? openForm : () => download({ id, filename: 'tresse.ics' })}
    />
  );
}

export function BookAgainButton({
  booking,
  quiet,
}: {
  booking: Booking;
  quiet?: boolean;
}): ReactNode {
  const { t } = useLingui();
  const { againHref } = useShortcuts(booking);
  if (!againHref) return null;
  const look = quiet ? ({ compact: true, variant: 'quiet' } as const) : SHORTCUT;
  return <Button {...look} icon={Repeat} label={t`Book again`} href={againHref} />;
}
