import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

export class ReminderRecord extends Model {
  static table = 'reminders';

  @field('title') title!: string;
  @field('anchor') anchor!: string;
  @field('fixed_time') fixedTime!: string | null;
  @field('offset_min') offsetMin!: number;
  @field('repeat') repeat!: string;
  @field('date') date!: string | null;
  @field('enabled') enabled!: boolean;
  @field('created_at') createdAt!: number;
}
