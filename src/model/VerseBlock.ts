import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

/** Consecutive verses of one edition. A row for each verse would make seeding 64 times the inserts. */
export class VerseBlock extends Model {
  static table = 'verse_blocks';

  /** A JSON array of `VerseEntry`. */
  @field('entries') entries!: string;
}
