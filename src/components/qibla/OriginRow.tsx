import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Origin} from '../../hooks/useOrigin';
import {MenuRow} from '../MenuRow';

/** Shows the name of `origin` and links to the Location screen. */
export function OriginRow({origin}: {origin: Origin}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      testID="origin"
      icon={origin.isCurrentPosition ? 'crosshairs-gps' : 'map-marker-outline'}
      title={origin.name}
      detail={t('qibla.changeLocation')}
      onPress={() => navigation.navigate('Location')}
    />
  );
}
