import type { Mode } from './schemas';

type Place = 'salon' | 'client';

const PLACES: Record<Mode, readonly [Place, ...Place[]]> = {
  salon: ['salon'],
  mobile: ['client'],
  both: ['salon', 'client'],
};

/** Where a provider works, her usual place first. */
export const placesOffered = (mode: Mode): readonly [Place, ...Place[]] => PLACES[mode];
