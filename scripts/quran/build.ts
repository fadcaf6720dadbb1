/** Writes every edition of the registry to assets/data/editions. The argument is the directory of the sources. */
import {createHash} from 'node:crypto';
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {
  formatEditionFile,
  getEditionPath,
  getNotesPath,
  SAMPLE_VERSE_ID,
  SAMPLES_PATH,
} from '../../src/domain/quran/editions/files';
import {removeMarkers} from '../../src/domain/quran/editions/footnotes';
import {
  EDITION_IDS,
  FALLBACK_TRANSLATION_ID,
  getEdition,
  TRANSLATION_IDS,
  type EditionId,
} from '../../src/domain/quran/editions/registry';
import {citationOf, LAST_VERSE} from '../../src/domain/quran/structure';
import {buildEntries} from './entries';
import {applyErrata} from './errata';
import {readSourceVerses, type SourceVerse} from './sources';

const ASSET_DIRECTORY = 'assets/data';
const VERSIONS_PATH = 'src/assets/quran/editionVersions.json';

const formatJson = (value: unknown): string =>
  `${JSON.stringify(value, null, 1)}\n`;

function writeAsset(assetPath: string, text: string): void {
  const path = join(ASSET_DIRECTORY, assetPath);
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, text);
}

function assertNumbering(editionId: EditionId, verses: SourceVerse[]): void {
  if (verses.length !== LAST_VERSE) {
    throw new Error(
      `"${editionId}" has ${verses.length} verses; expected ${LAST_VERSE}`,
    );
  }
  verses.forEach(({citation, text}, index) => {
    const expected = citationOf(index + 1);
    if (citation !== undefined && citation !== expected) {
      throw new Error(`"${editionId}" has ${citation}; expected ${expected}`);
    }
    if (text.trim() === '') {
      throw new Error(`"${editionId}" has no text for ${expected}`);
    }
  });
}

function readEdition(
  contentDirectory: string,
  editionId: EditionId,
): SourceVerse[] {
  const {sourceFile} = getEdition(editionId);
  const verses = readSourceVerses(
    sourceFile.startsWith('node_modules/')
      ? sourceFile
      : join(contentDirectory, sourceFile),
  );
  assertNumbering(editionId, verses);
  return applyErrata(editionId, verses);
}

function writeNotes(editionId: EditionId, verses: SourceVerse[]): void {
  const notesByPath: Record<string, Record<number, string>> = {};
  verses.forEach(({notes}, index) => {
    if (notes) {
      const path = getNotesPath(editionId, index + 1);
      notesByPath[path] ??= {};
      notesByPath[path][index + 1] = notes;
    }
  });
  for (const [path, notesByVerseId] of Object.entries(notesByPath)) {
    writeAsset(path, formatJson(notesByVerseId));
  }
}

function writeSamples(contentDirectory: string): void {
  const samples = TRANSLATION_IDS.map(editionId => {
    const verses = readEdition(contentDirectory, editionId);
    const {text} = verses[SAMPLE_VERSE_ID - 1];
    return [editionId, removeMarkers(editionId, text)];
  });
  writeAsset(SAMPLES_PATH, formatJson(Object.fromEntries(samples)));
}

function writeEditions(contentDirectory: string): void {
  const fallbackVerses = readEdition(contentDirectory, FALLBACK_TRANSLATION_ID);
  const versions: Record<string, string> = {};
  for (const editionId of EDITION_IDS) {
    const verses = readEdition(contentDirectory, editionId);
    const entries = buildEntries(getEdition(editionId), verses, fallbackVerses);
    const fileText = formatEditionFile(entries);
    writeAsset(getEditionPath(editionId), fileText);
    writeNotes(editionId, verses);
    const digest = createHash('sha256').update(fileText).digest('hex');
    versions[editionId] = digest.slice(0, 8);
  }
  writeFileSync(VERSIONS_PATH, formatJson(versions));
}

const directoryArgument = process.argv[2];
if (!directoryArgument) {
  throw new Error('Usage: npm run build:quran CONTENT_DIRECTORY');
}
writeEditions(directoryArgument);
writeSamples(directoryArgument);
