import {CITY_RADIUS_M} from '../../src/domain/cities/nearestCity';
import {distanceM} from '../../src/domain/geo';
import type {GeoName} from './geonames';
import {createSpatialIndex} from './spatialIndex';

export interface RankedCity extends GeoName {
  id: number;
  /** Municipal limits hide how large a city is: Kuwait City has 60,000 people without its suburbs. */
  urbanPopulation: number;
  /** By `urbanPopulation`, starting at 1. */
  rankInCountry: number;
}

const SUBURB_RADIUS_M = 20_000;
/** A typical density of a large city, which gives its radius: 8 km for a million people. */
const PEOPLE_PER_SQUARE_KM = 5000;
/** An entry inside a city this many times its size is a district of that city. */
const MIN_DISTRICT_RATIO = 15;

/** Returns the capital among `cities`, or else the most populous one. */
function selectPrincipalCity<City extends GeoName>(
  cities: City[],
): City | undefined {
  return [...cities]
    .sort(
      (a, b) =>
        Number(b.isCapital) - Number(a.isCapital) ||
        b.population - a.population,
    )
    .at(0);
}

/** Sorts `cities` by descending `urbanPopulation`, and assigns their ids. */
export function rankCities(cities: GeoName[]): RankedCity[] {
  const findCities = createSpatialIndex(cities);
  const suburbPopulations = new Map<GeoName, number>();
  for (const city of cities) {
    const center = selectPrincipalCity(
      findCities(city, SUBURB_RADIUS_M).filter(
        ({country}) => country === city.country,
      ),
    );
    if (center && center !== city && !city.isSection) {
      suburbPopulations.set(
        center,
        (suburbPopulations.get(center) ?? 0) + city.population,
      );
    }
  }
  const cityCounts: Record<string, number> = {};
  return cities
    .map(city => ({
      ...city,
      urbanPopulation: city.population + (suburbPopulations.get(city) ?? 0),
    }))
    .sort((a, b) => b.urbanPopulation - a.urbanPopulation)
    .map((city, id) => {
      cityCounts[city.country] = (cityCounts[city.country] ?? 0) + 1;
      return {...city, id, rankInCountry: cityCounts[city.country]};
    });
}

function isDistrictOf(entry: GeoName, city: GeoName): boolean {
  const radiusKm = Math.sqrt(city.population / PEOPLE_PER_SQUARE_KM / Math.PI);
  const minRatio = entry.isSection ? 1 : MIN_DISTRICT_RATIO;
  return (
    entry.country === city.country &&
    entry.region === city.region &&
    city.population > entry.population * minRatio &&
    distanceM(entry, city) < radiusKm * 1000
  );
}

/** Returns the value of `CityTable.parentIds`. */
export function findParentIds(cities: RankedCity[]): Record<number, number> {
  const findCities = createSpatialIndex(cities);
  return Object.fromEntries(
    cities.flatMap(entry => {
      const parent = selectPrincipalCity(
        findCities(entry, CITY_RADIUS_M).filter(city =>
          isDistrictOf(entry, city),
        ),
      );
      return parent ? [[entry.id, parent.id]] : [];
    }),
  );
}
