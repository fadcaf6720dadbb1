import {Q} from '@nozbe/watermelondb';
import type {DuaRecord} from '../../model/DuaRecord';
import type {NameRecord} from '../../model/NameRecord';
import type {DivineName, Dua} from '../../types/duas';
import type {Core} from '../core';
import {createContentReader} from '../db/seed';
import {createCachedList, type CachedList} from './cachedList';
import {duasPack, namesPack} from './contentPacks';

function convertToDua(record: DuaRecord): Dua {
  const {ar, en, firstVerse, lastVerse} = record;
  return {
    id: record.duaId,
    category: record.category,
    heading: record.heading,
    title: record.title,
    text:
      firstVerse && lastVerse
        ? {kind: 'quran', firstVerse, lastVerse}
        : {kind: 'hadith', ar, en},
    translit: record.translit,
    source: record.source,
    repeatCount: record.repeatCount,
    note: record.note,
  };
}

export function openDuas({withContentDb}: Core): CachedList<Dua> {
  const readContent = createContentReader<DuaRecord>(withContentDb, duasPack);
  return createCachedList(async () => {
    const records = await readContent(table =>
      table.query(Q.sortBy('position')).fetch(),
    );
    return records.map(convertToDua);
  });
}

export function openDivineNames({withContentDb}: Core): CachedList<DivineName> {
  const readContent = createContentReader<NameRecord>(withContentDb, namesPack);
  return createCachedList(() =>
    readContent(table => table.query(Q.sortBy('number')).fetch()),
  );
}
