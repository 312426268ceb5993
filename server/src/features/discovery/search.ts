import { HORIZON_DAYS } from '@tresse/contract/availability/schemas';
import {
  MAX_PINS,
  type ProviderFilters,
  type ProviderPins,
  type ProviderSearch,
} from '@tresse/contract/discovery/schemas';
import { DAY, WEEK } from '@tresse/contract/durations';
import type { Page } from '@tresse/contract/primitives';

import { decodeCursor, encodeCursor } from '../../platform/db/paging';
import type { Scope } from '../../platform/scope';
import { cardOf, FOR_CARDS, lookBeyond, nextFreeAt, type Card } from './cards';
import { findListings } from './listings';
import { readText } from './read-text';
import { Position, type Find, type Listing, type ListingSearch } from './statement';

/** How many diaries one request may open in search of someone free on a date. */
const MAX_DIARIES = 2000;

/** Most stylists have room this soon, so a page loads no more of their diaries. */
const FIRST_LOOK = WEEK;

interface Found {
  listings: Listing[];
  /** Where to go on from, if there may be more. */
  last: Position | undefined;
}

/** Discover, on a way of finding listings. The benchmark compares the indexed one with a scan. */
export const searchWith =
  (find: Find) =>
  async (scope: Scope, search: ProviderSearch): Promise<Page<Card>> => {
    const after = search.cursor === undefined ? undefined : decodeCursor(Position, search.cursor);
    const until = search.freeOn ? undefined : new Date(+scope.now + FIRST_LOOK);
    const filters = { ...search, text: await readText(scope, search.q) };
    const { listings, last } = await findPage(
      scope,
      { ...filters, ...FOR_CARDS, after, until },
      find,
    );
    const cards = listings.map((listing) => cardOf(listing, search, scope.now));
    return {
      items: until ? await lookBeyond(scope, until, cards, filters) : cards,
      nextCursor: last ? encodeCursor({ chord: last.chord, rank: last.rank, id: last.id }) : null,
    };
  };

export const searchProviders = searchWith(findListings);

export async function listProviderPins(
  scope: Scope,
  filters: ProviderFilters,
): Promise<ProviderPins> {
  const text = await readText(scope, filters.q);
  const search = {
    ...filters,
    text,
    limit: MAX_PINS,
    withFace: false,
    withDiary: !!filters.freeOn,
  };
  const { listings, last } = await findPage(scope, search, findListings);
  return { items: listings, complete: !last };
}

async function findPage(scope: Scope, search: ListingSearch, find: Find): Promise<Found> {
  if (search.freeOn) return findFree(scope, search, search.freeOn, find);

  const found = await find(scope, { ...search, limit: search.limit + 1 });
  const listings = found.slice(0, search.limit);
  return { listings, last: found.length > search.limit ? listings.at(-1) : undefined };
}

/** Opens diaries in a few batches, until it has found one more than the page holds. */
async function findFree(
  scope: Scope,
  search: ListingSearch,
  date: string,
  find: Find,
): Promise<Found> {
  const daysAway = (Date.parse(date) - scope.now.getTime()) / DAY;
  const isBookableSomewhere = daysAway > -2 && daysAway < HORIZON_DAYS;
  if (!isBookableSomewhere) return { listings: [], last: undefined };

  const free: Listing[] = [];
  let { after } = search;
  for (let opened = 0; opened < MAX_DIARIES && free.length <= search.limit;) {
    // A quarter more than should be enough, going by the share of those opened who were free.
    const shareFree = (free.length + 1) / (opened + 1);
    const enough = (1.25 * (search.limit + 1 - free.length)) / shareFree;
    const limit = Math.min(Math.ceil(Math.max(enough, opened / 2)), MAX_DIARIES - opened);
    const open = await find(scope, { ...search, after, limit });
    free.push(...open.filter((listing) => nextFreeAt(listing, search, scope.now)));
    opened += limit;
    after = open[limit - 1];
    if (!after) break;
  }
  const listings = free.slice(0, search.limit);
  return { listings, last: free.length > search.limit ? listings.at(-1) : after };
}
