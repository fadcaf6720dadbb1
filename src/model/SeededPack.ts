import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

/** Marks one version of a content pack as completely seeded. */
export class SeededPack extends Model {
  static table = 'seeded_packs';

  @field('pack') pack!: string;
  @field('version') version!: string;
  @field('row_count') rowCount!: number;
}
