import fc from 'fast-check';
import {addDays, DAY, HOUR} from '../../src/domain/calendar/dates';
import {dateAt} from '../../src/domain/calendar/zones';
import {
  createKhatm,
  getCurrentDay,
  moveKhatm,
} from '../../src/domain/quran/reading/khatm';
import {
  getPlanStatus,
  type PlanDates,
  type Portion,
} from '../../src/domain/quran/reading/portion';
import {
  PAGE_COUNT,
  PAGE_STARTS,
  pageOf,
} from '../../src/domain/quran/structure';
import type {Khatm} from '../../src/types/reading';

const RAMADAN = {startDate: '2027-02-08', finishDate: '2027-03-08'};
const getPageStart = (page: number) => PAGE_STARTS[page - 1];
const NEW_KHATM = createKhatm(1, '2027-01-07');

test('a Ramadan plan made early has no portion before Ramadan', () => {
  expect(getPlanStatus(NEW_KHATM, RAMADAN, '2027-02-07')).toEqual({
    kind: 'upcoming',
    pagesPerDay: 21,
  });
});

test.each([
  [1, 21],
  [13, 9],
  [22, 0],
  [100, 0],
])(
  'with the khatm on page %i, the first day’s portion has %i pages left',
  (page, unreadPageCount) => {
    const khatm = moveKhatm(NEW_KHATM, getPageStart(page), '2027-02-08');
    expect(getPlanStatus(khatm, RAMADAN, '2027-02-08')).toEqual({
      kind: 'active',
      firstPage: 1,
      lastPage: 21,
      unreadPageCount,
    });
  },
);

test('missed pages spread over the remaining days', () => {
  expect(getPlanStatus(NEW_KHATM, RAMADAN, '2027-02-17')).toMatchObject({
    firstPage: 1,
    lastPage: 31,
  });
});

test('moving the khatm before the portion starts the portion there', () => {
  const khatm = createKhatm(getPageStart(300), '2027-02-08');
  const moved = moveKhatm(khatm, getPageStart(25), '2027-02-08');
  expect(getPlanStatus(moved, RAMADAN, '2027-02-08')).toMatchObject({
    firstPage: 25,
    lastPage: 44,
  });
});

test('travel back across midnight keeps the portion', () => {
  const khatm = moveKhatm(NEW_KHATM, getPageStart(5), '2027-02-10');
  expect(getPlanStatus(khatm, RAMADAN, '2027-02-09')).toEqual(
    getPlanStatus(khatm, RAMADAN, '2027-02-10'),
  );
});

test('a clock that was a year ahead does not expire the plan', () => {
  const khatm = moveKhatm(NEW_KHATM, getPageStart(5), '2028-02-08');
  expect(getPlanStatus(khatm, RAMADAN, '2027-02-08')).toMatchObject({
    firstPage: 5,
    lastPage: 25,
  });
});

test('a plan past its finish date has no portion', () => {
  expect(getPlanStatus(NEW_KHATM, RAMADAN, '2027-03-09')).toEqual({
    kind: 'expired',
    unreadPageCount: PAGE_COUNT,
  });
});

/** The pages left in each portion from `today` to the finish date, for someone who reads exactly those. */
function listRemainingPortions(khatm: Khatm, dates: PlanDates, today: string) {
  const pageCounts: number[] = [];
  for (let date = today; date <= dates.finishDate; date = addDays(date, 1)) {
    const portion = getPlanStatus(khatm, dates, date) as Portion;
    pageCounts.push(portion.unreadPageCount);
    if (portion.lastPage === PAGE_COUNT) {
      break;
    }
    const verseId = Math.max(khatm.verseId, getPageStart(portion.lastPage + 1));
    khatm = moveKhatm(khatm, verseId, date);
  }
  return pageCounts;
}

const event = fc.record({
  clockChange: fc.oneof(
    fc.integer({min: 0, max: 30 * HOUR}),
    fc.integer({min: -3 * DAY, max: 5 * DAY}),
  ),
  zone: fc.constantFrom(
    'Europe/London',
    'America/New_York',
    'Asia/Jakarta',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ),
  verseCount: fc.oneof(fc.constant(0), fc.nat(250)),
});

test('the portions add up to the pages left across missed days, travel and clock changes', () => {
  const property = fc.property(
    fc.integer({min: 0, max: 90}),
    fc.array(event, {minLength: 10, maxLength: 24}),
    (dayCount, events) => {
      // Both of the spring clock changes follow this date.
      let now = Date.parse('2027-03-12T12:00:00Z');
      let khatm = createKhatm(1, '2027-03-12');
      const dates = {
        startDate: null,
        finishDate: addDays('2027-03-12', dayCount),
      };
      for (const {clockChange, zone, verseCount} of events) {
        now += clockChange;
        const today = dateAt(now, zone);
        if (getCurrentDay(khatm, today).date > dates.finishDate) {
          continue;
        }
        const {firstPage, lastPage} = getPlanStatus(
          khatm,
          dates,
          today,
        ) as Portion;
        if (verseCount > 0) {
          khatm = moveKhatm(khatm, khatm.verseId + verseCount, today);
        }
        expect(getPlanStatus(khatm, dates, today)).toMatchObject({
          firstPage,
          lastPage,
        });
        const total = listRemainingPortions(khatm, dates, today).reduce(
          (sum, count) => sum + count,
        );
        expect(total).toBe(PAGE_COUNT - pageOf(khatm.verseId) + 1);
      }
    },
  );
  fc.assert(property, {seed: 1448, numRuns: 100});
});
