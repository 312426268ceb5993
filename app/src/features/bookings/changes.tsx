import { useLingui } from '@lingui/react/macro';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';

import { useCancelLabel } from './cancel-sheet';
import { useIsStylist } from './use-other-party';
import type { VisitProps } from './visit-props';

/** What else the reader may do with a booking, as quiet rows. */
export function Changes({ booking, onOpen }: VisitProps): ReactNode {
  const { t } = useLingui();
  const isStylist = useIsStylist(booking);
  const cancelLabel = useCancelLabel(booking);
  const { id, actions } = booking;
  const rows = [
    booking.reviewed && {
      icon: Star,
      title: t`See the review`,
      href: isStylist ? '/studio/reviews' : `/bookings/${id}/review`,
    },
    actions.includes('move') && {
      icon: CalendarSync,
      title: t`Move the appointment`,
      href: `/bookings/${id}/move`,
    },
    actions.includes('amend') && {
      icon: Pencil,
      title: t`Edit the details`,
      onPress: () => onOpen('amend'),
    },
    actions.includes('correct-amount') && {
      icon: Pencil,
      title: t`Correct the amount`,
      onPress: () => onOpen('amount'),
    },
    actions.includes('cancel') && {
      icon: CalendarX,
      title: cancelLabel,
      danger: true,
      onPress: () => onOpen('cancel'),
    },
  ].filter((row) => row !== false);
  if (rows.length === 0) return null;
  return (
    <Ruled>
      {rows.map((row) => (
        <ListRow key={row.title} {...row} />
      ))}
    </Ruled>
  );
}
