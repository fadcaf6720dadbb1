import {userSchema} from '../../src/model/userSchema';
import {createPhone, IN_LONDON} from '../support/phone';
import {createBackupText, restoreText} from './backupFiles';
import {dumpStore, killAtEveryWrite} from './disk';
import {readUserData, readUserDataAfterRestart} from './userData';

const IN_KARACHI = {
  onboarded: true,
  lat: 24.86,
  lng: 67.01,
  placeName: 'Karachi',
  placeZone: 'Asia/Karachi',
  placeCountry: 'PK',
  placeElevationM: 10,
};

let backup;
beforeAll(async () => {
  backup = await createBackupText();
});

async function startPhone(settings = null) {
  const phone = createPhone({settings});
  const {services} = await phone.start();
  await services.alarmScheduler.waitUntilIdle();
  await phone.waitForQueuedWrites();
  return {phone, services};
}

function editBackup(edit) {
  const json = JSON.parse(backup.text);
  edit(json);
  return JSON.stringify(json);
}

test('a backup has rows of every user table', () => {
  const tables = Object.entries(JSON.parse(backup.text).tables)
    .filter(([, rows]) => rows.length > 0)
    .map(([table]) => table);
  expect([...tables, 'pending_records'].sort()).toEqual(
    Object.keys(userSchema.tables).sort(),
  );
});

describe('restoring on a new phone', () => {
  let phone;
  let services;
  beforeEach(async () => {
    ({phone, services} = await startPhone());
    await restoreText(services, backup.text);
  });

  test('updates the running services', async () => {
    expect(await readUserData(services)).toEqual(backup.storedData);
  });

  test('survives a restart', async () => {
    expect(await readUserDataAfterRestart(phone)).toEqual(backup.storedData);
  });

  test('schedules the restored alarms', async () => {
    await services.alarmScheduler.waitUntilIdle();
    expect(phone.notifications.pending.get().length).toBeGreaterThanOrEqual(35);
  });

  test('changes nothing the second time', async () => {
    await services.alarmScheduler.waitUntilIdle();
    await phone.waitForQueuedWrites();
    const expected = dumpStore(phone);
    await restoreText(services, backup.text);
    expect(dumpStore(phone)).toEqual(expected);
  });
});

describe('merging', () => {
  async function restoreOverBookmark(bookmark) {
    const {services} = await startPhone(IN_LONDON);
    await services.bookmarks.load();
    await services.storage.collections
      .get('bookmarks')
      .collection.putItem(bookmark);
    await restoreText(services, backup.text);
    return services.bookmarks.get();
  }

  test('keeps a bookmark that the backup lacks', async () => {
    const bookmarks = await restoreOverBookmark({
      verseId: 1,
      createdAt: 5,
      note: '',
    });
    expect([...bookmarks.keys()]).toEqual([1, 262]);
  });

  test('keeps both notes of one verse', async () => {
    const bookmarks = await restoreOverBookmark({
      verseId: 262,
      createdAt: 5,
      note: 'On this phone',
    });
    expect(bookmarks.get(262).note).toBe(
      `On this phone\n\n${backup.storedData.bookmarks[262].note}`,
    );
  });

  test('keeps a note whose words also occur inside the other', async () => {
    const bookmarks = await restoreOverBookmark({
      verseId: 262,
      createdAt: 5,
      note: 'pray',
    });
    expect(bookmarks.get(262).note).toMatch(/^pray\n\n.*prayer/s);
  });

  test('keeps the earlier date of one verse', async () => {
    const {createdAt} = backup.storedData.bookmarks[262];
    const bookmarks = await restoreOverBookmark({
      verseId: 262,
      createdAt: createdAt + 1,
      note: '',
    });
    expect(bookmarks.get(262).createdAt).toBe(createdAt);
  });

  test('keeps the higher zikr count', async () => {
    const {services} = await startPhone(IN_LONDON);
    const [counter] = await services.zikrCounters.load();
    counter.incrementCount();
    counter.incrementCount();
    await restoreText(services, backup.text);
    expect(counter.get().count).toBe(2);
  });

  test('in another country takes the preferences, but not the location or the method', async () => {
    const current = {...IN_KARACHI, method: 'Egyptian'};
    const {services} = await startPhone(current);
    await restoreText(services, backup.text);
    expect(services.settings.get()).toMatchObject({...current, arabicSize: 34});
  });

  test('keeps a bookmark that is added during the restore', async () => {
    const {phone, services} = await startPhone(IN_LONDON);
    await Promise.all([
      restoreText(services, backup.text),
      services.bookmarks.toggle(7),
    ]);
    const {bookmarks} = await readUserDataAfterRestart(phone);
    expect(Object.keys(bookmarks)).toEqual(['7', '262']);
  });
});

describe('an interrupted restore', () => {
  test('is all or nothing, at whichever write it is killed', async () => {
    const untouched = await readUserDataAfterRestart(
      (await startPhone()).phone,
    );
    const phones = await killAtEveryWrite(startPhone, ({services}) =>
      restoreText(services, backup.text),
    );
    const [killedBeforeCommit, ...killedAfterCommit] = phones;
    expect(await readUserDataAfterRestart(killedBeforeCommit)).toEqual(
      untouched,
    );
    expect(killedAfterCommit.length).toBeGreaterThan(3);
    for (const phone of killedAfterCommit) {
      expect(await readUserDataAfterRestart(phone)).toEqual(backup.storedData);
    }
  });

  test('does not overwrite a setting that is changed after the next launch', async () => {
    const {phone, services} = await startPhone();
    phone.disk.writesUntilKill = 1;
    await restoreText(services, backup.text);
    phone.disk.writesUntilKill = Infinity;
    await (await phone.start()).services.settings.update({arabicSize: 40});
    const {settings} = await readUserDataAfterRestart(phone);
    expect(settings.arabicSize).toBe(40);
  });

  test('by a full disk changes nothing', async () => {
    const {phone, services} = await startPhone(IN_LONDON);
    const expected = await readUserData(services);
    phone.disk.full = true;
    await expect(restoreText(services, backup.text)).rejects.toThrow(
      'disk is full',
    );
    expect(await readUserData(services)).toEqual(expected);
  });
});

test.each([
  ['no text', 'empty', () => ''],
  ['only white space', 'empty', () => ' \r\n'],
  [
    'half of a backup',
    'truncated',
    () => backup.text.slice(0, backup.text.length / 2),
  ],
  ['a PDF header', 'otherKind', () => '%PDF-1.7'],
  ['a JSON array', 'otherKind', () => '[]'],
  ['unrelated JSON', 'otherKind', () => '{"name": "fanous", "version": 2}'],
  [
    'a later version',
    'newerFormat',
    () => editBackup(json => Object.assign(json, {version: 3, tables: 0})),
  ],
  [
    'more than 32 MB',
    'tooLarge',
    () => backup.text.padEnd(32 * 1024 * 1024 + 1),
  ],
  [
    'a verse that does not exist',
    'damaged',
    () => editBackup(json => (json.tables.bookmarks[0].ayah = 287)),
  ],
  [
    'an invalid setting',
    'damaged',
    () => editBackup(json => (json.records.settings.lat = 910)),
  ],
  [
    'an unknown table',
    'damaged',
    () => editBackup(json => (json.tables.unknown = [])),
  ],
])(
  'a file with %s is refused as %s, and changes nothing',
  async (_, reason, buildText) => {
    const {phone, services} = await startPhone(IN_LONDON);
    const expected = dumpStore(phone);
    await expect(restoreText(services, buildText())).rejects.toMatchObject({
      reason,
    });
    expect(dumpStore(phone)).toEqual(expected);
  },
);

test('a backup that an editor saved with a byte order mark and CRLF restores', async () => {
  const {services} = await startPhone();
  const indented = JSON.stringify(JSON.parse(backup.text), null, 2);
  await restoreText(services, `\ufeff${indented.replaceAll('\n', '\r\n')}\r\n`);
  expect(await readUserData(services)).toEqual(backup.storedData);
});
