export const alarms = {
  alarmName: '{{prayer}} alarm',
  banner: {
    denied: {
      text: 'Notifications are off, so your alarms and reminders will not ring.',
      action: 'Open settings',
    },
    undetermined: {
      text: 'Fanous needs your permission to ring alarms and reminders.',
      action: 'Allow notifications',
    },
    failed: {
      text: 'Some alarms could not be set.',
      action: 'Try again',
    },
    inexact: {
      text: 'Alarms may ring up to an hour late. Allow “Alarms & reminders” so that they ring on time.',
      action: 'Allow exact alarms',
    },
    channelBlocked: {
      text: 'Some alarms are turned off in your phone’s notification settings and will not ring.',
      action: 'Open settings',
    },
  },
  channels: {
    adhan: 'Adhan alarms',
    beep: 'Beep alarms and reminders',
    silent: 'Silent alarms',
    muted: 'Reminders during another alarm',
  },
  anchors: {suhoor: 'Suhoor', iftar: 'Iftar', fixed: 'Fixed time'},
  notification: {
    before_one: '{{anchor}} in 1 minute',
    before_other: '{{anchor}} in {{count}} minutes',
    after_one: '{{anchor}} was 1 minute ago',
    after_other: '{{anchor}} was {{count}} minutes ago',
    start: {
      present: '{{anchor}} is at {{time}} · {{place}}',
      past: '{{anchor}} was at {{time}} · {{place}}',
    },
    end: {
      present: '{{anchor}} ends at {{time}} · {{place}}',
      past: '{{anchor}} ended at {{time}} · {{place}}',
    },
    unconfirmed: {
      present: 'Suhoor ends at {{time}} if you are fasting today · {{place}}',
      past: 'Suhoor ended at {{time}} if you are fasting today · {{place}}',
    },
    stop: 'Stop',
    fixed: 'Your reminder for {{time}}',
    refillTitle: 'Open Fanous to keep your alarms coming',
    refillBody: 'No more alarms or reminders will ring until you do.',
  },
  repeats: {once: 'Once', daily: 'Daily', ramadan: 'Ramadan days only'},
  next: {
    today: 'Rings today at {{time}}',
    tomorrow: 'Rings tomorrow at {{time}}',
    later: 'Rings on {{date}} at {{time}}',
    expired: 'Its time has passed',
    disabled: 'Turned off',
    denied: 'Will not ring while notifications are off',
    blocked: 'Will not ring: blocked in your phone’s notification settings',
    failed: 'Could not be set, so it may not ring',
  },
  offset: {
    label: 'When',
    directions: {before: 'Before', none: 'On time', after: 'After'},
    minutes: {
      before: 'Minutes before (up to {{maxMinutes}})',
      after: 'Minutes after (up to {{maxMinutes}})',
    },
  },
  errors: {
    titleMissing: 'Enter a title.',
    titleTooLong: 'Shorten the title to {{maxLength}} characters or fewer.',
    timeMissing: 'Choose a time.',
    offsetMissing: 'Enter the number of minutes.',
    offsetNotInteger: 'Enter whole minutes in digits, such as 10.',
    offsetTooLarge: 'Enter {{maxMinutes}} minutes or fewer.',
    datePast: 'That date has passed. Choose today or a later date.',
    timePast: 'That time has already passed. Choose a later time or date.',
  },
  muteNote:
    'This will not ring in silent mode, and Do Not Disturb can mute it. To be woken, leave your ringer on and turned up.',
  insistentNote:
    'This rings at your alarm volume, even in silent mode, until you stop it or ten minutes have passed.',
  discard: {
    title: 'Discard your changes?',
    text: 'They have not been saved.',
    confirm: 'Discard',
  },
  settings: {
    enabled: 'Alarm',
    sound: 'Sound',
    sounds: {adhan: 'Adhan', beep: 'Beep', silent: 'Silent'},
    play: {adhan: 'Play the adhan', beep: 'Play the beep'},
    stop: 'Stop',
    insistent: 'Ring in silent mode',
    earlyMaghrib: {
      beep: 'Beep is selected, because an adhan before Maghrib could make someone break their fast early.',
      adhan:
        'This adhan will play before Maghrib. Anyone who hears it could break their fast early.',
    },
  },
  list: {
    title: 'Reminders',
    add: 'Add reminder',
    emptyTitle: 'No reminders yet',
    emptyHint: 'Add one to wake for Suhoor, prepare Iftar or read the Quran.',
    count: '{{reminderCount}} of {{max}} reminders.',
    horizon:
      'Alarms are set until {{date}} at {{time}}. Opening Fanous sets more.',
    full: 'You can have up to {{max}} reminders. Delete one to add another.',
    unreadable: 'Not saved, because your reminders could not be read.',
    editHint: 'Edits this reminder',
    timing: {
      before: '{{minutes}} min before {{event}}',
      none: 'At {{event}}',
      after: '{{minutes}} min after {{event}}',
    },
    suhoorEnd: 'the end of Suhoor',
    onceOn: 'Once, on {{date}}',
    delete: 'Delete {{title}}',
    deleteTitle: 'Delete this reminder?',
    deleteText: 'The reminder “{{title}}” will no longer ring.',
  },
  form: {
    newTitle: 'New reminder',
    editTitle: 'Edit reminder',
    labels: {
      title: 'Title',
      anchor: 'Based on',
      fixedTime: 'Time',
      offset: 'Minutes',
      repeat: 'Repeat',
      date: 'Date',
      enabled: 'Enabled',
    },
    titlePlaceholder: 'What is it for?',
    timePlaceholder: 'Not set',
    done: 'Done',
    ramadanRange: {
      days: 'Each day of Ramadan, from {{first}} to {{last}}.',
      nights:
        'Each night of Ramadan, from {{first}} to {{last}}. The first night comes before the first fast.',
      suhoors: 'Before each fast, from {{first}} to {{last}} at the latest.',
    },
    errorSummary: 'Not saved. {{reasons}}',
  },
  wakeUp: {
    title: 'Wake me for Suhoor',
    reminderTitle: 'Wake up for Suhoor',
    button: {
      unset: 'Wake me',
      set: 'Waking you at {{time}}',
      failed: 'Your wake-up will not ring',
    },
    lead: 'Before Suhoor ends',
    stop: 'Stop waking me',
  },
  summary: {
    audible: 'Alarm',
    silent: 'Silent alarm',
    none: '{{alarm}}',
    before: '{{alarm}} {{minutes}} min before',
    after: '{{alarm}} {{minutes}} min after',
  },
} as const;
