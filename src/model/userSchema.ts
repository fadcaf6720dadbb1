import {appSchema, tableSchema} from '@nozbe/watermelondb';
import {
  addColumns,
  createTable,
  schemaMigrations,
} from '@nozbe/watermelondb/Schema/migrations';
import {Bookmark} from './Bookmark';
import {FastLog} from './FastLog';
import {FavouriteDua} from './FavouriteDua';
import {PendingRecord} from './PendingRecord';
import {ReminderRecord} from './ReminderRecord';
import {ZikrCount} from './ZikrCount';

/** WatermelonDB empties a database whose version it has no migration for: raise both together. */
export const userSchema = appSchema({
  version: 2,
  tables: [
    tableSchema({
      name: Bookmark.table,
      columns: [
        {name: 'surah', type: 'number'},
        {name: 'ayah', type: 'number'},
        {name: 'created_at', type: 'number'},
        {name: 'note', type: 'string'},
      ],
    }),
    tableSchema({
      name: ReminderRecord.table,
      columns: [
        {name: 'title', type: 'string'},
        {name: 'anchor', type: 'string'},
        {name: 'fixed_time', type: 'string', isOptional: true},
        {name: 'offset_min', type: 'number'},
        {name: 'repeat', type: 'string'},
        {name: 'date', type: 'string', isOptional: true},
        {name: 'enabled', type: 'boolean'},
        {name: 'created_at', type: 'number'},
        {name: 'is_wake_up', type: 'boolean', isOptional: true},
        {name: 'zone', type: 'string', isOptional: true},
        {name: 'pinned_date', type: 'string', isOptional: true},
        {name: 'pinned_at', type: 'number', isOptional: true},
      ],
    }),
    tableSchema({
      name: FastLog.table,
      columns: [
        {name: 'hijri_year', type: 'number'},
        {name: 'day', type: 'number'},
        {name: 'fasted', type: 'boolean'},
        {name: 'date', type: 'string', isOptional: true},
      ],
    }),
    tableSchema({
      name: ZikrCount.table,
      columns: [
        {name: 'zikr_id', type: 'string'},
        {name: 'count', type: 'number'},
        {name: 'target', type: 'number'},
      ],
    }),
    tableSchema({
      name: FavouriteDua.table,
      columns: [{name: 'dua_id', type: 'string'}],
    }),
    tableSchema({
      name: PendingRecord.table,
      columns: [
        {name: 'record_key', type: 'string'},
        {name: 'json', type: 'string'},
      ],
    }),
  ],
});

export const userMigrations = schemaMigrations({
  migrations: [
    {
      toVersion: 2,
      steps: [
        addColumns({
          table: Bookmark.table,
          columns: [{name: 'note', type: 'string'}],
        }),
        addColumns({
          table: ReminderRecord.table,
          columns: [
            {name: 'is_wake_up', type: 'boolean', isOptional: true},
            {name: 'zone', type: 'string', isOptional: true},
            {name: 'pinned_date', type: 'string', isOptional: true},
            {name: 'pinned_at', type: 'number', isOptional: true},
          ],
        }),
        addColumns({
          table: FastLog.table,
          columns: [{name: 'date', type: 'string', isOptional: true}],
        }),
        createTable({
          name: PendingRecord.table,
          columns: [
            {name: 'record_key', type: 'string'},
            {name: 'json', type: 'string'},
          ],
        }),
      ],
    },
  ],
});

export const userModels = [
  Bookmark,
  ReminderRecord,
  FastLog,
  ZikrCount,
  FavouriteDua,
  PendingRecord,
];
