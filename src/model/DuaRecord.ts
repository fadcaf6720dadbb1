import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';
import type {DuaCategory} from '../types/duas';

export class DuaRecord extends Model {
  static table = 'duas';

  @field('position') position!: number;
  @field('dua_id') duaId!: string;
  @field('category') category!: DuaCategory;
  @field('heading') heading!: string;
  @field('title') title!: string;
  @field('ar') ar!: string;
  @field('en') en!: string;
  @field('first_verse') firstVerse!: number | null;
  @field('last_verse') lastVerse!: number | null;
  @field('translit') translit!: string;
  @field('source') source!: string;
  @field('repeat_count') repeatCount!: number;
  @field('note') note!: string;
}
