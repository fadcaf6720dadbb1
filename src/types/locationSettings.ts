import {z} from 'zod';

/** The location for which prayer times are calculated. */
export const locationSettingsSchema = z.object({
  lat: z.number().min(-90).max(90).nullable().catch(null),
  lng: z.number().min(-180).max(180).nullable().catch(null),
  placeName: z.string().catch(''),
  /** IANA time zone of the location; null if no bundled city is near. */
  placeZone: z.string().nullable().catch(null),
  /** ISO country code; null on the high seas. */
  placeCountry: z.string().nullable().catch(null),
  /** Metres above sea level of the nearest bundled city; null until it has been looked up. */
  placeElevationM: z.number().min(-500).max(9000).nullable().catch(null),
  locationSource: z.enum(['gps', 'manual']).catch('manual'),
});
