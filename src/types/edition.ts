import type {VerseId} from './quran';

/** The spelling rules that search applies to an edition and to queries on it. */
export type SearchFolding =
  | 'arabic'
  | 'bengali'
  | 'english'
  | 'french'
  | 'hausa'
  | 'hindi'
  | 'malay'
  | 'persian'
  | 'russian'
  | 'swahili'
  | 'transliteration'
  | 'turkish'
  | 'urdu';

/** A key of the theme's `editionFaces`. */
export type EditionFace =
  'uthmani' | 'indopak' | 'naskh' | 'nastaliq' | 'system' | 'systemIndic';

/** The terms that one or more editions are published under. */
export interface License {
  /** The heading of their credit in About. */
  title: string;
  terms: string;
  links: {label: string; url: string}[];
}

export interface Language {
  /** A BCP 47 tag. */
  code: string;
  englishName: string;
  /** The language's name in its own script. */
  nativeName: string;
  direction: 'ltr' | 'rtl';
  face: EditionFace;
  folding: SearchFolding;
}

export interface FootnoteSyntax {
  /** Matches each marker in a verse, and captures its label. */
  marker: RegExp;
  /** Matches the start of each footnote in a verse's notes, and captures its label. */
  noteStart: RegExp;
}

export interface EditionDefinition {
  /** The translator, or the work's title. */
  name: string;
  language: Language;
  /** Overrides the language's. */
  face?: EditionFace;
  /** The attribution that goes with the text, in the form that its terms require. */
  credit: string;
  license: License;
  /** The build's input: a path in the content directory, or one that starts with `node_modules/`. */
  sourceFile: string;
  footnotes?: FootnoteSyntax;
  /** Citations of the verses that are defective in `sourceFile`. */
  withheld?: string[];
  /** A commentary repeats one text for all the verses that it explains together. */
  isCommentary?: boolean;
}

export interface VerseRange {
  firstVerseId: VerseId;
  lastVerseId: VerseId;
}

/** One verse of one edition. */
export interface EditionVerse {
  id: VerseId;
  /** As published, with any footnote markers. */
  text: string;
  /** The edition's own text is defective, so `text` is the English fallback's, without markers. */
  isWithheld?: true;
  /** The verses that a commentary explains together. Each of them holds the whole commentary. */
  range?: VerseRange;
  /** The verse has notes, although `text` has no marker. */
  hasUnmarkedNotes?: true;
}

/** An element of an edition's file: the text alone, unless the verse has other fields. */
export type VerseEntry = string | Omit<EditionVerse, 'id'>;
