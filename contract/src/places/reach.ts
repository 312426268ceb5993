import { distanceKm, type Point } from './distance';

/** A pin says where in the town the home is. Past this, it cannot vouch for an address far away. */
const TOWN_REACH_KM = 15;

/** How much further a home is than she travels, rounded up. Zero if she comes. */
export function kmBeyondReach(
  provider: Point & { travelRadiusKm: number },
  pin: Point,
  townCentre: Point,
): number {
  const distance = Math.max(
    distanceKm(provider, pin),
    distanceKm(provider, townCentre) - TOWN_REACH_KM,
  );
  return Math.max(0, Math.ceil(distance - provider.travelRadiusKm));
}
