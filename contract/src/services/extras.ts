import * as v from 'valibot';

import { Id } from '../primitives';

export const MAX_EXTRAS = 3;

/** A further service in the same visit, for the client or for someone with her. */
export const Extra = v.object({
  /** That of the variant, or of the service if it has none. */
  id: Id,
  serviceId: Id,
  serviceName: v.string(),
  variantName: v.nullable(v.string()),
  priceCents: v.number(),
  durationMin: v.number(),
});
export type Extra = v.InferOutput<typeof Extra>;

/** In the order in which they are done. One may come twice, for two children. */
export const ExtraIds = v.pipe(v.array(Id), v.maxLength(MAX_EXTRAS));
