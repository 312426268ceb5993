import type { ProviderFilters } from '@tresse/contract/discovery/schemas';

/** The end of a profile's address that carries a search's day and place on to the booking. */
export function wishesOf({ freeOn, comesToMe }: ProviderFilters): string {
  const wishes = [freeOn && `date=${freeOn}`, comesToMe && 'place=client'].filter(Boolean);
  return wishes.length > 0 ? `?${wishes.join('&')}` : '';
}
