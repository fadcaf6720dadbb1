import {editions} from './editions';
import {goTo} from './goTo';
import {reading} from './reading';
import {search} from './search';

export const quran = {
  ...editions,
  ...goTo,
  ...reading,
  ...search,
  juz: 'Juz {{number}}',
  page: 'Page {{number}}',
  sajdah: 'Sajdah',
  surahNamed: 'Surah {{name}}',
  surahInArabic: 'سُورَة {{name}}',
  meccan: 'Meccan',
  medinan: 'Medinan',
  verseCount_one: '{{count}} verse',
  verseCount_other: '{{count}} verses',
  span: '{{first}} to {{last}}',
  reader: {
    verseHint: 'Bookmarks this verse, or removes its bookmark',
    showTranslation: 'Show translation',
    hideTranslation: 'Hide translation',
    end: 'You have reached the end of the Quran',
    endHint: 'May Allah accept your reading.',
  },
  options: {
    title: 'Reading settings',
    arabicSize: 'Arabic size',
    translationSize: 'Translation size',
    translation: 'Translation',
    off: 'Off',
    view: 'View',
    verses: 'Verse by verse',
    recitation: 'Recitation',
    recitationOffer: 'Translation hidden',
    recitationAccept: 'Recitation view',
    gestures: 'Tap a verse to bookmark it. Press and hold to copy or share it.',
  },
} as const;
