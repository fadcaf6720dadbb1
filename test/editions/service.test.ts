import {waitFor} from '@testing-library/react-native';
import {parseCitation} from '../quran/support/citations';
import {createPhone} from '../support/phone';
import {
  listSeededPacks,
  loadAllVerses,
  readBundledVerse,
  readBundledVerses,
  waitUntilSeeded,
} from './support';

async function startServices(changeDevice?) {
  const phone = createPhone();
  const {services} = await phone.start(changeDevice);
  return {phone, services, editions: services.editions};
}

test('the first verse of an unseeded edition is returned before seeding', async () => {
  const {phone, editions} = await startServices();
  const verse = await editions.readVerse('zakaria', parseCitation('2:255'));
  expect(verse).toEqual(readBundledVerse('zakaria', '2:255'));
  expect(listSeededPacks(phone)).toEqual([]);
});

test('concurrent first reads share one file read, and read no footnotes', async () => {
  const {phone, editions} = await startServices();
  await Promise.all(
    [1, 3000, 6236].map(verseId => editions.loadAround('zakaria', verseId)),
  );
  expect(phone.disk.assetReads).toEqual(['editions/zakaria.json']);
});

test.each(['uthmani', 'muyassar', 'gumi'] as const)(
  'after its first use, %s is read unchanged from the database alone',
  async editionId => {
    const {phone, editions} = await startServices();
    await editions.readVerse(editionId, 1);
    await waitUntilSeeded(phone, editionId);
    phone.disk.assetReads.length = 0;

    const {services} = await phone.start();

    expect(await loadAllVerses(services, editionId)).toEqual(
      readBundledVerses(editionId),
    );
    expect(phone.disk.assetReads).toEqual([]);
  },
);

describe('on a full disk', () => {
  async function failSeeding() {
    const app = await startServices();
    app.phone.disk.full = true;
    await app.editions.readVerse('kuliev', 1);
    await waitFor(() =>
      expect(app.phone.loggedErrors).toContainEqual(
        expect.objectContaining({operation: 'Seeding "verse_blocks"'}),
      ),
    );
    return app;
  }

  test('the whole edition is readable', async () => {
    const {services} = await failSeeding();
    expect(await loadAllVerses(services, 'kuliev')).toEqual(
      readBundledVerses('kuliev'),
    );
  });

  test('the next launch with free space seeds it', async () => {
    const {phone} = await failSeeding();
    phone.disk.full = false;
    await (await phone.start()).services.editions.readVerse('kuliev', 1);
    await waitFor(() => expect(listSeededPacks(phone)).toEqual(['kuliev']));
  });
});

test('a failed file read is tried again by the next load', async () => {
  const {editions} = await startServices(device => ({
    readAsset: jest
      .fn(device.readAsset)
      .mockRejectedValueOnce(new Error('I/O error')),
  }));
  await expect(editions.readVerse('ozek', 1)).rejects.toThrow('I/O error');
  expect(await editions.readVerse('ozek', 1)).toEqual(
    readBundledVerse('ozek', '1:1'),
  );
});

test('only the two most recent translations stay in memory, beside the Arabic', async () => {
  const {editions} = await startServices();
  const editionIds = ['uthmani', 'ozek', 'gumi', 'ozek', 'omari'] as const;
  for (const editionId of editionIds) {
    await editions.readVerse(editionId, 1);
  }
  expect(new Set(editionIds.filter(id => editions.get(id, 1)))).toEqual(
    new Set(['uthmani', 'ozek', 'omari']),
  );
});

test.each([
  [
    'has no markers',
    'saheeh',
    '1:1',
    'In the name of Allāh, the Entirely Merciful, the Especially Merciful.',
  ],
  ['is empty for a withheld verse', 'gumi', '2:23', ''],
  ['is empty for a repeated commentary', 'muyassar', '94:6', ''],
] as const)(
  'the text for search %s',
  async (_, editionId, citation, expected) => {
    const {editions} = await startServices();
    const texts = await editions.readSearchTexts(editionId);
    expect(texts[parseCitation(citation) - 1]).toBe(expected);
  },
);
