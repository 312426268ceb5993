import type { Booking } from '@tresse/contract/bookings/schemas';

/** What a booking took from the menu, as a request names it. */
export const optionsOf = ({ serviceId, variantId, addOns, extras }: Booking) => ({
  serviceId,
  variantId,
  addOnIds: addOns.map(({ id }) => id),
  extraIds: extras.map(({ id }) => id),
});
