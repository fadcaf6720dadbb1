import type {VerseId} from '../../../../types/quran';
import {findRarestWord} from './phrases';
import type {TermMatches} from './termMatches';
import type {WordIndex} from './wordIndex';

function containsWord(
  {termIdAt, verseEnds}: WordIndex,
  {ranks}: TermMatches,
  verseId: VerseId,
): boolean {
  const end = verseEnds[verseId];
  for (let position = verseEnds[verseId - 1]; position < end; position += 1) {
    if (ranks[termIdAt[position]]) {
      return true;
    }
  }
  return false;
}

/** The verses, in no order, that hold each of `words` and are not keys of `excluded`. */
export function findVersesWithAllWords(
  index: WordIndex,
  words: TermMatches[],
  excluded: ReadonlyMap<VerseId, unknown>,
): VerseId[] {
  const {verseIdAt, postings, postingStarts} = index;
  const [rarestWord, ...otherWords] = [...words].sort(
    (a, b) => a.occurrenceCount - b.occurrenceCount,
  );
  const candidates = new Set<VerseId>();
  for (const termId of rarestWord.termIds) {
    const end = postingStarts[termId + 1];
    for (let posting = postingStarts[termId]; posting < end; posting += 1) {
      candidates.add(verseIdAt[postings[posting]]);
    }
  }
  return Array.from(candidates).filter(
    verseId =>
      !excluded.has(verseId) &&
      otherWords.every(word => containsWord(index, word, verseId)),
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
