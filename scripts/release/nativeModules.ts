import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {OUTPUT_DIRECTORY, runCommand, runReactNativeCli} from './commands';

interface AutolinkedLibrary {
  name: string;
  platforms: {android: object | null; ios: object | null};
}

/** Checks that every native library links on both platforms. Returns the library count. */
export function checkAutolinking(): number {
  const libraries: AutolinkedLibrary[] = Object.values(
    JSON.parse(runReactNativeCli(['config'])).dependencies,
  );
  assert.ok(libraries.length > 0, 'Autolinking found no libraries');
  for (const {name, platforms} of libraries) {
    assert.ok(platforms.android, `${name} is not autolinked on Android`);
    assert.ok(platforms.ios, `${name} is not autolinked on iOS`);
  }
  return libraries.length;
}

/** Generates the libraries' native interfaces for `platform`. Returns the file count. */
export function runCodegen(platform: string): number {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}/codegen`;
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const fileCount = readdirSync(outputDirectory, {
    recursive: true,
    withFileTypes: true,
  }).filter(entry => entry.isFile()).length;
  assert.ok(fileCount > 0, `Codegen wrote no files to ${outputDirectory}`);
  return fileCount;
}
