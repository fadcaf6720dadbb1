import {editions} from './editions';
import {goTo} from './goTo';
import {mushaf} from './mushaf';
import {reading} from './reading';
import {search} from './search';

export const quran = {
  ...editions,
  ...goTo,
  ...mushaf,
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
    view: 'View',
    views: {verses: 'Verses', recitation: 'Flowing', pages: 'Page'},
    viewHints: {
      verses:
        'Tap a verse to bookmark it. Press and hold it for notes, copying and sharing.',
      recitation:
        'The Arabic alone, as continuous text. Tap a verse to bookmark it. Press and hold it for its translation.',
      pages:
        'The 15-line Madani page, in the Uthmani script, sized to fit your screen. Tap a verse to bookmark it. Press and hold it for its translation.',
    },
  },
} as const;
