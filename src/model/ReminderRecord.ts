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
  @field('is_wake_up') isWakeUp!: boolean | null;
  @field('zone') zone!: string | null;
  @field('pinned_date') pinnedDate!: string | null;
  @field('pinned_at') pinnedAt!: number | null;
}
