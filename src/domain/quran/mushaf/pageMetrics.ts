export const LINES_PER_PAGE = 15;
/** The least space above and below the lines, together. */
const BODY_PADDING = 6;
export const PAGE_FOOTER_HEIGHT = 30;

/** The median line is 16 em wide and the widest 22, which this compresses to 80%. */
const TEXT_WIDTH_EM = 17.5;
/** A page whose height limits the font size spreads its lines up to this width. */
const MAX_TEXT_WIDTH_EM = 20;
/** Holds the marks that overhang a line's ends, and keeps a line from wrapping if a platform shapes it wider. */
const SIDE_MARGIN_EM = 0.6;
/** Marks reach 1.22 em above the baseline and 0.62 below, and phones clip them at the line's box. */
const MIN_LINE_HEIGHT_EM = 1.95;
const MAX_LINE_HEIGHT_EM = 2.5;
const ENLARGEMENT = 1.18;

export interface Viewport {
  width: number;
  height: number;
  pixelRatio: number;
}

/** In points, and the same for all pages. */
export interface PageMetrics {
  width: number;
  height: number;
  fontSize: number;
  enlargedFontSize: number;
  lineHeight: number;
  /** The width of a justified line. */
  textWidth: number;
  /** The height above the footer. */
  bodyHeight: number;
  maxScrollOffset: number;
  /** In landscape the page fills the width and scrolls, instead of fitting the height. */
  isScrollable: boolean;
}

/**
 * Android rounds a font size up to whole pixels, which would widen every line.
 * The result is just under a whole pixel, so that float error cannot add one.
 */
const snapFontSize = (size: number, pixelRatio: number): number =>
  (Math.floor(size * pixelRatio) - 0.001) / pixelRatio;

export function computePageMetrics({
  width,
  height,
  pixelRatio,
}: Viewport): PageMetrics {
  const isLandscape = width > height;
  const sizeForWidth = width / (TEXT_WIDTH_EM + 2 * SIDE_MARGIN_EM);
  // Whole points, since iOS drops a line whose box is rounded a pixel short.
  const lineHeight = isLandscape
    ? Math.ceil(sizeForWidth * MIN_LINE_HEIGHT_EM)
    : Math.floor(
        Math.min(
          (height - BODY_PADDING - PAGE_FOOTER_HEIGHT) / LINES_PER_PAGE,
          sizeForWidth * MAX_LINE_HEIGHT_EM,
        ),
      );
  const fitFontSize = (size: number): number =>
    snapFontSize(Math.min(size, lineHeight / MIN_LINE_HEIGHT_EM), pixelRatio);
  const fontSize = fitFontSize(sizeForWidth);
  const textWidth = Math.min(
    width - 2 * SIDE_MARGIN_EM * fontSize,
    MAX_TEXT_WIDTH_EM * fontSize,
  );
  const bodyHeight = Math.max(
    height - PAGE_FOOTER_HEIGHT,
    LINES_PER_PAGE * lineHeight + BODY_PADDING,
  );
  return {
    width,
    height,
    fontSize,
    enlargedFontSize: fitFontSize(ENLARGEMENT * sizeForWidth),
    lineHeight,
    textWidth,
    bodyHeight,
    maxScrollOffset: bodyHeight + PAGE_FOOTER_HEIGHT - height,
    isScrollable: isLandscape,
  };
}

/** Returns the offset that centres `lineCount` lines in the page's body. */
export const getFirstLineTop = (
  {bodyHeight, lineHeight}: PageMetrics,
  lineCount: number,
): number => Math.round((bodyHeight - lineCount * lineHeight) / 2);
