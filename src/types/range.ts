import {z} from 'zod';

export interface Range {
  min: number;
  max: number;
}

export function defineIntRange({min, max}: Range): z.ZodInt {
  return z.int().min(min).max(max);
}
