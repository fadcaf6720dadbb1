import index from '../../assets/quran/index.json';
import type {Reference, Surah, VerseId} from '../../types/quran';

export const SURAHS: readonly Surah[] = index.surahs;
export const JUZ_STARTS: readonly VerseId[] = index.juzStarts;
export const HIZBS_PER_JUZ = 2;
export const QUARTERS_PER_HIZB = 4;
/** The 240 quarters of a hizb, which the text marks with ۞ except at the start of a surah. */
export const QUARTER_STARTS: readonly VerseId[] = index.quarterStarts;
export const HIZB_STARTS: readonly VerseId[] = QUARTER_STARTS.filter(
  (_, quarterIndex) => quarterIndex % QUARTERS_PER_HIZB === 0,
);
/** Pages are those of the 604-page Madani print. */
export const PAGE_STARTS: readonly VerseId[] = index.pageStarts;
export const PAGE_COUNT = PAGE_STARTS.length;
export const FIRST_VERSE: VerseId = 1;
export const LAST_VERSE: VerseId = 6236;

export const DIVISION_STARTS = {
  juz: JUZ_STARTS,
  hizb: HIZB_STARTS,
  page: PAGE_STARTS,
};
export type Division = keyof typeof DIVISION_STARTS;

const SURAH_STARTS = SURAHS.map(surah => surah.firstVerse);

/** The number, from 1, of the division that holds a verse, given where each division starts. */
export function divisionOf(starts: readonly VerseId[], verse: VerseId): number {
  let low = 1;
  let high = starts.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (starts[middle - 1] <= verse) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export const surahOf = (verse: VerseId): Surah =>
  SURAHS[divisionOf(SURAH_STARTS, verse) - 1];
export const juzOf = (verse: VerseId): number => divisionOf(JUZ_STARTS, verse);
export const hizbOf = (verse: VerseId): number =>
  divisionOf(HIZB_STARTS, verse);
/** From 1 to 240. */
export const quarterOf = (verse: VerseId): number =>
  divisionOf(QUARTER_STARTS, verse);
export const pageOf = (verse: VerseId): number =>
  divisionOf(PAGE_STARTS, verse);

export const startsJuz = (verse: VerseId): boolean =>
  JUZ_STARTS[juzOf(verse) - 1] === verse;
export const startsQuarter = (verse: VerseId): boolean =>
  QUARTER_STARTS[quarterOf(verse) - 1] === verse;
export const startsPage = (verse: VerseId): boolean =>
  PAGE_STARTS[pageOf(verse) - 1] === verse;
export const isSajdah = (verse: VerseId): boolean =>
  index.sajdahs.includes(verse);

/** In surah 1 the basmala is the first verse, and surah 9 has none. */
export const hasBasmalaHeading = ({number}: Surah): boolean =>
  number !== 1 && number !== 9;

/** The last verse of a division, numbered from 1. */
export const endOfDivision = (
  starts: readonly VerseId[],
  division: number,
): VerseId => (starts[division] ?? LAST_VERSE + 1) - 1;

/** The first and last verse of a page. No verse spans two pages. */
export const getPageRange = (
  page: number,
): {first: VerseId; last: VerseId} => ({
  first: PAGE_STARTS[page - 1],
  last: endOfDivision(PAGE_STARTS, page),
});

/** How many pages, with the fraction, come before a verse. */
export function pagesBefore(verse: VerseId): number {
  const page = pageOf(verse);
  const start = PAGE_STARTS[page - 1];
  return (
    page - 1 + (verse - start) / (endOfDivision(PAGE_STARTS, page) + 1 - start)
  );
}

export function referenceOf(verse: VerseId): Reference {
  const {number, firstVerse} = surahOf(verse);
  return {surah: number, ayah: verse - firstVerse + 1};
}

/** Undefined when there is no such verse. */
export function verseAt({surah, ayah}: Reference): VerseId | undefined {
  const found: Surah | undefined = SURAHS[surah - 1];
  return found && Number.isInteger(ayah) && ayah >= 1 && ayah <= found.ayahCount
    ? found.firstVerse + ayah - 1
    : undefined;
}

/** As "2:255". */
export function citationOf(verse: VerseId): string {
  const {surah, ayah} = referenceOf(verse);
  return `${surah}:${ayah}`;
}
