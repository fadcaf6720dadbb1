import type {VerseId} from '../../../../types/quran';
import {findRarestWord} from './phrases';
import type {TermMatches} from './termMatches';
import type {WordIndex} from './wordIndex';

function filterByWord(
  {termIdAt, verseEnds}: WordIndex,
  verseIds: VerseId[],
  {ranks}: TermMatches,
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

/** The verses, in no order, that hold each of `words` and have no rank in `phraseRanks`. */
export function findVersesWithAllWords(
  index: WordIndex,
  words: TermMatches[],
  phraseRanks: Uint8Array,
): VerseId[] {
  const {verseIdAt, postings, postingStarts} = index;
  const [rarestWord, ...otherWords] = [...words].sort(
    (a, b) => a.occurrenceCount - b.occurrenceCount,
  );
  const isVisited = phraseRanks.slice();
  const candidates: VerseId[] = [];
  for (const termId of rarestWord.termIds) {
    const end = postingStarts[termId + 1];
    for (let posting = postingStarts[termId]; posting < end; posting += 1) {
      const verseId = verseIdAt[postings[posting]];
      if (!isVisited[verseId]) {
        isVisited[verseId] = 1;
        candidates.push(verseId);
      }
    }
  }
  return otherWords.reduce(
    (verseIds, word) => filterByWord(index, verseIds, word),
    candidates,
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
