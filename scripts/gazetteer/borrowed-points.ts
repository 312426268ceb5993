import type { Point } from './entry';
import { groupBy, intercommunalities, type Commune } from './sources';

/** A village takes the point of its postcode's main town, else the middle of its smallest area. */
export function lenderOf(
  ownPoints: Map<Commune, Point | undefined>,
): (village: Commune) => Point | undefined {
  const placed = [...ownPoints].flatMap(([commune, point]) => (point ? { commune, point } : []));
  const byPostcode = groupBy(placed, ({ commune }) => commune.codesPostaux ?? []);
  const byArea = groupBy(placed, ({ commune }) => areasOf(commune));

  return (village) => {
    const [mainTown] = (village.codesPostaux ?? []).flatMap((code) => byPostcode.get(code) ?? []);
    if (mainTown) return mainTown.point;
    const neighbours =
      areasOf(village)
        .map((area) => byArea.get(area))
        .find(Boolean) ?? [];
    return middleOf(neighbours.map(({ point }) => point));
  };
}

/** The smallest first. Polynesia has no arrondissements, and its islands lie too far apart to lend. */
function areasOf({ code, arrondissement }: Commune): string[] {
  if (!arrondissement) return [];
  const group = intercommunalities.get(code);
  return group ? [`${group} in ${arrondissement}`, group, arrondissement] : [arrondissement];
}

function middleOf(points: Point[]): Point | undefined {
  const mean = (axis: 'lat' | 'lng') =>
    Number((points.reduce((sum, point) => sum + point[axis], 0) / points.length).toFixed(5));
  return points[0] && { lat: mean('lat'), lng: mean('lng'), timezone: points[0].timezone };
}
