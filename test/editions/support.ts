import {existsSync, readFileSync} from 'node:fs';
import {waitFor} from '@testing-library/react-native';
import Database from 'better-sqlite3';
import {
  getEditionPath,
  parseVerseEntry,
} from '../../src/domain/quran/editions/files';
import type {EditionId} from '../../src/domain/quran/editions/registry';
import {LAST_VERSE} from '../../src/domain/quran/structure';
import type {Services} from '../../src/services/services';
import type {EditionVerse} from '../../src/types/edition';
import {parseCitation} from '../quran/support/citations';

export const readAssetText = (path: string) =>
  readFileSync(`assets/data/${path}`, 'utf8');

export function readBundledVerses(editionId: EditionId): EditionVerse[] {
  const entries = JSON.parse(readAssetText(getEditionPath(editionId)));
  return entries.map((entry, index) => parseVerseEntry(index + 1, entry));
}

export const readBundledTexts = (editionId: EditionId) =>
  readBundledVerses(editionId).map(verse => verse.text);

export const readBundledVerse = (editionId: EditionId, citation: string) =>
  readBundledVerses(editionId)[parseCitation(citation) - 1];

export async function loadAllVerses({editions}: Services, id: EditionId) {
  await editions.load(id, 1, LAST_VERSE);
  return Array.from({length: LAST_VERSE}, (_, index) =>
    editions.get(id, index + 1),
  );
}

export const getContentDbPath = phone =>
  phone.disk.getDatabasePath('fanous-content');

/** Runs `operation` on a second connection to the content database of `phone`. */
export function withContentFile(phone, operation) {
  const database = new Database(getContentDbPath(phone));
  try {
    return operation(database);
  } finally {
    database.close();
  }
}

export function listSeededPacks(phone): string[] {
  if (!existsSync(getContentDbPath(phone))) {
    return [];
  }
  return withContentFile(phone, database =>
    database.prepare('select pack from seeded_packs').pluck().all(),
  );
}

export const waitUntilSeeded = (phone, ...packNames: string[]) =>
  waitFor(() =>
    expect(listSeededPacks(phone)).toEqual(expect.arrayContaining(packNames)),
  );
