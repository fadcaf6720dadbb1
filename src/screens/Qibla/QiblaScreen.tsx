import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {formatDistance} from '../../components/location/formatDistance';
import {OriginRow} from '../../components/location/OriginRow';
import {MenuRow} from '../../components/MenuRow';
import {Screen} from '../../components/Screen';
import {useServices} from '../../contexts/ServicesContext';
import {useFixRefresh} from '../../hooks/useFixRefresh';
import {useOrigin} from '../../hooks/useOrigin';
import {useSavedLocation} from '../../hooks/useSavedLocation';
import {SEARCH_RADIUS_M} from '../../types/mosque';
import type {ScreenProps} from '../../types/routes';
import {QiblaDirection} from './QiblaDirection';

export function QiblaScreen({navigation}: ScreenProps<'Qibla'>): ReactElement {
  const {t} = useTranslation();
  const {deviceLocation} = useServices();
  const {origin, followDevice} = useOrigin(useSavedLocation());
  useFixRefresh();

  function requestFix(): void {
    followDevice();
    deviceLocation.requestFix();
  }

  return (
    <Screen title={t('qibla.title')}>
      <QiblaDirection origin={origin} onRequestFix={requestFix} />
      <Card flush>
        <OriginRow
          origin={origin}
          onChangeLocation={() => navigation.navigate('Location')}
        />
        <MenuRow
          testID="qibla-mosques"
          icon="mosque"
          title={t('mosques.title')}
          detail={t('mosques.within', {
            distance: formatDistance(SEARCH_RADIUS_M),
          })}
          onPress={() => navigation.navigate('Mosques')}
        />
      </Card>
    </Screen>
  );
}
