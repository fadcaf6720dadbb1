import {darkColors, lightColors, type Colors} from './colors';
import {
  typeScale,
  type TextVariant,
  type TypeFace,
  type TypeStyle,
} from './type';

/** Text in bars and dials, where there is no room to wrap, grows no further than this. */
export const CAPPED_FONT_SCALE = 1.2;

export interface Theme {
  dark: boolean;
  colors: Colors;
  type: Record<TextVariant, TypeStyle>;
  cappedType: Record<TextVariant, TypeStyle>;
  /** For sizes outside the scale, such as Arabic. */
  face: TypeFace;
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
  const face = faceUpTo(Infinity);
  return {
    dark,
    colors: dark ? darkColors : lightColors,
    type: typeScale(face),
    cappedType: typeScale(faceUpTo(CAPPED_FONT_SCALE)),
    face,
    largeText: fontScale > 1.35,
  };
}
