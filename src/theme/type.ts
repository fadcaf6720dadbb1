import type {EditionFace} from '../types/edition';

/** Each family is named as its file and its PostScript name, which suits Android and iOS alike. */
export const fonts = {
  regular: 'Sora-Regular',
  semibold: 'Sora-SemiBold',
  bold: 'Sora-Bold',
  arabic: 'ScheherazadeNew-Regular',
  /** Serves the Uthmani text only, and that text takes no other font. */
  quran: 'KFGQPCHAFSUthmanicScript-Regula',
  /** The same, for the IndoPak text. */
  indopak: 'DigitalKhattIndoPakRegular',
  nastaliq: 'NotoNastaliqUrdu-Regular',
};

/** The key in `fonts` of each script of the Quran. */
export const scriptFonts = {uthmani: 'quran', indopak: 'indopak'} as const;

/** iOS's name for the system font. Android has no family of this name, so it uses its default. */
export const SYSTEM_FONT = 'System';

export interface FaceMetrics {
  fontFamily: string;
  /** Multiplies the chosen size, so that faces with small letters look as large as the others. */
  sizeFactor: number;
  /** Line height as a multiple of the font size. */
  lineSpacing: number;
  /** A non-joining character of the face's editions that `fontFamily` lacks, and a bundled font that has it. */
  fallback?: {character: string; fontFamily: string};
}

/** Sora lacks Cyrillic, Hausa's hooked letters and the transliteration's dots, so no edition uses it. */
export const editionFaces: Record<EditionFace, FaceMetrics> = {
  uthmani: {fontFamily: fonts.quran, sizeFactor: 1, lineSpacing: 2.1},
  // The font's ascent and descent add up to 2.2 em.
  indopak: {fontFamily: fonts.indopak, sizeFactor: 1, lineSpacing: 2.25},
  naskh: {fontFamily: fonts.arabic, sizeFactor: 1.2, lineSpacing: 1.9},
  nastaliq: {
    fontFamily: fonts.nastaliq,
    sizeFactor: 1,
    lineSpacing: 2.5,
    fallback: {character: '\u0674', fontFamily: fonts.arabic},
  },
  system: {fontFamily: SYSTEM_FONT, sizeFactor: 1, lineSpacing: 1.55},
  systemIndic: {fontFamily: SYSTEM_FONT, sizeFactor: 1, lineSpacing: 1.8},
};

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export type TextVariant =
  | 'figures'
  | 'display'
  | 'title'
  | 'heading'
  | 'body'
  | 'strong'
  | 'small'
  | 'smallStrong'
  | 'caption'
  | 'captionStrong';

export type TypeFace = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
) => TypeStyle;

export function typeScale(face: TypeFace): Record<TextVariant, TypeStyle> {
  return {
    figures: face(fonts.bold, 36, 44),
    display: face(fonts.bold, 32, 40),
    title: face(fonts.bold, 24, 32),
    heading: face(fonts.semibold, 20, 28),
    body: face(fonts.regular, 16, 24),
    strong: face(fonts.semibold, 16, 24),
    small: face(fonts.regular, 14, 20),
    smallStrong: face(fonts.semibold, 14, 20),
    caption: face(fonts.regular, 12, 16),
    captionStrong: face(fonts.semibold, 12, 16),
  };
}
