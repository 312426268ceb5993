import type { PortfolioItem } from '@tresse/contract/portfolio/schemas';
import { placesBookable, type VisitPlace } from '@tresse/contract/providers/places-offered';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { Instant, LocalDate } from '@tresse/contract/primitives';
import { MAX_EXTRAS } from '@tresse/contract/services/extras';
import { extrasOn, quote, stillOnMenu, type Quote } from '@tresse/contract/services/quote';
import type { Service } from '@tresse/contract/services/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import { bookingLink } from '@/features/profile/booking-link';
import { useFlag } from '@/platform/public-config';

import { useCarriedBack } from './use-carried-back';

/**
 * `step=time` says that the options are settled, and `step=options` that she is changing them, so a
 * wait's are not brought back. `again` names a booking to copy.
 */
export type Params = Partial<
  Record<
    | 'serviceId'
    | 'lookId'
    | 'variantId'
    | 'addOnIds'
    | 'extraIds'
    | 'place'
    | 'date'
    | 'startAt'
    | 'step'
    | 'again',
    string
  >
>;

/** What is to be done and where: the request's own fields. */
export interface Visit {
  serviceId: string;
  variantId: string | undefined;
  addOnIds: string[];
  extraIds: string[];
  place: VisitPlace;
}

export interface Choices {
  stylist: ProviderProfile;
  params: Params;
  places: VisitPlace[];
  /** Undefined until a service is chosen. */
  chosen: { service: Service; visit: Visit; quoted: Quote } | undefined;
  /** The photo that she is booking from, as long as it is of the chosen service. */
  look: PortfolioItem | undefined;
  /** The address names a service or an option that has left the menu. */
  lapsed: boolean;
  date: string | undefined;
  startAt: string | undefined;
  /** This flow's address, with these changes. */
  linkWith: (changes: Params) => string;
  /** Changes this step. */
  set: (changes: Params) => void;
  /** Opens the next step as a screen of its own, so that every kind of Back returns to this one. */
  advance: (changes: Params) => void;
}

export type Chosen = Choices & { chosen: NonNullable<Choices['chosen']> };

export const hasOptions = ({ variants, addOns }: Service): boolean =>
  variants.length + addOns.length > 0;

const listed = (ids = ''): string[] => String(ids).split(',').filter(Boolean);

/**
 * The choices live in the address, so that they survive a reload and signing in by a mailed link.
 * Only those that Back has just carried from the times are not yet in it.
 */
export function useChoices(stylist: ProviderProfile): Choices {
  const { providerId, ...inAddress } = useLocalSearchParams<Params & { providerId: string }>();
  const back = useCarriedBack();
  const params: Params = { ...inAddress, ...back.carried };
  const homeVisits = useFlag('mobileMode');
  const places = placesBookable(stylist.mode, homeVisits);
  const place = places.find((offered) => offered === params.place) ?? places[0];
  const service = stylist.services.find(({ id }) => id === params.serviceId);

  const askedAddOns = listed(params.addOnIds);
  const askedExtras = listed(params.extraIds).slice(0, MAX_EXTRAS);
  const onOffer = extrasOn(stylist.services);
  const asked = { variantId: params.variantId, addOnIds: askedAddOns, extraIds: askedExtras };
  const options = stillOnMenu(service, asked, onOffer);
  const quoted = service && quote(service, stylist, { ...options, place }, onOffer);

  const linkWith = (changes: Params) => bookingLink(providerId, { ...params, ...changes });
  return {
    stylist,
    params,
    places,
    chosen:
      quoted && place
        ? { service, quoted, visit: { serviceId: service.id, ...options, place } }
        : undefined,
    look: stylist.portfolio.find(
      ({ id, serviceId }) => id === params.lookId && serviceId === service?.id,
    ),
    lapsed:
      Boolean(params.serviceId && !service) ||
      Boolean(params.variantId && !options.variantId) ||
      options.addOnIds.length < new Set(askedAddOns).size ||
      options.extraIds.length < askedExtras.length,
    date: v.is(LocalDate, params.date) ? params.date : undefined,
    startAt: v.is(Instant, params.startAt) ? params.startAt : undefined,
    linkWith,
    set(changes) {
      router.setParams({ ...back.carried, ...changes });
      back.forget();
    },
    advance(changes) {
      if (changes.step === 'time' && !changes.startAt) back.expect();
      router.push(linkWith(changes));
    },
  };
}
