export const goTo = {
  hizb: 'Hizb {{number}}',
  hizbQuarter: '{{fraction}} Hizb {{number}}',
  goTo: {
    title: 'Go to',
    verses: 'Verses of {{name}}',
    label: 'Verse, page, juz or words',
    open: 'Go to a verse or page',
  },
} as const;
