import {existsSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import app from '../../app.json';
import {version} from '../../package.json';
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

const ASSET_DIRECTORY = 'ios/Fanous/Images.xcassets';
const infoPlist = plist.parse(readText('ios/Fanous/Info.plist'));
const project = xcode
  .project('ios/Fanous.xcodeproj/project.pbxproj')
  .parseSync();
const {objects} = project.hash.project;

/** Returns `[id, path]` for every file reference under the group `id`. */
function listFileReferences(id: string, parentDirectory: string) {
  const node = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  const path = join(parentDirectory, node.path?.replaceAll('"', '') ?? '');
  return node.children
    ? node.children.flatMap(child => listFileReferences(child.value, path))
    : [[id, path]];
}

function listBuildPhasePaths(buildPhase): string[] {
  const {mainGroup} = project.getFirstProject().firstProject;
  const pathsById = new Map(listFileReferences(mainGroup, 'ios'));
  return buildPhase.files.map(({value}) =>
    pathsById.get(objects.PBXBuildFile[value].fileRef),
  );
}

function getBuildSetting(name: string, configuration: string) {
  return project.getBuildProperty(name, configuration, 'Fanous');
}

describe('resources', () => {
  const paths = listBuildPhasePaths(project.pbxResourcesBuildPhaseObj());
  const fileNames = paths.map(path => basename(path));

  test('all exist on disk', () => {
    expect(paths.filter(path => !existsSync(path))).toEqual([]);
  });

  test('include the data directory', () => {
    expect(paths).toContain('assets/data');
  });

  test.each([
    ...FONT_FILES,
    'PrivacyInfo.xcprivacy',
    `${infoPlist.UILaunchStoryboardName}.storyboard`,
  ])('include %s', fileName => {
    expect(fileNames).toContain(fileName);
  });

  test.each(ALARM_SOUNDS.filter(sound => sound !== 'silent'))(
    'include sound %s',
    sound => {
      expect(fileNames).toContain(`${sound}.wav`);
    },
  );

  test('UIAppFonts lists the theme fonts and the icon font', () => {
    // The icon library's pod copies its font into the app.
    const iconFonts = listFiles(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      /\.ttf$/,
    ).map(path => basename(path));
    expect(infoPlist.UIAppFonts).toEqual([...FONT_FILES, ...iconFonts].sort());
  });
});

describe('the asset catalog', () => {
  test('contains exactly the images that it lists', () => {
    const listed = listFiles(ASSET_DIRECTORY, /Contents\.json$/).flatMap(
      path => {
        const {images = []} = JSON.parse(readText(path));
        return images.map(({filename}) => join(dirname(path), filename));
      },
    );
    expect(listed.sort()).toEqual(listFiles(ASSET_DIRECTORY, /\.png$/).sort());
  });

  test('has a 1024 px App Store icon without an alpha channel', () => {
    expect(
      readPngHeader(`${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`),
    ).toEqual({width: 1024, height: 1024, hasAlpha: false});
  });

  test('contains the image and the colour of the launch screen', () => {
    const [{image, namedColor}] = readXml('ios/Fanous/LaunchScreen.storyboard')
      .document[0].resources;
    expect(existsSync(`${ASSET_DIRECTORY}/${image[0].name}.imageset`)).toBe(
      true,
    );
    expect(
      existsSync(`${ASSET_DIRECTORY}/${namedColor[0].name}.colorset`),
    ).toBe(true);
  });
});

describe('permissions', () => {
  /** Maps identifiers in the code to handler names of react-native-permissions. */
  const HANDLERS = {
    'PERMISSIONS.IOS.LOCATION_WHEN_IN_USE': 'LocationWhenInUse',
    requestNotifications: 'Notifications',
  };

  test('the Podfile enables exactly the handlers that the code uses', () => {
    const expected = findInDeviceCode(
      /(PERMISSIONS\.IOS\.\w+|requestNotifications)/g,
    ).map(identifier => HANDLERS[identifier]);
    const [handlerList] = findMatches(
      ['ios/Podfile'],
      /^setup_permissions\((.*)\)/gm,
    );
    expect(handlerList.match(/\w+/g)).toEqual(expected);
  });

  test('the location prompt names every use', () => {
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(
      /prayer times.*Qibla.*mosques/,
    );
  });

  test('no background mode is enabled', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });
});

describe.each(['Debug', 'Release'])('the %s configuration', configuration => {
  test('has the time-sensitive notification entitlement', () => {
    const path = getBuildSetting('CODE_SIGN_ENTITLEMENTS', configuration);
    expect(plist.parse(readText(`ios/${path}`))).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('has the version of package.json', () => {
    expect(getBuildSetting('MARKETING_VERSION', configuration)).toBe(version);
  });
});

test('every Swift file is compiled', () => {
  const compiled = listBuildPhasePaths(project.pbxSourcesBuildPhaseObj());
  expect(compiled.sort()).toEqual(listFiles('ios/Fanous', /\.swift$/).sort());
});

test('the scene manifest names the scene delegate class', () => {
  const [className] = findMatches(
    listFiles('ios/Fanous', /\.swift$/),
    /^class (\w+):.*UIWindowSceneDelegate/gm,
  );
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  expect(scene.UISceneDelegateClassName).toBe(
    `$(PRODUCT_MODULE_NAME).${className}`,
  );
});

test('the privacy manifest declares the search location and no tracking', () => {
  expect(
    plist.parse(readText('ios/Fanous/PrivacyInfo.xcprivacy')),
  ).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
        NSPrivacyCollectedDataTypeLinked: false,
      },
    ],
  });
});

test('the display name matches app.json', () => {
  expect(infoPlist.CFBundleDisplayName).toBe(app.displayName);
});

test('the Maps key is a build-time placeholder', () => {
  expect(infoPlist.GMSApiKey).toBe('$(FANOUS_MAPS_API_KEY)');
});
