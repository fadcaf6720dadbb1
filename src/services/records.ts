import {z} from 'zod';
import type {KeyValueStorage} from '../types/device';
import type {StoredRecord} from '../types/store';
import type {Save} from './saver';
import {createStore} from './store';

const FORMAT_VERSION = 1;

/** Opens a small record. Every field of `schema` needs a `.catch`, which is also its default. */
export type OpenRecord = <T extends object>(
  key: string,
  schema: z.ZodType<T>,
) => StoredRecord<T>;

function fieldsOf(stored: string | null | undefined): object {
  try {
    return z.looseObject({}).parse(JSON.parse(stored ?? '{}'));
  } catch {
    return {};
  }
}

/** Reads every small record in one go, so that opening each is synchronous. */
export async function loadRecords(
  storage: KeyValueStorage,
  save: Save,
): Promise<OpenRecord> {
  const stored = await storage.getMany(await storage.getAllKeys());
  return (key, schema) => {
    const {get, set, subscribe} = createStore(
      schema.parse(fieldsOf(stored[key])),
    );
    const write = (): Promise<void> =>
      storage.setItem(key, JSON.stringify({version: FORMAT_VERSION, ...get()}));
    return {
      get,
      subscribe,
      update(change) {
        set({...get(), ...change});
        return save(write);
      },
    };
  };
}
