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
    text: 'This removes your location, settings, bookmarks, notes, reading progress, reminders, fasts, favourites and zikr counts, and cancels every alarm. It cannot be undone.',
  },
  about: {
    title: 'About',
    summary: 'Privacy and credits',
    version: 'Version {{version}}',
    linkFailed: 'No app on your phone could open {{url}}',
    privacyTitle: 'Privacy',
    privacy: {
      storage:
        'Fanous has no account, adverts or analytics, and collects nothing about you. Your location, settings, reading, reminders and fasts stay on this phone and are kept out of cloud backups. They leave it only in a backup file that you save, or in Android’s transfer to your new phone.',
      mosqueSearch:
        'Only Nearby Mosques uses the internet. It sends the location to search, rounded to about 100 metres, to a public OpenStreetMap (Overpass) server, which also sees your IP address.',
      map: 'When that screen shows a map, it comes from Google, which receives the area shown, device identifiers and usage data. Directions open in your own maps app.',
      deletion:
        '“Delete all my data” in Settings removes everything that you have stored.',
    },
    creditsTitle: 'Credits',
    licences: {
      title: 'Licences',
      summary: 'The open-source libraries in Fanous',
    },
    credits: {
      pageEdition: {
        title: 'Pages and juz',
        text: 'Page and juz numbers follow the 604-page Madani mushaf, as in Tanzil’s metadata; South Asian prints differ. They come from quran-meta, ©\u00a02020 Quran-Center, and each page’s lines from DigitalKhatt, ©\u00a0its contributors. Both are under the MIT licence.',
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
        text: '“Beautiful adhan” by Adam-synagda, from Wikimedia Commons, under CC0. It is shortened on iPhone.',
      },
      cities: {
        title: 'Cities',
        text: 'A selection from GeoNames, under Creative Commons Attribution 4.0. Country names are from the Unicode CLDR, under the Unicode licence. Borders are from country-coder, ©\u00a0its contributors, under the ISC licence.',
      },
      mosques: {
        title: 'Mosques',
        text: 'Mosque data ©\u00a0OpenStreetMap contributors, under the Open Database License.',
      },
      fonts: {
        title: 'Typefaces and icons',
        text: 'Sora, ©\u00a02019 The Sora Project Authors, Scheherazade New, ©\u00a0SIL Global, and Noto Nastaliq Urdu, ©\u00a02022 The Noto Project Authors, are under the SIL Open Font License 1.1. Material Design Icons, by Pictogrammers, are under the Apache License 2.0.',
      },
    },
  },
} as const;
