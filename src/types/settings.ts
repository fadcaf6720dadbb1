import {z} from 'zod';
import {locationSettingsSchema} from './locationSettings';
import {METHOD_IDS} from './prayer';
import {defineIntRange} from './range';
import {readerSettingsSchema} from './readerSettings';

export const DEFAULT_METHOD = 'MuslimWorldLeague';
export const ASR_SCHOOLS = ['shafi', 'hanafi'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const SUHOOR_MARGIN = {min: 0, max: 20};
export const HIJRI_ADJUST = {min: -2, max: 2};

/** Each field falls back on its own, so that one damaged value costs no other. */
export const settingsSchema = z.object({
  onboarded: z.boolean().catch(false),
  ...locationSettingsSchema.shape,
  method: z.enum(METHOD_IDS).catch(DEFAULT_METHOD),
  asrSchool: z.enum(ASR_SCHOOLS).catch('shafi'),
  suhoorMarginMin: defineIntRange(SUHOOR_MARGIN).catch(10),
  hijriAdjust: defineIntRange(HIJRI_ADJUST).catch(0),
  appearance: z.enum(APPEARANCES).catch('system'),
  ...readerSettingsSchema.shape,
});

export type Settings = z.infer<typeof settingsSchema>;
