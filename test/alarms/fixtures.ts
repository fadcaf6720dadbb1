import type {PlanInput} from '../../src/domain/alarms/plan';
import {i18n} from '../../src/locales';
import {
  alarmSettingsSchema,
  type Reminder,
  type ReminderFields,
} from '../../src/types/alarms';
import {PRAYERS} from '../../src/types/prayer';
import {LONDON} from '../times/fixtures';

export const REFILL_TITLE = 'Open Fanous to keep your alarms coming';

export {LONDON};

export const TARAWEEH: ReminderFields = {
  title: 'Taraweeh',
  anchor: 'isha',
  fixedTime: null,
  offsetMin: 30,
  repeat: 'daily',
  date: null,
  enabled: true,
};

/** Omitted prayers and fields take their defaults. */
export const buildAlarms = (overrides: object = {}) =>
  alarmSettingsSchema.parse(overrides);

export const DISABLED_ALARMS = buildAlarms(
  Object.fromEntries(PRAYERS.map(prayer => [prayer, {enabled: false}])),
);

export const buildReminder = (overrides: Partial<Reminder> = {}): Reminder => ({
  ...TARAWEEH,
  id: 'taraweeh',
  createdAt: 0,
  isWakeUp: false,
  zone: null,
  pinnedOccurrence: null,
  ...overrides,
});

export const buildPlanInput = (
  overrides: Partial<PlanInput> = {},
): PlanInput => ({
  now: Date.parse('2027-01-07T12:00:00Z'),
  capacity: 60,
  config: LONDON,
  alarms: buildAlarms(),
  reminders: [],
  blockedChannels: [],
  placeName: 'London',
  uses24Hour: true,
  t: i18n.t,
  ...overrides,
});

export const filterByTitle = <T extends {title: string}>(
  notifications: T[],
  title: string,
) => notifications.filter(notification => notification.title === title);
