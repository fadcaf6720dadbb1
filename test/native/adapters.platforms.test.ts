/** The real adapters, through each library's own JavaScript, on stand-ins for the native modules. */
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import Database from 'better-sqlite3';
import {installNativeModules} from './nativeModules';

jest.unmock('react-native/Libraries/Linking/Linking');

const TEXT = 'قُلْ هُوَ ٱللَّهُ أَحَدٌ\n\n"Quran" & 112:1';

const nativeState = installNativeModules();
const {files} = nativeState;
const device = require('../../src/device').createDevice();

test('copy puts the text on the clipboard', async () => {
  await device.copy(TEXT);
  expect(nativeState.clipboardText).toBe(TEXT);
});

test('share hands the text to the share sheet', async () => {
  await device.share(TEXT);
  expect(nativeState.sharedTexts).toEqual([TEXT]);
});

test('logError writes the operation and every cause to the console', () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementationOnce(() => {});
  device.logError('Saving', new Error('outer', {cause: {message: 'inner'}}));
  expect(consoleError.mock.calls).toEqual([
    [
      expect.stringMatching(
        /^Saving failed: Error: outer\nCaused by Error: inner/,
      ),
    ],
  ]);
});

describe('links', () => {
  test('openUrl opens the link', async () => {
    await device.openUrl('https://tanzil.net');
    expect(nativeState.openedUrls).toContain('https://tanzil.net');
  });

  test('openUrl rejects if no app takes the link', async () => {
    await expect(device.openUrl('unknown:link')).rejects.toThrow('No app');
  });

  test('openSettings opens the app’s system settings', async () => {
    await device.openSettings();
    expect(nativeState.openedUrls).toContain('app-settings:');
  });
});

describe('saving a file', () => {
  test('writes the text where the user chooses', async () => {
    files.pickerResult = {};
    expect(await device.files.saveJsonFile('saved.json', TEXT)).toBe(true);
    expect(
      readFileSync(join(files.sharedDirectory, 'saved.json'), 'utf8'),
    ).toBe(TEXT);
  });

  test('resolves to false if the user cancels', async () => {
    files.pickerResult = null;
    expect(await device.files.saveJsonFile('cancelled.json', TEXT)).toBe(false);
  });

  test('rejects if the result holds an error', async () => {
    files.pickerResult = {error: 'ENOSPC'};
    await expect(
      device.files.saveJsonFile('failed.json', TEXT),
    ).rejects.toThrow('ENOSPC');
  });

  test('leaves no copy in the cache', async () => {
    files.pickerResult = {};
    await device.files.saveJsonFile('private.json', TEXT);
    expect(readdirSync(files.cacheDirectory)).not.toContain('private.json');
  });
});

describe('picking a file', () => {
  const name = 'quran_android.backup';
  beforeAll(() => writeFileSync(join(files.sharedDirectory, name), TEXT));

  test('reads its text', async () => {
    files.pickerResult = {name, size: 1};
    expect(await (await device.files.pickFile()).readText()).toBe(TEXT);
  });

  test('measures a file whose provider reports no size', async () => {
    files.pickerResult = {name, size: null};
    expect((await device.files.pickFile()).byteCount).toBe(
      Buffer.byteLength(TEXT),
    );
  });

  test('resolves to null if the user cancels', async () => {
    files.pickerResult = null;
    expect(await device.files.pickFile()).toBeNull();
  });

  test('rejects if the file cannot be copied', async () => {
    files.pickerResult = {name: 'missing', size: 1};
    await expect((await device.files.pickFile()).readText()).rejects.toThrow(
      'No such file',
    );
  });
});

describe('database files', () => {
  const getPath = (fileName: string) => join(files.databaseDirectory, fileName);

  test('the version is read from the header', async () => {
    new Database(getPath('versioned.db'))
      .exec('pragma user_version = 200')
      .close();
    expect(await device.readDatabaseVersion('versioned')).toBe(200);
  });

  test('a missing database has version 0', async () => {
    expect(await device.readDatabaseVersion('missing')).toBe(0);
  });

  test('a file that is not a database has version 0', async () => {
    writeFileSync(getPath('corrupt.db'), Buffer.alloc(4096, 1));
    expect(await device.readDatabaseVersion('corrupt')).toBe(0);
  });

  test('deleting a database deletes its journal too', async () => {
    writeFileSync(getPath('deleted.db'), '');
    writeFileSync(getPath('deleted.db-wal'), '');
    await device.deleteDatabase('deleted');
    const fileNames = readdirSync(files.databaseDirectory);
    expect(
      fileNames.filter(fileName => fileName.startsWith('deleted')),
    ).toEqual([]);
  });
});

test('readAsset reads a file of assets/data', async () => {
  expect(
    JSON.parse(await device.readAsset('editions/uthmani.json')),
  ).toHaveLength(6236);
});
