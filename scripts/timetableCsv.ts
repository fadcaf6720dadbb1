import {parse} from 'csv-parse/sync';
import {isCivilDate} from '../src/domain/calendar/dates';
import {formatTime} from '../src/domain/calendar/format';
import {remember} from '../src/domain/calendar/remember';
import {isKnownZone} from '../src/domain/calendar/zones';
import {toLatinDigits} from '../src/domain/digits';
import {
  AXES,
  parseCoordinates,
  type Axis,
} from '../src/domain/location/parseCoordinates';
import {resolveLocation} from '../src/domain/location/resolveLocation';
import {prayerTimes} from '../src/domain/times/prayerTimes';
import {buildTimesSettings} from '../src/domain/times/timesSettings';
import {UMM_AL_QURA} from '../src/types/hijriCalendar';
import type {Coordinates} from '../src/types/location';
import {METHOD_IDS, PRAYERS, type CivilDate} from '../src/types/prayer';
import {ASR_SCHOOLS, settingsSchema} from '../src/types/settings';
import {readCityTable} from './cities/readCityTable';

type Row = Record<string, string>;

const REQUIRED_COLUMNS = ['lat', 'lng', 'zone', 'method', 'date'];
/** The time zone database is reliable from 1970, and ICU's Umm al-Qura table ends in 2174. */
const YEAR_RANGE = {min: 1970, max: 2173};

function createFieldError(
  column: string,
  value: string,
  expected: string,
): Error {
  return new Error(
    `${column} is ${JSON.stringify(value)}; expected ${expected}`,
  );
}

const normalizeName = (name: string): string =>
  name.toLowerCase().replace(/[\s_-]/g, '');

function parseHeader(header: string[]): string[] {
  const columns = header.map(normalizeName);
  for (const required of REQUIRED_COLUMNS) {
    const columnCount = columns.filter(name => name === required).length;
    if (columnCount !== 1) {
      throw new Error(
        `the first row has ${columnCount} "${required}" columns; expected a header with one each of ${REQUIRED_COLUMNS.join(',')}`,
      );
    }
  }
  return columns;
}

function parseOption<Option extends string>(
  column: string,
  value: string,
  options: readonly Option[],
): Option {
  const option = options.find(
    name => normalizeName(name) === normalizeName(value),
  );
  if (!option) {
    throw createFieldError(column, value, `one of ${options.join(', ')}`);
  }
  return option;
}

function createCoordinateError(row: Row, axis: Axis): Error {
  const {maxDegrees} = AXES[axis];
  return createFieldError(
    axis,
    row[axis],
    `plain decimal degrees from -${maxDegrees} to ${maxDegrees}`,
  );
}

function parseLocation(row: Row): Coordinates {
  // Spreadsheets can write -0.5 as (0.5), which `parseCoordinates` reads as positive.
  const ambiguousAxis = (['lat', 'lng'] as const).find(axis =>
    row[axis].includes('('),
  );
  if (ambiguousAxis) {
    throw createCoordinateError(row, ambiguousAxis);
  }
  const {coordinates, errors} = parseCoordinates({lat: row.lat, lng: row.lng});
  if (errors) {
    throw createCoordinateError(row, errors.lat ? 'lat' : 'lng');
  }
  return coordinates;
}

function parseZone(value: string): string {
  const zone = value.trim().replace(/\s/g, '_');
  if (!isKnownZone(zone)) {
    throw createFieldError('zone', value, 'an IANA name such as Europe/London');
  }
  return zone;
}

/** Accepts only year-first dates, because 01/02/2027 is ambiguous. */
function parseDate(value: string): CivilDate {
  const [, year = '', month = '', day = ''] =
    /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[ T]00:00(?::00)?)?$/.exec(
      toLatinDigits(value).trim(),
    ) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isCivilDate(date)) {
    throw createFieldError('date', value, 'a valid date as YYYY-MM-DD');
  }
  const {min, max} = YEAR_RANGE;
  if (Number(year) < min || Number(year) > max) {
    throw createFieldError(
      'date',
      value,
      `a Gregorian year from ${min} to ${max}`,
    );
  }
  return date;
}

const cityTable = readCityTable();
const DEFAULT_SETTINGS = settingsSchema.parse({});

/** A lookup scans the whole city table, and a timetable repeats its coordinates on every row. */
const resolveCoordinates = remember((lat: number) =>
  remember((lng: number) => resolveLocation(cityTable, {lat, lng}, 'manual')),
);

function formatTimesRow(row: Row): string {
  const zone = parseZone(row.zone);
  const date = parseDate(row.date);
  const {lat, lng} = parseLocation(row);
  const settings = {
    ...DEFAULT_SETTINGS,
    ...resolveCoordinates(lat)(lng),
    method: parseOption('method', row.method, METHOD_IDS),
    asrSchool: parseOption('school', row.school || 'shafi', ASR_SCHOOLS),
  };
  const times = prayerTimes(date, {
    ...buildTimesSettings(settings, UMM_AL_QURA),
    zone,
  });
  return PRAYERS.map(prayer => formatTime(times[prayer], zone, true)).join(',');
}

/** Returns a CSV header and one row of times per input row. Throws on the first invalid line. */
export function createTimetable(input: Buffer): string {
  const records = parse<{row: Row; lineNumber: number}, Row>(input, {
    bom: true,
    columns: parseHeader,
    // The header's delimiter applies to every row, so a decimal comma survives between semicolons.
    delimiter: /[,;\t|]/.exec(input.toString())?.[0],
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (row, {lines}) => ({row, lineNumber: lines}),
  });
  if (records.length === 0) {
    throw new Error(
      `the input has no data rows; expected ${REQUIRED_COLUMNS.join(',')} and at least one row`,
    );
  }
  const outputRows = records.map(({row, lineNumber}) => {
    try {
      return formatTimesRow(row);
    } catch (error) {
      throw new Error(`line ${lineNumber}: ${(error as Error).message}`);
    }
  });
  return [PRAYERS.join(','), ...outputRows].join('\n');
}
