import type {VerseId} from '../../../types/quran';

/** Every verse of one text, folded and joined, so that a search is a few native `indexOf` calls. */
export interface Corpus {
  text: string;
  /** Where each verse ends in `text`. */
  ends: number[];
}

export function buildCorpus(
  verses: readonly string[],
  fold: (text: string) => string,
): Corpus {
  const text = fold(`${verses.join('\n')}\n`);
  const ends: number[] = [];
  for (
    let end = text.indexOf('\n');
    end >= 0;
    end = text.indexOf('\n', end + 1)
  ) {
    ends.push(end);
  }
  return {text, ends};
}

const SPACE = 32;

/** Where `needle` next occurs, or -1. */
export function nextMatch(
  text: string,
  needle: string,
  from: number,
  atWordStart: boolean,
): number {
  let at = text.indexOf(needle, from);
  while (atWordStart && at > 0 && text.charCodeAt(at - 1) > SPACE) {
    at = text.indexOf(needle, at + 1);
  }
  return at;
}

/** Verses skipped per step between distant matches. Without a JIT, visiting every verse is slow. */
const SKIP_STRIDE = 32;

/** Returns the ids of the verses in the corpus that contain `foldedQuery`, in ascending order. */
export function findVerseIds(
  {text, ends}: Corpus,
  foldedQuery: string,
  atWordStart: boolean,
): VerseId[] {
  const verseIds: VerseId[] = [];
  let verseIndex = 0;
  let matchOffset =
    foldedQuery === '' ? -1 : nextMatch(text, foldedQuery, 0, atWordStart);
  while (matchOffset >= 0) {
    while (
      verseIndex + SKIP_STRIDE < ends.length &&
      ends[verseIndex + SKIP_STRIDE] < matchOffset
    ) {
      verseIndex += SKIP_STRIDE;
    }
    while (ends[verseIndex] < matchOffset) {
      verseIndex += 1;
    }
    verseIds.push(verseIndex + 1);
    matchOffset = nextMatch(
      text,
      foldedQuery,
      ends[verseIndex] + 1,
      atWordStart,
    );
  }
  return verseIds;
}
