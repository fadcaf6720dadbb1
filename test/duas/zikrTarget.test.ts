import fc from 'fast-check';
import {MAX_TARGET, parseTarget} from '../../src/domain/zikrTarget';

const SEED = 1448;

test.each([
  ['1', 1],
  [' 33 ', 33],
  ['033', 33],
  ['+33', 33],
  ['٣٣', 33],
  ['\u200f۱۰۰', 100],
  ['1,000', 1000],
  ['1.000', 1000],
  ['70 000', 70000],
  ['1,25,000', 125000],
  ['999999', 999999],
])('%j is parsed as %i', (input, target) => {
  expect(parseTarget(input)).toEqual({valid: true, target});
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['33.5', 'notInteger'],
  ['33,5', 'notInteger'],
  ['0.100', 'notInteger'],
  ['1,000.500', 'notInteger'],
  ['٣٣٫٥٠٠', 'notInteger'],
  ['3 3', 'notInteger'],
  ['1e3', 'notInteger'],
  ['0x21', 'notInteger'],
  ['ten', 'notInteger'],
  ['0', 'outOfRange'],
  ['-5', 'outOfRange'],
  ['1,000,000', 'outOfRange'],
])('%j is rejected as %s', (input, error) => {
  expect(parseTarget(input)).toEqual({valid: false, error});
});

test('any valid target is parsed from any locale format', () => {
  const locales = ['en', 'en-IN', 'de', 'de-CH', 'fr', 'ar-EG', 'fa', 'bn'];
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: MAX_TARGET}),
      fc.constantFrom(...locales),
      (target, locale) => {
        const input = target.toLocaleString(locale);
        expect(parseTarget(input)).toEqual({valid: true, target});
      },
    ),
    {seed: SEED, numRuns: 500},
  );
});

test('any integer above MAX_TARGET is out of range', () => {
  fc.assert(
    fc.property(fc.bigInt({min: BigInt(MAX_TARGET + 1)}), value => {
      expect(parseTarget(String(value))).toEqual({
        valid: false,
        error: 'outOfRange',
      });
    }),
    {seed: SEED},
  );
});

test('a decimal with one or two fraction digits is never accepted', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{1,6}[.,]\d{1,2}$/), input => {
      expect(parseTarget(input)).toEqual({valid: false, error: 'notInteger'});
    }),
    {seed: SEED},
  );
});
