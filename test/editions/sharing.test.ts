import {parseCitation} from '../quran/support/citations';
import {createPhone, IN_LONDON} from '../support/phone';
import {readBundledVerse} from './support';

async function copyParagraphs(citation: string, settings) {
  const copy = jest.fn();
  const phone = createPhone({settings: {...IN_LONDON, ...settings}});
  const {services} = await phone.start(() => ({copy}));
  await services.sendVerse('copy', parseCitation(citation));
  return copy.mock.calls[0][0].split('\n\n');
}

test('a copy has the standard Arabic, the translation without markers and the credit', async () => {
  expect(
    await copyParagraphs('1:4', {translation: 'kemenag', script: 'indopak'}),
  ).toEqual([
    readBundledVerse('standard', '1:4').text,
    'Pemilik hari pembalasan.',
    'Quran, Al-Fatihah 1:4\nIndonesian Ministry of Religious Affairs, QuranEnc.com, 1.0.1',
  ]);
});

test('a copy has no translation while that is switched off', async () => {
  expect(await copyParagraphs('1:4', {showTranslation: false})).toEqual([
    readBundledVerse('standard', '1:4').text,
    'Quran, Al-Fatihah 1:4',
  ]);
});

test("a withheld verse is copied in English, with the English translator's credit", async () => {
  const [, text, source] = await copyParagraphs('2:23', {translation: 'gumi'});
  expect(text).toMatch(/^And if you are in doubt/);
  expect(source).toBe(
    'Quran, Al-Baqarah 2:23\nSaheeh International, QuranEnc.com, 1.1.2',
  );
});

test('a later verse of a commentary is copied with the commentary and its range', async () => {
  const [, text, source] = await copyParagraphs('94:6', {
    translation: 'muyassar',
  });
  expect(text).toBe(readBundledVerse('muyassar', '94:6').text);
  expect(source).toContain('Commentary on 94:5–6');
});

test('a failure to read the verse is reported', async () => {
  const {services} = await createPhone().start(() => ({
    readAsset: () => Promise.reject(new Error('I/O error')),
  }));
  await services.sendVerse('share', 1);
  expect(services.notices.get()).toMatchObject({
    text: 'Could not share the verse.',
  });
});
