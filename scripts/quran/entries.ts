import {
  findMarkers,
  removeMarkers,
} from '../../src/domain/quran/editions/footnotes';
import {
  FALLBACK_TRANSLATION_ID,
  type Edition,
} from '../../src/domain/quran/editions/registry';
import {citationOf} from '../../src/domain/quran/structure';
import type {VerseEntry, VerseRange} from '../../src/types/edition';
import type {SourceVerse} from './sources';

const extractLetters = (verse?: SourceVerse): string | undefined =>
  verse?.text.replace(/\P{L}/gu, '');

/**
 * The run of adjacent verses with the same letters as `verses[index]`, if there is more than one.
 * Copies of one commentary can differ in vowel marks and punctuation.
 */
function findRange(
  verses: SourceVerse[],
  index: number,
): VerseRange | undefined {
  const letters = extractLetters(verses[index]);
  let firstIndex = index;
  let lastIndex = index;
  while (extractLetters(verses[firstIndex - 1]) === letters) {
    firstIndex--;
  }
  while (extractLetters(verses[lastIndex + 1]) === letters) {
    lastIndex++;
  }
  return firstIndex === lastIndex
    ? undefined
    : {firstVerseId: firstIndex + 1, lastVerseId: lastIndex + 1};
}

export function buildEntries(
  edition: Edition,
  verses: SourceVerse[],
  fallbackVerses: SourceVerse[],
): VerseEntry[] {
  return verses.map(({text, notes}, index): VerseEntry => {
    if (edition.withheld?.includes(citationOf(index + 1))) {
      const fallbackText = fallbackVerses[index].text;
      return {
        text: removeMarkers(FALLBACK_TRANSLATION_ID, fallbackText),
        isWithheld: true,
      };
    }
    if (notes && findMarkers(edition.id, text).length === 0) {
      return {text, hasUnmarkedNotes: true};
    }
    const range = edition.isCommentary ? findRange(verses, index) : undefined;
    return range ? {text, range} : text;
  });
}
