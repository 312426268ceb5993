import type { Booking } from '@tresse/contract/bookings/schemas';

/** The client has not answered “Still on?”, and the visit is not yet over. */
export const isSilent = ({ status, attendance, actions }: Booking): boolean =>
  status === 'confirmed' && attendance === 'asked' && !actions.includes('complete');
