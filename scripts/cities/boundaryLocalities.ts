import {CITY_RADIUS_M} from '../../src/domain/cities/nearestCity';
import type {Coordinates} from '../../src/types/location';
import type {Locality} from './geonames';
import {createSpatialIndex} from './spatialIndex';
import type {RankedCity} from './urbanAreas';

/** Smaller cities are compact enough for their centres to stand for them. */
const MIN_CITY_POPULATION = 200_000;
const BOUNDARY_WIDTH_M = 10_000;

/**
 * Returns the localities that are nearer to another city's centre than to their own, such as Deira in
 * Dubai, and those around them, so that the boundary is marked on both sides.
 */
export function findBoundaryLocalities(
  localities: Locality[],
  cities: RankedCity[],
): (Coordinates & {cityId: number})[] {
  const findCities = createSpatialIndex(cities);
  const assigned = localities.flatMap(
    ({lat, lng, country, region, countyCode}) => {
      const inCountry = findCities({lat, lng}, CITY_RADIUS_M).filter(
        city => city.country === country,
      );
      const inRegion = inCountry.filter(city => city.region === region);
      const ownCity =
        inRegion.find(
          city => countyCode !== '' && city.countyCode === countyCode,
        ) ?? inRegion.at(0);
      if (!ownCity) {
        return [];
      }
      const isNearerToOtherCity =
        ownCity !== inCountry[0] && ownCity.population >= MIN_CITY_POPULATION;
      return [{lat, lng, cityId: ownCity.id, isNearerToOtherCity}];
    },
  );
  const findOutlying = createSpatialIndex(
    assigned.filter(({isNearerToOtherCity}) => isNearerToOtherCity),
  );
  return assigned.filter(
    locality => findOutlying(locality, BOUNDARY_WIDTH_M).length > 0,
  );
}
