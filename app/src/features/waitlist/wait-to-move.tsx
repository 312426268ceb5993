import { choiceOf } from '@tresse/contract/bookings/as-booked';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { placesBookable } from '@tresse/contract/providers/places-offered';
import { extrasOn, quote } from '@tresse/contract/services/quote';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { useFlag } from '@/platform/public-config';

import { WaitForDay } from './wait-for-day';

/** A wait follows today's menu, so it is offered only while that still has this visit at its booked length. */
export function WaitToMove({ booking, date }: { booking: Booking; date: string }): ReactNode {
  const { id, providerId, serviceId, place } = booking;
  const homeVisits = useFlag('mobileMode');
  const stylist = api.getProvider.useQuery({ id: providerId }).currentData;
  const service = stylist?.services.find(({ id }) => id === serviceId);
  if (!stylist || !service || !placesBookable(stylist.mode, homeVisits).includes(place))
    return null;

  const request = { ...choiceOf(booking), serviceId, place, date };
  const today = quote(service, stylist, request, extrasOn(stylist.services));
  if (today?.durationMin !== booking.durationMin || today.needsVariant) return null;
  return <WaitForDay request={request} here={`/bookings/${id}/move`} />;
}
