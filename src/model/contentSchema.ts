import {appSchema, tableSchema} from '@nozbe/watermelondb';
import {Ayah} from './Ayah';
import {DuaRecord} from './DuaRecord';
import {NameRecord} from './NameRecord';
import {SeededPack} from './SeededPack';

/** A new version needs no migration: the database starts empty and is seeded again. */
export const contentSchema = appSchema({
  version: 2,
  tables: [
    tableSchema({
      name: SeededPack.table,
      columns: [
        {name: 'pack', type: 'string'},
        {name: 'version', type: 'string'},
      ],
    }),
    tableSchema({
      name: Ayah.table,
      columns: [
        {name: 'position', type: 'number', isIndexed: true},
        {name: 'arabic', type: 'string'},
        {name: 'itani', type: 'string'},
        {name: 'pickthall', type: 'string'},
      ],
    }),
    tableSchema({
      name: DuaRecord.table,
      columns: [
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
        {name: 'number', type: 'number'},
        {name: 'ar', type: 'string'},
        {name: 'translit', type: 'string'},
        {name: 'meaning', type: 'string'},
        {name: 'explanation', type: 'string'},
      ],
    }),
  ],
});

export const contentModels = [SeededPack, Ayah, DuaRecord, NameRecord];
