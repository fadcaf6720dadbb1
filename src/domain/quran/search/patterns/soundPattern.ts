import type {Consonant, SoundQuery} from './soundQuery';
import {getSounds} from './sounds';

// Sources of regular expressions over the sounds of `SOUND_SYNTAX`. Each part can match a given
// text in one way only, which keeps a failed match of a long query from backtracking exponentially.

const BREAK = '[ ,-]*';
const ANY_VOWELS = '[aiu ,-]*';
/** A final n, or the next word's first sound, into which it merges. */
const FINAL_N = '(?:n|m(?= [mb])|l(?= l)|r(?= r)|u(?= u)|i(?= i))';
const PRONOUN = '(?:h[aiu]|h[iu]m|k[ai]|kum|n[ai])[aiu]?';

/** After "wa", "fa", "bi" and "li", which the text attaches to the word. */
const WORD_START = '(?:^|[ -])(?:[uf](?:a|(?=a)))?(?:[bl]i)?';
/** The text attaches an article to the word before it, as in "rabbil-alamin". */
const ATTACHED_ARTICLE = '(?=[^ ]-)';
/** Also before an attached article or "ibn". */
const WORD_END = '(?=[ ,]|[^ ]-|bn[aiu])';

/** From this many consonants on, a query is recognisable without its last vowel. */
const MIN_PAUSAL_CONSONANT_COUNT = 5;

const listVowelClasses = (gap: string): string[] =>
  Array.from(
    gap.replace(/[ENL ]/g, ''),
    vowel => `[${getSounds(vowel)}]`,
  ).filter((vowel, index, vowels) => vowel !== vowels[index - 1]);

/** The typed vowels, each of any length. */
const buildVowels = (gap: string): string =>
  listVowelClasses(gap)
    .map(vowel => `${vowel}(?:${BREAK}${vowel})*`)
    .join(BREAK);

/** A doubled sound may be typed single, but not the reverse. */
function buildConsonant({spelling, isDoubled}: Consonant): string {
  if (spelling === 'F') {
    return FINAL_N;
  }
  // The "sh" of "ashab" is two sounds.
  const sound = /^.h$/.test(spelling)
    ? `(?:[${getSounds(spelling[0])}]h|[${getSounds(spelling)}])`
    : `[${getSounds(spelling)}]`;
  return `${sound}(?:${BREAK}${sound})${isDoubled ? '+' : '*'}`;
}

/** Between two words, case endings and the vowel of an article come and go. */
function buildWordGap(gap: string, checksVowels: boolean): string {
  const stableVowels = listVowelClasses(
    gap.replace(/[aeiou]+[EN]? (?:[aeiu](?=L|$))?| [aeiu](?=L|$)/g, ''),
  );
  return [
    checksVowels &&
      `(?=${stableVowels.map(vowel => ANY_VOWELS + vowel).join('')})`,
    ANY_VOWELS,
    gap.includes('E') && `(?:[ht]${ANY_VOWELS})?`,
    gap.includes('N') && `(?:[nm]${ANY_VOWELS})?`,
    gap.includes(' ') && !gap.includes('N') && `(?:[nm] ${ANY_VOWELS})?`,
    gap.includes('L') && `(?:l${ANY_VOWELS})?`,
  ]
    .filter(Boolean)
    .join('');
}

function buildGap(gap: string, checksVowels: boolean): string {
  if (!checksVowels || /[L ]/.test(gap)) {
    return buildWordGap(gap, checksVowels);
  }
  return gap ? `${BREAK}${buildVowels(gap)}${BREAK}` : BREAK;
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
  const body = consonants.map(
    ({spelling, isDoubled}, index) =>
      (index === 0 ? buildStart(query) : buildGap(gaps[index], checksVowels)) +
      buildConsonant({spelling, isDoubled: isDoubled && checksVowels}),
  );
  const lastGap = gaps[consonants.length];
  if (lastGap === '' || !checksVowels) {
    const prefix = body.join('');
    const ending = `[aiu]?(?:${PRONOUN}|${FINAL_N})?`;
    return {prefix, wholeWords: `${prefix}(?=${ending}${WORD_END})`};
  }
  const typedEnding =
    (lastGap.includes(' ') ? ANY_VOWELS : '') +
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
