import type { ProviderCard, ProviderFilters } from '@tresse/contract/discovery/schemas';
import type { Photo } from '@tresse/contract/photos/schemas';
import { photoPath } from '@tresse/contract/photos/sizes';
import { distanceKm } from '@tresse/contract/places/distance';
import type { Page, Paging } from '@tresse/contract/primitives';
import { placesOffered } from '@tresse/contract/providers/places-offered';

import { keysetPage } from '../../platform/db/paging';
import { notFound } from '../../platform/refusal';
import type { Call, Scope } from '../../platform/scope';
import { firstFreeStart } from '../availability/free-starts';
import { parseDiary } from '../availability/load-diaries';
import { dayOfDate } from '../availability/zone';
import { averageOf } from '../reviews/ratings';
import { findByIds } from './listings';
import { readText, type TextSearch } from './read-text';
import type { Listing } from './statement';

export type Card = Omit<ProviderCard, 'nextFreeAt'> & { nextFreeAt: Date | null };

/** As the view `card_sources` packs it. */
type Face = [
  handle: ProviderCard['handle'],
  displayName: string,
  skills: ProviderCard['skills'],
  town: ProviderCard['town'],
  timezone: string,
  reviewCount: number,
  starSum: number,
  photo: PackedPhoto | null,
  cover: PackedPhoto | null,
];
type PackedPhoto = [id: string, width: number, height: number, thumbhash: string];

export const FOR_CARDS = { withFace: true, withDiary: true };

/** The first free start of her shortest service; with `freeOn`, on that date. */
export function nextFreeAt(
  { diary, shortestMin, mode }: Listing,
  { freeOn, comesToMe }: ProviderFilters,
  now: Date,
): Date | null {
  if (!diary || !shortestMin) return null;
  const day = freeOn ? dayOfDate(freeOn) : undefined;
  return firstFreeStart(
    parseDiary(diary),
    { durationMin: shortestMin, place: comesToMe ? 'client' : placesOffered(mode)[0] },
    { now, firstDay: day, lastDay: day },
  );
}

export function cardOf(listing: Listing, filters: ProviderFilters, now: Date): Card {
  const [handle, displayName, skills, town, timezone, reviewCount, starSum, photo, cover] =
    JSON.parse(String(listing.face)) as Face;
  const { lat, lng } = filters;
  const km = lat === undefined || lng === undefined ? null : distanceKm(listing, { lat, lng });
  return {
    id: listing.id,
    handle,
    displayName,
    photo: photo && unpackPhoto(photo),
    skills,
    mode: listing.mode,
    town,
    lat: listing.lat,
    lng: listing.lng,
    timezone,
    currency: listing.currency,
    ratingAvg: averageOf({ reviewCount, starSum }),
    ratingCount: reviewCount,
    cover: cover && unpackPhoto(cover),
    lowestPriceCents: listing.lowestPriceCents,
    distanceKm: km && Math.round(km * 10) / 10,
    nextFreeAt: nextFreeAt(listing, filters, now),
  };
}

const unpackPhoto = ([id, width, height, thumbhash]: PackedPhoto): Photo => ({
  id,
  width,
  height,
  thumbhash,
  url: photoPath(id, 'large'),
});

/** With the typed text as `readText` understood it. */
type ReadFilters = ProviderFilters & { text?: TextSearch };

async function cardsOf(scope: Scope, ids: string[], filters: ReadFilters): Promise<Card[]> {
  const { skill, freeOn, text } = filters;
  const found = await findByIds(scope, {
    ids,
    skill,
    freeOn,
    text,
    limit: ids.length,
    ...FOR_CARDS,
  });
  return found.map((listing) => cardOf(listing, filters, scope.now));
}

/** Makes again, from whole diaries, the cards that show no free start by `until`. */
export async function lookBeyond(
  scope: Scope,
  until: Date,
  cards: Card[],
  filters: ReadFilters,
): Promise<Card[]> {
  const ids = cards
    .filter(({ nextFreeAt }) => !nextFreeAt || nextFreeAt > until)
    .map(({ id }) => id);
  if (ids.length === 0) return cards;
  const remade = await cardsOf(scope, ids, filters);
  return cards.flatMap((card) =>
    ids.includes(card.id) ? remade.filter(({ id }) => id === card.id) : card,
  );
}

export async function getProviderCard(
  scope: Scope,
  { id, ...filters }: ProviderFilters & { id: string },
): Promise<Card> {
  const [card] = await cardsOf(scope, [id], { ...filters, text: await readText(scope, filters.q) });
  if (!card) throw notFound();
  return card;
}

export async function listFavourites(call: Call, paging: Paging): Promise<Page<Card>> {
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
  return { ...page, items: await cardsOf(call, ids, {}) };
}
