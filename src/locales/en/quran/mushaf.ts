export const mushaf = {
  hizb: 'Hizb {{number}}',
  hizbQuarter: '{{fraction}} Hizb {{number}}',
  mushaf: {
    uthmaniOnly: 'Page view is in the Uthmani script only',
    turnPage: 'Turn the page',
  },
} as const;
