import type {VerseId} from '../../types/quran';
import {
  divisionOf,
  endOfDivision,
  LAST_VERSE,
  PAGE_STARTS,
  SURAHS,
} from './structure';

/** A passage is what flows as one paragraph in the recitation view: one surah's verses on one page. */
const STARTS = [
  ...new Set([...PAGE_STARTS, ...SURAHS.map(surah => surah.firstVerse)]),
].sort((a, b) => a - b);

export const PASSAGE_COUNT = STARTS.length;

export const passageOf = (verse: VerseId): number => divisionOf(STARTS, verse);

export function versesOfPassage(passage: number): {
  first: VerseId;
  last: VerseId;
} {
  return {first: STARTS[passage - 1], last: endOfDivision(STARTS, passage)};
}

export interface TextLine {
  text: string;
  y: number;
  height: number;
}

export interface PassageLine extends TextLine {
  /** The verse that the line opens in. */
  within: VerseId;
  /** The verses whose first word is on this line. */
  begins: VerseId[];
}

/** Finds the verses on each laid-out line by counting the ornaments that end them. */
export function versesOnLines(
  first: VerseId,
  lines: TextLine[],
): PassageLine[] {
  let verse = first;
  let begun = false;
  return lines.map(line => {
    const within = verse;
    const begins: VerseId[] = [];
    line.text.split(/[\u0660-\u0669]+/).forEach((words, ornamentsBefore) => {
      if (ornamentsBefore > 0) {
        verse += 1;
        begun = false;
      }
      if (!begun && words.trim() !== '') {
        begins.push(verse);
        begun = true;
      }
    });
    return {...line, within, begins};
  });
}

/**
 * The verse being read when the view's top is `offset` into a passage. Several
 * verses can begin on the top line; `current` stays if it is one of them.
 */
export function verseAtOffset(
  passage: number,
  lines: PassageLine[],
  offset: number,
  current: VerseId,
): VerseId {
  const line = lines.find(({y, height}) => y + height / 2 > offset);
  if (!line) {
    return Math.min(versesOfPassage(passage).last + 1, LAST_VERSE);
  }
  return line.begins.includes(current)
    ? current
    : (line.begins[0] ?? line.within);
}
