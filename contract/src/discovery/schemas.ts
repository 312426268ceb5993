import * as v from 'valibot';

import { Photo } from '../photos/schemas';
import {
  Id,
  Instant,
  Latitude,
  LocalDate,
  Longitude,
  paging,
  problem,
  Skill,
  text,
} from '../primitives';
import { ProviderSummary } from '../providers/schemas';

export const RADIUS_CHOICES_KM = [5, 10, 25, 50] as const;
export const MAX_SEARCH_LENGTH = 100;
/** Ten pages of the list, and more than a phone's map has room to draw apart. */
export const MAX_PINS = 200;

const filters = {
  /** With a point, nearest first. Without, by rating, and `radiusKm` is ignored. */
  lat: v.optional(Latitude),
  lng: v.optional(Longitude),
  radiusKm: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(20_000))),
  skill: v.optional(Skill),
  q: v.optional(text(0, MAX_SEARCH_LENGTH)),
  /** A date in each provider's own zone. */
  freeOn: v.optional(LocalDate),
  /** Only those who make home visits, and whose travel radius reaches the point. */
  comesToMe: v.optional(v.boolean()),
};

const wholePoint = <Search extends { lat?: number; lng?: number }>() =>
  v.check<Search, string>(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    problem('invalid'),
  );

export const ProviderFilters = v.pipe(v.object(filters), wholePoint());
export type ProviderFilters = v.InferOutput<typeof ProviderFilters>;

export const ProviderSearch = v.pipe(v.object({ ...filters, ...paging }), wholePoint());
export type ProviderSearch = v.InferOutput<typeof ProviderSearch>;

/** One provider's card, as it would show in a search with these filters. */
export const CardRequest = v.pipe(v.object({ id: Id, ...filters }), wholePoint());

export const ProviderCard = v.object({
  ...ProviderSummary.entries,
  /** With a skill chosen, the photo, the price and the next free time are those of that skill. */
  cover: v.nullable(Photo),
  lowestPriceCents: v.nullable(v.number()),
  distanceKm: v.nullable(v.number()),
  /** The first free start of her shortest service; with `freeOn`, the first on that date. */
  nextFreeAt: v.nullable(Instant),
});
export type ProviderCard = v.InferOutput<typeof ProviderCard>;

export const ProviderPin = v.pick(ProviderCard, [
  'id',
  'lat',
  'lng',
  'lowestPriceCents',
  'currency',
]);
export type ProviderPin = v.InferOutput<typeof ProviderPin>;

export const ProviderPins = v.object({
  items: v.array(ProviderPin),
  /** False when more providers may match than the map is given. */
  complete: v.boolean(),
});
export type ProviderPins = v.InferOutput<typeof ProviderPins>;
