import type { ProviderFilters } from '@tresse/contract/discovery/schemas';
import { placesOffered } from '@tresse/contract/providers/places-offered';

import type { Scope } from '../../platform/scope';
import { firstFreeStart } from '../availability/free-starts';
import { loadDiaries, windowOfDates } from '../availability/load-diaries';
import { dayOfDate } from '../availability/zone';
import type { Listing } from './listings';

export type WithNextFree<Found = Listing> = Found & { nextFreeAt: Date | null };

/** Adds the first free start of each one's shortest service; with `freeOn`, on that date. */
export async function withNextFree<Found extends Listing>(
  scope: Scope,
  listings: Found[],
  { freeOn, comesToMe }: ProviderFilters,
): Promise<WithNextFree<Found>[]> {
  const { now } = scope;
  const ids = listings.map(({ id }) => id);
  const diaries = await loadDiaries(scope, ids, windowOfDates(now, freeOn, freeOn));
  const day = freeOn ? dayOfDate(freeOn) : undefined;
  const search = { now, firstDay: day, lastDay: day };

  return listings.map((listing) => {
    const diary = diaries.get(listing.id);
    const durationMin = listing.shortestMin;
    const place = comesToMe ? 'client' : placesOffered(listing.mode)[0];
    const nextFreeAt =
      diary && durationMin ? firstFreeStart(diary, { durationMin, place }, search) : null;
    return { ...listing, nextFreeAt };
  });
}
