import type {VerseId} from './quran';

export const DUA_CATEGORIES = [
  'ramadan',
  'suhoorIftar',
  'daily',
  'afterPrayer',
] as const;
export type DuaCategory = (typeof DUA_CATEGORIES)[number];

export interface HadithText {
  kind: 'hadith';
  ar: string;
  en: string;
}

/** An inclusive range of verses in the bundled Quran. */
export interface QuranRange {
  kind: 'quran';
  firstVerse: VerseId;
  lastVerse: VerseId;
}

export interface Dua {
  /** Storage key of a favourite. Must not change between releases. */
  id: string;
  category: DuaCategory;
  /** Section heading, shared by consecutive duas of a category. */
  heading: string;
  title: string;
  text: HadithText | QuranRange;
  translit: string;
  source: string;
  /** Number of repetitions given by `source`. */
  repeatCount: number;
  /** Empty if the dua has no note. */
  note: string;
}

export interface DivineName {
  number: number;
  ar: string;
  translit: string;
  meaning: string;
  explanation: string;
}

export interface Zikr {
  /** Storage key of the count and target. Must not change between releases. */
  id: string;
  ar: string;
  translit: string;
  en: string;
  source: string;
  defaultTarget: number;
}

export interface CounterState {
  count: number;
  target: number;
}
