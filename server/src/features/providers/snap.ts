import { radians, type Point } from '@tresse/contract/places/distance';

/** About 1.1 km of latitude. */
const CELL_DEGREES = 0.01;

/** The middle of the grid cell that holds a point: all the homes of a cell show the same one. */
export function snapToGrid(point: Point): Point {
  const lat = middleOfCell(point.lat, 90, CELL_DEGREES);
  // Meridians draw together away from the equator, so each row has fewer cells, just as wide.
  const cellsInRow = Math.max(1, Math.round((360 / CELL_DEGREES) * Math.cos(radians(lat))));
  return { lat, lng: middleOfCell(point.lng, 180, 360 / cellsInRow) };
}

function middleOfCell(degrees: number, bound: number, size: number): number {
  const middle = (Math.floor(degrees / size) + 0.5) * size;
  return Number(Math.min(Math.max(middle, -bound), bound).toFixed(5));
}
