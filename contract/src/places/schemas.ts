import * as v from 'valibot';

import { integer, Language, Latitude, Longitude, text } from '../primitives';

/** A town or a district. The gazetteer knows no streets, so this never holds one. */
export const Place = v.object({
  formattedAddress: v.string(),
  town: v.string(),
  lat: v.number(),
  lng: v.number(),
  /** The point is borrowed from a neighbour, usually a few kilometres away. */
  isApproximate: v.boolean(),
  timezone: v.string(),
  countryCode: v.string(),
});
export type Place = v.InferOutput<typeof Place>;

export const MAX_ADDRESS_LENGTH = 200;

/** The language in which countries are named. */
const language = v.optional(Language, 'fr');

export const PlaceSearch = v.object({
  q: text(0, MAX_ADDRESS_LENGTH),
  limit: v.optional(integer(1, 100), 6),
  language,
});

export const Position = v.object({ lat: Latitude, lng: Longitude, language });

export const MAX_SURROUNDINGS_KM = 500;

export const Surroundings = v.object({
  ...Position.entries,
  radiusKm: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_SURROUNDINGS_KM)), 25),
  limit: v.optional(integer(1, 100), 20),
});
