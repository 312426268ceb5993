import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { Avatar } from '@/ui/avatar';

import { useOtherParty } from './use-other-party';

/** Whom the reader meets. */
export function OtherAvatar({ booking }: { booking: Booking }): ReactNode {
  const { side, photo } = useOtherParty(booking);
  const name = side === 'client' ? booking.clientName : booking.providerName;
  return <Avatar name={name ?? ''} photo={photo} />;
}
