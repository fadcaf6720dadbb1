import {Q} from '@nozbe/watermelondb';
import {i18n} from '../../locales';
import {FavouriteDua} from '../../model/FavouriteDua';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {once} from '../once';
import {createStore} from '../store';

/** Undefined until `load` has resolved. */
type FavouriteIds = ReadonlySet<string> | undefined;

export interface Favourites extends Store<FavouriteIds> {
  load(): Promise<void>;
  /** Adds or removes `duaId`. A removal shows a notice with Undo. */
  toggleFavourite(duaId: string): Promise<void>;
}

export function openFavourites({userDb, save, notices}: Core): Favourites {
  const table = userDb.get<FavouriteDua>(FavouriteDua.table);
  const store = createStore<FavouriteIds>(undefined);

  const load = once(async () => {
    const records = await table.query().fetch();
    store.set(new Set(records.map(record => record.duaId)));
  });

  function isFavourite(duaId: string): boolean {
    return store.get()?.has(duaId) ?? false;
  }

  /** Writes the current in-memory state of `duaId`, so a retry is idempotent. */
  function writeFavourite(duaId: string): Promise<void> {
    return userDb.write(async () => {
      const records = await table.query(Q.where('dua_id', duaId)).fetch();
      await userDb.batch(
        ...records.map(record => record.prepareDestroyPermanently()),
        isFavourite(duaId) && table.prepareCreateFromDirtyRaw({dua_id: duaId}),
      );
    });
  }

  function addFavourite(duaId: string): Promise<boolean> {
    store.set(new Set(store.get()).add(duaId));
    return save(() => writeFavourite(duaId));
  }

  function removeFavourite(duaId: string): Promise<boolean> {
    const ids = new Set(store.get());
    ids.delete(duaId);
    store.set(ids);
    notices.show({
      text: i18n.t('duas.favourites.removed'),
      action: {label: i18n.t('common.undo'), run: () => addFavourite(duaId)},
    });
    return save(() => writeFavourite(duaId));
  }

  async function toggleFavourite(duaId: string): Promise<void> {
    await load();
    await (isFavourite(duaId) ? removeFavourite(duaId) : addFavourite(duaId));
  }

  return {get: store.get, subscribe: store.subscribe, load, toggleFavourite};
}
