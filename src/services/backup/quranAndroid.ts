import {z} from 'zod';
import {PAGE_STARTS, verseAt} from '../../domain/quran/structure';
import type {BackupFile} from '../../types/backup';
import type {VerseId} from '../../types/quran';
import {bookmarkCollection} from '../quran/bookmarkCollection';
import {FORMAT_VERSION} from '../storage/formatVersion';

/** 1973 as milliseconds and 5138 as seconds, so it separates the two units. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;

const idSchema = z.union([z.number(), z.string()]).transform(String);

const bookmarkSchema = z.object({
  sura: z.number().nullish(),
  ayah: z.number().nullish(),
  page: z.number().nullish(),
  timestamp: z.number().nullish(),
  tags: z.array(idSchema).nullish(),
});

export const quranAndroidSchema = z.object({
  bookmarks: z.array(bookmarkSchema),
  tags: z.array(z.object({id: idSchema, name: z.string()})).nullish(),
});

type SourceBookmark = z.infer<typeof bookmarkSchema>;

/** A bookmark without `sura` marks a page of the Madani print. */
function findVerseId({sura, ayah, page}: SourceBookmark): VerseId | undefined {
  return sura
    ? verseAt({surah: sura, ayah: ayah ?? 1})
    : PAGE_STARTS[(page ?? 0) - 1];
}

function convertToMilliseconds(timestamp: number): number {
  return timestamp < MIN_MILLISECOND_TIMESTAMP ? timestamp * 1000 : timestamp;
}

/** Converts Quran for Android's export. A bookmark without a timestamp is dated `now`. */
export function convertQuranAndroidFile(
  {bookmarks, tags}: z.infer<typeof quranAndroidSchema>,
  now: number,
): BackupFile {
  const tagNames = new Map(tags?.map(({id, name}) => [id, name.trim()]));
  const rows = bookmarks.flatMap(bookmark => {
    const verseId = findVerseId(bookmark);
    if (verseId === undefined) {
      return [];
    }
    const timestamp = bookmark.timestamp ?? 0;
    const names = new Set(bookmark.tags?.map(id => tagNames.get(id)));
    return [
      bookmarkCollection.buildRow({
        verseId,
        createdAt: timestamp > 0 ? convertToMilliseconds(timestamp) : now,
        note: [...names].filter(Boolean).join(', '),
      }),
    ];
  });
  return {
    source: 'quranAndroid',
    version: FORMAT_VERSION,
    createdAt: null,
    records: {},
    tables: {[bookmarkCollection.table]: rows},
    skippedCount: bookmarks.length - rows.length,
  };
}
