import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import type { Photo } from '@tresse/contract/photos/schemas';

import { useMe } from '@/platform/session/session';

interface OtherParty {
  /** Null for someone who has no account, or no longer has one. */
  id: string | null;
  name: string;
  photo: Photo | null;
}

/** Whether the reader is this booking's stylist, or else its client. */
export const useIsStylist = ({ providerId }: Booking): boolean => useMe()?.id === providerId;

/** Whom the reader meets at this booking. */
export function useOtherParty(booking: Booking): OtherParty {
  const { t } = useLingui();
  const { clientId, clientName, providerId, providerName } = booking;
  return useIsStylist(booking)
    ? {
        id: clientName === null ? null : clientId,
        name: clientName ?? (clientId ? t`Deleted account` : t`Removed from the book`),
        photo: booking.clientPhoto,
      }
    : {
        id: providerName === null ? null : providerId,
        name: providerName ?? t`Deleted account`,
        photo: booking.providerPhoto,
      };
}
