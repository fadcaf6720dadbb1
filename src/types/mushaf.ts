import type {Surah, VerseId} from './quran';

/** The words that one verse has on one line: their count, and the sum of their advances in font units. */
export type StoredSegment = [wordCount: number, width: number];

/** A surah's number stands for its heading. */
export type StoredLine = number | 'basmala' | StoredSegment[];

/** The output of `scripts/mushaf`. Widths are in font units. */
export interface StoredLayout {
  unitsPerEm: number;
  spaceWidth: number;
  /** By "page:line", from 1: the fraction of the text width that a centred line fills in the print. */
  centredLines: Partial<Record<string, number>>;
  pages: StoredLine[][];
}

/** The words that one verse has on one line. */
export interface LineSegment {
  verseId: VerseId;
  words: string[];
  /** The sum of the words' advances, without spaces. */
  widthEm: number;
  startsVerse: boolean;
  /** The last of `words` is the verse's number. */
  endsVerse: boolean;
}

export interface VerseLine {
  kind: 'verses';
  /** In reading order. */
  segments: LineSegment[];
  /** 1 for a justified line, and less for a centred one. */
  widthFraction: number;
  /** The print writes Al-Fatihah larger than the rest. */
  isEnlarged: boolean;
}

export type PageLine =
  | {kind: 'heading'; surah: Surah; widthFraction: number}
  | {kind: 'basmala'}
  | VerseLine;
