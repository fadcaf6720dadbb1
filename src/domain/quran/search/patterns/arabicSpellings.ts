import {applyRules, type Rules} from '../fold';
import {arabic} from '../foldings/arabic';
import type {RankedMatches} from '../matches';
import {listTerms} from '../words/wordIndex';
import {
  findCandidates,
  matchPattern,
  type PatternIndex,
  type PatternSyntax,
} from './patternIndex';

/** The mushaf, the IndoPak script and everyday spelling differ in these letters. */
const WEAK_LETTERS = 'اويء';
const SPACES = ' \u00a0';

const SKELETON: Rules = [
  [new RegExp(`[${WEAK_LETTERS}${SPACES}]+`, 'g'), ''],
  [/ت/g, 'ه'],
  [/ص/g, 'س'],
  [/(.)\1+/g, '$1'],
];

export const ARABIC_SYNTAX: PatternSyntax = {
  normalize: arabic.foldLetters,
  getSkeleton: text => applyRules(text, SKELETON),
};

/** The mushaf writes some alefs as a و or ى that carries a superscript alef. */
const MUSHAF_ALEFS: Rules = [
  [/و\u0670(?=[ةا])|\u0670و(?=[ةۃ])/g, 'ا'],
  [/ى\u0670\u0653?(?=[ء-ي])|\u0670\u0653?ى(?=[ء-ي])/g, 'ا'],
];

/** Typed letters that the text may lack. */
const OPTIONAL_LETTERS: Rules = [
  [/ء/g, ''],
  [/وا(?= |$)/g, 'و'],
  [/باسم/, 'بسم'],
  [/ الله/g, ' لله'],
];

const MIN_SKELETON_LENGTH = 2;
/** From this length on, a skeleton identifies a passage whatever its weak letters are. */
const DISTINCTIVE_SKELETON_LENGTH = 7;
/** Marks that pasted text has and typed text lacks. */
const MUSHAF_MARK = /[\u0653-\u065f]|\u0670|\u0671|[\u06d6-\u06ed]/;

const WORD_START = `(?:^|[${SPACES}])[وف]?[بكل]?(?:ا?ل)?`;
const WORD_END = `(?:ء?ا)?ء?(?=[${SPACES}]|$)`;

function getLetterPattern(letter: string, nextLetter?: string): string {
  if ('ته'.includes(letter) && (nextLetter ?? ' ') === ' ') {
    return '[ته]';
  }
  // The mushaf writes the س of يبسط and بسطة as ص.
  return letter === 'ص' && nextLetter === 'ط' ? '[صس]' : letter;
}

/** Matches the letters of `text`, single or doubled, with any of `gapLetters` between them. */
function buildPattern(text: string, gapLetters: string): string {
  const gap = `[${gapLetters}${SPACES}]*`;
  return Array.from(text, (letter, index) =>
    getLetterPattern(letter, text[index + 1]),
  )
    .filter(letter => letter !== ' ')
    .filter((letter, index, letters) => letter !== letters[index - 1])
    .map(letter => `${letter}(?:${gap}${letter})*`)
    .join(gap);
}

/** Finds `query` in the Quran with other spaces, missing alefs, or the spelling of a mushaf. */
export function searchArabicSpellings(
  index: PatternIndex,
  query: string,
): RankedMatches[] {
  const text = listTerms(applyRules(query, MUSHAF_ALEFS), arabic).join(' ');
  const skeleton = ARABIC_SYNTAX.getSkeleton(text);
  if (skeleton.length < MIN_SKELETON_LENGTH || /[^ء-ي ]/.test(text)) {
    return [];
  }
  const candidates = findCandidates(index, [skeleton]);
  if (candidates.length === 0) {
    return [];
  }
  const isDistinctive = skeleton.length >= DISTINCTIVE_SKELETON_LENGTH;
  const typedLetters = buildPattern(applyRules(text, OPTIONAL_LETTERS), 'اء');
  const matches = matchPattern(
    index,
    candidates,
    WORD_START + typedLetters + (isDistinctive ? '' : WORD_END),
  );
  if (matches.length > 0 || !(isDistinctive || MUSHAF_MARK.test(query))) {
    return matches;
  }
  const strongLetters = buildPattern(
    text.replace(new RegExp(`[${WEAK_LETTERS}]`, 'g'), ''),
    WEAK_LETTERS,
  );
  const margin = `[${WEAK_LETTERS}]*`;
  return matchPattern(
    index,
    candidates,
    WORD_START + margin + strongLetters + margin + WORD_END,
  );
}
