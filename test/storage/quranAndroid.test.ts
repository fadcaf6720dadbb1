import {citationOf} from '../../src/domain/quran/structure';
import {createPhone} from '../support/phone';
import {restoreText} from './backupFiles';

const CREATED_AT = Date.parse('2024-03-15T20:00:00Z');
const KURSI = {sura: 2, ayah: 255, page: 42, timestamp: CREATED_AT, tags: []};

async function importFile(json, phone = createPhone()) {
  const {services} = await phone.start();
  await restoreText(services, JSON.stringify(json));
  return [...services.bookmarks.get().values()].map(({verseId, ...fields}) => ({
    citation: citationOf(verseId),
    ...fields,
  }));
}

test.each([
  ['seconds', CREATED_AT / 1000],
  ['milliseconds', CREATED_AT],
])('a timestamp in %s is the bookmark’s date', async (_, timestamp) => {
  expect(await importFile({bookmarks: [{...KURSI, timestamp}]})).toEqual([
    {citation: '2:255', createdAt: CREATED_AT, note: ''},
  ]);
});

test.each([{page: 50}, {sura: null, ayah: null, page: 50}])(
  'the page bookmark %j is the first verse of the page',
  async bookmark => {
    expect(await importFile({bookmarks: [bookmark]})).toMatchObject([
      {citation: '3:1'},
    ]);
  },
);

test('tag names become the note, whether their ids are numbers or strings', async () => {
  const bookmarks = await importFile({
    bookmarks: [{...KURSI, tags: ['1', 'a-b', 9]}],
    tags: [
      {id: 1, name: 'Memorise'},
      {id: 'a-b', name: 'حفظ'},
    ],
  });
  expect(bookmarks).toMatchObject([{note: 'Memorise, حفظ'}]);
});

test('a page and its first verse become one bookmark with both tags', async () => {
  const bookmarks = await importFile({
    bookmarks: [
      {page: 50, tags: [1]},
      {sura: 3, ayah: 1, tags: [2]},
    ],
    tags: [
      {id: 1, name: 'Page'},
      {id: 2, name: 'Verse'},
    ],
  });
  expect(bookmarks).toMatchObject([{citation: '3:1', note: 'Page\n\nVerse'}]);
});

test('a bookmark of no verse is counted as skipped', async () => {
  const {services} = await createPhone().start();
  const text = JSON.stringify({
    bookmarks: [KURSI, {page: 611}, {sura: 1, ayah: 8}],
  });
  const backup = await services.backups.readBackup({
    byteCount: text.length,
    readText: async () => text,
  });
  expect(backup.skippedCount).toBe(2);
});

test('a second import of undated bookmarks changes nothing', async () => {
  const phone = createPhone();
  const json = {bookmarks: [{page: 50, tags: [1]}], tags: [{id: 1, name: 'A'}]};
  const expected = await importFile(json, phone);
  phone.clock.set(phone.clock.now() + 60_000);
  expect(await importFile(json, phone)).toEqual(expected);
});

test('a web browser’s bookmarks are refused', async () => {
  await expect(
    importFile({bookmarks: [{url: 'https://example.org'}]}),
  ).rejects.toMatchObject({reason: 'noBookmarks'});
});
