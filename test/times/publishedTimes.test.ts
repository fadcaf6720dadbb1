/**
 * All rows are from third-party copies. Dubai, Kuwait, Tehran and Moonsighting Committee are from the test
 * data of batoulapps/adhan-js; Qatar from osamaalassiry/TaqweemQatar; Malaysia from ruqqq/prayertimes-database;
 * Makkah, model-transcribed, from bahaback-hub/quran-app; and the rest from tawfeeqmartin/fajr.
 */
import {createTimetable} from '../../scripts/timetableCsv';
import {METHOD_IDS, PRAYERS} from '../../src/types/prayer';

/** The method, the publisher, `lat,lng,zone,date,school`, and the six times. */
// prettier-ignore
const PUBLISHED_ROWS = [
  ['MuslimWorldLeague', 'AlAdhan, Madrid', '40.4168,-3.7038,Europe/Madrid,2026-05-02,', '05:28 07:13 14:12 18:02 21:11 22:49'],
  ['NorthAmerica', 'AlAdhan, Ottawa', '45.4215,-75.6972,America/Toronto,2026-05-02,', '04:14 05:49 13:00 16:56 20:11 21:47'],
  ['Egyptian', 'AlAdhan, Cairo', '30.0444,31.2357,Africa/Cairo,2026-05-02,', '04:36 06:11 12:52 16:28 19:33 20:58'],
  ['Karachi', 'AlAdhan, Dhaka', '23.8103,90.4125,Asia/Dhaka,2026-05-02,', '04:03 05:24 11:55 15:21 18:27 19:48'],
  ['UmmAlQura', 'Umm al-Qura, Makkah', '21.426666,39.831666,Asia/Riyadh,2027-02-08,', '05:38 06:55 12:35 15:50 18:15 20:15'],
  ['Dubai', 'Awqaf, Dubai', '25.263056,55.297222,Asia/Dubai,2018-06-01,', '04:00 05:25 12:19 15:43 19:08 20:33'],
  ['Kuwait', 'Kuwait Prayer Times', '29.370865,47.979139,Asia/Kuwait,2016-06-01,', '03:15 04:49 11:46 15:20 18:43 20:13'],
  ['Qatar', 'Qatar Calendar House, Doha', '25.2854,51.531,Asia/Qatar,2026-03-01,', '04:40 05:57 11:46 15:07 17:38 19:08'],
  ['Singapore', 'MUIS', '1.3024,103.859,Asia/Singapore,2026-03-01,', '05:57 07:15 13:18 16:31 19:21 20:29'],
  ['Malaysia', 'JAKIM, Kuala Lumpur', '3.139,101.6869,Asia/Kuala_Lumpur,2026-01-01,', '06:06 07:18 13:19 16:42 19:17 20:31'],
  ['Indonesia', 'Kemenag, Jakarta', '-6.2088,106.8456,Asia/Jakarta,2026-05-01,', '04:36 05:50 11:53 15:14 17:50 19:00'],
  ['Indonesia', 'Kemenag, Bandung', '-6.9175,107.6191,Asia/Jakarta,2026-05-01,', '04:34 05:43 11:50 15:10 17:50 18:56'],
  ['Turkey', 'Diyanet, Istanbul', '41.0082,28.9784,Europe/Istanbul,2026-04-26,', '04:26 06:02 13:07 16:55 20:02 21:31'],
  ['Morocco', 'Habous, Tangier', '35.7595,-5.834,Africa/Casablanca,2026-04-19,', '05:08 06:41 13:27 17:04 20:05 21:26'],
  ['Morocco', 'Habous, Ifrane', '33.5228,-5.1106,Africa/Casablanca,2026-04-19,', '05:11 06:38 13:25 16:59 20:02 21:17'],
  ['Algeria', 'a mosque in Algiers', '36.762,3.0534,Africa/Algiers,2026-02-15,', '06:08 07:36 13:03 16:02 18:32 19:51'],
  ['Tunisia', 'a mosque in Sfax', '34.7556,10.7693,Africa/Tunis,2026-02-15,', '05:38 07:02 12:38 15:35 18:02 19:25'],
  ['Libya', 'a mosque in Sirte', '31.1897,16.5702,Africa/Tripoli,2026-02-15,', '06:12 07:35 13:12 16:16 18:44 20:04'],
  ['Iraq', 'a mosque in Kirkuk', '35.4783,44.3839,Asia/Baghdad,2026-02-15,', '05:24 06:49 12:22 15:22 17:49 19:05'],
  ['Syria', 'a mosque in Idlib', '35.9249,36.633,Asia/Damascus,2026-02-15,', '05:54 07:21 12:49 15:51 18:18 19:37'],
  ['Tehran', 'praytimes.org, Tehran', '35.715298,51.404343,Asia/Tehran,2018-01-01,', '05:44 07:14 12:08 14:44 17:22 18:12'],
  ['MoonsightingCommittee', 'moonsighting.com, London', '51.507194,-0.116711,Europe/London,2016-06-01,hanafi', '02:55 04:49 13:03 18:31 21:12 22:23'],
];

function computeTimes(method: string, request: string) {
  const input = `method,lat,lng,zone,date,school\n${method},${request}`;
  const times = createTimetable(Buffer.from(input)).split('\n')[1].split(',');
  return Object.fromEntries(
    PRAYERS.map((prayer, index) => [prayer, times[index]]),
  );
}

const toMinutes = (time: string) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Returns the computed time minus the published one, in minutes. */
function computeErrors(method: string, request: string, published: string) {
  const computed = computeTimes(method, request);
  return Object.fromEntries(
    published
      .split(' ')
      .map((time, index) => [
        PRAYERS[index],
        toMinutes(computed[PRAYERS[index]]) - toMinutes(time),
      ]),
  );
}

test('every method has a published row', () => {
  expect(new Set(PUBLISHED_ROWS.map(([method]) => method))).toEqual(
    new Set(METHOD_IDS),
  );
});

describe.each(PUBLISHED_ROWS)(
  '%s against %s',
  (method, _, request, published) => {
    test.each([method, 'MuslimWorldLeague'])(
      'Maghrib under %s is 0 to 3 minutes later',
      selectedMethod => {
        const {maghrib} = computeErrors(selectedMethod, request, published);
        expect(maghrib).toBeGreaterThanOrEqual(0);
        expect(maghrib).toBeLessThanOrEqual(3);
      },
    );

    test('the other times are within 2 minutes, and Asr within 3', () => {
      const errors = Object.entries(computeErrors(method, request, published));
      expect(
        errors.filter(
          ([prayer, error]) =>
            prayer !== 'maghrib' &&
            Math.abs(error) > (prayer === 'asr' ? 3 : 2),
        ),
      ).toEqual([]);
    });
  },
);

test('Maghrib in Bandung allows for its elevation', () => {
  const {maghrib} = computeTimes(
    'MuslimWorldLeague',
    '-6.9175,107.6191,Asia/Jakarta,2026-05-01,',
  );
  expect(maghrib).toBe('17:50');
});
