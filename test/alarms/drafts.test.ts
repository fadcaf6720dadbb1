import fc from 'fast-check';
import {
  createAlarmDraft,
  setAlarmOffset,
  setAlarmSound,
} from '../../src/domain/alarms/alarmDraft';
import {createTimetable} from '../../src/domain/alarms/timetable';
import {
  createOffsetDraft,
  parseOffset,
  setOffsetMinutes,
} from '../../src/domain/alarms/offsetDraft';
import {
  createReminderDraft,
  validateReminderDraft,
} from '../../src/domain/alarms/reminderDraft';
import {reminderSchema} from '../../src/domain/alarms/reminderSchema';
import {REMINDER_ANCHORS, REPEATS} from '../../src/types/alarms';
import {buildAlarms, buildReminder, LONDON, TARAWEEH} from './fixtures';

const validateDraft = (overrides: object) =>
  validateReminderDraft(
    {...createReminderDraft(TARAWEEH, '2027-01-07'), ...overrides},
    Date.parse('2027-01-07T12:00:00Z'),
    createTimetable(LONDON),
  );

describe('the offset', () => {
  const parseText = (text: string) =>
    parseOffset(setOffsetMinutes(createOffsetDraft(1), text), 120);

  test.each([
    ['30', 30],
    [' 030 ', 30],
    ['٣٠', 30],
    ['۴۵', 45],
    ['30 MIN', 30],
    ['30,0', 30],
    ['+120', 120],
    ['-10', -10],
    ['− 10', -10],
    ['-0', 0],
  ])('"%s" parses as %i', (text, offsetMin) => {
    expect(parseText(text)).toEqual({offsetMin});
  });

  test.each([
    [' ', 'offsetMissing'],
    ['7,5', 'offsetNotInteger'],
    ['1,000', 'offsetNotInteger'],
    ['1e2', 'offsetNotInteger'],
    ['1:30', 'offsetNotInteger'],
    ['ten', 'offsetNotInteger'],
    ['121', 'offsetTooLarge'],
    ['-121', 'offsetTooLarge'],
  ])('"%s" is rejected with %s', (text, error) => {
    expect(parseText(text)).toEqual({error});
  });

  test('every valid offset round-trips through its draft', () => {
    for (let offsetMin = -120; offsetMin <= 120; offsetMin++) {
      expect(parseOffset(createOffsetDraft(offsetMin), 120)).toEqual({
        offsetMin,
      });
    }
  });
});

describe('the reminder draft', () => {
  test.each([
    ['  Read \n Quran ', 'Read Quran'],
    ['🌙'.repeat(60), '🌙'.repeat(60)],
    ['<b>{{x}}</b>', '<b>{{x}}</b>'],
  ])('accepts the title %j', (title, expected) => {
    expect(validateDraft({title}).fields).toEqual({
      ...TARAWEEH,
      title: expected,
    });
  });

  test.each([
    [{title: ''}, {title: 'titleMissing'}],
    [{title: ' \u200f\u00a0'}, {title: 'titleMissing'}],
    [{title: 'x'.repeat(61)}, {title: 'titleTooLong'}],
    [{anchor: 'fixed'}, {fixedTime: 'timeMissing'}],
    [{offset: createOffsetDraft(121)}, {offset: 'offsetTooLarge'}],
    [{repeat: 'once', date: '2027-01-06'}, {date: 'datePast'}],
  ])('rejects %j', (overrides, expectedErrors) => {
    const {errors, fields} = validateDraft(overrides);
    expect(errors).toEqual(expectedErrors);
    expect(fields).toBeUndefined();
  });

  test('rejects a once reminder that its offset moves into the past', () => {
    const {errors} = validateDraft({
      repeat: 'once',
      anchor: 'fixed',
      fixedTime: '12:10',
      offset: createOffsetDraft(-10),
    });
    expect(errors).toEqual({date: 'timePast'});
  });

  test('accepts a once reminder for later today', () => {
    expect(validateDraft({repeat: 'once'}).fields?.date).toBe('2027-01-07');
  });

  test('drops a fixed time and a date that do not apply', () => {
    expect(
      validateDraft({fixedTime: '09:00', date: '2020-01-01'}).fields,
    ).toEqual(TARAWEEH);
  });

  test('every accepted draft passes the storage schema', () => {
    const draftArbitrary = fc.record({
      title: fc.string({unit: 'grapheme'}),
      anchor: fc.constantFrom(...REMINDER_ANCHORS),
      fixedTime: fc.constantFrom(null, '00:00', '23:59'),
      offset: fc.integer({min: -130, max: 130}).map(createOffsetDraft),
      repeat: fc.constantFrom(...REPEATS),
    });
    fc.assert(
      fc.property(draftArbitrary, draft => {
        const {fields} = validateDraft(draft);
        fc.pre(fields !== undefined);
        const reminder = buildReminder(fields);
        expect(reminderSchema.parse(reminder)).toEqual(reminder);
      }),
      {seed: 1448},
    );
  });
});

describe('the alarm draft', () => {
  const createEarlyDraft = (prayer, alarms = buildAlarms()) =>
    setAlarmOffset(createAlarmDraft(prayer, alarms), createOffsetDraft(-10));

  test('an early Maghrib offset preselects the beep', () => {
    expect(createEarlyDraft('maghrib').sound).toBe('beep');
  });

  test('an early Fajr offset keeps the adhan', () => {
    expect(createEarlyDraft('fajr').sound).toBe('adhan');
  });

  test('a silent Maghrib alarm stays silent', () => {
    const alarms = buildAlarms({maghrib: {sound: 'silent'}});
    expect(createEarlyDraft('maghrib', alarms).sound).toBe('silent');
  });

  test('removing the early offset restores the adhan', () => {
    const draft = setAlarmOffset(
      createEarlyDraft('maghrib'),
      createOffsetDraft(0),
    );
    expect(draft.sound).toBe('adhan');
  });

  test('a reselected adhan survives a change of the minutes', () => {
    const draft = setAlarmSound(createEarlyDraft('maghrib'), 'adhan');
    expect(setAlarmOffset(draft, createOffsetDraft(-5)).sound).toBe('adhan');
  });
});
