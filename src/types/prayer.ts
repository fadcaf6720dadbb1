/** The day's six times, in order. */
export const PRAYERS = [
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
] as const;
export type Prayer = (typeof PRAYERS)[number];

export const METHOD_IDS = [
  'MuslimWorldLeague',
  'NorthAmerica',
  'Egyptian',
  'UmmAlQura',
  'Karachi',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Malaysia',
  'Indonesia',
  'Turkey',
  'Tehran',
  'MoonsightingCommittee',
] as const;
export type MethodId = (typeof METHOD_IDS)[number];
