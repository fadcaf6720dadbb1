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

export function versesWith(
  {text, ends}: Corpus,
  needle: string,
  atWordStart: boolean,
): VerseId[] {
  const found: VerseId[] = [];
  let index = 0;
  let at = needle === '' ? -1 : nextMatch(text, needle, 0, atWordStart);
  while (at >= 0) {
    while (ends[index] < at) {
      index += 1;
    }
    found.push(index + 1);
    at = nextMatch(text, needle, ends[index] + 1, atWordStart);
  }
  return found;
}
