import type {DirtyRaw} from '@nozbe/watermelondb';
import type {RawRecord} from '@nozbe/watermelondb/RawRecord';
import type {Device} from '../../types/device';
import type {Core} from '../core';
import {
  fetchSeededRowCount,
  fetchVerifiedRows,
  loadBundledRows,
  seedPack,
  type ContentPack,
} from './seed';

/** Lets the screen that first needs a pack render before seeding competes with it. */
const SEED_DELAY_MS = 500;

/** The part of `Core` that bundled content needs. */
export interface ContentCore extends Pick<Core, 'withContentDb' | 'onClose'> {
  device: Pick<Device, 'readAsset' | 'logError'>;
}

export interface ContentReader<Row> {
  /** Returns the rows at `rowIndexes`, or else all rows, in order. */
  readRows(rowIndexes?: number[]): Promise<Row[]>;
  /** Abandons unfinished seeding, which the pack's next reader starts again. */
  close(): void;
}

/**
 * Reads `pack` from the database. While it is unseeded, damaged or unreadable there, the rows come
 * from the bundle and are seeded in the background, so no read waits for a write or needs disk space.
 */
export function createContentReader<Row>(
  {device, withContentDb}: ContentCore,
  pack: ContentPack,
): ContentReader<Row> {
  /** Set from the first unseeded read until seeding succeeds. */
  let bundledRows: Promise<RawRecord[]> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  /** Never resolves after `close`. */
  function wait(delayMs: number): Promise<void> {
    return new Promise(resolve => {
      if (!isClosed) {
        timer = setTimeout(resolve, delayMs);
      }
    });
  }

  async function seedInBackground(rows: RawRecord[]): Promise<void> {
    await wait(SEED_DELAY_MS);
    try {
      await withContentDb(database =>
        seedPack(database, pack, rows, () => wait(0)),
      );
      bundledRows = undefined;
    } catch (error) {
      device.logError(`Seeding "${pack.table}"`, error);
    }
  }

  async function loadAndSeed(): Promise<RawRecord[]> {
    try {
      const rows = await loadBundledRows(pack);
      seedInBackground(rows);
      return rows;
    } catch (error) {
      bundledRows = undefined;
      throw error;
    }
  }

  async function readBundledRows(rowIndexes?: number[]): Promise<DirtyRaw[]> {
    bundledRows ??= loadAndSeed();
    const rows = await bundledRows;
    return rowIndexes?.map(rowIndex => rows[rowIndex]) ?? rows;
  }

  async function readSeededRows(
    rowIndexes?: number[],
  ): Promise<DirtyRaw[] | undefined> {
    try {
      return await withContentDb(async database => {
        const rowCount = await fetchSeededRowCount(database, pack);
        if (!rowCount) {
          return undefined;
        }
        const indexes = rowIndexes ?? [...Array(rowCount).keys()];
        return fetchVerifiedRows(database, pack, indexes);
      });
    } catch (error) {
      device.logError(`Reading "${pack.table}"`, error);
      return undefined;
    }
  }

  return {
    async readRows(rowIndexes) {
      const seededRows = bundledRows
        ? undefined
        : await readSeededRows(rowIndexes);
      return (seededRows ?? (await readBundledRows(rowIndexes))) as Row[];
    },
    close() {
      isClosed = true;
      clearTimeout(timer);
    },
  };
}
