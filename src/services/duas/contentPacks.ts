import type {DirtyRaw} from '@nozbe/watermelondb';
import {verseAt} from '../../domain/quran/structure';
import {DuaRecord} from '../../model/DuaRecord';
import {NameRecord} from '../../model/NameRecord';
import {
  DUA_CATEGORIES,
  type DivineName,
  type DuaCategory,
} from '../../types/duas';
import type {ContentPack} from '../db/seed';

/** Has either `ar` and `en`, or `quran`. */
interface BundledDua {
  id: string;
  title: string;
  ar?: string;
  en?: string;
  quran?: {surah: number; firstAyah: number; lastAyah: number};
  translit: string;
  source: string;
  repeatCount?: number;
  note?: string;
}

interface BundledSection {
  heading: string;
  duas: BundledDua[];
}

type BundledName = Omit<DivineName, 'number'>;

const SECTION_LOADERS: Record<DuaCategory, () => BundledSection[]> = {
  ramadan: () => require('../../assets/duas/ramadan.json'),
  suhoorIftar: () => require('../../assets/duas/suhoorIftar.json'),
  daily: () => require('../../assets/duas/daily.json'),
  afterPrayer: () => require('../../assets/duas/afterPrayer.json'),
};

function buildDuaColumns(dua: BundledDua): DirtyRaw {
  const {id, quran, repeatCount = 1, ...textColumns} = dua;
  return {
    ...textColumns,
    dua_id: id,
    repeat_count: repeatCount,
    first_verse: quran && verseAt({surah: quran.surah, ayah: quran.firstAyah}),
    last_verse: quran && verseAt({surah: quran.surah, ayah: quran.lastAyah}),
  };
}

function buildDuaRows(): DirtyRaw[] {
  const rows = DUA_CATEGORIES.flatMap(category =>
    SECTION_LOADERS[category]().flatMap(({heading, duas}) =>
      duas.map(dua => ({...buildDuaColumns(dua), category, heading})),
    ),
  );
  return rows.map((row, position) => ({...row, position}));
}

function buildNameRows(): DirtyRaw[] {
  const names: BundledName[] = require('../../assets/duas/names.json');
  return names.map((name, index) => ({...name, number: index + 1}));
}

// Each `version` is a prefix of the SHA-256 of the pack's rows, checked by test/duas/content.test.ts.

export const duasPack: ContentPack = {
  table: DuaRecord.table,
  version: 'bd3c7a84',
  rows: buildDuaRows,
};

export const namesPack: ContentPack = {
  table: NameRecord.table,
  version: '34a3369e',
  rows: buildNameRows,
};
