import {
  MAX_PINS,
  type ProviderFilters,
  type ProviderPins,
  type ProviderSearch,
} from '@tresse/contract/discovery/schemas';
import type { Page } from '@tresse/contract/primitives';
import * as v from 'valibot';

import { decodeCursor, encodeCursor } from '../../platform/db/paging';
import type { Scope } from '../../platform/scope';
import { cardsOf, withNextFree, type Card } from './cards';
import { readListings, type Listing } from './listings';
import { matchesText } from './text-match';

const Position = v.object({ rank: v.number(), id: v.string() });
type Position = v.InferOutput<typeof Position>;

/** Everyone starts as if with these reviews, so that one five-star visit does not top the list. */
const PRIOR = { reviews: 5, stars: 4 };

export async function searchProviders(scope: Scope, search: ProviderSearch): Promise<Page<Card>> {
  const after = search.cursor === undefined ? undefined : decodeCursor(Position, search.cursor);
  const found = (await findInOrder(scope, search)).filter(
    (listing) => !after || compare(listing, after) > 0,
  );
  const page = found.slice(0, search.limit);
  const last = found.length > page.length ? page.at(-1) : undefined;
  return {
    items: await cardsOf(scope, page, search),
    nextCursor: last ? encodeCursor({ rank: last.rank, id: last.id }) : null,
  };
}

export async function listProviderPins(
  scope: Scope,
  filters: ProviderFilters,
): Promise<ProviderPins> {
  const found = await findInOrder(scope, filters);
  return { items: found.slice(0, MAX_PINS), complete: found.length <= MAX_PINS };
}

async function findInOrder(
  scope: Scope,
  filters: ProviderFilters,
): Promise<(Listing & Position)[]> {
  const found = (await readListings(scope, filters))
    .filter((listing) => suits(listing, filters))
    .map((listing) => ({ ...listing, rank: listing.distanceKm ?? -weightedRating(listing) }))
    .sort(compare);
  return filters.freeOn
    ? (await withNextFree(scope, found, filters)).filter(({ nextFreeAt }) => nextFreeAt)
    : found;
}

function suits(listing: Listing, { radiusKm = Infinity, comesToMe, q }: ProviderFilters): boolean {
  const { distanceKm, mode, travelRadiusKm, displayName, skills, menuText } = listing;
  if (comesToMe && mode === 'salon') return false;
  const reach = comesToMe || mode === 'mobile' ? Math.min(radiusKm, travelRadiusKm) : radiusKm;
  if (distanceKm !== null && distanceKm > reach) return false;
  return !q || matchesText(q, [displayName, ...skills, menuText].join(' '));
}

const weightedRating = ({ starSum, reviewCount }: Listing): number =>
  ((starSum ?? 0) + PRIOR.reviews * PRIOR.stars) / ((reviewCount ?? 0) + PRIOR.reviews);

const compare = (a: Position, b: Position): number => a.rank - b.rank || a.id.localeCompare(b.id);
