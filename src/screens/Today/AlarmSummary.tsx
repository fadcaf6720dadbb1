import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {useServices} from '../../contexts/ServicesContext';
import {getOffsetDirection} from '../../domain/alarms/offsetDraft';
import {useStorePart} from '../../hooks/useStore';
import type {Prayer} from '../../types/prayer';

/** Renders only for an enabled alarm that is silent or has an offset. */
export function AlarmSummary({prayer}: {prayer: Prayer}): ReactElement | null {
  const {t} = useTranslation();
  const {enabled, sound, offsetMin} = useStorePart(
    useServices().alarmSettings,
    alarms => alarms[prayer],
  );
  const isSilent = sound === 'silent';
  if (!enabled || (!isSilent && offsetMin === 0)) {
    return null;
  }
  return (
    <AppText testID={`alarm-summary-${prayer}`} variant="caption" color="muted">
      {t(`alarms.summary.${getOffsetDirection(offsetMin)}`, {
        alarm: t(isSilent ? 'alarms.summary.silent' : 'alarms.summary.audible'),
        minutes: Math.abs(offsetMin),
      })}
    </AppText>
  );
}
