import { actionsFor, lapseOf, proposedStart, type Side } from '@tresse/contract/bookings/lifecycle';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { MINUTE } from '@tresse/contract/durations';
import type { Photo } from '@tresse/contract/photos/schemas';

import type { Answer } from '../../platform/http/route';
import { consequences } from './step';
import type { StoredBooking } from './stored';

export interface JoinedBooking extends StoredBooking {
  providerName: string | null;
  providerPhoto: Photo | null;
  providerIsListed: boolean;
  endedByCurator: boolean;
  clientName: string | null;
  clientPhoto: Photo | null;
  bookName: string | null;
  look: Photo | null;
  salonTown: string;
  salonAddress: string;
  salonIsPublic: boolean;
  salonLat: number;
  salonLng: number;
}

export type ShownBooking = ReturnType<typeof present>;

/** A booking as one side sees it at this moment, deadlines applied. */
export function present(stored: JoinedBooking, side: Side, now: Date) {
  const lapse = lapseOf(stored, now);
  const booking = lapse ? { ...stored, ...consequences(stored, lapse.step, lapse.at) } : stored;
  const { status, proposedBy } = booking;
  const proposed = proposedStart(booking, now);
  // A missed visit was never short: only the rest of its time was freed.
  const isMissed = status === 'no_show' || status === 'cancelled_provider';
  const endAt = (isMissed ? booking.bookedEndAt : null) ?? booking.endAt;
  const length = +endAt - +booking.startAt;

  return {
    ...booking,
    ...whereabouts(booking, side),
    actions: actionsFor(booking, side, now),
    endAt,
    durationMin: length / MINUTE,
    extras: booking.extras.map((extra, at) => ({
      ...extra,
      forName: booking.extraForNames[at] || null,
    })),
    declineReason: status === 'declined' ? booking.reason : null,
    cancelReason: status === 'declined' ? null : booking.reason,
    proposal:
      proposedBy && proposed
        ? { by: proposedBy, startAt: proposed, endAt: new Date(+proposed + length) }
        : null,
    // Once her account is deleted, an entry that the stylist typed is all there is of her.
    clientId: booking.clientName === null && booking.bookName !== null ? null : booking.clientId,
    // The client book is hers alone, with the names that she gave.
    clientName: side === 'provider' ? (booking.bookName ?? booking.clientName) : booking.clientName,
    bookEntryId: side === 'provider' ? booking.bookEntryId : null,
    disputed: booking.disputedAt !== null,
  } satisfies Answer<Booking>;
}

const UNDISCLOSED = { addressText: null, lat: null, lng: null };

/** Each side always sees its own address, and the other's home only once the visit is agreed. */
function whereabouts(
  booking: JoinedBooking,
  side: Side,
): Pick<Booking, 'town' | 'addressText' | 'lat' | 'lng'> {
  if (booking.place === 'client') {
    const { town, addressText, lat, lng, status, enteredByProvider } = booking;
    const accepted = status === 'confirmed' || status === 'completed' || status === 'no_show';
    return side === 'client' || accepted || enteredByProvider
      ? { town, addressText, lat, lng }
      : { town, ...UNDISCLOSED };
  }
  const { salonTown: town, salonAddress: addressText, salonLat: lat, salonLng: lng } = booking;
  const isThere = booking.providerName !== null;
  const disclosed = side === 'provider' || booking.salonIsPublic || booking.status === 'confirmed';
  return isThere && disclosed ? { town, addressText, lat, lng } : { town, ...UNDISCLOSED };
}
