export type * from './location';
