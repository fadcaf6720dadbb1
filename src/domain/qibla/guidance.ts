import {getShortestRotation} from './angles';

export type Guidance = 'left' | 'right' | 'facing';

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
