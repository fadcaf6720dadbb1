import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

export class FastLog extends Model {
  static table = 'fast_logs';

  @field('hijri_year') hijriYear!: number;
  @field('day') day!: number;
  @field('fasted') fasted!: boolean;
  @field('date') date!: string | null;
}
