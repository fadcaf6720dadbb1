import {z} from 'zod';
import {defineIntRange} from './range';

export const MOSQUE_OFFSET = {min: -30, max: 30};

const offsetSchema = defineIntRange(MOSQUE_OFFSET).catch(0);

/** Minutes by which "Match my mosque" moves each prayer. */
const mosqueOffsetsSchema = z.object({
  fajr: offsetSchema,
  dhuhr: offsetSchema,
  asr: offsetSchema,
  maghrib: offsetSchema,
  isha: offsetSchema,
});
export type MosqueOffsets = z.infer<typeof mosqueOffsetsSchema>;
export type AdjustablePrayer = keyof MosqueOffsets;

export const ADJUSTABLE_PRAYERS = mosqueOffsetsSchema.keyof().options;
export const NO_MOSQUE_OFFSETS = mosqueOffsetsSchema.parse({});

const matchedLocationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  placeName: z.string(),
  offsets: mosqueOffsetsSchema,
});
export type MatchedLocation = z.infer<typeof matchedLocationSchema>;

export const matchedLocationsSchema = z.object({
  locations: z
    .array(matchedLocationSchema.nullable().catch(null))
    .transform(entries => entries.filter(entry => entry !== null))
    .catch([]),
});
