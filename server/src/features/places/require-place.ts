import type { Place } from '@tresse/contract/places/schemas';

import { Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';
import { geocoder } from './geocoder';

export async function requirePlace(scope: Scope, addressText: string): Promise<Place> {
  const place = await geocoder.resolve(scope, addressText);
  if (place) return place;
  throw new Refusal('place_unknown', { fields: { addressText: { code: 'unknown_place' } } });
}
