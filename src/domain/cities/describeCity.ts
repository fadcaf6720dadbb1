import type {City} from '../../types/location';
import {formatCoordinates} from '../location/formatCoordinates';

function formatArea({region, countryName}: City): string {
  return region === '' ? countryName : `${region}, ${countryName}`;
}

/** Returns the region and country of `city`, plus its coordinates if a namesake in `results` shares both. */
export function describeCity(city: City, results: City[]): string {
  const area = formatArea(city);
  const isAmbiguous = results.some(
    other =>
      other.id !== city.id &&
      other.name === city.name &&
      formatArea(other) === area,
  );
  return isAmbiguous ? `${area} (${formatCoordinates(city, 2)})` : area;
}
