export const backup = {
  section: 'Your data',
  save: {
    label: 'Save a backup',
    detail: 'One file with your reading, notes, fasts and settings',
    done: 'Backup saved',
    partial:
      'Backup saved, but without some damaged data that Fanous cannot read.',
    failed: 'The backup could not be saved.',
  },
  restore: {
    label: 'Restore a backup',
    detail: 'From Fanous, or bookmarks from Quran for Android',
    title: 'Restore this backup?',
    confirm: 'Restore',
    done: 'Backup restored',
    failed: 'The backup could not be restored. Nothing was changed.',
    unreadable: 'That file could not be opened. Nothing was changed.',
  },
  summary: {
    fanous: 'Saved on {{date}}. It holds:',
    quranAndroid: 'From Quran for Android. Tags become notes. It holds:',
    records: 'Reading progress, settings and alarms',
    bookmarks_one: '{{count, number}} bookmark',
    bookmarks_other: '{{count, number}} bookmarks',
    reminders_one: '{{count, number}} reminder',
    reminders_other: '{{count, number}} reminders',
    fasts_one: '{{count, number}} day in the fast log',
    fasts_other: '{{count, number}} days in the fast log',
    favourites_one: '{{count, number}} favourite dua',
    favourites_other: '{{count, number}} favourite duas',
    zikr_one: '{{count, number}} zikr count',
    zikr_other: '{{count, number}} zikr counts',
    skipped_one: '{{count, number}} more points to no verse, and is left out.',
    skipped_other:
      '{{count, number}} more point to no verse, and are left out.',
    merge:
      'They are added to what is on this phone. No bookmark or note is removed.',
    settings: 'Settings come from the backup, but your location stays.',
  },
  refusals: {
    empty: 'That file is empty. Nothing was changed.',
    truncated: 'That file is cut short or damaged. Nothing was changed.',
    damaged: 'That backup is damaged. Nothing was changed.',
    otherKind:
      'That is not a backup from Fanous or Quran for Android. Nothing was changed.',
    noBookmarks: 'That file has no Quran bookmarks. Nothing was changed.',
    newerFormat:
      'That backup is from a newer version of Fanous. Update the app, then restore it.',
    tooLarge:
      'That file is over {{megabytes}} MB, too large to be a backup. Nothing was changed.',
  },
  recovery: {
    continue: 'Continue without a backup',
    reset: 'Start afresh',
    resetTitle: 'Start afresh?',
    resetText:
      'The damaged file is deleted, with the bookmarks, notes, reminders, fasts, favourites and zikr counts in it. Your settings, alarms and reading progress stay.',
    failed: 'Fanous could not start afresh.',
  },
} as const;
