import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { Avatar } from '@/ui/avatar';
import { useBreakpoint } from '@/ui/breakpoints';

import { useOtherParty } from './use-other-party';

/** Whom the reader meets. Large text takes its room, or a long name would break beside it. */
export function OtherAvatar({ booking }: { booking: Booking }): ReactNode {
  const { side, photo } = useOtherParty(booking);
  const name = side === 'client' ? booking.clientName : booking.providerName;
  return useBreakpoint().cramped ? null : <Avatar name={name ?? ''} photo={photo} />;
}
