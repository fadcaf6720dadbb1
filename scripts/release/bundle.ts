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

/** Checks that the bundle contains the app and no development code. Returns the module count. */
export function checkBundleSources(outputDirectory: string): number {
  const mapPath = `${outputDirectory}/index.bundle.map`;
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(mapPath, 'utf8'),
  );
  const paths = sources.map(source => relative('.', source));
  assert.ok(paths.includes('App.tsx'), `${mapPath} does not list App.tsx`);
  const developmentPaths = paths.filter(path =>
    DEVELOPMENT_DIRECTORIES.some(directory => path.startsWith(directory)),
  );
  assert.ok(
    developmentPaths.length === 0,
    `${mapPath} lists development code: ${developmentPaths.join(', ')}`,
  );
  return paths.length;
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
