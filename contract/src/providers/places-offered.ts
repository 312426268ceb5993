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

/** Those that a client can book, given whether home visits are switched on. */
export const placesBookable = (mode: Mode, homeVisits: boolean): VisitPlace[] =>
  placesOffered(mode).filter((place) => place === 'salon' || homeVisits);
