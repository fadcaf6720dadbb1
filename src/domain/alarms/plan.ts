import type {TFunction} from 'i18next';
import type {
  AlarmSettings,
  Channel,
  PlannedNotification,
  Recurrence,
  Reminder,
} from '../../types/alarms';
import {PRAYERS, type TimesConfig} from '../../types/prayer';
import {DAY, MINUTE} from '../calendar/dates';
import {formatTime} from '../calendar/format';
import {
  CHANNEL_BEHAVIOURS,
  getAlarmChannel,
  getReminderChannel,
  muteSimultaneous,
} from './channels';
import {
  getAlarmSourceId,
  getNotificationId,
  getRefillNoticeId,
  getReminderSourceId,
} from './notificationIds';
import {
  formatAlarmTitle,
  formatBody,
  formatUnconfirmedBody,
} from './notificationText';
import {getAlarmRecurrence, listOccurrences} from './occurrences';
import {isUnconfirmedSuhoor} from './ramadanRange';
import {createTimetable, type Occurrence, type Timetable} from './timetable';

const MAX_PENDING_COUNT = 60;
const PLAN_DAY_COUNT = 7;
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
  blockedChannels: readonly Channel[];
  placeName: string;
  uses24Hour: boolean;
  t: TFunction;
}

/** An enabled alarm or reminder. */
interface Source {
  id: string;
  title: string;
  channel: Channel;
  recurrence: Recurrence;
}

interface Candidate {
  source: Source;
  occurrence: Occurrence;
}

function listSources({alarms, reminders, t}: PlanInput): Source[] {
  const alarmSources = PRAYERS.filter(prayer => alarms[prayer].enabled).map(
    (prayer): Source => ({
      id: getAlarmSourceId(prayer),
      title: formatAlarmTitle(t, prayer, alarms[prayer].offsetMin),
      channel: getAlarmChannel(alarms[prayer]),
      recurrence: getAlarmRecurrence(prayer, alarms[prayer].offsetMin),
    }),
  );
  const reminderSources = reminders
    .filter(reminder => reminder.enabled)
    .map((reminder): Source => ({
      id: getReminderSourceId(reminder.id),
      title: reminder.title,
      channel: getReminderChannel(reminder),
      recurrence: reminder,
    }));
  return [...alarmSources, ...reminderSources];
}

/**
 * Returns the upcoming occurrences in time order, and how many of them are
 * within the plan's horizon. The horizon extends past 7 × 24 h where the daily
 * drift or a DST transition moves a daily source's seventh occurrence there.
 */
function listCandidates(
  input: PlanInput,
  timetable: Timetable,
): {
  candidates: Candidate[];
  horizonCount: number;
} {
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

function buildBody(
  {source: {recurrence}, occurrence}: Candidate,
  {config: {zone}, placeName, uses24Hour, t}: PlanInput,
  timetable: Timetable,
): string {
  if (isUnconfirmedSuhoor(recurrence, occurrence.date, timetable)) {
    const {suhoor} = timetable.getDayTimes(occurrence.date);
    const time = formatTime(suhoor, zone, uses24Hour);
    return formatUnconfirmedBody(t, occurrence.at > suhoor, time, placeName);
  }
  const time = formatTime(occurrence.anchorAt, zone, uses24Hour);
  return formatBody(t, recurrence, time, placeName);
}

function buildNotification(
  candidate: Candidate,
  input: PlanInput,
  timetable: Timetable,
): PlannedNotification {
  const {source, occurrence} = candidate;
  return {
    id: getNotificationId(source.id, occurrence.date),
    title: source.title,
    body: buildBody(candidate, input, timetable),
    at: occurrence.at,
    channel: source.channel,
    sound: CHANNEL_BEHAVIOURS[source.channel].sound,
    zone: input.config.zone,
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
    id: getRefillNoticeId(at),
    title: t('alarms.notification.refillTitle'),
    body: t('alarms.notification.refillBody'),
    at,
    channel: 'silent',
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
  const timetable = createTimetable(input.config);
  const {candidates, horizonCount} = listCandidates(input, timetable);
  const plannedCount = Math.min(horizonCount, capacity - 1);
  const plan = candidates
    .slice(0, plannedCount)
    .map(candidate => buildNotification(candidate, input, timetable));
  const firstOmitted = candidates.at(plannedCount);
  if (firstOmitted) {
    const lastPlannedAt = plan.at(-1)?.at ?? input.now;
    plan.push(
      buildRefillNotice(lastPlannedAt, firstOmitted.occurrence.at, input),
    );
  }
  return muteSimultaneous(plan, input.blockedChannels);
}
