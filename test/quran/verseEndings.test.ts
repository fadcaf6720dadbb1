import {readFileSync} from 'node:fs';
import {toArabicDigits} from '../../src/domain/digits';
import {
  SCRIPT_IDS,
  type ScriptId,
} from '../../src/domain/quran/editions/registry';
import {citationOf, referenceOf} from '../../src/domain/quran/structure';
import {
  BASMALAS,
  formatVerseNumber,
  formatVerseText,
} from '../../src/domain/quran/verseText';
import {fonts, scriptFonts} from '../../src/theme';
import {createShaper, splitIntoRuns} from './support/harfbuzz';

const HARFBUZZ_VERSIONS = ['legacy', 'current'] as const;

const readTexts = (script: ScriptId): string[] =>
  JSON.parse(readFileSync(`assets/data/editions/${script}.json`, 'utf8'));

describe.each(SCRIPT_IDS)('%s', script => {
  const family = fonts[scriptFonts[script]];
  const verses = readTexts(script).map((text, index) => {
    const verseId = index + 1;
    return {
      citation: citationOf(verseId),
      displayedText: formatVerseText(verseId, text, script),
      bareEnding:
        script === 'indopak'
          ? text.split(' ').at(-1)!
          : toArabicDigits(referenceOf(verseId).ayah),
    };
  });

  // The fonts are designed for bare digits in a left-to-right run, on a current HarfBuzz.
  const shapeAsDesigned = createShaper('current', family);

  test.each(HARFBUZZ_VERSIONS)(
    'the %s HarfBuzz draws every verse ending as the font intends',
    version => {
      const shapeRun = createShaper(version, family);
      const wrongVerses = verses.filter(({displayedText, bareEnding}) => {
        const actualGlyphs = shapeRun(splitIntoRuns(displayedText).at(-1)!);
        const expectedGlyphs = shapeAsDesigned({
          text: bareEnding,
          direction: 'ltr',
        });
        return actualGlyphs.join() !== expectedGlyphs.join();
      });
      expect(wrongVerses.map(({citation}) => citation)).toHaveLength(0);
    },
  );

  test('no line can break before a verse ending', () => {
    const breakableVerses = verses.filter(
      ({displayedText}) => !/\S\u00a0\S+$/.test(displayedText),
    );
    expect(breakableVerses).toEqual([]);
  });

  test('the basmala heading is verse 1:1 without its ending', () => {
    expect(verses[0].displayedText.split('\u00a0')[0]).toBe(BASMALAS[script]);
  });
});

test.each(HARFBUZZ_VERSIONS)(
  'the %s HarfBuzz draws each Uthmani number as one ornament of its own',
  version => {
    const shapeRun = createShaper(version, fonts.quran);
    const glyphIds = Array.from({length: 286}, (_, index) =>
      formatVerseNumber(index + 1),
    )
      .flatMap(splitIntoRuns)
      .flatMap(shapeRun);
    expect(glyphIds).toHaveLength(286);
    expect(new Set(glyphIds).size).toBe(286);
  },
);
