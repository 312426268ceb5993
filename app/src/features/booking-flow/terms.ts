import type { WaitRequest } from '@tresse/contract/waitlist/schemas';

/** What is to be done and where, as a text that is equal for equal visits. */
export const termsOf = ({
  serviceId,
  variantId,
  addOnIds,
  extraIds = [],
  place,
}: Omit<WaitRequest, 'date'>): string =>
  [serviceId, variantId, place, ...[...addOnIds].sort(), ...extraIds].join();
