export const place = {
  title: 'Location',
  source: {
    gps: 'In use, found by your phone',
    manual: 'In use, entered by you',
  },
  detect: 'Use my location',
  detecting: 'Finding your location',
  saved: 'Times are now for {{name}}.',
  openSettings: 'Open settings',
  errors: {
    denied:
      'Fanous is not allowed to use your location. Search for your city, or enter coordinates.',
    off: 'Location is switched off or unavailable. Switch it on, search for your city, or enter coordinates.',
    timeout:
      'Your phone could not find its location in time. Try again outdoors, search for your city, or enter coordinates.',
  },
  entryMode: {
    label: 'Enter a location by',
    city: 'City',
    coordinates: 'Coordinates',
  },
  search: {
    label: 'Search for a city',
    hint: 'In your own spelling, such as Mecca, Makkah or مكة. Add the country or region to narrow it down.',
    loading: 'Searching',
    suggesting: 'Looking for similar names',
    suggestions: 'Did you mean',
    noResults:
      'No city found. Smaller towns are not listed: search for the nearest city, or enter your coordinates.',
    tooLong:
      'That is too long for a city’s name. Use {{max}} characters or fewer.',
  },
  coordinates: {
    hint: 'You can paste both from a map into either field. South and west are negative.',
    submit: 'Use these coordinates',
    nearCity: '{{coordinates}} is near {{name}}, {{countryName}}.',
    noNearbyCity:
      'No listed city is near {{coordinates}}. Check the order and the signs.',
    lat: {
      label: 'Latitude',
      example: '21.4225',
      range: '−90 and 90',
      hemispheres: 'N or S',
    },
    lng: {
      label: 'Longitude',
      example: '39.8262',
      range: '−180 and 180',
      hemispheres: 'E or W',
    },
    errors: {
      missing: '{{label}} is needed, such as {{example}}.',
      tooLong: 'That is too long. Use {{max}} characters or fewer.',
      invalidFormat: 'Enter a number of degrees, such as {{example}}.',
      ambiguous:
        'That can be read in more than one way. Give latitude and longitude a field each.',
      conflictingFields:
        'This holds two coordinates, and the other field differs. Clear one of the fields.',
      conflictingSigns:
        'The sign and the letter disagree. Use only one of them.',
      minutesOutOfRange: 'Minutes and seconds must be below 60.',
      wrongAxis: '{{label}} is {{hemispheres}}. Are the two swapped?',
      outOfRange: '{{label}} must be between {{range}}.',
    },
  },
  change: {
    text: 'You are about {{distanceKm, number}} km from {{name}}. Update your location to get the times for where you are?',
    accept: 'Update location',
    dismiss: 'Not now',
  },
  method: {
    title: 'Calculation method',
    hint: 'Choose your mosque’s calculation method. Times are today’s, in your phone’s time zone.',
    preview: 'Fajr\u00a0{{fajr}} · Isha\u00a0{{isha}}',
    recommended: 'Usual in this country',
    showAll: 'Show all methods',
    ishaAngle: 'Fajr {{fajrAngle}}°, Isha {{angle}}°',
    ishaInterval: 'Fajr {{fajrAngle}}°, Isha {{minutes}} min after Maghrib',
    ishaIntervalWithRamadan:
      'Fajr {{fajrAngle}}°, Isha {{minutes}} min after Maghrib ({{ramadanMinutes}} in Ramadan)',
    offer:
      'Your times follow {{current}}. For {{name}}, Fanous suggests {{offered}}.',
    accept: 'Switch method',
    decline: 'Keep mine',
  },
  asr: {
    title: 'Asr school',
    shafi: 'Shafi',
    hanafi: 'Hanafi',
    hint: 'Asr is at {{time}} today. Hanafi is the later one; Maliki and Hanbali are the same as Shafi.',
  },
  onboarding: {
    start: 'Get started',
    privacySummary: 'No account. No adverts.',
    progress: 'Step {{stepNumber}} of {{stepCount}}',
    next: 'Continue',
    location: {
      title: 'Where do you pray?',
      text: 'Your location is used only on this device, to work out prayer times and the Qibla. It is sent out only if you search for a mosque.',
      manual: 'Enter a city or coordinates',
    },
    manualLocation: {title: 'Your location'},
    method: {title: 'Times for {{name}}'},
    notifications: {
      title: 'Hear each prayer time',
      text: 'Allow notifications so that Fanous can sound the adhan and your reminders. You can change or silence each prayer later.',
      allow: 'Allow notifications',
      skip: 'Not now',
    },
  },
} as const;
