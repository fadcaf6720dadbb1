import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {OriginBanner} from '../../components/location/OriginBanner';
import {useServices} from '../../contexts/ServicesContext';
import {getCurrentFix} from '../../domain/location/origin';
import {
  calculateQibla,
  isQiblaValidAt,
  NEAR_KAABA_RADIUS_M,
} from '../../domain/qibla/qibla';
import {useStorePart} from '../../hooks/useStore';
import type {Coordinates, Origin} from '../../types/location';
import {Compass} from './Compass';
import {PositionPrompt} from './PositionPrompt';
import {QiblaSummary} from './QiblaSummary';

interface Props {
  origin: Origin;
  onRequestFix(): void;
}

/** Shows the Qibla from `origin`. It makes a claim about the user only if a current fix verifies that bearing. */
export function QiblaDirection({origin, onRequestFix}: Props): ReactElement {
  const {t} = useTranslation();
  const fix = useStorePart(useServices().deviceLocation, getCurrentFix);
  const [accepted, setAccepted] = useState<Coordinates>();
  const qibla = calculateQibla(origin);
  const originName = origin.placeName ?? t('location.origin.lastKnownName');
  const isVerified = fix !== null && isQiblaValidAt(origin, fix);
  const isAccepted =
    accepted?.lat === origin.lat && accepted.lng === origin.lng;
  const isNearKaaba = !qibla || qibla.distanceM < NEAR_KAABA_RADIUS_M;

  if (isNearKaaba && !isVerified && !isAccepted) {
    return (
      <PositionPrompt
        origin={origin}
        originName={originName}
        onRequestFix={onRequestFix}
        onAcceptOrigin={() => setAccepted(origin)}
      />
    );
  }
  return (
    <>
      {qibla ? (
        <Compass
          origin={origin}
          bearing={qibla.bearing}
          originName={originName}
          isOriginVerified={isVerified}
        />
      ) : (
        <EmptyState
          icon="cube"
          title={t(`qibla.atKaaba.${isVerified ? 'title' : 'unverifiedTitle'}`)}
          hint={t('qibla.atKaaba.hint')}
        />
      )}
      {!isVerified && (
        <OriginBanner origin={origin} onRequestFix={onRequestFix} />
      )}
      {qibla && <QiblaSummary {...qibla} />}
    </>
  );
}
