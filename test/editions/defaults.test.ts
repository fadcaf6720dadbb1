import {sortTranslations} from '../../src/domain/quran/editions/pickerOrder';
import {
  EDITION_IDS,
  getEdition,
  listEditionCredits,
  TRANSLATION_IDS,
} from '../../src/domain/quran/editions/registry';
import {createPhone} from '../support/phone';

async function readSettings(phone) {
  return (await phone.start()).services.settings.get();
}

const readNewUserSettings = (languageCodes: string[]) =>
  readSettings(createPhone({settings: null, languageCodes}));

test.each([
  ['en', 'saheeh', 'uthmani'],
  ['id', 'kemenag', 'uthmani'],
  ['ur', 'jalandhry', 'indopak'],
  ['bn', 'zakaria', 'indopak'],
  ['hi', 'omari', 'indopak'],
  ['tr', 'ozek', 'uthmani'],
  ['fa', 'makarem', 'uthmani'],
  ['ha', 'gumi', 'uthmani'],
  ['fr', 'hamidullah', 'uthmani'],
  ['ms', 'basmeih', 'uthmani'],
  ['ru', 'kuliev', 'uthmani'],
  ['sw', 'barwani', 'uthmani'],
  ['de', 'saheeh', 'uthmani'],
  ['de,tr', 'ozek', 'uthmani'],
  ['de,ar', 'saheeh', 'uthmani'],
  ['en,ur', 'saheeh', 'uthmani'],
])(
  'a new user with the languages %s reads %s in %s',
  async (codes, translation, script) => {
    expect(await readNewUserSettings(codes.split(','))).toMatchObject({
      translation,
      script,
      showTranslation: true,
      showTransliteration: false,
    });
  },
);

test('a new user of an Arabic phone has al-Muyassar, switched off', async () => {
  expect(await readNewUserSettings(['ar', 'en'])).toMatchObject({
    translation: 'muyassar',
    showTranslation: false,
  });
});

test.each(['itani', 'pickthall'])(
  'a format 1 user of an Urdu phone keeps %s and the Uthmani script',
  async translation => {
    const phone = createPhone({languageCodes: ['ur']});
    const record = {version: 1, translation, showTranslation: true};
    phone.disk.records.set('settings', JSON.stringify(record));
    expect(await readSettings(phone)).toMatchObject({
      translation,
      script: 'uthmani',
    });
  },
);

test("the picker lists the chosen language first, then the phone's, then the rest", () => {
  const ids = sortTranslations('kuliev', ['ur', 'de']);
  expect(ids.slice(0, 3)).toEqual(['kuliev', 'jalandhry', 'saheeh']);
  expect([...ids].sort()).toEqual([...TRANSLATION_IDS].sort());
});

test('the credits list every edition once', () => {
  const credits = listEditionCredits().flatMap(entry => entry.credits);
  expect(credits.sort()).toEqual(
    EDITION_IDS.map(id => getEdition(id).credit).sort(),
  );
});
