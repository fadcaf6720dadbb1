import {once} from '../once';

/** A list that is read from storage once and then served from memory. */
export interface CachedList<Item> {
  /** Returns undefined until `load` has resolved. */
  get(): Item[] | undefined;
  load(): Promise<Item[]>;
}

export function createCachedList<Item>(
  fetchItems: () => Promise<Item[]>,
): CachedList<Item> {
  let items: Item[] | undefined;
  return {
    get: () => items,
    load: once(async () => {
      items = await fetchItems();
      return items;
    }),
  };
}
