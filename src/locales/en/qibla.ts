export const qibla = {
  title: 'Qibla',
  degrees: '{{degrees}}°',
  meters: '{{distance}}\u00A0m',
  kilometers: '{{distance}}\u00A0km',
  fromNorth: 'from true north',
  toKaaba: 'to the Kaaba',
  currentPosition: 'Your current position',
  usePosition: 'Use my position',
  locationError: {
    denied: 'Fanous is not allowed to use your position.',
    off: 'Location is switched off or unavailable.',
    timeout: 'Your phone could not find its position in time.',
  },
  openSettings: 'Settings',
  changeLocation: 'Change location',
  dial: 'Compass with a needle that points to the Qibla',
  cardinalPoints: {n: 'N', e: 'E', s: 'S', w: 'W'},
  guidance: {
    waiting: 'Finding north',
    left: 'Turn to your left',
    right: 'Turn to your right',
    facing: 'You are facing the Qibla',
  },
  holdFlat: 'Hold the phone flat, away from metal and magnets.',
  calibrate:
    'Compass accuracy is low. To calibrate it, move the phone in a figure of eight, away from metal and magnets.',
  noCompass: {
    title: 'Compass not available on this device',
    hint: 'On a magnetic compass, the Qibla here is at {{degrees}}°.',
    locationServices:
      'An iPhone’s compass works only while Location Services are on.',
  },
  atKaaba: {
    title: 'You are at the Kaaba',
    hint: 'Face it from where you stand.',
  },
  nearKaaba: {
    title: 'Your exact position is needed',
    hint: 'This close to the Kaaba, the Qibla differs from one part of a city to another.',
    useSaved: 'Show the Qibla for {{place}}',
  },
  mosques: {
    title: 'Nearby Mosques',
    within: 'Within {{distance}}',
    locating: 'Finding your position',
    fromSaved: 'Distances are measured from your saved location.',
    searching: 'Searching for mosques',
    count_one: '{{count}} mosque within {{distance}}',
    count_other: '{{count}} mosques within {{distance}}',
    nearest: 'The {{count}} nearest mosques',
    unnamed: 'Unnamed mosque',
    directions: 'Opens directions in your maps app',
    noMapsApp: 'No maps app could open the directions.',
    none: {
      title: 'No mosques found within {{distance}}',
      hint: 'OpenStreetMap lists none here. Try another location.',
    },
    offline: {
      title: 'Mosque search needs a connection',
      hint: 'Turn on Wi-Fi or mobile data, then try again.',
    },
    unavailable: {
      title: 'Mosque search is unavailable right now',
      hint: 'The search service may be busy. Try again in a moment.',
    },
    denied: {
      title: 'Enter your location manually',
      hint: 'Fanous has no permission to use your position, so it needs a place to search around.',
      enter: 'Enter a location',
      useSaved: 'Search near {{place}}',
    },
    privacy:
      'To search, Fanous sends this location, rounded to about 100 m, to an OpenStreetMap Overpass server, which also sees your IP address.',
    mapPrivacy:
      'The map comes from Google, which receives the area shown, device identifiers and usage data.',
    credit:
      'Mosque data © OpenStreetMap contributors, under the Open Database License.',
  },
} as const;
