import storedLayout from '../../../assets/mushaf/layout.json';
import type {
  LineSegment,
  PageLine,
  StoredLayout,
  StoredSegment,
} from '../../../types/mushaf';
import {getPageRange, SURAHS} from '../structure';
import {splitIntoWords} from './words';

const layout = storedLayout as StoredLayout;

export const SPACE_WIDTH_EM = layout.spaceWidth / layout.unitsPerEm;

/** Pages 1 and 2 hold eight centred lines in an illuminated frame. */
export const isOpeningPage = (page: number): boolean => page <= 2;
/** The widest line of an opening page, as a fraction of the text width. */
export const OPENING_WIDTH_FRACTION = 0.9;

/** Breaks `verseTexts`, the Uthmani texts of the verses on `page`, into the print's lines. */
export function buildPageLines(
  page: number,
  verseTexts: readonly string[],
): PageLine[] {
  const {first} = getPageRange(page);
  const wordsByVerse = verseTexts.map((text, index) =>
    splitIntoWords(first + index, text),
  );
  let verseIndex = 0;
  let wordIndex = 0;

  const readSegment = ([wordCount, width]: StoredSegment): LineSegment => {
    const verseWords = wordsByVerse[verseIndex];
    const segment = {
      verseId: first + verseIndex,
      words: verseWords.slice(wordIndex, wordIndex + wordCount),
      widthEm: width / layout.unitsPerEm,
      startsVerse: wordIndex === 0,
      endsVerse: wordIndex + wordCount === verseWords.length,
    };
    if (segment.endsVerse) {
      verseIndex += 1;
      wordIndex = 0;
    } else {
      wordIndex += wordCount;
    }
    return segment;
  };

  return layout.pages[page - 1].map((line, index): PageLine => {
    if (typeof line === 'number') {
      return {
        kind: 'heading',
        surah: SURAHS[line - 1],
        widthFraction: isOpeningPage(page) ? OPENING_WIDTH_FRACTION : 1,
      };
    }
    if (line === 'basmala') {
      return {kind: 'basmala'};
    }
    return {
      kind: 'verses',
      segments: line.map(readSegment),
      widthFraction: layout.centredLines[`${page}:${index + 1}`] ?? 1,
      isEnlarged: page === 1,
    };
  });
}
