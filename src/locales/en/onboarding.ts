export const onboarding = {
  start: 'Get started',
  privacySummary: 'No account. No adverts.',
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  location: {
    title: 'Where do you pray?',
    text: 'Your location is used only on this device, to work out prayer times and the Qibla. It is sent out only if you search for a mosque.',
    manual: 'Enter a city or coordinates',
  },
  manualLocation: {title: 'Your location'},
  notifications: {
    title: 'Hear each prayer time',
    text: 'Allow notifications so that Fanous can sound the adhan and your reminders. You can change or silence each prayer later.',
    allow: 'Allow notifications',
    skip: 'Not now',
  },
} as const;
