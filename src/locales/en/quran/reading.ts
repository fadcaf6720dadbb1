export const reading = {
  lists: {
    label: 'Browse by',
    surah: 'Surah',
    juz: 'Juz',
    bookmarks: 'Bookmarks',
  },
  places: {
    continue: 'Continue reading',
    readThrough: 'Read-through',
    percent: '{{percent}}%',
    remove: 'Remove place {{citation}}',
    removed: 'Place {{citation}} removed',
    beginAgain: 'Begin again',
  },
  bookmarks: {
    marked: 'Bookmarked',
    added: 'Bookmarked {{citation}}',
    removed: 'Bookmark {{citation}} removed',
    delete: 'Delete bookmark {{citation}}',
    count_one: '{{count}} bookmark',
    count_other: '{{count}} bookmarks',
    order: {label: 'Sort bookmarks', quran: 'Quran order', newest: 'Newest'},
    unavailable: 'Your bookmarks are unavailable. You can still read.',
    empty: 'No bookmarks yet',
    emptyHint: 'Tap any verse while you read, and it will be kept here.',
  },
} as const;
