import {applyRules, type Rules} from '../fold';
import type {PatternSyntax} from './patternIndex';

/**
 * Rewrites the transliteration with one character for each sound. T, D, S and X stand for th, dh
 * (also ḍ and ẓ), sh and kh, and i and u also for y and w. A hyphen follows each article, that of
 * "Allah" included, and opens the verse. A comma marks each pause.
 */
const SOUNDS: Rules = [
  [/th/g, 'T'],
  [/dh|[ḍẓ]/g, 'D'],
  [/sh/g, 'S'],
  [/kh/g, 'X'],
  [/gh/g, 'g'],
  [/l(?=lāh|laDī)/g, 'l-'],
  [/ḥ/g, 'h'],
  [/ṣ/g, 's'],
  [/ṭ/g, 't'],
  [/[āē]/g, 'a'],
  [/[īy]/g, 'i'],
  [/[ūw]/g, 'u'],
  [/[ʾʿ…]/g, ''],
];

/** Sounds that one spelling can confuse share a letter. An n can vanish, or become m before b. */
const SKELETON: Rules = [
  [/([sdDzkg])h/g, '$1'],
  [/[aiun ,-]+/g, ''],
  [/[TS]/g, 's'],
  [/[Dz]/g, 'd'],
  [/[tX]/g, 'h'],
  [/q/g, 'k'],
  [/j/g, 'g'],
  [/b/g, 'm'],
  [/(.)\1+/g, '$1'],
];

export const SOUND_SYNTAX: PatternSyntax = {
  normalize: text => `-${applyRules(text.toLowerCase(), SOUNDS)},`,
  getSkeleton: sounds => applyRules(sounds, SKELETON),
};

/** The sounds that a typed spelling can mean, in English, Indonesian, French, Turkish or chat. */
const SOUNDS_BY_SPELLING: Record<string, string | undefined> = {
  ch: 'SX',
  dh: 'D',
  dj: 'j',
  dz: 'D',
  gh: 'g',
  kh: 'X',
  ph: 'f',
  sh: 'Ss',
  sy: 'S',
  th: 'TtD',
  ts: 'T',
  zh: 'D',
  c: 'j',
  d: 'dD',
  g: 'gj',
  k: 'kq',
  s: 'sT',
  z: 'zD',
  5: 'X',
  6: 't',
  7: 'h',
  9: 'qs',
  e: 'ai',
  o: 'ua',
  v: 'u',
  w: 'u',
  y: 'i',
  // A final h and t. Either can be the ending ة, which is h at a pause and t otherwise.
  H: 'ht',
  T: 'ht',
  // The final n of a particle.
  F: 'n',
  // A case ending.
  V: 'aiu',
};

export const getSounds = (spelling: string): string =>
  SOUNDS_BY_SPELLING[spelling] ?? spelling;
