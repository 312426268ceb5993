import { placesOffered } from '@tresse/contract/providers/places-offered';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { quote, type Quote } from '@tresse/contract/services/quote';
import type { Service } from '@tresse/contract/services/schemas';
import { router, useLocalSearchParams } from 'expo-router';

import { useFlag } from '@/platform/flags';

type Place = 'salon' | 'client';
type Params = Partial<Record<'serviceId' | 'variantId' | 'addOnIds' | 'place' | 'startAt', string>>;

export interface Choices {
  service: Service | undefined;
  variantId: string | undefined;
  addOnIds: string[];
  places: Place[];
  place: Place | undefined;
  startAt: string | undefined;
  quoted: Quote | null;
  choose: (changes: Params) => void;
}

/** The choices live in the address, so that they survive signing in by a mailed link. */
export function useChoices(stylist: ProviderProfile): Choices {
  const params = useLocalSearchParams<Params>();
  const homeVisits = useFlag('mobileMode');
  const places = placesOffered(stylist.mode).filter((place) => place === 'salon' || homeVisits);
  const service = stylist.services.find(({ id }) => id === params.serviceId);
  const picked = {
    variantId: service?.variants.find(({ id }) => id === params.variantId)?.id,
    addOnIds:
      service?.addOns.map(({ id }) => id).filter((id) => params.addOnIds?.includes(id)) ?? [],
    place: places.find((place) => place === params.place) ?? places[0],
  };
  return {
    ...picked,
    service,
    places,
    startAt: Number.isNaN(Date.parse(params.startAt ?? '')) ? undefined : params.startAt,
    quoted: service ? quote(service, stylist, picked) : null,
    choose: (changes) => router.setParams({ startAt: undefined, ...changes }),
  };
}
