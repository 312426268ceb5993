import * as v from 'valibot';

import { Id, integer, minutes, Skill, text } from '../primitives';

/** In the currency's minor unit. The server applies the lower cap of the provider's currency. */
export const Price = integer(0, 1_000_000);
const Duration = minutes(15, 600);

/** One cell of a price grid, such as Medium by Mid-back. A list has rows and no columns. */
export const Variant = v.object({
  id: Id,
  row: text(1, 30),
  column: v.nullable(text(1, 30)),
  priceCents: Price,
  durationMin: Duration,
});
export type Variant = v.InferOutput<typeof Variant>;

export const AddOn = v.object({
  id: Id,
  name: text(1, 40),
  priceCents: Price,
  durationMin: minutes(0, 240),
});
export type AddOn = v.InferOutput<typeof AddOn>;

export const Hair = v.picklist(['none', 'included', 'brought']);

export const ServiceDraft = v.object({
  name: text(3, 60),
  skill: Skill,
  durationMin: Duration,
  priceCents: Price,
  variants: v.optional(v.pipe(v.array(Variant), v.maxLength(48)), []),
  addOns: v.optional(v.pipe(v.array(AddOn), v.maxLength(12)), []),
  description: v.optional(text(0, 500), ''),
  hair: v.optional(Hair, 'none'),
  hairPacks: v.nullish(integer(1, 20), null),
  preparation: v.optional(text(0, 500), ''),
  redoAfterWeeks: v.nullish(integer(1, 52), null),
});

/** With variants, `priceCents` and `durationMin` are the lowest of theirs. */
export const Service = v.object({ id: Id, ...ServiceDraft.entries, active: v.boolean() });
export type Service = v.InferOutput<typeof Service>;
