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
} as const;
