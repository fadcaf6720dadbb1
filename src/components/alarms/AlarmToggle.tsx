import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useStore, useStorePart} from '../../hooks/useStore';
import type {Prayer} from '../../types/prayer';
import {Toggle} from '../Toggle';

/** Enables or disables the alarm of `prayer`. Disabled without the notification permission. */
export function AlarmToggle({prayer}: {prayer: Prayer}): ReactElement {
  const {t} = useTranslation();
  const {alarmSettings, notificationPermissions} = useServices();
  const alarm = useStorePart(alarmSettings, alarms => alarms[prayer]);
  const isGranted = useStore(notificationPermissions).status === 'granted';
  return (
    <Toggle
      testID={`alarm-${prayer}`}
      label={t('alarms.alarmName', {prayer: t(`common.prayers.${prayer}`)})}
      value={isGranted && alarm.enabled}
      disabled={!isGranted}
      onChange={enabled =>
        alarmSettings.update({[prayer]: {...alarm, enabled}})
      }
    />
  );
}
