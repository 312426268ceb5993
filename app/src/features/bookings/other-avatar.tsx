import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { Avatar } from '@/ui/avatar';

import { useIsStylist, useOtherParty } from './use-other-party';

/** Whom the reader meets. */
export function OtherAvatar({ booking }: { booking: Booking }): ReactNode {
  const { photo } = useOtherParty(booking);
  const isStylist = useIsStylist(booking);
  const name = isStylist ? booking.clientName : booking.providerName;
  return <Avatar name={name ?? ''} photo={photo} />;
}
