import { HORIZON_DAYS } from '@tresse/contract/availability/schemas';
import {
  MAX_PINS,
  type ProviderFilters,
  type ProviderPins,
  type ProviderSearch,
} from '@tresse/contract/discovery/schemas';
import { DAY } from '@tresse/contract/durations';
import type { Page } from '@tresse/contract/primitives';

import { decodeCursor, encodeCursor } from '../../platform/db/paging';
import type { Scope } from '../../platform/scope';
import { cardsOf, type Card } from './cards';
import { findListings, Position, type Listing, type ListingSearch } from './listings';
import { withNextFree, type WithNextFree } from './next-free';
import { readText } from './read-text';

/** How many diaries one request may open in search of someone free on a date. */
const MAX_DIARIES = 2000;

interface Found {
  listings: Listing[];
  timed?: WithNextFree[];
  /** Where to go on from, if there may be more. */
  last: Position | undefined;
}

type Find = typeof findListings;

/** Discover, on a way of finding listings. The benchmark compares the indexed one with a scan. */
export const searchWith =
  (find: Find) =>
  async (scope: Scope, search: ProviderSearch): Promise<Page<Card>> => {
    const after = search.cursor === undefined ? undefined : decodeCursor(Position, search.cursor);
    const { listings, timed, last } = await findPage(scope, { ...search, after }, find);
    return {
      items: await cardsOf(scope, listings, search, timed),
      nextCursor: last ? encodeCursor({ chord: last.chord, rank: last.rank, id: last.id }) : null,
    };
  };

export const searchProviders = searchWith(findListings);

export async function listProviderPins(
  scope: Scope,
  filters: ProviderFilters,
): Promise<ProviderPins> {
  const { listings, last } = await findPage(scope, { ...filters, limit: MAX_PINS }, findListings);
  return { items: listings, complete: !last };
}

async function findPage(
  scope: Scope,
  { q, ...filters }: ListingSearch & ProviderFilters,
  find: Find,
): Promise<Found> {
  const search = { ...filters, text: q ? await readText(scope, q) : undefined };
  if (search.freeOn) return findFree(scope, search, search.freeOn, find);

  const found = await find(scope, { ...search, limit: search.limit + 1 });
  const listings = found.slice(0, search.limit);
  return { listings, last: found.length > search.limit ? listings.at(-1) : undefined };
}

/** Opens diaries in growing batches, until it has found one more than the page holds. */
async function findFree(
  scope: Scope,
  search: ListingSearch,
  date: string,
  find: Find,
): Promise<Found> {
  const daysAway = (Date.parse(date) - scope.now.getTime()) / DAY;
  const isBookableSomewhere = daysAway > -2 && daysAway < HORIZON_DAYS;
  if (!isBookableSomewhere) return { listings: [], last: undefined };

  const free: WithNextFree<Listing & Position>[] = [];
  let { after } = search;
  let batch = Math.ceil(search.limit * 1.25);
  for (let opened = 0; opened < MAX_DIARIES && free.length <= search.limit; batch *= 2) {
    const limit = Math.min(batch, MAX_DIARIES - opened);
    const open = await find(scope, { ...search, after, limit });
    free.push(...(await withNextFree(scope, open, search)).filter(({ nextFreeAt }) => nextFreeAt));
    opened += limit;
    after = open[limit - 1];
    if (!after) break;
  }
  const timed = free.slice(0, search.limit);
  return { listings: timed, timed, last: free.length > search.limit ? timed.at(-1) : after };
}
