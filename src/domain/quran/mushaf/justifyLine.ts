import type {VerseLine} from '../../../types/mushaf';
import type {VerseId} from '../../../types/quran';
import {SPACE_WIDTH_EM} from './pageLines';

/** Letters look distorted when they are stretched further. */
export const MAX_SCALE_X = 1.15;
/** A centred line stays short of the print's width rather than spread its words further. */
const MAX_CENTRED_SPACE_COUNT = 2;

/** A segment's scaled edges, as offsets from the centre of the line. */
export interface SegmentBounds {
  verseId: VerseId;
  leftEm: number;
  rightEm: number;
}

export interface Justification {
  /** The spaces between every two words. */
  separator: string;
  /** The horizontal scale at which the words and separators fill the line. */
  scaleX: number;
  /** In reading order. Two verses meet in the middle of the gap between them. */
  segmentBounds: SegmentBounds[];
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
  const unscaledWidthEm = wordsWidthEm + gapCount * gapEm;
  const scaleX = Math.min(lineWidthEm / unscaledWidthEm, MAX_SCALE_X);

  const halfWidthEm = (scaleX * unscaledWidthEm) / 2;
  let edgeEm = halfWidthEm + (scaleX * gapEm) / 2;
  const segmentBounds = segments.map(({verseId, words, widthEm}) => {
    const rightEm = Math.min(edgeEm, halfWidthEm);
    edgeEm -= scaleX * (widthEm + words.length * gapEm);
    return {verseId, leftEm: Math.max(edgeEm, -halfWidthEm), rightEm};
  });
  return {separator: ' '.repeat(spaceCount), scaleX, segmentBounds};
}
