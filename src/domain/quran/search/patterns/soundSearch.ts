import type {RankedMatches} from '../matches';
import {findCandidates, matchPattern, type PatternIndex} from './patternIndex';
import {buildSoundPatterns} from './soundPattern';
import {listRequiredSkeletons, type SoundQuery} from './soundQuery';

/** Fewer consonants and spaces begin too many unrelated words. */
const MIN_PREFIX_LENGTH = 4;
/** This many consonants identify a phrase, wherever it ends and whatever its vowels are. */
const DISTINCTIVE_CONSONANT_COUNT = 6;
/** Consonants that more verses could hold are too common to go by without their vowels. */
const MAX_VOWELLESS_CANDIDATE_COUNT = 2000;

/**
 * Finds `query` in the transliteration. Failing that, and if `allowsGuesses`, finds a short query as
 * an unfinished word, and a long one with other vowels.
 */
export function searchSounds(
  index: PatternIndex,
  query: SoundQuery,
  allowsGuesses: boolean,
): RankedMatches[] {
  const candidates = findCandidates(index, listRequiredSkeletons(query));
  if (candidates.length === 0) {
    return [];
  }
  const {prefix, wholeWords} = buildSoundPatterns(query, true);
  const consonantCount = query.consonants.length;
  const prefixMatches = matchPattern(index, candidates, prefix);
  if (consonantCount >= DISTINCTIVE_CONSONANT_COUNT) {
    return prefixMatches.length === 0 &&
      allowsGuesses &&
      candidates.length <= MAX_VOWELLESS_CANDIDATE_COUNT
      ? matchPattern(
          index,
          candidates,
          buildSoundPatterns(query, false).wholeWords,
        )
      : prefixMatches;
  }
  const wordMatches = prefixMatches.flatMap(({verseIds}) =>
    matchPattern(index, verseIds, wholeWords),
  );
  const spaceCount = query.gaps.filter(gap => gap.includes(' ')).length;
  const allowsPrefix =
    allowsGuesses && consonantCount + spaceCount >= MIN_PREFIX_LENGTH;
  return wordMatches.length === 0 && allowsPrefix ? prefixMatches : wordMatches;
}
