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
      text: 'Some alarms could not be set. Your phone may be out of space.',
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
    fixed: 'Your reminder for {{time}}',
    refillTitle: 'Open Fanous to keep your alarms coming',
    refillBody: 'No more alarms or reminders will ring until you do.',
  },
} as const;
