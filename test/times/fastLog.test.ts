import {ramadanOf} from '../../src/domain/calendar/ramadan';
import {countFasts} from '../../src/domain/times/fastLog';
import {UMM_AL_QURA} from '../../src/types/hijriCalendar';
import {createPhone} from '../support/phone';

const FIRST_DAY = '2027-02-08';
const RAMADAN = ramadanOf(1448, UMM_AL_QURA);

async function startFastLog() {
  const phone = createPhone();
  const {services, runtime} = await phone.start();
  return {phone, runtime, ...services};
}

async function readAfterRestart(phone) {
  const {fastLog} = (await phone.start()).services;
  await fastLog.load();
  return fastLog.get();
}

test('a logged fast survives a restart', async () => {
  const {phone, fastLog} = await startFastLog();
  await fastLog.setFasted(FIRST_DAY, true);
  expect(await readAfterRestart(phone)).toEqual([FIRST_DAY]);
});

test('clearing a fast keeps the same day of another year', async () => {
  const {phone, fastLog} = await startFastLog();
  const previousYearDay = '2026-02-18';
  await fastLog.setFasted(previousYearDay, true);
  await fastLog.setFasted(FIRST_DAY, true);
  await fastLog.setFasted(FIRST_DAY, false);
  expect(await readAfterRestart(phone)).toEqual([previousYearDay]);
});

test('concurrent updates store the last value once', async () => {
  const {phone, fastLog} = await startFastLog();
  await Promise.all(
    [true, false, true, false, true].map(isFasted =>
      fastLog.setFasted(FIRST_DAY, isFasted),
    ),
  );
  expect(await readAfterRestart(phone)).toEqual([FIRST_DAY]);
});

test('Retry stores a fast whose write failed', async () => {
  const {phone, fastLog, notices} = await startFastLog();
  phone.disk.full = true;
  expect(await fastLog.setFasted(FIRST_DAY, true)).toBe(false);

  phone.disk.full = false;
  notices.get().action.run();
  await phone.saved();
  expect(await readAfterRestart(phone)).toEqual([FIRST_DAY]);
});

test('Retry clears a fast whose update failed', async () => {
  const {phone, fastLog, notices} = await startFastLog();
  await fastLog.setFasted(FIRST_DAY, true);
  phone.disk.full = true;
  expect(await fastLog.setFasted(FIRST_DAY, false)).toBe(false);

  phone.disk.full = false;
  notices.get().action.run();
  await phone.saved();
  expect(await readAfterRestart(phone)).toEqual([]);
});

test('deleting all data empties the log', async () => {
  const {phone, fastLog, runtime} = await startFastLog();
  await fastLog.setFasted(FIRST_DAY, true);
  await runtime.erase();
  expect(await readAfterRestart(phone)).toEqual([]);
});

test('today and future days do not count as missed', () => {
  expect(countFasts(RAMADAN, [FIRST_DAY, '2027-02-10'], '2027-02-12')).toEqual({
    fastedCount: 2,
    missedCount: 2,
  });
});

test('after Ramadan every unlogged day counts as missed', () => {
  expect(countFasts(RAMADAN, [FIRST_DAY, '2027-02-10'], '2027-03-09')).toEqual({
    fastedCount: 2,
    missedCount: 27,
  });
});
