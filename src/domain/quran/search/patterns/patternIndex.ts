import type {VerseId} from '../../../../types/quran';
import {RANK, type IndexBuilder, type RankedMatches} from '../matches';

/**
 * Serves queries whose spelling and spacing are uncertain. A skeleton holds only the letters that
 * every spelling shares, and narrows the verses that a regular expression has to test.
 */
export interface PatternIndex {
  /** Each verse, normalised, with one space for each separator of `splitWords`. */
  texts: string[];
  /** Each verse's skeleton, followed by a newline. */
  skeletons: string;
  /** The verse of each offset in `skeletons`. */
  verseIdAt: Uint16Array;
}

export interface PatternSyntax {
  normalize(verseText: string): string;
  getSkeleton(normalizedText: string): string;
}

export function* buildPatternIndex(
  verseTexts: readonly string[],
  {normalize, getSkeleton}: PatternSyntax,
): IndexBuilder<PatternIndex> {
  const texts: string[] = [];
  const lines: string[] = [];
  for (const verseText of verseTexts) {
    const text = normalize(verseText);
    texts.push(text);
    lines.push(`${getSkeleton(text)}\n`);
    yield;
  }
  const skeletons = lines.join('');
  const verseIdAt = new Uint16Array(skeletons.length);
  let start = 0;
  lines.forEach((line, index) => {
    verseIdAt.fill(index + 1, start, start + line.length);
    start += line.length;
  });
  return {texts, skeletons, verseIdAt};
}

/** The verses whose skeleton contains each of `fragments`. */
export function findCandidates(
  {skeletons, verseIdAt}: PatternIndex,
  fragments: string[],
): VerseId[] {
  const [longest, ...others] = Array.from(new Set(fragments)).sort(
    (a, b) => b.length - a.length,
  );
  const verseIds: VerseId[] = [];
  let offset = skeletons.indexOf(longest);
  while (offset >= 0 && offset < skeletons.length) {
    const end = skeletons.indexOf('\n', offset);
    const skeleton =
      others.length > 0
        ? skeletons.slice(skeletons.lastIndexOf('\n', offset) + 1, end)
        : '';
    if (others.every(fragment => skeleton.includes(fragment))) {
      verseIds.push(verseIdAt[offset]);
    }
    offset = skeletons.indexOf(longest, end + 1);
  }
  return verseIds;
}

function findWordIndexes(text: string, source: string): Set<number> {
  const getWordIndex = (offset: number): number =>
    text.slice(0, offset).split(' ').length - 1;
  const wordIndexes = new Set<number>();
  for (const match of text.matchAll(new RegExp(source, 'g'))) {
    const start = match.index + match[0].search(/[^ ,]/);
    const lastIndex = getWordIndex(match.index + match[0].trimEnd().length);
    for (let index = getWordIndex(start); index <= lastIndex; index += 1) {
      wordIndexes.add(index);
    }
  }
  return wordIndexes;
}

/** The verses among `candidates` that match the regular expression `source`, as one group or none. */
export function matchPattern(
  {texts}: PatternIndex,
  candidates: VerseId[],
  source: string,
): RankedMatches[] {
  const pattern = new RegExp(source);
  const matches: RankedMatches = {
    rank: RANK.similar,
    verseIds: candidates.filter(verseId => pattern.test(texts[verseId - 1])),
    findWordIndexes: verseId => findWordIndexes(texts[verseId - 1], source),
  };
  return matches.verseIds.length > 0 ? [matches] : [];
}
