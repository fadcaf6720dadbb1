import {getShortestRotation} from './angles';

export type Guidance = 'waiting' | 'left' | 'right' | 'facing';

/** `unverified` and `inaccurate` mean that the needle points ahead, but may be wrong. */
export type QualifiedGuidance = Guidance | 'unverified' | 'inaccurate';

// Hysteresis: the gap between the thresholds keeps sensor noise from toggling `facing`.
const FACING_ENTER_DEGREES = 3;
const FACING_EXIT_DEGREES = 5;

/** Returns the direction in which to turn from `trueHeading` to `bearing`. */
export function getGuidance(
  trueHeading: number,
  bearing: number,
  previousGuidance?: Guidance,
): Guidance {
  const rotation = getShortestRotation(trueHeading, bearing);
  const tolerance =
    previousGuidance === 'facing' ? FACING_EXIT_DEGREES : FACING_ENTER_DEGREES;
  if (Math.abs(rotation) <= tolerance) {
    return 'facing';
  }
  return rotation > 0 ? 'right' : 'left';
}

/** Keeps `facing` only if both the origin and the sensor can be trusted. */
export function qualifyGuidance(
  guidance: Guidance,
  conditions: {isOriginVerified: boolean; needsCalibration: boolean},
): QualifiedGuidance {
  if (guidance !== 'facing') {
    return guidance;
  }
  if (!conditions.isOriginVerified) {
    return 'unverified';
  }
  return conditions.needsCalibration ? 'inaccurate' : 'facing';
}
