import type {TFunction} from 'i18next';
import type {
  AlarmSettings,
  AlarmSound,
  PlannedNotification,
  Recurrence,
  Reminder,
} from '../../types/alarms';
import {PRAYERS, type TimesConfig} from '../../types/prayer';
import {DAY, MINUTE} from '../calendar/dates';
import {formatTime} from '../calendar/format';
import {formatAlarmTitle, formatBody} from './notificationText';
import {
  createTimetable,
  getAlarmRecurrence,
  listOccurrences,
  type Occurrence,
} from './occurrences';

const MAX_PENDING_COUNT = 60;
const PLAN_DAY_COUNT = 7;
const REFILL_ID_PREFIX = 'refill:';
/** Longer than the adhan, so that the refill notice does not interrupt it. */
const REFILL_NOTICE_DELAY = 5 * MINUTE;

export interface PlanInput {
  /** Epoch milliseconds. */
  now: number;
  /** The maximum length of the plan, including the refill notice. */
  capacity: number;
  config: TimesConfig;
  alarms: AlarmSettings;
  reminders: readonly Reminder[];
  placeName: string;
  uses24Hour: boolean;
  t: TFunction;
}

/** An enabled alarm or reminder. */
interface Source {
  id: string;
  title: string;
  sound: AlarmSound;
  recurrence: Recurrence;
}

interface Candidate {
  source: Source;
  occurrence: Occurrence;
}

export function isRefillNotice({id}: {id: string}): boolean {
  return id.startsWith(REFILL_ID_PREFIX);
}

function listSources({alarms, reminders, t}: PlanInput): Source[] {
  const alarmSources = PRAYERS.filter(prayer => alarms[prayer].enabled).map(
    (prayer): Source => ({
      id: `alarm:${prayer}`,
      title: formatAlarmTitle(t, prayer, alarms[prayer].offsetMin),
      sound: alarms[prayer].sound,
      recurrence: getAlarmRecurrence(prayer, alarms[prayer].offsetMin),
    }),
  );
  const reminderSources = reminders
    .filter(reminder => reminder.enabled)
    .map((reminder): Source => ({
      id: `reminder:${reminder.id}`,
      title: reminder.title,
      sound: 'beep',
      recurrence: reminder,
    }));
  return [...alarmSources, ...reminderSources];
}

/**
 * Returns the upcoming occurrences in time order, and how many of them are
 * within the plan's horizon. The horizon extends past 7 × 24 h where the daily
 * drift or a DST transition moves a daily source's seventh occurrence there.
 */
function listCandidates(input: PlanInput): {
  candidates: Candidate[];
  horizonCount: number;
} {
  const timetable = createTimetable(input.config);
  const weekEnd = input.now + PLAN_DAY_COUNT * DAY;
  const candidates: Candidate[] = [];
  let horizon = input.now;
  for (const source of listSources(input)) {
    const {recurrence} = source;
    const occurrences = listOccurrences(
      recurrence,
      input.now,
      weekEnd + DAY,
      timetable,
    );
    candidates.push(...occurrences.map(occurrence => ({source, occurrence})));
    for (const {at} of occurrences.slice(0, PLAN_DAY_COUNT)) {
      if (recurrence.repeat === 'daily' || at <= weekEnd) {
        horizon = Math.max(horizon, at);
      }
    }
  }
  return {
    candidates: candidates.sort((a, b) => a.occurrence.at - b.occurrence.at),
    horizonCount: candidates.filter(({occurrence}) => occurrence.at <= horizon)
      .length,
  };
}

function buildNotification(
  {source, occurrence}: Candidate,
  {config: {zone}, placeName, uses24Hour, t}: PlanInput,
): PlannedNotification {
  const time = formatTime(occurrence.anchorAt, zone, uses24Hour);
  return {
    id: `${source.id}:${occurrence.date}`,
    title: source.title,
    body: formatBody(t, source.recurrence, time, placeName),
    at: occurrence.at,
    sound: source.sound,
    zone,
  };
}

/**
 * The notice is due soon after `lastPlannedAt`, which leaves the user the most
 * time to open the app, but no more than a day before `firstOmittedAt`.
 */
function buildRefillNotice(
  lastPlannedAt: number,
  firstOmittedAt: number,
  {config, t}: PlanInput,
): PlannedNotification {
  const at = Math.min(
    Math.max(lastPlannedAt + REFILL_NOTICE_DELAY, firstOmittedAt - DAY),
    firstOmittedAt,
  );
  return {
    id: `${REFILL_ID_PREFIX}${at}`,
    title: t('alarms.notification.refillTitle'),
    body: t('alarms.notification.refillBody'),
    at,
    sound: 'silent',
    zone: config.zone,
  };
}

/**
 * Returns the notifications for the next seven days in time order, truncated
 * to `input.capacity`. If any occurrence is omitted, the last one is the refill notice.
 */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const capacity = Math.min(input.capacity, MAX_PENDING_COUNT);
  if (capacity < 1) {
    return [];
  }
  const {candidates, horizonCount} = listCandidates(input);
  const plannedCount = Math.min(horizonCount, capacity - 1);
  const plan = candidates
    .slice(0, plannedCount)
    .map(candidate => buildNotification(candidate, input));
  const firstOmitted = candidates.at(plannedCount);
  if (firstOmitted) {
    const lastPlannedAt = plan.at(-1)?.at ?? input.now;
    plan.push(
      buildRefillNotice(lastPlannedAt, firstOmitted.occurrence.at, input),
    );
  }
  return plan;
}
