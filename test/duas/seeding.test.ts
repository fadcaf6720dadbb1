import bundledNames from '../../src/assets/duas/names.json';
import {duasPack} from '../../src/services/duas/contentPacks';
import {createPhone} from '../support/phone';

async function loadDua(duaId: string) {
  const {services} = await createPhone().start();
  const duas = await services.duas.load();
  return duas.find(dua => dua.id === duaId);
}

test('a hadith dua is read from the database with all its fields', async () => {
  expect(await loadDua('provoked-while-fasting')).toEqual({
    id: 'provoked-while-fasting',
    category: 'ramadan',
    heading: 'The month',
    title: 'When provoked while fasting',
    text: {kind: 'hadith', ar: 'إِنِّي صَائِمٌ', en: 'I am fasting.'},
    translit: 'Innī sā’im.',
    source: 'Bukhari 1894',
    repeatCount: 2,
    note: '',
  });
});

test('a Quranic dua is read as a range of the bundled Quran', async () => {
  const dua = await loadDua('nas-after-prayer');
  expect(dua?.text).toEqual({kind: 'quran', firstVerse: 6231, lastVerse: 6236});
});

test('a second launch reads the duas in order without writing', async () => {
  const phone = createPhone();
  const firstRun = await phone.start();
  await firstRun.services.duas.load();

  const secondRun = await phone.start();
  phone.disk.full = true;
  const duas = await secondRun.services.duas.load();

  expect(duas.map(dua => dua.id)).toEqual(
    duasPack.rows().map(row => row.dua_id),
  );
});

test('a second launch reads the 99 Names in order', async () => {
  const phone = createPhone();
  const firstRun = await phone.start();
  await firstRun.services.divineNames.load();

  const secondRun = await phone.start();

  expect(await secondRun.services.divineNames.load()).toMatchObject(
    bundledNames.map((name, index) => ({...name, number: index + 1})),
  );
});

test('the duas load on a full disk', async () => {
  const phone = createPhone();
  const {services} = await phone.start();
  phone.disk.full = true;
  expect(await services.duas.load()).toHaveLength(duasPack.rows().length);
});
