import type {CountryPolygon} from '../../src/domain/cities/cityTable';
import {readPackageFile} from './geonames';
import {createPointColumns} from './pointColumns';

type Ring = [lng: number, lat: number][];

/** A GeoJSON feature of country-coder: a territory, or a group of territories with no geometry. */
interface Feature {
  properties: {iso1A2?: string; groups?: string[]; country?: string};
  geometry: {coordinates: Ring[][]} | null;
}

/** Returns the polygons of `countries`. A territory that GeoNames does not code separately takes its country's code. */
export function readBorders(countries: Set<string>): CountryPolygon[] {
  const {features}: {features: Feature[]} = JSON.parse(
    readPackageFile('@rapideditor/country-coder/src/data/borders.json'),
  );
  return features.flatMap(({properties, geometry}) => {
    const {iso1A2 = '', groups = [], country: sovereign = ''} = properties;
    const country = [iso1A2, ...groups, sovereign].find(code =>
      countries.has(code),
    );
    if (!country || !geometry) {
      return [];
    }
    return geometry.coordinates.map(rings => ({
      country,
      rings: rings.map(ring =>
        createPointColumns(ring.map(([lng, lat]) => ({lat, lng}))),
      ),
    }));
  });
}
