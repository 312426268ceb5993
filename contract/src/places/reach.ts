import { distanceKm, type Point } from './distance';
import type { Place } from './schemas';

/** A pin says where in the town the home is. Past this, it cannot vouch for an address far away. */
const TOWN_REACH_KM = 15;

/** How far a village may lie from the point that it borrows: on the mainland, and in Guiana. */
const BORROWED_ERROR_KM = 50;
const WORST_BORROWED_ERROR_KM = 200;

/**
 * How much further a home is than she travels, rounded up. Zero if she comes. Until its pin is
 * placed, a village with a borrowed point has the benefit of the doubt.
 */
export function kmBeyondReach(
  provider: Point & { travelRadiusKm: number },
  town: Pick<Place, 'lat' | 'lng' | 'isApproximate'>,
  pin: Point | null | undefined,
): number {
  const toTown = distanceKm(provider, town);
  const distance = pin
    ? Math.max(
        distanceKm(provider, pin),
        toTown - (town.isApproximate ? WORST_BORROWED_ERROR_KM : TOWN_REACH_KM),
      )
    : toTown - (town.isApproximate ? BORROWED_ERROR_KM : 0);
  return Math.max(0, Math.ceil(distance - provider.travelRadiusKm));
}
