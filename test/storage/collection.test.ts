import fc from 'fast-check';
import {createPhone} from '../support/phone';
import {dumpStore, USER_DB, withDatabase} from './disk';

const SEED = 1448;

const buildBookmark = (verseId: number, note = '') => ({
  verseId,
  createdAt: 1,
  note,
});

async function startCollection(phone = createPhone()) {
  const {services} = await phone.start();
  const {collection} = services.storage.collections.get('bookmarks');
  await collection.load();
  return {phone, collection};
}

function insertRow(phone, id: string, ayah: number) {
  withDatabase(phone, USER_DB, database =>
    database
      .prepare("insert into bookmarks values (?, '', 'created', 1, ?, 1, '')")
      .run(id, ayah),
  );
}

test('a change is in the store before it is written', async () => {
  const {collection} = await startCollection();
  collection.putItem(buildBookmark(5));
  expect([...collection.get().keys()]).toEqual([5]);
});

test('a reload reads new rows and keeps an unsaved change', async () => {
  const {phone, collection} = await startCollection();
  phone.disk.full = true;
  await collection.putItem(buildBookmark(5));
  insertRow(phone, 'external', 3);
  await collection.reload();
  expect([...collection.get().keys()]).toEqual([3, 5]);
});

test('removing a key deletes each of its rows', async () => {
  const {phone} = await startCollection();
  insertRow(phone, 'first', 3);
  insertRow(phone, 'second', 3);
  const {collection} = await startCollection(phone);
  await collection.removeItem(3);
  expect(dumpStore(phone).tables.bookmarks).toEqual([]);
});

test('an item that is put back after a failed removal survives a restart', async () => {
  const {phone, collection} = await startCollection();
  await collection.putItem(buildBookmark(5));
  phone.disk.full = true;
  await collection.removeItem(5);
  phone.disk.full = false;
  await collection.putItem(buildBookmark(5));
  const restarted = await startCollection(phone);
  expect([...restarted.collection.get().keys()]).toEqual([5]);
});

test('for any timing of changes, reloads and failures, the table ends equal to a map', async () => {
  const step = fc.record({
    kind: fc.constantFrom('put', 'put', 'remove', 'reload', 'toggleDisk'),
    verseId: fc.integer({min: 1, max: 3}),
    note: fc.string({maxLength: 3}),
    microtaskCount: fc.nat(60),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 10, maxLength: 40}),
      async steps => {
        const {phone, collection} = await startCollection();
        const expected = new Map();
        for (const {kind, verseId, note, microtaskCount} of steps) {
          if (kind === 'put') {
            collection.putItem(buildBookmark(verseId, note));
            expected.set(verseId, buildBookmark(verseId, note));
          } else if (kind === 'remove') {
            collection.removeItem(verseId);
            expected.delete(verseId);
          } else if (kind === 'reload') {
            collection.reload();
          } else {
            phone.disk.full = !phone.disk.full;
          }
          for (let index = 0; index < microtaskCount; index++) {
            await Promise.resolve();
          }
          expect(collection.get()).toEqual(expected);
        }
        await phone.waitForQueuedWrites();
        phone.disk.full = false;
        phone.lifecycle.background();
        await phone.waitForQueuedWrites();

        const restarted = await startCollection(phone);
        expect(restarted.collection.get()).toEqual(expected);
      },
    ),
    {seed: SEED, numRuns: 25},
  );
});
