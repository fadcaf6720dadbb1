export const location = {
  title: 'Location',
  source: {
    gps: 'In use, found by your phone',
    manual: 'In use, entered by you',
  },
  detect: 'Use my location',
  detecting: 'Finding your location',
  timesFor: 'Times for {{name}}',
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
    shortText:
      'These times are for {{name}}, about {{distanceKm, number}}\u00A0km from you.',
    failed: 'Could not update your location.',
    accept: 'Update location',
    dismiss: 'Not now',
  },
  method: {
    offer:
      'Your times follow {{current}}. For {{name}}, Fanous suggests {{offered}}.',
    offerPrevious:
      'Your times follow {{current}}. Go back to {{offered}}, which you used before?',
    accept: 'Switch method',
    decline: 'Keep mine',
  },
  origin: {
    current: 'Your current position',
    lastKnown: 'Your last position',
    lastKnownName: 'your last position',
    change: 'Change location',
    usePosition: 'Use my position',
    locating: 'Finding your position.',
    fromSaved: 'Measured from {{name}}, not from your position.',
    fromLastKnown: 'Measured from where you were {{age}}.',
    minutesAgo_one: '{{count}} minute ago',
    minutesAgo_other: '{{count}} minutes ago',
    hoursAgo_one: '{{count}} hour ago',
    hoursAgo_other: '{{count}} hours ago',
    errors: {
      denied: 'Fanous is not allowed to use your position.',
      off: 'Location is switched off or unavailable.',
      timeout: 'Your phone could not find its position in time.',
    },
  },
  meters: '{{distance}}\u00A0m',
  kilometers: '{{distance}}\u00A0km',
} as const;
