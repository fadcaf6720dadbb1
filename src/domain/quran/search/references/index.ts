import {foldText} from '../fold';
import type {NameTolerance} from '../surahs';
import {
  mergeReadings,
  resolvePart,
  resolveSurah,
  type Resolution,
} from './destinations';
import {resolvePartReference} from './partReference';
import {tokenize} from './tokens';
import {resolveVerseReference} from './verseReference';

/** Longer text is a passage, at most with a citation in it. */
export const MAX_REFERENCE_LENGTH = 80;

const END_OF_AYAH = '\u06dd';

/** Verses and parts that have a name of their own. The patterns see folded text. */
const NAMED_PASSAGES: [RegExp, () => Resolution][] = [
  [
    /^(?:ay[ae][ht]? ?(?:[aeiu]l )?(?:[aeu]l)?ko?urs(?:i|ee|iy|y)|اي[هت] ?الكرسي|аят(?:уль| аль)? курси|आयतुल कुर्सी|\S+তুল কুর\S+)$/,
    () => resolveSurah(2, 255),
  ],
  [
    /^(?:juz+u? amma|amma para|amme cuzu|جزء? عم)$/,
    () => resolvePart('juz', 30),
  ],
  [/^(?:juz+u? tabarak|جزء? تبارك)$/, () => resolvePart('juz', 29)],
];

/** Text that the app copies or shares has a citation such as "2:255" after the verse. */
function resolveCitationInPassage(text: string): Resolution | undefined {
  const citation = /(?:^|\D)(\d{1,3}):(\d{1,3})(?!\d)/.exec(text);
  return citation
    ? resolveSurah(Number(citation[1]), Number(citation[2]))
    : undefined;
}

export interface ReferenceOptions {
  /** A bare number resolves to a verse of this surah first. */
  openSurah?: number;
  tolerance: NameTolerance;
}

/** Returns undefined if `text`, whose digits must be Latin, is not a reference. */
export function resolveReference(
  text: string,
  {openSurah, tolerance}: ReferenceOptions,
): Resolution | undefined {
  if (text.length > MAX_REFERENCE_LENGTH || text.includes(END_OF_AYAH)) {
    return resolveCitationInPassage(text);
  }
  if (!/\d/.test(text)) {
    const folded = foldText(text);
    return NAMED_PASSAGES.find(([name]) => name.test(folded))?.[1]();
  }
  const tokens = tokenize(text);
  const [token, nextToken] = tokens;
  if (tokens.length === 1 && token.kind === 'number') {
    return mergeReadings([
      ...(openSurah ? [resolveSurah(openSurah, token.value)] : []),
      resolveSurah(token.value),
      resolvePart('page', token.value),
      resolvePart('juz', token.value),
    ]);
  }
  if (
    tokens.length === 2 &&
    token.kind === 'verse' &&
    nextToken.kind === 'number'
  ) {
    return openSurah ? resolveSurah(openSurah, nextToken.value) : undefined;
  }
  return (
    resolvePartReference(tokens) ??
    resolveVerseReference(tokens, tolerance) ??
    resolveCitationInPassage(text)
  );
}
