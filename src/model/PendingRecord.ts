import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

/** An AsyncStorage record that a restore has committed with its rows, and has yet to write. */
export class PendingRecord extends Model {
  static table = 'pending_records';

  @field('record_key') recordKey!: string;
  @field('json') json!: string;
}
