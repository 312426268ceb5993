import type { Point } from '@tresse/contract/places/distance';
import { kmBeyondReach } from '@tresse/contract/places/reach';

import { invalidField, Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';
import { geocoder } from '../places/geocoder';
import { requirePlace } from '../places/require-place';

/** It has a point only if she placed her pin. */
export interface Home extends Partial<Point> {
  town: string;
  addressText: string;
  /** A village with a borrowed point and no pin, so only the provider can tell how far it is. */
  isApproximate: boolean;
}

interface Address {
  addressText?: string | null;
  lat?: number | null;
  lng?: number | null;
}

/** Measured from her public point, or refusals would let someone close in on her home. */
export async function locateHome(
  scope: Scope,
  provider: Point & { travelRadiusKm: number },
  { addressText, lat, lng }: Address,
): Promise<Home> {
  if (!addressText) throw invalidField('addressText', 'required');
  const place = await requirePlace(scope, addressText);
  const pin = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;

  const overKm = kmBeyondReach(provider, place, pin);
  if (overKm > 0) {
    throw new Refusal('too_far', { figures: { overKm, radiusKm: provider.travelRadiusKm } });
  }
  return { ...pin, town: place.town, addressText, isApproximate: place.isApproximate && !pin };
}

/** A provider who enters a visit knows the way, so the address is kept as she typed it, whether or not a town matches. */
export async function notedHome(scope: Scope, { addressText }: Address): Promise<Partial<Home>> {
  if (!addressText) return {};
  return { addressText, town: (await geocoder.resolve(scope, addressText))?.town };
}
