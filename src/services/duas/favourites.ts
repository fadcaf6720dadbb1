import {i18n} from '../../locales';
import {FavouriteDua} from '../../model/FavouriteDua';
import type {Core} from '../core';
import type {
  CollectionDefinition,
  PersistedCollection,
} from '../storage/collection';

/** Both the key and the item are the dua's id. */
export interface Favourites extends PersistedCollection<string, string> {
  /** Adds or removes `duaId`. A removal shows a notice with Undo. */
  toggleFavourite(duaId: string): Promise<boolean>;
}

const favouriteCollection: CollectionDefinition<string, string> = {
  table: FavouriteDua.table,
  getKey: duaId => duaId,
  parseRow: ({dua_id}) => String(dua_id) || undefined,
  buildRow: duaId => ({dua_id: duaId}),
};

export function openFavourites({storage, notices}: Core): Favourites {
  const collection = storage.openCollection(favouriteCollection);

  async function toggleFavourite(duaId: string): Promise<boolean> {
    await collection.load();
    if (!collection.get()?.has(duaId)) {
      return collection.putItem(duaId);
    }
    notices.showRemoval(i18n.t('duas.favourites.removed'), () =>
      collection.putItem(duaId),
    );
    return collection.removeItem(duaId);
  }

  return {...collection, toggleFavourite};
}
