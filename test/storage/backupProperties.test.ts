import fc from 'fast-check';
import {addDays} from '../../src/domain/calendar/dates';
import {TRANSLATION_IDS} from '../../src/domain/quran/editions/registry';
import {METHOD_IDS} from '../../src/types/prayer';
import {createPhone} from '../support/phone';
import {createBackupText, restoreText} from './backupFiles';
import {dumpStore} from './disk';
import {readUserData, readUserDataAfterRestart} from './userData';

const SEED = 1448;

const verseId = fc.integer({min: 1, max: 6236});
const text = fc.string({unit: 'grapheme', minLength: 1, maxLength: 20});

const userActions = fc.record({
  settings: fc.record({
    method: fc.constantFrom(...METHOD_IDS),
    translation: fc.constantFrom(...TRANSLATION_IDS),
    hijriAdjust: fc.integer({min: -2, max: 2}),
    showTranslation: fc.boolean(),
  }),
  notes: fc.array(fc.tuple(verseId, text)),
  sittings: fc.array(verseId, {maxLength: 25}),
  khatmVerseId: fc.option(verseId),
  reminders: fc.array(
    fc.record({
      title: text,
      offsetMin: fc.integer({min: -120, max: 120}),
      enabled: fc.boolean(),
    }),
  ),
  wakeUpOffsetMin: fc.option(fc.integer({min: -120, max: -1})),
  fasts: fc.array(fc.tuple(fc.nat(29), fc.boolean())),
  ramadanDayCount: fc.option(fc.constantFrom(29, 30)),
  maghribOffsetMin: fc.integer({min: -30, max: 30}),
  favouriteIndexes: fc.array(fc.nat(50)),
  zikrTapIndexes: fc.array(fc.nat(7), {maxLength: 30}),
});

async function performActions(phone, services, actions) {
  const advanceClock = () => phone.clock.set(phone.clock.now() + 1000);
  const [counters, duas] = await Promise.all([
    services.zikrCounters.load(),
    services.duas.load(),
    services.bookmarks.load(),
  ]);
  await services.settings.update(actions.settings);
  await services.mosqueOffsets.updateOffsets({
    maghrib: actions.maghribOffsetMin,
  });
  for (const [id, note] of actions.notes) {
    advanceClock();
    await services.bookmarks.setNote(id, note);
  }
  for (const id of actions.sittings) {
    advanceClock();
    services.readingHistory.createSitting({verseId: id}).save();
  }
  for (const fields of actions.reminders) {
    advanceClock();
    await services.reminders.add({
      ...fields,
      anchor: 'isha',
      fixedTime: null,
      repeat: 'daily',
      date: null,
    });
  }
  advanceClock();
  if (actions.wakeUpOffsetMin) {
    await services.reminders.saveWakeUp(actions.wakeUpOffsetMin);
  }
  if (actions.khatmVerseId) {
    services.khatm.moveTo(actions.khatmVerseId);
  }
  if (actions.ramadanDayCount) {
    await services.hijriCalendar.setDayCount(1447, actions.ramadanDayCount);
  }
  for (const [dayIndex, isFasted] of actions.fasts) {
    await services.fastLog.setFasted(addDays('2026-02-18', dayIndex), isFasted);
  }
  for (const index of actions.favouriteIndexes) {
    await services.favouriteDuas.toggleFavourite(duas[index].id);
  }
  actions.zikrTapIndexes.forEach(index => counters[index].incrementCount());
}

test('any user data is the same after a backup, an erase and a restore', async () => {
  await fc.assert(
    fc.asyncProperty(userActions, async actions => {
      const phone = createPhone();
      const {services, runtime} = await phone.start();
      await performActions(phone, services, actions);
      const expected = await readUserData(services);
      const backup = await services.backups.exportBackup();

      await runtime.erase();
      await restoreText(await runtime.start(), backup.text);

      expect(await readUserDataAfterRestart(phone)).toEqual(expected);
    }),
    {seed: SEED, numRuns: 25},
  );
});

const JSON_TOKEN = /"(?:[^"\\]|\\.)*"|[\w.+-]+|[^\s]/g;

const mutation = fc.record({
  tokenIndex: fc.noBias(fc.nat()),
  replacement: fc.oneof(
    fc.constantFrom(
      '',
      'null',
      'true',
      '-1',
      '1e999',
      '0.5',
      '{}',
      '[]',
      '"__proto__"',
    ),
    fc.nat(300).map(String),
    fc.json({maxDepth: 1}),
  ),
});

function mutateText(original: string, {tokenIndex, replacement}) {
  const tokens = original.match(JSON_TOKEN);
  return tokens.with(tokenIndex % tokens.length, replacement).join('');
}

test('a mutated backup either restores or changes nothing', async () => {
  const backup = await createBackupText();
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(mutation, async change => {
      const phone = createPhone();
      const {services} = await phone.start();
      await services.bookmarks.load();
      await services.bookmarks.setNote(7, 'Existing');
      await services.alarmScheduler.waitUntilIdle();
      const dataBefore = await readUserData(services);
      const storeBefore = dumpStore(phone);

      const [result] = await Promise.allSettled([
        restoreText(services, mutateText(backup.text, change)),
      ]);
      await services.alarmScheduler.waitUntilIdle();
      const dataAfter = await readUserData(services);

      outcomes.add(result.status);
      if (result.status === 'rejected') {
        expect(result.reason).toHaveProperty('reason');
        expect(dataAfter).toEqual(dataBefore);
        expect(dumpStore(phone)).toEqual(storeBefore);
      } else {
        expect(dataAfter.bookmarks[7]).toEqual(dataBefore.bookmarks[7]);
        expect(phone.loggedErrors).toEqual([]);
        expect(await readUserDataAfterRestart(phone)).toEqual(dataAfter);
      }
    }),
    {seed: SEED, numRuns: 120},
  );
  expect(outcomes).toEqual(new Set(['fulfilled', 'rejected']));
});
