import type {Surah, VerseId} from '../../../types/quran';
import {toLatinDigits} from '../../digits';
import {DIVISION_STARTS, SURAHS, verseAt, type Division} from '../structure';
import {foldArabicLetters, foldEnglish, withoutAccents} from './fold';
import {findSurahs} from './surahs';

export const MAX_QUERY_LENGTH = 200;

export type Destination =
  | {kind: 'surah'; surah: Surah}
  | {kind: 'verse'; verse: VerseId}
  | {kind: Division; number: number};

export type QueryProblem =
  | {kind: 'tooLong' | 'surah' | Division; max: number}
  | {kind: 'ayah'; max: number; name: string};

export interface ParsedQuery {
  destinations: Destination[];
  problem?: QueryProblem;
  /** What to look for in the verses, unless the query is a reference. */
  words?: string;
}

// These see folded text: lower case, one form of each Arabic letter, and punctuation as spaces.
const DIVISION_WORDS: [Division, RegExp][] = [
  ['juz', /^(?:juz+u?|cuz|(?:si)?parah?|(?:ال)?جزء?|(?:سي)?پاره) (\d+)$/],
  ['page', /^(?:page|pg|p|(?:ال)?صفحه) (\d+)$/],
];
const SURAH_WORD =
  /^(?:quran |q (?=\d))?(?:(?:s(?:u|oo|ou)r(?:a[ht]?|e|ate|atul)|chapter|سور[هت]) )?/;
const VERSE_WORD = /(?:^| )(?:verse|v|aya[ht]?|(?:ال)?اي[هت])(?= \d)/;
const KNOWN_NAMES: [RegExp, string][] = [
  [/^(?:aya[ht]? ?(?:[aeu]l)? ?kursi|اي[هت] الكرسي)$/, '2 255'],
  [/^(?:juz+ amma|جزء? عم)$/, 'juz 30'],
];

function divisionQuery(kind: Division, number: number): ParsedQuery {
  const max = DIVISION_STARTS[kind].length;
  return number >= 1 && number <= max
    ? {destinations: [{kind, number}]}
    : {destinations: [], problem: {kind, max}};
}

function surahQuery(number: number, ayah?: number): ParsedQuery {
  const surah: Surah | undefined = SURAHS[number - 1];
  if (!surah) {
    return {destinations: [], problem: {kind: 'surah', max: SURAHS.length}};
  }
  if (ayah === undefined) {
    return {destinations: [{kind: 'surah', surah}]};
  }
  const verse = verseAt({surah: number, ayah});
  return verse
    ? {destinations: [{kind: 'verse', verse}]}
    : {
        destinations: [],
        problem: {kind: 'ayah', max: surah.ayahCount, name: surah.nameEn},
      };
}

/** Every reading that leads somewhere; when none does, the first one's problem. */
function anyOf(readings: ParsedQuery[]): ParsedQuery {
  const destinations = readings.flatMap(reading => reading.destinations);
  return destinations.length > 0
    ? {destinations}
    : (readings[0] ?? {destinations});
}

interface ParseOptions {
  /** A bare number resolves to a verse of this surah first. */
  openSurah?: number;
  /** Enables fuzzy matching of surah names. */
  allowTypos: boolean;
}

/** Parses the search box's `input` into destinations, a validation problem or words to search for. */
export function parseQuery(
  input: string,
  {openSurah, allowTypos}: ParseOptions,
): ParsedQuery {
  if (input.length > MAX_QUERY_LENGTH) {
    return {
      destinations: [],
      problem: {kind: 'tooLong', max: MAX_QUERY_LENGTH},
    };
  }
  const words = toLatinDigits(input.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();
  const folded = foldEnglish(
    withoutAccents(foldArabicLetters(words))
      .replace(/[/٫٬]/g, ' ')
      .replace(/\d+/g, ' $& '),
  ).trim();
  const text = KNOWN_NAMES.find(([name]) => name.test(folded))?.[1] ?? folded;

  for (const [kind, pattern] of DIVISION_WORDS) {
    const match = pattern.exec(text);
    if (match) {
      return divisionQuery(kind, Number(match[1]));
    }
  }

  const afterSurahWord = text.replace(SURAH_WORD, '');
  const [, name, digits] =
    /^(\D*)([\d ]*)$/.exec(afterSurahWord.replace(VERSE_WORD, '').trim()) ?? [];
  if (!digits) {
    const surahs = name ? findSurahs(name, allowTypos).surahs : [];
    return {destinations: surahs.map(surah => ({kind: 'surah', surah})), words};
  }

  // Numbers after the verse's are the end of a range, which opens at its start.
  const [first, second] = digits.split(' ').map(Number) as [number, number?];
  if (name) {
    const {surahs, exact} = findSurahs(name, allowTypos);
    return anyOf(
      surahs
        .slice(0, exact || undefined)
        .map(({number}) =>
          surahQuery(number, number === first ? (second ?? first) : first),
        ),
    );
  }
  if (second !== undefined || afterSurahWord !== text) {
    return surahQuery(first, second);
  }
  return anyOf([
    ...(openSurah ? [surahQuery(openSurah, first)] : []),
    surahQuery(first),
    divisionQuery('page', first),
    divisionQuery('juz', first),
  ]);
}
