/** Maps `degrees` to the range [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the rotation between two directions, in [-180, 180). Clockwise is positive. */
export function getShortestRotation(
  fromDegrees: number,
  toDegrees: number,
): number {
  return normalizeBearing(toDegrees - fromDegrees + 180) - 180;
}

/** Rounds `bearing` to one decimal in the range [0, 360), so 359.97 becomes 0. */
export function roundBearing(bearing: number): number {
  return (Math.round(normalizeBearing(bearing) * 10) % 3600) / 10;
}
