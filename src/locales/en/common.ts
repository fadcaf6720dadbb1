export const common = {
  appName: 'Fanous',
  tagline: 'Ramadan and daily prayer companion',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  loading: 'Loading',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  decrease: 'Decrease: {{label}}',
  increase: 'Increase: {{label}}',
  saveFailed: 'Could not save. Your phone may be out of space.',
  eraseFailed:
    'Nothing was deleted. Free a little space on your phone, then try again.',
  tabs: {
    Today: 'Today',
    Ramadan: 'Ramadan',
    Quran: 'Quran',
    Duas: 'Duas & Zikr',
  },
  prayers: {
    fajr: 'Fajr',
    sunrise: 'Sunrise',
    dhuhr: 'Dhuhr',
    asr: 'Asr',
    maghrib: 'Maghrib',
    isha: 'Isha',
  },
  fault: {
    tryAgain: 'Try again',
    storage: {
      title: 'Fanous could not open its storage',
      hint: 'Nothing has been deleted. Free some space on your phone or restart it, then try again.',
    },
    erase: {
      title: 'Your data is not fully deleted yet',
      hint: 'Fanous could not finish. Restart your phone or free some space, then try again.',
    },
    screen: {
      title: 'This screen could not be shown',
      hint: 'Your data is safe. If your phone is out of space, free some, then try again.',
    },
  },
} as const;
