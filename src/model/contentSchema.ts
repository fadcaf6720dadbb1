import {appSchema, tableSchema} from '@nozbe/watermelondb';
import {Ayah} from './Ayah';
import {SeededPack} from './SeededPack';

/** A new version needs no migration: the database starts empty and is seeded again. */
export const contentSchema = appSchema({
  version: 1,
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
  ],
});

export const contentModels = [SeededPack, Ayah];
