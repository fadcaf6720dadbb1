import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {citationOf, SURAHS} from '../../src/domain/quran/structure';
import {BASMALA, withOrnament} from '../../src/domain/quran/verseText';
import {bundledText} from '../../src/services/quran/bundledText';
import {quranPack} from '../../src/services/quran/verses';
import {fonts} from '../../src/theme';
import {findMissingGlyphs} from '../support/fonts';
import {parseCitation} from './support/citations';

const computeSha256 = (data: string | Buffer) =>
  createHash('sha256').update(data).digest('hex');

describe('Arabic text', () => {
  const verseTexts = bundledText.arabic();
  const verses = verseTexts.map((arabic, index) => ({id: index + 1, arabic}));

  test('has 6,236 verses', () => {
    expect(verseTexts).toHaveLength(6236);
  });

  test('matches the pinned checksum', () => {
    expect(computeSha256(verseTexts.join('\n'))).toBe(
      'ef73a688345ff57c4d877acc1a1ae183b299dfffa67434c6d6184412ab408786',
    );
  });

  test('equals its source package', () => {
    const source = readFileSync(
      'node_modules/@ghoran/text/json/quran-text-hafs.json',
      'utf8',
    );
    expect(verseTexts).toEqual(JSON.parse(source));
  });

  test('has a glyph in the Quran font for every code point', () => {
    expect(findMissingGlyphs(fonts.quran, verses.map(withOrnament))).toEqual(
      [],
    );
  });

  test('ends a verse with a no-break space and Arabic-Indic digits, without U+06DD', () => {
    const verse = verses[parseCitation('2:255') - 1];
    expect(withOrnament(verse)).toMatch(/[^\u06dd]\u00a0٢٥٥$/);
  });

  test('R5: contains the basmala only in 1:1 and 27:30', () => {
    const citations = verses
      .filter(({arabic}) => arabic.includes(BASMALA))
      .map(({id}) => citationOf(id));
    expect(citations).toEqual(['1:1', '27:30']);
  });

  test('R5: the basmala heading equals 1:1', () => {
    expect(BASMALA).toBe(verseTexts[0]);
  });
});

test('the Arabic font covers the surah names', () => {
  const names = SURAHS.map(surah => surah.nameAr);
  expect(findMissingGlyphs(fonts.arabic, names)).toEqual([]);
});

describe.each(['itani', 'pickthall'] as const)(
  '%s translation',
  translation => {
    const verseTexts = bundledText[translation]();

    test('R14: has 6,236 verses', () => {
      expect(verseTexts).toHaveLength(6236);
    });

    test('R14: has no empty verse, markup or entity', () => {
      const plainText = /^[A-Za-z ,.;:!?()‘’“”—-]+$/;
      expect(verseTexts.filter(text => !plainText.test(text))).toEqual([]);
    });

    test('has no leading, trailing or repeated space', () => {
      expect(verseTexts.filter(text => /^ | $| {2}/.test(text))).toEqual([]);
    });

    test('is covered by the body font', () => {
      expect(findMissingGlyphs(fonts.regular, verseTexts)).toEqual([]);
    });

    test('R5: starts only surah 1 with the basmala', () => {
      const surahs = SURAHS.filter(({firstVerse}) =>
        /^in the name of/i.test(verseTexts[firstVerse - 1]),
      );
      expect(surahs.map(surah => surah.number)).toEqual([1]);
    });
  },
);

test('the content pack version is the hash of the seeded files', () => {
  const files = ['arabic', 'itani', 'pickthall'].map(name =>
    readFileSync(`src/assets/quran/${name}.json`),
  );
  expect(quranPack.version).toBe(
    computeSha256(Buffer.concat(files)).slice(0, 8),
  );
});
