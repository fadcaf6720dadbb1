export const search = {
  search: {
    label: 'Surah, 2:255 or words',
    indexing: 'Searching…',
    none: 'Nothing found',
    noneHint:
      'Try a surah’s name, a reference such as 2:255, juz 30 or page 50, or Arabic words in Arabic or Latin letters.',
    noneInTranslationHint:
      'Try a surah’s name, a reference such as 2:255, juz 30 or page 50, Arabic words in Arabic or Latin letters, or words from your translation ({{translator}}).',
    sections: {
      similar: 'Similar words',
      apart: 'With all the words',
      sounds: 'In the Arabic, by sound',
      commentary: 'In the commentary',
    },
    problems: {
      tooShort: 'Type at least two letters.',
      tooLong: 'That is too long. Search takes up to {{max}} characters.',
      surah: 'The Quran has {{max}} surahs.',
      juz: 'The Quran has {{max}} juz.',
      hizb: 'The Quran has {{max}} hizbs.',
      quarter: 'The Quran has {{max}} quarters.',
      hizbQuarter: 'A hizb has {{max}} quarters.',
      page: 'This edition has {{max}} pages.',
      ayah: '{{name}} has {{max}} verses.',
      mismatch:
        'The name and number disagree: {{name}} is surah {{number}}, not {{citedNumber}}.',
    },
    problemHint:
      'Try a surah’s name, a few words, or a reference such as 2:255, juz 30, hizb 5 or page 50.',
    mismatchHint: 'Leave out the name, or the surah’s number.',
  },
} as const;
