import {getRamadanRange} from '../../src/domain/alarms/ramadanRange';
import {createTimetable} from '../../src/domain/alarms/timetable';
import {updateRamadanEntry} from '../../src/domain/calendar/calendarChanges';
import {UMM_AL_QURA} from '../../src/types/hijriCalendar';
import {LONDON, MAKKAH} from '../times/fixtures';
import {buildReminder} from './fixtures';

function getRange(timing: object, config = LONDON) {
  const reminder = buildReminder({
    anchor: 'fixed',
    offsetMin: 0,
    repeat: 'ramadan',
    ...timing,
  });
  const {first, last} = getRamadanRange(
    reminder,
    '2027-01-07',
    createTimetable(config),
  );
  return `${first.slice(5)} to ${last.slice(5)}`;
}

const withDayCount = dayCount => ({
  ...LONDON,
  calendar: updateRamadanEntry(UMM_AL_QURA, 1448, {dayCount}),
});

test.each([
  [{fixedTime: '20:00'}, null, '02-07 to 03-07'],
  [{fixedTime: '20:00'}, 30, '02-07 to 03-08'],
  [{fixedTime: '20:00', offsetMin: -90}, null, '02-07 to 03-07'],
  [{fixedTime: '18:00'}, null, '02-08 to 03-08'],
  [{fixedTime: '04:00'}, null, '02-08 to 03-09'],
  [{fixedTime: '04:00'}, 29, '02-08 to 03-08'],
  [{anchor: 'fajr', offsetMin: -40}, null, '02-08 to 03-09'],
  [{anchor: 'suhoor'}, null, '02-08 to 03-09'],
  [{anchor: 'iftar'}, null, '02-08 to 03-08'],
  [{anchor: 'iftar'}, 30, '02-08 to 03-09'],
])('%j with the length %s runs from %s', (timing, dayCount, expected) => {
  expect(getRange(timing, withDayCount(dayCount))).toBe(expected);
});

test('a fixed time that Isha overtakes during the month still follows the nights', () => {
  expect(getRange({fixedTime: '20:00'}, MAKKAH)).toBe('02-07 to 03-07');
});
