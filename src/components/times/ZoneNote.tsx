import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isKnownZone, offsetAt} from '../../domain/calendar/zones';
import {useClock} from '../../hooks/useClock';
import {useSetting} from '../../hooks/useSetting';
import {Footnote} from './Footnote';
import {formatDuration} from './labels';

/** Renders only while the UTC offsets of the device and the selected city differ. */
export function ZoneNote({capped}: {capped?: boolean}): ReactElement | null {
  const {t} = useTranslation();
  const now = useClock('minute');
  const deviceZone = useClock('zone');
  const placeZone = useSetting('placeZone');
  const placeName = useSetting('placeName');
  if (placeZone === null || !isKnownZone(placeZone)) {
    return null;
  }
  const difference = offsetAt(now, deviceZone) - offsetAt(now, placeZone);
  if (difference === 0) {
    return null;
  }
  return (
    <Footnote
      testID="zone-note"
      capped={capped}
      icon="earth"
      text={t(difference > 0 ? 'times.zone.ahead' : 'times.zone.behind', {
        duration: formatDuration(t, Math.abs(difference)),
        place: placeName,
      })}
    />
  );
}
