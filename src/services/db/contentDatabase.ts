import type {Database} from '@nozbe/watermelondb';
import {isDiskFullError} from '../../domain/errors';
import {contentModels, contentSchema} from '../../model/contentSchema';
import type {Device} from '../../types/device';
import {once} from '../once';
import {openDatabase} from './openDatabase';

const DB_NAME = 'fanous-content';

/**
 * Runs `operation` on the database of bundled content. If it fails for any reason but a full disk, the
 * database is deleted and `operation` runs once more on an empty one, so it must seed what it reads.
 * It must also throw on missing rows: iOS's driver reports a corrupt page as the end of the results.
 */
export type WithContentDb = <Result>(
  operation: (database: Database) => Promise<Result>,
) => Promise<Result>;

export function createContentDatabase(device: Device): WithContentDb {
  const connect = (): Promise<Database> =>
    openDatabase(
      device,
      {dbName: DB_NAME, schema: contentSchema},
      contentModels,
    );
  let openCurrent = once(connect);

  return async operation => {
    const openFirst = openCurrent;
    try {
      return await operation(await openFirst());
    } catch (error) {
      device.logError('Using the content database', error);
      if (isDiskFullError(error)) {
        throw error;
      }
      // Operations that fail on the same database share one replacement.
      if (openCurrent === openFirst) {
        openCurrent = once(() => device.deleteDatabase(DB_NAME).then(connect));
      }
      return operation(await openCurrent());
    }
  };
}
