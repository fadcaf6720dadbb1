import {Q} from '@nozbe/watermelondb';
import {version} from '../../assets/quran/index.json';
import {FIRST_VERSE, LAST_VERSE} from '../../domain/quran/structure';
import {Ayah} from '../../model/Ayah';
import type {Verse, VerseId} from '../../types/quran';
import type {Core} from '../core';
import {createContentReader, type ContentPack} from '../db/seed';
import {once} from '../once';
import {bundledText} from './bundledText';

export const quranPack: ContentPack = {
  table: Ayah.table,
  version,
  rows() {
    const itani = bundledText.itani();
    const pickthall = bundledText.pickthall();
    return bundledText.arabic().map((arabic, index) => ({
      position: index + 1,
      arabic,
      itani: itani[index],
      pickthall: pickthall[index],
    }));
  },
};

export interface Verses {
  /** Undefined until loaded. */
  get(verse: VerseId): Verse | undefined;
  /** The range may overhang the Quran's ends. */
  load(first: VerseId, last: VerseId): Promise<unknown>;
  /** Loads what reading from a verse, in either direction, will soon need. */
  loadAround(verse: VerseId): Promise<unknown>;
}

const BLOCK = 64;

const blockOf = (verse: VerseId): number =>
  Math.floor(Math.min(Math.max(verse, FIRST_VERSE), LAST_VERSE) / BLOCK);

/** Reads verses from the database a block at a time, and keeps them. */
export function openVerses({withContentDb}: Core): Verses {
  const readContent = createContentReader<Ayah>(withContentDb, quranPack);
  const loaded = new Map<VerseId, Verse>();
  const blocks = Array.from({length: blockOf(LAST_VERSE) + 1}, (_, block) =>
    once(async () => {
      const within = Q.between(block * BLOCK, (block + 1) * BLOCK - 1);
      const rows = await readContent(table =>
        table.query(Q.where('position', within)).fetch(),
      );
      rows.forEach(({position, arabic, itani, pickthall}) =>
        loaded.set(position, {id: position, arabic, itani, pickthall}),
      );
    }),
  );
  const load: Verses['load'] = (first, last) =>
    Promise.all(
      blocks.slice(blockOf(first), blockOf(last) + 1).map(read => read()),
    );
  return {
    get: verse => loaded.get(verse),
    load,
    loadAround: verse => load(verse - BLOCK / 2, verse + BLOCK),
  };
}
