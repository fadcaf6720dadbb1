import {darkColors, lightColors, type Colors} from './colors';
import {
  typeScale,
  type TextVariant,
  type TypeFace,
  type TypeStyle,
} from './type';

/** Text in bars and dials, where there is no room to wrap, grows no further than this. */
export const CAPPED_FONT_SCALE = 1.2;

/** The largest font sizes, in points, that a chosen size and the system text size reach together. */
export const MAX_FONT_SIZE = {arabic: 60, translation: 40};

const MAX_LABEL_SCALE = 2;

export interface FontSpec {
  fontFamily: string;
  /** Points, at the default system text size. */
  size: number;
  /** Line height as a multiple of the font size. */
  lineSpacing: number;
  /** Upper bound on the scaled font size. */
  maxSize: number;
}

export interface Theme {
  dark: boolean;
  colors: Colors;
  type: Record<TextVariant, TypeStyle>;
  cappedType: Record<TextVariant, TypeStyle>;
  /**
   * Applies the system text size in whole points, for a Text with `allowFontScaling={false}`. Native
   * scaling is non-linear on Android 14, which shrinks the line spacing of large text, and on iOS a
   * fractional line height can drop a paragraph's last line.
   */
  scaleFont(spec: FontSpec): TypeStyle;
  /** `type` as `scaleFont` scales it, for the labels inside the reader. */
  scaledType: Record<TextVariant, TypeStyle>;
  /** Text is so large that things side by side should stack. */
  largeText: boolean;
}

/**
 * @param fontScale The text size that the user wants.
 * @param rendererScale How much of it the renderer applies by itself.
 */
export function createTheme(
  dark: boolean,
  fontScale: number,
  rendererScale: number,
): Theme {
  const faceUpTo = (cap: number): TypeFace => {
    const scale = Math.min(fontScale, cap) / Math.min(rendererScale, cap);
    return (fontFamily, fontSize, lineHeight) => ({
      fontFamily,
      fontSize: fontSize * scale,
      lineHeight: Math.round(lineHeight * scale),
    });
  };
  const scaleFont: Theme['scaleFont'] = spec => {
    const fontSize = Math.round(Math.min(spec.size * fontScale, spec.maxSize));
    return {
      fontFamily: spec.fontFamily,
      fontSize,
      lineHeight: Math.round(fontSize * spec.lineSpacing),
    };
  };
  return {
    dark,
    colors: dark ? darkColors : lightColors,
    type: typeScale(faceUpTo(Infinity)),
    cappedType: typeScale(faceUpTo(CAPPED_FONT_SCALE)),
    scaleFont,
    scaledType: typeScale((fontFamily, size, lineHeight) =>
      scaleFont({
        fontFamily,
        size,
        lineSpacing: lineHeight / size,
        maxSize: size * MAX_LABEL_SCALE,
      }),
    ),
    largeText: fontScale > 1.35,
  };
}
