import * as v from 'valibot';

import { Id, Instant, integer, LocalDate, WallTime } from '../primitives';

/** Weekday 0 is Sunday. */
export const WeeklyRange = v.object({ weekday: integer(0, 6), start: WallTime, end: WallTime });
export type WeeklyRange = v.InferOutput<typeof WeeklyRange>;

export const SlotSearch = v.object({
  id: Id,
  serviceId: Id,
  from: v.optional(LocalDate),
  to: v.optional(LocalDate),
  variantId: v.optional(Id),
  addOnIds: v.optional(v.pipe(v.array(Id), v.maxLength(12))),
  place: v.optional(v.picklist(['salon', 'client'])),
});

export const Slots = v.object({
  timezone: v.string(),
  days: v.array(v.object({ date: LocalDate, starts: v.array(Instant) })),
});
export type Slots = v.InferOutput<typeof Slots>;
