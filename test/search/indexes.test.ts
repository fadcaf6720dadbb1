import {createPhone} from '../support/phone';

const ITANI_PATH = 'editions/itani.json';

test('concurrent requests read an edition once', async () => {
  const phone = createPhone();
  const {quranSearch} = (await phone.start()).services;
  await Promise.all([
    quranSearch.preloadIndexes(),
    quranSearch.loadIndex('translation'),
  ]);
  expect(phone.disk.assetReads).toEqual([ITANI_PATH]);
});

test('timers run while an index is being built', async () => {
  const {quranSearch} = (await createPhone().start()).services;
  const onTick = jest.fn();
  const timer = setInterval(onTick, 0);
  await quranSearch.loadIndex('quran');
  clearInterval(timer);
  expect(onTick.mock.calls.length).toBeGreaterThan(1);
});

test('changing the translation discards the indexes', async () => {
  const {quranSearch, settings} = (await createPhone().start()).services;
  await quranSearch.loadIndex('translation');
  await quranSearch.loadIndex('transliteration');
  await settings.update({translation: 'kuliev'});
  expect(quranSearch.indexes.get()).toEqual({});
});

test('a build that a change of translation interrupts leaves no index', async () => {
  const {quranSearch, settings} = (await createPhone().start()).services;
  const build = quranSearch.loadIndex('translation');
  await settings.update({translation: 'kuliev'});
  await build;
  expect(quranSearch.indexes.get().translation).toBeUndefined();
});

test('a failed read is tried again by the next request', async () => {
  const {services} = await createPhone().start(({readAsset}) => ({
    readAsset: jest.fn(readAsset).mockRejectedValueOnce(new Error('I/O error')),
  }));
  const {quranSearch} = services;
  await expect(quranSearch.loadIndex('translation')).rejects.toThrow(
    'I/O error',
  );
  await quranSearch.loadIndex('translation');
  expect(quranSearch.indexes.get().translation).toBeDefined();
});
