import {appSchema, tableSchema, type ColumnSchema} from '@nozbe/watermelondb';
import {DuaRecord} from './DuaRecord';
import {NameRecord} from './NameRecord';
import {SeededPack} from './SeededPack';
import {VerseBlock} from './VerseBlock';

/** Seeding fills these in every content table. */
const SEEDING_COLUMNS: ColumnSchema[] = [
  {name: 'pack', type: 'string', isIndexed: true},
  {name: 'checksum', type: 'string'},
];

/** A new version needs no migration: the database starts empty and is seeded again. */
export const contentSchema = appSchema({
  version: 3,
  tables: [
    tableSchema({
      name: SeededPack.table,
      columns: [
        {name: 'pack', type: 'string'},
        {name: 'version', type: 'string'},
        {name: 'row_count', type: 'number'},
      ],
    }),
    tableSchema({
      name: VerseBlock.table,
      columns: [...SEEDING_COLUMNS, {name: 'entries', type: 'string'}],
    }),
    tableSchema({
      name: DuaRecord.table,
      columns: [
        ...SEEDING_COLUMNS,
        {name: 'position', type: 'number'},
        {name: 'dua_id', type: 'string'},
        {name: 'category', type: 'string'},
        {name: 'heading', type: 'string'},
        {name: 'title', type: 'string'},
        {name: 'ar', type: 'string'},
        {name: 'en', type: 'string'},
        {name: 'first_verse', type: 'number', isOptional: true},
        {name: 'last_verse', type: 'number', isOptional: true},
        {name: 'translit', type: 'string'},
        {name: 'source', type: 'string'},
        {name: 'repeat_count', type: 'number'},
        {name: 'note', type: 'string'},
      ],
    }),
    tableSchema({
      name: NameRecord.table,
      columns: [
        ...SEEDING_COLUMNS,
        {name: 'number', type: 'number'},
        {name: 'ar', type: 'string'},
        {name: 'translit', type: 'string'},
        {name: 'meaning', type: 'string'},
        {name: 'explanation', type: 'string'},
      ],
    }),
  ],
});

export const contentModels = [SeededPack, VerseBlock, DuaRecord, NameRecord];
