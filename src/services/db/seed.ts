import {
  Q,
  type Collection,
  type Database,
  type DirtyRaw,
  type Model,
} from '@nozbe/watermelondb';
import {SeededPack} from '../../model/SeededPack';
import {once} from '../once';
import type {WithContentDb} from './contentDatabase';

/** The bundled rows of one content table. */
export interface ContentPack {
  table: string;
  /** Changes whenever the rows do. */
  version: string;
  /** Called only when seeding, so that a later launch never evaluates the bundled text. */
  rows(): DirtyRaw[];
}

const ROWS_BETWEEN_PAUSES = 250;

const pause = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

/** Brings a table to its pack's version. Rows and version are one transaction, so a kill leaves either. */
async function seed<Row extends Model>(
  database: Database,
  {table, version, rows}: ContentPack,
): Promise<Collection<Row>> {
  const collection = database.get<Row>(table);
  const packs = database.get<SeededPack>(SeededPack.table);
  const seeded = await packs.query(Q.where('pack', table)).fetch();
  if (seeded[0]?.version === version) {
    return collection;
  }

  const fresh: Model[] = [];
  for (const [index, row] of rows().entries()) {
    if (index % ROWS_BETWEEN_PAUSES === ROWS_BETWEEN_PAUSES - 1) {
      await pause();
    }
    fresh.push(
      collection.prepareCreateFromDirtyRaw({...row, id: `${version}.${index}`}),
    );
  }

  await database.write(async () => {
    const stale = [...seeded, ...(await collection.query().fetch())];
    await database.batch([
      ...stale.map(row => row.prepareDestroyPermanently()),
      ...fresh,
      packs.prepareCreateFromDirtyRaw({pack: table, version}),
    ]);
  });
  return collection;
}

/** Runs `read` on a seeded table. See `WithContentDb` for what happens when it throws. */
export type ReadContent<Row extends Model> = <Result>(
  read: (table: Collection<Row>) => Promise<Result>,
) => Promise<Result>;

/** The first read seeds `pack`, and so does the first after the database has been replaced. */
export function createContentReader<Row extends Model>(
  withContentDb: WithContentDb,
  pack: ContentPack,
): ReadContent<Row> {
  const seeders = new WeakMap<Database, () => Promise<Collection<Row>>>();
  return read =>
    withContentDb(async database => {
      const seedOnce =
        seeders.get(database) ?? once(() => seed<Row>(database, pack));
      seeders.set(database, seedOnce);
      return read(await seedOnce());
    });
}
