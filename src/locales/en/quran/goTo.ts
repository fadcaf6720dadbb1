export const goTo = {
  goTo: {
    title: 'Go to',
    tabs: {verse: 'Verse', page: 'Page', juz: 'Juz and hizb'},
    surahs: 'Surah',
    verses: 'Verses of {{name}}',
    label: 'Verse, page, juz or words',
    open: 'Go to a verse or page',
  },
} as const;
