import {readFileSync} from 'node:fs';
import {create} from 'fontkit';
import {
  getEdition,
  SCRIPT_IDS,
  TRANSLATION_IDS,
} from '../../src/domain/quran/editions/registry';
import {SURAHS} from '../../src/domain/quran/structure';
import {formatVerseText} from '../../src/domain/quran/verseText';
import {
  editionFaces,
  fonts,
  scriptFonts,
  SYSTEM_FONT,
} from '../../src/theme/type';
import {findMissingGlyphs} from '../support/fonts';
import {readBundledVerses} from './support';

const BIDI_CONTROLS = /[\u202c\u202e]/g;

const getFace = editionId => editionFaces[getEdition(editionId).face];

test.each(SCRIPT_IDS)(
  'the %s font covers its text and verse endings',
  script => {
    const texts = readBundledVerses(script).map(({id, text}) =>
      formatVerseText(id, text, script).replace(BIDI_CONTROLS, ''),
    );
    expect(findMissingGlyphs(fonts[scriptFonts[script]], texts)).toEqual([]);
  },
);

test.each(TRANSLATION_IDS.filter(id => getFace(id).fontFamily !== SYSTEM_FONT))(
  "bundled fonts cover %s and its language's name",
  editionId => {
    const {fontFamily, fallback} = getFace(editionId);
    const texts = readBundledVerses(editionId)
      .filter(verse => !verse.isWithheld)
      .map(verse => verse.text)
      .concat(getEdition(editionId).language.nativeName);
    expect(findMissingGlyphs(fontFamily, texts)).toEqual(
      fallback ? [fallback.character] : [],
    );
  },
);

test("Nastaliq's fallback font has the character that it supplies", () => {
  const {fontFamily, character} = editionFaces.nastaliq.fallback!;
  expect(findMissingGlyphs(fontFamily, [character])).toEqual([]);
});

test('the Arabic font covers the surah names', () => {
  const names = SURAHS.map(surah => surah.nameAr);
  expect(findMissingGlyphs(fonts.arabic, names)).toEqual([]);
});

test.each(Object.values(fonts))(
  'the file name of %s, which Android uses, is the PostScript name that iOS uses',
  family => {
    const font = create(readFileSync(`src/assets/fonts/${family}.ttf`));
    expect(font.postscriptName).toBe(family);
  },
);
