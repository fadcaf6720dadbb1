import {z} from 'zod';
import {
  FORMAT_1_TRANSLATION_ID,
  SCRIPT_IDS,
  TRANSLATION_IDS,
} from '../assets/quran/editions';
import {ARABIC_SIZE, TRANSLATION_SIZE} from './quran';
import {defineIntRange} from './range';

/** `recitation` is the stored name of the flowing view. */
export const READER_VIEWS = ['verses', 'recitation', 'pages'] as const;
export type ReaderView = (typeof READER_VIEWS)[number];

export const readerSettingsSchema = z.object({
  showTranslation: z.boolean().catch(true),
  translation: z.enum(TRANSLATION_IDS).catch(FORMAT_1_TRANSLATION_ID),
  script: z.enum(SCRIPT_IDS).catch('uthmani'),
  showTransliteration: z.boolean().catch(false),
  readerView: z.enum(READER_VIEWS).catch('verses'),
  arabicSize: defineIntRange(ARABIC_SIZE).catch(28),
  translationSize: defineIntRange(TRANSLATION_SIZE).catch(16),
  bookmarkOrder: z.enum(['quran', 'newest']).catch('quran'),
});

export type ReaderSettings = z.infer<typeof readerSettingsSchema>;
