export const duas = {
  lists: {
    ramadan: {title: 'Ramadan', detail: 'New moon, Witr, Laylat al-Qadr'},
    suhoorIftar: {
      title: 'Suhoor & Iftar',
      detail: 'Breaking the fast, and meals',
    },
    daily: {title: 'Daily', detail: 'From waking to bedtime'},
    afterPrayer: {title: 'After prayer', detail: 'Following the five prayers'},
    favourites: {title: 'Favourites'},
  },
  repeatHint: 'Say {{repeatCount}} times',
  favourites: {
    add: 'Add to favourites: {{title}}',
    remove: 'Remove from favourites: {{title}}',
    removed: 'Removed from favourites',
    empty: 'No favourites yet',
    emptyHint: 'Tap the heart on any dua, and it will be kept here.',
  },
  zikr: {
    title: 'Zikr counter',
    progress: '{{value}} of {{target}}',
    tapHint: 'Tap to count',
    targetReached: 'Target reached',
    persistenceHint: 'Your count is kept until you reset it.',
    reset: 'Reset',
    resetNotice: 'Count reset',
    next: 'Next',
  },
  target: {
    label: 'Target',
    presets: 'Usual targets',
    hint: 'Your phone vibrates when the count reaches the target.',
    errors: {
      empty: 'Enter a target, such as 33.',
      notInteger: 'The target must be a whole number in digits, such as 33.',
      outOfRange: 'The target must be from 1 to {{max, number}}.',
    },
  },
  names: {
    title: '99 Names',
    position: 'Name {{number}} of 99',
    source:
      'In the order of Tirmidhi 3507, which counts “Allah” as the first. That narration is graded weak, and other lists differ a little.',
  },
} as const;
