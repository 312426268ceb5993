import * as v from 'valibot';

import { BookingRequest } from '../bookings/schemas';
import { Photo } from '../photos/schemas';
import { Id, LocalDate } from '../primitives';
import { VisitPlace } from '../providers/places-offered';

export const MAX_WAITS = 20;

/** The options say how long the visit lasts, and so which freed time fits it. */
export const WaitRequest = v.object({
  ...v.pick(BookingRequest, ['serviceId', 'variantId', 'addOnIds', 'extraIds', 'place']).entries,
  /** In the provider's zone. */
  date: LocalDate,
});
export type WaitRequest = v.InferOutput<typeof WaitRequest>;

export const Wait = v.object({
  id: Id,
  date: LocalDate,
  providerId: Id,
  providerName: v.string(),
  providerPhoto: v.nullable(Photo),
  serviceId: Id,
  serviceName: v.string(),
  variantId: v.nullable(Id),
  addOnIds: v.array(Id),
  extraIds: v.array(Id),
  place: VisitPlace,
  /** The day has a free start for this visit now. */
  opened: v.boolean(),
});
export type Wait = v.InferOutput<typeof Wait>;
