import { type Point, radians } from '@tresse/contract/places/distance';

export type Bounds = [west: number, south: number, east: number, north: number];

const KM_PER_DEGREE = 111.2;

/** The point this far along a bearing. Flat arithmetic is close enough at the scale of a region. */
function step({ lat, lng }: Point, km: number, bearing: number): Point {
  const degrees = km / KM_PER_DEGREE;
  return {
    lat: Math.max(-85, Math.min(85, lat + degrees * Math.cos(bearing))),
    lng: lng + (degrees * Math.sin(bearing)) / Math.cos(radians(lat)),
  };
}

/** A closed line: its last point is its first. */
export const circleAround = (centre: Point, km: number, sides: number): Point[] =>
  Array.from({ length: sides + 1 }, (_, side) =>
    step(centre, km, (2 * Math.PI * (side % sides)) / sides),
  );

/** Holds the points, each with this much room around it. */
export function boundsAround(points: Point[], km: number): Bounds {
  const edges = points.flatMap((point) => circleAround(point, km, 4));
  const lngs = edges.map(({ lng }) => lng);
  const lats = edges.map(({ lat }) => lat);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

const PIN_CLEARANCE = 32;

/** How far to lift a pin, `y` down the map, so that it shows in the `room` above a panel. */
export const liftFor = (y: number, room: number): number =>
  Math.max(0, y - Math.max(room - PIN_CLEARANCE, room / 2));
