import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

export class NameRecord extends Model {
  static table = 'names';

  @field('number') number!: number;
  @field('ar') ar!: string;
  @field('translit') translit!: string;
  @field('meaning') meaning!: string;
  @field('explanation') explanation!: string;
}
