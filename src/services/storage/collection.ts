import {Q, type Database, type Model} from '@nozbe/watermelondb';
import {sanitizedRaw} from '@nozbe/watermelondb/RawRecord';
import type {Device} from '../../types/device';
import type {Store} from '../../types/store';
import {once} from '../once';
import {createStore} from '../store';
import type {Saver} from './saver';
import type {UserDatabase} from './userDatabase';

/** A table row by column name. Values have their column's type, but are otherwise unvalidated. */
export type Row = Record<string, unknown>;

/** A table of the user database, as a map of items. */
export interface CollectionDefinition<Key, Item> {
  table: string;
  getKey(item: Item): Key;
  /** Returns undefined for an invalid row, which is skipped and left in the table. */
  parseRow(row: Row): Item | undefined;
  /** May set `id`; otherwise the row gets a random one. */
  buildRow(item: Item): Row;
  /** Fills in a row of an older format. Must return `row` itself if it is current. */
  migrateRow?(row: Row): Row;
  /** Combines a backup's item with the current one of the same key, and must be idempotent. By default the current one wins. */
  merge?(current: Item, restored: Item): Item;
}

/**
 * The items by key, or undefined until loaded. Once loaded, a mutation updates the store synchronously,
 * then resolves to whether it reached the database. Before that it throws.
 */
export interface PersistedCollection<Key, Item> extends Store<
  ReadonlyMap<Key, Item> | undefined
> {
  /** Rejects if the table is unreadable; the next call tries again. */
  load(): Promise<ReadonlyMap<Key, Item>>;
  /** Reads the table again, keeping the changes that are not saved yet. */
  reload(): Promise<void>;
  putItem(item: Item): Promise<boolean>;
  removeItem(key: Key): Promise<boolean>;
}

/** An undefined item is a removal. */
export type Changes<Key, Item> = ReadonlyMap<Key, Item | undefined>;

export interface StagedWrite {
  /** Must be called in the same tick as `Database.batch`. */
  prepareOperations(): Model[];
  /** Updates the collection after the batch has succeeded. */
  commit(): void;
}

export interface OpenedCollection<Key, Item> {
  definition: CollectionDefinition<Key, Item>;
  collection: PersistedCollection<Key, Item>;
  /** Stages `changes` for a transaction that may span several collections. */
  stageWrite(
    database: Database,
    changes: Changes<Key, Item>,
  ): Promise<StagedWrite>;
}

interface Dependencies {
  device: Pick<Device, 'logError'>;
  userDb: Pick<UserDatabase, 'open'>;
  saver: Saver;
}

export function mergeItem<Key, Item>(
  {merge}: CollectionDefinition<Key, Item>,
  current: Item | undefined,
  restored: Item,
): Item {
  return current === undefined
    ? restored
    : (merge?.(current, restored) ?? current);
}

function applyChanges<Key, Item>(
  items: ReadonlyMap<Key, Item> | undefined,
  changes: Changes<Key, Item>,
): Map<Key, Item> {
  const result = new Map(items);
  changes.forEach((item, key) =>
    item === undefined ? result.delete(key) : result.set(key, item),
  );
  return result;
}

export function createCollection<Key, Item>(
  {device, userDb, saver}: Dependencies,
  definition: CollectionDefinition<Key, Item>,
): OpenedCollection<Key, Item> {
  const {table, getKey, parseRow, buildRow, migrateRow} = definition;
  const store = createStore<ReadonlyMap<Key, Item> | undefined>(undefined);
  const unsavedChanges = new Map<Key, Item | undefined>();
  /** The schema has no unique constraints, so a key can have several rows. */
  let rowIdsByKey = new Map<Key, string[]>();

  function getItems(): ReadonlyMap<Key, Item> {
    const items = store.get();
    if (!items) {
      throw new Error(`The collection "${table}" is not loaded`);
    }
    return items;
  }

  async function fetchRows(): Promise<Row[]> {
    try {
      const collection = (await userDb.open()).get(table);
      // Raw rows, since a model for each of thousands would slow a list's opening.
      const rows = await collection.query().unsafeFetchRaw();
      return rows.map(row => ({...sanitizedRaw(row, collection.schema)}));
    } catch (error) {
      device.logError(`Reading the table "${table}"`, error);
      throw error;
    }
  }

  async function readTable(): Promise<void> {
    const rows = await fetchRows();
    const items = new Map<Key, Item>();
    rowIdsByKey = new Map();
    for (const row of rows) {
      const migratedRow = migrateRow?.(row) ?? row;
      const item = parseRow(migratedRow);
      if (item === undefined) {
        continue;
      }
      const key = getKey(item);
      items.set(key, item);
      rowIdsByKey.set(key, [...(rowIdsByKey.get(key) ?? []), String(row.id)]);
      if (migratedRow !== row && !unsavedChanges.has(key)) {
        unsavedChanges.set(key, item);
      }
    }
    store.set(applyChanges(items, unsavedChanges));
    if (unsavedChanges.size > 0) {
      saver.save(writeUnsavedChanges);
    }
  }

  async function stageWrite(
    database: Database,
    changes: Changes<Key, Item>,
  ): Promise<StagedWrite> {
    const collection = database.get(table);
    const supersededChanges = new Map(unsavedChanges);
    const ids = [...changes.keys()].flatMap(key => rowIdsByKey.get(key) ?? []);
    const records = await collection.query(Q.where('id', Q.oneOf(ids))).fetch();
    const recordsById = new Map(records.map(record => [record.id, record]));
    const writtenIds = new Map<Key, string[]>();

    function prepareUpsert(record: Model | undefined, item: Item): Model {
      return record
        ? record.prepareUpdate(draft => {
            const row = {...buildRow(item), id: record.id};
            draft._raw = sanitizedRaw(row, collection.schema);
          })
        : collection.prepareCreateFromDirtyRaw(buildRow(item));
    }

    function prepareChange(key: Key, item: Item | undefined): Model[] {
      const existing = (rowIdsByKey.get(key) ?? []).flatMap(
        id => recordsById.get(id) ?? [],
      );
      const kept = item === undefined ? [] : [prepareUpsert(existing[0], item)];
      const removed = existing.slice(kept.length);
      writtenIds.set(
        key,
        kept.map(({id}) => id),
      );
      return [...kept, ...removed.map(row => row.prepareDestroyPermanently())];
    }

    function commit(): void {
      const unappliedChanges = new Map<Key, Item | undefined>();
      changes.forEach((item, key) => {
        rowIdsByKey.set(key, writtenIds.get(key) ?? []);
        // A change made since staging is newer than `item`, and has its own write queued.
        const hasNewerChange =
          unsavedChanges.has(key) !== supersededChanges.has(key) ||
          unsavedChanges.get(key) !== supersededChanges.get(key);
        if (!hasNewerChange) {
          unsavedChanges.delete(key);
          if (getItems().get(key) !== item) {
            unappliedChanges.set(key, item);
          }
        }
      });
      if (unappliedChanges.size > 0) {
        store.set(applyChanges(getItems(), unappliedChanges));
      }
    }

    return {
      prepareOperations: () =>
        [...changes].flatMap(([key, item]) => prepareChange(key, item)),
      commit,
    };
  }

  async function writeUnsavedChanges(): Promise<void> {
    const database = await userDb.open();
    await database.write(async () => {
      const write = await stageWrite(database, new Map(unsavedChanges));
      await database.batch(write.prepareOperations());
      write.commit();
    });
  }

  function changeItem(key: Key, item: Item | undefined): Promise<boolean> {
    const items = applyChanges(getItems(), new Map([[key, item]]));
    unsavedChanges.set(key, item);
    store.set(items);
    return saver.save(writeUnsavedChanges);
  }

  const readTableOnce = once(readTable);
  // A row migration may depend on settings, so it runs before the user can change them.
  if (migrateRow) {
    Promise.allSettled([readTableOnce()]);
  }

  return {
    definition,
    stageWrite,
    collection: {
      get: store.get,
      subscribe: store.subscribe,
      async load() {
        if (!store.get()) {
          await readTableOnce();
        }
        return getItems();
      },
      reload: () => saver.runExclusively(readTable),
      putItem: item => changeItem(getKey(item), item),
      removeItem: key => changeItem(key, undefined),
    },
  };
}
