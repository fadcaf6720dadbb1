import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {relative} from 'node:path';
import {runCommand, runReactNativeCli} from './commands';

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

const DEVELOPMENT_DIRECTORIES = [
  'dev/',
  'test/',
  'scripts/',
  'node_modules/react-dom/',
  'node_modules/react-native-web/',
];

/** Writes the bundle, its source map and its assets to `outputDirectory`. */
export function buildBundle(platform: string, outputDirectory: string): void {
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds also skip minification when Hermes is enabled.
    '--minify=false',
    `--bundle-output=${outputDirectory}/index.bundle`,
    `--sourcemap-output=${outputDirectory}/index.bundle.map`,
    `--assets-dest=${outputDirectory}/assets`,
  ]);
}

/** Returns the paths of the bundle's modules, relative to the project's root. */
export function listBundleSources(outputDirectory: string): string[] {
  const mapPath = `${outputDirectory}/index.bundle.map`;
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(mapPath, 'utf8'),
  );
  return sources.map(source => relative('.', source));
}

/** Checks that a bundle of `paths` contains the app, and no font or development code. */
export function checkBundleSources(paths: string[]): void {
  assert.ok(paths.includes('App.tsx'), 'The bundle lacks App.tsx');
  assert.ok(
    !paths.some(path => path.endsWith('.ttf')),
    'The bundle contains a font, which the native projects already ship',
  );
  const developmentPaths = paths.filter(path =>
    DEVELOPMENT_DIRECTORIES.some(directory => path.startsWith(directory)),
  );
  assert.ok(
    developmentPaths.length === 0,
    `The bundle contains development code: ${developmentPaths.join(', ')}`,
  );
}

/** Compiles the bundle to Hermes bytecode. Returns the path of the bytecode file. */
export function compileBundle(outputDirectory: string): string {
  const bytecodePath = `${outputDirectory}/index.hbc`;
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    `${outputDirectory}/index.bundle`,
  ]);
  return bytecodePath;
}
