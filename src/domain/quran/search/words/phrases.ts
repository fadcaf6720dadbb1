import type {VerseId} from '../../../../types/quran';
import type {TermMatches} from './termMatches';
import type {WordIndex} from './wordIndex';

export interface Phrase {
  words: TermMatches[];
  /** No occurrence ranks closer than this. */
  minRank: number;
}

/** The rank of the loosest word if `phrase` occurs at position `start`, and otherwise 0. */
function getPhraseRank(
  termIdAt: Uint16Array,
  {words, minRank}: Phrase,
  start: number,
): number {
  let phraseRank = minRank;
  for (let offset = 0; offset < words.length; offset += 1) {
    const rank = words[offset].ranks[termIdAt[start + offset]];
    if (!rank) {
      return 0;
    }
    if (rank > phraseRank) {
      phraseRank = rank;
    }
  }
  return phraseRank;
}

export const findRarestWord = (words: TermMatches[]): TermMatches =>
  words.reduce((rarest, word) =>
    word.occurrenceCount < rarest.occurrenceCount ? word : rarest,
  );

export interface VerseRanks {
  /** In no order. */
  verseIds: VerseId[];
  /** Each verse's rank, by its id. */
  ranks: Uint8Array;
}

/** The closest rank of each verse that holds one of `phrases`. */
export function rankVersesByPhrase(
  {termIdAt, verseIdAt, verseEnds, postings, postingStarts}: WordIndex,
  phrases: Phrase[],
): VerseRanks {
  const verseIds: VerseId[] = [];
  const ranks = new Uint8Array(verseEnds.length);
  for (const phrase of phrases) {
    const {words, minRank} = phrase;
    const rarestWord = findRarestWord(words);
    const offset = words.indexOf(rarestWord);
    for (const termId of rarestWord.termIds) {
      const end = postingStarts[termId + 1];
      for (let posting = postingStarts[termId]; posting < end; posting += 1) {
        const position = postings[posting];
        const verseId = verseIdAt[position];
        const knownRank = ranks[verseId];
        if (knownRank === minRank) {
          continue;
        }
        const rank = getPhraseRank(termIdAt, phrase, position - offset);
        if (rank > 0 && knownRank === 0) {
          verseIds.push(verseId);
          ranks[verseId] = rank;
        } else if (rank > 0 && rank < knownRank) {
          ranks[verseId] = rank;
        }
      }
    }
  }
  return {verseIds, ranks};
}

/** The indexes of the words of `verseId` at which one of `phrases` occurs with exactly `rank`. */
export function findPhraseWordIndexes(
  {termIdAt, wordIndexAt, verseEnds}: WordIndex,
  phrases: Phrase[],
  verseId: VerseId,
  rank: number,
): Set<number> {
  const wordIndexes = new Set<number>();
  const end = verseEnds[verseId];
  for (const phrase of phrases) {
    for (let start = verseEnds[verseId - 1]; start < end; start += 1) {
      if (getPhraseRank(termIdAt, phrase, start) === rank) {
        const lastIndex = wordIndexAt[start + phrase.words.length - 1];
        for (let index = wordIndexAt[start]; index <= lastIndex; index += 1) {
          wordIndexes.add(index);
        }
      }
    }
  }
  return wordIndexes;
}
