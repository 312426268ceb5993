import * as v from 'valibot';

import { MAX_PRICE_CENTS } from '../money/currencies';
import { Id, integer, minutes, problem, Skill, text } from '../primitives';

/** Archived ones included. */
export const MAX_SERVICES = 200;
export const MAX_GRID_ROWS = 8;
export const MAX_GRID_COLUMNS = 6;
export const MAX_ADD_ONS = 12;
export const MAX_SERVICE_TEXT_LENGTH = 500;
export const MAX_HAIR_PACKS = 20;
export const MAX_REDO_WEEKS = 52;
export const ADD_ON_MINUTES = { min: 0, max: 240 };

/** In the currency's minor unit. The server applies the lower cap of the provider's currency. */
export const Price = integer(0, MAX_PRICE_CENTS);
export const Duration = minutes(15, 600);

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
  durationMin: minutes(ADD_ON_MINUTES.min, ADD_ON_MINUTES.max),
});
export type AddOn = v.InferOutput<typeof AddOn>;

export const Hair = v.picklist(['none', 'included', 'brought']);
export type Hair = v.InferOutput<typeof Hair>;

/** An option sent without an id is new, and the server gives it one. */
const newOrKept = { id: v.optional(Id) };

const distinctBy = <Item>(keyOf: (item: Item) => string | undefined) =>
  v.checkItems<Item[], string>((item, index, items) => {
    // An overlong list is refused already, and comparing all its pairs would be slow.
    const key = items.length > MAX_GRID_ROWS * MAX_GRID_COLUMNS ? undefined : keyOf(item);
    return key === undefined || items.findIndex((other) => keyOf(other) === key) === index;
  }, problem('duplicate'));

const VariantDrafts = v.pipe(
  v.array(v.object({ ...Variant.entries, ...newOrKept })),
  v.maxLength(MAX_GRID_ROWS * MAX_GRID_COLUMNS),
);
const AddOnDrafts = v.pipe(
  v.array(v.object({ ...AddOn.entries, ...newOrKept })),
  v.maxLength(MAX_ADD_ONS),
);

export const ServiceDraft = v.object({
  name: text(3, 60),
  skill: Skill,
  durationMin: Duration,
  priceCents: Price,
  variants: v.optional(
    v.pipe(
      VariantDrafts,
      distinctBy(({ id }) => id),
      distinctBy(({ row, column }) => JSON.stringify([row, column]).toLowerCase()),
      v.check((cells) => new Set(cells.map(({ column }) => column === null)).size < 2),
    ),
    [],
  ),
  addOns: v.optional(
    v.pipe(
      AddOnDrafts,
      distinctBy(({ id }) => id),
      distinctBy(({ name }) => name.toLowerCase()),
    ),
    [],
  ),
  description: v.optional(text(0, MAX_SERVICE_TEXT_LENGTH), ''),
  hair: v.optional(Hair, 'none'),
  hairPacks: v.nullish(integer(1, MAX_HAIR_PACKS), null),
  preparation: v.optional(text(0, MAX_SERVICE_TEXT_LENGTH), ''),
  redoAfterWeeks: v.nullish(integer(1, MAX_REDO_WEEKS), null),
});
export type ServiceDraft = v.InferOutput<typeof ServiceDraft>;

/** With variants, `priceCents` and `durationMin` are the lowest of theirs. */
export const Service = v.object({
  id: Id,
  ...ServiceDraft.entries,
  variants: v.array(Variant),
  addOns: v.array(AddOn),
  active: v.boolean(),
});
export type Service = v.InferOutput<typeof Service>;

export const Menu = v.object({ items: v.array(Service) });
export type Menu = v.InferOutput<typeof Menu>;
