import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Origin} from '../../types/location';
import {MenuRow} from '../MenuRow';
import {formatOrigin} from './formatOrigin';

interface Props {
  origin: Origin;
  onChangeLocation(): void;
}

export function OriginRow({origin, onChangeLocation}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <MenuRow
      testID="origin"
      icon={
        origin.source === 'current' ? 'crosshairs-gps' : 'map-marker-outline'
      }
      title={formatOrigin(origin)}
      detail={t('location.origin.change')}
      onPress={onChangeLocation}
    />
  );
}
