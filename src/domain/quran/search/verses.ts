import type {VerseId} from '../../../types/quran';
import {buildCorpus, nextMatch, findVerseIds} from './corpus';
import {foldEnglish, withoutAccents} from './fold';

export interface VerseMatches {
  language: 'arabic' | 'translation';
  verses: VerseId[];
  /** Which of a verse's space-separated words match. Marking whole words leaves Arabic joining intact. */
  wordsIn(verse: VerseId): Set<number>;
}

export type VerseFinder = (query: string) => VerseMatches;

function matchingWords(
  text: string,
  needles: string[],
  fold: (text: string) => string,
  atWordStart: boolean,
): Set<number> {
  const owners: number[] = [];
  let folded = '';
  text.split(' ').forEach((word, index) => {
    const letters = fold(word).trim();
    folded += letters && `${letters} `;
    while (owners.length < folded.length) {
      owners.push(index);
    }
  });
  const words = new Set<number>();
  for (const needle of needles) {
    let at = nextMatch(folded, needle, 0, atWordStart);
    while (at >= 0) {
      owners.slice(at, at + needle.length).forEach(word => words.add(word));
      at = nextMatch(folded, needle, at + needle.length, atWordStart);
    }
  }
  return words;
}

/** Moves two spaces (20:94, 72:16) so that word indexes in `plainText` equal those in the displayed text. */
const alignWordIndexes = (plainText: string): string =>
  plainText
    .replace('ابن أم لا\u00a0', 'ابن\u00a0أم لا ')
    .replace('وأن لو\u00a0', 'وأن\u00a0لو ');

/** Matches substrings of `verseTexts` after `fold`, because Arabic attaches prefixes to words. */
export function createArabicFinder(
  verseTexts: readonly string[],
  fold: (text: string) => string,
): VerseFinder {
  const corpus = buildCorpus(verseTexts, fold);
  return query => {
    const foldedQuery = fold(query).trim();
    return {
      language: 'arabic',
      verses: findVerseIds(corpus, foldedQuery, false),
      wordsIn: verse =>
        matchingWords(
          alignWordIndexes(verseTexts[verse - 1]),
          [foldedQuery],
          fold,
          false,
        ),
    };
  };
}

/** Finds the phrase, or failing that the verses with all of its words. A word matches from its start. */
export function translationFinder(translation: readonly string[]): VerseFinder {
  const corpus = buildCorpus(translation, foldEnglish);
  const {text, ends} = corpus;
  const withAll = ([longest, ...rest]: string[]): VerseId[] =>
    findVerseIds(corpus, longest, true).filter(verse => {
      const own = text.slice(ends[verse - 2], ends[verse - 1]);
      return rest.every(word => nextMatch(own, word, 0, true) >= 0);
    });
  return query => {
    const phrase = foldEnglish(withoutAccents(query)).trim();
    const words = phrase.split(' ').sort((a, b) => b.length - a.length);
    const found = findVerseIds(corpus, phrase, true);
    const apart = found.length === 0 && words.length > 1;
    return {
      language: 'translation',
      verses: apart ? withAll(words) : found,
      wordsIn: verse =>
        matchingWords(
          translation[verse - 1],
          apart ? words : [phrase],
          foldEnglish,
          true,
        ),
    };
  };
}
