import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

export class Bookmark extends Model {
  static table = 'bookmarks';

  @field('surah') surah!: number;
  @field('ayah') ayah!: number;
  @field('created_at') createdAt!: number;
  @field('note') note!: string;
}
