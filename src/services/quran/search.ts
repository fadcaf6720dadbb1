import {
  foldArabic,
  foldArabicLetters,
  hasArabic,
} from '../../domain/quran/search/fold';
import {parseQuery, type ParsedQuery} from '../../domain/quran/search/query';
import {
  createArabicFinder,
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

const FINDER_FACTORIES = {
  withHamza: () => createArabicFinder(bundledText.plain(), foldArabicLetters),
  withoutHamza: () => createArabicFinder(bundledText.plain(), foldArabic),
  uthmani: () => createArabicFinder(bundledText.arabic(), foldArabic),
  itani: () => translationFinder(bundledText.itani()),
  pickthall: () => translationFinder(bundledText.pickthall()),
};
type FinderName = keyof typeof FINDER_FACTORIES;

/** Alef wasla, superscript letters and recitation marks: present in pasted Uthmani text, absent from typed text. */
const UTHMANI_MARK = /[\u0653-\u065f]|\u0670|\u0671|[\u06d6-\u06ed]/;

/** One letter is in nearly every verse. */
const isOneLetter = (words: string): boolean =>
  foldArabic(words).length === 1 && /[a-z\u0621-\u06d3]/i.test(words);

export function createSearch(): SearchQuran {
  const finders: Partial<Record<FinderName, VerseFinder>> = {};

  function findVerses(finderName: FinderName, words: string): VerseMatches {
    finders[finderName] ??= FINDER_FACTORIES[finderName]();
    return finders[finderName](words);
  }

  function findArabicVerses(words: string): VerseMatches {
    // A standalone hamza in `words` distinguishes السماء from السماوات, so match it first.
    if (foldArabicLetters(words).includes('ء')) {
      const strictMatches = findVerses('withHamza', words);
      if (strictMatches.verses.length > 0) {
        return strictMatches;
      }
    }
    const matches = findVerses('withoutHamza', words);
    if (matches.verses.length === 0 && UTHMANI_MARK.test(words)) {
      return findVerses('uthmani', words);
    }
    return matches;
  }

  function findMatches(
    words: string | undefined,
    translation: TranslationId,
  ): VerseMatches | undefined {
    if (!words || isOneLetter(words)) {
      return undefined;
    }
    if (hasArabic(words)) {
      return findArabicVerses(words);
    }
    // Itani's text has "God" wherever a query would have "Allah".
    const englishWords =
      translation === 'itani' ? words.replace(/\ballah/gi, 'God') : words;
    return findVerses(translation, englishWords);
  }

  return (query, translation, openSurah) => {
    const parsed = parseQuery(query, {openSurah, allowTypos: false});
    const matches = findMatches(parsed.words, translation);
    if (parsed.destinations.length > 0 || matches?.verses.length) {
      return {...parsed, matches};
    }
    return {...parseQuery(query, {openSurah, allowTypos: true}), matches};
  };
}
