import {splitWords} from './matches';

export interface ExcerptRun {
  kind: 'text' | 'match' | 'ellipsis';
  text: string;
}

/** Word indexes from `start` up to `end`. */
interface WordRange {
  start: number;
  end: number;
}

export interface ExcerptOptions {
  maxWordCount: number;
  /** Cuts the text between distant matches, where otherwise the later ones would be left out. */
  showsEveryMatch?: boolean;
}

const MIN_RANGE_LENGTH = 3;

/** Captures the punctuation before a match, the match, and the punctuation after it. */
const MATCH_MARGINS = /^(["“‘«([{]*)([^]*?)([\s,.;:!?"”’»)\]}—،؛؟۔।]*)$/;

/** `length` words, from a little before `matchIndex`. */
function getRangeAround(
  matchIndex: number,
  length: number,
  wordCount: number,
): WordRange {
  const leadLength = Math.ceil(length / 4);
  const start = Math.max(
    0,
    Math.min(matchIndex - leadLength, wordCount - length),
  );
  return {start, end: Math.min(start + length, wordCount)};
}

function selectRanges(
  matchIndexes: number[],
  wordCount: number,
  {maxWordCount, showsEveryMatch}: ExcerptOptions,
): WordRange[] {
  const [firstIndex = 0] = matchIndexes;
  const wholeRange = getRangeAround(firstIndex, maxWordCount, wordCount);
  if (!showsEveryMatch || matchIndexes.every(index => index < wholeRange.end)) {
    return [wholeRange];
  }
  const length = Math.max(
    MIN_RANGE_LENGTH,
    Math.floor(maxWordCount / matchIndexes.length),
  );
  const ranges: WordRange[] = [];
  for (const matchIndex of matchIndexes) {
    const range = getRangeAround(matchIndex, length, wordCount);
    const previous = ranges.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = range.end;
    } else {
      ranges.push(range);
    }
  }
  return ranges;
}

/** Each word of `text` with the separator that follows it. */
function splitKeepingSeparators(text: string): string[] {
  let end = 0;
  return splitWords(text).map(word => {
    const start = end;
    end += word.length + 1;
    return text.slice(start, end).replace('\n', ' ');
  });
}

function separateMargins(run: ExcerptRun): ExcerptRun[] {
  const parts = run.kind === 'match' && MATCH_MARGINS.exec(run.text);
  return parts
    ? [
        {kind: 'text', text: parts[1]},
        {kind: 'match', text: parts[2]},
        {kind: 'text', text: parts[3]},
      ]
    : [run];
}

function buildRuns(
  words: string[],
  {start, end}: WordRange,
  matchIndexes: ReadonlySet<number>,
): ExcerptRun[] {
  const runs: ExcerptRun[] = [];
  for (let index = start; index < end; index += 1) {
    const kind = matchIndexes.has(index) ? 'match' : 'text';
    const text = index === end - 1 ? words[index].trimEnd() : words[index];
    const previous = runs.at(-1);
    if (previous?.kind === kind) {
      previous.text += text;
    } else {
      runs.push({kind, text});
    }
  }
  return runs.flatMap(separateMargins).filter(run => run.text !== '');
}

/** The words of `text` around `matchIndexes`, or its opening words if there are none. */
export function buildExcerpt(
  text: string,
  matchIndexes: ReadonlySet<number>,
  options: ExcerptOptions,
): ExcerptRun[] {
  const words = splitKeepingSeparators(text.trimEnd());
  const sortedIndexes = Array.from(matchIndexes).sort((a, b) => a - b);
  const ranges = selectRanges(sortedIndexes, words.length, options);
  return ranges.flatMap((range, rangeIndex) => {
    const runs = buildRuns(words, range, matchIndexes);
    if (range.start > 0) {
      runs.unshift({
        kind: 'ellipsis',
        text: rangeIndex > 0 ? ' … ' : '…\u00a0',
      });
    }
    if (rangeIndex === ranges.length - 1 && range.end < words.length) {
      runs.push({kind: 'ellipsis', text: '\u00a0…'});
    }
    return runs;
  });
}
