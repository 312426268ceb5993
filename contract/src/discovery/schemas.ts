import * as v from 'valibot';

import { Photo } from '../photos/schemas';
import { Instant } from '../primitives';
import { ProviderSummary } from '../providers/schemas';

export const ProviderCard = v.object({
  ...ProviderSummary.entries,
  cover: v.nullable(Photo),
  lowestPriceCents: v.nullable(v.number()),
  distanceKm: v.nullable(v.number()),
  nextFreeAt: v.nullable(Instant),
});
export type ProviderCard = v.InferOutput<typeof ProviderCard>;
