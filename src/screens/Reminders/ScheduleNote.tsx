import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Footnote} from '../../components/times/Footnote';
import {useServices} from '../../contexts/ServicesContext';
import {formatDate} from '../../domain/calendar/format';
import {dateAt} from '../../domain/calendar/zones';
import {useClock, useFormatTime} from '../../hooks/useClock';
import {useStore} from '../../hooks/useStore';
import {MAX_REMINDER_COUNT} from '../../types/alarms';

/** States the limit on reminders and, unless `AlarmBanner` reports a failure, how far the schedule reaches. */
export function ScheduleNote({
  reminderCount,
}: {
  reminderCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const {alarmScheduler, notificationPermissions} = useServices();
  const {hasFailed, lastPlannedAt} = useStore(alarmScheduler.status);
  const isGranted = useStore(notificationPermissions).status === 'granted';
  const zone = useClock('zone');
  const formatTime = useFormatTime();
  const sentences: string[] = [
    t('alarms.list.count', {reminderCount, max: MAX_REMINDER_COUNT}),
  ];
  if (isGranted && !hasFailed && lastPlannedAt !== null) {
    sentences.push(
      t('alarms.list.horizon', {
        date: formatDate(dateAt(lastPlannedAt, zone), 'short'),
        time: formatTime(lastPlannedAt),
      }),
    );
  }
  return (
    <Footnote
      testID="schedule-note"
      icon="calendar-clock"
      text={sentences.join(' ')}
    />
  );
}
