import type {VerseId} from '../../../../types/quran';
import {findRarestWord} from './phrases';
import type {TermMatches} from './termMatches';
import type {WordIndex} from './wordIndex';

/** Reading this many postings takes about as long as scanning one verse. */
const POSTINGS_PER_VERSE_SCAN = 12;

/** The verses that hold `word` and whose element of `marks` is `mark`, which is then incremented. */
function advanceMarks(
  {verseIdAt, postings, postingStarts}: WordIndex,
  word: TermMatches,
  marks: Uint8Array,
  mark: number,
): VerseId[] {
  const verseIds: VerseId[] = [];
  for (const termId of word.termIds) {
    const end = postingStarts[termId + 1];
    for (let posting = postingStarts[termId]; posting < end; posting += 1) {
      const verseId = verseIdAt[postings[posting]];
      if (marks[verseId] === mark) {
        marks[verseId] = mark + 1;
        verseIds.push(verseId);
      }
    }
  }
  return verseIds;
}

function scanForWord(
  {termIdAt, verseEnds}: WordIndex,
  {ranks}: TermMatches,
  verseIds: VerseId[],
): VerseId[] {
  return verseIds.filter(verseId => {
    const end = verseEnds[verseId];
    let position = verseEnds[verseId - 1];
    while (position < end && ranks[termIdAt[position]] === 0) {
      position += 1;
    }
    return position < end;
  });
}

/** The verses, in no order, that hold each of `words`. */
export function findVersesWithAllWords(
  index: WordIndex,
  words: TermMatches[],
): VerseId[] {
  const marks = new Uint8Array(index.verseEnds.length);
  // From the rarest word on, so that once scanning is faster it stays faster.
  return [...words]
    .sort((a, b) => a.occurrenceCount - b.occurrenceCount)
    .reduce<VerseId[]>(
      (verseIds, word, wordIndex) =>
        wordIndex === 0 ||
        word.occurrenceCount < verseIds.length * POSTINGS_PER_VERSE_SCAN
          ? advanceMarks(index, word, marks, wordIndex)
          : scanForWord(index, word, verseIds),
      [],
    );
}

/** One index in `verseId` for each of `words`: that of its occurrence nearest the rarest word. */
export function findNearestWordIndexes(
  {termIdAt, wordIndexAt, verseEnds}: WordIndex,
  words: TermMatches[],
  verseId: VerseId,
): Set<number> {
  const start = verseEnds[verseId - 1];
  const positions = Array.from(
    {length: verseEnds[verseId] - start},
    (_, offset) => start + offset,
  );
  const findBestPosition = ({ranks}: TermMatches, origin: number): number =>
    positions
      .filter(position => ranks[termIdAt[position]])
      .sort(
        (a, b) =>
          ranks[termIdAt[a]] - ranks[termIdAt[b]] ||
          Math.abs(a - origin) - Math.abs(b - origin),
      )[0];
  const rarestPosition = findBestPosition(findRarestWord(words), start);
  return new Set(
    words.map(word => wordIndexAt[findBestPosition(word, rarestPosition)]),
  );
}
