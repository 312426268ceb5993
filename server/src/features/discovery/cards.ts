import type { ProviderCard, ProviderFilters } from '@tresse/contract/discovery/schemas';
import { distanceKm } from '@tresse/contract/places/distance';
import type { Page } from '@tresse/contract/primitives';
import { sql } from 'kysely';

import { keysetPage } from '../../platform/db/paging';
import { prepared, unseen, type Param } from '../../platform/db/prepared';
import type { Answer } from '../../platform/http/route';
import { notFound } from '../../platform/refusal';
import type { Call, Scope } from '../../platform/scope';
import { photoOf } from '../photos/select';
import { averageOf } from '../reviews/ratings';
import { readListings, type Listing } from './listings';
import { withNextFree, type WithNextFree } from './next-free';

export type Card = Answer<ProviderCard>;

const selectFaces = prepared((db, param: Param<{ ids: string[]; skill: string }>) =>
  db
    .selectFrom('listedProviders as listed')
    .leftJoin('ratings', 'ratings.providerId', 'listed.userId')
    .select(['listed.userId as id', 'handle', 'displayName', 'skills', 'town', 'timezone'])
    .select(['reviewCount', 'starSum', photoOf('listed.photoId').as('photo')])
    .select(
      sql<ProviderCard['cover']>`(
        select cover from (
          select photo_id from portfolio_items where provider_id = listed.user_id
          order by skill = ${param('skill')} desc, position
        ) item, lateral (select ${photoOf('item.photoId')} as cover offset 0) served
        where cover is not null limit 1
      )`.as('cover'),
    )
    .where(sql<boolean>`listed.user_id = any(${unseen(param('ids'), 'uuid[]')})`),
);

/** `timed` is for listings whose next free times are known already. */
export async function cardsOf(
  scope: Scope,
  listings: Listing[],
  filters: ProviderFilters,
  timed?: WithNextFree[],
): Promise<Card[]> {
  if (listings.length === 0) return [];
  const { lat, lng, skill = 'any' } = filters;
  const [found, faces] = await Promise.all([
    timed ?? withNextFree(scope, listings, filters),
    selectFaces(scope.db, { ids: listings.map(({ id }) => id), skill }),
  ]);
  const faceOf = new Map(faces.map((face) => [face.id, face]));

  return found.flatMap((listing) => {
    const face = faceOf.get(listing.id);
    if (!face) return [];
    const km = lat === undefined || lng === undefined ? null : distanceKm(listing, { lat, lng });
    return {
      ...listing,
      ...face,
      distanceKm: km && Math.round(km * 10) / 10,
      ratingAvg: averageOf(face),
      ratingCount: face.reviewCount ?? 0,
    };
  });
}

export async function getProviderCard(
  scope: Scope,
  { id, ...filters }: ProviderFilters & { id: string },
): Promise<Card> {
  const [card] = await cardsOf(scope, await readListings(scope, [id], filters), filters);
  if (!card) throw notFound();
  return card;
}

export async function listFavourites(
  call: Call,
  paging: { cursor?: string; limit: number },
): Promise<Page<Card>> {
  const kept = call.db
    .selectFrom('favourites')
    .innerJoin('listings', 'listings.providerId', 'favourites.providerId')
    .select('favourites.providerId')
    .where('clientId', '=', call.caller.id);
  const page = await keysetPage(kept, paging, {
    by: ['favourites.createdAt', 'favourites.providerId'],
    direction: 'desc',
  });
  const ids = page.items.map(({ providerId }) => providerId);
  return { ...page, items: await cardsOf(call, await readListings(call, ids, {}), {}) };
}
