import type {ReactElement} from 'react';
import {dateAt} from '../../domain/calendar/zones';
import {useClock} from '../../hooks/useClock';
import {i18n} from '../../locales';
import type {ColorName} from '../../theme';
import type {CivilDate} from '../../types/prayer';
import {AppText} from '../AppText';
import {formatRelativeDay} from './labels';

interface Props {
  instant: number;
  /** The date under which `instant` is displayed. */
  date: CivilDate;
  isEstimated: boolean;
  color: ColorName;
}

/** Labels a time that is estimated, or that falls outside `date` in the device's zone. */
export function TimeQualifiers({
  instant,
  date,
  isEstimated,
  color,
}: Props): ReactElement | null {
  const {t} = i18n;
  const today = useClock('today');
  const actualDate = dateAt(instant, useClock('zone'));
  const labels = [
    actualDate !== date && formatRelativeDay(t, actualDate, today),
    isEstimated && t('times.estimated'),
  ].filter(Boolean);
  return labels.length === 0 ? null : (
    <AppText variant="caption" color={color}>
      {labels.join(' · ')}
    </AppText>
  );
}
