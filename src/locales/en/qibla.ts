export const qibla = {
  title: 'Qibla',
  degrees: '{{degrees}}°',
  fromNorth: 'from true north',
  toKaaba: 'to the Kaaba',
  dial: 'Compass with a needle that points to the Qibla',
  cardinalPoints: {n: 'N', e: 'E', s: 'S', w: 'W'},
  guidance: {
    waiting: 'Finding north',
    left: 'Turn to your left',
    right: 'Turn to your right',
    facing: 'You are facing the Qibla',
    unverified: 'Qibla from {{name}}',
    inaccurate: 'Calibrate to confirm',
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
    unverifiedTitle: 'This location is at the Kaaba',
    hint: 'Face it from where you stand.',
  },
  nearKaaba: {
    title: 'Your exact position is needed',
    hint: 'This close to the Kaaba, the Qibla differs from one part of a city to another.',
    useSaved: 'Show the Qibla for {{name}}',
  },
} as const;
