import type {Coordinates} from '../../types/location';
import {
  COORDINATE_SCALE,
  type CountryPolygon,
  type PointColumns,
} from './cityTable';

/** The even-odd rule: a ray from an interior point crosses the ring an odd number of times. */
function isInsideRing({lats, lngs}: PointColumns, point: Coordinates): boolean {
  const lat = point.lat * COORDINATE_SCALE;
  const lng = point.lng * COORDINATE_SCALE;
  let isInside = false;
  for (let start = 0, end = 1; end < lats.length; start = end++) {
    const isStartNorth = lats[start] > lat;
    const isEndNorth = lats[end] > lat;
    if (isStartNorth !== isEndNorth) {
      const fraction = (lat - lats[start]) / (lats[end] - lats[start]);
      if (lng < lngs[start] + fraction * (lngs[end] - lngs[start])) {
        isInside = !isInside;
      }
    }
  }
  return isInside;
}

/** Returns the ISO code of the country that contains `point`; undefined on the high seas and in unassigned territory. */
export function findCountry(
  borders: CountryPolygon[],
  point: Coordinates,
): string | undefined {
  return borders.find(
    ({rings: [outline, ...holes]}) =>
      isInsideRing(outline, point) &&
      !holes.some(hole => isInsideRing(hole, point)),
  )?.country;
}
