export const mosques = {
  title: 'Nearby Mosques',
  within: 'Within {{distance}}',
  locating: {
    title: 'Finding your position',
    hint: 'This can take a while indoors.',
  },
  enterLocation: 'Enter a location',
  useSaved: 'Search near {{name}}',
  picker: {
    title: 'Search near',
    hint: 'This moves only the mosque search. Your prayer times stay as they are.',
  },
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
  },
  privacy:
    'To search, Fanous sends this location, rounded to about 100 m, to an OpenStreetMap Overpass server, which also sees your IP address.',
  mapPrivacy:
    'The map comes from Google, which receives the area shown, device identifiers and usage data.',
  credit:
    'Mosque data © OpenStreetMap contributors, under the Open Database License.',
} as const;
