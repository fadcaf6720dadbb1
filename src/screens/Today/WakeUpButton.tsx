import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeliveryProblem} from '../../components/alarms/useDeliveryProblem';
import {WakeUpSheet} from '../../components/alarms/WakeUpSheet';
import {Button} from '../../components/Button';
import {useServices} from '../../contexts/ServicesContext';
import {WAKE_UP_CHANNEL} from '../../domain/alarms/channels';
import {findNextOccurrence} from '../../domain/alarms/occurrences';
import {findWakeUp, getWakeUpTiming} from '../../domain/alarms/wakeUp';
import {getLastPossibleFast} from '../../domain/calendar/ramadan';
import {useClock, useFormatTime} from '../../hooks/useClock';
import {useStorePart} from '../../hooks/useStore';
import {useTimetable} from '../../hooks/useTimetable';
import type {Ramadan} from '../../types/prayer';

const ICONS = {
  unset: 'alarm',
  set: 'alarm-check',
  failed: 'alarm-off',
} as const;

/** Renders nothing once `ramadan` has no Suhoor left to wake for. */
export function WakeUpButton({
  ramadan,
}: {
  ramadan: Ramadan;
}): ReactElement | null {
  const {t} = useTranslation();
  const wakeUp = useStorePart(useServices().reminders, findWakeUp);
  const problem = useDeliveryProblem(WAKE_UP_CHANNEL, wakeUp?.id);
  const timetable = useTimetable();
  const now = useClock('minute');
  const formatTime = useFormatTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isEnabled = wakeUp?.enabled === true;
  const recurrence = isEnabled ? wakeUp : getWakeUpTiming(0);
  const next = findNextOccurrence(recurrence, now, timetable);
  if (!next || next.date > getLastPossibleFast(ramadan)) {
    return null;
  }
  const enabledState = problem ? 'failed' : 'set';
  const state = isEnabled ? enabledState : 'unset';
  return (
    <>
      <Button
        testID="wake-me"
        kind="tonal"
        icon={ICONS[state]}
        label={t(`alarms.wakeUp.button.${state}`, {time: formatTime(next.at)})}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <WakeUpSheet wakeUp={wakeUp} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
