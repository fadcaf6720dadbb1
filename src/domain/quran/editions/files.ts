import type {EditionVerse, VerseEntry} from '../../../types/edition';
import type {VerseId} from '../../../types/quran';
import {juzOf} from '../structure';
import {removeMarkers} from './footnotes';
import type {EditionId} from './registry';

// The paths are relative to assets/data.

/** The file holds one `VerseEntry` for each verse, in order. */
export const getEditionPath = (editionId: EditionId): string =>
  `editions/${editionId}.json`;

/** The file maps verse ids to their notes. Each juz has one, since an edition's notes reach 11 MB. */
export const getNotesPath = (editionId: EditionId, verseId: VerseId): string =>
  `editions/footnotes/${editionId}/${juzOf(verseId)}.json`;

/** The file maps each translation's id to its text of `SAMPLE_VERSE_ID`. */
export const SAMPLES_PATH = 'editions/samples.json';

/** 94:6, which is short in every edition. */
export const SAMPLE_VERSE_ID: VerseId = 6096;

/** A JSON array with one entry on each line, which `splitEditionFile` relies on. */
export function formatEditionFile(entries: VerseEntry[]): string {
  const lines = entries.map(entry => JSON.stringify(entry));
  return `[\n${lines.join(',\n')}\n]\n`;
}

/** Splits an edition's file into JSON arrays of `entryCount` entries, without the cost of parsing it. */
export function splitEditionFile(
  fileText: string,
  entryCount: number,
): string[] {
  const lines = fileText.trimEnd().split('\n').slice(1, -1);
  const arrays: string[] = [];
  for (let start = 0; start < lines.length; start += entryCount) {
    const list = lines
      .slice(start, start + entryCount)
      .join('')
      .trimEnd();
    arrays.push(`[${list.endsWith(',') ? list.slice(0, -1) : list}]`);
  }
  return arrays;
}

export function parseVerseEntry(id: VerseId, entry: VerseEntry): EditionVerse {
  return typeof entry === 'string' ? {id, text: entry} : {id, ...entry};
}

/** Whether `verse` only repeats the commentary that an earlier verse shows. */
export const isRepeatedCommentary = ({id, range}: EditionVerse): boolean =>
  range !== undefined && id !== range.firstVerseId;

/** Each verse of an edition's file without markers. A withheld verse or a repeated commentary is empty. */
export function parseSearchTexts(
  editionId: EditionId,
  fileText: string,
): string[] {
  const entries: VerseEntry[] = JSON.parse(fileText);
  return entries.map((entry, index) => {
    const verse = parseVerseEntry(index + 1, entry);
    return verse.isWithheld || isRepeatedCommentary(verse)
      ? ''
      : removeMarkers(editionId, verse.text);
  });
}
