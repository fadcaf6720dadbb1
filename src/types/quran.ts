export const ARABIC_SIZE = {min: 20, max: 48, step: 2};
export const TRANSLATION_SIZE = {min: 12, max: 28, step: 2};

/** A verse's position in the whole Quran: 1 is 1:1 and 6,236 is 114:6. */
export type VerseId = number;

export interface Reference {
  surah: number;
  ayah: number;
}

export interface Surah {
  number: number;
  nameAr: string;
  nameEn: string;
  meaning: string;
  ayahCount: number;
  meccan: boolean;
  firstVerse: VerseId;
}
