import type { Extra } from '../services/extras';
import type { Choice } from '../services/quote';
import type { Service } from '../services/schemas';
import type { Booking } from './schemas';

type Figures = Pick<Booking, 'priceCents' | 'durationMin'>;

type Booked = Pick<
  Booking,
  | 'serviceName'
  | 'variantId'
  | 'variantName'
  | 'addOns'
  | 'priceCents'
  | 'durationMin'
  | 'homeVisitFeeCents'
> & { extras: Extra[] };

/**
 * A booking's first service, on which all that was booked is still offered at its booked price. So
 * a stylist can change one part of a visit, whatever has happened to her menu since.
 */
export function asBooked<S extends Pick<Service, 'variants' | 'addOns'>>(
  service: S,
  booking: Booked,
): S {
  // Below zero if she set a total lower than its other parts.
  const rest = (figure: keyof Figures, total: number) =>
    [...booking.addOns, ...booking.extras].reduce((left, part) => left - part[figure], total);
  const figures = {
    priceCents: rest('priceCents', booking.priceCents - booking.homeVisitFeeCents),
    durationMin: rest('durationMin', booking.durationMin),
  };
  const { variantId: id, variantName: row } = booking;
  return {
    ...service,
    ...figures,
    name: booking.serviceName,
    active: true,
    variants:
      id && row ? withCopies(service.variants, [{ id, row, column: null, ...figures }]) : [],
    addOns: withCopies(service.addOns, booking.addOns),
  };
}

/** A booked service's figures can be below zero. What is shown or saved never is. */
export const floored = ({ priceCents, durationMin }: Figures): Figures => ({
  priceCents: Math.max(0, priceCents),
  durationMin: Math.max(15, durationMin),
});

/** What a booking took from the menu, as a request names it. */
export const choiceOf = ({
  variantId,
  addOns,
  extras,
}: Pick<Booking, 'variantId' | 'addOns'> & { extras: Extra[] }) => ({
  variantId,
  addOnIds: addOns.map(({ id }) => id),
  extraIds: extras.map(({ id }) => id),
});

/** What is to be done and where, as a text that is equal for equal visits. */
export const termsOf = (visit: Choice & { serviceId: string }): string => {
  const { serviceId, variantId, place, addOnIds = [], extraIds = [] } = visit;
  return [serviceId, variantId, place, ...[...addOnIds, ...extraIds].sort()].join();
};

const withCopies = <Option extends { id: string }>(
  present: Option[],
  copies: Option[],
): Option[] => [...new Map([...present, ...copies].map((option) => [option.id, option])).values()];
