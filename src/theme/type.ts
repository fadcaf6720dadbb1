/** Each family is named as its file and its PostScript name, which suits Android and iOS alike. */
export const fonts = {
  regular: 'Sora-Regular',
  semibold: 'Sora-SemiBold',
  bold: 'Sora-Bold',
  arabic: 'ScheherazadeNew-Regular',
  /** Serves the bundled Quran text only, and that text takes no other font. */
  quran: 'KFGQPCHAFSUthmanicScript-Regula',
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
