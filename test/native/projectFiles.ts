import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {fonts} from '../../src/theme/type';

export const FONT_FILES = Object.values(fonts).map(family => `${family}.ttf`);

export function readText(path: string) {
  return readFileSync(path, 'utf8');
}

/** Parses every element into an array and strips namespace prefixes. Throws on malformed XML. */
export function readXml(path: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(path), true);
}

export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(path => pattern.test(path))
    .map(path => join(directory, path));
}

/** Returns the distinct values of the first capture group of `pattern` in the files at `paths`, sorted. */
export function findMatches(paths: string[], pattern: RegExp) {
  const matches = paths.flatMap(path => [...readText(path).matchAll(pattern)]);
  return [...new Set(matches.map(match => match[1]))].sort();
}

export function findInDeviceCode(pattern: RegExp) {
  return findMatches(listFiles('src/device', /\.tsx?$/), pattern);
}

export function readPngHeader(path: string) {
  const png = readFileSync(path);
  const rgbaColorType = 6;
  return {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    hasAlpha: png[25] === rgbaColorType,
  };
}
