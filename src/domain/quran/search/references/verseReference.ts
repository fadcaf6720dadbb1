import type {Surah} from '../../../../types/quran';
import {SURAHS} from '../../structure';
import {matchSurahs, type NameTolerance} from '../surahs';
import {
  mergeReadings,
  reject,
  resolveSurah,
  type Resolution,
} from './destinations';
import {hasKind, listNumbers, type Token} from './tokens';

/** Words around a name, as in "verse 5 of the Holy Quran" and "surah-e-Yasin". */
const NAME_MARGINS =
  /^(?:(?:of|in|from|the holy|holy|sure|e|de la|من|في) )+|(?: (?:of|in|from|and|the|al|من))+ $/g;

/** The words of `tokens` that can be a surah's name or meaning. */
export function getName(tokens: Token[]): string {
  return tokens
    .map(token =>
      token.kind === 'number' || /^(?:surah|verse|filler)$/.test(token.kind)
        ? ''
        : `${token.text} `,
    )
    .join('')
    .replace(NAME_MARGINS, '')
    .replace(/^(?:the|al|and|&) $/, '')
    .trim();
}

/** A range opens at its start. Alone, though, "2-255" is a surah and a verse. */
function removeRangeEnd(tokens: Token[]): Token[] {
  const rangeIndex = tokens.findIndex(
    ({kind}, index) =>
      kind === 'range' &&
      tokens[index - 1]?.kind === 'number' &&
      tokens[index + 1]?.kind === 'number',
  );
  if (rangeIndex < 0) {
    return tokens;
  }
  const before = tokens.slice(0, rangeIndex);
  const after = tokens.slice(rangeIndex + 1);
  const isSeparator =
    listNumbers(before).length === 1 &&
    !hasKind(tokens, 'word') &&
    !hasKind(tokens, 'verse');
  if (isSeparator) {
    return removeRangeEnd([...before, ...after]);
  }
  const restIndex = after.findIndex(
    ({kind}) => kind !== 'number' && kind !== 'range',
  );
  return restIndex < 0 ? before : [...before, ...after.slice(restIndex)];
}

/** The numbers with the surah's first, which "verse 255 of surah 2" has last. */
function listNumbersInOrder(tokens: Token[]): number[] {
  const numbers = listNumbers(tokens);
  const kinds = tokens.map(({kind}) => kind);
  const isVerseFirst =
    kinds.includes('verse') && kinds.indexOf('verse') < kinds.indexOf('surah');
  return isVerseFirst ? numbers.reverse() : numbers;
}

function resolveNameAndCitation(
  surahs: Surah[],
  citedNumber: number,
  ayah?: number,
): Resolution {
  const [{nameEn, number}] = surahs;
  return surahs.some(surah => surah.number === citedNumber)
    ? resolveSurah(citedNumber, ayah)
    : reject({kind: 'mismatch', name: nameEn, number, citedNumber});
}

/**
 * Resolves a surah, by name or number, with any verse. `allTokens` must hold a number. Returns
 * undefined if their words name no surah.
 */
export function resolveVerseReference(
  allTokens: Token[],
  tolerance: NameTolerance,
): Resolution | undefined {
  const tokens = removeRangeEnd(allTokens);
  const [first, ...otherNumbers] = listNumbersInOrder(tokens);
  const name = getName(tokens);
  if (name === '') {
    return resolveSurah(first, otherNumbers[0]);
  }
  const matches = matchSurahs(name, tolerance);
  const surahs = matches.surahs.slice(0, matches.exactCount || undefined);
  if (surahs.length === 0) {
    return undefined;
  }
  // "Baqarah 285, 286" lists verses, while "surah 4 Nisa" and "Nisa 4:1" number the surah.
  const isSurahNumber =
    otherNumbers.length > 0
      ? first <= SURAHS.length
      : tokens[0].kind === 'surah' && tokens[1].kind === 'number';
  if (isSurahNumber) {
    return resolveNameAndCitation(surahs, first, otherNumbers[0]);
  }
  const isVerseNumber = tokens !== allTokens || hasKind(tokens, 'verse');
  return mergeReadings(
    surahs.flatMap(({number}) => {
      const readings = [resolveSurah(number, first)];
      // In "18 Al-Kahf", the number is more likely the surah's own.
      if (number === first && !isVerseNumber) {
        readings.push(resolveSurah(number));
      }
      return tokens.at(-1)?.kind === 'number' ? readings : readings.reverse();
    }),
  );
}
