import {
  COORDINATE_SCALE,
  type PointColumns,
} from '../../src/domain/cities/cityTable';
import type {Coordinates} from '../../src/types/location';

export function createPointColumns(points: Coordinates[]): PointColumns {
  return {
    lats: points.map(({lat}) => Math.round(lat * COORDINATE_SCALE)),
    lngs: points.map(({lng}) => Math.round(lng * COORDINATE_SCALE)),
  };
}
