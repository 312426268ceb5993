import type { VisitPlace } from '../providers/places-offered';

/** The minutes that a visit keeps free around itself. */
export interface Margins {
  /** Each way. Like the visit, it must be within her hours and clear of her time off. */
  journey: number;
  /** After the journey back. It need only be clear of other visits. */
  pause: number;
}

export const marginsOf = (
  { travelMin, pauseMin }: { travelMin: number; pauseMin: number },
  place: VisitPlace,
): Margins => ({ journey: place === 'client' ? travelMin : 0, pause: pauseMin });
