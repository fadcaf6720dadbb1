import {Q} from '@nozbe/watermelondb';
import {citationOf, referenceOf, verseAt} from '../../domain/quran/structure';
import {i18n} from '../../locales';
import {Bookmark} from '../../model/Bookmark';
import type {Reference, VerseId} from '../../types/quran';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {once} from '../once';
import {createStore} from '../store';

/** When each bookmarked verse was marked. */
export type Marks = ReadonlyMap<VerseId, number>;

/** Undefined until loaded. */
export interface Bookmarks extends Store<Marks | undefined> {
  load(): Promise<unknown>;
  /** Marks or unmarks a verse, and offers Undo. */
  toggle(verse: VerseId): Promise<unknown>;
}

export function openBookmarks({
  userDb,
  save,
  notices,
  device,
}: Core): Bookmarks {
  const table = userDb.get<Bookmark>(Bookmark.table);
  const {get, set, subscribe} = createStore<Marks | undefined>(undefined);

  const load = once(async () => {
    // Raw rows, since a model for each of thousands would slow the list's opening.
    const rows: (Reference & {created_at: number})[] = await table
      .query()
      .unsafeFetchRaw();
    const marks = new Map<VerseId, number>();
    for (const row of rows) {
      const verse = verseAt(row);
      if (verse) {
        marks.set(verse, row.created_at);
      }
    }
    set(marks);
  });

  const store = (verse: VerseId): Promise<void> =>
    userDb.write(async () => {
      const {surah, ayah} = referenceOf(verse);
      const old = await table
        .query(Q.where('surah', surah), Q.where('ayah', ayah))
        .fetch();
      const createdAt = get()?.get(verse);
      await userDb.batch(
        ...old.map(row => row.prepareDestroyPermanently()),
        createdAt !== undefined &&
          table.prepareCreateFromDirtyRaw({surah, ayah, created_at: createdAt}),
      );
    });

  function mark(
    verse: VerseId,
    createdAt: number | undefined,
  ): Promise<boolean> {
    const marks = new Map(get());
    if (createdAt === undefined) {
      marks.delete(verse);
    } else {
      marks.set(verse, createdAt);
    }
    set(marks);
    return save(() => store(verse));
  }

  async function toggle(verse: VerseId): Promise<boolean> {
    await load();
    const before = get()?.get(verse);
    const adding = before === undefined;
    notices.show({
      text: i18n.t(
        adding ? 'quran.bookmarks.added' : 'quran.bookmarks.removed',
        {citation: citationOf(verse)},
      ),
      action: {label: i18n.t('common.undo'), run: () => mark(verse, before)},
    });
    return mark(verse, adding ? device.clock.now() : undefined);
  }

  return {get, subscribe, load, toggle};
}
