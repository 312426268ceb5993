import * as v from 'valibot';

export const Place = v.object({
  formattedAddress: v.string(),
  town: v.string(),
  lat: v.number(),
  lng: v.number(),
  timezone: v.string(),
  countryCode: v.string(),
});
export type Place = v.InferOutput<typeof Place>;
