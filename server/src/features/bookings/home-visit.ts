import type { Point } from '@tresse/contract/places/distance';
import { kmBeyondReach } from '@tresse/contract/places/reach';

import { invalidField, Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';
import { geocoder } from '../places/geocoder';

export interface Home extends Point {
  town: string;
  addressText: string;
  townCentre: Point;
}

interface Address {
  addressText?: string | null;
  lat?: number | null;
  lng?: number | null;
}

export async function locateHome(scope: Scope, { addressText, lat, lng }: Address): Promise<Home> {
  if (!addressText) throw invalidField('addressText', 'required');
  const place = await geocoder.resolve(scope, addressText);
  if (!place)
    throw new Refusal('place_unknown', { fields: { addressText: { code: 'unknown_place' } } });
  const pin = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : place;
  return { town: place.town, addressText, lat: pin.lat, lng: pin.lng, townCentre: place };
}

/** Measured from her public point, or refusals would let someone close in on her home. */
export function requireWithinReach(provider: Point & { travelRadiusKm: number }, home: Home): void {
  const overKm = kmBeyondReach(provider, home, home.townCentre);
  if (overKm > 0) {
    throw new Refusal('too_far', { figures: { overKm, radiusKm: provider.travelRadiusKm } });
  }
}
