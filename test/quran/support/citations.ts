import {verseAt} from '../../../src/domain/quran/structure';

/** Converts a citation such as "2:255" to a verse id. */
export function parseCitation(citation: string) {
  const [surah, ayah] = citation.split(':').map(Number);
  return verseAt({surah, ayah})!;
}

export const getVerseTestId = (citation: string) =>
  `verse-${citation.replace(':', '-')}`;

/** Converts a test id such as "verse-2-255" to a citation. */
export const parseTestId = (testId: string) =>
  testId.split('-').slice(-2).join(':');
