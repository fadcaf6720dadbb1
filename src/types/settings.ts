import {z} from 'zod';
import {METHOD_IDS} from './prayer';
import {ARABIC_SIZE, TRANSLATION_IDS, TRANSLATION_SIZE} from './quran';

export const DEFAULT_METHOD = 'MuslimWorldLeague';
export const ASR_SCHOOLS = ['shafi', 'hanafi'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const SUHOOR_MARGIN = {min: 0, max: 20};
export const HIJRI_ADJUST = {min: -2, max: 2};

const within = ({min, max}: {min: number; max: number}): z.ZodInt =>
  z.int().min(min).max(max);

/** Each field falls back on its own, so that one damaged value costs no other. */
export const settingsSchema = z.object({
  onboarded: z.boolean().catch(false),
  lat: z.number().min(-90).max(90).nullable().catch(null),
  lng: z.number().min(-180).max(180).nullable().catch(null),
  placeName: z.string().catch(''),
  /** IANA time zone of the location; null if no bundled city is near. */
  placeZone: z.string().nullable().catch(null),
  /** ISO country code of the nearest bundled city; null for remote locations. */
  placeCountry: z.string().nullable().catch(null),
  locationSource: z.enum(['gps', 'manual']).catch('manual'),
  method: z.enum(METHOD_IDS).catch(DEFAULT_METHOD),
  asrSchool: z.enum(ASR_SCHOOLS).catch('shafi'),
  suhoorMarginMin: within(SUHOOR_MARGIN).catch(10),
  hijriAdjust: within(HIJRI_ADJUST).catch(0),
  appearance: z.enum(APPEARANCES).catch('system'),
  showTranslation: z.boolean().catch(true),
  translation: z.enum(TRANSLATION_IDS).catch('itani'),
  /** Applies only while the translation is off. */
  readerView: z.enum(['verses', 'recitation']).catch('verses'),
  arabicSize: within(ARABIC_SIZE).catch(28),
  translationSize: within(TRANSLATION_SIZE).catch(16),
  bookmarkOrder: z.enum(['quran', 'newest']).catch('quran'),
});

export type Settings = z.infer<typeof settingsSchema>;
