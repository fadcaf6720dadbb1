import {Q, type Database, type DirtyRaw} from '@nozbe/watermelondb';
import {sanitizedRaw, type RawRecord} from '@nozbe/watermelondb/RawRecord';
import {computeChecksum} from '../../domain/checksum';
import {contentSchema} from '../../model/contentSchema';
import {SeededPack} from '../../model/SeededPack';

// Content is written through the adapter and read as raw records, because a WatermelonDB
// collection keeps every model that it has created or fetched in memory until the app ends.
// Never `fetch()` these tables: the driver then returns only ids, which no collection has cached.

/** Bundled rows that are seeded together. */
export interface ContentPack {
  table: string;
  /** Distinguishes the packs that share `table`, and defaults to it. */
  name?: string;
  /** Changes whenever the rows do. */
  version: string;
  /** Called only while the pack is unseeded. */
  rows(): DirtyRaw[] | Promise<DirtyRaw[]>;
}

/** Bounds the work between two pauses. */
const CHARACTERS_PER_BATCH = 100_000;

const getPackName = ({name, table}: ContentPack): string => name ?? table;

const getRowId = (pack: ContentPack, rowIndex: number): string =>
  `${getPackName(pack)}.${pack.version}.${rowIndex}`;

/** The text that a row's checksum covers. */
function serializeRow({table}: ContentPack, row: DirtyRaw): string {
  const values = contentSchema.tables[table].columnArray
    .filter(column => column.name !== 'checksum')
    .map(column => row[column.name]);
  return [row.id, ...values].join('\n');
}

/** The rows of `pack` as the database stores them, with a default in each missing column. */
export async function loadBundledRows(pack: ContentPack): Promise<RawRecord[]> {
  const rows = await pack.rows();
  return rows.map((row, rowIndex) =>
    sanitizedRaw(
      {...row, id: getRowId(pack, rowIndex), pack: getPackName(pack)},
      contentSchema.tables[pack.table],
    ),
  );
}

/** Undefined unless the current version of `pack` is completely seeded. */
export async function fetchSeededRowCount(
  database: Database,
  pack: ContentPack,
): Promise<number | undefined> {
  const [marker]: DirtyRaw[] = await database
    .get(SeededPack.table)
    .query(Q.where('pack', getPackName(pack)), Q.where('version', pack.version))
    .unsafeFetchRaw();
  return marker?.row_count;
}

/** Throws if a row is missing or altered, which SQLite does not report for every damaged page. */
export async function fetchVerifiedRows(
  database: Database,
  pack: ContentPack,
  rowIndexes: number[],
): Promise<DirtyRaw[]> {
  const ids = rowIndexes.map(rowIndex => getRowId(pack, rowIndex));
  const rows: DirtyRaw[] = await database
    .get(pack.table)
    .query(Q.where('id', Q.oneOf(ids)))
    .unsafeFetchRaw();
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return ids.map(id => {
    const row = rowsById.get(id);
    if (!row || row.checksum !== computeChecksum(serializeRow(pack, row))) {
      throw new Error(`Row "${id}" of "${pack.table}" is missing or corrupt`);
    }
    return row;
  });
}

async function deletePackRows(
  database: Database,
  table: string,
  packName: string,
): Promise<void> {
  const query = database.get(table).query(Q.where('pack', packName));
  const ids = await query.fetchIds();
  if (ids.length > 0) {
    await database.adapter.batch(
      ids.map(id => ['destroyPermanently', table, id]),
    );
  }
}

/**
 * Replaces the stored rows of `pack`, and awaits `pause` between batches of inserts. The marker in
 * `SeededPack` is deleted first and written last, so an interruption leaves the pack unseeded.
 */
export async function seedPack(
  database: Database,
  pack: ContentPack,
  rows: RawRecord[],
  pause: () => Promise<void>,
): Promise<void> {
  const packName = getPackName(pack);
  await deletePackRows(database, SeededPack.table, packName);
  await deletePackRows(database, pack.table, packName);
  let inserts: ['create', string, RawRecord][] = [];
  let characterCount = 0;
  for (const row of rows) {
    const rowText = serializeRow(pack, row);
    const storedRow = {...row, checksum: computeChecksum(rowText)};
    inserts.push(['create', pack.table, storedRow]);
    characterCount += rowText.length;
    if (characterCount >= CHARACTERS_PER_BATCH) {
      await database.adapter.batch(inserts);
      await pause();
      inserts = [];
      characterCount = 0;
    }
  }
  const marker = sanitizedRaw(
    {pack: packName, version: pack.version, row_count: rows.length},
    contentSchema.tables[SeededPack.table],
  );
  await database.adapter.batch([
    ...inserts,
    ['create', SeededPack.table, marker],
  ]);
}
