import type { VisitPlace } from '../providers/places-offered';

/** The minutes that a visit keeps free on either side. */
export interface Margins {
  before: number;
  after: number;
}

/** A home visit has a journey each way, and every visit is followed by her pause. */
export function marginsOf(
  { travelMin, pauseMin }: { travelMin: number; pauseMin: number },
  place: VisitPlace,
): Margins {
  const journey = place === 'client' ? travelMin : 0;
  return { before: journey, after: journey + pauseMin };
}
