export type {ColorName, Colors} from './colors';
export {column, radius, shadow, space, TOUCH_TARGET} from './metrics';
export {
  CAPPED_FONT_SCALE,
  createTheme,
  MAX_FONT_SIZE,
  type Theme,
} from './theme';
export {editionFaces, fonts, scriptFonts, type TextVariant} from './type';
