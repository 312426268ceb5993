import * as v from 'valibot';

import type { Mode } from './schemas';

export const VisitPlace = v.picklist(['salon', 'client']);
export type VisitPlace = v.InferOutput<typeof VisitPlace>;

const PLACES: Record<Mode, readonly [VisitPlace, ...VisitPlace[]]> = {
  salon: ['salon'],
  mobile: ['client'],
  both: ['salon', 'client'],
};

/** Where a provider works, her usual place first. */
export const placesOffered = (mode: Mode): readonly [VisitPlace, ...VisitPlace[]] => PLACES[mode];
