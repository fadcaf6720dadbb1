export const search = {
  search: {
    label: 'Surah, 2:255 or words',
    none: 'Nothing found',
    noneHint:
      'Try a surah’s name, a reference such as 2:255, juz 30 or page 50, or words in Arabic or from {{translator}}’s translation.',
    problems: {
      tooLong: 'That is too long. Search takes up to {{max}} characters.',
      surah: 'The Quran has {{max}} surahs.',
      juz: 'The Quran has {{max}} juz.',
      hizb: 'The Quran has {{max}} hizbs.',
      page: 'This edition has {{max}} pages.',
      ayah: '{{name}} has {{max}} verses.',
    },
  },
} as const;
