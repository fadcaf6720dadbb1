import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AlarmBanner} from '../../components/alarms/AlarmBanner';
import {EnabledField} from '../../components/alarms/EnabledField';
import {MuteNote} from '../../components/alarms/MuteNote';
import {NextOccurrenceCard} from '../../components/alarms/NextOccurrenceCard';
import {OffsetField} from '../../components/alarms/OffsetField';
import {UnsavedChangesGuard} from '../../components/alarms/UnsavedChangesGuard';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Choice} from '../../components/Choice';
import {MenuRow} from '../../components/MenuRow';
import {Screen} from '../../components/Screen';
import {Toggle} from '../../components/Toggle';
import {useServices} from '../../contexts/ServicesContext';
import {
  createAlarmDraft,
  isEarlyMaghrib,
  setAlarmOffset,
  setAlarmSound,
} from '../../domain/alarms/alarmDraft';
import {getAlarmChannel} from '../../domain/alarms/channels';
import {getAlarmRecurrence} from '../../domain/alarms/occurrences';
import {parseOffset} from '../../domain/alarms/offsetDraft';
import {useTimetable} from '../../hooks/useTimetable';
import {
  ALARM_SOUNDS,
  MAX_ALARM_OFFSET_MIN,
  SUNRISE_SOUNDS,
} from '../../types/alarms';
import type {ScreenProps} from '../../types/routes';
import {SoundPreviewButton} from './SoundPreviewButton';

export function AlarmSettingsScreen({
  route,
}: ScreenProps<'AlarmSettings'>): ReactElement {
  const {t} = useTranslation();
  const {alarmSettings, device} = useServices();
  const timetable = useTimetable();
  const [initialDraft] = useState(() =>
    createAlarmDraft(route.params.prayer, alarmSettings.get()),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {prayer, enabled, sound, isInsistent} = draft;
  const channel = getAlarmChannel(draft);
  const {offsetMin} = parseOffset(draft.offset, MAX_ALARM_OFFSET_MIN);
  const sounds = prayer === 'sunrise' ? SUNRISE_SOUNDS : ALARM_SOUNDS;

  function submitForm(): void {
    if (offsetMin !== undefined) {
      alarmSettings.update({
        [prayer]: {enabled, sound, offsetMin, isInsistent},
      });
      setIsSubmitted(true);
    }
  }

  return (
    <Screen
      title={t('alarms.alarmName', {prayer: t(`common.prayers.${prayer}`)})}
      footer={
        <Button
          label={t('common.save')}
          disabled={offsetMin === undefined || isSubmitted}
          onPress={submitForm}
        />
      }
    >
      <AlarmBanner />
      <EnabledField
        label={t('alarms.settings.enabled')}
        value={enabled}
        onChange={value => setDraft({...draft, enabled: value})}
      />
      <OffsetField
        value={draft.offset}
        maxMinutes={MAX_ALARM_OFFSET_MIN}
        onChange={offset => setDraft(setAlarmOffset(draft, offset))}
      />
      {isEarlyMaghrib(draft) && sound !== 'silent' && (
        <Banner
          icon="information-outline"
          tone={sound === 'adhan' ? 'warning' : 'soft'}
          text={t(`alarms.settings.earlyMaghrib.${sound}`)}
        />
      )}
      <Choice
        label={t('alarms.settings.sound')}
        options={sounds.map(value => ({
          value,
          label: t(`alarms.settings.sounds.${value}`),
        }))}
        value={sound}
        onChange={value => setDraft(setAlarmSound(draft, value))}
      />
      {sound !== 'silent' && <SoundPreviewButton key={sound} sound={sound} />}
      {sound !== 'silent' && device.notifications.supportsInsistent && (
        <Card flush>
          <MenuRow
            icon="alarm"
            title={t('alarms.settings.insistent')}
            trailing={
              <Toggle
                testID="insistent-toggle"
                label={t('alarms.settings.insistent')}
                value={isInsistent}
                onChange={value => setDraft({...draft, isInsistent: value})}
              />
            }
          />
        </Card>
      )}
      {offsetMin !== undefined && (
        <NextOccurrenceCard
          recurrence={getAlarmRecurrence(prayer, offsetMin)}
          enabled={enabled}
          channel={channel}
          timetable={timetable}
        />
      )}
      <MuteNote channel={channel} />
      <UnsavedChangesGuard
        initialDraft={initialDraft}
        draft={draft}
        isSubmitted={isSubmitted}
      />
    </Screen>
  );
}
