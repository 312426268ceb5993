import type { ProviderCard, ProviderFilters } from '@tresse/contract/discovery/schemas';
import type { Page } from '@tresse/contract/primitives';
import { placesOffered } from '@tresse/contract/providers/places-offered';
import { sql } from 'kysely';

import { keysetPage } from '../../platform/db/paging';
import type { Answer } from '../../platform/http/route';
import { notFound } from '../../platform/refusal';
import type { Call, Scope } from '../../platform/scope';
import { firstFreeStart } from '../availability/free-starts';
import { loadDiaries } from '../availability/load-diaries';
import { dayOfDate } from '../availability/zone';
import { photoOf } from '../photos/select';
import { averageOf } from '../reviews/ratings';
import { readListings, type Listing } from './listings';

export type Card = Answer<ProviderCard>;

export async function withNextFree<Found extends Listing>(
  scope: Scope,
  listings: Found[],
  { freeOn, comesToMe }: ProviderFilters,
): Promise<(Found & { nextFreeAt: Date | null })[]> {
  const diaries = await loadDiaries(
    scope,
    listings.map(({ id }) => id),
  );
  const day = freeOn ? dayOfDate(freeOn) : undefined;
  return listings.map((listing) => {
    const diary = diaries.get(listing.id);
    const durationMin = listing.shortestMin;
    const place = comesToMe ? 'client' : placesOffered(listing.mode)[0];
    const nextFreeAt =
      diary && durationMin
        ? firstFreeStart(
            diary,
            { durationMin, place },
            { now: scope.now, firstDay: day, lastDay: day },
          )
        : null;
    return { ...listing, nextFreeAt };
  });
}

export async function cardsOf(
  scope: Scope,
  listings: Listing[],
  filters: ProviderFilters,
): Promise<Card[]> {
  const pictures = await scope.db
    .selectFrom('users')
    .select(['users.id', photoOf('users.photoId').as('photo')])
    .select(
      sql<ProviderCard['cover']>`(
        select ${photoOf('item.photoId')} from portfolio_items item join photos on photos.id = item.photo_id
        where item.provider_id = users.id and not photos.hidden and photos.audience <> 'nobody'
        order by item.skill = ${filters.skill ?? ''} desc, item.position limit 1
      )`.as('cover'),
    )
    .where(sql<boolean>`users.id = any(${listings.map(({ id }) => id)}::uuid[])`)
    .execute();
  const byId = new Map(pictures.map((row) => [row.id, row]));

  return (await withNextFree(scope, listings, filters)).map((listing) => ({
    ...listing,
    photo: byId.get(listing.id)?.photo ?? null,
    cover: byId.get(listing.id)?.cover ?? null,
    distanceKm: listing.distanceKm && Math.round(listing.distanceKm * 10) / 10,
    ratingAvg: averageOf(listing),
    ratingCount: listing.reviewCount ?? 0,
  }));
}

export async function getProviderCard(
  scope: Scope,
  { id, ...filters }: ProviderFilters & { id: string },
): Promise<Card> {
  const [card] = await cardsOf(scope, await readListings(scope, filters, [id]), filters);
  if (!card) throw notFound();
  return card;
}

export async function listFavourites(
  call: Call,
  paging: { cursor?: string; limit: number },
): Promise<Page<Card>> {
  const kept = call.db
    .selectFrom('favourites')
    .innerJoin('listedProviders', 'userId', 'providerId')
    .select('providerId')
    .where('clientId', '=', call.caller.id);
  const page = await keysetPage(kept, paging, {
    by: ['favourites.createdAt', 'providerId'],
    direction: 'desc',
  });
  const ids = page.items.map(({ providerId }) => providerId);
  const listings = (await readListings(call, {}, ids)).sort(
    (a, b) => ids.indexOf(a.id) - ids.indexOf(b.id),
  );
  return { ...page, items: await cardsOf(call, listings, {}) };
}
