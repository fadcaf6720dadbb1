import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {useServices} from '../../contexts/ServicesContext';
import {roundBearing} from '../../domain/qibla/angles';
import {getDeclination} from '../../domain/qibla/declination';
import {qualifyGuidance} from '../../domain/qibla/guidance';
import type {Coordinates} from '../../types/location';
import {Dial} from './Dial';
import {GuidancePill} from './GuidancePill';
import {useCompass} from './useCompass';

interface Props {
  origin: Coordinates;
  bearing: number;
  originName: string;
  /** False if the user may be elsewhere than `origin`. */
  isOriginVerified: boolean;
}

export function Compass({
  origin: {lat, lng},
  bearing,
  originName,
  isOriginVerified,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices().device;
  const declination = useMemo(
    () => getDeclination({lat, lng}, clock.now()),
    [lat, lng, clock],
  );
  const {heading, guidance, needsCalibration} = useCompass(
    bearing,
    declination,
  );
  if (guidance === 'unavailable') {
    return (
      <>
        <EmptyState
          icon="compass-off-outline"
          title={t('qibla.noCompass.title')}
          hint={t('qibla.noCompass.hint', {
            degrees: roundBearing(Math.round(bearing - declination)),
          })}
        />
        {Platform.OS === 'ios' && (
          <Banner
            icon="information-outline"
            text={t('qibla.noCompass.locationServices')}
          />
        )}
      </>
    );
  }
  const status = qualifyGuidance(guidance, {
    isOriginVerified,
    needsCalibration,
  });
  return (
    <>
      <Dial heading={heading} bearing={bearing} status={status} />
      <GuidancePill status={status} originName={originName} />
      {needsCalibration ? (
        <Banner tone="warning" icon="infinity" text={t('qibla.calibrate')} />
      ) : (
        <AppText variant="caption" color="muted" align="center">
          {t('qibla.holdFlat')}
        </AppText>
      )}
    </>
  );
}
