import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

export class FavouriteDua extends Model {
  static table = 'favourite_duas';

  @field('dua_id') duaId!: string;
}
