import {HIZBS_PER_JUZ, QUARTERS_PER_HIZB} from '../../structure';
import {
  mergeReadings,
  reject,
  resolvePart,
  type Resolution,
} from './destinations';
import {listNumbers, type Token} from './tokens';

/** Articles, as in "rub el hizb", and prepositions. */
const LINKING_WORD = /^(?:[aeu]l|the|of|in|de|du|من)$/;
const THREE = /^(?:three|trois|ثلاثه)$/;

/** The mark that stands `quarterOffset` quarters into `hizb`. */
function resolveQuarterMark(hizb: number, quarterOffset: number): Resolution {
  const wholeHizb = resolvePart('hizb', hizb);
  if (wholeHizb.problem || quarterOffset === 0) {
    return wholeHizb;
  }
  return [1, 2, 3].includes(quarterOffset)
    ? resolvePart('quarter', (hizb - 1) * QUARTERS_PER_HIZB + quarterOffset + 1)
    : reject({kind: 'hizbQuarter', max: QUARTERS_PER_HIZB});
}

/** `hizb` counts within `juz` if it is 1 or 2, and otherwise through the Quran. */
function resolveHizbOfJuz(juz: number, hizb: number): Resolution {
  const wholeJuz = resolvePart('juz', juz);
  if (wholeJuz.problem) {
    return wholeJuz;
  }
  const isWithinJuz = hizb >= 1 && hizb <= HIZBS_PER_JUZ;
  return resolvePart(
    'hizb',
    hizb + (isWithinJuz ? (juz - 1) * HIZBS_PER_JUZ : 0),
  );
}

/** Resolves a juz, hizb, quarter or page. Returns undefined if `allTokens` name none. */
export function resolvePartReference(
  allTokens: Token[],
): Resolution | undefined {
  const tokens = allTokens.flatMap((token): Token | Token[] => {
    if (token.kind === 'word' && THREE.test(token.text)) {
      return {kind: 'number', value: 3};
    }
    const isLink = token.kind === 'word' && LINKING_WORD.test(token.text);
    return isLink || token.kind === 'filler' ? [] : token;
  });
  const [first, second, third] = listNumbers(tokens);
  const shape = tokens
    .map(({kind}) => (kind === 'number' ? 'N' : kind))
    .join(' ')
    // A range opens at its start.
    .replace(/ range N$/, '')
    .replace(/^N (\w+)$/, '$1 N');

  switch (shape) {
    case 'juz N':
      return resolvePart('juz', first);
    case 'page N':
      return resolvePart('page', first);
    case 'hizb N':
      return resolvePart('hizb', first);
    case 'quarter N':
      return resolvePart('quarter', first);
    case 'juz N hizb N':
      return resolveHizbOfJuz(first, second);
    case 'hizb N quarter N':
    case 'hizb N N quarter':
      return resolveQuarterMark(first, second - 1);
    case 'quarter N hizb N':
      return resolveQuarterMark(second, first - 1);
    case 'hizb N quarter':
      return resolveQuarterMark(first, 1);
    // The print's margin names the first mark so, but "rub el hizb" also means any quarter.
    case 'quarter hizb N':
      return mergeReadings([
        resolveQuarterMark(first, 1),
        resolvePart('quarter', first),
      ]);
    case 'half hizb N':
    case 'hizb N half':
      return resolveQuarterMark(first, 2);
    // "Three quarters of hizb 5", as in the margin, or "3rd quarter of hizb 5".
    case 'N quarter hizb N': {
      const isOrdinal = allTokens[1].kind === 'filler';
      return resolveQuarterMark(second, isOrdinal ? first - 1 : first);
    }
    case 'hizb N N N':
      return resolveQuarterMark(first, (second / third) * QUARTERS_PER_HIZB);
    case 'N N hizb N':
      return resolveQuarterMark(third, (first / second) * QUARTERS_PER_HIZB);
    // "Hizb 5:2" is the second quarter, and "hizb 5.25" a decimal fraction.
    case 'hizb N N':
      return resolveQuarterMark(
        first,
        second <= QUARTERS_PER_HIZB
          ? second - 1
          : Number(`0.${second}`) * QUARTERS_PER_HIZB,
      );
    default:
      return undefined;
  }
}
