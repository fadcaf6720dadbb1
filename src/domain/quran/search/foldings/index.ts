import type {SearchFolding} from '../../../../types/edition';
import {foldLatinLetters} from '../fold';
import {arabic} from './arabic';
import {english} from './english';
import type {Folding} from './folding';
import {french} from './french';
import {hausa} from './hausa';
import {bengali, hindi} from './indic';
import {malay} from './malay';
import {persian, urdu} from './persoArabic';
import {russian} from './russian';
import {swahili} from './swahili';
import {turkish} from './turkish';

export const FOLDINGS: Record<SearchFolding, Folding> = {
  arabic,
  bengali,
  english,
  french,
  hausa,
  hindi,
  malay,
  persian,
  russian,
  swahili,
  transliteration: {foldLetters: foldLatinLetters, getSimilarKeys: () => []},
  turkish,
  urdu,
};
