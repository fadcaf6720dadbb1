import type {Consonant, SoundQuery} from './soundQuery';
import {getSounds} from './sounds';

// Sources of regular expressions over the sounds of `SOUND_SYNTAX`. A gap is one run of vowels
// between required consonants, which keeps a failed match of a long query from backtracking exponentially.

const BREAK = '[ ,-]*';
const ANY_VOWELS = '[aiu ,-]*';
/** A final n, or the next word's first sound, into which it merges. */
const FINAL_N = '(?:n|m(?= [mb])|l(?= l)|r(?= r)|u(?= u)|i(?= i))';
const PRONOUN = '(?:h[aiu]|h[iu]m|k[ai]|kum|n[ai])[aiu]?';

/** After "wa", "fa", "bi", "li" and "ya", which the text attaches to the word. */
const WORD_START = '[ -](?:[uf](?:a|(?=a)))?(?:[bl]i|ia(?=[^aiu][aiu]|i))?';
/** The text attaches an article to the word before it, as in "rabbil-alamin". */
const ATTACHED_ARTICLE = '[aiu](?=[^ ]-)';
/** Also before an attached article or "ibn". */
const WORD_END = '(?=[ ,]|[^ ]-|bn[aiu])';

/** With fewer consonants, a typed word is not read as several words without their spaces. */
const MIN_JOINED_CONSONANT_COUNT = 4;
/** From this many consonants on, a query is recognisable without its last vowel. */
const MIN_PAUSAL_CONSONANT_COUNT = 5;

const listVowelClasses = (gap: string): string[] =>
  Array.from(
    gap.replace(/[ENL ]/g, ''),
    vowel => `[${getSounds(vowel)}]`,
  ).filter((vowel, index, vowels) => vowel !== vowels[index - 1]);

/** The typed vowels, each of any length. */
const buildVowels = (gap: string, separator = BREAK): string =>
  listVowelClasses(gap)
    .map(vowel => `${vowel}(?:${separator}${vowel})*`)
    .join(separator);

/** A doubled sound may be typed single, but not the reverse. */
function buildConsonant({spelling, isDoubled}: Consonant): string {
  if (spelling === 'F') {
    return FINAL_N;
  }
  if (spelling === 'T') {
    return '(?:t|h(?=,))';
  }
  // The "sh" of "ashab" and the "sy" of "isyan" are two sounds.
  const sound = /^.[hy]$/.test(spelling)
    ? `(?:[${getSounds(spelling[0])}]${getSounds(spelling[1])}|[${getSounds(spelling)}])`
    : `[${getSounds(spelling)}]`;
  // A typed "d dh" is a doubled dh, or a d and then a dh.
  return isDoubled
    ? `(?:${sound}|${spelling[0]}(?=${BREAK}[TDS]))(?:${BREAK}${sound})+`
    : `${sound}(?:${BREAK}${sound})*`;
}

/** Requires the typed `vowels` in order, among any others, and consumes nothing. */
const buildVowelLookahead = (vowels: string): string =>
  `(?=${listVowelClasses(vowels)
    .map(vowel => ANY_VOWELS + vowel)
    .join('')})`;

/** Between two words, case endings and the vowel of an article come and go. */
function buildWordGap(gap: string, checksVowels: boolean): string {
  const [endingVowels, ...openingVowels] = gap
    .replace(/[aeiou]+(?=[EN]? )/g, '')
    .replace(/ [aeiu](?=L|$)/, ' ')
    .split(' ');
  return [
    checksVowels && buildVowelLookahead(endingVowels),
    gap.includes('E') && `(?:${ANY_VOWELS}[ht])?`,
    gap.includes(' ') &&
      `(?:${ANY_VOWELS}[nm]${gap.includes('N') ? '' : ' '})?`,
    checksVowels && buildVowelLookahead(openingVowels.join('')),
    ANY_VOWELS,
    gap.includes('L') && `(?:l${ANY_VOWELS})?`,
  ]
    .filter(Boolean)
    .join('');
}

function buildGap(
  gap: string,
  checksVowels: boolean,
  mayJoinWords: boolean,
): string {
  if (!checksVowels || /[L ]/.test(gap)) {
    return buildWordGap(gap, checksVowels);
  }
  const separator = mayJoinWords ? BREAK : '-?';
  return gap ? separator + buildVowels(gap, separator) + separator : separator;
}

function buildStart({gaps: [gap], consonants: [first]}: SoundQuery): string {
  const typedSounds = buildVowels(gap) + (gap.includes('L') ? 'l?' : '');
  const start = WORD_START + typedSounds + (gap && BREAK);
  const mayBeArticle =
    /^[ae]L ?$/.test(gap) ||
    (/^[ae]$/.test(gap) && (first.spelling === 'l' || first.isDoubled));
  return mayBeArticle ? `(?:${start}|${ATTACHED_ARTICLE})` : start;
}

export interface SoundPatterns {
  /** Matches the query at the start of a word. */
  prefix: string;
  /** Also requires the word to end, after any case ending or pronoun. */
  wholeWords: string;
}

/** Without `checksVowels`, only the order of the consonants has to agree. */
export function buildSoundPatterns(
  query: SoundQuery,
  checksVowels: boolean,
): SoundPatterns {
  const {consonants, gaps} = query;
  const mayJoinWords = consonants.length >= MIN_JOINED_CONSONANT_COUNT;
  const body = consonants.map(
    ({spelling, isDoubled}, index) =>
      (index === 0
        ? buildStart(query)
        : buildGap(gaps[index], checksVowels, mayJoinWords)) +
      buildConsonant({spelling, isDoubled: isDoubled && checksVowels}),
  );
  const lastGap = gaps[consonants.length];
  if (lastGap === '' || !checksVowels) {
    const prefix = body.join('');
    const ending = `[aiu]${checksVowels ? '?' : '*'}(?:${PRONOUN}|${FINAL_N})?`;
    return {prefix, wholeWords: `${prefix}(?=${ending}${WORD_END})`};
  }
  const typedEnding =
    (lastGap.includes(' ') ? buildWordGap(lastGap, false) : '') +
    buildVowels(lastGap.replace(/.* /, '')) +
    (lastGap.endsWith('N') ? `${FINAL_N}[aiu]?` : '');
  const prefix =
    body.join('') +
    (consonants.length >= MIN_PAUSAL_CONSONANT_COUNT
      ? `(?:${typedEnding}|(?=,))`
      : typedEnding);
  const ending = /[EN]$/.test(lastGap)
    ? `(?:${lastGap.endsWith('E') ? 'h|t[aiu]' : ''}${FINAL_N}?)?`
    : '';
  return {prefix, wholeWords: `${prefix}(?=${ending}${WORD_END})`};
}
