import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

export class ZikrCount extends Model {
  static table = 'zikr_counts';

  @field('zikr_id') zikrId!: string;
  @field('count') count!: number;
  @field('target') target!: number;
}
