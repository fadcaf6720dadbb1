import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

export class SeededPack extends Model {
  static table = 'seeded_packs';

  @field('pack') pack!: string;
  @field('version') version!: string;
}
