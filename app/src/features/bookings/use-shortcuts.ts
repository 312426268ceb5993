import type { Booking } from '@tresse/contract/bookings/schemas';

import { optionsOf } from './options-of';
import { useIsOver } from './use-is-over';
import { useOtherParty } from './use-other-party';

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
  const { id, addressText, bookEntryId, deadlineAt, place, status } = booking;
  const isAhead = !useIsOver(booking) && status === 'confirmed';
  const isClient = other.side === 'provider';
  const travels = isClient === (place === 'salon');
  const { serviceId, variantId, addOnIds, extraIds } = optionsOf(booking);
  const choices = `serviceId=${serviceId}&variantId=${variantId ?? ''}&addOnIds=${addOnIds.join()}&extraIds=${extraIds.join()}&place=${place}`;
  const againHref = isClient
    ? other.id && `/book/${other.id}?again=${id}`
    : bookEntryId && `/studio/new-booking?bookEntryId=${bookEntryId}&${choices}`;
  return {
    threadHref: other.id && `/messages/new?userId=${other.id}`,
    destination: isAhead && travels ? addressText : null,
    calendarEventId: isAhead && isClient ? id : null,
    againHref: deadlineAt === null ? againHref : null,
  };
}
