import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {WAKE_UP_CHANNEL} from '../../domain/alarms/channels';
import {
  DEFAULT_WAKE_UP_OFFSET_MIN,
  getWakeUpTiming,
} from '../../domain/alarms/wakeUp';
import {useTimetable} from '../../hooks/useTimetable';
import {MAX_REMINDER_OFFSET_MIN, type Reminder} from '../../types/alarms';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {Stepper} from '../Stepper';
import {MuteNote} from './MuteNote';
import {NextOccurrenceCard} from './NextOccurrenceCard';

const STEP_MIN = 5;

interface Props {
  /** Undefined until the first save. */
  wakeUp?: Reminder;
  onClose(): void;
}

export function WakeUpSheet({wakeUp, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {reminders} = useServices();
  const timetable = useTimetable();
  const [offsetMin, setOffsetMin] = useState(
    wakeUp?.offsetMin ?? DEFAULT_WAKE_UP_OFFSET_MIN,
  );
  return (
    <Sheet title={t('alarms.wakeUp.title')} onClose={onClose}>
      <Stepper
        label={t('alarms.wakeUp.lead')}
        value={-offsetMin}
        text={t('times.duration.minutes', {minutes: -offsetMin})}
        min={STEP_MIN}
        max={MAX_REMINDER_OFFSET_MIN}
        step={STEP_MIN}
        onChange={minutes => setOffsetMin(-minutes)}
      />
      <NextOccurrenceCard
        enabled
        recurrence={getWakeUpTiming(offsetMin)}
        channel={WAKE_UP_CHANNEL}
        timetable={timetable}
      />
      <View>
        <MuteNote channel={WAKE_UP_CHANNEL} />
        <Button
          label={t('common.save')}
          onPress={() => {
            reminders.saveWakeUp(offsetMin);
            onClose();
          }}
        />
        {wakeUp?.enabled && (
          <Button
            kind="text"
            label={t('alarms.wakeUp.stop')}
            onPress={() => {
              reminders.update(wakeUp.id, {enabled: false});
              onClose();
            }}
          />
        )}
      </View>
    </Sheet>
  );
}
