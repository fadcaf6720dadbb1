import type {HijriCalendar} from './hijriCalendar';
import type {MosqueOffsets} from './prayerOffsets';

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
  'Morocco',
  'Algeria',
  'Tunisia',
  'Libya',
  'Iraq',
  'Syria',
  'Tehran',
  'MoonsightingCommittee',
] as const;
export type MethodId = (typeof METHOD_IDS)[number];

/** A Gregorian day as YYYY-MM-DD, in no zone. Such dates sort as text. */
export type CivilDate = string;

export interface HijriDate {
  year: number;
  /** From 1; Ramadan is 9. */
  month: number;
  day: number;
}

export interface Ramadan {
  /** The Hijri year. */
  year: number;
  /** The days of the first and the last fast. */
  first: CivilDate;
  last: CivilDate;
  days: number;
  startDelayDays: number;
  /** The thirtieth date from `first`, until the user says whether it is a fast or Eid. */
  unconfirmedDate: CivilDate | null;
}

/** The stored values that a day's times depend on. */
export interface TimesSettings {
  lat: number;
  lng: number;
  /** ISO code; null for a remote location. */
  country: string | null;
  elevationM: number;
  method: MethodId;
  asrSchool: 'shafi' | 'hanafi';
  suhoorMarginMin: number;
  calendar: HijriCalendar;
  mosqueOffsets: MosqueOffsets;
}

export interface TimesConfig extends TimesSettings {
  /** The device's time zone. */
  zone: string;
}

/** The start and the end of a fast. */
export type FastBoundary = 'suhoor' | 'iftar';

/** Epoch milliseconds, on whole minutes. */
export interface DayTimes extends Record<Prayer | FastBoundary, number> {
  date: CivilDate;
  /** The times that a rule supplies, because the sun gives no sign for them on this day. */
  estimated: Prayer[];
  /** The country's method where its Maghrib is the later one; otherwise the selected method. */
  maghribMethod: MethodId;
}
