import {distanceM} from '../../src/domain/geo';
import type {Coordinates} from '../../src/types/location';

/** Returns the points within `radiusM` of `center`, nearest first. */
export type FindNearby<Point> = (
  center: Coordinates,
  radiusM: number,
) => Point[];

const ROWS_PER_DEGREE = 3;
const CELL_OFFSETS = [-1, 0, 1];

function getCellKey(
  {lat, lng}: Coordinates,
  rowOffset = 0,
  columnOffset = 0,
): string {
  return `${Math.floor(lat * ROWS_PER_DEGREE) + rowOffset},${Math.floor(lng) + columnOffset}`;
}

/** Indexes `points` in a grid whose cells are over 30 km wide below 74° of latitude, which bounds `radiusM`. */
export function createSpatialIndex<Point extends Coordinates>(
  points: Point[],
): FindNearby<Point> {
  const cells: Record<string, Point[]> = {};
  for (const point of points) {
    (cells[getCellKey(point)] ??= []).push(point);
  }
  return (center, radiusM) =>
    CELL_OFFSETS.flatMap(row =>
      CELL_OFFSETS.flatMap(
        column => cells[getCellKey(center, row, column)] ?? [],
      ),
    )
      .map(point => ({point, distance: distanceM(center, point)}))
      .filter(({distance}) => distance < radiusM)
      .sort((a, b) => a.distance - b.distance)
      .map(({point}) => point);
}
