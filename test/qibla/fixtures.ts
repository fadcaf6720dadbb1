import fc from 'fast-check';

export const PROPERTY_OPTIONS = {seed: 1448, numRuns: 200};
export const LAT_DEGREES_PER_METER = 1 / 111_195;

/** Generates uniformly distributed angles in [-limit, limit]. */
export function generateDegrees(limit: number) {
  return fc
    .noBias(fc.integer({min: -limit * 1e6, max: limit * 1e6}))
    .map(microdegrees => microdegrees / 1e6);
}

export const anyCoordinates = fc.record({
  lat: generateDegrees(90),
  lng: generateDegrees(180),
});
