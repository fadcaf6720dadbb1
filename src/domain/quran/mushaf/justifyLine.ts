import type {VerseLine} from '../../../types/mushaf';
import {SPACE_WIDTH_EM} from './pageLines';

/** Letters look distorted when they are stretched further. */
export const MAX_SCALE_X = 1.15;
/** A centred line stays short of the print's width rather than spread its words further. */
const MAX_CENTRED_SPACE_COUNT = 2;

export interface Justification {
  /** The spaces between every two words. */
  separator: string;
  /** The horizontal scale at which the words and separators fill the line. */
  scaleX: number;
  /** The scaled width of each segment, up to the middle of the gap between two verses. */
  segmentWidthsEm: number[];
}

/**
 * Fits a line to `textWidthEm` as one run of text. Neither platform justifies
 * a single line or has word spacing, so gaps widen by whole spaces.
 */
export function justifyLine(
  {segments, widthFraction}: VerseLine,
  textWidthEm: number,
): Justification {
  const lineWidthEm = widthFraction * textWidthEm;
  const maxSpaceCount = widthFraction < 1 ? MAX_CENTRED_SPACE_COUNT : Infinity;
  const wordsWidthEm = segments.reduce((sum, {widthEm}) => sum + widthEm, 0);
  const gapCount = segments.reduce((sum, {words}) => sum + words.length, 0) - 1;
  const minGapEm = (lineWidthEm / MAX_SCALE_X - wordsWidthEm) / gapCount;
  const spaceCount = Math.min(
    Math.max(1, Math.ceil(minGapEm / SPACE_WIDTH_EM)),
    maxSpaceCount,
  );
  const gapEm = spaceCount * SPACE_WIDTH_EM;
  const scaleX = Math.min(
    lineWidthEm / (wordsWidthEm + gapCount * gapEm),
    MAX_SCALE_X,
  );
  return {
    separator: ' '.repeat(spaceCount),
    scaleX,
    segmentWidthsEm: segments.map(({words, widthEm}, index) => {
      const neighbourCount =
        Number(index > 0) + Number(index < segments.length - 1);
      return (
        scaleX * (widthEm + (words.length - 1 + neighbourCount / 2) * gapEm)
      );
    }),
  };
}
