export const settings = {
  title: 'Settings',
  sections: {
    prayerTimes: 'Prayer times',
    ramadan: 'Ramadan',
    display: 'Display',
  },
  reminders: 'Reminders',
  suhoorMargin: {
    label: 'Suhoor margin',
    value: '{{minutes}} min',
    preview:
      'Suhoor ends this long before Fajr. Today that is {{suhoor}}, with Fajr at {{fajr}}.',
  },
  hijriAdjustment: {
    label: 'Hijri adjustment',
    value_zero: '0 days',
    value_one: '{{sign}}{{count}} day',
    value_other: '{{sign}}{{count}} days',
    starts: 'Ramadan {{year}} starts on {{date}}.',
    started: 'Ramadan {{year}} started on {{date}}.',
    hint: 'That is the first day of fasting, and today is {{date}}. Dates follow Umm al-Qura; adjust them to match your local moon sighting.',
  },
  translation: 'Quran translation',
  appearance: {label: 'Theme', system: 'System', light: 'Light', dark: 'Dark'},
  deleteData: {
    label: 'Delete all my data',
    title: 'Delete all your data?',
    text: 'This removes your location, settings, bookmarks, reading progress, reminders, fasts, favourites and zikr counts, and cancels every alarm. It cannot be undone.',
  },
  about: {
    title: 'About',
    summary: 'Privacy and credits',
    version: 'Version {{version}}',
    linkFailed: 'No app on your phone could open {{url}}',
    privacyTitle: 'Privacy',
    privacy: {
      storage:
        'Fanous has no account, adverts or analytics, and collects nothing about you. Your location, settings, reading, reminders and fasts stay on this phone and are kept out of its backups.',
      mosqueSearch:
        'Only Nearby Mosques uses the internet. It sends the location to search, rounded to about 100 metres, to a public OpenStreetMap (Overpass) server, which also sees your IP address.',
      map: 'When that screen shows a map, it comes from Google, which receives the area shown, device identifiers and usage data. Directions open in your own maps app.',
      deletion:
        '“Delete all my data” in Settings removes everything that you have stored.',
    },
    creditsTitle: 'Credits',
    credits: {
      quran: {
        title: 'Quran text and typeface',
        text: 'The Uthmani text, in the reading of Hafs, and its typeface are by the King Fahd Glorious Quran Printing Complex, Madinah. The typeface, ©\u00a02010, is free to use, copy and distribute, and may not be sold or modified.',
      },
      tanzil: {
        title: 'Quran search and sharing',
        text: 'Tanzil Quran Text, ©\u00a0Tanzil Project, under Creative Commons Attribution 3.0. It may be copied and distributed verbatim, and may not be changed. Updates are at tanzil.net.',
      },
      pageEdition: {
        title: 'Pages and juz',
        text: 'Page and juz numbers follow the 604-page Madani mushaf, as in Tanzil’s metadata; South Asian prints differ. They and the surah names come from quran-meta, ©\u00a02020 Quran-Center, under the MIT licence.',
      },
      translations: {
        title: 'Translations',
        text: 'Translation by Talal Itani, ClearQuran.com, unchanged, under a Creative Commons licence that requires attribution and allows no derivatives. Translation by Marmaduke Pickthall, 1930, in the public domain. Both were digitised by Tanzil.',
      },
      duas: {
        title: 'Duas and the 99 Names',
        text: 'Each dua names its source, and the Names follow Tirmidhi 3507. Outside the Quran, their English and transliteration were written for Fanous by an AI model and have not been reviewed by a scholar.',
      },
      calculations: {
        title: 'Prayer times and compass',
        text: 'Times are calculated with Adhan, ©\u00a02016 Batoul Apps. True north comes from the World Magnetic Model 2025, through magvar, ©\u00a02025 Darren Yeates. Both libraries are under the MIT licence.',
      },
      adhanRecording: {
        title: 'Adhan recording',
        text: 'From Monajat, ©\u00a02008 Fadi Al-katout and 2009–2011 Muayyad Alsadi, under the GNU General Public License, version 2 or later. It is shortened on iPhone. The muezzin is not named.',
      },
      cities: {
        title: 'Cities',
        text: 'A selection from GeoNames, under Creative Commons Attribution 4.0. Country names are from the Unicode CLDR, under the Unicode licence.',
      },
      mosques: {
        title: 'Mosques',
        text: 'Mosque data ©\u00a0OpenStreetMap contributors, under the Open Database License.',
      },
      fonts: {
        title: 'Typefaces and icons',
        text: 'Sora, ©\u00a02019 The Sora Project Authors, and Scheherazade New, ©\u00a0SIL Global, are under the SIL Open Font License 1.1. Material Design Icons, by Pictogrammers, are under the Apache License 2.0.',
      },
    },
  },
} as const;
