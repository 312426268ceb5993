import type { VisitPlace } from '../providers/places-offered';
import type { AddOn, Service, Variant } from './schemas';

export interface Choice {
  variantId?: string | null;
  addOnIds?: readonly string[];
  place?: VisitPlace;
}

export interface Quote {
  variant: Variant | null;
  addOns: AddOn[];
  homeVisitFeeCents: number;
  /** The total, options and fee included. */
  priceCents: number;
  durationMin: number;
  /** The service has variants and none is chosen, so these are its "from" figures. */
  needsVariant: boolean;
}

type Priced = Pick<Service, 'priceCents' | 'durationMin' | 'variants' | 'addOns'>;

/** What a visit costs and how long it lasts, or null if an option is not on the menu. */
export function quote(
  service: Priced,
  provider: { homeVisitFeeCents: number },
  { variantId, addOnIds = [], place }: Choice,
): Quote | null {
  const variant = service.variants.find(({ id }) => id === variantId) ?? null;
  const addOns = service.addOns.filter(({ id }) => addOnIds.includes(id));
  if ((variantId && !variant) || addOns.length < new Set(addOnIds).size) return null;

  const parts = [variant ?? service, ...addOns];
  const homeVisitFeeCents = place === 'client' ? provider.homeVisitFeeCents : 0;
  return {
    variant,
    addOns,
    homeVisitFeeCents,
    priceCents: parts.reduce((sum, part) => sum + part.priceCents, homeVisitFeeCents),
    durationMin: parts.reduce((sum, part) => sum + part.durationMin, 0),
    needsVariant: !variant && service.variants.length > 0,
  };
}

export function variantName({ row, column }: Variant): string {
  return column ? `${row}, ${column}` : row;
}
