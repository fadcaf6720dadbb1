import phrases from '../../src/assets/duas/zikr.json';
import {duasPack, namesPack} from '../../src/services/duas/contentPacks';
import {fonts} from '../../src/theme/type';
import {findMissingGlyphs} from '../support/fonts';

const fields = [...duasPack.rows(), ...namesPack.rows(), ...phrases].flatMap(
  entry => Object.entries<string>(entry),
);

test('the Arabic font covers every code point of the Arabic text', () => {
  const texts = fields.filter(([key]) => key === 'ar').map(([, text]) => text);
  expect(findMissingGlyphs(fonts.arabic, texts)).toEqual([]);
});

test.each([fonts.regular, fonts.semibold, fonts.bold])(
  '%s covers every code point of the Latin text',
  family => {
    const texts = fields
      .filter(([key]) => key !== 'ar')
      .map(([, text]) => text);
    expect(findMissingGlyphs(family, texts)).toEqual([]);
  },
);
