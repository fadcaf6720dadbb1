import {hasArabic} from '../../domain/quran/search/fold';
import {parseQuery, type ParsedQuery} from '../../domain/quran/search/query';
import {
  arabicFinder,
  translationFinder,
  type VerseFinder,
  type VerseMatches,
} from '../../domain/quran/search/verses';
import type {TranslationId} from '../../types/quran';
import {bundledText} from './bundledText';

export interface SearchResult extends ParsedQuery {
  matches?: VerseMatches;
}

export type SearchQuran = (
  query: string,
  translation: TranslationId,
  openSurah?: number,
) => SearchResult;

/** One letter is in nearly every verse. */
const isOneLetter = (words: string): boolean => /^\p{L}\p{M}*$/u.test(words);

export function createSearch(): SearchQuran {
  const finders: Partial<Record<TranslationId | 'arabic', VerseFinder>> = {};
  return (query, translation, openSurah) => {
    const parsed = parseQuery(query, openSurah);
    if (!parsed.words || isOneLetter(parsed.words)) {
      return parsed;
    }
    const find = hasArabic(parsed.words)
      ? (finders.arabic ??= arabicFinder(bundledText.plain()))
      : (finders[translation] ??= translationFinder(
          bundledText[translation](),
        ));
    return {...parsed, matches: find(parsed.words)};
  };
}
