import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../../package.json';
import type {LibraryLicence} from '../../src/types/licence';

export const LICENCES_PATH = 'assets/data/licences.json';

/** Compiled into the app, but absent from both the JavaScript bundle and `dependencies`. */
const NATIVE_ONLY_PACKAGES = ['@nozbe/simdjson'];

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_NAME = /^(licen[cs]e|notice)/i;

/** Joins the lines of each paragraph, so that the text wraps at a phone's width. */
function unwrapText(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicence(directory: string): LibraryLicence {
  const readText = (fileName: string): string =>
    readFileSync(join(directory, fileName), 'utf8');
  const {name, license} = JSON.parse(readText('package.json'));
  const texts = readdirSync(directory)
    .filter(fileName => LICENCE_FILE_NAME.test(fileName))
    .map(readText);
  // Old packages declare an object with a `type`.
  return {
    name,
    licence: license.type ?? license,
    text: unwrapText(texts.join('\n\n')),
  };
}

/** The licences of the direct dependencies and of every package in `sourcePaths`, by name. */
export function listLicences(sourcePaths: string[]): LibraryLicence[] {
  const directories = new Set([
    ...sourcePaths.flatMap(path => path.match(PACKAGE_DIRECTORY)?.[0] ?? []),
    ...[...Object.keys(dependencies), ...NATIVE_ONLY_PACKAGES].map(
      name => `node_modules/${name}`,
    ),
  ]);
  const licences = [...directories].map(readLicence);
  const licencesByName = new Map(licences.map(entry => [entry.name, entry]));
  return [...licencesByName.values()].sort((a, b) =>
    a.name.localeCompare(b.name, 'en'),
  );
}

/** Checks that the app lists every package in `sourcePaths`. */
export function checkLicences(sourcePaths: string[]): void {
  const listed: LibraryLicence[] = JSON.parse(
    readFileSync(LICENCES_PATH, 'utf8'),
  );
  const missingNames = listLicences(sourcePaths)
    .map(({name}) => name)
    .filter(name => !listed.some(entry => entry.name === name));
  assert.ok(
    missingNames.length === 0,
    `${LICENCES_PATH} lacks ${missingNames.join(', ')}. Run "npm run build:licences".`,
  );
}
