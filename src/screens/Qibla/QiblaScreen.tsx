import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {MenuRow} from '../../components/MenuRow';
import {formatDistance} from '../../components/qibla/formatDistance';
import {OriginRow} from '../../components/qibla/OriginRow';
import {Screen} from '../../components/Screen';
import {calculateQibla, NEAR_KAABA_RADIUS_M} from '../../domain/qibla/qibla';
import {SEARCH_RADIUS_M} from '../../types/mosque';
import type {ScreenProps} from '../../types/routes';
import {Compass} from './Compass';
import {PositionPrompt} from './PositionPrompt';
import {QiblaSummary} from './QiblaSummary';
import {useQiblaOrigin} from './useQiblaOrigin';

export function QiblaScreen({navigation}: ScreenProps<'Qibla'>): ReactElement {
  const {t} = useTranslation();
  const {origin, requestPosition} = useQiblaOrigin();
  const [isOriginConfirmed, setIsOriginConfirmed] = useState(false);

  function renderQibla(): ReactElement {
    const qibla = calculateQibla(origin);
    if (!qibla) {
      return (
        <EmptyState
          icon="cube"
          title={t('qibla.atKaaba.title')}
          hint={t('qibla.atKaaba.hint')}
        />
      );
    }
    const isOriginExact = origin.isCurrentPosition || isOriginConfirmed;
    if (qibla.distanceM < NEAR_KAABA_RADIUS_M && !isOriginExact) {
      return (
        <PositionPrompt
          savedLocationName={origin.name}
          onRequestPosition={requestPosition}
          onConfirmSavedLocation={() => setIsOriginConfirmed(true)}
        />
      );
    }
    return (
      <>
        <Compass origin={origin} bearing={qibla.bearing} />
        <QiblaSummary {...qibla} />
      </>
    );
  }

  return (
    <Screen title={t('qibla.title')}>
      {renderQibla()}
      <Card flush>
        <OriginRow origin={origin} />
        <MenuRow
          testID="qibla-mosques"
          icon="mosque"
          title={t('qibla.mosques.title')}
          detail={t('qibla.mosques.within', {
            distance: formatDistance(SEARCH_RADIUS_M),
          })}
          onPress={() => navigation.navigate('Mosques')}
        />
      </Card>
    </Screen>
  );
}
