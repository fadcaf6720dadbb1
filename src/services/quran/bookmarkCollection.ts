import {referenceOf, verseAt} from '../../domain/quran/structure';
import {Bookmark} from '../../model/Bookmark';
import type {VerseId} from '../../types/quran';
import type {VerseBookmark} from '../../types/reading';
import type {CollectionDefinition} from '../storage/collection';

const PARAGRAPH_BREAK = '\n\n';

/** Compares whole paragraphs, since "important" is not what "not important" says. */
function containsNote(note: string, other: string): boolean {
  const delimitText = (text: string): string =>
    PARAGRAPH_BREAK + text + PARAGRAPH_BREAK;
  return other === '' || delimitText(note).includes(delimitText(other));
}

/** Keeps both notes unless one contains the other, even if the result is longer than a note can be typed. */
function mergeNotes(current: string, restored: string): string {
  if (containsNote(current, restored)) {
    return current;
  }
  return containsNote(restored, current)
    ? restored
    : current + PARAGRAPH_BREAK + restored;
}

export const bookmarkCollection: CollectionDefinition<VerseId, VerseBookmark> =
  {
    table: Bookmark.table,
    getKey: ({verseId}) => verseId,
    parseRow({surah, ayah, created_at, note}) {
      const verseId = verseAt({surah: Number(surah), ayah: Number(ayah)});
      return verseId === undefined
        ? undefined
        : {verseId, createdAt: Number(created_at), note: String(note)};
    },
    buildRow: ({verseId, createdAt, note}) => ({
      ...referenceOf(verseId),
      created_at: createdAt,
      note,
    }),
    merge: (current, restored) => ({
      ...current,
      createdAt: Math.min(current.createdAt, restored.createdAt),
      note: mergeNotes(current.note, restored.note),
    }),
  };
