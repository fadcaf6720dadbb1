import {existsSync, readFileSync} from 'node:fs';
import {basename, dirname, parse} from 'node:path';
import app from '../../app.json';
import {dependencies, version} from '../../package.json';
import {darkColors, lightColors} from '../../src/theme/colors';
import {ALARM_SOUNDS} from '../../src/types/alarms';
import {
  findInDeviceCode,
  findMatches,
  FONT_FILES,
  listFiles,
  readPngHeader,
  readText,
  readXml,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const [application] = readXml(MANIFEST_PATH).manifest[0].application;

function listPermissions(manifestPath: string) {
  const elements = readXml(manifestPath).manifest[0]['uses-permission'] ?? [];
  return elements.map(({name, node}) => ({
    name: name.replace('android.permission.', ''),
    isRemoved: node === 'remove',
  }));
}

/** Returns the resources of a `values` file, keyed by `type/name`. */
function readValues(path: string) {
  const [resources] = readXml(path).resources;
  const entries = ['color', 'string', 'style'].flatMap(type =>
    (resources[type] ?? []).map(item => [
      `${type}/${item.name}`,
      item['#text'],
    ]),
  );
  return Object.fromEntries(entries);
}

/** Returns the `type/name` of every resource. */
function listResourceIds() {
  return listFiles(RESOURCE_DIRECTORY, /\.\w+$/).flatMap(path => {
    const [type] = basename(dirname(path)).split('-');
    return type === 'values'
      ? Object.keys(readValues(path))
      : `${type}/${parse(path).name}`;
  });
}

describe('permissions', () => {
  const declared = listPermissions(MANIFEST_PATH);
  const requested = declared
    .filter(({isRemoved}) => !isRemoved)
    .map(({name}) => name);

  test('include every permission that the code requests', () => {
    const expected = findInDeviceCode(/PERMISSIONS\.ANDROID\.(\w+)/g);
    expect(expected).not.toEqual([]);
    expect(requested).toEqual(expect.arrayContaining(expected));
  });

  test('are exactly those that docs/releasing.md justifies', () => {
    const documented = findMatches(['docs/releasing.md'], /^\| `([A-Z_]+)`/gm);
    expect([...requested].sort()).toEqual(documented);
  });

  test('from library source manifests are each kept or removed explicitly', () => {
    const merged = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(path => existsSync(path))
      .flatMap(listPermissions)
      .map(({name}) => name);
    expect(merged).not.toEqual([]);
    expect(declared.map(({name}) => name)).toEqual(
      expect.arrayContaining(merged),
    );
  });
});

describe('resources', () => {
  const resourceIds = listResourceIds();

  test.each(FONT_FILES)('font %s matches src/assets/fonts', fileName => {
    const bundled = readFileSync(`${MAIN_DIRECTORY}/assets/fonts/${fileName}`);
    const source = readFileSync(`src/assets/fonts/${fileName}`);
    expect(bundled.equals(source)).toBe(true);
  });

  test.each(ALARM_SOUNDS.filter(sound => sound !== 'silent'))(
    'sound %s exists',
    sound => {
      expect(resourceIds).toContain(`raw/${sound}`);
    },
  );

  test('the notification icon that the code names exists', () => {
    const [iconName] = findInDeviceCode(/smallIcon: '(\w+)'/g);
    expect(resourceIds).toContain(`drawable/${iconName}`);
  });

  test('the shared assets directory is a source set', () => {
    expect(readText('android/app/build.gradle')).toContain(
      'sourceSets.main.assets.srcDirs += "../../assets"',
    );
  });

  test('every XML reference resolves', () => {
    // AppCompat supplies the `abc_` resources.
    const references = findMatches(
      listFiles(MAIN_DIRECTORY, /\.xml$/),
      /@(\w+\/(?!abc_)\w+)/g,
    );
    expect(references).toContain('mipmap/ic_launcher_monochrome');
    expect(resourceIds).toEqual(expect.arrayContaining(references));
  });

  test.each([
    ['mipmap', 'ic_launcher', 48],
    ['mipmap', 'ic_launcher_foreground', 108],
    ['mipmap', 'ic_launcher_monochrome', 108],
    ['drawable', 'ic_notification', 24],
  ])('%s/%s is %d dp at every density', (type, name, sizeDp) => {
    const widths = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map(
      density =>
        readPngHeader(`${RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`)
          .width,
    );
    expect(widths).toEqual([1, 1.5, 2, 3, 4].map(scale => scale * sizeDp));
  });

  test.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])('%s/colors.xml matches the theme', (directory, colors) => {
    expect(
      readValues(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`),
    ).toMatchObject({
      'color/app_background': colors.background,
      'color/app_primary': colors.primary,
    });
  });
});

describe('backup', () => {
  test('is disabled in the manifest', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  const [rules] = readXml(
    `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
  )['data-extraction-rules'];

  test('to the cloud excludes every storage domain', () => {
    const domains = rules['cloud-backup'][0].exclude.map(({domain}) => domain);
    expect(domains).toEqual(['root', 'database', 'file', 'sharedpref']);
  });

  test('from phone to phone includes the user database and AsyncStorage', () => {
    expect(rules['device-transfer']).toEqual([
      {
        include: [
          {domain: 'root', path: 'fanous-user.db'},
          {domain: 'root', path: 'fanous-user.db-wal'},
          {domain: 'database', path: 'async-storage'},
        ],
      },
    ]);
  });
});

test('the display name matches app.json', () => {
  const strings = readValues(`${RESOURCE_DIRECTORY}/values/strings.xml`);
  expect(strings['string/app_name']).toBe(app.displayName);
});

test('versionName matches package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
});

test('the Maps key is a build-time placeholder', () => {
  expect(application['meta-data']).toContainEqual({
    name: 'com.google.android.geo.API_KEY',
    value: '${mapsApiKey}',
  });
});
