import {dateAt} from '../../src/domain/calendar/zones';
import {getFastStatus} from '../../src/domain/times/fastStatus';
import {findNextPrayer, getAdjacentDays} from '../../src/domain/times/schedule';
import {buildCalendar, JAKARTA_IN_LONDON_ZONE, LONDON} from './fixtures';

function getScheduleAt(timestamp: string, config = LONDON) {
  const now = Date.parse(timestamp);
  const days = getAdjacentDays(dateAt(now, config.zone), config);
  return {
    nextPrayer: findNextPrayer(days, now),
    ...getFastStatus(days, now, config),
  };
}

describe('the next prayer', () => {
  test.each([
    ['just before Fajr', '2027-02-09T05:32:59Z', 'fajr'],
    ['at Fajr', '2027-02-09T05:33Z', 'dhuhr'],
    ['after Isha', '2027-02-09T21:00Z', 'fajr'],
    [
      "after midnight and before yesterday's Isha",
      '2027-06-22T00:30+01:00',
      'isha',
    ],
  ])('%s (%s) is %s', (_, timestamp, expected) => {
    expect(getScheduleAt(timestamp).nextPrayer.prayer).toBe(expected);
  });
});

describe('the current fast', () => {
  test.each([
    ['two days before Ramadan', '2027-02-06T23:59Z', undefined],
    ['on the eve of Ramadan', '2027-02-07T12:00Z', 1],
    ['just before Iftar', '2027-02-09T17:07:59Z', 2],
    ['at Iftar', '2027-02-09T17:08Z', 3],
    ['on the last day', '2027-03-08T12:00Z', 29],
    ['after Iftar on the 29th', '2027-03-08T21:00Z', 30],
    ['after the last possible Iftar', '2027-03-09T21:00Z', undefined],
  ])('%s (%s) is day %s', (_, timestamp, expected) => {
    expect(getScheduleAt(timestamp).currentFast?.dayNumber).toBe(expected);
  });

  test('follows the Hijri adjustment', () => {
    const {currentFast} = getScheduleAt('2027-02-09T12:00Z', {
      ...LONDON,
      calendar: buildCalendar(-1),
    });
    expect(currentFast?.dayNumber).toBe(1);
  });

  test('appears a day before a first Suhoor that ends before midnight', () => {
    const {currentFast} = getScheduleAt(
      '2027-02-06T22:00Z',
      JAKARTA_IN_LONDON_ZONE,
    );
    expect(currentFast?.dayNumber).toBe(1);
  });
});

describe('the completed fast', () => {
  test.each([
    ['before Iftar', '2027-02-09T17:07:59Z', undefined],
    ['at Iftar', '2027-02-09T17:08Z', 2],
    ['after the last Iftar', '2027-03-08T23:59Z', 29],
    ['on Eid', '2027-03-09T00:00Z', undefined],
  ])('%s (%s) is day %s', (_, timestamp, expected) => {
    expect(getScheduleAt(timestamp).completedFast?.dayNumber).toBe(expected);
  });
});
