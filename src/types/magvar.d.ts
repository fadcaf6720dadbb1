declare module 'magvar' {
  /** Returns the magnetic declination in degrees; east is positive. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    date: Date,
  ): number;
}
