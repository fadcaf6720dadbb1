import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';
import type {Reminder} from '../types/alarms';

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

  /** Must be called inside a `create` or `update` callback. */
  assignFields(reminder: Reminder): void {
    this.title = reminder.title;
    this.anchor = reminder.anchor;
    this.fixedTime = reminder.fixedTime;
    this.offsetMin = reminder.offsetMin;
    this.repeat = reminder.repeat;
    this.date = reminder.date;
    this.enabled = reminder.enabled;
    this.createdAt = reminder.createdAt;
  }
}
