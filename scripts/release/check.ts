/** Runs the steps of a release build that need neither the Android SDK nor Xcode. */
import assert from 'node:assert/strict';
import {mkdirSync, readdirSync, rmSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {
  buildBundle,
  checkBundleSources,
  compileBundle,
  listBundleSources,
} from './bundle';
import {OUTPUT_DIRECTORY} from './commands';
import {checkLicences} from './licences';
import {checkAutolinking, runCodegen} from './nativeModules';

const PLATFORMS = [
  {platform: 'android', soundDirectory: 'android/app/src/main/res/raw'},
  {platform: 'ios', soundDirectory: 'ios/Fanous/Sounds'},
];

const MAX_BYTECODE_BYTES = 6.5e6;

/** Both platforms bundle the same font files. */
const FONT_DIRECTORIES = [
  'android/app/src/main/assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];

/** Returns the total size of `paths`, including the contents of directories. */
function getByteCount(paths: string[]): number {
  let byteCount = 0;
  for (const path of paths) {
    const stats = statSync(path);
    byteCount += stats.isDirectory()
      ? getByteCount(readdirSync(path).map(name => join(path, name)))
      : stats.size;
  }
  return byteCount;
}

function formatSize(...paths: string[]): string {
  return `${(getByteCount(paths) / 1e6).toFixed(2)} MB`;
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
console.log(`Autolinking: ${checkAutolinking()} libraries on both platforms`);

for (const {platform, soundDirectory} of PLATFORMS) {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
  mkdirSync(`${outputDirectory}/assets`, {recursive: true});
  const codegenFileCount = runCodegen(platform);
  buildBundle(platform, outputDirectory);
  const sourcePaths = listBundleSources(outputDirectory);
  checkBundleSources(sourcePaths);
  checkLicences(sourcePaths);
  const bytecodePath = compileBundle(outputDirectory);
  console.log(`
${platform}
  Codegen:         ${codegenFileCount} files
  Bundle:          ${sourcePaths.length} modules, no development code
  Hermes bytecode: ${formatSize(bytecodePath)}
  Metro assets:    ${formatSize(`${outputDirectory}/assets`)}
  Data:            ${formatSize('assets/data')}
  Fonts:           ${formatSize(...FONT_DIRECTORIES)}
  Sounds:          ${formatSize(soundDirectory)}`);
  assert.ok(
    getByteCount([bytecodePath]) <= MAX_BYTECODE_BYTES,
    `${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes. Large data belongs in assets/data.`,
  );
}
