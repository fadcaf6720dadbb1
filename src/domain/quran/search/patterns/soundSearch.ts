import type {RankedMatches} from '../matches';
import {findCandidates, matchPattern, type PatternIndex} from './patternIndex';
import {buildSoundPatterns} from './soundPattern';
import {getRequiredSkeleton, type SoundQuery} from './soundQuery';

/** Fewer consonants begin too many unrelated words. */
const MIN_PREFIX_CONSONANT_COUNT = 4;
/** This many consonants identify a phrase, wherever it ends and whatever its vowels are. */
const DISTINCTIVE_CONSONANT_COUNT = 6;

/**
 * Finds `query` in the transliteration. Failing that, and if `allowsGuesses`, finds a short query as
 * an unfinished word, and a long one with other vowels.
 */
export function searchSounds(
  index: PatternIndex,
  query: SoundQuery,
  allowsGuesses: boolean,
): RankedMatches[] {
  const candidates = findCandidates(index, getRequiredSkeleton(query));
  if (candidates.length === 0) {
    return [];
  }
  const {prefix, wholeWords} = buildSoundPatterns(query, true);
  const consonantCount = query.consonants.length;
  const isDistinctive = consonantCount >= DISTINCTIVE_CONSONANT_COUNT;
  const sources = [isDistinctive ? prefix : wholeWords];
  if (allowsGuesses && isDistinctive) {
    sources.push(buildSoundPatterns(query, false).wholeWords);
  } else if (allowsGuesses && consonantCount >= MIN_PREFIX_CONSONANT_COUNT) {
    sources.push(prefix);
  }
  for (const source of sources) {
    const matches = matchPattern(index, candidates, source);
    if (matches.verseIds.length > 0) {
      return [matches];
    }
  }
  return [];
}
