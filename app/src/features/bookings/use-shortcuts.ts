import { isOpen } from '@tresse/contract/bookings/lifecycle';
import type { Booking } from '@tresse/contract/bookings/schemas';

import { useIsOver } from './use-is-over';
import { useIsStylist, useOtherParty } from './use-other-party';

/** Each is null where it does not apply. */
interface Shortcuts {
  threadHref: string | null;
  /** For whichever side travels. */
  destination: string | null;
  /** For the client. A stylist subscribes to her whole diary instead. */
  calendarEventId: string | null;
  /** A client books the same options again, and a stylist enters her client's next visit. */
  againHref: string | null;
}

export function useShortcuts(booking: Booking): Shortcuts {
  const other = useOtherParty(booking);
  const { id, addressText, bookEntryId, place, status } = booking;
  const isAhead = !useIsOver(booking) && status === 'confirmed';
  const isClient = !useIsStylist(booking);
  const travels = isClient === (place === 'salon');
  const reachableId = isClient && !booking.providerIsListed ? null : other.id;
  const againHref = isClient
    ? reachableId && `/book/${reachableId}?again=${id}`
    : bookEntryId && `/studio/new-booking?again=${id}`;
  return {
    threadHref: reachableId && `/messages/new?userId=${reachableId}`,
    destination: isAhead && travels ? addressText : null,
    calendarEventId: isAhead && isClient ? id : null,
    againHref: isOpen(booking) ? null : againHref,
  };
}
