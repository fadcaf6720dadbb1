import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

export class Ayah extends Model {
  static table = 'ayahs';

  @field('position') position!: number;
  @field('arabic') arabic!: string;
  @field('itani') itani!: string;
  @field('pickthall') pickthall!: string;
}
