import type {CivilDate} from '../../types/prayer';
import {DAY, MINUTE, utcDate} from './dates';
import {remember} from './remember';

/** Shorter than the gap between two transitions, which is about a week at least in the tz database. */
const CACHE_INTERVAL = 5 * DAY;

/** Parses "02/08/2027, 19:00" as UTC. iOS can ignore `hour12` and return "02/08/2027, 7:00 PM". */
function parseAsUtc(text: string): number {
  const [month, day, year, hour, minute] = text.split(/\D+/).map(Number);
  // Some engines format the hour after midnight as 24.
  const hourCycle = /[AP]M/i.test(text) ? 12 : 24;
  const hourOfDay = (hour % hourCycle) + (/PM/i.test(text) ? 12 : 0);
  return Date.UTC(year, month - 1, day, hourOfDay, minute);
}

function createZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  // Some Hermes versions on iOS reject names missing from NSTimeZone.knownTimeZoneNames, such as Asia/Kolkata.
  // Creating a formatter without `timeZone` adds the device's zone to the accepted names.
  Intl.DateTimeFormat('en-US');
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
}

type OffsetReader = (instant: number) => number;

/** Throws if `Intl` does not know `zone`. */
function createIntlReader(zone: string): OffsetReader {
  const formatter = createZoneFormatter(zone);
  const queryOffset = (instant: number): number => {
    const minuteStart = Math.floor(instant / MINUTE) * MINUTE;
    return parseAsUtc(formatter.format(minuteStart)) - minuteStart;
  };
  const getIntervalStartOffset = remember((intervalIndex: number) =>
    queryOffset(intervalIndex * CACHE_INTERVAL),
  );

  // Intl is a slow native call on Hermes, so it is called per instant only in an interval with a transition.
  return (instant: number): number => {
    const intervalIndex = Math.floor(instant / CACHE_INTERVAL);
    const offset = getIntervalStartOffset(intervalIndex);
    return offset === getIntervalStartOffset(intervalIndex + 1)
      ? offset
      : queryOffset(instant);
  };
}

/** Android can report a zone such as "GMT+05:30", which its `Intl` rejects. */
const FIXED_OFFSET_ZONE = /^(?:GMT|UTC)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/;

const findOffsetReader = remember((zone: string): OffsetReader | null => {
  const [, sign, hours, minutes = '0'] = FIXED_OFFSET_ZONE.exec(zone) ?? [];
  if (sign) {
    const magnitude = (Number(hours) * 60 + Number(minutes)) * MINUTE;
    return () => (sign === '-' ? -magnitude : magnitude);
  }
  try {
    return createIntlReader(zone);
  } catch {
    return null;
  }
});

const getSystemOffset: OffsetReader = instant =>
  -new Date(instant).getTimezoneOffset() * MINUTE;

/**
 * How far the zone's clocks are ahead of UTC, in milliseconds. An unknown `zone` is taken
 * to be the device's, so check any other with `isKnownZone` first.
 */
export function offsetAt(instant: number, zone: string): number {
  return (findOffsetReader(zone) ?? getSystemOffset)(instant);
}

/** An older phone lacks the newer names, such as Europe/Kyiv. */
export function isKnownZone(zone: string): boolean {
  return findOffsetReader(zone) !== null;
}

export function dateAt(instant: number, zone: string): CivilDate {
  return utcDate(instant + offsetAt(instant, zone));
}

/**
 * When the zone's clocks show `time` (HH:mm) on `date`. A time that they show
 * twice means the first; one that they skip moves on by the length of the skip.
 */
export function instantAt(date: CivilDate, time: string, zone: string): number {
  const shown = Date.parse(`${date}T${time}:00Z`);
  const readings = [-DAY, DAY].map(
    side => shown - offsetAt(shown + side, zone),
  );
  return readings.find(at => at + offsetAt(at, zone) === shown) ?? readings[0];
}
