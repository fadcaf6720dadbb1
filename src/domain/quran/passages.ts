import {sajdahs} from '../../assets/quran/index.json';
import type {VerseId} from '../../types/quran';
import {
  divisionOf,
  endOfDivision,
  PAGE_STARTS,
  QUARTER_STARTS,
  SURAHS,
} from './structure';

/**
 * A passage is one paragraph of the flowing view. It ends wherever a heading or a marker stands, so
 * that each is next to its own verse: at a surah, a page or a hizb quarter, and after a sajdah.
 */
const STARTS = [
  ...new Set([
    ...SURAHS.map(surah => surah.firstVerse),
    ...PAGE_STARTS,
    ...QUARTER_STARTS,
    ...sajdahs.map(verseId => verseId + 1),
  ]),
].sort((a, b) => a - b);

export const PASSAGE_COUNT = STARTS.length;

export const passageOf = (verse: VerseId): number => divisionOf(STARTS, verse);

export function versesOfPassage(passage: number): {
  first: VerseId;
  last: VerseId;
} {
  return {first: STARTS[passage - 1], last: endOfDivision(STARTS, passage)};
}
