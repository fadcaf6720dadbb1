import type {DivineName, Dua, DuaCategory} from '../../types/duas';
import type {Core} from '../core';
import {createContentReader} from '../db/contentReader';
import type {ContentPack} from '../db/seed';
import {createCachedList, type CachedList} from './cachedList';
import {duasPack, namesPack} from './contentPacks';

interface DuaRow {
  dua_id: string;
  category: DuaCategory;
  heading: string;
  title: string;
  ar: string;
  en: string;
  first_verse: number | null;
  last_verse: number | null;
  translit: string;
  source: string;
  repeat_count: number;
  note: string;
}

function convertToDua(row: DuaRow): Dua {
  const {ar, en, first_verse: firstVerse, last_verse: lastVerse} = row;
  return {
    id: row.dua_id,
    category: row.category,
    heading: row.heading,
    title: row.title,
    text:
      firstVerse && lastVerse
        ? {kind: 'quran', firstVerse, lastVerse}
        : {kind: 'hadith', ar, en},
    translit: row.translit,
    source: row.source,
    repeatCount: row.repeat_count,
    note: row.note,
  };
}

function convertToDivineName(row: DivineName): DivineName {
  const {number, ar, translit, meaning, explanation} = row;
  return {number, ar, translit, meaning, explanation};
}

function openContentList<Row, Item>(
  core: Core,
  pack: ContentPack,
  convertRow: (row: Row) => Item,
): CachedList<Item> {
  const reader = createContentReader<Row>(core, pack);
  core.onClose(reader.close);
  return createCachedList(async () =>
    (await reader.readRows()).map(convertRow),
  );
}

export function openDuas(core: Core): CachedList<Dua> {
  return openContentList(core, duasPack, convertToDua);
}

export function openDivineNames(core: Core): CachedList<DivineName> {
  return openContentList(core, namesPack, convertToDivineName);
}
