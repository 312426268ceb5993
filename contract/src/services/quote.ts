import type { VisitPlace } from '../providers/places-offered';
import type { Extra } from './extras';
import type { AddOn, Service, Variant } from './schemas';

export interface Choice {
  variantId?: string | null;
  addOnIds?: readonly string[];
  extraIds?: readonly string[];
  place?: VisitPlace;
}

export interface Quote {
  variant: Variant | null;
  addOns: AddOn[];
  extras: Extra[];
  homeVisitFeeCents: number;
  /** The total, options and fee included. */
  priceCents: number;
  durationMin: number;
  /** The service has variants and none is chosen, so these are its "from" figures. */
  needsVariant: boolean;
}

type Priced = Pick<Service, 'priceCents' | 'durationMin' | 'variants' | 'addOns'>;

type Offered = Pick<Service, 'id' | 'name' | 'priceCents' | 'durationMin' | 'variants'>;

/** What a visit costs and how long it lasts, or null if a choice is not on the menu. */
export function quote(
  service: Priced,
  provider: { homeVisitFeeCents: number },
  { variantId, addOnIds = [], extraIds = [], place }: Choice,
  onOffer: readonly Extra[] = [],
): Quote | null {
  const variant = service.variants.find(({ id }) => id === variantId) ?? null;
  const addOns = service.addOns.filter(({ id }) => addOnIds.includes(id));
  if ((variantId && !variant) || addOns.length < new Set(addOnIds).size) return null;

  const extras = extrasNamed(extraIds, onOffer);
  if (extras.length < extraIds.length) return null;

  const parts = [variant ?? service, ...addOns, ...extras];
  const homeVisitFeeCents = place === 'client' ? provider.homeVisitFeeCents : 0;
  return {
    variant,
    addOns,
    extras,
    homeVisitFeeCents,
    priceCents: parts.reduce((sum, part) => sum + part.priceCents, homeVisitFeeCents),
    durationMin: parts.reduce((sum, part) => sum + part.durationMin, 0),
    needsVariant: !variant && service.variants.length > 0,
  };
}

/** A choice without whatever has since left the menu. */
export function stillOnMenu(
  service: Priced | undefined,
  { variantId, addOnIds = [], extraIds = [] }: Choice,
  onOffer: readonly Extra[] = [],
): { variantId: string | undefined; addOnIds: string[]; extraIds: string[] } {
  return {
    variantId: service?.variants.find(({ id }) => id === variantId)?.id,
    addOnIds: service?.addOns.map(({ id }) => id).filter((id) => addOnIds.includes(id)) ?? [],
    extraIds: extrasNamed(extraIds, onOffer).map(({ id }) => id),
  };
}

/** Leaves out those that are not on offer. */
export const extrasNamed = (ids: readonly string[], onOffer: readonly Extra[]): Extra[] =>
  ids.flatMap((id) => onOffer.find((extra) => extra.id === id) ?? []);

export const extrasOn = (menu: readonly Offered[]): Extra[] => menu.flatMap(asExtras);

function asExtras(service: Offered): Extra[] {
  const line = (
    { id, priceCents, durationMin }: Offered | Variant,
    variantName: string | null,
  ) => ({
    id,
    serviceId: service.id,
    serviceName: service.name,
    variantName,
    priceCents,
    durationMin,
  });
  return service.variants.length > 0
    ? service.variants.map((variant) => line(variant, variantName(variant)))
    : [line(service, null)];
}

export function variantName({ row, column }: Variant): string {
  return column ? `${row}, ${column}` : row;
}
