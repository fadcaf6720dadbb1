import fc from 'fast-check';

export const LONDON = {lat: 51.5074, lng: -0.1278};
export const BIRMINGHAM = {lat: 52.4862, lng: -1.8904};
export const MAKKAH = {lat: 21.4225, lng: 39.8262};
export const RIYADH = {lat: 24.7136, lng: 46.6753};
export const PARIS = {lat: 48.8566, lng: 2.3522};
export const JAKARTA = {lat: -6.2088, lng: 106.8456};
export const KARACHI = {lat: 24.8607, lng: 67.0011};
export const NEW_YORK = {lat: 40.7128, lng: -74.006};
export const BANDUNG = {lat: -6.9175, lng: 107.6191};
export const MID_ATLANTIC = {lat: 10, lng: -35};

export const PROPERTY_OPTIONS = {seed: 1448, numRuns: 200};

/** Coordinates anywhere on Earth, with four decimals. */
export const coordinatesArbitrary = fc.record({
  lat: fc.integer({min: -900_000, max: 900_000}).map(value => value / 10_000),
  lng: fc
    .integer({min: -1_800_000, max: 1_800_000})
    .map(value => value / 10_000),
});

/** Returns the switches that grant the location permission and set the device's location. */
export function createLocationSwitches({lat, lng}) {
  return {place: `${lat},${lng}`};
}
